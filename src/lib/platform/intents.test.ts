import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { LinkhuskDevice } from '../../../modules/linkhusk-device';
import { createIntentService, DELIVERY_TIMEOUT_MS } from './intents';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
  parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
  getShareExtensionKey: () => 'linkhuskShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    clearShareIntent: jest.fn(),
    getShareIntent: jest.fn(),
  },
}));
jest.mock('../../../modules/linkhusk-device', () => ({
  LinkhuskDevice: { redeliverEarlyShare: jest.fn() },
}));

const LINK = 'https://wiki.example/Café_(film),2?utm_source=app';
const LINK_SHARE = { type: 'share', text: LINK };
const CLEAN_NOW = { type: 'cleanNow' };

/** The state that the native modules of expo-linking and expo-share-intent hold. */
let native;

function openDeepLink(url) {
  native.deepLink = url;
  native.events.emit('url', { url });
}

function shareFromExtension(payload) {
  native.storedShare = JSON.stringify(payload);
  openDeepLink(`linkhusk://dataUrl=linkhuskShareKey?nonce=0A1B-2C3D#${payload.type}`);
}

function startService() {
  const service = createIntentService();
  const intents = [];
  const unsubscribe = service.subscribe((intent) => intents.push(intent));
  return { service, intents, unsubscribe };
}

async function startIdleService() {
  const context = startService();
  await context.service.waitForDelivery();
  return context;
}

beforeEach(() => {
  jest.resetAllMocks();
  native = { events: new EventEmitter(), deepLink: null, storedShare: null };
  const addListener = (name, listener) => native.events.on(name, listener);
  Linking.addEventListener.mockImplementation(addListener);
  Linking.getLinkingURL.mockImplementation(() => native.deepLink);
  Linking.clearInitialURL.mockImplementation(() => (native.deepLink = null));
  ShareIntentModule.addListener.mockImplementation(addListener);
  ShareIntentModule.clearShareIntent.mockImplementation(() => (native.storedShare = null));
  ShareIntentModule.getShareIntent.mockImplementation(async () => {
    const value = native.storedShare;
    if (!value) return;
    const emitChange = () => native.events.emit('onChange', { value });
    // The event precedes the promise result on Android and can follow it on iOS.
    if (Platform.OS === 'android') emitChange();
    else setImmediate(emitChange);
  });
});

afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('deep links on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test.each(['linkhusk://clean', 'linkhusk://clean/', 'linkhusk://clean?source=shortcut'])(
    'a cold start by %s delivers cleanNow once',
    async (url) => {
      openDeepLink(url);
      const { service, intents } = await startIdleService();
      await service.waitForDelivery();
      expect(intents).toEqual([CLEAN_NOW]);
    },
  );

  test('the same deep link opened twice is delivered twice', async () => {
    const { service, intents } = await startIdleService();
    openDeepLink('linkhusk://clean');
    await service.waitForDelivery();
    openDeepLink('linkhusk://clean');
    await service.waitForDelivery();
    expect(intents).toEqual([CLEAN_NOW, CLEAN_NOW]);
  });

  test('a deep link is delivered without a call to waitForDelivery', async () => {
    const { intents } = await startIdleService();
    openDeepLink('linkhusk://clean');
    await new Promise(setImmediate);
    expect(intents).toEqual([CLEAN_NOW]);
  });

  test.each(['linkhusk://', 'linkhusk://cleanup', 'https://shop.example/clean'])(
    '%s is ignored',
    async (url) => {
      openDeepLink(url);
      expect((await startIdleService()).intents).toEqual([]);
    },
  );

  test('an intent without a subscriber waits for the next one', async () => {
    const { service, unsubscribe } = await startIdleService();
    unsubscribe();
    openDeepLink('linkhusk://clean');
    await service.waitForDelivery();
    const listener = jest.fn();
    service.subscribe(listener);
    expect(listener.mock.calls).toEqual([[CLEAN_NOW]]);
  });
});

