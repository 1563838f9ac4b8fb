import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { FONTS, PALETTES } from './lib/theme/tokens';
import { version } from './package.json';

const APP_ID = 'app.panchangmuhurat';
const FONT_FOLDER = './node_modules/@expo-google-fonts/noto-sans-devanagari';

const widget: WithAndroidWidgetsParams = {
  fonts: [`${FONT_FOLDER}/400Regular/${FONTS.regular}.ttf`, `${FONT_FOLDER}/600SemiBold/${FONTS.strong}.ttf`],
  widgets: [
    {
      name: 'Panchang',
      label: 'Panchang · पंचांग',
      minWidth: '110dp',
      minHeight: '90dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

/** Libraries declare these for what we never do: fine location, files, overlays, push and install tracking. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Panchang Muhurat',
  slug: 'panchang-muhurat',
  version,
  scheme: 'panchangmuhurat',
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocationDefaultAccuracyReduced: true, RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/brand/adaptive-icon.png', backgroundColor: PALETTES.light.brand },
    allowBackup: false,
    // Without exact alarms a reminder can be an hour late, and some Paran windows last 15 minutes.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/brand/favicon.png' },
  experiments: { reactCompiler: true, typedRoutes: true },
  plugins: [
    // Listed first, so that it runs last.
    './plugins/with-local-only.ts',
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 180,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: PALETTES.light.saffron }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sunrise and every Panchang time depend on where you are. Your location stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-android-widget', widget],
  ],
};

export default config;
