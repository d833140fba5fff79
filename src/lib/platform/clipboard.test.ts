import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';

import { LinkhuskDevice } from '../../../modules/linkhusk-device';
import { createClipboardService } from './clipboard';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(),
  getUrlAsync: jest.fn(),
  hasStringAsync: jest.fn(),
  hasUrlAsync: jest.fn(),
  setStringAsync: jest.fn(),
}));
jest.mock('../../../modules/linkhusk-device', () => ({
  LinkhuskDevice: { getClipDescription: jest.fn(), detectWebUrl: jest.fn() },
}));

const device = jest.mocked(LinkhuskDevice);
const clipboard = jest.mocked(Clipboard);
const TEXT_CLIP = { token: '1', isSensitive: false, hasText: true };
const LINK = 'https://shop.example/item';

beforeEach(() => {
  jest.resetAllMocks();
  device.getClipDescription.mockResolvedValue(TEXT_CLIP);
  device.detectWebUrl.mockResolvedValue(true);
});

test('metadata is null for an empty or inaccessible clipboard', async () => {
  device.getClipDescription.mockResolvedValue(null);
  expect(await createClipboardService().getMetadata()).toBeNull();
});

test('metadata carries the token and the sensitive flag', async () => {
  device.getClipDescription.mockResolvedValue({ ...TEXT_CLIP, token: '7', isSensitive: true });
  expect(await createClipboardService().getMetadata()).toMatchObject({
    token: '7',
    isSensitive: true,
  });
});

test('metadata does not read the content', async () => {
  await createClipboardService().getMetadata();
  expect(clipboard.getStringAsync).not.toHaveBeenCalled();
  expect(clipboard.getUrlAsync).not.toHaveBeenCalled();
});

test('a clip without text cannot contain a URL', async () => {
  device.getClipDescription.mockResolvedValue({ ...TEXT_CLIP, hasText: false });
  expect(await createClipboardService().getMetadata()).toMatchObject({ mayContainUrl: false });
});

test('writeText rejects if the write fails', async () => {
  clipboard.setStringAsync.mockResolvedValue(false);
  await expect(createClipboardService().writeText(LINK)).rejects.toThrow('setStringAsync');
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('any text may contain a URL', async () => {
    device.detectWebUrl.mockResolvedValue(false);
    expect(await createClipboardService().getMetadata()).toMatchObject({ mayContainUrl: true });
  });

  test('readText does not call the iOS-only URL API', async () => {
    clipboard.getStringAsync.mockResolvedValue(LINK);
    expect(await createClipboardService().readText()).toBe(LINK);
    expect(clipboard.hasUrlAsync).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('pattern detection runs once per token', async () => {
    const service = createClipboardService();
    await Promise.all([service.getMetadata(), service.getMetadata()]);
    expect(device.detectWebUrl).toHaveBeenCalledTimes(1);
  });

  test('a new token gets a new detection result', async () => {
    const service = createClipboardService();
    await service.getMetadata();
    device.getClipDescription.mockResolvedValue({ ...TEXT_CLIP, token: '2' });
    device.detectWebUrl.mockResolvedValue(false);
    expect(await service.getMetadata()).toMatchObject({ mayContainUrl: false });
  });

  test('a failed detection does not rule out a URL', async () => {
    device.detectWebUrl.mockRejectedValue(new Error('detection failed'));
    expect(await createClipboardService().getMetadata()).toMatchObject({ mayContainUrl: true });
  });

  test('readText returns a link that is stored only as a URL object', async () => {
    clipboard.hasStringAsync.mockResolvedValue(false);
    clipboard.hasUrlAsync.mockResolvedValue(true);
    clipboard.getUrlAsync.mockResolvedValue(LINK);
    expect(await createClipboardService().readText()).toBe(LINK);
  });

  test('a denied prompt for a URL object yields an empty string', async () => {
    clipboard.hasStringAsync.mockResolvedValue(false);
    clipboard.hasUrlAsync.mockResolvedValue(true);
    clipboard.getUrlAsync.mockResolvedValue(null);
    expect(await createClipboardService().readText()).toBe('');
  });

  test('a denied prompt is not followed by a second read', async () => {
    clipboard.hasStringAsync.mockResolvedValue(true);
    clipboard.hasUrlAsync.mockResolvedValue(true);
    clipboard.getStringAsync.mockResolvedValue('');
    expect(await createClipboardService().readText()).toBe('');
    expect(clipboard.getUrlAsync).not.toHaveBeenCalled();
  });
});
