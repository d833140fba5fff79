import {
  createPhone,
  DESTINATION_URL,
  installFakeTimers,
  loadModel,
  REDIRECTS_ON,
  SHORT_URL,
  startModel,
} from '../../../test/simulation';

installFakeTimers();

const LATENCY_MS = 2000;

/** Copies a short link with a tracker, and stops while its request is pending. */
async function startPendingRedirect() {
  const phone = await createPhone({ settings: REDIRECTS_ON });
  phone.redirectResolver.latencyMs = LATENCY_MS;
  phone.clipboard.copy(`${SHORT_URL}?utm_source=x`);
  return startModel(phone);
}

function finishRequests() {
  return jest.advanceTimersByTimeAsync(3 * LATENCY_MS);
}

test('the offline result is written first, then the destination', async () => {
  const { phone } = await startPendingRedirect();
  expect(phone.clipboard.text).toBe(SHORT_URL);
  await finishRequests();
  expect(phone.clipboard.text).toBe(DESTINATION_URL);
});

test('a resolved redirect is one entry and one count', async () => {
  const { model } = await startPendingRedirect();
  await finishRequests();
  expect(model.activity.store.getState()).toMatchObject([{ result: DESTINATION_URL }]);
  expect(model.dailyCount.value.count).toBe(1);
});

test('an unresolved redirect is one entry and is not counted', async () => {
  const { phone, model, copyInOtherApp } = await startModel({ settings: REDIRECTS_ON });
  phone.redirectResolver.mode = 'timeout';
  await copyInOtherApp(`${SHORT_URL}?utm_source=x`);
  await finishRequests();
  expect(model.activity.store.getState()).toMatchObject([{ redirect: { status: 'unresolved' } }]);
  expect(model.dailyCount.value.count).toBe(0);
});

test('a new copy during the request is not replaced', async () => {
  const { phone } = await startPendingRedirect();
  await jest.advanceTimersByTimeAsync(LATENCY_MS - 1);
  phone.clipboard.copy('newer');
  await finishRequests();
  expect(phone.clipboard.text).toBe('newer');
});

test('a request that ends in the background is written on return', async () => {
  const { phone } = await startPendingRedirect();
  phone.leaveApp();
  await finishRequests();
  expect(phone.clipboard.text).toBe(SHORT_URL);
  phone.returnToApp();
  await finishRequests();
  expect(phone.clipboard.text).toBe(DESTINATION_URL);
});

test('pausing monitoring during the request cancels the write', async () => {
  const { phone, model } = await startPendingRedirect();
  model.setMonitoring(false);
  await finishRequests();
  expect(phone.clipboard.text).toBe(SHORT_URL);
});

test('turning the master switch off during the request stops further hops', async () => {
  const { phone, model } = await startPendingRedirect();
  phone.redirectResolver.locations[SHORT_URL] = 'https://bit.ly/second';
  await model.settings.setFollowRedirectsAllowed(false);
  await finishRequests();
  expect(phone.redirectResolver.callCount).toBe(1);
});

test('turning the log off during the request stores no destination', async () => {
  const { phone, model } = await startPendingRedirect();
  await model.settings.change({ keepLog: false });
  await finishRequests();
  expect([...phone.storage.items.values()].join()).not.toContain(DESTINATION_URL);
});

test('termination during the request leaves an entry to retry', async () => {
  const { phone } = await startPendingRedirect();
  expect((await loadModel(phone)).activity.store.getState()).toMatchObject([
    { original: `${SHORT_URL}?utm_source=x`, redirect: { status: 'unresolved' } },
  ]);
});
