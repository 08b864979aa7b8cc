import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const PAGE = '#101319';
const ACCENT = '#7fa6ff';

const appId = process.env.MAGPIE_APP_ID ?? 'app.magpie.agent';

const config: ExpoConfig = {
  name: 'Magpie',
  slug: 'magpie',
  scheme: 'magpie',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    // The saved copy holds customers' messages, which must not leave in a device backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT },
  },
  web: { output: 'single', favicon: './assets/logo.png', themeColor: PAGE },
  locales: {
    'zh-Hans': {
      ios: {
        NSCameraUsageDescription: 'Magpie 使用相机拍摄要发给客户的照片。',
        NSPhotoLibraryUsageDescription: 'Magpie 从相册中选取要发给客户的照片。',
      },
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 112, backgroundColor: PAGE }],
    ['expo-localization', { supportedLocales: { ios: ['en', 'zh-Hans'], android: ['en', 'zh'] } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Magpie uses the camera for photos that you send to customers.',
        photosPermission: 'Magpie opens your photos so that you can send one to a customer.',
        microphonePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    firebase: {
      apiKey: process.env.MAGPIE_FIREBASE_API_KEY,
      projectId: process.env.MAGPIE_FIREBASE_PROJECT_ID,
    },
  },
};

export default config;
