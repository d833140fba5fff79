import { screen } from '@testing-library/react-native';

import { copyInOtherApp, press, renderApp, runAndFlush, shareText } from '../renderApp';
import {
  CLEAN_URL,
  createPhone,
  DESTINATION_URL,
  DIRTY_URL,
  installFakeTimers,
  REDIRECTS_ON,
  SHORT_URL,
} from '../simulation';

installFakeTimers();

test('a share that launches the app opens the sheet', async () => {
  const phone = await createPhone();
  phone.intents.send({ type: 'share', text: DIRTY_URL });
  await renderApp(phone);
  expect(screen.getByText('Link cleaned')).toBeOnTheScreen();
});

test('a second share replaces the first', async () => {
  const phone = await renderApp();
  await shareText(phone, DIRTY_URL);
  await shareText(phone, `${DESTINATION_URL}?utm_source=x`);
  await press('Copy');
  expect(phone.clipboard.text).toBe(DESTINATION_URL);
});

test('Share onward passes the cleaned text with its title', async () => {
  const phone = await renderApp();
  await shareText(phone, `Teapot\n${DIRTY_URL}`);
  await press('Share onward');
  expect(phone.system.calls.getState()).toContain(`shareText Teapot\n${CLEAN_URL}`);
});

test('links past the first page are cleaned, and shown on request', async () => {
  const phone = await renderApp();
  await shareText(phone, `${DIRTY_URL} `.repeat(4));
  await press('Copy', 'Show more links');
  expect(phone.clipboard.text).toBe(`${CLEAN_URL} `.repeat(4).trim());
  expect(screen.getByText('Link 4 of 4')).toBeOnTheScreen();
});

test('text without a link offers only Close', async () => {
  const phone = await renderApp();
  await shareText(phone, 'hello');
  expect(screen.getByText('No link in what you shared')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});

test('the offline result can be copied while a short link resolves', async () => {
  const phone = await renderApp({ settings: REDIRECTS_ON });
  phone.redirectResolver.mode = 'timeout';
  await shareText(phone, `${SHORT_URL}?utm_source=x`);
  await press('Copy');
  expect(phone.clipboard.text).toBe(SHORT_URL);
});

test('Retry resolves a short link that failed', async () => {
  const phone = await renderApp({ settings: REDIRECTS_ON });
  phone.redirectResolver.mode = 'offline';
  await shareText(phone, SHORT_URL);
  phone.redirectResolver.mode = 'online';
  await press('Retry');
  expect(screen.getByText(DESTINATION_URL)).toBeOnTheScreen();
});

test('a rule opens above the sheet, which is still there afterwards', async () => {
  const phone = await renderApp();
  await shareText(phone, DIRTY_URL);
  await press('1 · Strip UTM', 'Back');
  expect(screen.getByText('Link cleaned')).toBeOnTheScreen();
});

test('monitoring resumes after Close', async () => {
  const phone = await renderApp();
  await shareText(phone, DESTINATION_URL);
  await press('Close');
  await copyInOtherApp(phone, DIRTY_URL);
  expect(screen.getByText('Link cleaned by 2 rules')).toBeOnTheScreen();
});

test('a link copied after leaving the sheet open is cleaned on return', async () => {
  const phone = await renderApp();
  await shareText(phone, DESTINATION_URL);
  await copyInOtherApp(phone, DIRTY_URL);
  expect(screen.getByText('Link cleaned by 2 rules')).toBeOnTheScreen();
});

test('a "clean now" intent closes the sheet and shows its outcome', async () => {
  const phone = await renderApp();
  await shareText(phone, DIRTY_URL);
  await runAndFlush(() => phone.openWithIntent({ type: 'cleanNow' }));
  expect(screen.getByText('No link on the clipboard')).toBeOnTheScreen();
});
