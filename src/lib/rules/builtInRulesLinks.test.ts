import { readFileSync } from 'node:fs';

import { rewriteUrl } from '../engine/rewriteUrl';
import { BUILT_IN_RULES } from './builtInRules';
import { createBuiltInRuleSet } from './builtInRuleSet';

const ruleSet = createBuiltInRuleSet(BUILT_IN_RULES);

function readFixtureLines(fileName: string): string[] {
  return readFileSync(`test/fixtures/${fileName}`, 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'));
}

function readCases(fileName: string): { input: string; expected: string }[] {
  return readFixtureLines(fileName).map((line) => JSON.parse(line));
}

describe('edge cases', () => {
  it.each(readCases('url-cases.jsonl'))('avoids the fault "$kind"', ({ input, expected }) => {
    expect(rewriteUrl(input, ruleSet)?.result).toBe(expected);
  });
});

describe('tracked links', () => {
  const cases = readCases('url-dirty.jsonl');

  it.each(cases)('cleans $input', ({ input, expected }) => {
    expect(rewriteUrl(input, ruleSet)?.result).toBe(expected);
  });

  it('leaves each cleaned link unchanged', () => {
    const cleanUrls = cases.map(({ expected }) => expected);
    expect(cleanUrls.map((url) => rewriteUrl(url, ruleSet)?.result)).toEqual(cleanUrls);
  });
});

describe('ordinary links', () => {
  const urls = readFixtureLines('url-unchanged.txt');

  it.each(urls)('keeps %s', (url) => {
    expect(rewriteUrl(url, ruleSet)?.result).toBe(url);
  });

  it('takes none of them for a short link', () => {
    expect(urls.filter((url) => rewriteUrl(url, ruleSet)?.redirectRule)).toEqual([]);
  });
});
