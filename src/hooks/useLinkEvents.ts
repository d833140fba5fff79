import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getLinkStatus } from '../lib/links/cleanedLink';
import type { RewriteEvent } from '../lib/links/cleanedLink';
import { useAppModel } from './useAppModel';

/** Returns the latest version of each event, which changes as it is expanded or edited. */
export function useLatestEvents(events: RewriteEvent[]): RewriteEvent[] {
  return useStore(
    useAppModel().linkEvents.store,
    useShallow(({ eventsById }) => events.map((event) => eventsById[event.id] ?? event)),
  );
}

export function useLastCleanedEvent(): RewriteEvent | undefined {
  const { linkEvents, activity } = useAppModel();
  const eventSinceLaunch = useStore(linkEvents.store, ({ eventsById, lastCleanedId }) =>
    lastCleanedId === null ? undefined : eventsById[lastCleanedId],
  );
  return useStore(
    activity.store,
    (events) => eventSinceLaunch ?? events.find((event) => getLinkStatus(event) === 'cleaned'),
  );
}
