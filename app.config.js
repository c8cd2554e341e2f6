const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.movienotes.notebook';
const BRAND_BACKGROUND_COLOR = '#2B1A10';

/** Returns an absolute path, because dev/app.config.js reuses this config from another root. */
function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Movie Notes',
  slug: 'movie-notes',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: resolveAsset('icon.png'),
  updates: { enabled: false },
  ios: {
    // modules/backup-exclusion keeps the Documents directory out of iCloud backups.
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: BRAND_BACKGROUND_COLOR,
    },
    allowBackup: false,
    // The storage permissions stay: the camera requires them on Android 7 to 9.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // NetInfo declares this for Wi-Fi details, which the app does not read.
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Movie Notes uses the camera to add stills to your notebook. They stay on this phone.',
        photosPermission:
          'Movie Notes copies the stills and posters you choose into your notebook. They stay on this phone.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 200,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    ],
    require.resolve('./plugins/with-data-extraction-rules'),
  ],
};
