import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ExpoPlist, type InfoPlist } from 'expo/config-plugins';

import { version } from '../package.json';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** The native files as `expo prebuild` would write them. */
interface NativeFiles {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist; expoPlist: ExpoPlist };
}

function runExpoTool(scriptPath: string, args: string[]) {
  const output = execFileSync(process.execPath, [require.resolve(scriptPath), ...args, '--json'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

let config: ExpoConfig;
let nativeFiles: NativeFiles;

beforeAll(() => {
  config = runExpoTool('expo/bin/cli', ['config', '--type', 'introspect']);
  nativeFiles = config._internal?.modResults;
});

function listManifestPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
  return (nativeFiles.android.manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(nativeFiles.android.manifest).$;
}

test('identifies the app by its name, package version and identifiers', () => {
  expect(config).toMatchObject({
    name: 'Movie Notes',
    version,
    ios: { bundleIdentifier: 'app.movienotes.notebook' },
    android: { package: 'app.movienotes.notebook' },
  });
});

test('references only image files that exist', () => {
  const imagePaths = new Set(JSON.stringify(config).match(/[^"]+\.png/g));

  expect(imagePaths.size).toBe(4);
  expect([...imagePaths].filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});

describe('Android', () => {
  test('declares only the network, storage and vibration permissions in the app manifest', () => {
    expect(listManifestPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the Wi-Fi, microphone and overlay permissions', () => {
    expect(listManifestPermissions({ isRemoved: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('disables cloud backup', () => {
    expect(getApplicationAttributes()['android:allowBackup']).toBe('false');
  });

  test('applies the data extraction rules', () => {
    expect(getApplicationAttributes()['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test('disables over-the-air updates', () => {
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(
        nativeFiles.android.manifest,
        'expo.modules.updates.ENABLED',
      ),
    ).toBe('false');
  });
});

describe('iOS', () => {
  test('has usage text of its own for the camera and photos, and for nothing else', () => {
    const usageEntries = Object.entries(nativeFiles.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Movie Notes .* stay on this phone\.$/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(
        /^Movie Notes .* stay on this phone\.$/,
      ),
    });
  });

  test('does not expose Documents to the Files app', () => {
    expect(nativeFiles.ios.infoPlist.UIFileSharingEnabled).toBeUndefined();
  });

  test('links the module that excludes Documents from backups', () => {
    const { modules } = runExpoTool('expo/bin/autolinking', ['resolve', '--platform', 'apple']);

    expect(modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionAppDelegateSubscriber'] }),
    );
  });

  test('disables over-the-air updates', () => {
    expect(nativeFiles.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});
