import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

import { DEVICE_PACKAGE } from './manifestComponents';

/**
 * Makes MainActivity discard a replayed intent. A lifecycle listener cannot do this: the order of
 * listeners is undefined, and MainActivity passes them null as `savedInstanceState`.
 */
const withoutIntentReplay: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `    ${DEVICE_PACKAGE}.discardReplayedIntent(this, savedInstanceState)`,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: 'linkhusk-intent-replay',
      comment: '    //',
    }).contents;
    return mod;
  });

export default withoutIntentReplay;
