import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

beforeEach(() => jest.resetAllMocks());

test.each([
  ['granted', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  [
    'never asked on iOS',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'never asked on Android 13',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['denied permanently', 'blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['held but turned off', 'blocked', { status: 'denied', granted: true, canAskAgain: true }],
])('a permission that is %s maps to %s', async (_description, expected, response) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);
  notifications.requestPermissionsAsync.mockResolvedValue(response);
  const service = createNotificationService();
  expect(await service.getPermission()).toBe(expected);
  expect(await service.requestPermission()).toBe(expected);
});

test('creating the service does not request the permission', () => {
  createNotificationService();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('notifications show silently in the foreground', async () => {
  createNotificationService();
  const [handler] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
  });
});

test('a notification reuses the identifier of the previous one', async () => {
  const service = createNotificationService();
  await service.postNotification('First', 'Body');
  await service.postNotification('Second', 'Body');
  const [[first], [second]] = notifications.scheduleNotificationAsync.mock.calls;
  expect(first.identifier).toEqual(expect.any(String));
  expect(second.identifier).toBe(first.identifier);
});

test('Android posts to a low-importance channel', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createNotificationService().postNotification('Title', 'Body');
  const [{ trigger }] = notifications.scheduleNotificationAsync.mock.lastCall;
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    trigger.channelId,
    expect.objectContaining({ importance: Notifications.AndroidImportance.LOW }),
  );
});
