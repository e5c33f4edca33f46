import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.linuxlearning.terminal';
const SLATE_GROUND = '#0f1720';

const config: ExpoConfig = {
  name: 'Linux Learning Terminal',
  slug: 'linux-learning-terminal',
  scheme: 'linuxlearn',
  version: '1.0.0',
  orientation: 'default',
  icon: './assets/icon.png',
  backgroundColor: SLATE_GROUND,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: SLATE_GROUND },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // The start-up benchmark exports a second app, of five empty tabs, to compare with.
    ['expo-router', { root: process.env.ROUTES_FOLDER ?? 'app' }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: SLATE_GROUND }],
    ['expo-image-picker', { photosPermission: false, cameraPermission: false, microphonePermission: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
  ],
};

export default config;
