import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '../../utils/taskQueue';
import { getByteLength } from '../../utils/text';
import type { RewriteEvent } from '../links/cleanedLink';
import { parseEventRecord, toEventRecord } from '../storage/eventRecord';
import type { RecordName, RecordStorage } from '../storage/recordStorage';

export const MAX_EVENT_COUNT = 200;
/** A third of Android's storage quota, so the log can never block saving a rule. */
export const MAX_ACTIVITY_BYTES = 2_000_000;

const byteLengths = new WeakMap<RewriteEvent, number>();

function getEventByteLength(event: RewriteEvent): number {
  const byteLength = byteLengths.get(event) ?? getByteLength(JSON.stringify(toEventRecord(event)));
  byteLengths.set(event, byteLength);
  return byteLength;
}

/** Returns how many of the leading `events` fit within the count and byte limits. */
function countRetainedEvents(events: RewriteEvent[]): number {
  let totalBytes = 0;
  const overflowIndex = events.findIndex((event, index) => {
    totalBytes += getEventByteLength(event);
    return index >= MAX_EVENT_COUNT || totalBytes > MAX_ACTIVITY_BYTES;
  });
  return overflowIndex === -1 ? events.length : overflowIndex;
}

/** The activity log, newest first. Each event has its own storage key. */
export class ActivityStore {
  readonly store = createStore<RewriteEvent[]>(() => []);
  private readonly enqueue = createTaskQueue();

  constructor(private readonly records: RecordStorage) {}

  /** Never rejects: a failure is reported through `RecordStorage.problems`. */
  load(): Promise<void> {
    return this.enqueue(async () => {
      const names = await this.records.listNames('events');
      const events = await Promise.all(names.map((name) => this.readEvent(name)));
      await this.retainNewest(
        events
          .filter((event) => event !== null)
          .sort((left, right) => Date.parse(right.at) - Date.parse(left.at)),
      );
    }).catch(() => this.records.reportProblem('events', 'readFailed'));
  }

  /** Adds `event`, or replaces the event with the same id. */
  save(event: RewriteEvent): Promise<void> {
    return this.enqueue(async () => {
      await this.records.write(`events/${event.id}`, toEventRecord(event));
      const events = this.store.getState();
      await this.retainNewest(
        events.some(({ id }) => id === event.id)
          ? events.map((savedEvent) => (savedEvent.id === event.id ? event : savedEvent))
          : [event, ...events],
      );
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.records.removeGroup('events');
      this.store.setState([], true);
    });
  }

  private async readEvent(name: RecordName): Promise<RewriteEvent | null> {
    try {
      const event = await this.records.read(name, parseEventRecord);
      if (!event) await this.records.remove(name);
      return event;
    } catch {
      this.records.reportProblem('events', 'readFailed');
      return null;
    }
  }

  private async retainNewest(events: RewriteEvent[]): Promise<void> {
    const retainedCount = countRetainedEvents(events);
    this.store.setState(events.slice(0, retainedCount), true);
    await Promise.all(
      events.slice(retainedCount).map((event) => this.records.remove(`events/${event.id}`)),
    );
  }
}
