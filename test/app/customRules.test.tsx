import { fireEvent, screen } from '@testing-library/react-native';

import type { FakePhone } from '../../dev/fakePhone';
import type { RuleDraft } from '../../src/lib/customRules/ruleDraft';
import {
  copyInOtherApp,
  fillField,
  getSwitchValue,
  openScreen,
  press,
  renderApp,
  runAndFlush,
  simulateBackButton,
} from '../renderApp';
import { createDraft, createDrafts, SLOW_PATTERN, SLOW_URL } from '../ruleFactories';
import {
  DESTINATION_URL,
  installFakeTimers,
  loadModel,
  REDIRECTS_ON,
  SHORT_URL,
} from '../simulation';

installFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function openMyRules(rules: RuleDraft[] = []) {
  const phone = await renderApp({ rules });
  await openScreen('My Rules');
  return phone;
}

async function getStoredNames(phone: FakePhone) {
  return (await loadModel(phone)).customRules.value.map((rule) => rule.name);
}

function fireRowEvent(name: string, eventName: string, event?: unknown) {
  return runAndFlush(() => fireEvent(screen.getByRole('button', { name }), eventName, event));
}

describe('My Rules', () => {
  test('reorders through an accessibility action', async () => {
    const phone = await openMyRules(createDrafts(3));
    await fireRowEvent('Rule 2', 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
    expect(await getStoredNames(phone)).toEqual(['Rule 0', 'Rule 2', 'Rule 1']);
  });

  test('disables only the selected rules', async () => {
    await openMyRules(createDrafts(2));
    await fireRowEvent('Rule 1', 'longPress');
    await press('Disable');
    expect(['Use Rule 0', 'Use Rule 1'].map(getSwitchValue)).toEqual([true, false]);
  });

  test('leaves selection on the back button', async () => {
    const pressBack = simulateBackButton();
    await openMyRules(createDrafts(2));
    await fireRowEvent('Rule 1', 'longPress');
    await pressBack();
    expect(screen.getByRole('button', { name: 'Add rule' })).toBeOnTheScreen();
  });

  test('selects rows that are not mounted yet', async () => {
    await openMyRules(createDrafts(500));
    await fireRowEvent('Rule 1', 'longPress');
    await press('Select all');
    expect(screen.getByText('500 selected')).toBeOnTheScreen();
  });

  test('flags a rule that exceeded the time limit', async () => {
    const phone = await openMyRules([createDraft({ pattern: SLOW_PATTERN })]);
    await copyInOtherApp(phone, SLOW_URL);
    expect(screen.getByText('Turned off: too slow')).toBeOnTheScreen();
    expect(getSwitchValue('Use Rule')).toBe(false);
  });
});

describe('the Rule Editor', () => {
  test('saves a template and returns to the list', async () => {
    await openMyRules();
    await press('Mobile to desktop', 'Save');
    expect(getSwitchValue('Use Mobile to desktop')).toBe(true);
  });

  test.each([
    ['Remove', 'Parameters to remove', 'https://old.example/'],
    ['Unwrap', 'Parameter that holds the link', DESTINATION_URL],
  ])('switches the action to %s', async (segment, fieldLabel, expectedResult) => {
    await openMyRules([createDraft()]);
    await press('Rule');
    await runAndFlush(() => fireEvent.press(screen.getByRole('radio', { name: segment })));
    await fillField(fieldLabel, 'to');
    await fillField('Test link', `https://old.example/?to=${DESTINATION_URL}`);
    expect(screen.getByTestId('test-result')).toHaveTextContent(expectedResult);
  });

  test('saves an edit in place', async () => {
    const phone = await openMyRules(createDrafts(2));
    await press('Rule 0');
    await fillField('Name', 'Renamed');
    await press('Save');
    expect(await getStoredNames(phone)).toEqual(['Renamed', 'Rule 1']);
  });

  test('deletes one rule, with Undo', async () => {
    const phone = await openMyRules(createDrafts(2));
    await press('Rule 0', 'Delete rule');
    expect(screen.getByText('1 rule deleted')).toBeOnTheScreen();
    expect(await getStoredNames(phone)).toEqual(['Rule 1']);
  });

  test('tests the draft at its own position', async () => {
    const secondRule = createDraft({ name: 'Second', pattern: 'new', template: 'newest' });
    await openMyRules([createDraft({ name: 'First' }), secondRule]);
    await press('First');
    await fillField('Test link', 'https://old.example/');
    expect(screen.getByTestId('test-result')).toHaveTextContent('https://newest.example/');
  });

  test('sends a request only when Expand is pressed', async () => {
    const phone = await renderApp({ settings: REDIRECTS_ON });
    await openScreen('My Rules');
    await press('Add rule');
    await fillField('Test link', SHORT_URL);
    await press('Show steps');
    expect(phone.redirectResolver.callCount).toBe(0);
    await press('Expand');
    expect(screen.getByTestId('test-result')).toHaveTextContent(DESTINATION_URL);
  });

  test('keeps the draft when the save fails', async () => {
    const phone = await openMyRules();
    await press('Mobile to desktop');
    await fillField('Name', 'My draft');
    phone.storage.maxWriteCount = 0;
    await press('Save');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My draft');
  });

  test('discards changes only after a confirmation', async () => {
    await openMyRules();
    await press('Add rule');
    await fillField('Name', 'My draft');
    await press('Cancel', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My draft');
    await press('Cancel', 'Discard');
    expect(screen.getByText('No custom rules yet')).toBeOnTheScreen();
  });

  test('asks before the back button discards changes', async () => {
    const pressBack = simulateBackButton();
    await openMyRules();
    await press('Add rule');
    await fillField('Name', 'My draft');
    await pressBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
