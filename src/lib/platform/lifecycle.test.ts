import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';

import { LinkhuskDevice } from '../../../modules/linkhusk-device';
import { createLifecycleService } from './lifecycle';

jest.mock('../../../modules/linkhusk-device', () => ({
  LinkhuskDevice: { hasWindowFocus: jest.fn() },
}));

function startService({ platform, appState, hasWindowFocus = false }) {
  const events = new EventEmitter();
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((name, listener) => events.on(name, listener));
  jest.mocked(LinkhuskDevice.hasWindowFocus).mockReturnValue(hasWindowFocus);
  AppState.currentState = appState;

  const service = createLifecycleService();
  const states = [];
  const unsubscribe = service.subscribe((state) => states.push(state));
  function changeAppState(nextState) {
    AppState.currentState = nextState;
    events.emit('change', nextState);
  }
  return { service, states, events, changeAppState, unsubscribe };
}

test.each([
  { platform: 'android', appState: 'active', hasWindowFocus: true, expected: 'focused' },
  { platform: 'android', appState: 'active', hasWindowFocus: false, expected: 'inactive' },
  { platform: 'android', appState: 'background', hasWindowFocus: true, expected: 'background' },
  { platform: 'ios', appState: 'active', expected: 'focused' },
  { platform: 'ios', appState: 'inactive', expected: 'inactive' },
  { platform: 'ios', appState: 'background', expected: 'background' },
])('starts as $expected on $platform when AppState is $appState', ({ expected, ...options }) => {
  expect(startService(options).service.getState()).toBe(expected);
});

test('Android becomes focused on the focus event, not on active', () => {
  const { states, events, changeAppState } = startService({
    platform: 'android',
    appState: 'background',
  });
  changeAppState('active');
  expect(states).toEqual(['inactive']);
  events.emit('focus');
  expect(states).toEqual(['inactive', 'focused']);
});

test('Android becomes focused on active if the focus event was missed', () => {
  const { states, changeAppState } = startService({
    platform: 'android',
    appState: 'background',
    hasWindowFocus: true,
  });
  changeAppState('active');
  expect(states).toEqual(['focused']);
});

test('Android becomes inactive under the notification shade', () => {
  const { states, events } = startService({
    platform: 'android',
    appState: 'active',
    hasWindowFocus: true,
  });
  events.emit('blur');
  expect(states).toEqual(['inactive']);
});

test('an unchanged state is not reported again', () => {
  const { states, events } = startService({
    platform: 'android',
    appState: 'active',
    hasWindowFocus: true,
  });
  events.emit('focus');
  expect(states).toEqual([]);
});

test('iOS follows AppState', () => {
  const { states, changeAppState } = startService({ platform: 'ios', appState: 'active' });
  ['inactive', 'background', 'active'].forEach(changeAppState);
  expect(states).toEqual(['inactive', 'background', 'focused']);
});

test('an unsubscribed listener is not called', () => {
  const { states, changeAppState, unsubscribe } = startService({
    platform: 'ios',
    appState: 'active',
  });
  unsubscribe();
  changeAppState('background');
  expect(states).toEqual([]);
});
