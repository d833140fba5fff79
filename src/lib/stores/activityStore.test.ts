import {
  createPhone,
  DIRTY_URL,
  installFakeTimers,
  loadModel,
  startModel,
} from '../../../test/simulation';
import { getByteLength } from '../../utils/text';
import type { RewriteEvent } from '../links/cleanedLink';
import { MAX_ACTIVITY_BYTES } from './activityStore';

installFakeTimers();

function createEvent(index: number, href = DIRTY_URL, stepCount = 1): RewriteEvent {
  const step = { ruleId: 'a', ruleName: 'A', before: href, after: href, isNewDestination: false };
  return {
    id: String(index),
    at: new Date(index * 1000).toISOString(),
    source: 'manual',
    original: href,
    result: href,
    steps: Array(stepCount).fill(step),
    protection: null,
    redirect: null,
  };
}

test('the newest 200 events survive a restart unchanged', async () => {
  const phone = await createPhone();
  const events = Array.from({ length: 205 }, (_, index) => createEvent(index));
  const { activity } = await loadModel(phone);
  for (const event of events) await activity.save(event);
  expect((await loadModel(phone)).activity.store.getState()).toEqual(events.slice(5).reverse());
});

test('200 events of maximum size stay within the byte limit and keep the newest', async () => {
  const phone = await createPhone();
  const { activity } = await loadModel(phone);
  const href = 'https://a.example/'.padEnd(8192, '茶');
  for (let index = 0; index < 200; index += 1) await activity.save(createEvent(index, href, 20));

  expect(getByteLength([...phone.storage.items.values()].join(''))).toBeLessThan(
    MAX_ACTIVITY_BYTES,
  );
  expect(activity.store.getState()[0].id).toBe('199');
});

test('with the log off a link is counted but not stored', async () => {
  const { phone, model, copyInOtherApp } = await startModel({ settings: { keepLog: false } });
  await copyInOtherApp(DIRTY_URL);
  expect(model.dailyCount.value.count).toBe(1);
  expect([...phone.storage.items.values()].join()).not.toContain('shop.example');
});

test('a failed write is reported', async () => {
  const { phone, model, copyInOtherApp } = await startModel();
  phone.storage.maxWriteCount = 0;
  await copyInOtherApp(DIRTY_URL);
  expect(model.toasts.store.getState()?.message).toBe("Couldn't save this link to Activity.");
});

test('clearing also removes the backups of damaged events', async () => {
  const phone = await createPhone();
  phone.storage.items.set('linkhusk/v1/events/1', `{"original":"${DIRTY_URL}`);
  await (await loadModel(phone)).activity.clear();
  expect(phone.storage.items.size).toBe(0);
});
