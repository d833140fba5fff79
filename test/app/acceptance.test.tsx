import { fireEvent, screen, within } from '@testing-library/react-native';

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
  shareText,
} from '../renderApp';
import { createDraft } from '../ruleFactories';
import {
  CLEAN_URL,
  createPhone,
  DIRTY_URL,
  installFakeTimers,
  REDIRECTS_ON,
  SHORT_URL,
} from '../simulation';

installFakeTimers();

const THREE_RULES = [
  createDraft({ name: 'First' }),
  createDraft({ name: 'Second', enabled: false }),
  createDraft({ name: 'Third' }),
];

async function deleteAllRules() {
  await openScreen('My Rules');
  await runAndFlush(() => fireEvent(screen.getByRole('button', { name: 'Second' }), 'longPress'));
  await press('Select all', 'Delete');
}

test('acceptance check 1: a link copied before launch is cleaned and a banner appears', async () => {
  const phone = await createPhone();
  phone.clipboard.copy(DIRTY_URL);
  await renderApp(phone);

  expect(phone.clipboard.text).toBe(CLEAN_URL);
  expect(screen.getByText('Link cleaned by 2 rules')).toBeOnTheScreen();
});

test('acceptance check 2: a search for youtube lists only YouTube rules, always on', async () => {
  await renderApp();
  await openScreen('Library');
  await fillField('Search rules', 'youtube');

  const rows = screen.getAllByTestId('library-row');
  expect(screen.getByText(`${rows.length} rules`)).toBeOnTheScreen();
  for (const row of rows) {
    const isRedirectRule = within(row).queryByText('Follow redirect') !== null;
    expect(row).toHaveTextContent(/youtube/i);
    expect(within(row).queryByText('Always on') !== null).toBe(!isRedirectRule);
    expect(within(row).queryByLabelText(/^Use /) !== null).toBe(isRedirectRule);
  }
});

test('acceptance check 3: an invalid pattern shows an error and disables Save', async () => {
  await renderApp();
  await openScreen('My Rules');
  expect(screen.getByText('No custom rules yet')).toBeOnTheScreen();

  await press('Add rule');
  await fillField('Name', 'Broken');
  await fillField('Pattern', '(abc');

  expect(screen.getByText('Invalid expression: Unterminated group')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('acceptance check 4: the test field lists the draft, then the built-in steps', async () => {
  await renderApp();
  await openScreen('My Rules');
  await press('Add rule');
  await fillField('Name', 'Other search');
  await fillField('Pattern', String.raw`^https://www\.google\.com/search`);
  await fillField('Replacement', 'https://find.example/');
  await fillField('Test link', 'https://www.google.com/search?q=tea&utm_source=x');
  await press('Show steps');

  expect(screen.getByText('1 · Other search')).toBeOnTheScreen();
  expect(screen.getByText('This rule')).toBeOnTheScreen();
  expect(screen.getByText('2 · Strip UTM')).toBeOnTheScreen();
  expect(screen.getByTestId('test-result')).toHaveTextContent('https://find.example/?q=tea');
});

test('acceptance check 5: a disabled rule leaves a matching link unchanged', async () => {
  const phone = await renderApp({ rules: [createDraft({ name: 'Move' })] });
  await copyInOtherApp(phone, 'https://old.example/a');
  expect(phone.clipboard.text).toBe('https://new.example/a');

  await openScreen('My Rules');
  await setSwitch('Use Move', false);
  await copyInOtherApp(phone, 'https://old.example/a');

  expect(phone.clipboard.text).toBe('https://old.example/a');
});

test('acceptance check 6: Undo restores deleted rules in their order and state', async () => {
  await renderApp({ rules: THREE_RULES });
  await deleteAllRules();
  expect(screen.getByText('3 rules deleted')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('custom-rule-row')).toHaveLength(0);

  await press('Undo');

  const labels = screen.getAllByLabelText(/^Use /).map((node) => node.props.accessibilityLabel);
  expect(labels).toEqual(['Use First', 'Use Second', 'Use Third']);
  expect(labels.map(getSwitchValue)).toEqual([true, false, true]);
});

test('acceptance check 7: without Undo the rules are gone after 5 s and a restart', async () => {
  const phone = await renderApp({ rules: THREE_RULES });
  await deleteAllRules();
  await runAndFlush(undefined, 5000);
  expect(screen.queryByText('Undo')).toBeNull();

  await restartApp(phone);
  await openScreen('My Rules');

  expect(screen.getByText('No custom rules yet')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

test('acceptance check 8: offline, a short link stays and Activity says it is unresolved', async () => {
  const phone = await renderApp({ settings: REDIRECTS_ON });
  phone.redirectResolver.mode = 'offline';
  await copyInOtherApp(phone, SHORT_URL);
  await openScreen('Activity');

  expect(phone.clipboard.text).toBe(SHORT_URL);
  expect(screen.getByText('redirect not resolved')).toBeOnTheScreen();
});

test('acceptance check 9: with the master switch off a short link sends no request', async () => {
  const phone = await renderApp({ settings: REDIRECTS_ON });
  await openScreen('Settings');
  await setSwitch('Follow redirects', false);
  await copyInOtherApp(phone, SHORT_URL);

  expect(phone.clipboard.readCount).toBe(1);
  expect(phone.redirectResolver.callCount).toBe(0);
});

test('acceptance check 10: returning after a rewrite adds no Activity entry', async () => {
  const phone = await renderApp();
  await copyInOtherApp(phone, DIRTY_URL);
  await runAndFlush(() => phone.leaveApp());
  await runAndFlush(() => phone.returnToApp(), 5000);
  await openScreen('Activity');

  expect(screen.getAllByRole('button', { name: /^Copy shop\.example link/ })).toHaveLength(1);
});

test('acceptance check 11: plain text causes no change and no banner', async () => {
  const phone = await renderApp();
  await copyInOtherApp(phone, 'hello');

  expect(phone.clipboard.text).toBe('hello');
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  expect(screen.getByText('0 cleaned today')).toBeOnTheScreen();
});

test('acceptance check 12: a shared link shows cleaned, and Copy puts it on the clipboard', async () => {
  const phone = await renderApp();
  await shareText(phone, DIRTY_URL);
  expect(screen.getByText('Link cleaned')).toBeOnTheScreen();
  expect(screen.getByText(CLEAN_URL)).toBeOnTheScreen();

  await press('Copy');

  expect(phone.clipboard.text).toBe(CLEAN_URL);
});
