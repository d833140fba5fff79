import { rewriteUrl } from '../engine/rewriteUrl';
import { BUILT_IN_RULES } from '../rules/builtInRules';
import { createBuiltInRuleSet } from '../rules/builtInRuleSet';
import type { RuleDraft } from './ruleDraft';
import { createSiteParamDraft, RULE_TEMPLATES } from './ruleTemplates';

const ruleSet = createBuiltInRuleSet(BUILT_IN_RULES);

function rewriteWithDraft(href: string, draft: RuleDraft) {
  return rewriteUrl(href, { ...ruleSet, customRules: [{ ...draft, id: 'draft' }] })?.result;
}

test('each template turns its test URL into the expected link', () => {
  expect(RULE_TEMPLATES.map(({ testUrl, draft }) => rewriteWithDraft(testUrl, draft))).toEqual([
    'https://www.youtube.com/watch?v=aB3xK9mQ2pL',
    'https://en.wikipedia.org/wiki/Husk',
    'https://x.com/NASA/status/1234567890',
    'https://duckduckgo.com/?q=green+tea',
    'https://redirect.invidious.io/watch?v=aB3xK9mQ2pL',
    'https://news.example/story/42',
  ]);
});

test.each([
  ['https://shop.example?id=1', 'https://shop.example'],
  ['https://eu.shop.example:8443/a?id=1', 'https://eu.shop.example:8443/a'],
  ['https://myshop.example/?id=1', 'https://myshop.example/?id=1'],
  ['https://shop.example.other.example/?id=1', 'https://shop.example.other.example/?id=1'],
  ['https://shop.example@other.example/?id=1', 'https://shop.example@other.example/?id=1'],
])('a rule for shop.example turns %s into %s', (href, expectedHref) => {
  expect(rewriteWithDraft(href, createSiteParamDraft('shop.example', 'id'))).toBe(expectedHref);
});
