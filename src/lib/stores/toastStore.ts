import { createStore } from 'zustand/vanilla';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress(): void };
}

export const SAVE_FAILED_MESSAGE = "Couldn't save that change. Try again.";

/** The short message at the bottom of the screen. A new one replaces the current one. */
export class ToastStore {
  readonly store = createStore<Toast | null>(() => null);
  private nextId = 0;

  show(message: string, action?: Toast['action']): void {
    this.store.setState({ id: this.nextId++, message, action }, true);
  }

  dismiss(): void {
    this.store.setState(null, true);
  }

  /** Shows `message` if `task` rejects. */
  reportFailure(task: Promise<unknown>, message: string = SAVE_FAILED_MESSAGE): void {
    task.catch(() => this.show(message));
  }
}
