import * as fc from 'fast-check';

import { MAX_URL_LENGTH } from '../../utils/urlParts';
import { compileRegex } from './compileRegex';
import { execRegex, TIMED_OUT } from './execRegex';

function execPattern(pattern, input, { ignoreCase = false, isExpired = () => false } = {}) {
  return execRegex(compileRegex(pattern, ignoreCase), input, isExpired);
}

function execNative(pattern, input, ignoreCase) {
  const match = new RegExp(pattern, ignoreCase ? 'i' : '').exec(input);
  return match && { index: match.index, captures: [...match], groups: match.groups };
}

function expectNativeResult(pattern, input, ignoreCase = false) {
  expect(execPattern(pattern, input, { ignoreCase })).toEqual(
    execNative(pattern, input, ignoreCase),
  );
}

/** Returns an `isExpired` that returns false `pollCount` times, then true. */
function expireAfter(pollCount) {
  let callCount = 0;
  return jest.fn(() => ++callCount > pollCount);
}

function createPatternArbitrary(atoms) {
  const quantifier = fc.constantFrom(
    ...['', '', '', '*', '+', '?', '*?', '+?', '??', '{2}', '{0,2}', '{1,2}?', '{2,}'],
  );
  const { disjunction } = fc.letrec((tie) => ({
    disjunction: fc
      .array(fc.array(tie('term'), { maxLength: 3 }), { minLength: 1, maxLength: 2 })
      .map((alternatives) => alternatives.map((terms) => terms.join('')).join('|')),
    term: fc
      .oneof(
        { maxDepth: 3 },
        { weight: 4, arbitrary: fc.tuple(fc.constantFrom(...atoms), quantifier) },
        { weight: 1, arbitrary: fc.tuple(fc.constantFrom('^', '$', '\\b', '\\B')) },
        {
          weight: 3,
          arbitrary: fc.tuple(fc.constantFrom('(', '(?:'), tie('groupEnd'), quantifier),
        },
        {
          weight: 1,
          arbitrary: fc.tuple(fc.constantFrom('(?=', '(?!', '(?<=', '(?<!'), tie('groupEnd')),
        },
      )
      .map((parts) => parts.join('')),
    groupEnd: tie('disjunction').map((body) => `${body})`),
  }));
  // Some longer patterns take minutes in native RegExp, even on seven characters.
  return disjunction.filter((pattern) => pattern.length <= 40);
}

