import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import {
  createNamedElements,
  DEVICE_PACKAGE,
  TRAMPOLINE_ATTRIBUTES,
  upsertComponent,
} from './manifestComponents';

/** Adds "Clean link" to Android's text selection menu. */
const withProcessText: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    upsertComponent(mod.modResults, 'activity', {
      $: {
        'android:name': `${DEVICE_PACKAGE}.ProcessTextActivity`,
        'android:label': '@string/linkhusk_clean_link',
        'android:exported': 'true',
        ...TRAMPOLINE_ATTRIBUTES,
      },
      'intent-filter': [
        {
          action: createNamedElements('android.intent.action.PROCESS_TEXT'),
          category: createNamedElements('android.intent.category.DEFAULT'),
          data: [{ $: { 'android:mimeType': 'text/plain' } }],
        },
      ],
    });
    return mod;
  });

export default withProcessText;
