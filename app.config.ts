import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#023E8A';
const CAMERA_USAGE = 'Plenum uses the camera to scan QR labels and to photograph compressors.';
const MICROPHONE_USAGE = 'Plenum records sound with a defect video, so that noises can be heard.';

const serverUrl = process.env.PLENUM_SERVER_URL;
const applicationId = process.env.PLENUM_APPLICATION_ID ?? 'app.plenum.mobile';
const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
  throw new Error(`PLENUM_SERVER_URL must be an https:// URL in a release build: ${serverUrl}`);
}

const config: ExpoConfig = {
  name: 'Plenum',
  slug: 'plenum',
  version: '1.0.0',
  scheme: 'plenum',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to take a photo before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Listed first, because the changes of the first plugin are applied last.
    './scripts/withoutUnusedCapabilities.ts',
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-status-bar',
    'expo-video',
    ['expo-camera', { cameraPermission: CAMERA_USAGE, microphonePermission: MICROPHONE_USAGE }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Plenum attaches the photos and videos that you choose to a record.',
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Plenum uses your position to show nearby compressors and to record where one is installed.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  ],
  extra: { serverUrl, hasAndroidMapKey: Boolean(androidMapKey) },
};

export default config;
