import { parseUrlWithParams, removeQueryParams } from '../../utils/urlParams';
import type { UrlWithParams } from '../../utils/urlParams';
import { execRegex, TIMED_OUT } from '../regex/execRegex';
import type { RegexMatch } from '../regex/execRegex';
import { getCompiledRegex } from '../regex/regexCache';
import { replaceMatch } from '../regex/template';
import { createKeyMatcher } from './keyMatcher';
import type { ExecutableRule } from './types';
import { unwrapParam } from './unwrap';

export const REGEX_TIME_LIMIT_MS = 50;
export const CHAIN_TIME_BUDGET_MS = 200;

/** A second attempt keeps one garbage-collection pause or suspension from disabling a rule. */
const MAX_ATTEMPT_COUNT = 2;

function applyAction(
  rule: ExecutableRule,
  url: UrlWithParams,
  match: RegexMatch,
): UrlWithParams | null {
  const foldCase = (key: string): string => (rule.caseInsensitive ? key.toLowerCase() : key);
  switch (rule.action) {
    case 'replace':
      return parseUrlWithParams(replaceMatch(url.href, match, rule.template ?? ''));
    case 'removeParams': {
      const matchesKey = createKeyMatcher(rule.params.map(foldCase));
      return removeQueryParams(url, (param) => matchesKey(foldCase(param.key)));
    }
    case 'unwrap':
      return unwrapParam(url, (param) => foldCase(param.key) === foldCase(rule.unwrapParam ?? ''));
  }
}

/** Evaluates the custom rules of one chain within the per-rule limit and the chain's budget. */
export class CustomRuleRunner {
  readonly timedOutRuleIds: string[] = [];
  isOverTimeBudget = false;
  private elapsedMs = 0;

  constructor(private readonly getTime: () => number) {}

  /** Returns the URL after `rule`, or null if the rule does not match or gives no valid URL. */
  applyRule(rule: ExecutableRule, url: UrlWithParams): UrlWithParams | null {
    if (this.timedOutRuleIds.includes(rule.id)) return null;
    if (this.elapsedMs >= CHAIN_TIME_BUDGET_MS) {
      this.isOverTimeBudget = true;
      return null;
    }
    const match = this.matchRule(rule, url.href);
    return match && applyAction(rule, url, match);
  }

  private matchRule(rule: ExecutableRule, href: string): RegexMatch | null {
    // Compilation happens once per rule, so it counts toward neither the limit nor the budget.
    const regex = getCompiledRegex(rule.pattern, rule.caseInsensitive);
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const startTime = this.getTime();
      const isExpired = (): boolean => this.getTime() - startTime >= REGEX_TIME_LIMIT_MS;
      const match = execRegex(regex, href, isExpired);
      // Time past the limit was a pause and not evaluation, so the budget is not charged for it.
      this.elapsedMs += Math.min(this.getTime() - startTime, REGEX_TIME_LIMIT_MS);
      if (match !== TIMED_OUT) return match;
    }
    this.timedOutRuleIds.push(rule.id);
    return null;
  }
}
