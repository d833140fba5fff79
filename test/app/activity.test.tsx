import { screen } from '@testing-library/react-native';

import {
  copyInOtherApp,
  fillField,
  openScreen,
  press,
  renderApp,
  restartApp,
  runAndFlush,
} from '../renderApp';
import {
  CLEAN_URL,
  DESTINATION_URL,
  DIRTY_URL,
  installFakeTimers,
  REDIRECTS_ON,
  SHORT_URL,
} from '../simulation';

installFakeTimers();

async function openActivity() {
  const phone = await renderApp();
  await copyInOtherApp(phone, DIRTY_URL);
  await copyInOtherApp(phone, `${DESTINATION_URL}?utm_source=x`);
  await openScreen('Activity');
  return phone;
}

test('a tap copies the result', async () => {
  const phone = await openActivity();
  await press(/^Copy shop\.example/);
  expect(phone.clipboard.text).toBe(CLEAN_URL);
});

test('a copied original is not cleaned again', async () => {
  const phone = await openActivity();
  await press('Show steps', 'Copy original');
  await runAndFlush(undefined, 5000);
  expect(phone.clipboard.text).toBe(DIRTY_URL);
});

test('search hides the other entries', async () => {
  await openActivity();
  await fillField('Search activity', 'FBCLID');
  expect(screen.getByRole('button', { name: /^Copy shop/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Copy news/ })).toBeNull();
});

test('Clear all removes every stored link after a confirmation', async () => {
  const phone = await openActivity();
  await press('Clear all', 'Clear');
  expect(screen.getByText('No links cleaned yet')).toBeOnTheScreen();
  expect([...phone.storage.items.values()].join()).not.toContain('.example');
});

test('Retry after a restart updates the same entry', async () => {
  const phone = await renderApp({ settings: REDIRECTS_ON });
  phone.redirectResolver.mode = 'offline';
  await copyInOtherApp(phone, SHORT_URL);
  phone.redirectResolver.mode = 'online';
  await restartApp(phone);
  await openScreen('Activity');
  await press('Retry');
  expect(screen.getAllByRole('button', { name: /^Copy / })).toHaveLength(1);
  expect(screen.getByText(DESTINATION_URL)).toBeOnTheScreen();
});
