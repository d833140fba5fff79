import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** expo-share-intent names the directory after the alphanumerics of `iosShareExtensionName`. */
const INFO_PLIST_PATH = 'CleanwithLinkhusk/ShareExtension-Info.plist';
const PREPROCESSOR_ENTRY =
  /<key>NSExtensionJavaScriptPreprocessingFile<\/key>\s*<string>\w+<\/string>\s*/;

/**
 * expo-share-intent's iOS extension runs a script in a shared Safari page and writes the page's URL
 * and meta tags to the system log. Without the script, the extension receives only the URL.
 */
const withoutSharePreprocessor: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const plistPath = path.join(mod.modRequest.platformProjectRoot, INFO_PLIST_PATH);
      const plist = await readFile(plistPath, 'utf8');
      await writeFile(plistPath, plist.replace(PREPROCESSOR_ENTRY, ''));
      return mod;
    },
  ]);

export default withoutSharePreprocessor;
