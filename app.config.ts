import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import xlsxFileType from './src/services/xlsxFileType.json';
import { colors } from './src/theme/tokens.json';

const APPLICATION_ID = 'app.cellshot';
const CAMERA_USAGE = 'Cellshot uses the camera to take the photos you put in your sheet.';
const PHOTOS_USAGE = 'Cellshot adds only the photos you choose to your sheet.';

/** The system pickers grant access to what the user picks, so the app needs none of these. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'RECORD_AUDIO',
];

/** Only the development client needs these, to reach Metro and to show its menu. */
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const listBlockedPermissions = (): string[] => {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const permissions = isDevelopment
    ? UNUSED_PERMISSIONS
    : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS];
  return permissions.map((name) => `android.permission.${name}`);
};

const createConfig = (): ExpoConfig => ({
  name: 'Cellshot',
  slug: 'cellshot',
  scheme: 'cellshot',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.primary,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: CAMERA_USAGE,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Excel workbook',
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [xlsxFileType.uniformTypeIdentifier],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.CAMERA', 'android.permission.VIBRATE'],
    blockedPermissions: listBlockedPermissions(),
    adaptiveIcon: {
      backgroundColor: colors.primary,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content', mimeType: xlsxFileType.mimeType }],
      },
    ],
  },
  plugins: [
    'expo-router',
    // The grid mirrors right-to-left sheets itself, and the app's own text is English.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: colors.background },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    // `cameraPermission: false` would remove CAMERA from the whole app.
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_USAGE,
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
      },
    ],
  ],
});

export default createConfig;
