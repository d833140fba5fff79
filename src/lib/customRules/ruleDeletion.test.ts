import { createDrafts } from '../../../test/ruleFactories';
import { installFakeTimers, loadModel, startModel } from '../../../test/simulation';

installFakeTimers();

async function startWithDeletion(indexes: number[]) {
  const { phone, model } = await startModel({ rules: createDrafts(4) });
  const originalRules = model.customRules.value;
  await model.ruleDeletion.deleteRules(indexes.map((index) => originalRules[index].id));
  return { phone, model, originalRules };
}

test('Undo restores scattered rules at their positions', async () => {
  const { model, originalRules } = await startWithDeletion([3, 1]);
  await model.ruleDeletion.undo();
  expect(model.customRules.value).toEqual(originalRules);
});

test('a deletion is stored at once', async () => {
  const { phone } = await startWithDeletion([0]);
  expect((await loadModel(phone)).customRules.value).toHaveLength(3);
});

test('expiry commits the deletion after exactly 5 s', async () => {
  const { model } = await startWithDeletion([0]);
  await jest.advanceTimersByTimeAsync(4999);
  expect(model.ruleDeletion.store.getState()).not.toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(model.ruleDeletion.store.getState()).toBeNull();
});

test('another deletion commits the previous one', async () => {
  const { model, originalRules } = await startWithDeletion([0]);
  await model.ruleDeletion.deleteRules([originalRules[1].id]);
  await model.ruleDeletion.undo();
  expect(model.customRules.value.map((rule) => rule.name)).toEqual(['Rule 1', 'Rule 2', 'Rule 3']);
});

test('going to the background commits the deletion', async () => {
  const { phone } = await startWithDeletion([0]);
  phone.leaveApp();
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.storage.items.has('linkhusk/v1/pendingDeletion')).toBe(false);
});

test('a failed Undo can be repeated after the undo period', async () => {
  const { phone, model, originalRules } = await startWithDeletion([0]);
  phone.storage.maxWriteCount = 0;
  await expect(model.ruleDeletion.undo()).rejects.toThrow('write failure');
  await jest.advanceTimersByTimeAsync(10_000);
  phone.storage.maxWriteCount = Infinity;
  await model.ruleDeletion.undo();
  expect(model.customRules.value).toEqual(originalRules);
});
