import * as fc from 'fast-check';

import { compileRegex } from './compileRegex';
import { MAX_GROUP_DEPTH } from './parsePattern';

function isAccepted(compile) {
  try {
    compile();
    return true;
  } catch {
    return false;
  }
}

function nestGroups(opening, depth) {
  return `${opening.repeat(depth)}a${')'.repeat(depth)}`;
}

it('counts capturing groups and lists their names', () => {
  expect(compileRegex('(a)(?:b)(?<id>(c))+(?=(?<rest>d))', false)).toMatchObject({
    groupCount: 4,
    groupNames: ['id', 'rest'],
  });
});

it.each([
  ['(abc', 'Unterminated group'],
  ['a: (b', 'Unterminated group'],
  ['abc)', "Unmatched ')'"],
  ['[abc', 'Unterminated character class'],
  ['*a', 'Nothing to repeat'],
  ['a{2,1}', 'Numbers out of order in {} quantifier'],
  ['a\\', '\\ at end of pattern'],
  ['(?<id>a)(?<id>b)', 'Duplicate capture group name'],
  ['(?i)a', 'Inline modifiers such as (?i) are not supported'],
  ['(?-i:a)', 'Inline modifiers such as (?i) are not supported'],
  ['\\p{L}', 'Unicode property escapes (\\p{…}) are not supported'],
  ['[\\P{L}]', 'Unicode property escapes (\\p{…}) are not supported'],
  ['\\u{1F600}', 'Code point escapes (\\u{…}) are not supported'],
  ['((ab){100}){100}', 'Repetition count is too large'],
  ['(?:){999999999999}', 'Repetition count is too large'],
])('rejects %s with "%s"', (pattern, message) => {
  expect(() => compileRegex(pattern, false)).toThrow(new Error(message));
});

it.each(['\\(?i\\)', '[(?i)]', '\\\\p{2}', '\\('.repeat(60), '[(]'.repeat(60)])(
  'accepts %s, which only resembles unsupported syntax',
  (pattern) => {
    expect(compileRegex(pattern, false).groupCount).toBe(0);
  },
);

it('accepts groups nested to the depth limit', () => {
  expect(compileRegex(nestGroups('(', MAX_GROUP_DEPTH), false).groupCount).toBe(MAX_GROUP_DEPTH);
});

it.each([
  ['groups', nestGroups('(', 999)],
  ['lookaheads', nestGroups('(?=', 499)],
  ['unterminated groups', '('.repeat(2000)],
])('rejects 2,000 characters of nested %s without a stack overflow', (_, pattern) => {
  expect(() => compileRegex(pattern, false)).toThrow('Groups are nested more than 50 levels deep');
});

it('accepts 2,000 characters of sibling groups', () => {
  expect(compileRegex('(a|)'.repeat(500), false).groupCount).toBe(500);
});

it('accepts the same generated syntax as native RegExp', () => {
  const unit = fc.constantFrom(...'ak1,()[]{}|*+?^$\\.-=!<>:', '(?<n>', '\\k<n>', '(?<=', '{1}');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 8 }), (pattern) => {
      expect(isAccepted(() => compileRegex(pattern, false))).toBe(
        isAccepted(() => new RegExp(pattern)),
      );
    }),
    { numRuns: 3000 },
  );
});
