import type { ExecutableRule, RuleSet } from '../src/lib/engine/types';
import type { BuiltInRule } from '../src/lib/rules/builtInRule';
import { createBuiltInRuleSet } from '../src/lib/rules/builtInRuleSet';
import { escapeRegex } from '../src/utils/escapeRegex';

/** Returns a global strip rule, or a site rule if `fields` has `hosts`. */
export function createBuiltInRule(id: string, fields: Partial<BuiltInRule>): BuiltInRule {
  const hosts = fields.hosts ?? [];
  const scope = hosts.length > 0 ? `(?:[^/]+\\.)?(?:${hosts.map(escapeRegex).join('|')})/` : '';
  return {
    id,
    name: id,
    site: hosts[0] ?? '*',
    kind: 'stripParams',
    pattern: `^https?://${scope}`,
    flags: 'i',
    params: [],
    unwrapParam: null,
    template: null,
    order: 0,
    example: '',
    hosts,
    ...fields,
  };
}

export function createExecutableRule(id: string, fields: Partial<ExecutableRule>): ExecutableRule {
  return {
    id,
    name: id,
    pattern: '^',
    caseInsensitive: false,
    action: 'replace',
    template: null,
    params: [],
    unwrapParam: null,
    ...fields,
  };
}

/** `rules` run in the given order. The clock stands still unless `fields` replaces it. */
export function createRuleSet(rules: BuiltInRule[], fields: Partial<RuleSet> = {}): RuleSet {
  const orderedRules = rules.map((rule, order) => ({ ...rule, order }));
  return { ...createBuiltInRuleSet(orderedRules), getTime: () => 0, ...fields };
}
