import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

import { DEVICE_PACKAGE, TRAMPOLINE_ATTRIBUTES, upsertComponent } from './manifestComponents';

const TARGET_CLASS = `${DEVICE_PACKAGE}.CleanNowActivity`;

const withShortcutManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    upsertComponent(mod.modResults, 'activity', {
      $: { 'android:name': TARGET_CLASS, 'android:exported': 'false', ...TRAMPOLINE_ATTRIBUTES },
    });
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return mod;
  });

/** The file is generated because `targetPackage` must be the literal application ID. */
const withShortcutResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const shortcut = {
        $: {
          'android:shortcutId': 'clean-now',
          'android:icon': '@mipmap/ic_launcher',
          'android:shortcutShortLabel': '@string/linkhusk_clean_clipboard',
        },
        intent: {
          $: {
            'android:action': 'android.intent.action.VIEW',
            'android:targetPackage': mod.android?.package,
            'android:targetClass': TARGET_CLASS,
          },
        },
      };
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml'),
        xml: {
          shortcuts: {
            $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
            shortcut,
          },
        },
      });
      return mod;
    },
  ]);

/** Adds the static Android launcher shortcut. app.config.ts declares the iOS quick action. */
const withLauncherShortcut: ConfigPlugin = (config) =>
  withShortcutResource(withShortcutManifest(config));

export default withLauncherShortcut;
