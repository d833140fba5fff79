import { screen } from '@testing-library/react-native';

import {
  copyInOtherApp,
  fillField,
  getSwitchValue,
  openScreen,
  press,
  renderApp,
  setSwitch,
  runAndFlush,
} from '../renderApp';
import { createDraft, createDrafts, createRuleFile } from '../ruleFactories';
import { CLEAN_URL, DIRTY_URL, installFakeTimers } from '../simulation';

installFakeTimers();

async function openSettings(setup?: Parameters<typeof renderApp>[0]) {
  const phone = await renderApp(setup);
  await openScreen('Settings');
  return phone;
}

test('blocked notifications are rechecked on return', async () => {
  const phone = await openSettings();
  phone.notifications.permission = 'blocked';
  await copyInOtherApp(phone, '');
  expect(screen.getByText('Blocked in system settings')).toBeOnTheScreen();

  await press('Open system settings');
  phone.notifications.permission = 'granted';
  await runAndFlush(() => phone.leaveApp());
  await runAndFlush(() => phone.returnToApp());

  expect(getSwitchValue('Show notifications')).toBe(true);
});

test('start-up turns the boot receiver on, on Android', async () => {
  const phone = await openSettings({ platform: 'android' });
  await setSwitch('Start at device start-up', true);
  expect(phone.system.calls.getState()).toContain('setStartAtBoot true');
});

test('start-up is replaced by an explanation on iOS', async () => {
  await openSettings({ platform: 'ios' });
  expect(screen.queryByText('Start at device start-up')).toBeNull();
  expect(screen.getByText(/iOS doesn't let apps start on their own/)).toBeOnTheScreen();
});

test('turning the log off offers to clear it', async () => {
  const phone = await openSettings();
  await copyInOtherApp(phone, DIRTY_URL);
  await setSwitch('Keep activity log', false);
  expect(screen.getByText('Clear saved activity too?')).toBeOnTheScreen();
});

test('a setting that cannot be saved keeps its value and says so', async () => {
  const phone = await openSettings();
  phone.storage.maxWriteCount = 0;
  await setSwitch('Follow redirects', true);
  expect(getSwitchValue('Follow redirects')).toBe(false);
  expect(screen.getByText(/Couldn't save that change/)).toBeOnTheScreen();
});

test('a site added as a link is left alone', async () => {
  const phone = await openSettings();
  await press('Sites to leave alone');
  await fillField('Site', 'https://WWW.Shop.example/cart');
  await press('Add site');
  await copyInOtherApp(phone, DIRTY_URL);
  expect(phone.clipboard.text).toBe(DIRTY_URL);
});

test('a site removed from the list is cleaned again', async () => {
  const phone = await openSettings({ settings: { excludedHosts: ['shop.example'] } });
  await press('Sites to leave alone', 'Remove shop.example');
  await copyInOtherApp(phone, DIRTY_URL);
  expect(phone.clipboard.text).toBe(CLEAN_URL);
});

test('export is disabled without rules', async () => {
  await openSettings();
  expect(screen.getByRole('button', { name: 'Export rules' })).toBeDisabled();
});

test('a failed export is reported', async () => {
  const phone = await openSettings({ rules: createDrafts(1) });
  phone.files.isShareFailing = true;
  await press('Export rules');
  expect(screen.getByText(/Couldn't export/)).toBeOnTheScreen();
});

test('an import shows its counts and the reason for each skipped rule', async () => {
  const phone = await openSettings();
  phone.files.content.setState(
    createRuleFile([...createDrafts(4), createDraft({ pattern: '(' })]),
    true,
  );
  await press('Import rules');
  expect(screen.getByText('4 imported (off), 1 skipped')).toBeOnTheScreen();
  expect(screen.getByText('Invalid expression: Unterminated group')).toBeOnTheScreen();
});
