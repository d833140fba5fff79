import { applyBuiltInRule, matchBuiltInRule } from '../../src/lib/engine/builtInActions';
import { createKeyMatcher, getWildcardPrefix } from '../../src/lib/engine/keyMatcher';
import { INDEXED_PREFIX_LENGTH } from '../../src/lib/engine/ruleIndex';
import { GLOBAL_SITE } from '../../src/lib/rules/builtInRule';
import type { BuiltInRule } from '../../src/lib/rules/builtInRule';
import { parseUrlWithParams } from '../../src/utils/urlParams';
import { SCHEME_PATTERN } from './compileEntry';

function isExampleValid(rule: BuiltInRule): boolean {
  const url = parseUrlWithParams(rule.example);
  if (!url) return false;
  if (rule.kind === 'followRedirect') return matchBuiltInRule(rule, url) !== null;
  return (applyBuiltInRule(rule, url)?.href ?? url.href) !== url.href;
}

function isPrefixTooShort(keyPattern: string): boolean {
  const prefix = getWildcardPrefix(keyPattern);
  return prefix !== null && prefix.length < INDEXED_PREFIX_LENGTH;
}

/** Returns one message for each violated catalog invariant. */
export function validateRules(rules: BuiltInRule[]): string[] {
  // A global rule with a `path` covers only some pages, so a site rule may repeat its keys.
  const globalKeys = rules
    .filter((rule) => rule.kind === 'stripParams' && rule.pattern === SCHEME_PATTERN)
    .flatMap((rule) => rule.params.map((key) => key.toLowerCase()));
  const isGlobalKey = createKeyMatcher(globalKeys);
  const idsBySignature = new Map<string, string>();
  const ids = new Set<string>();
  const errors: string[] = [];

  for (const rule of rules) {
    const reportError = (message: string): number => errors.push(`${rule.id}: ${message}`);
    if (ids.has(rule.id)) reportError('duplicate id');
    ids.add(rule.id);

    const signature = `${rule.kind} ${rule.pattern} ${rule.unwrapParam} ${rule.decoders}`;
    const twinId = idsBySignature.get(signature);
    if (twinId && rule.site !== GLOBAL_SITE) reportError(`same kind and pattern as ${twinId}`);
    idsBySignature.set(signature, rule.id);

    if (!isExampleValid(rule)) reportError(`does not apply to its example ${rule.example}`);

    if (rule.site === GLOBAL_SITE) {
      const shortKeys = rule.params.filter(isPrefixTooShort);
      if (shortKeys.length > 0) reportError(`wildcard prefix too short: ${shortKeys.join(' ')}`);
    } else if (rule.kind === 'stripParams') {
      const repeatedKeys = rule.params.filter((key) => isGlobalKey(key.toLowerCase()));
      if (repeatedKeys.length > 0) reportError(`repeats global keys: ${repeatedKeys.join(' ')}`);
    }
  }
  return errors;
}
