import { parseUrlWithParams } from '../../utils/urlParams';
import { matchBuiltInRule } from '../engine/builtInActions';
import { MAX_STEP_COUNT } from '../engine/chain';
import { rewriteUrl } from '../engine/rewriteUrl';
import { GLOBAL_SITE } from './builtInRule';
import type { BuiltInRule } from './builtInRule';
import { BUILT_IN_RULES } from './builtInRules';
import { createBuiltInRuleSet } from './builtInRuleSet';

const ruleSet = createBuiltInRuleSet(BUILT_IN_RULES);
const siteRules = BUILT_IN_RULES.filter((rule) => rule.site !== GLOBAL_SITE);
const redirectRules = BUILT_IN_RULES.filter((rule) => rule.kind === 'followRedirect');
const offlineRules = BUILT_IN_RULES.filter((rule) => rule.kind !== 'followRedirect');

function listIds(rules: BuiltInRule[]): string[] {
  return rules.map((rule) => rule.id);
}

function matchesUrl(rule: BuiltInRule, href: string): boolean {
  const url = parseUrlWithParams(href);
  if (!url) throw new Error(`invalid test URL ${href}`);
  return matchBuiltInRule(rule, url) !== null;
}

describe('catalog size', () => {
  it('has at least 1,200 rules', () => {
    expect(BUILT_IN_RULES.length).toBeGreaterThanOrEqual(1200);
  });

  it('covers more than 1,000 sites', () => {
    expect(new Set(siteRules.map((rule) => rule.site)).size).toBeGreaterThan(1000);
  });

  it('has at least 150 unwrap rules', () => {
    const unwrapRules = BUILT_IN_RULES.filter((rule) => rule.kind === 'unwrap');
    expect(unwrapRules.length).toBeGreaterThanOrEqual(150);
  });
});

describe('examples', () => {
  it('changes the example of each rule with that rule', () => {
    const unusedRules = offlineRules.filter(
      (rule) => !rewriteUrl(rule.example, ruleSet)?.steps.some((step) => step.ruleId === rule.id),
    );
    expect(listIds(unusedRules)).toEqual([]);
  });

  it('offers each follow-redirect rule for its example', () => {
    const ruleIds = redirectRules.map(
      (rule) => rewriteUrl(rule.example, ruleSet)?.redirectRule?.ruleId,
    );
    expect(ruleIds).toEqual(listIds(redirectRules));
  });
});

describe('host matching', () => {
  const lookalikes: Record<string, (host: string, rest: string) => string> = {
    'a prefix of another host': (host, rest) => `https://${host}.other.example${rest}`,
    'the end of a longer label': (host, rest) =>
      `https://${host.replace(/[^.]+\.[^.]+$/, 'not$&')}${rest}`,
    userinfo: (host, rest) => `https://${host}@other.example${rest}`,
    'a path segment': (host, rest) => `https://other.example/www.${host}${rest}`,
    'a query value': (host, rest) => `https://other.example?next=www.${host}${rest}`,
  };

  it.each(Object.entries(lookalikes))('matches no site rule whose host is %s', (_, buildUrl) => {
    const matchingRules = siteRules.filter((rule) => {
      const rest = rule.example.replace(/^https?:\/\/[^/?#]+/, '');
      return rule.hosts.some((host) => matchesUrl(rule, buildUrl(host, rest)));
    });
    expect(listIds(matchingRules)).toEqual([]);
  });

  it('matches no home page with a follow-redirect rule', () => {
    const matchingRules = redirectRules.filter((rule) =>
      rule.hosts.some((host) => matchesUrl(rule, `https://${host}/`)),
    );
    expect(listIds(matchingRules)).toEqual([]);
  });
});

describe('global rules', () => {
  const stripRules = BUILT_IN_RULES.filter(
    (rule) => rule.site === GLOBAL_SITE && rule.kind === 'stripParams',
  );

  it('leave room in one chain for wrappers and site rules', () => {
    expect(stripRules.length).toBeLessThanOrEqual(MAX_STEP_COUNT - 5);
  });

  it('keep generic keys', () => {
    const url = 'https://shop.example/item?ref=a&source=b&id=c&cid=d&sid=e&tag=f&s=g&r=h&si=i';
    expect(rewriteUrl(url, ruleSet)?.result).toBe(url);
  });
});

describe('brand names', () => {
  it.each(['youtube', 'instagram', 'tiktok', 'spotify', 'linkedin', 'reddit', 'pinterest', 'ebay'])(
    'names %s in each rule that mentions it',
    (brand) => {
      const includesBrand = (...fields: string[]): boolean =>
        fields.join(' ').toLowerCase().includes(brand);
      const unnamedRules = BUILT_IN_RULES.filter(
        (rule) =>
          includesBrand(rule.pattern, ...rule.hosts, ...rule.params, ...(rule.keepParams ?? [])) &&
          !includesBrand(rule.name, rule.site),
      );
      expect(listIds(unnamedRules)).toEqual([]);
    },
  );
});
