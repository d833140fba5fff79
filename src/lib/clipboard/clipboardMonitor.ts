import { createStore } from 'zustand/vanilla';

import type { LifecycleState, Services, Unsubscribe } from '../services';
import type { ClipboardReader } from './clipboardReader';

export const POLL_INTERVAL_MS = 1500;

/** Decides when the clipboard is checked: on focus, on a poll, and for a "clean now" intent. */
export class ClipboardMonitor {
  readonly isMonitoring = createStore<boolean>(() => false);
  private isChecking = false;
  /** Replaces the next check that has focus, because Android gives no token without it. */
  private pendingRequest: 'clean' | 'skip' | null = null;
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly services: Services,
    private readonly reader: ClipboardReader,
  ) {}

  start(): Unsubscribe {
    const { lifecycle } = this.services;
    const unsubscribe = lifecycle.subscribe((state) => this.handleLifecycle(state));
    this.handleLifecycle(lifecycle.getState());
    return () => {
      unsubscribe();
      clearInterval(this.pollTimer);
    };
  }

  setMonitoring(isMonitoring: boolean): void {
    this.isMonitoring.setState(isMonitoring, true);
    void this.check();
  }

  /** Cleans once, as soon as the app has focus, even with monitoring off. */
  requestClean(): void {
    this.pendingRequest = 'clean';
    void this.check();
  }

  /** Leaves the current clip unread, so that a share does not also read the clipboard. */
  requestSkip(): void {
    this.pendingRequest = 'skip';
    void this.check();
  }

  private handleLifecycle(state: LifecycleState): void {
    clearInterval(this.pollTimer);
    if (state !== 'focused') return;
    this.pollTimer = setInterval(() => void this.check(), POLL_INTERVAL_MS);
    void this.check();
  }

  /** An overlapping call is dropped, because the next poll covers it. */
  private async check(): Promise<void> {
    if (this.isChecking) return;
    this.isChecking = true;
    try {
      await this.services.intents.waitForDelivery();
      if (this.services.lifecycle.getState() !== 'focused') return;
      const request = this.pendingRequest;
      this.pendingRequest = null;
      if (request === 'clean') await this.reader.cleanOnRequest();
      else if (request === 'skip') await this.reader.skipCurrentClip();
      else if (this.isMonitoring.getState()) await this.reader.checkForNewClip();
    } finally {
      this.isChecking = false;
    }
  }
}
