import * as Linking from 'expo-linking';

import type { AppIntent, IntentService } from '../services';
import { createShareReceiver } from './shareReceiver';

/** Bounds one delivery attempt. A share that arrives later is still delivered. */
export const DELIVERY_TIMEOUT_MS = 1000;

const CLEAN_NOW_URL = /^linkhusk:\/\/clean\/?(?:[?#]|$)/i;

/** expo-linking stores the latest deep link before the app gets focus, on cold and warm starts. */
function takeDeepLink(): string | null {
  const url = Linking.getLinkingURL();
  if (url) Linking.clearInitialURL();
  return url;
}

/** Resolves when `task` fulfills or rejects, or after `DELIVERY_TIMEOUT_MS`. */
function waitUntilSettled(task: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, DELIVERY_TIMEOUT_MS);
    const finishWaiting = (): void => {
      clearTimeout(timer);
      resolve();
    };
    task.then(finishWaiting, finishWaiting);
  });
}

export function createIntentService(): IntentService {
  const listeners = new Set<(intent: AppIntent) => void>();
  const bufferedIntents: AppIntent[] = [];
  const shareReceiver = createShareReceiver((text) => emitIntent({ type: 'share', text }));
  let lastDelivery = Promise.resolve();
  let isFirstFocus = true;

  function emitIntent(intent: AppIntent): void {
    if (listeners.size === 0) bufferedIntents.push(intent);
    listeners.forEach((listener) => listener(intent));
  }

  async function deliverPendingIntent(): Promise<void> {
    const deepLink = takeDeepLink();
    if (deepLink && CLEAN_NOW_URL.test(deepLink)) emitIntent({ type: 'cleanNow' });
    await shareReceiver.receivePendingShare(deepLink);
  }

  /** Deliveries run in sequence, so the returned promise also covers one that is in progress. */
  function enqueueDelivery(): Promise<void> {
    lastDelivery = lastDelivery.then(() => waitUntilSettled(deliverPendingIntent()));
    return lastDelivery;
  }

  Linking.addEventListener('url', () => void enqueueDelivery());

  return {
    subscribe(listener) {
      listeners.add(listener);
      bufferedIntents.splice(0).forEach(emitIntent);
      void enqueueDelivery();
      return () => listeners.delete(listener);
    },

    async waitForDelivery() {
      await enqueueDelivery();
      if (isFirstFocus) {
        isFirstFocus = false;
        // The iOS extension leaves its share in the app group if it fails to open the app.
        shareReceiver.clearStoredShare();
      }
    },
  };
}
