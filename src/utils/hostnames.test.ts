import {
  getSite,
  isHostInSite,
  listHostSuffixes,
  parseHostname,
  removeWwwPrefix,
} from './hostnames';

it('lists host suffixes from the longest', () => {
  expect(listHostSuffixes('a.b.example')).toEqual(['a.b.example', 'b.example', 'example']);
});

it.each([
  ['shop.example', true],
  ['m.shop.example', true],
  ['myshop.example', false],
  ['shop.example.other.example', false],
])('isHostInSite(%s, shop.example) is %s', (hostname, expected) => {
  expect(isHostInSite(hostname, 'shop.example')).toBe(expected);
});

it.each([
  ['www.shop.example', 'shop.example'],
  ['www.example', 'www.example'],
  ['www2.shop.example', 'www2.shop.example'],
])('removeWwwPrefix(%s) is %s', (hostname, expected) => {
  expect(removeWwwPrefix(hostname)).toBe(expected);
});

it.each([
  ['https://me@WWW.Shop.example:81/item', 'shop.example'],
  ['not a link', 'not a link'],
])('getSite(%s) is %s', (url, expected) => {
  expect(getSite(url)).toBe(expected);
});

it.each([
  [' Shop.Example ', 'shop.example'],
  ['shop.example/item?id=5', 'shop.example'],
  ['shop.example/out?to=https://a.example', 'shop.example'],
  ['http://m.shop.example/', 'm.shop.example'],
  ['ftp://shop.example/', null],
  ['shop', null],
  ['shop example.com', null],
  ['', null],
])('parseHostname(%j) is %s', (text, expected) => {
  expect(parseHostname(text)).toBe(expected);
});
