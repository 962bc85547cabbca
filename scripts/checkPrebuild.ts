import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { APP_ID, URL_SCHEME } from '@inkfold/core/appIdentity';
import { PAPER_STYLES } from '@inkfold/core/typesetting/paperStyles';

import packageJson from '../package.json';

const SETTINGS = parseEnv(readFileSync('dev/phone/build.env', 'utf8'));
const LINK_HOST = 'inkfold.example';
const INPUT_PATHS = [
  'app.config.ts',
  'package.json',
  'assets',
  'locales/native',
  'dev/phone/google-services.json',
];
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

function checkIos(): void {
  const appGroup = `<string>group.${APP_ID}</string>`;
  assertContains('ios/Inkfold/Inkfold.entitlements', [
    `<string>applinks:${LINK_HOST}</string>`,
    '<key>aps-environment</key>',
    appGroup,
  ]);
  assertContains('ios/Inkfold/Info.plist', [
    `<string>${URL_SCHEME}</string>`,
    '<string>remote-notification</string>',
  ]);
  assertContains('ios/Inkfold.xcodeproj/project.pbxproj', [`${APP_ID}.widgets`]);
  assertContains('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', [appGroup]);
  assertContains('ios/ExpoWidgetsTarget/LatestIssue.swift', ['[.systemSmall, .systemMedium]']);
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
  assertContains('android/app/build.gradle', [`applicationId '${APP_ID}'`]);
  assertContains('android/gradle.properties', ['AsyncStorage_db_size_in_MB=64']);
  assertContains(MANIFEST_PATH, [
    'android:allowBackup="false"',
    'android:autoVerify="true"',
    `android:scheme="https" android:host="${LINK_HOST}" android:pathPrefix="/join/"`,
    `android:scheme="${URL_SCHEME}"`,
    'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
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
  checkAndroid();
  console.log('Prebuild has the expected widgets, links and permissions.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
