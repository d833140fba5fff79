import { File } from 'expo-file-system';
import {
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
  type ShareIntent,
} from 'expo-share-intent';
import { Platform } from 'react-native';

import { LinkhuskDevice } from '../../../modules/linkhusk-device';

export interface ShareReceiver {
  /**
   * Resolves once a share that the native side holds has been passed to `onShare`. `deepLink` is
   * the URL that opened the app. Stays pending if it announces a share that was never stored.
   */
  receivePendingShare(deepLink: string | null): Promise<void>;
  /** Deletes the share from the iOS app group, or from memory on Android. */
  clearStoredShare(): void;
}

/** The URL that the iOS extension opens. expo-share-intent crashes on one without a fragment. */
const SHARE_EXTENSION_URL =
  /^linkhusk:\/\/dataUrl=linkhuskShareKey\?nonce=[\w-]+#(?:text|weburl|file|media)$/;

/** Uses `text` because `webUrl` is truncated at parentheses, commas and non-ASCII characters. */
function getSharedText({ text, meta }: ShareIntent): string {
  if (!text) return '';
  const title = meta?.title?.trim();
  return title && !text.includes(title) ? `${title}\n${text}` : text;
}

/** The iOS extension copies a shared text file into the app group. Android paths are originals. */
function deleteFileCopies({ files }: ShareIntent): void {
  if (Platform.OS !== 'ios') return;
  files
    ?.map(({ path }) => new File(path))
    .filter((file) => file.exists)
    .forEach((file) => file.delete());
}

/** `onShare` receives an empty string for a share that has no text. */
export function createShareReceiver(onShare: (text: string) => void): ShareReceiver {
  if (!ShareIntentModule) throw new Error('The ExpoShareIntentModule native module is not linked.');
  const shareModule = ShareIntentModule;
  let resolveShareEvent: (() => void) | undefined;

  function emitShare(text: string): void {
    onShare(text);
    resolveShareEvent?.();
  }

  function clearStoredShare(): void {
    void shareModule.clearShareIntent(getShareExtensionKey());
  }

  async function loadShare(url: string): Promise<void> {
    try {
      // Asynchronous, although the library's declaration says otherwise.
      await shareModule.getShareIntent(url);
    } finally {
      clearStoredShare();
    }
  }

  shareModule.addListener('onChange', ({ value }) => {
    const share = parseShareIntent(value, {});
    emitShare(getSharedText(share));
    deleteFileCopies(share);
  });
  shareModule.addListener('onError', () => emitShare(''));

  return {
    clearStoredShare,
    async receivePendingShare(deepLink) {
      if (Platform.OS === 'android') {
        // Events and promise results share one queue, so earlier events arrive before these resolve.
        await LinkhuskDevice.redeliverEarlyShare();
        await loadShare('');
      } else if (deepLink && SHARE_EXTENSION_URL.test(deepLink)) {
        // Promise results have priority over events, so the event needs its own wait.
        const shareEvent = new Promise<void>((resolve) => (resolveShareEvent = resolve));
        await loadShare(deepLink);
        await shareEvent;
      }
    },
  };
}
