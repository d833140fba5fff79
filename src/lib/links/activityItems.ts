import { getLocalDay } from '../../utils/dates';
import type { RewriteEvent } from './cleanedLink';

export type ActivityItem =
  { type: 'day'; key: string; date: Date } | { type: 'event'; key: string; event: RewriteEvent };

function matchesQuery(event: RewriteEvent, lowerCaseQuery: string): boolean {
  const texts = [event.original, event.result, ...event.steps.map((step) => step.ruleName)];
  return texts.some((text) => text.toLowerCase().includes(lowerCaseQuery));
}

/** Returns the events that contain the literal `query`, with a heading before each local day. */
export function listActivityItems(events: RewriteEvent[], query: string): ActivityItem[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  const items: ActivityItem[] = [];
  let currentDay = '';
  for (const event of events) {
    if (lowerCaseQuery !== '' && !matchesQuery(event, lowerCaseQuery)) continue;
    const date = new Date(event.at);
    if (getLocalDay(date) !== currentDay) items.push({ type: 'day', key: `day/${event.id}`, date });
    currentDay = getLocalDay(date);
    items.push({ type: 'event', key: event.id, event });
  }
  return items;
}
