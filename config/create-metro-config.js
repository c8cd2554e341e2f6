const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

/** Returns the Metro config for `projectRoot`: the repository root or `dev/`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.sourceExts.push('sql');
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'src/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
