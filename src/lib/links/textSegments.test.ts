import * as fc from 'fast-check';

import { splitText } from './textSegments';

test.each([
  ['See https://a.example/x?y=1.', ['https://a.example/x?y=1']],
  ['(https://a.example/A_(b)?y=1), ok', ['https://a.example/A_(b)?y=1']],
  ['At https://a.example/@1.2,3.4,5z!', ['https://a.example/@1.2,3.4,5z']],
  ['看https://a.example/你好?y=茶，快来看', ['https://a.example/你好?y=茶']],
  ['Get https://a.example/?y=a[b&id=5 now', ['https://a.example/?y=a[b&id=5']],
  ['https://a.example/?y=1,https://b.example/', ['https://a.example/?y=1', 'https://b.example/']],
  ['Go https://a.example/?to=https://b.example/ now', ['https://a.example/?to=https://b.example/']],
  ['https://a.example/Yahoo!', ['https://a.example/Yahoo!']],
])('finds the links in %s', (text, expectedLinks) => {
  expect(splitText(text)).toMatchObject({ links: expectedLinks });
});

test.each([
  ['noLink', 'a.example, ftp://a.example and me@a.example'],
  ['linkTooLong', `See ${'https://a.example/'.padEnd(8193, 'a')}`],
  ['textTooLong', 'https://a.example/ '.padEnd(20_001, 'a')],
  ['tooManyLinks', 'https://a.example/ '.repeat(51)],
])('rejects text as %s', (expectedRejection, text) => {
  expect(splitText(text)).toBe(expectedRejection);
});

test('the segments join back to the text', () => {
  const pieces = fc.array(
    fc.oneof(fc.webUrl({ withQueryParameters: true }), fc.string({ unit: 'grapheme' })),
  );
  fc.assert(
    fc.property(pieces, (parts) => {
      const text = [...parts, 'https://a.example/'].join(' ').trim();
      const segments = splitText(text);
      if (typeof segments === 'string') throw new Error(`Unexpected rejection: ${segments}`);
      const { links, surroundingTexts } = segments;
      expect(surroundingTexts.map((part, index) => part + (links[index] ?? '')).join('')).toBe(
        text,
      );
    }),
  );
});
