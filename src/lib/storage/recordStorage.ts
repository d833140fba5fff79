import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { parseJson } from '../../utils/json';
import { hashText } from '../../utils/text';
import type { KeyValueStorage } from '../services';
import type { RecordParser } from './recordParsers';

const FORMAT_VERSION = 1;
const KEY_PREFIX = `linkhusk/v${FORMAT_VERSION}/`;
const BACKUP_KEY_PREFIX = 'linkhusk/unreadable/';

const EnvelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });

export type RecordGroup =
  | 'settings'
  | 'rules'
  | 'overrides'
  | 'pendingDeletion'
  | 'dailyCount'
  | 'lastProcessed'
  | 'events';

/** `<group>` for a single value, `<group>/<id>` for a member of a collection. */
export type RecordName = RecordGroup | `${RecordGroup}/${string}`;

/** `damaged`: the stored text was backed up. `readFailed`: it is untouched and unknown. */
export type StorageProblem = 'damaged' | 'readFailed';
export type StorageProblems = Partial<Record<RecordGroup, StorageProblem>>;

/** Versioned, validated JSON records over a key-value storage. */
export class RecordStorage {
  readonly problems = createStore<StorageProblems>(() => ({}));

  constructor(private readonly storage: KeyValueStorage) {}

  /**
   * Resolves to the usable part of the record, or null. Damaged text is backed up first, so the
   * record is safe to overwrite once this resolves. Rejects if the read or the backup fails.
   */
  async read<Value>(name: RecordName, parse: RecordParser<Value>): Promise<Value | null> {
    const text = await this.storage.getItem(KEY_PREFIX + name);
    if (text === null) return null;
    const envelope = parseJson(text);
    const record = v.is(EnvelopeSchema, envelope) ? parse(envelope.data) : null;
    if (!record?.isComplete) await this.backUp(name, text);
    return record?.value ?? null;
  }

  write(name: RecordName, data: unknown): Promise<void> {
    return this.storage.setItem(
      KEY_PREFIX + name,
      JSON.stringify({ version: FORMAT_VERSION, data }),
    );
  }

  remove(name: RecordName): Promise<void> {
    return this.storage.removeItem(KEY_PREFIX + name);
  }

  async listNames(group: RecordGroup): Promise<RecordName[]> {
    const prefix = `${KEY_PREFIX}${group}/`;
    const keys = await this.listKeys(prefix);
    return keys.map((key): RecordName => `${group}/${key.slice(prefix.length)}`);
  }

  /** Removes every member of a collection, and the backups of its damaged members. */
  async removeGroup(group: RecordGroup): Promise<void> {
    for (const prefix of [KEY_PREFIX, BACKUP_KEY_PREFIX]) {
      const keys = await this.listKeys(`${prefix}${group}/`);
      await Promise.all(keys.map((key) => this.storage.removeItem(key)));
    }
  }

  reportProblem(group: RecordGroup, problem: StorageProblem): void {
    this.problems.setState({ [group]: problem });
  }

  clearProblems(problem: StorageProblem): void {
    const entries = Object.entries(this.problems.getState());
    this.problems.setState(
      Object.fromEntries(entries.filter(([, value]) => value !== problem)),
      true,
    );
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** The key holds a hash of `text`, so the same damage is stored and reported once. */
  private async backUp(name: RecordName, text: string): Promise<void> {
    const backupKey = `${BACKUP_KEY_PREFIX}${name}/${hashText(text).slice(0, 16)}`;
    if ((await this.storage.getItem(backupKey)) !== null) return;
    await this.storage.setItem(backupKey, text);
    this.reportProblem(name.split('/')[0] as RecordGroup, 'damaged');
  }
}
