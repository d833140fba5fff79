import { listActivityItems } from './activityItems';
import type { RewriteEvent } from './cleanedLink';

test('a heading precedes the events of each local day', () => {
  const dates = [
    new Date(2027, 0, 11, 9),
    new Date(2027, 0, 11, 0, 1),
    new Date(2027, 0, 10, 23, 59),
  ];
  const events = dates.map(
    (date, index) => ({ id: `${index}`, at: date.toISOString() }) as RewriteEvent,
  );
  const itemTypes = listActivityItems(events, '').map((item) => item.type);
  expect(itemTypes).toEqual(['day', 'event', 'event', 'day', 'event']);
});
