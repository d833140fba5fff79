import { parseUrlWithParams, removeFragmentParams, removeQueryParams } from '../../utils/urlParams';
import type { UrlParam, UrlWithParams } from '../../utils/urlParams';
import type { BuiltInRule } from '../rules/builtInRule';
import { createKeyMatcher } from './keyMatcher';
import { decodeDestination, unwrapParam } from './unwrap';

type ParamPredicate = (param: UrlParam) => boolean;

interface CompiledRule {
  pattern: RegExp;
  excludePattern: RegExp | null;
  isTracker: ParamPredicate;
  shouldRemoveFromQuery: ParamPredicate;
}

const compiledRules = new WeakMap<BuiltInRule, CompiledRule>();

function createParamPredicate(keyPatterns: string[]): ParamPredicate {
  const matchesKey = createKeyMatcher(keyPatterns.map((keyPattern) => keyPattern.toLowerCase()));
  return (param) => matchesKey(param.lowerCaseKey);
}

function compileRule(rule: BuiltInRule): CompiledRule {
  const isTracker = createParamPredicate(rule.params);
  const isKept = rule.keepParams && createParamPredicate(rule.keepParams);
  const compiledRule: CompiledRule = {
    pattern: new RegExp(rule.pattern, rule.flags),
    excludePattern: rule.excludePattern ? new RegExp(rule.excludePattern, rule.flags) : null,
    isTracker,
    shouldRemoveFromQuery: isKept ? (param) => !isKept(param) : isTracker,
  };
  compiledRules.set(rule, compiledRule);
  return compiledRule;
}

function getCompiledRule(rule: BuiltInRule): CompiledRule {
  return compiledRules.get(rule) ?? compileRule(rule);
}

export function matchBuiltInRule(rule: BuiltInRule, url: UrlWithParams): RegExpExecArray | null {
  const { pattern, excludePattern } = getCompiledRule(rule);
  const match = pattern.exec(url.normalizedHref);
  return match && !excludePattern?.test(url.normalizedHref) ? match : null;
}

function expandGroups(template: string, match: RegExpExecArray): string {
  return template.replace(/\$(\d)/g, (_, groupIndex: string) => match[Number(groupIndex)] ?? '');
}

function stripParams(rule: BuiltInRule, url: UrlWithParams): UrlWithParams {
  const { isTracker, shouldRemoveFromQuery } = getCompiledRule(rule);
  return removeFragmentParams(removeQueryParams(url, shouldRemoveFromQuery), isTracker);
}

function findDestination(
  rule: BuiltInRule,
  url: UrlWithParams,
  match: RegExpExecArray,
): UrlWithParams | null {
  if (rule.unwrapParam === null) {
    return decodeDestination(expandGroups(rule.template ?? '', match), rule.decoders);
  }
  for (const key of [rule.unwrapParam, ...(rule.fallbackUnwrapParams ?? [])]) {
    const lowerCaseKey = key.toLowerCase();
    const isTarget: ParamPredicate = (param) => param.lowerCaseKey === lowerCaseKey;
    const destination = unwrapParam(url, isTarget, rule.decoders);
    if (destination) return destination;
  }
  return null;
}

/** Returns the URL after `rule`, or null if the rule does not match or gives no valid URL. */
export function applyBuiltInRule(rule: BuiltInRule, url: UrlWithParams): UrlWithParams | null {
  const match = matchBuiltInRule(rule, url);
  if (!match) return null;
  switch (rule.kind) {
    case 'stripParams':
      return stripParams(rule, url);
    case 'rewrite': {
      const unmatchedSuffix = match.input.slice(match[0].length);
      const path = expandGroups(rule.template ?? '', match);
      return parseUrlWithParams(url.origin + path + unmatchedSuffix);
    }
    case 'unwrap': {
      const destination = findDestination(rule, url, match);
      return destination && rule.params.length > 0 ? stripParams(rule, destination) : destination;
    }
    case 'followRedirect':
      return null;
  }
}
