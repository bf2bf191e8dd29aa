import type { ExpoConfig } from 'expo/config';

/** The bundle identifier and package name. The owner sets it for store builds. */
const APP_ID = process.env.APP_ID ?? 'com.example.goldenhour';
const BACKGROUND_COLOR = '#0B0E1A';
const CALENDAR_PURPOSE = 'This lets you add a planned shoot to your calendar.';
const CAMERA_PURPOSE =
  'The camera lets you aim at the skyline and measure the light on a face. Its pictures stay on this phone.';
const MOTION_PURPOSE = 'The motion sensors tell which way the camera points.';

const WIDGET_DESCRIPTION = 'Daylight left, the next sunrise and the next good light.';

/** The files that other apps can open in this one. */
const SPOT_FILE_TYPES = [
  { extension: 'gpx', uti: 'com.topografix.gpx', mimeType: 'application/gpx+xml' },
  {
    extension: 'kml',
    uti: 'com.google.earth.kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
  { extension: 'kmz', uti: 'com.google.earth.kmz', mimeType: 'application/vnd.google-earth.kmz' },
];

/** What the server receives. None of it is linked to an identity. */
const COLLECTED_DATA = [
  { type: 'PreciseLocation', purpose: 'AppFunctionality' },
  { type: 'SearchHistory', purpose: 'AppFunctionality' },
  { type: 'ProductInteraction', purpose: 'Analytics' },
];

/** Apple's reason codes for the APIs of the libraries that have no privacy manifest. */
const ACCESSED_APIS = [
  // expo-widgets shares the timeline through the App Group.
  { category: 'UserDefaults', reason: '1C8F.1' },
  // expo-document-picker reads the date of the file that the user chose.
  { category: 'FileTimestamp', reason: '3B52.1' },
];

// The app cannot launch without these, so a cloud build without them must fail.
const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
];
const missingVariables = REQUIRED_VARIABLES.filter((name) => !(name in process.env));
if (process.env.EAS_BUILD && missingVariables.length > 0) {
  throw new Error(`The EAS environment lacks ${missingVariables.join(', ')}`);
}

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
    // Signs the widget extension and the watch targets.
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: ACCESSED_APIS.map(({ category, reason }) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, purpose }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    },
    infoPlist: {
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Spots',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: SPOT_FILE_TYPES.map(({ uti }) => uti),
        },
      ],
      UTImportedTypeDeclarations: SPOT_FILE_TYPES.map(({ extension, uti, mimeType }) => ({
        UTTypeIdentifier: uti,
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: {
          'public.filename-extension': [extension],
          'public.mime-type': [mimeType],
        },
      })),
    },
  },
  android: {
    package: APP_ID,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Android has no MIME type for GPX, so most apps send those files as binary data.
        data: [...SPOT_FILE_TYPES, { mimeType: 'application/octet-stream' }].map(
          ({ mimeType }) => ({ scheme: 'content', mimeType }),
        ),
      },
    ],
    adaptiveIcon: { foregroundImage: './assets/symbol.png', backgroundColor: BACKGROUND_COLOR },
    permissions: [
      // Without it, Android 12 and later sample the motion sensors at about 5 Hz.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // Libraries declare these, and the app needs none of them.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The first plugin in this list makes the last change to a file.
    './plugins/without-unused-capabilities',
    './plugins/with-store-backup',
    ['expo-router', { sitemap: false }],
    // On a right-to-left phone, Android would mirror the labels of a chart but not its drawing.
    ['expo-localization', { supportsRTL: false }],
    'expo-iap',
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    // The watch app and its complication, from targets/.
    '@bacons/apple-targets',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'HomeWidget',
            displayName: 'Light',
            description: WIDGET_DESCRIPTION,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
          {
            name: 'LockScreenWidget',
            displayName: 'Light',
            description: WIDGET_DESCRIPTION,
            ios: {
              supportedFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: 'HomeWidget',
            label: 'Light',
            description: WIDGET_DESCRIPTION,
            minWidth: '130dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // The shortest period that Android allows.
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
    ['expo-notifications', { icon: './assets/symbol.png', color: '#F5A83C' }],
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
        motionUsagePermission: MOTION_PURPOSE,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: CALENDAR_PURPOSE,
        writeOnlyCalendarPermission: CALENDAR_PURPOSE,
        writeOnlyAccess: true,
        remindersPermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Light Match reads the light in a photo that you choose. The photo stays on this phone.',
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
