import { createStore } from 'zustand/vanilla';

import type { LifecycleState, Services, Unsubscribe } from '../services';
import type { ClipboardReader } from './clipboardReader';

export const POLL_INTERVAL_MS = 1500;

/** Decides when the clipboard is checked: on focus, on a poll, and for a "clean now" intent. */
export class ClipboardMonitor {
  readonly isMonitoring = createStore<boolean>(() => false);
  private isChecking = false;
  private isCleanRequested = false;
  private isSuspended = false;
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
    this.isCleanRequested = true;
    this.isSuspended = false;
    void this.check();
  }

  /** Stops all reads while the share sheet is open. */
  suspend(): void {
    this.isSuspended = true;
  }

  /** The clip that was present during the share is not read until the app is next opened. */
  async resume(): Promise<void> {
    await this.reader.skipCurrentClip();
    this.isSuspended = false;
  }

  private handleLifecycle(state: LifecycleState): void {
    clearInterval(this.pollTimer);
    if (state === 'background') this.reader.resetSkippedClip();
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
      if (this.isSuspended || this.services.lifecycle.getState() !== 'focused') return;
      if (this.isCleanRequested) {
        this.isCleanRequested = false;
        await this.reader.cleanOnRequest();
      } else if (this.isMonitoring.getState()) {
        await this.reader.checkForNewClip();
      }
    } finally {
      this.isChecking = false;
    }
  }
}
