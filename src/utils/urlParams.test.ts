import {
  getParamValue,
  listParams,
  parseUrlWithParams,
  removeFragmentParams,
  removeQueryParams,
} from './urlParams';

const BASE_URL = 'https://a.example/';

function parseSuffix(suffix) {
  return parseUrlWithParams(BASE_URL + suffix);
}

function isRef(param) {
  return param.key === 'ref';
}

describe('parseUrlWithParams', () => {
  it('returns null for text that is not a URL', () => {
    expect(parseUrlWithParams('a=1')).toBeNull();
  });

  it('decodes the key and keeps the raw text', () => {
    expect(parseSuffix('?UTM%5Fid=a%20b').queryParams).toEqual([
      { raw: 'UTM%5Fid=a%20b', key: 'UTM_id', lowerCaseKey: 'utm_id' },
    ]);
  });

  it('normalizes the authority and an empty path', () => {
    expect(parseUrlWithParams('HTTP://me@A.Example.:81?Q#H').normalizedHref).toBe(
      'http://a.example/?Q#H',
    );
  });
});

describe('listParams', () => {
  it.each([
    ['?', []],
    ['?a=1&b&a=2', ['a', 'b', 'a']],
    ['?a=1&amp;b=2', ['a', 'b']],
    ['?a=1#b=2&c=3', ['a', 'b', 'c']],
    ['#a=1:~:text=b&text=c', ['a']],
    ['#top', []],
    ['#/list?a=1&b=2', []],
  ])('lists the keys of %s', (suffix, expected) => {
    expect(listParams(parseSuffix(suffix)).map((param) => param.key)).toEqual(expected);
  });
});

describe('getParamValue', () => {
  it.each([
    ['?a=b%20c', 'b%20c'],
    ['?a=b=c', 'b=c'],
    ['?a', ''],
  ])('reads %s as written', (suffix, expected) => {
    expect(getParamValue(parseSuffix(suffix).queryParams[0])).toBe(expected);
  });
});

describe('removeQueryParams', () => {
  it.each([
    ['?ref=1&a=2', '?a=2'],
    ['?a=1&ref=2&b&ref', '?a=1&b'],
    ['?ref=1', ''],
    ['?ref=1&', ''],
    ['?ref=1#ref=2', '#ref=2'],
  ])('turns %s into "%s"', (suffix, expected) => {
    expect(removeQueryParams(parseSuffix(suffix), isRef).href).toBe(BASE_URL + expected);
  });

  it('returns a URL equal to its own parse', () => {
    const url = removeQueryParams(parseUrlWithParams('https://A.example?ref=1&a=2#b=3'), isRef);
    expect(url).toEqual(parseUrlWithParams(url.href));
  });

  it('returns the same object if nothing is removed', () => {
    const url = parseSuffix('?a=1');
    expect(removeQueryParams(url, isRef)).toBe(url);
  });
});

describe('removeFragmentParams', () => {
  it.each([
    ['#ref=1', ''],
    ['?ref=1#ref=2&a=3', '?ref=1#a=3'],
    ['#ref=1:~:text=a', '#:~:text=a'],
    ['#a=1&ref=2:~:text=a', '#a=1:~:text=a'],
    ['#ref', '#ref'],
  ])('turns %s into "%s"', (suffix, expected) => {
    expect(removeFragmentParams(parseSuffix(suffix), isRef).href).toBe(BASE_URL + expected);
  });
});
