import type { AppIntent, Services, SystemService } from '../src/lib/services';
import { FakeClipboard } from './fakeClipboard';
import { FakeResolver } from './fakeResolver';
import { FakeStorage } from './fakeStorage';
import { FakeFiles, FakeIntents, FakeLifecycle, FakeNotifications, FakeSystem } from './fakeSystem';

/** A fake of every service, shared by the dev entry and the tests. */
export class FakePhone implements Services {
  readonly storage = new FakeStorage();
  readonly lifecycle = new FakeLifecycle();
  readonly notifications = new FakeNotifications();
  readonly redirectResolver = new FakeResolver();
  readonly intents = new FakeIntents();
  readonly files = new FakeFiles();
  readonly system: FakeSystem;
  readonly clipboard: FakeClipboard;

  constructor(platform: SystemService['platform']) {
    this.system = new FakeSystem(platform);
    this.clipboard = new FakeClipboard({
      platform,
      isFocused: () => this.lifecycle.getState() === 'focused',
    });
  }

  leaveApp(): void {
    this.lifecycle.setState('background');
  }

  returnToApp(): void {
    this.lifecycle.setState('focused');
  }

  /** Leaves the app, copies `text` elsewhere, and comes back. */
  copyInOtherApp(text: string): void {
    this.leaveApp();
    this.clipboard.copy(text);
    this.returnToApp();
  }

  openWithIntent(intent: AppIntent): void {
    this.leaveApp();
    this.intents.send(intent);
    this.returnToApp();
  }
}
