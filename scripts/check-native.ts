// Checks what can be checked about the phone builds without a platform SDK.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { HOME_WIDGET_NAME, LOCK_SCREEN_WIDGET_NAME } from '../apps/mobile/src/widgets/widget-names';
import { exportBundle, runExpo } from './expo-cli';

const APP_DIRECTORY = 'apps/mobile';
const DEV_APP_DIRECTORY = 'dev/mobile';

/** Text that `expo prebuild` must generate, by file. */
const EXPECTED_NATIVE_CONTENT = {
  'ios/GoldenHour/Info.plist': [
    'NSLocationWhenInUseUsageDescription',
    'NSSupportsLiveActivities',
    'BGTaskSchedulerPermittedIdentifiers',
  ],
  'ios/GoldenHour/PrivacyInfo.xcprivacy': [
    'NSPrivacyCollectedDataTypePreciseLocation',
    'NSPrivacyAccessedAPICategoryUserDefaults',
  ],
  'ios/GoldenHour.xcodeproj/project.pbxproj': [
    'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    'GoldenHourWatch.app in Embed Watch Content',
    'GoldenHourComplication.appex in Embed Foundation Extensions',
  ],
  'ios/ExpoWidgetsTarget/index.swift': [
    `${HOME_WIDGET_NAME}()`,
    `${LOCK_SCREEN_WIDGET_NAME}()`,
    'WidgetLiveActivity()',
  ],
  [`ios/ExpoWidgetsTarget/${HOME_WIDGET_NAME}.swift`]: ['.systemSmall', '.systemMedium'],
  [`ios/ExpoWidgetsTarget/${LOCK_SCREEN_WIDGET_NAME}.swift`]: [
    '.accessoryCircular',
    '.accessoryRectangular',
    '.accessoryInline',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    'ACCESS_FINE_LOCATION',
    'SCHEDULE_EXACT_ALARM',
    `<receiver android:name=".widget.${HOME_WIDGET_NAME}"`,
    '@xml/backup_rules',
    '@xml/data_extraction_rules',
  ],
  'android/app/src/main/res/xml/backup_rules.xml': ['SQLite/store.db'],
  'android/app/src/main/res/xml/data_extraction_rules.xml': ['SQLite/store.db'],
  'android/app/src/main/res/values/strings.xml': ['supportsRTL" translatable="false">false<'],
};

/** Permissions and capabilities that config plugins add by default, by file. */
const FORBIDDEN_NATIVE_CONTENT = {
  'ios/GoldenHour/Info.plist': [
    'NSMicrophoneUsage',
    'NSLocationAlways',
    'NSReminders',
    '<string>fetch</string>',
  ],
  'ios/GoldenHour/GoldenHour.entitlements': ['aps-environment'],
};

/** The library that `expo.autolinking` in the app's package.json must exclude, by platform. */
const EXCLUDED_LIBRARIES = {
  // It replaces the notification delegate of expo-notifications.
  ios: 'react-native-notify-kit',
  // Its Kotlin module does not implement its own spec, so it fails to compile.
  android: 'react-native-watch-connectivity',
};

const autolinkingSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });

function listLinkedLibraries(platform: string): string[] {
  const configJson = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'react-native-config', '--platform', platform, '--json'],
    { cwd: APP_DIRECTORY, encoding: 'utf8' },
  );
  return Object.keys(autolinkingSchema.parse(JSON.parse(configJson)).dependencies);
}

function isDevFile(filePath: string): boolean {
  return /(^|\/)dev\//.test(filePath) && !filePath.includes('node_modules');
}

function readNativeFile(filePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
}

for (const platform of ['ios', 'android']) {
  const devFiles = exportBundle(APP_DIRECTORY, platform).sourcePaths.filter(isDevFile);
  assert(
    devFiles.length === 0,
    `The ${platform} production bundle contains ${devFiles.join(', ')}`,
  );
}
assert(
  exportBundle(DEV_APP_DIRECTORY, 'ios').sourcePaths.some(isDevFile),
  'isDevFile matches no file of the dev bundle',
);

runExpo(APP_DIRECTORY, ['prebuild', '--clean', '--no-install']);
for (const [filePath, expectedTexts] of Object.entries(EXPECTED_NATIVE_CONTENT)) {
  const missingTexts = expectedTexts.filter((text) => !readNativeFile(filePath).includes(text));
  assert(missingTexts.length === 0, `${filePath} lacks ${missingTexts.join(', ')}`);
}
for (const [filePath, forbiddenTexts] of Object.entries(FORBIDDEN_NATIVE_CONTENT)) {
  const foundTexts = forbiddenTexts.filter((text) => readNativeFile(filePath).includes(text));
  assert(foundTexts.length === 0, `${filePath} contains ${foundTexts.join(', ')}`);
}
for (const [platform, library] of Object.entries(EXCLUDED_LIBRARIES)) {
  assert(!listLinkedLibraries(platform).includes(library), `The ${platform} app links ${library}`);
}

console.log('The bundles export, and the native projects have the expected content.');
