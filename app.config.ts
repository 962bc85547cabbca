import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

import english from './locales/native/en.json';

// Expo evaluates this file without the project's TypeScript, so it cannot import core/ or
// constants/. scripts/checkPrebuild.ts compares the identifiers with theirs.
const APP_ID = 'app.inkfold';
const APP_GROUP = `group.${APP_ID}`;
const NAVY = '#032557';
const ORANGE = '#FA7C05';

/** What one member's posts for an issue can hold. iOS does not offer Inkfold for more. */
const MAX_SHARED_IMAGE_COUNT = 120;

const BUILD_NUMBER_PATTERN = /^[1-9]\d{0,8}$/;
const HOST_PATTERN = /^[a-z\d-]+(\.[a-z\d-]+)+$/i;

/** The masthead, headline and label fonts of the paper styles, for the Android widget. */
const WIDGET_FONTS = [
  'atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold',
  'barlow-condensed/700Bold/BarlowCondensed_700Bold',
  'barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic',
  'cormorant-garamond/500Medium_Italic/CormorantGaramond_500Medium_Italic',
  'cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold',
  'fraunces/600SemiBold/Fraunces_600SemiBold',
  'fraunces/900Black/Fraunces_900Black',
  'ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold',
  'libre-franklin/700Bold/LibreFranklin_700Bold',
  'manufacturing-consent/400Regular/ManufacturingConsent_400Regular',
  'playfair-display/700Bold/PlayfairDisplay_700Bold',
].map((path) => `./node_modules/@expo-google-fonts/${path}.ttf`);

function requireSetting(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`Missing setting: ${name}. See .env.example.`);
  return value.trim();
}

const googleServicesFile = requireSetting('GOOGLE_SERVICES_FILE', process.env.GOOGLE_SERVICES_FILE);
const appStoreId = process.env.APP_STORE_ID?.trim();
const linkHost = requireSetting('LINK_HOST', process.env.LINK_HOST);
if (!HOST_PATTERN.test(linkHost)) {
  throw new Error(`LINK_HOST must be a host name without scheme or path, got ${linkHost}`);
}
const buildNumber = process.env.BUILD_NUMBER?.trim() || '1';
if (!BUILD_NUMBER_PATTERN.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999999, got ${buildNumber}`);
}

/** By default, Firebase Messaging requests a token from Google at first launch, before any consent. */
const withoutMessagingAutoInit: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });

/** Android's default of 6 MB is less than the issue cache can take in a non-Latin script. */
const withLargerAsyncStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return mod;
  });

function createAndroidWidget(name: string, targetCellWidth: number, minWidth: string) {
  return {
    name,
    label: 'Inkfold',
    minWidth,
    minHeight: '110dp',
    targetCellWidth,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
  };
}

const config: ExpoConfig = {
  name: 'Inkfold',
  slug: 'inkfold',
  scheme: 'inkfold',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: './locales/native/en.json', de: './locales/native/de.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    supportsTablet: true,
    appStoreUrl: appStoreId ? `https://apps.apple.com/app/id${appStoreId}` : undefined,
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...english.ios,
      NSLocationDefaultAccuracyReduced: true,
      // For iPhones. Expo allows every orientation on iPads.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
    // For the app group. `pod install` adds the reasons that the libraries declare.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    allowBackup: false,
    googleServicesFile,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    // Libraries and the template declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join/' }],
      },
    ],
  },
  plugins: [
    './plugins/withAndroidActivity',
    './plugins/withIosExtensions',
    '@react-native-community/datetimepicker',
    ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    'expo-background-task',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-iap',
    'expo-image-picker',
    // A right-to-left layout would swap `left` and `right`, and so mirror pages and puzzle grids.
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    // The app only adds photos. By default, the plugin declares READ_MEDIA_* permissions.
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ORANGE,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${APP_ID}.share`,
          appGroupId: APP_GROUP,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['text/plain', 'image/*'],
          multipleShareMimeTypes: ['image/*'],
        },
      },
    ],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: APP_GROUP,
        widgets: [
          {
            name: 'LatestIssue',
            displayName: 'Inkfold',
            // The extension has no translations, so its gallery text is in both languages.
            description: 'Latest issue · Neueste Ausgabe',
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: WIDGET_FONTS,
        widgets: [
          createAndroidWidget('LatestIssueSmall', 2, '110dp'),
          createAndroidWidget('LatestIssueMedium', 4, '250dp'),
        ],
      },
    ],
    ['react-native-share', {}],
  ],
};

export default withLargerAsyncStorage(withoutMessagingAutoInit(config));
