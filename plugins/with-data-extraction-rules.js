const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(__dirname, 'data-extraction-rules.xml'),
        path.join(platformProjectRoot, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);
}

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

/** From Android 12, `allowBackup="false"` does not stop device-to-device transfer. This does. */
module.exports = function withDataExtractionRules(config) {
  return withRulesAttribute(withRulesResource(config));
};
