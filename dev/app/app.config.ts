import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Chalkhour',
  slug: 'chalkhour-dev',
  scheme: 'chalkhour',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../../app/assets/favicon.png' },
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL ?? '' },
} satisfies ExpoConfig;
