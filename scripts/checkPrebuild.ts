import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { APP_ID, URL_SCHEME } from '@inkfold/core/appIdentity';
import { PAPER_STYLES } from '@inkfold/core/typesetting/paperStyles';

import packageJson from '../package.json';
import { listLinkedIosSources } from './prebuild/listLinkedIosSources';
import { listRequiredUsageKeys } from './prebuild/listRequiredUsageKeys';

const BUILD_NUMBER = '4711';
const SETTINGS = { ...parseEnv(readFileSync('dev/phone/build.env', 'utf8')), BUILD_NUMBER };
const LINK_HOST = 'inkfold.example';
const INPUT_PATHS = [
  'app.config.ts',
  'package.json',
  'assets',
  'locales/native',
  'plugins',
  'dev/phone/google-services.json',
];
const APP_GROUP = `<string>group.${APP_ID}</string>`;
/** Apple's code for UserDefaults that an app group shares. */
const APP_GROUP_REASON = '<string>1C8F.1</string>';
const XCODE_PROJECT_PATH = 'ios/Inkfold.xcodeproj/project.pbxproj';
const EXTENSION_NAMES = ['ExpoWidgetsTarget', 'expo-sharing-extension'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

/** docs/device-features.md gives the use of each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
/** A build phase of expo-dev-launcher removes it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'inkfold-prebuild-'));

function runPrebuild(): void {
  for (const inputPath of INPUT_PATHS)
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function readOutput(outputPath: string): string {
  return readFileSync(path.join(projectDirectory, outputPath), 'utf8');
}

function assertContains(outputPath: string, expectedTexts: string[]): void {
  const content = readOutput(outputPath);
  for (const text of expectedTexts) assert(content.includes(text), `${outputPath} lacks ${text}`);
}

function listUsageKeys(outputPath: string): string[] {
  const keys = readOutput(outputPath).match(/NS\w+UsageDescription/g) ?? [];
  return keys.filter((key) => key !== DEBUG_USAGE_KEY).sort();
}

/** Merges the manifests of the app and its npm dependencies. Maven dependencies are not included. */
function listAndroidPermissions(): string[] {
  const libraryManifests = Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath));
  const elements = [MANIFEST_PATH, ...libraryManifests].flatMap((manifestPath) => [
    ...readOutput(manifestPath).matchAll(/<uses-permission[^>]*?android:name="([^"]+)"[^>]*>/g),
  ]);
  const names = new Set(elements.map(([, name]) => String(name)));
  for (const [element, name] of elements) {
    if (element.includes('tools:node="remove"')) names.delete(String(name));
  }
  return [...names].sort();
}

function listOrientations(key: string): string[] {
  const [, rest = ''] = readOutput('ios/Inkfold/Info.plist').split(`<key>${key}</key>`);
  return rest.slice(0, rest.indexOf('</array>')).match(/(?<=UIInterfaceOrientation)\w+/g) ?? [];
}

function checkLinkedApis(): void {
  const usageKeys = listUsageKeys('ios/Inkfold/Info.plist');
  for (const sourcePath of listLinkedIosSources()) {
    for (const usageKey of listRequiredUsageKeys(readFileSync(sourcePath, 'utf8'))) {
      assert(usageKeys.includes(usageKey), `${sourcePath} links an API that requires ${usageKey}`);
    }
  }
}

