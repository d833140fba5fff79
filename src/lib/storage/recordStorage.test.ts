import type { FakePhone } from '../../../dev/fakePhone';
import storedDataV1 from '../../../test/fixtures/storedData.v1.json';
import { createDraft, createDrafts } from '../../../test/ruleFactories';
import {
  CLEAN_URL,
  createPhone,
  DIRTY_URL,
  installFakeTimers,
  loadModel,
  REDIRECTS_ON,
  SHORT_URL,
  startModel,
} from '../../../test/simulation';

installFakeTimers();

const STORED_ITEMS: Record<string, string> = storedDataV1;

async function createPhoneWithItems(items: Record<string, string>) {
  const phone = await createPhone();
  Object.entries(items).forEach(([key, value]) => phone.storage.items.set(key, value));
  return phone;
}

function listBackups(phone: FakePhone) {
  return [...phone.storage.items]
    .filter(([key]) => key.includes('/unreadable/'))
    .map(([, text]) => text);
}

test('data stored in format version 1 opens whole', async () => {
  jest.setSystemTime(new Date('2027-01-10T12:00:01Z'));
  const model = await loadModel(await createPhoneWithItems(STORED_ITEMS));

  expect(model.records.problems.getState()).toEqual({});
  expect(model.settings.value).toMatchObject({ notify: false, excludedHosts: ['bank.example'] });
  expect(model.overrides.value).toEqual([{ ruleId: 't.co', enabled: false }]);
  expect(model.customRules.value).toMatchObject([
    { action: 'replace', template: 'new.example', enabled: true },
    { action: 'removeParams', params: ['ref', 'track_*'], enabled: false, isTooSlow: true },
  ]);
  expect(model.ruleDeletion.store.getState()?.snapshot).toMatchObject([{ unwrapParam: 'to' }]);
  expect(model.dailyCount.value).toEqual({ day: '2027-01-10', count: 1 });
  expect(model.guard.isWrittenValue(CLEAN_URL)).toBe(true);
  expect(model.activity.store.getState()).toMatchObject([
    { original: SHORT_URL, source: 'share', redirect: { status: 'unresolved' } },
    {
      original: DIRTY_URL,
      result: CLEAN_URL,
      steps: [{ before: DIRTY_URL }, { after: CLEAN_URL }],
    },
  ]);
});

describe.each(Object.entries(STORED_ITEMS))('a damaged %s', (key, text) => {
  test.each([
    ['of the wrong shape', '{"version":1,"data":7}'],
    ['that is truncated', text.slice(0, -9)],
    ['from a newer version', text.replace('"version":1', '"version":2')],
  ])('%s is backed up and reported alone', async (_, damagedText) => {
    const phone = await createPhoneWithItems({ ...STORED_ITEMS, [key]: damagedText });
    const model = await loadModel(phone);
    expect(listBackups(phone)).toEqual([damagedText]);
    expect(model.records.problems.getState()).toEqual({ [key.split('/')[2]]: 'damaged' });
  });
});

test('one invalid rule does not discard the others', async () => {
  const key = 'linkhusk/v1/rules';
  const phone = await createPhoneWithItems({ [key]: STORED_ITEMS[key].replace('old', '(old') });
  expect((await loadModel(phone)).customRules.value).toMatchObject([{ action: 'removeParams' }]);
});

test('one invalid setting does not discard the others', async () => {
  const key = 'linkhusk/v1/settings';
  const phone = await createPhoneWithItems({
    [key]: STORED_ITEMS[key].replace('"notify":false', '"notify":7'),
  });
  expect((await loadModel(phone)).settings.value).toMatchObject({
    notify: true,
    excludedHosts: ['bank.example'],
  });
});

test('the same damage is reported once', async () => {
  const phone = await createPhoneWithItems({ 'linkhusk/v1/rules': '{' });
  await loadModel(phone);
  expect((await loadModel(phone)).records.problems.getState()).toEqual({});
});

test('damaged text is not overwritten if its backup fails', async () => {
  const phone = await createPhoneWithItems({ 'linkhusk/v1/rules': '{' });
  phone.storage.maxWriteCount = 0;
  const model = await loadModel(phone);
  phone.storage.maxWriteCount = Infinity;
  await model.customRules.append([createDraft()]);
  expect(listBackups(phone)).toEqual(['{']);
});

describe('while reads fail', () => {
  test('nothing is written over the stored data', async () => {
    const phone = await createPhoneWithItems(STORED_ITEMS);
    phone.storage.isReadFailing = true;
    const { model, copyInOtherApp } = await startModel(phone);
    await copyInOtherApp(DIRTY_URL);
    await expect(model.customRules.append([createDraft()])).rejects.toThrow('read failure');
    expect(Object.fromEntries(phone.storage.items)).toEqual(STORED_ITEMS);
  });

  test('the built-in rules still clean', async () => {
    const phone = await createPhone();
    phone.storage.isReadFailing = true;
    phone.clipboard.copy(DIRTY_URL);
    await startModel(phone);
    expect(phone.clipboard.text).toBe(CLEAN_URL);
  });

  test('unknown rule switches allow no request', async () => {
    const phone = await createPhone({ settings: REDIRECTS_ON });
    const getItem = phone.storage.getItem.bind(phone.storage);
    phone.storage.getItem = (key) =>
      key.endsWith('overrides') ? Promise.reject(new Error(key)) : getItem(key);
    phone.clipboard.copy(SHORT_URL);
    await startModel(phone);
    expect(phone.redirectResolver.callCount).toBe(0);
  });
});

test('a save after a failed read adds to the stored rules', async () => {
  const phone = await createPhone({ rules: createDrafts(2) });
  phone.storage.isReadFailing = true;
  const model = await loadModel(phone);
  phone.storage.isReadFailing = false;
  await model.customRules.append([createDraft()]);
  expect(model.customRules.value).toHaveLength(3);
});

test('termination after any write leaves readable data and a valid rule list', async () => {
  const validNameLists = ['Rule 0,Rule 1,Rule 2', 'Rule 0,Rule 2'];
  for (let allowedWriteCount = 0; allowedWriteCount <= 10; allowedWriteCount += 1) {
    const { phone, model, stop, copyInOtherApp } = await startModel({ rules: createDrafts(3) });
    phone.storage.maxWriteCount = phone.storage.writeCount + allowedWriteCount;
    await copyInOtherApp(DIRTY_URL);
    await Promise.allSettled([
      model.ruleDeletion.deleteRules([model.customRules.value[1].id]),
      model.ruleDeletion.undo(),
    ]);
    stop();
    phone.storage.maxWriteCount = Infinity;

    const { records, customRules, ruleDeletion } = await loadModel(phone);
    const getNames = () => customRules.value.map((rule) => rule.name).join();
    expect(records.problems.getState()).toEqual({});
    expect(validNameLists).toContain(getNames());
    await ruleDeletion.undo();
    expect(getNames()).toBe(validNameLists[0]);
  }
});
