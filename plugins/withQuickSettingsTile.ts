import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { createNamedElements, DEVICE_PACKAGE, upsertComponent } from './manifestComponents';

/** Declares the Quick Settings tile. Only the system holds the permission that binds it. */
const withQuickSettingsTile: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    upsertComponent(mod.modResults, 'service', {
      $: {
        'android:name': `${DEVICE_PACKAGE}.CleanNowTileService`,
        'android:label': '@string/linkhusk_clean_clipboard',
        'android:icon': '@drawable/notification_icon',
        'android:exported': 'true',
        'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
      },
      'intent-filter': [
        { action: createNamedElements('android.service.quicksettings.action.QS_TILE') },
      ],
    });
    return mod;
  });

export default withQuickSettingsTile;
