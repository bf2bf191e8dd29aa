import type { ExpoConfig } from 'expo/config';

/** The bundle identifier and package name. The owner sets it for store builds. */
const APP_ID = process.env.APP_ID ?? 'com.example.goldenhour';
const BACKGROUND_COLOR = '#0B0E1A';

const config: ExpoConfig = {
  name: 'Golden Hour',
  slug: 'golden-hour-planner',
  scheme: 'goldenhour',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/symbol.png', backgroundColor: BACKGROUND_COLOR },
    // Libraries declare these, and the app needs none of them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/symbol.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position gives the light times and the forecast for exactly where you stand.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
  ],
};

export default config;
