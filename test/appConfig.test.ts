import { execFileSync } from 'node:child_process';

import type { AndroidConfig } from 'expo/config-plugins';

interface ResolvedConfig {
  _internal: {
    modResults: {
      android: { manifest: AndroidConfig.Manifest.AndroidManifest };
      ios: { infoPlist: Record<string, unknown> };
    };
  };
}

/** Runs every config plugin, and returns the native files that a prebuild would write. */
const resolveNativeConfig = (appVariant: string) => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { android, ios } = (JSON.parse(output) as ResolvedConfig)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
};

type NativeConfig = ReturnType<typeof resolveNativeConfig>;

const listPermissions = ({ manifest }: NativeConfig, isRemoved: boolean): string[] =>
  (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

describe('the release configuration', () => {
  const config = resolveNativeConfig('');

  it('requests only the camera and vibration on Android', () => {
    expect(listPermissions(config, false)).toEqual(['CAMERA', 'VIBRATE']);
  });

  it('removes the network permissions that libraries declare', () => {
    expect(listPermissions(config, true)).toEqual(
      expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE']),
    );
  });

  it('turns off Android cloud backup', () => {
    expect(config.manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it('explains the use of the camera and of photos on iOS', () => {
    expect(config.infoPlist).toMatchObject({
      NSCameraUsageDescription:
        'Cellshot uses the camera to take the photos you put in your sheet.',
      NSPhotoLibraryUsageDescription: 'Cellshot adds only the photos you choose to your sheet.',
    });
  });

  it('does not ask for the microphone on iOS', () => {
    expect(config.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('shows saved files in the iOS Files app', () => {
    expect(config.infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  it('registers for .xlsx attachments on iOS', () => {
    expect(config.infoPlist.CFBundleDocumentTypes).toMatchObject([
      { LSItemContentTypes: ['org.openxmlformats.spreadsheetml.sheet'] },
    ]);
  });

  it('registers for .xlsx attachments on Android', () => {
    const filters = config.manifest.application?.[0]?.activity?.[0]?.['intent-filter'] ?? [];
    expect(
      filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:mimeType'])),
    ).toContain('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
  });
});

it('keeps the network permission for the development client', () => {
  expect(listPermissions(resolveNativeConfig('development'), true)).not.toContain('INTERNET');
});
