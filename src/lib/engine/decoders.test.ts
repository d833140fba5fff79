import * as fc from 'fast-check';
import { Base64 } from 'js-base64';

import { decodeTarget, isDecoderName } from './decoders';

describe('decodeTarget', () => {
  it('applies decoders in order', () => {
    const target = Base64.encode('https%3A%2F%2Fa.example');
    expect(decodeTarget(target, ['base64', 'percent'])).toBe('https://a.example');
  });

  it('returns null when an earlier decoder rejects the target', () => {
    expect(decodeTarget('{', ['json:url', 'percent'])).toBeNull();
  });

  it.each(['percentAsNeeded', 'base64', 'https', 'json:url', 'proofpointV2', 'proofpointV3'])(
    'never throws in %s',
    (name) => {
      fc.assert(
        fc.property(
          fc.constantFrom('', 'https%', 'https:/%2F', '__'),
          fc.string(),
          (head, tail) => {
            expect(() => decodeTarget(head + tail, [name])).not.toThrow();
          },
        ),
      );
    },
  );
});

describe('percentAsNeeded', () => {
  const url = 'https://a.example/?q=1%2B1';

  it.each([
    ['as is', url],
    ['encoded once', encodeURIComponent(url)],
    ['encoded twice', encodeURIComponent(encodeURIComponent(url))],
    ['with only the slashes of its scheme encoded', 'https:%2F%2Fa.example/?q=1%252B1'],
  ])('reads a target written %s', (_, target) => {
    expect(decodeTarget(target, ['percentAsNeeded'])).toBe(url);
  });
});

describe('base64', () => {
  it.each(['YT8/Pj4=', 'YT8_Pj4'])('decodes %s', (target) => {
    expect(decodeTarget(target, ['base64'])).toBe('a??>>');
  });

  it('rejects bytes that are not UTF-8', () => {
    expect(decodeTarget('xOO6ww==', ['base64'])).toBeNull();
  });
});

describe('https and http', () => {
  it.each(['https', 'http'])('adds a missing %s scheme', (scheme) => {
    expect(decodeTarget('a.example/p', [scheme])).toBe(`${scheme}://a.example/p`);
  });

  it('keeps an existing scheme', () => {
    expect(decodeTarget('http://a.example', ['https'])).toBe('http://a.example');
  });

  it.each(['mailto:ada@a.example', 'ada@a.example', '/watch', 'word', '1.5'])(
    'rejects %s, which does not start with a hostname',
    (target) => {
      expect(decodeTarget(target, ['https'])).toBeNull();
    },
  );
});

describe('json', () => {
  it('reads the named field', () => {
    expect(decodeTarget('{"e":"https:\\/\\/a.example"}', ['json:e'])).toBe('https://a.example');
  });

  it.each(['{}', '{"e":1}', 'null', 'not json'])('rejects %s', (target) => {
    expect(decodeTarget(target, ['json:e'])).toBeNull();
  });
});

describe('proofpointV2', () => {
  it('restores slashes, hyphens and underscores', () => {
    expect(decodeTarget('https-3A__a.example_b-2Dc-5Fd', ['proofpointV2'])).toBe(
      'https://a.example/b-c_d',
    );
  });
});

describe('proofpointV3', () => {
  function decodeMaskedUrl(maskedUrl: string, maskedText: string): string | null {
    return decodeTarget(`__${maskedUrl}__;${Base64.encodeURI(maskedText)}!!a!b$`, ['proofpointV3']);
  }

  it('restores single bytes', () => {
    expect(decodeMaskedUrl('https://a.example/*20*top', '%#')).toBe('https://a.example/%20#top');
  });

  it('restores a run of bytes', () => {
    expect(decodeMaskedUrl('https://a.example/?q=c**B', '+++')).toBe('https://a.example/?q=c+++');
  });

  it('percent-encodes bytes outside ASCII', () => {
    expect(decodeMaskedUrl('https://a.example/caf**A', 'é')).toBe('https://a.example/caf%C3%A9');
  });

  it('restores a collapsed scheme', () => {
    expect(decodeMaskedUrl('https:/a.example/', '')).toBe('https://a.example/');
  });

  it.each(['', '##'])('rejects the byte list "%s" for one mask', (maskedText) => {
    expect(decodeMaskedUrl('https://a.example/*top', maskedText)).toBeNull();
  });

  it('rejects a link that lost its trailer', () => {
    expect(decodeTarget('__https://a.example/', ['proofpointV3'])).toBeNull();
  });
});

describe('isDecoderName', () => {
  it.each([
    ['base64', true],
    ['json:url', true],
    ['rot13', false],
    ['constructor', false],
  ])('returns for %s: %s', (name, expected) => {
    expect(isDecoderName(name)).toBe(expected);
  });
});
