import { URL as WhatwgUrl } from 'node:url';

import * as fc from 'fast-check';

import { MAX_URL_LENGTH, parseUrl } from './urlParts';

it('splits a URL into raw substrings', () => {
  const href = 'HTTPS://Me:pw@Shop.Example.:8443/a%2Fb?q=1+2#top';
  expect(parseUrl(href)).toEqual({
    href,
    origin: 'HTTPS://Me:pw@Shop.Example.:8443',
    scheme: 'https://',
    hostname: 'shop.example',
    path: '/a%2Fb',
    search: '?q=1+2',
    hash: '#top',
  });
});

it('keeps a question mark after the hash in the fragment', () => {
  expect(parseUrl('https://a.example#/list?page=2')).toMatchObject({
    path: '',
    search: '',
    hash: '#/list?page=2',
  });
});

it.each([
  ['http://localhost:3000', 'localhost'],
  ['https://a.example:/', 'a.example'],
  ['https://a.example:80@b.example/', 'b.example'],
  ['https://a@b.example@c.example/', 'c.example'],
  ['https://a.example/@b.example', 'a.example'],
  ['https://my_host.example/', 'my_host.example'],
  ['https://BÜCHER.example/', 'bücher.example'],
  ['https://例え.テスト/', '例え.テスト'],
  ['https://a.xn--p1ai/', 'a.xn--p1ai'],
  ['http://192.0.2.1/', '192.0.2.1'],
  ['http://[2001:DB8::1]:8080/', '[2001:db8::1]'],
  ['http://[::ffff:192.0.2.1]/', '[::ffff:192.0.2.1]'],
])('reads the hostname of %s', (href, expected) => {
  expect(parseUrl(href)?.hostname).toBe(expected);
});

it.each([
  '',
  'hello',
  'a.example/path',
  'ftp://a.example/',
  'https://',
  'https:///path',
  ' https://a.example/',
  'https://a.example/a b',
  'https://a.example/\nhttps://b.example/',
  'https://a.example/\0',
  'https://a..example/',
  'https://a.example\\@b.example/',
  'https://a.example:65536/',
  'https://a.example:http/',
  'https://a.example／path',
  'https://a\ufffd.example/',
  'https://a.123/',
  'https://a.0x1f/',
  'http://192.0.2.256/',
  'http://192.0.2.1.1/',
  'http://[1:2]/',
  'http://[1::2::3]/',
  'http://[12345::]/',
])('rejects %j', (text) => {
  expect(parseUrl(text)).toBeNull();
});

it('rejects a hostname longer than DNS allows', () => {
  expect(parseUrl(`https://${'a.'.repeat(124)}example/`)).toBeNull();
});

it('accepts a URL of the maximum length', () => {
  expect(parseUrl('https://a.example/'.padEnd(MAX_URL_LENGTH, 'a'))).not.toBeNull();
});

it('rejects a URL above the maximum length', () => {
  expect(parseUrl('https://a.example/'.padEnd(MAX_URL_LENGTH + 1, 'a'))).toBeNull();
});

it.each([
  ['authority', [...'ax0189..-_:@/\\?#%[]<|é。＠', '0x', '256'], (text) => `https://${text}`],
  ['IPv6 address', [...'::1f.', '::', '1:2:3:', '1.2.3.4'], (text) => `https://[${text}]/`],
])('accepts no generated %s that WHATWG URL rejects', (_, units, createUrl) => {
  const hrefArbitrary = fc.string({ unit: fc.constantFrom(...units), maxLength: 8 }).map(createUrl);
  fc.assert(
    fc.property(hrefArbitrary.filter(parseUrl), (href) => {
      expect(() => new WhatwgUrl(href)).not.toThrow();
    }),
    { numRuns: 2000 },
  );
});
