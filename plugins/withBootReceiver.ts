import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { createNamedElements, DEVICE_PACKAGE, upsertComponent } from './manifestComponents';

/** Declares the boot receiver. It stays disabled until the user turns on start at boot. */
const withBootReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.ensurePermissions(mod.modResults, [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ]);
    upsertComponent(mod.modResults, 'receiver', {
      $: {
        'android:name': `${DEVICE_PACKAGE}.BootReceiver`,
        'android:enabled': 'false',
        'android:exported': 'false',
      },
      'intent-filter': [
        {
          action: createNamedElements(
            'android.intent.action.BOOT_COMPLETED',
            'android.intent.action.MY_PACKAGE_REPLACED',
          ),
        },
      ],
    });
    return mod;
  });

export default withBootReceiver;
