import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';

import { LinkhuskDevice, type ClipDescription } from '../../../modules/linkhusk-device';
import type { ClipboardService } from '../services';

/** An iOS app may copy a link as a URL object with no string representation. */
async function hasOnlyUrlObject(): Promise<boolean> {
  return Platform.OS === 'ios' && !(await Clipboard.hasStringAsync()) && Clipboard.hasUrlAsync();
}

export function createClipboardService(): ClipboardService {
  let lastDetection: { token: string; result: Promise<boolean> } | undefined;

  async function mayContainUrl({ token, hasText }: ClipDescription): Promise<boolean> {
    if (!hasText || Platform.OS === 'android') return hasText;
    if (lastDetection?.token !== token) {
      // A failed detection does not rule out a URL.
      lastDetection = { token, result: LinkhuskDevice.detectWebUrl().catch(() => true) };
    }
    return lastDetection.result;
  }

  return {
    async getMetadata() {
      const description = await LinkhuskDevice.getClipDescription();
      if (!description) return null;
      const { token, isSensitive } = description;
      return { token, isSensitive, mayContainUrl: await mayContainUrl(description) };
    },

    async readText() {
      // Exactly one read: a second one after a denied paste prompt would prompt again.
      if (await hasOnlyUrlObject()) return (await Clipboard.getUrlAsync()) ?? '';
      return Clipboard.getStringAsync();
    },

    async writeText(text) {
      const isWritten = await Clipboard.setStringAsync(text);
      if (!isWritten) throw new Error('Clipboard.setStringAsync resolved to false.');
    },
  };
}
