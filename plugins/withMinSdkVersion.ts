import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** `ClipDescription.getTimestamp()`, the clipboard change token, requires API level 26. */
const MIN_SDK_VERSION = '26';

const withMinSdkVersion: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'android.minSdkVersion',
      MIN_SDK_VERSION,
    );
    return mod;
  });

export default withMinSdkVersion;
