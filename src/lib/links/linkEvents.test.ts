import { installFakeTimers, loadModel, SHORT_URL, startModel } from '../../../test/simulation';

installFakeTimers();

/** Cleans a short link offline, which counts it, and then loads its entry as a new launch would. */
async function loadCountedEvent() {
  const { phone, stop, copyInOtherApp } = await startModel();
  await copyInOtherApp(`${SHORT_URL}?id=5&utm_source=x`);
  stop();
  phone.redirectResolver.locations[`${SHORT_URL}?id=5`] = 'https://news.example/';
  const model = await loadModel(phone);
  return { model, event: model.activity.store.getState()[0] };
}

test('expanding an entry from an earlier launch does not count it again', async () => {
  const { model, event } = await loadCountedEvent();
  await model.settings.setFollowRedirectsAllowed(true);
  expect((await model.linkEvents.expand(event)).result).toBe('https://news.example/');
  await jest.advanceTimersByTimeAsync(0);
  expect(model.dailyCount.value.count).toBe(1);
});

test('removing a parameter from an entry from an earlier launch does not count it again', async () => {
  const { model, event } = await loadCountedEvent();
  model.linkEvents.removeParam(event, 'id');
  await jest.advanceTimersByTimeAsync(0);
  expect(model.dailyCount.value.count).toBe(1);
});
