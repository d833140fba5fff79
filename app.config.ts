// Lets the config plugins in plugins/ import TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.linkhusk';
const PRIMARY_COLOR = '#2B44C7';

const config: ExpoConfig = {
  name: 'Linkhusk',
  slug: 'linkhusk',
  version: '1.0.0',
  scheme: 'linkhusk',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      UIApplicationShortcutItems: [
        {
          UIApplicationShortcutItemType: 'linkhusk://clean',
          UIApplicationShortcutItemTitle: 'Clean Clipboard',
          UIApplicationShortcutItemIconSymbolName: 'link',
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    './plugins/withoutPush',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F6F4EF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111319' },
      },
    ],
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['text/plain'],
        iosShareExtensionName: 'Clean with Linkhusk',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        },
      },
    ],
    './plugins/withBootReceiver',
    './plugins/withLauncherShortcut',
    './plugins/withMinSdkVersion',
    './plugins/withProcessText',
    './plugins/withQuickSettingsTile',
    './plugins/withoutDeviceTransfer',
    './plugins/withoutIntentReplay',
    './plugins/withoutSharePreprocessor',
  ],
};

export default config;
