import type { KeyValueStorage } from '../src/lib/services';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  writeCount = 0;
  isReadFailing = false;
  /** Writes past this count fail. It simulates full storage, or a process that has ended. */
  maxWriteCount = Infinity;

  async getItem(key: string): Promise<string | null> {
    this.assertReadable();
    return this.items.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.items.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    this.countWrite();
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.countWrite();
    this.items.delete(key);
  }

  private assertReadable(): void {
    if (this.isReadFailing) throw new Error('Simulated storage read failure');
  }

  private countWrite(): void {
    if (this.writeCount >= this.maxWriteCount) throw new Error('Simulated storage write failure');
    this.writeCount += 1;
  }
}