describe('shares on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('a cold start delivers the complete text once', async () => {
    native.storedShare = { type: 'text', text: LINK };
    const { service, intents } = await startIdleService();
    await service.waitForDelivery();
    expect(intents).toEqual([LINK_SHARE]);
  });

  test('a second share of the same text is delivered', async () => {
    native.storedShare = { type: 'text', text: LINK };
    const { service, intents } = await startIdleService();
    native.events.emit('onChange', { value: { type: 'text', text: LINK } });
    await service.waitForDelivery();
    expect(intents).toEqual([LINK_SHARE, LINK_SHARE]);
  });

  test('a share that recreates the activity is delivered at the next focus', async () => {
    const { service, intents } = await startIdleService();
    native.storedShare = { type: 'text', text: LINK };
    await service.waitForDelivery();
    expect(intents).toEqual([LINK_SHARE]);
  });

  test('a share that arrived before JavaScript started is delivered', async () => {
    LinkhuskDevice.redeliverEarlyShare.mockImplementationOnce(async () => {
      native.events.emit('onChange', { value: { type: 'text', text: LINK } });
    });
    expect((await startIdleService()).intents).toEqual([LINK_SHARE]);
  });

  test.each([
    ['is prepended', { title: 'A film', text: LINK }, `A film\n${LINK}`],
    ['is not repeated', { title: 'A film', text: `A film ${LINK}` }, `A film ${LINK}`],
    ['is skipped if blank', { title: ' ', text: LINK }, LINK],
  ])('the title %s', async (_description, { title, text }, expected) => {
    native.storedShare = { type: 'text', text, meta: { title } };
    expect((await startIdleService()).intents).toEqual([{ type: 'share', text: expected }]);
  });

  test('an unreadable share is delivered with empty text', async () => {
    const { intents } = await startIdleService();
    native.events.emit('onError', { value: 'empty uri for file sharing' });
    expect(intents).toEqual([{ type: 'share', text: '' }]);
  });

  test('a shared file is not deleted', async () => {
    const original = new File(Paths.document, 'original.txt');
    original.write(LINK);
    native.storedShare = { files: [{ contentUri: original.uri, mimeType: 'text/plain' }] };
    await startIdleService();
    expect(original.exists).toBe(true);
  });

  test('waitForDelivery resolves if the native call rejects', async () => {
    ShareIntentModule.getShareIntent.mockRejectedValue(new Error('native failure'));
    await expect(startService().service.waitForDelivery()).resolves.toBeUndefined();
  });

  test('waitForDelivery resolves at the timeout if the native call hangs', async () => {
    const { service } = await startIdleService();
    jest.useFakeTimers();
    ShareIntentModule.getShareIntent.mockReturnValue(new Promise(() => {}));
    const delivery = service.waitForDelivery();
    await jest.advanceTimersByTimeAsync(DELIVERY_TIMEOUT_MS);
    await expect(delivery).resolves.toBeUndefined();
  });
});

describe('shares on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('a cold start delivers a shared URL before waitForDelivery resolves', async () => {
    shareFromExtension({ type: 'weburl', weburls: [{ url: LINK, meta: '{}' }] });
    expect((await startIdleService()).intents).toEqual([LINK_SHARE]);
  });

  test('a warm start delivers shared text before waitForDelivery resolves', async () => {
    const { service, intents } = await startIdleService();
    shareFromExtension({ type: 'text', text: LINK });
    await service.waitForDelivery();
    expect(intents).toEqual([LINK_SHARE]);
  });

  test('two shares are delivered once each', async () => {
    shareFromExtension({ type: 'text', text: 'first' });
    const { service, intents } = await startIdleService();
    shareFromExtension({ type: 'text', text: 'second' });
    await service.waitForDelivery();
    await service.waitForDelivery();
    expect(intents.map(({ text }) => text)).toEqual(['first', 'second']);
  });

  test('a delivered share is deleted from the app group', async () => {
    const { service } = await startIdleService();
    shareFromExtension({ type: 'text', text: LINK });
    await service.waitForDelivery();
    expect(native.storedShare).toBeNull();
  });

  test('a leftover share is deleted at launch and not delivered', async () => {
    native.storedShare = JSON.stringify({ type: 'text', text: LINK });
    const { intents } = await startIdleService();
    expect(native.storedShare).toBeNull();
    expect(intents).toEqual([]);
  });

  test('a later focus keeps a share whose deep link has not arrived yet', async () => {
    const { service } = await startIdleService();
    native.storedShare = JSON.stringify({ type: 'text', text: LINK });
    await service.waitForDelivery();
    expect(native.storedShare).not.toBeNull();
  });

  test('the copy of a shared file is deleted', async () => {
    const copy = new File(Paths.cache, 'copy.txt');
    copy.write(LINK);
    shareFromExtension({ type: 'file', files: [{ path: copy.uri, mimeType: 'text/plain' }] });
    await startIdleService();
    expect(copy.exists).toBe(false);
  });

  test('a share URL without a fragment does not reach the native module', async () => {
    openDeepLink('linkhusk://dataUrl=linkhuskShareKey?nonce=0A1B');
    await startIdleService();
    expect(ShareIntentModule.getShareIntent).not.toHaveBeenCalled();
  });

  test('waitForDelivery resolves at the timeout if the announced share is missing', async () => {
    jest.useFakeTimers();
    openDeepLink('linkhusk://dataUrl=linkhuskShareKey?nonce=0A1B#text');
    const delivery = startService().service.waitForDelivery();
    await jest.advanceTimersByTimeAsync(DELIVERY_TIMEOUT_MS);
    await expect(delivery).resolves.toBeUndefined();
  });
});
