import { createStore } from 'zustand/vanilla';

import type { ClipboardService, ClipMetadata } from '../src/lib/services';

interface Clip {
  text: string;
  changeCount: number;
  isSensitive: boolean;
}

interface ClipboardAccess {
  platform: 'android' | 'ios';
  isFocused(): boolean;
}

export class FakeClipboard implements ClipboardService {
  readonly clip = createStore<Clip>(() => ({ text: '', changeCount: 0, isSensitive: false }));
  /** Each read would be one paste toast or prompt on a phone. */
  readCount = 0;
  /** `empty` is a denied prompt on iOS, or a read before focus on Android. */
  readMode: 'normal' | 'empty' | 'error' = 'normal';
  isWriteFailing = false;

  constructor(private readonly access: ClipboardAccess) {}

  get text(): string {
    return this.clip.getState().text;
  }

  /** Copies as another app would. */
  copy(text: string, { isSensitive = false } = {}): void {
    this.clip.setState(({ changeCount }) => ({ text, isSensitive, changeCount: changeCount + 1 }));
  }

  async getMetadata(): Promise<ClipMetadata | null> {
    const { text, changeCount, isSensitive } = this.clip.getState();
    const isAndroid = this.access.platform === 'android';
    if (text === '' || (isAndroid && !this.access.isFocused())) return null;
    const mayContainUrl = isAndroid || /https?:\/\//i.test(text);
    return { token: String(changeCount), isSensitive, mayContainUrl };
  }

  async readText(): Promise<string> {
    this.readCount += 1;
    if (this.readMode === 'error') throw new Error('Simulated clipboard read failure');
    return this.readMode === 'empty' ? '' : this.text;
  }

  async writeText(text: string): Promise<void> {
    if (this.isWriteFailing) throw new Error('Simulated clipboard write failure');
    this.copy(text);
  }
}
