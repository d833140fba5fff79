import type { BuiltInRule } from './builtInRule';
import { BUILT_IN_RULES } from './builtInRules';
import { createSearchIndex, searchRules } from './ruleSearch';
import type { RuleQuery } from './ruleSearch';

const catalogIndex = createSearchIndex(BUILT_IN_RULES);

function searchIds(query: Partial<RuleQuery>, index = catalogIndex) {
  return searchRules(index, { query: '', kind: null, sort: 'name', ...query }).map(({ id }) => id);
}

function createRule(id: string, overrides: Partial<BuiltInRule>): BuiltInRule {
  return { ...BUILT_IN_RULES[0], id, pattern: '', hosts: [], params: [], ...overrides };
}

const smallIndex = createSearchIndex([
  createRule('digit', { name: '9 News', site: 'b.test', kind: 'unwrap' }),
  createRule('name', { name: 'Tea', site: 'a.test', kind: 'followRedirect' }),
  createRule('param', { name: 'alpha', site: 'c.test', kind: 'stripParams', params: ['tea_id'] }),
]);

test.each([
  ['name', ['param', 'name', 'digit']],
  ['site', ['name', 'digit', 'param']],
  ['kind', ['digit', 'param', 'name']],
] as const)('sorts by %s', (sort, expectedIds) => {
  expect(searchIds({ sort }, smallIndex)).toEqual(expectedIds);
});

test('name matches come before parameter matches', () => {
  expect(searchIds({ query: 'TEA' }, smallIndex)).toEqual(['name', 'param']);
});

test('filters by kind', () => {
  expect(searchIds({ kind: 'unwrap' }, smallIndex)).toEqual(['digit']);
});

test('the query is literal text', () => {
  expect(searchIds({ query: 't.a' }, smallIndex)).toEqual([]);
});

test('a hostname lists the rules of all its paths and the global rules', () => {
  expect(searchIds({ query: 'm.youtube.com' })).toEqual(
    expect.arrayContaining(['youtube.com', 'youtube.com/redirect', 'global/utm']),
  );
});

test('a URL lists only the rules of its path', () => {
  const ids = searchIds({ query: 'https://www.youtube.com/watch?v=1' });
  expect(ids).toEqual(expect.arrayContaining(['youtube.com', 'global/utm']));
  expect(ids).not.toContain('youtube.com/redirect');
});
