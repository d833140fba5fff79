import * as v from 'valibot';

import { PersistedValue } from '../storage/persistedValue';
import { createListParser } from '../storage/recordParsers';
import type { RecordStorage } from '../storage/recordStorage';

const OverrideSchema = v.object({ ruleId: v.string(), enabled: v.boolean() });

/** The user's switch for one follow-redirect rule. A rule without an override is enabled. */
export type BuiltInOverride = v.InferOutput<typeof OverrideSchema>;

export function isRuleEnabled(overrides: BuiltInOverride[], ruleId: string): boolean {
  return overrides.find((override) => override.ruleId === ruleId)?.enabled ?? true;
}

export class OverrideStore extends PersistedValue<BuiltInOverride[]> {
  constructor(records: RecordStorage) {
    super(records, {
      name: 'overrides',
      parse: createListParser(OverrideSchema),
      defaultValue: [],
    });
  }

  setEnabled(ruleId: string, enabled: boolean): Promise<void> {
    return this.update((overrides) => [
      ...overrides.filter((override) => override.ruleId !== ruleId),
      { ruleId, enabled },
    ]);
  }
}
