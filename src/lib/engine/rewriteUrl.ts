import { isHostInSite } from '../../utils/hostnames';
import { parseUrlWithParams } from '../../utils/urlParams';
import type { BuiltInRule } from '../rules/builtInRule';
import { applyBuiltInRule, matchBuiltInRule } from './builtInActions';
import { Chain } from './chain';
import { CustomRuleRunner } from './customRuleRunner';
import { detectProtection } from './protection';
import type { ProtectionReason, RewriteResult, RuleSet, Step } from './types';

type ChainOutcome = Pick<RewriteResult, 'protection' | 'redirectRule'>;

/** A pass over the rules either reaches a new destination or ends the chain with an outcome. */
const RESTART = 'restart';
type PassResult = ChainOutcome | typeof RESTART;

function isBlocked(rule: BuiltInRule, protection: ProtectionReason | null): boolean {
  return protection !== null && !(protection === 'subscription' && rule.isAnonymous);
}

function isExcluded(chain: Chain, ruleSet: RuleSet): boolean {
  return ruleSet.excludedHosts.some((site) => isHostInSite(chain.url.hostname, site));
}

/** Returns true if one of `rules` moved the chain to a new destination. */
function runUnwrapRules(chain: Chain, rules: readonly BuiltInRule[]): boolean {
  return rules.some(
    (rule) =>
      rule.kind === 'unwrap' &&
      !chain.isEnded &&
      chain.advance(rule, applyBuiltInRule(rule, chain.url), true),
  );
}

function runEditingRules(chain: Chain, rules: readonly BuiltInRule[]): ChainOutcome {
  const outcome: ChainOutcome = { protection: null, redirectRule: null };
  const initialUrl = chain.url;
  // Detected on first use, because most rules change nothing.
  let protection: ProtectionReason | null | undefined;

  rules.forEach((rule) => {
    if (rule.kind === 'unwrap' || chain.isEnded) return;
    const nextUrl = applyBuiltInRule(rule, chain.url);
    const isRedirect = rule.kind === 'followRedirect' && matchBuiltInRule(rule, chain.url) !== null;
    if (!isRedirect && (!nextUrl || nextUrl.href === chain.url.href)) return;

    if (protection === undefined) protection = detectProtection(initialUrl);
    if (isBlocked(rule, protection)) outcome.protection = protection;
    else if (isRedirect) outcome.redirectRule ??= { ruleId: rule.id, ruleName: rule.name };
    else chain.advance(rule, nextUrl, false);
  });
  return outcome;
}

function runBuiltInRules(chain: Chain, ruleSet: RuleSet): PassResult {
  const initialUrl = chain.url;
  const rules = ruleSet.builtInIndex.findCandidates(initialUrl);
  if (runUnwrapRules(chain, rules)) return RESTART;
  const outcome = runEditingRules(chain, rules);
  if (chain.url === initialUrl) return outcome;
  // An edit can expose a target, as in `/out?fbclid=1&https://news.example/`.
  return runUnwrapRules(chain, rules) ? RESTART : outcome;
}

function runPass(chain: Chain, ruleSet: RuleSet, runner: CustomRuleRunner): PassResult {
  for (const rule of ruleSet.customRules) {
    if (chain.isEnded || isExcluded(chain, ruleSet)) break;
    const isUnwrap = rule.action === 'unwrap';
    if (chain.advance(rule, runner.applyRule(rule, chain.url), isUnwrap) && isUnwrap) {
      return RESTART;
    }
  }
  if (isExcluded(chain, ruleSet)) return { protection: 'excludedHost', redirectRule: null };
  return runBuiltInRules(chain, ruleSet);
}

/**
 * Runs the custom rules, then the built-in rules, and starts over at each new destination.
 * `previousSteps` continues a chain that ended in `href`. Returns null if `href` is not a valid URL.
 */
export function rewriteUrl(
  href: string,
  ruleSet: RuleSet,
  previousSteps: readonly Step[] = [],
): RewriteResult | null {
  const url = parseUrlWithParams(href);
  if (!url) return null;

  const chain = new Chain(url, previousSteps);
  const runner = new CustomRuleRunner(ruleSet.getTime);
  let outcome: PassResult = RESTART;
  while (outcome === RESTART) outcome = runPass(chain, ruleSet, runner);

  return {
    original: previousSteps[0]?.before ?? href,
    result: chain.url.href,
    steps: chain.steps,
    protection: outcome.protection,
    redirectRule: outcome.redirectRule,
    timedOutRuleIds: runner.timedOutRuleIds,
    isOverTimeBudget: runner.isOverTimeBudget,
  };
}
