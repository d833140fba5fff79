import type { UrlWithParams } from '../../utils/urlParams';
import type { BuiltInRule } from '../rules/builtInRule';

export interface RuleReference {
  ruleId: string;
  ruleName: string;
}

export interface Step extends RuleReference {
  before: string;
  after: string;
  /** True for an unwrap or a resolved redirect: `after` is another link, not an edit of `before`. */
  isNewDestination: boolean;
}

export const PROTECTION_REASONS = ['signed', 'signIn', 'subscription', 'excludedHost'] as const;
export type ProtectionReason = (typeof PROTECTION_REASONS)[number];

export const CUSTOM_RULE_ACTIONS = ['replace', 'removeParams', 'unwrap'] as const;
export type CustomRuleAction = (typeof CUSTOM_RULE_ACTIONS)[number];

/** The fields of a custom rule that the engine reads. */
export interface ExecutableRule {
  id: string;
  name: string;
  pattern: string;
  caseInsensitive: boolean;
  action: CustomRuleAction;
  template: string | null;
  params: string[];
  unwrapParam: string | null;
}

export interface RuleIndex {
  /** Returns a superset of the rules that can apply to `url`, sorted by `order`. */
  findCandidates(url: UrlWithParams): readonly BuiltInRule[];
}

export interface RuleSet {
  builtInIndex: RuleIndex;
  /** The enabled custom rules, in evaluation order. */
  customRules: readonly ExecutableRule[];
  excludedHosts: readonly string[];
  /** A monotonic clock in milliseconds, for the time limits of custom rules. */
  getTime(): number;
}

export interface RewriteResult {
  original: string;
  result: string;
  steps: Step[];
  /** Set when `result` keeps something that a rule would otherwise have removed. */
  protection: ProtectionReason | null;
  /** The follow-redirect rule that matches `result`, whether or not it is enabled. */
  redirectRule: RuleReference | null;
  timedOutRuleIds: string[];
  /** True if the chain's time budget ran out before every custom rule was evaluated. */
  isOverTimeBudget: boolean;
}
