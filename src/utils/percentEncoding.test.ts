import * as fc from 'fast-check';

import { decodePercentEscapes, encodeWhitespace } from './percentEncoding';

describe('decodePercentEscapes', () => {
  it.each([
    ['decodes once', 'a%252Fb', 'a%2Fb'],
    ['accepts either letter case', '%c3%A9', 'é'],
    ['keeps plus signs', 'a+b', 'a+b'],
    ['keeps malformed escapes', '%zz%2F100%', '%zz/100%'],
    ['keeps non-UTF-8 bytes', '%C4%E3%2F%F0%9F%98%80', '%C4%E3/😀'],
    ['keeps overlong sequences', '%C0%AF%E0%80%AF%F0%80%80%AF', '%C0%AF%E0%80%AF%F0%80%80%AF'],
    ['keeps encoded surrogates', '%ED%A0%80', '%ED%A0%80'],
    ['keeps code points above U+10FFFF', '%F4%90%80%80', '%F4%90%80%80'],
  ])('%s', (_, text, expected) => {
    expect(decodePercentEscapes(text)).toBe(expected);
  });

  it('inverts encodeURIComponent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(decodePercentEscapes(encodeURIComponent(text))).toBe(text);
      }),
    );
  });
});

it('encodeWhitespace encodes whitespace and nothing else', () => {
  expect(encodeWhitespace('a b\n\u00a0é%20')).toBe('a%20b%0A%C2%A0é%20');
});
