import * as fc from 'fast-check';

import { parseUrlWithParams } from '../../utils/urlParams';
import { parseUrl } from '../../utils/urlParts';
import { GLOBAL_SITE } from '../rules/builtInRule';
import { BUILT_IN_RULES } from '../rules/builtInRules';
import { createBuiltInRuleSet } from '../rules/builtInRuleSet';
import { rewriteUrl } from './rewriteUrl';

const ruleSet = createBuiltInRuleSet(BUILT_IN_RULES);
const rulesById = new Map(BUILT_IN_RULES.map((rule) => [rule.id, rule]));
const globalRules = BUILT_IN_RULES.filter((rule) => rule.site === GLOBAL_SITE);
const wrapperRules = BUILT_IN_RULES.filter((rule) => rule.unwrapParam !== null);

function listKeys(rule) {
  return rule.params.map((key) => key.replace('*', 'x'));
}

function createParamsArbitrary(rule) {
  const key = fc.oneof(
    fc.constantFrom('id', 'q', '', 'sig', 'token', 'UTM%5Fsource', 'amp;gclid', '%e9'),
    fc.constantFrom(...globalRules.flatMap(listKeys)),
    fc.constantFrom('page', ...listKeys(rule)),
  );
  const value = fc.constantFrom('', '=', '=1', '=a+b%20c', '=%C4%E3', '=%', '=é', '=a=b?c/d');
  return fc.array(
    fc.tuple(key, value).map((parts) => parts.join('')),
    { maxLength: 4 },
  );
}

/** A rule's example with generated parameters and a generated fragment. */
const exampleArbitrary = fc.constantFrom(...BUILT_IN_RULES).chain((rule) => {
  const { origin, path, queryParams, hash } = parseUrlWithParams(rule.example);
  const params = createParamsArbitrary(rule);
  const hashArbitrary = fc.oneof(
    fc.constantFrom(hash, '#', '#top', '#/route?utm_source=x', '#:~:text=a'),
    params.map((pieces) => `#${pieces.join('&')}`),
  );
  return fc.tuple(params, params, hashArbitrary).map(([before, after, generatedHash]) => {
    const query = [...before, ...queryParams.map((param) => param.raw), ...after].join('&');
    return origin + path + (query && `?${query}`) + generatedHash;
  });
});

const wrappedArbitrary = fc
  .tuple(fc.constantFrom(...wrapperRules), exampleArbitrary)
  .map(([rule, destination]) => {
    const { origin, path } = parseUrl(rule.example);
    return `${origin}${path}?${rule.unwrapParam}=${encodeURIComponent(destination)}`;
  });

const urlArbitrary = fc.oneof(
  { weight: 4, arbitrary: exampleArbitrary },
  { weight: 2, arbitrary: wrappedArbitrary },
  { weight: 1, arbitrary: fc.webUrl({ withQueryParameters: true, withFragments: true }) },
);

/** Arbitrary UTF-16, with lone surrogates, inserted anywhere in a URL. */
const corruptedArbitrary = fc
  .tuple(urlArbitrary, fc.nat(200), fc.array(fc.oneof(fc.nat(0x7f), fc.nat(0xffff))))
  .map(
    ([href, index, codes]) =>
      href.slice(0, index) + String.fromCharCode(...codes) + href.slice(index),
  );

function assertProperty(arbitrary, predicate, numRuns = 2000) {
  fc.assert(fc.property(arbitrary, predicate), { numRuns });
}

function listPieces(component) {
  return component.length > 1 ? component.slice(1).split('&') : [];
}

function isSubsequence(items, sequence) {
  let index = 0;
  return items.every((item) => (index = sequence.indexOf(item, index) + 1) > 0);
}

it('never throws', () => {
  assertProperty(fc.oneof(corruptedArbitrary, fc.string({ unit: 'binary' })), (text) => {
    expect(() => rewriteUrl(text, ruleSet)).not.toThrow();
  });
});

it('returns a valid http(s) URL', () => {
  const inputArbitrary = fc.oneof(urlArbitrary, corruptedArbitrary.filter(parseUrl));
  assertProperty(inputArbitrary, (href) => {
    const { result } = rewriteUrl(href, ruleSet);
    expect(parseUrl(result)).not.toBeNull();
    expect(new URL(result).protocol).toMatch(/^https?:$/);
  });
});

it('changes nothing in a second cleaning', () => {
  assertProperty(urlArbitrary, (href) => {
    const { result } = rewriteUrl(href, ruleSet);
    expect(rewriteUrl(result, ruleSet).result).toBe(result);
  });
});

it('keeps every byte outside the parameters that a strip rule removes', () => {
  assertProperty(urlArbitrary, (href) => {
    const { steps } = rewriteUrl(href, ruleSet);
    for (const step of steps.filter(({ ruleId }) => rulesById.get(ruleId).kind === 'stripParams')) {
      const before = parseUrl(step.before);
      const after = parseUrl(step.after);
      expect(after.origin + after.path).toBe(before.origin + before.path);
      expect(isSubsequence(listPieces(after.search), listPieces(before.search))).toBe(true);
      expect(isSubsequence(listPieces(after.hash), listPieces(before.hash))).toBe(true);
    }
  });
});

it('keeps a parameter that no rule names', () => {
  const unnamedParam = 'unnamed%5Fkey=a+b%20%C4';
  assertProperty(exampleArbitrary, (example) => {
    const { origin, path, search, hash } = parseUrl(example);
    const href = `${origin}${path}${search ? `${search}&` : '?'}${unnamedParam}${hash}`;
    const { result, steps } = rewriteUrl(href, ruleSet);
    const rules = steps.map(({ ruleId }) => rulesById.get(ruleId));
    fc.pre(rules.every((rule) => rule.kind === 'stripParams' && !rule.keepParams));
    expect(listPieces(parseUrl(result).search)).toContain(unnamedParam);
  });
});

it('gives the same result with the index as with a linear scan', () => {
  const linearRuleSet = { ...ruleSet, builtInIndex: { findCandidates: () => BUILT_IN_RULES } };
  assertProperty(
    urlArbitrary,
    (href) => {
      expect(rewriteUrl(href, ruleSet)).toEqual(rewriteUrl(href, linearRuleSet));
    },
    1000,
  );
});
