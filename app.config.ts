import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Inkfold',
  slug: 'inkfold',
  scheme: 'inkfold',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.inkfold', supportsTablet: true },
  android: { package: 'app.inkfold', allowBackup: false },
};

export default config;