function checkIosExtensions(): void {
  for (const name of EXTENSION_NAMES) {
    assertContains(`ios/${name}/${name}.entitlements`, [APP_GROUP]);
    assertContains(`ios/${name}/PrivacyInfo.xcprivacy`, [APP_GROUP_REASON]);
  }
  assertContains('ios/ExpoWidgetsTarget/LatestIssue.swift', ['[.systemSmall, .systemMedium]']);
  assertContains('ios/ExpoWidgetsTarget/Info.plist', [`<string>${BUILD_NUMBER}</string>`]);
  assertContains('ios/expo-sharing-extension/Info.plist', [
    '<string>Inkfold</string>',
    '<key>NSExtensionActivationSupportsImageWithMaxCount</key>',
    '<key>NSExtensionActivationSupportsText</key>',
  ]);
  assertContains(XCODE_PROJECT_PATH, [`${APP_ID}.widgets`, `${APP_ID}.share`]);

  const countMatches = (pattern: RegExp) => readOutput(XCODE_PROJECT_PATH).match(pattern)?.length;
  // Each extension has a debug and a release configuration.
  const buildNumberPattern = new RegExp(`CURRENT_PROJECT_VERSION = "${BUILD_NUMBER}"`, 'g');
  assert.equal(countMatches(buildNumberPattern), 2 * EXTENSION_NAMES.length);
  // The app and each extension have a resources phase with a manifest.
  const manifestPattern = /isa = PBXResourcesBuildPhase;[^}]*PrivacyInfo\.xcprivacy/g;
  assert.equal(countMatches(manifestPattern), 1 + EXTENSION_NAMES.length);
}

function checkIos(): void {
  assertContains('ios/Inkfold/Inkfold.entitlements', [
    `<string>applinks:${LINK_HOST}</string>`,
    '<key>aps-environment</key>',
    APP_GROUP,
  ]);
  assertContains('ios/Inkfold/Info.plist', [
    `<string>${URL_SCHEME}</string>`,
    `<string>${BUILD_NUMBER}</string>`,
    '<string>remote-notification</string>',
    '<string>processing</string>',
    '<key>BGTaskSchedulerPermittedIdentifiers</key>',
  ]);
  assertContains('ios/Inkfold/PrivacyInfo.xcprivacy', [APP_GROUP_REASON]);
  assert.deepEqual(listOrientations('UISupportedInterfaceOrientations'), ['Portrait']);
  assert.equal(listOrientations('UISupportedInterfaceOrientations~ipad').length, 4);
  assert(
    !readOutput('ios/Inkfold/Info.plist').includes('<string>audio</string>'),
    'UIBackgroundModes must not contain audio',
  );
  for (const fileName of [
    'Info.plist',
    'Supporting/en.lproj/InfoPlist.strings',
    'Supporting/de.lproj/InfoPlist.strings',
  ]) {
    assert.deepEqual(listUsageKeys(`ios/Inkfold/${fileName}`), EXPECTED_IOS_USAGE_KEYS);
  }
}

function checkAndroid(): void {
  assertContains('android/app/build.gradle', [
    `applicationId '${APP_ID}'`,
    `versionCode ${BUILD_NUMBER}`,
  ]);
  assertContains(`android/app/src/main/java/${APP_ID.replace('.', '/')}/MainActivity.kt`, [
    'SCREEN_ORIENTATION_PORTRAIT',
    'FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY',
  ]);
  assertContains('android/gradle.properties', ['AsyncStorage_db_size_in_MB=64']);
  assertContains(MANIFEST_PATH, [
    'android:allowBackup="false"',
    'android:autoVerify="true"',
    `android:scheme="https" android:host="${LINK_HOST}" android:pathPrefix="/join/"`,
    `android:scheme="${URL_SCHEME}"`,
    'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    '|fontScale|density',
    'android:name="android.intent.action.SEND"',
    'android:name="android.intent.action.SEND_MULTIPLE"',
    'android:name=".widget.LatestIssueSmall"',
    'android:name=".widget.LatestIssueMedium"',
  ]);
  assert.deepEqual(listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);
  for (const { fonts } of Object.values(PAPER_STYLES)) {
    for (const fontId of [fonts.masthead, fonts.headline, fonts.label]) {
      const fontPath = `android/app/src/main/assets/fonts/${fontId}.ttf`;
      assert(existsSync(path.join(projectDirectory, fontPath)), `WIDGET_FONTS lacks ${fontId}`);
    }
  }
}

try {
  runPrebuild();
  checkIos();
  checkIosExtensions();
  checkLinkedApis();
  checkAndroid();
  console.log('Prebuild has the expected extensions, widgets, links and permissions.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
