import { listHostSuffixes } from '../../utils/hostnames';
import type { BuiltInRule } from '../rules/builtInRule';
import { getWildcardPrefix } from './keyMatcher';
import type { RuleIndex } from './types';

/** The shortest wildcard prefix that a global rule may use. */
export const INDEXED_PREFIX_LENGTH = 3;

type RuleMap = Map<string, BuiltInRule[]>;

function appendRule(ruleMap: RuleMap, key: string, rule: BuiltInRule): void {
  const rules = ruleMap.get(key);
  if (rules) rules.push(rule);
  else ruleMap.set(key, [rule]);
}

function collectRules(candidates: BuiltInRule[], rules: BuiltInRule[] | undefined): void {
  rules?.forEach((rule) => {
    if (!candidates.includes(rule)) candidates.push(rule);
  });
}

/**
 * Indexes site rules by host and global strip rules by key, so a lookup's cost depends on the URL
 * and not on the catalog. `https://m.shop.example/?fbclid=1&utm_term=2` looks up the hosts
 * `m.shop.example`, `shop.example` and `example`, the keys `fbclid` and `utm_term`, and the
 * prefixes `fbc` and `utm`.
 */
export function createRuleIndex(rules: readonly BuiltInRule[]): RuleIndex {
  const rulesByHost: RuleMap = new Map();
  const rulesByKey: RuleMap = new Map();
  const rulesByPrefix: RuleMap = new Map();
  const unindexedRules: BuiltInRule[] = [];

  function indexByKeys(rule: BuiltInRule): void {
    for (const keyPattern of rule.params) {
      const key = keyPattern.toLowerCase();
      if (getWildcardPrefix(key) === null) appendRule(rulesByKey, key, rule);
      else appendRule(rulesByPrefix, key.slice(0, INDEXED_PREFIX_LENGTH), rule);
    }
  }

  for (const rule of rules) {
    if (rule.hosts.length > 0) rule.hosts.forEach((host) => appendRule(rulesByHost, host, rule));
    else if (rule.kind === 'stripParams') indexByKeys(rule);
    else unindexedRules.push(rule);
  }

  return {
    findCandidates(url) {
      const candidates = unindexedRules.slice();
      for (const suffix of listHostSuffixes(url.hostname)) {
        collectRules(candidates, rulesByHost.get(suffix));
      }
      for (const { lowerCaseKey } of url.queryParams.concat(url.fragmentParams)) {
        collectRules(candidates, rulesByKey.get(lowerCaseKey));
        collectRules(candidates, rulesByPrefix.get(lowerCaseKey.slice(0, INDEXED_PREFIX_LENGTH)));
      }
      return candidates.sort((left, right) => left.order - right.order);
    },
  };
}
