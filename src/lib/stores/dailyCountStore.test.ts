import { createPhone, installFakeTimers, loadModel } from '../../../test/simulation';
import { getCountForDay } from './dailyCountStore';

installFakeTimers();
afterEach(() => jest.restoreAllMocks());

function setUtcOffset(hours: number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60 * hours);
}

test('the count restarts after local midnight', async () => {
  const { dailyCount } = await loadModel(await createPhone());
  setUtcOffset(9);
  jest.setSystemTime(new Date('2027-01-10T14:59:00Z'));
  await dailyCount.increment();
  jest.setSystemTime(new Date('2027-01-10T15:01:00Z'));
  await dailyCount.increment();
  expect(dailyCount.value).toEqual({ day: '2027-01-11', count: 1 });
});

test.each([
  [-8, 1],
  [9, 0],
])('after a move from UTC to the offset %d h the count is %d', async (hours, expectedCount) => {
  const { dailyCount } = await loadModel(await createPhone());
  setUtcOffset(0);
  jest.setSystemTime(new Date('2027-01-10T20:00:00Z'));
  await dailyCount.increment();
  setUtcOffset(hours);
  expect(getCountForDay(dailyCount.value, new Date())).toBe(expectedCount);
});
