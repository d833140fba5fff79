import { abridgeDiff, diffUrls } from './urlDiff';

const SIGNS = { kept: ' ', removed: '-', added: '+' };

test.each([
  [
    'a parameter',
    'https://a.test/p?x=1&y=2',
    'https://a.test/p?y=2',
    [' a.test/p', '-x=1', ' y=2'],
  ],
  [
    'one of two equal parameters',
    'https://a.test/?x&x',
    'https://a.test/?x',
    [' a.test/', ' x', '-x'],
  ],
  ['the host', 'https://a.test/p', 'https://b.test/p', ['-a.test', '+b.test', ' /p']],
  ['the path', 'https://a.test/p', 'https://a.test/q', [' a.test', '-/p', '+/q']],
  ['the host and path', 'https://a.test/p', 'https://b.test/q', ['-a.test/p', '+b.test/q']],
  ['the scheme', 'http://a.test', 'https://a.test', ['-http://a.test', '+https://a.test']],
  [
    'a fragment key',
    'https://a.test/#x=1&y=2',
    'https://a.test/#y=2',
    [' a.test/', '-#x=1', ' #y=2'],
  ],
])('marks only %s', (_, before, after, expectedRows) => {
  expect(diffUrls(before, after).map((row) => SIGNS[row.change] + row.text)).toEqual(expectedRows);
});

test('an abridged diff shows six changes, even after many kept rows', () => {
  const kept = `https://a.test/?${'k&'.repeat(20)}k`;
  const rows = abridgeDiff(diffUrls(kept + '&x'.repeat(15), kept));
  expect(rows.filter((row) => row.change === 'removed')).toHaveLength(6);
});
