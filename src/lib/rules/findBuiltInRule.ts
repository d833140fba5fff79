import type { BuiltInRule } from './builtInRule';
import { BUILT_IN_RULES } from './builtInRules';

export function findBuiltInRule(ruleId: string): BuiltInRule | undefined {
  return BUILT_IN_RULES.find((rule) => rule.id === ruleId);
}
