import { screen } from '@testing-library/react-native';

import {
  copyInOtherApp,
  fillField,
  getSwitchValue,
  openScreen,
  press,
  renderApp,
  restartApp,
  setSwitch,
  runAndFlush,
} from '../renderApp';
import {
  CLEAN_URL,
  createPhone,
  DESTINATION_URL,
  DIRTY_URL,
  installFakeTimers,
  loadModel,
  SHORT_URL,
} from '../simulation';

installFakeTimers();

async function cleanManually(text: string) {
  await fillField('Link to clean', text);
  await press('Clean');
}

describe('the manual field', () => {
  test('shows the chain and leaves the clipboard alone', async () => {
    const phone = await renderApp();
    await cleanManually(DIRTY_URL);
    expect(screen.getByText('2 · Facebook click ID')).toBeOnTheScreen();
    expect(phone.clipboard.text).toBe('');
  });

  test('copies text with each link cleaned', async () => {
    const phone = await renderApp();
    await cleanManually(`Look: ${DIRTY_URL}, and (${DESTINATION_URL}?utm_medium=x).`);
    await press('Copy result');
    expect(phone.clipboard.text).toBe(`Look: ${CLEAN_URL}, and (${DESTINATION_URL}).`);
  });

  test('does not show success after a failed copy', async () => {
    const phone = await renderApp();
    phone.clipboard.isWriteFailing = true;
    await cleanManually(DIRTY_URL);
    await press('Copy result');
    expect(screen.getByText(/Couldn't copy/)).toBeOnTheScreen();
    expect(screen.queryByText('Copied')).toBeNull();
  });

  test.each([
    ['plain text', 'hello', "That isn't a web link"],
    ['a long link', CLEAN_URL.padEnd(8193, 'a'), 'That link is longer than 8,192 characters'],
    ['long text', 'a '.repeat(10_001), 'That text is longer than 20,000 characters'],
    ['a clean link', CLEAN_URL, 'Already clean'],
    ['a signed link', `${DIRTY_URL}&Signature=abc`, /This link is signed/],
  ])('explains %s', async (_, text, expectedMessage) => {
    await renderApp();
    await cleanManually(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says when there is nothing to paste', async () => {
    await renderApp();
    await press('Paste');
    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  test('restores the original link', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, DIRTY_URL);
    await press('Restore original');
    await runAndFlush(undefined, 5000);
    expect(phone.clipboard.text).toBe(DIRTY_URL);
  });

  test('opens the Activity entry', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, DIRTY_URL);
    await press('Details');
    expect(screen.getByRole('button', { name: 'Copy original' })).toBeOnTheScreen();
  });

  test('expands a short link once the offer is accepted', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, SHORT_URL);
    expect(phone.redirectResolver.callCount).toBe(0);
    await press('Expand short links');
    expect(phone.clipboard.text).toBe(DESTINATION_URL);
  });

  test('does not repeat a declined offer', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, SHORT_URL);
    await press('No thanks');
    await copyInOtherApp(phone, SHORT_URL);
    expect(screen.queryByText('Expand short links')).toBeNull();
    expect(phone.redirectResolver.callCount).toBe(0);
  });
});

describe('the last cleaned link', () => {
  test('is summarized for screen readers', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, `${DESTINATION_URL}?utm_term=a&gclid=b`);
    expect(screen.getByLabelText('Removed utm_term, gclid')).toBeOnTheScreen();
  });

  test('opens a rule from its chip', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, DIRTY_URL);
    await press('Strip UTM');
    expect(screen.getByText('Built-in rule')).toBeOnTheScreen();
  });

  test('loses a tapped parameter without gaining a rule', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, DIRTY_URL);
    await press('Remove id', 'From this link', 'Copy');
    expect(phone.clipboard.text).toBe('https://shop.example/item');
    expect((await loadModel(phone)).customRules.value).toEqual([]);
  });

  test('makes a rule for the site in two taps', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, DIRTY_URL);
    await press('Remove id', 'Always on this site');
    await copyInOtherApp(phone, 'https://www.shop.example/other?id=9&page=2');
    expect(phone.clipboard.text).toBe('https://www.shop.example/other?page=2');
  });

  test('excludes its site on request', async () => {
    const phone = await renderApp();
    await copyInOtherApp(phone, DIRTY_URL);
    await press('Leave this site alone');
    await copyInOtherApp(phone, DIRTY_URL);
    expect(phone.clipboard.text).toBe(DIRTY_URL);
  });
});

test('the monitoring switch lasts until the next launch', async () => {
  const phone = await renderApp();
  await setSwitch('Monitoring', false);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await restartApp(phone);
  expect(getSwitchValue('Monitoring')).toBe(true);
});

test("today's count resets at midnight while the app is open", async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 0));
  const phone = await renderApp();
  await copyInOtherApp(phone, DIRTY_URL);
  expect(screen.getByText('1 cleaned today')).toBeOnTheScreen();
  await runAndFlush(undefined, 60_000);
  expect(screen.getByText('0 cleaned today')).toBeOnTheScreen();
});

test('the notification permission is requested only when the offer is accepted', async () => {
  const phone = await renderApp();
  await copyInOtherApp(phone, DIRTY_URL);
  expect(phone.notifications.requestCount).toBe(0);
  await press('Turn on');
  expect(phone.notifications.permission).toBe('granted');
});

test('the introduction stays dismissed after a restart', async () => {
  const phone = await renderApp();
  await press('Got it');
  await restartApp(phone);
  expect(screen.queryByText('How it works')).toBeNull();
});

test('damaged data is reported', async () => {
  const phone = await createPhone();
  phone.storage.items.set('linkhusk/v1/rules', '{"vers');
  await renderApp(phone);
  expect(screen.getByText(/Affected: custom rules\./)).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const phone = await createPhone({ settings: { excludedHosts: ['bank.example'] } });
  phone.storage.isReadFailing = true;
  await renderApp(phone);
  phone.storage.isReadFailing = false;
  await press('Try again');
  await openScreen('Settings');
  expect(screen.getByText('1 site')).toBeOnTheScreen();
});
