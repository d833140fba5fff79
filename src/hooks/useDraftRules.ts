import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { RuleDraft } from '../lib/customRules/ruleDraft';
import type { ExecutableRule } from '../lib/engine/types';
import { useAppModel } from './useAppModel';

export const DRAFT_RULE_ID = 'draft';

/**
 * Returns the enabled rules with `draft` at the position of `ruleId`, or last for a new rule.
 * The draft is included even while its own switch is off, and left out while it is null.
 */
export function useDraftRules(draft: RuleDraft | null, ruleId?: string): ExecutableRule[] {
  const savedRules = useStore(useAppModel().customRules.store);
  return useMemo(() => {
    const draftRules = draft
      ? [{ ...draft, id: DRAFT_RULE_ID, name: draft.name || 'New rule' }]
      : [];
    const rules = savedRules.flatMap((rule): ExecutableRule[] => {
      if (rule.id === ruleId) return draftRules;
      return rule.enabled ? [rule] : [];
    });
    return ruleId === undefined ? [...rules, ...draftRules] : rules;
  }, [savedRules, draft, ruleId]);
}
