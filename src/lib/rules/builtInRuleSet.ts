import { createRuleIndex } from '../engine/ruleIndex';
import type { RuleSet } from '../engine/types';
import type { BuiltInRule } from './builtInRule';

/** Returns a rule set with `rules` only: no custom rules and no excluded hosts. */
export function createBuiltInRuleSet(rules: readonly BuiltInRule[]): RuleSet {
  return {
    builtInIndex: createRuleIndex(rules),
    customRules: [],
    excludedHosts: [],
    getTime: () => performance.now(),
  };
}
