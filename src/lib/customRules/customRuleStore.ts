import { PersistedValue } from '../storage/persistedValue';
import { createListParser } from '../storage/recordParsers';
import type { RecordStorage } from '../storage/recordStorage';
import { assertWithinLimits, CustomRuleSchema } from './customRule';
import type { CustomRule } from './customRule';
import type { RuleDraft } from './ruleDraft';

function renumberRules(rules: CustomRule[]): CustomRule[] {
  return rules.map((rule, position) => (rule.position === position ? rule : { ...rule, position }));
}

/** The user's rules, in evaluation order. */
export class CustomRuleStore extends PersistedValue<CustomRule[]> {
  constructor(
    records: RecordStorage,
    private readonly createUuid: () => string,
  ) {
    super(records, { name: 'rules', parse: createListParser(CustomRuleSchema), defaultValue: [] });
  }

  /** Rejects, and adds none, if `drafts` do not all fit within the limits. */
  append(drafts: RuleDraft[]): Promise<void> {
    const now = new Date().toISOString();
    const metadata = { position: 0, isTooSlow: false, createdAt: now, updatedAt: now };
    const newRules = drafts.map((draft) => ({ ...draft, ...metadata, id: this.createUuid() }));
    return this.updateWithinLimits((rules) => [...rules, ...newRules]);
  }

  edit(ruleId: string, draft: RuleDraft): Promise<void> {
    return this.updateWithinLimits(createRuleUpdater([ruleId], { ...draft, isTooSlow: false }));
  }

  setEnabled(ruleIds: string[], enabled: boolean): Promise<void> {
    return this.update(
      createRuleUpdater(ruleIds, enabled ? { enabled, isTooSlow: false } : { enabled }),
    );
  }

  disableAsTooSlow(ruleIds: string[]): Promise<void> {
    return this.update(createRuleUpdater(ruleIds, { enabled: false, isTooSlow: true }));
  }

  move(ruleId: string, position: number): Promise<void> {
    return this.update((rules) => {
      const otherRules = rules.filter((rule) => rule.id !== ruleId);
      otherRules.splice(Math.max(position, 0), 0, ...rules.filter((rule) => rule.id === ruleId));
      return renumberRules(otherRules);
    });
  }

  remove(ruleIds: string[]): Promise<void> {
    const removedIds = new Set(ruleIds);
    return this.update((rules) => renumberRules(rules.filter((rule) => !removedIds.has(rule.id))));
  }

  /** Inserts each absent rule of `snapshot`, which is sorted by position, at its old position. */
  restore(snapshot: CustomRule[]): Promise<void> {
    return this.updateWithinLimits((rules) => {
      const presentIds = new Set(rules.map((rule) => rule.id));
      const restoredRules = rules.slice();
      for (const rule of snapshot) {
        if (!presentIds.has(rule.id)) restoredRules.splice(rule.position, 0, rule);
      }
      return restoredRules;
    });
  }

  private updateWithinLimits(transform: (rules: CustomRule[]) => CustomRule[]): Promise<void> {
    return this.update((rules) => {
      const nextRules = renumberRules(transform(rules));
      assertWithinLimits(nextRules);
      return nextRules;
    });
  }
}

function createRuleUpdater(
  ruleIds: string[],
  changes: Partial<CustomRule>,
): (rules: CustomRule[]) => CustomRule[] {
  const updatedIds = new Set(ruleIds);
  const updatedAt = new Date().toISOString();
  return (rules) =>
    rules.map((rule) => (updatedIds.has(rule.id) ? { ...rule, ...changes, updatedAt } : rule));
}
