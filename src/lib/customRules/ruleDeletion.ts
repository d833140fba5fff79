import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '../../utils/taskQueue';
import { createValueParser } from '../storage/recordParsers';
import type { RecordStorage } from '../storage/recordStorage';
import { CustomRuleSchema } from './customRule';
import type { CustomRuleStore } from './customRuleStore';

export const UNDO_DURATION_MS = 5000;

const PendingDeletionSchema = v.object({
  ruleIds: v.array(v.string()),
  snapshot: v.array(CustomRuleSchema),
  expiresAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type PendingDeletion = v.InferOutput<typeof PendingDeletionSchema>;

/** Deletes rules at once and keeps a snapshot for Undo until the deletion is committed. */
export class RuleDeletion {
  readonly store = createStore<PendingDeletion | null>(() => null);
  private readonly enqueue = createTaskQueue();
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly records: RecordStorage,
    private readonly rules: CustomRuleStore,
  ) {}

  /** Offers Undo again if the process ended during the undo period. Never rejects. */
  load(): Promise<void> {
    return this.enqueue(async () => {
      const parse = createValueParser(PendingDeletionSchema);
      const deletion = await this.records.read('pendingDeletion', parse);
      if (deletion && Date.parse(deletion.expiresAt) > Date.now()) this.offerUndo(deletion);
      else if (deletion) await this.discardSnapshot();
    }).catch(() => this.records.reportProblem('pendingDeletion', 'readFailed'));
  }

  /** Commits the previous deletion by replacing its snapshot. */
  deleteRules(ruleIds: string[]): Promise<void> {
    return this.enqueue(async () => {
      const deletion = {
        ruleIds,
        snapshot: this.rules.value.filter((rule) => ruleIds.includes(rule.id)),
        expiresAt: new Date(Date.now() + UNDO_DURATION_MS).toISOString(),
      };
      // Full storage must not block a deletion, and Undo works from the snapshot in memory.
      await this.records.write('pendingDeletion', deletion).catch(() => undefined);
      await this.rules.remove(ruleIds);
      this.offerUndo(deletion);
    });
  }

  /** If the restore fails, Undo stays available and no longer expires on a timer. */
  undo(): Promise<void> {
    clearTimeout(this.expiryTimer);
    return this.enqueue(async () => {
      await this.rules.restore(this.store.getState()?.snapshot ?? []);
      await this.discardSnapshot();
    });
  }

  commit(): Promise<void> {
    return this.enqueue(async () => {
      if (this.store.getState()) await this.discardSnapshot();
    });
  }

  private offerUndo(deletion: PendingDeletion): void {
    const remainingMs = Date.parse(deletion.expiresAt) - Date.now();
    clearTimeout(this.expiryTimer);
    this.expiryTimer = setTimeout(() => void this.commit(), remainingMs);
    this.store.setState(deletion, true);
  }

  private async discardSnapshot(): Promise<void> {
    clearTimeout(this.expiryTimer);
    this.store.setState(null, true);
    // A snapshot that cannot be removed now has expired by the next launch, which removes it.
    await this.records.remove('pendingDeletion').catch(() => undefined);
  }
}
