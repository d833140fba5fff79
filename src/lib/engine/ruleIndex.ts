import { listHostSuffixes } from '../../utils/hostnames';
import { listParams } from '../../utils/urlParams';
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

/** Inserts `rule` into `candidates`, which is sorted by `order`, unless it is there already. */
function insertCandidate(candidates: BuiltInRule[], rule: BuiltInRule): void {
  if (candidates.includes(rule)) return;
  let index = candidates.length;
  while (index > 0 && (candidates[index - 1] as BuiltInRule).order > rule.order) index -= 1;
  if (index === candidates.length) candidates.push(rule);
  else candidates.splice(index, 0, rule);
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
    else insertCandidate(unindexedRules, rule);
  }

  // One test rules out all of these rules for most URLs.
  const unindexedPattern = new RegExp(unindexedRules.map((rule) => rule.pattern).join('|'), 'i');

  return {
    findCandidates(url) {
      const candidates = unindexedPattern.test(url.normalizedHref) ? unindexedRules.slice() : [];
      const addRule = (rule: BuiltInRule): void => insertCandidate(candidates, rule);
      listHostSuffixes(url.hostname).forEach((host) => rulesByHost.get(host)?.forEach(addRule));
      listParams(url).forEach(({ lowerCaseKey }) => {
        rulesByKey.get(lowerCaseKey)?.forEach(addRule);
        if (lowerCaseKey.length < INDEXED_PREFIX_LENGTH) return;
        rulesByPrefix.get(lowerCaseKey.slice(0, INDEXED_PREFIX_LENGTH))?.forEach(addRule);
      });
      return candidates;
    },
  };
}
