import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import * as en from './lib/i18n/en/system';
import * as hi from './lib/i18n/hi/system';
import { FONTS, PALETTES } from './lib/theme/tokens';
import { version } from './package.json';

const APP_ID = 'app.panchangmuhurat';
const FONT_FOLDER = './node_modules/@expo-google-fonts/noto-sans-devanagari';

const widget: WithAndroidWidgetsParams = {
  fonts: [`${FONT_FOLDER}/400Regular/${FONTS.regular}.ttf`, `${FONT_FOLDER}/600SemiBold/${FONTS.strong}.ttf`],
  widgets: [
    {
      name: 'Panchang',
      // The library takes one language, so each of these holds both.
      label: `${en.system.widgetName} · ${hi.system.widgetName}`,
      description: `${en.system.widgetDescription} · ${hi.system.widgetDescription}`,
      previewImage: './assets/brand/widget-preview.png',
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

const localeOf = ({ appName, locationPrompt, motionPrompt }: typeof en.system): object => ({
  android: { app_name: appName },
  ios: {
    CFBundleDisplayName: appName,
    NSLocationWhenInUseUsageDescription: locationPrompt,
    NSMotionUsageDescription: motionPrompt,
  },
});

const config: ExpoConfig = {
  name: en.system.appName,
  slug: 'panchang-muhurat',
  version,
  scheme: 'panchangmuhurat',
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: localeOf(en.system), hi: localeOf(hi.system) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocationDefaultAccuracyReduced: true, RCTAsyncStorageExcludeFromBackup: true },
    // Without it, Sleep Focus would silence a Paran at dawn.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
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
    // An app built with the iOS 27 SDK stops at launch unless it has a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        locationWhenInUsePermission: en.system.locationPrompt,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links the motion API, and the App Store refuses an upload that has no text for it.
        motionUsagePermission: en.system.motionPrompt,
      },
    ],
    ['react-native-android-widget', widget],
  ],
};

export default config;
