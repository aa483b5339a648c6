import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.tuppence.mobile';
const BRAND_BLACK = '#0B0B0D';
const PAPER_WHITE = '#FAFAFB';

const easProjectId = process.env.EAS_PROJECT_ID;

const config: ExpoConfig = {
  name: 'Tuppence',
  slug: 'tuppence',
  scheme: 'tuppence',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy answer drafts and cached account data off the phone.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BLACK,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    // The app is in English. Android would mirror it on a right-to-left phone, sign-in code included.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#9B7BFA' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PAPER_WHITE,
        dark: { backgroundColor: BRAND_BLACK },
      },
    ],
    'expo-video',
  ],
  extra: easProjectId ? { eas: { projectId: easProjectId } } : {},
};

// The default of 6 MB is less than ten answer drafts of the largest project.
export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' });
  return gradleConfig;
});
