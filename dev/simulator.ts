import { createStore } from 'zustand/vanilla';

import type { SystemService } from '../src/lib/services';
import { FakePhone } from './fakePhone';
import type { ResolverMode } from './fakeResolver';
import { SAMPLE_LOCATIONS, storeSampleData } from './sampleData';

declare global {
  /** Set by the dev entry, for the panel, the browser tests and the console. */
  var simulator: Simulator;
}

const RESOLVER_LATENCY_MS = 600;

function createPhone(platform: SystemService['platform']): FakePhone {
  const phone = new FakePhone(platform);
  Object.assign(phone.redirectResolver.locations, SAMPLE_LOCATIONS);
  phone.redirectResolver.latencyMs = RESOLVER_LATENCY_MS;
  return phone;
}

/** The simulated phone of the dev entry. The panel and the browser tests both drive it. */
export class Simulator {
  readonly store = createStore(() => ({ phone: createPhone('android'), launchCount: 0 }));

  get phone(): FakePhone {
    return this.store.getState().phone;
  }

  relaunchApp(phone: FakePhone = this.phone): void {
    this.store.setState(({ launchCount }) => ({ phone, launchCount: launchCount + 1 }));
  }

  /** Moves the stored data to a new phone of `platform`. */
  switchPlatform(platform: SystemService['platform']): void {
    const phone = createPhone(platform);
    this.phone.storage.items.forEach((value, key) => phone.storage.items.set(key, value));
    this.relaunchApp(phone);
  }

  setNetwork(mode: ResolverMode): void {
    this.phone.redirectResolver.mode = mode;
  }

  /** The user changes this in system settings, so the app is left and reopened. */
  setNotificationsDenied(isDenied: boolean): void {
    this.phone.leaveApp();
    this.phone.notifications.permission = isDenied ? 'blocked' : 'granted';
    this.phone.returnToApp();
  }

  setPasteDenied(isDenied: boolean): void {
    this.phone.clipboard.readMode = isDenied ? 'empty' : 'normal';
  }

  setStorageFull(isFull: boolean): void {
    this.phone.storage.maxWriteCount = isFull ? 0 : Infinity;
  }

  async loadSampleData(): Promise<void> {
    await storeSampleData(this.phone);
    this.relaunchApp();
  }
}
