import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From Android 12, `allowBackup="false"` stops cloud backup but not device-to-device transfer. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/linkhusk_data_extraction_rules';
    return mod;
  });

export default withoutDeviceTransfer;