describe('equivalence with native RegExp', () => {
  it.each([
    ['a literal', 'shop\\.example', 'https://shop.example/'],
    ['a missing literal', 'shop\\.example', 'https://news.example/'],
    ['an empty pattern', '', 'abc'],
    ['the first alternative that matches', 'a|ab', 'ab'],
    ['an anchor in one alternative', '^a|b', 'cb'],
    ['a greedy quantifier', '(.*)/(.*)', 'a/b/c'],
    ['a lazy quantifier', '(.*?)/(.*)', 'a/b/c'],
    ['a counted character', '\\d{2,3}', '1 12345'],
    ['a counted group', '(ab|c){2,3}', 'abcabc'],
    ['a large count on a character', 'a{1,100000}', 'aaa'],
    ['captures that an iteration resets', '(z)((a+)?(b+)?(c))*', 'zaacbbbcac'],
    ['an empty iteration', '(a*)*', 'b'],
    ['an empty required iteration', '(a*)+', 'b'],
    ['a lazy quantifier in a loop that can be empty', '(a*b??)*', 'aabab'],
    ['named groups', '(?<key>\\w+)=(?<value>\\d+)?', '?id=x'],
    ['a backreference', '(\\w+)=\\1', 'ab=b'],
    ['a named backreference', '(?<quote>["\']).*?\\k<quote>', `'a"b'`],
    ['a forward reference', '\\1(a)', 'aa'],
    ['a reference inside its group', '(a\\1)+', 'aaa'],
    ['captures of a lookahead', '(?=(a+))a*b\\1', 'baaabac'],
    ['captures of a negative lookahead', '(.*?)a(?!(a+)b\\2c)\\2(.*)', 'baaabaac'],
    ['a lookahead that matches at several positions', '(?=a*b)ab', 'aaab'],
    ['a quantified lookahead', '(?=(a))?a', 'a'],
    ['captures of a lookbehind', '(?<=(\\d+)(\\d+))$', '1053'],
    ['a backreference in a lookbehind', '(?<=\\1(a))b', 'ab aab'],
    ['a negative lookbehind', '(?<!www\\.)shop', 'www.shop m.shop'],
    ['word boundaries', '\\bid\\B', 'uid id idx'],
    ['a dot at a line terminator', '.+', '\nab\u2028c'],
    ['literal braces', 'a{,2}}]', 'a{,2}}]'],
    ['octal and control escapes', '\\101\\cJ\\8\\c', 'A\n8\\c'],
    ['empty classes', '[]|[^]', '\n'],
    ['a surrogate pair as two characters', '😀+(.)', '😀😀'],
  ])('handles %s', (_, pattern, input) => {
    expectNativeResult(pattern, input);
  });

  it.each([
    ['SHOP', 'shop'],
    ['[^a-z]', 'Q'],
    ['é', 'É'],
    ['k', '\u212a'],
    ['(é)\\1', 'éÉ'],
    ['(s)\\1', 'sſ'],
    ['(ŉ)\\1', 'ŉʼN'],
  ])('folds case for %s on %s', (pattern, input) => {
    expectNativeResult(pattern, input, true);
  });

  const inputArbitrary = fc.string({ unit: fc.constantFrom(...'aaabbA/'), maxLength: 7 });

  it.each([
    ['without backreferences', ['a', 'a', 'b', '.', '[ab]', '[^a]', '\\w', '/']],
    ['with backreferences', ['a', 'b', '.', '(a|b)', '\\1', '\\2']],
  ])('holds for generated patterns %s', (_, atoms) => {
    fc.assert(
      fc.property(createPatternArbitrary(atoms), inputArbitrary, fc.boolean(), expectNativeResult),
      { numRuns: 3000 },
    );
  });
});

describe('long inputs', () => {
  const input = `${'a'.repeat(MAX_URL_LENGTH - 7)}&ref=x!`;

  it('repeats a group once per character without recursion', () => {
    expectNativeResult('^(?:(a)|[^a])*$', input);
  });

  // A quadratic search of this input would poll more than 10,000 times.
  it.each([
    '(.*)&ref=(\\d+)',
    '(.*?)&ref=(\\d+)',
    '.*a.*a.*\\d',
    '(a+)+$',
    '(a*)*\\d',
    '(a|aa)+$',
    '(\\w+\\s?)+$',
    '(?=(a+)+$)',
  ])('rejects %s in a linear number of steps', (pattern) => {
    expect(execPattern(pattern, input, { isExpired: expireAfter(400) })).toBeNull();
  });
});

describe('deadline', () => {
  const input = `${'a'.repeat(40)}!`;

  it.each([
    ['an exponential search', '(a+)+\\1$'],
    ['a lookahead', '^(?=(a+)+\\1$)'],
    ['a negative lookahead', '^(?!(a+)+\\1$)'],
    ['a lookbehind', '!(?<=\\d\\1(a+)+!)'],
  ])('interrupts %s', (_, pattern) => {
    expect(execPattern(pattern, input, { isExpired: expireAfter(3) })).toBe(TIMED_OUT);
  });

  it('stops at the first poll that reports expiry', () => {
    const isExpired = expireAfter(3);
    execPattern('(?!(a+)+\\1$)', input, { isExpired });
    expect(isExpired).toHaveBeenCalledTimes(4);
  });

  it('counts steps across start positions', () => {
    expect(execPattern('a\\d', 'a'.repeat(8000), { isExpired: () => true })).toBe(TIMED_OUT);
  });
});
