import { createBuiltInRule } from '../../../test/engineFixtures';
import { parseUrlWithParams } from '../../utils/urlParams';
import { createRuleIndex } from './ruleIndex';

const RULES = [
  createBuiltInRule('utm', { params: ['utm_*'], order: 1 }),
  createBuiltInRule('click', { params: ['ClickId', 'gclid'], order: 2 }),
  createBuiltInRule('shop', { hosts: ['shop.example', 'm.shop.example'], order: 3 }),
];

function findRuleIds(href, rules = RULES) {
  const candidates = createRuleIndex(rules).findCandidates(parseUrlWithParams(href));
  return candidates.map((rule) => rule.id);
}

it.each([
  ['a site rule by host', 'https://shop.example/', ['shop']],
  ['a site rule by parent domain', 'https://a.b.shop.example/', ['shop']],
  ['a global rule by key, in any case', 'https://a.example/?CLICKID=1', ['click']],
  ['a global rule by wildcard prefix', 'https://a.example/?utm_id=1', ['utm']],
  ['a global rule by fragment key', 'https://a.example/#gclid=1', ['click']],
  ['nothing for another host and key', 'https://myshop.example/?id=1', []],
  ['each rule once', 'https://m.shop.example/?gclid=1&clickid=1', ['click', 'shop']],
  ['rules sorted by order', 'https://shop.example/?gclid=1&utm_id=1', ['utm', 'click', 'shop']],
])('finds %s', (_, href, expected) => {
  expect(findRuleIds(href)).toEqual(expected);
});

it('finds a global unwrap rule by its pattern', () => {
  const rules = [
    createBuiltInRule('click', { kind: 'unwrap', pattern: '^https?://[^/]+/click/' }),
    createBuiltInRule('exit', { kind: 'unwrap', pattern: '^https?://[^/]+/exit/' }),
  ];
  expect(findRuleIds('https://a.example/exit/1', rules)).toContain('exit');
});
