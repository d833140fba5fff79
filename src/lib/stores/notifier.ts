import { createStore } from 'zustand/vanilla';

import type { NotificationPermission, Services } from '../services';
import type { SettingsStore } from './settingsStore';

/** The notification permission and the two settings that depend on it. */
export class Notifier {
  /** Null until the system has been asked. */
  readonly permission = createStore<NotificationPermission | null>(() => null);

  constructor(
    private readonly services: Services,
    private readonly settings: SettingsStore,
  ) {}

  /** Keeps the last known permission if the query fails. */
  async refreshPermission(): Promise<void> {
    const permission = await this.services.notifications.getPermission().catch(() => null);
    if (permission) this.permission.setState(permission, true);
  }

  async setNotify(notify: boolean): Promise<void> {
    if (notify) await this.requestPermission();
    await this.settings.change({ notify });
  }

  /** The start-up entry point is a notification, so it stays off without the permission. */
  async setStartAtBoot(startAtBoot: boolean): Promise<void> {
    if (startAtBoot && (await this.requestPermission()) !== 'granted') return;
    await this.services.system.setStartAtBoot(startAtBoot);
    try {
      await this.settings.change({ startAtBoot });
    } catch (error) {
      await this.services.system.setStartAtBoot(this.settings.value.startAtBoot);
      throw error;
    }
  }

  /** `title` and `body` must not contain a URL, because they can show on the lock screen. */
  async post(title: string, body: string): Promise<void> {
    if (!this.settings.value.notify || this.permission.getState() !== 'granted') return;
    await this.services.notifications.postNotification(title, body);
  }

  private async requestPermission(): Promise<NotificationPermission> {
    const permission = await this.services.notifications.requestPermission();
    this.permission.setState(permission, true);
    return permission;
  }
}
