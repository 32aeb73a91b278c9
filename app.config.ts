import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.curbclock';
const ART = './assets/identity';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Curbclock',
  slug: 'curbclock',
  scheme: 'curbclock',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ART}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ART}/adaptive-foreground.png`,
      monochromeImage: `${ART}/adaptive-monochrome.png`,
      backgroundColor: '#53C46C',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: `${ART}/favicon.png` },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Curbclock uses your location to show the bus stops and station entrances near you. It never leaves your phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links Core Motion, so Apple wants a reason.
        motionUsagePermission: 'Curbclock does not use motion data.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${ART}/splash-light.png`,
        imageWidth: 280,
        backgroundColor: '#F3F2F8',
        dark: { image: `${ART}/splash-dark.png`, backgroundColor: '#0B0B0D' },
      },
    ],
  ],
};

export default config;
