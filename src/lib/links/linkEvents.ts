import { createStore } from 'zustand/vanilla';

import { parseUrlWithParams, removeQueryParams } from '../../utils/urlParams';
import type { ActivityStore } from '../stores/activityStore';
import type { DailyCountStore } from '../stores/dailyCountStore';
import type { SettingsStore } from '../stores/settingsStore';
import type { ToastStore } from '../stores/toastStore';
import { getLinkStatus, MANUAL_REMOVAL, setRedirectStatus, toCleanedLink } from './cleanedLink';
import type { EventSource, RewriteEvent } from './cleanedLink';
import type { Rewriter } from './rewriter';

interface LinkEventDependencies {
  rewriter: Rewriter;
  settings: SettingsStore;
  activity: ActivityStore;
  dailyCount: DailyCountStore;
  toasts: ToastStore;
  createUuid(): string;
}

interface LinkEventState {
  /** The latest version of each event recorded since launch. It is kept even with the log off. */
  eventsById: Record<string, RewriteEvent>;
  lastCleanedId: string | null;
}

/** Turns links into events, and updates the log and the daily count. */
export class LinkEvents {
  readonly store = createStore<LinkEventState>(() => ({ eventsById: {}, lastCleanedId: null }));
  private readonly countedIds = new Set<string>();

  constructor(private readonly dependencies: LinkEventDependencies) {}

  /** Runs the offline rules and records nothing. Returns null if `href` is not a valid URL. */
  createEvent(href: string, source: EventSource): RewriteEvent | null {
    const rewrite = this.dependencies.rewriter.rewrite(href);
    if (!rewrite) return null;
    const id = this.dependencies.createUuid();
    return { ...toCleanedLink(rewrite), id, at: new Date().toISOString(), source };
  }

  /** Records a new event and, if the user allows it, expands its short link. */
  completeEvent(event: RewriteEvent): void {
    if (this.dependencies.rewriter.canExpand(event)) void this.expand(event);
    else this.record(event);
  }

  async expand(event: RewriteEvent): Promise<RewriteEvent> {
    this.record(setRedirectStatus(event, 'resolving'));
    return this.record({ ...event, ...(await this.dependencies.rewriter.expand(event)) });
  }

  removeParam(event: RewriteEvent, key: string): void {
    const url = parseUrlWithParams(event.result);
    if (!url) return;
    const result = removeQueryParams(url, (param) => param.key === key).href;
    const step = { ...MANUAL_REMOVAL, before: url.href, after: result, isNewDestination: false };
    this.record({ ...event, result, steps: [...event.steps, step] });
  }

  async clearLog(): Promise<void> {
    await this.dependencies.activity.clear();
    this.store.setState({ lastCleanedId: null });
  }

  /** Publishes, logs and counts `event`, unless nothing happened to its link. */
  record(event: RewriteEvent): RewriteEvent {
    const { settings, activity, dailyCount, toasts } = this.dependencies;
    const status = getLinkStatus(event);
    if (status === 'unchanged') return event;

    // An event that the log already holds as cleaned was counted, possibly in an earlier launch.
    const loggedEvent = activity.store.getState().find(({ id }) => id === event.id);
    if (loggedEvent && getLinkStatus(loggedEvent) === 'cleaned') this.countedIds.add(event.id);

    const isNewlyCleaned = status === 'cleaned' && !this.countedIds.has(event.id);
    this.store.setState((state) => ({
      eventsById: { ...state.eventsById, [event.id]: event },
      lastCleanedId: isNewlyCleaned ? event.id : state.lastCleanedId,
    }));
    if (isNewlyCleaned) this.countedIds.add(event.id);

    const { keepLog } = settings.value;
    toasts.reportFailure(
      Promise.all([isNewlyCleaned && dailyCount.increment(), keepLog && activity.save(event)]),
      keepLog ? "Couldn't save this link to Activity." : "Couldn't update today's count.",
    );
    return event;
  }
}
