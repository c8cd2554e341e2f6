import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentFiles } from './find-development-files';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const FONT_FILE_PATTERN = /\.(?:otf|ttf)$/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function exportBundles(): void {
  const args = [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY],
    '--source-maps',
    // The Hermes compiler has no Linux Arm binary, and bytecode adds no source to check.
    '--no-bytecode',
  ];
  execFileSync(process.execPath, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function formatFileSize(...pathSegments: string[]): string {
  return `${Math.round(statSync(path.join(...pathSegments)).size / 1000)} kB`;
}

exportBundles();

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  // Metro wraps each image and font in a module, so `sources` lists the assets too.
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);

  console.log(`\n${platform}: ${formatFileSize(OUTPUT_DIRECTORY, bundle)} of minified JavaScript`);
  for (const font of sources.filter((source) => FONT_FILE_PATTERN.test(source))) {
    console.log(`  ${path.basename(font)}: ${formatFileSize(PROJECT_ROOT, font)}`);
  }
  for (const source of findDevelopmentFiles(sources)) {
    console.error(`The ${platform} bundle contains the development file ${source}`);
    process.exitCode = 1;
  }
}
