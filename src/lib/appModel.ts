import { createStore } from 'zustand/vanilla';

import type { Banner } from './clipboard/banner';
import { ClipboardCleaner } from './clipboard/clipboardCleaner';
import { ClipboardGuard } from './clipboard/clipboardGuard';
import { ClipboardMonitor } from './clipboard/clipboardMonitor';
import { ClipboardReader } from './clipboard/clipboardReader';
import { CustomRuleStore } from './customRules/customRuleStore';
import { RuleDeletion } from './customRules/ruleDeletion';
import { cleanText } from './links/cleanText';
import type { CleanedText } from './links/cleanText';
import { LinkEvents } from './links/linkEvents';
import { Rewriter } from './links/rewriter';
import type { TextRejection } from './links/textSegments';
import type { AppIntent, LifecycleState, Services, Unsubscribe } from './services';
import { RecordStorage } from './storage/recordStorage';
import { ActivityStore } from './stores/activityStore';
import { DailyCountStore } from './stores/dailyCountStore';
import { Notifier } from './stores/notifier';
import { OverrideStore } from './stores/overrideStore';
import { SettingsStore } from './stores/settingsStore';
import { ToastStore } from './stores/toastStore';

export interface Share {
  id: string;
  content: CleanedText | TextRejection;
}

/** Builds every store from `services` and connects them to the app's lifecycle and intents. */
export class AppModel {
  readonly toasts = new ToastStore();
  /** The content of the share sheet, or null while it is closed. */
  readonly share = createStore<Share | null>(() => null);
  readonly records: RecordStorage;
  readonly settings: SettingsStore;
  readonly overrides: OverrideStore;
  readonly customRules: CustomRuleStore;
  readonly ruleDeletion: RuleDeletion;
  readonly activity: ActivityStore;
  readonly dailyCount: DailyCountStore;
  readonly notifier: Notifier;
  readonly rewriter: Rewriter;
  readonly linkEvents: LinkEvents;
  readonly guard: ClipboardGuard;
  readonly cleaner: ClipboardCleaner;
  readonly reader: ClipboardReader;
  readonly monitor: ClipboardMonitor;

  constructor(readonly services: Services) {
    const createUuid = (): string => services.system.createUuid();
    this.records = new RecordStorage(services.storage);
    this.settings = new SettingsStore(this.records);
    this.overrides = new OverrideStore(this.records);
    this.customRules = new CustomRuleStore(this.records, createUuid);
    this.ruleDeletion = new RuleDeletion(this.records, this.customRules);
    this.activity = new ActivityStore(this.records);
    this.dailyCount = new DailyCountStore(this.records);
    this.notifier = new Notifier(services, this.settings);
    this.guard = new ClipboardGuard(services.clipboard, this.records);

    const { settings, overrides, customRules, activity, dailyCount, notifier, guard, toasts } =
      this;
    const resolver = services.redirectResolver;
    const rewriter = new Rewriter({ settings, overrides, customRules, toasts, resolver });
    const linkEvents = new LinkEvents({
      rewriter,
      settings,
      activity,
      dailyCount,
      toasts,
      createUuid,
    });
    this.rewriter = rewriter;
    this.linkEvents = linkEvents;
    this.cleaner = new ClipboardCleaner({
      services,
      guard,
      rewriter,
      linkEvents,
      settings,
      notifier,
      toasts,
    });
    this.reader = new ClipboardReader(services, guard, this.cleaner);
    this.monitor = new ClipboardMonitor(services, this.reader);
  }

  /** Reads the stored data. Call it again to retry after a failed read. Never rejects. */
  async load(): Promise<void> {
    this.records.clearProblems('readFailed');
    await Promise.all([
      this.settings.load(),
      this.overrides.load(),
      this.customRules.load(),
      this.ruleDeletion.load(),
      this.activity.load(),
      this.dailyCount.load(),
      this.guard.load(),
      this.notifier.refreshPermission(),
    ]);
  }

  /** Call after `load`. Intents are subscribed first, so a launch by share reads no clipboard. */
  start(): Unsubscribe {
    const subscriptions = [
      this.services.intents.subscribe((intent) => this.handleIntent(intent)),
      this.services.lifecycle.subscribe((state) => this.handleLifecycle(state)),
      this.cleaner.banner.subscribe((banner, previous) => this.handleBanner(banner, previous)),
      this.monitor.start(),
    ];
    this.monitor.setMonitoring(this.settings.value.monitorOnLaunch);
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  setMonitoring(isMonitoring: boolean): void {
    if (!isMonitoring) this.cleaner.showNotice(null);
    this.monitor.setMonitoring(isMonitoring);
  }

  closeShare(): void {
    this.share.setState(null, true);
  }

  private handleIntent(intent: AppIntent): void {
    if (intent.type === 'cleanNow') {
      this.closeShare();
      this.monitor.requestClean();
      return;
    }
    this.monitor.requestSkip();
    const content = cleanText(this.linkEvents, intent.text, 'share');
    this.share.setState({ id: this.services.system.createUuid(), content }, true);
  }

  private handleLifecycle(state: LifecycleState): void {
    if (state === 'focused') void this.notifier.refreshPermission();
    if (state !== 'background') return;
    void this.ruleDeletion.commit();
    if (!this.share.getState()) this.reader.resetSkippedClip();
  }

  /** A share sheet left open from an earlier visit must not hide a newly cleaned link. */
  private handleBanner(banner: Banner | null, previousBanner: Banner | null): void {
    const previousEventId = previousBanner?.type === 'link' ? previousBanner.event.id : null;
    if (banner?.type === 'link' && banner.event.id !== previousEventId) this.closeShare();
  }
}
