import { createStore } from 'zustand/vanilla';

import type {
  AppIntent,
  FileService,
  IntentService,
  LifecycleService,
  LifecycleState,
  NotificationPermission,
  NotificationService,
  PickedFile,
  SystemService,
  Unsubscribe,
} from '../src/lib/services';
import { getByteLength } from '../src/utils/text';
import { version } from '../package.json';

export class FakeLifecycle implements LifecycleService {
  readonly state = createStore<LifecycleState>(() => 'focused');

  getState(): LifecycleState {
    return this.state.getState();
  }

  setState(state: LifecycleState): void {
    this.state.setState(state, true);
  }

  subscribe(listener: (state: LifecycleState) => void): Unsubscribe {
    return this.state.subscribe(listener);
  }
}

export class FakeIntents implements IntentService {
  private listener: ((intent: AppIntent) => void) | null = null;
  private pendingIntents: AppIntent[] = [];

  /** An intent sent while the app is not running is delivered at launch. */
  send(intent: AppIntent): void {
    if (this.listener) this.listener(intent);
    else this.pendingIntents.push(intent);
  }

  subscribe(listener: (intent: AppIntent) => void): Unsubscribe {
    this.listener = listener;
    this.pendingIntents.splice(0).forEach(listener);
    return () => {
      this.listener = null;
    };
  }

  waitForDelivery(): Promise<void> {
    return Promise.resolve();
  }
}

export class FakeNotifications implements NotificationService {
  readonly posted = createStore<string[]>(() => []);
  permission: NotificationPermission = 'undetermined';
  requestCount = 0;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.requestCount += 1;
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async postNotification(title: string, body: string): Promise<void> {
    this.posted.setState((posted) => [...posted, `${title}: ${body}`], true);
  }
}

/** Holds one file: an export replaces it, and the picker returns it. */
export class FakeFiles implements FileService {
  readonly content = createStore<string>(() => '');
  isShareFailing = false;

  async shareFile(_fileName: string, content: string): Promise<void> {
    if (this.isShareFailing) throw new Error('Simulated file share failure');
    this.content.setState(content, true);
  }

  async pickFile(): Promise<PickedFile | null> {
    const content = this.content.getState();
    if (content === '') return null;
    return { sizeInBytes: getByteLength(content), readText: async () => content };
  }
}

export class FakeSystem implements SystemService {
  readonly appVersion = version;
  /** The calls that would reach another app or the hardware, oldest first. */
  readonly calls = createStore<string[]>(() => []);

  constructor(readonly platform: SystemService['platform']) {}

  createUuid(): string {
    return crypto.randomUUID();
  }

  async shareText(text: string): Promise<void> {
    this.logCall(`shareText ${text}`);
  }

  async openAppSettings(): Promise<void> {
    this.logCall('openAppSettings');
  }

  async setStartAtBoot(isEnabled: boolean): Promise<void> {
    this.logCall(`setStartAtBoot ${isEnabled}`);
  }

  playCopyHaptic(): void {
    this.logCall('playCopyHaptic');
  }

  hideSplashScreen(): void {
    this.logCall('hideSplashScreen');
  }

  private logCall(call: string): void {
    this.calls.setState((calls) => [...calls, call], true);
  }
}
