import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Chalkhour',
  slug: 'chalkhour',
  scheme: 'chalkhour',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'com.chalkhour.app', supportsTablet: true },
  android: {
    package: 'com.chalkhour.app',
    // A backup would carry the session and the family's cached lessons off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#000000' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL ?? '' },
} satisfies ExpoConfig;
