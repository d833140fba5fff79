import { analyse } from 'scslre';

import { BUILT_IN_RULES } from './builtInRules';

/** scslre is the analyzer behind ESLint's `regexp/no-super-linear-backtracking`. */
function isSuperLinear(source: string, flags: string): boolean {
  return analyse({ source, flags }).reports.length > 0;
}

describe('built-in patterns', () => {
  it.each(['^(a+)+$', '^/\\w+\\d+x'])('are checked by an analyzer that reports %s', (source) => {
    expect(isSuperLinear(source, 'i')).toBe(true);
  });

  it('never backtrack super-linearly', () => {
    const slowRules = BUILT_IN_RULES.filter((rule) =>
      [rule.pattern, rule.excludePattern].some(
        (source) => source !== undefined && isSuperLinear(source, rule.flags),
      ),
    );
    expect(slowRules.map((rule) => rule.id)).toEqual([]);
  });
});
