import * as fc from 'fast-check';

import { compileRegex } from './compileRegex';
import { execRegex } from './execRegex';
import { findUnknownGroupReference, replaceMatch } from './template';

const INPUT = '<abcdefghijk>';

function replacePattern(pattern, template) {
  const match = execRegex(compileRegex(pattern, false), INPUT, () => false);
  return replaceMatch(INPUT, match, template);
}

describe('replaceMatch', () => {
  it.each([
    ['$2$1', '<badefghijk>'],
    ['$<second>', '<bdefghijk>'],
    ['[$&]', '<[abc]defghijk>'],
    ['$$1', '<$1defghijk>'],
    ['$10', '<a0defghijk>'],
    ['$3', '<defghijk>'],
    ['$<constructor>', '<defghijk>'],
  ])('expands %s', (template, expected) => {
    expect(replacePattern('(a)(?<second>b)(x)?c', template)).toBe(expected);
  });

  it('agrees with String.prototype.replace on generated templates', () => {
    const patterns = ['b', '(a)(x)?', '(?<id>c)(d)', '(\\w)'.repeat(11)];
    const unit = fc.constantFrom(..."$$$$0012&`'<>x", '$<id>');
    fc.assert(
      fc.property(fc.constantFrom(...patterns), fc.string({ unit }), (pattern, template) => {
        expect(replacePattern(pattern, template)).toBe(
          INPUT.replace(new RegExp(pattern), template),
        );
      }),
      { numRuns: 2000 },
    );
  });
});

describe('findUnknownGroupReference', () => {
  it.each([
    ['(a)(b)', '$1$2', null],
    ['(a)(b)', '$1$3$4', '$3'],
    ['(a)', '$0', '$0'],
    ['(a)', '$01', null],
    ['(a)', '$10', null],
    ['(a)', '$25', '$25'],
    ['(?<id>a)', '$<id>$1', null],
    ['(?<id>a)', '$<name>', '$<name>'],
    ['(a)', '$<id>', '$<id>'],
    ['a', '$&$$1$x$', null],
  ])('checks %s with %s', (pattern, template, expected) => {
    expect(findUnknownGroupReference(template, compileRegex(pattern, false))).toBe(expected);
  });
});
