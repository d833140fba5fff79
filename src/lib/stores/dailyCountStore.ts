import * as v from 'valibot';

import { getLocalDay } from '../../utils/dates';
import { PersistedValue } from '../storage/persistedValue';
import { createValueParser } from '../storage/recordParsers';
import type { RecordStorage } from '../storage/recordStorage';

const DailyCountSchema = v.object({
  day: v.string(),
  count: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

export type DailyCount = v.InferOutput<typeof DailyCountSchema>;

export function getCountForDay(dailyCount: DailyCount, date: Date): number {
  return dailyCount.day === getLocalDay(date) ? dailyCount.count : 0;
}

/** The number of links cleaned on the current local day. It is independent of the activity log. */
export class DailyCountStore extends PersistedValue<DailyCount> {
  constructor(records: RecordStorage) {
    super(records, {
      name: 'dailyCount',
      parse: createValueParser(DailyCountSchema),
      defaultValue: { day: '', count: 0 },
    });
  }

  increment(): Promise<void> {
    const now = new Date();
    return this.update((dailyCount) => ({
      day: getLocalDay(now),
      count: getCountForDay(dailyCount, now) + 1,
    }));
  }
}
