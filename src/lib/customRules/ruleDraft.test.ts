import { createDraft } from '../../../test/ruleFactories';
import { validateDraft } from './ruleDraft';
import type { DraftErrors, RuleDraft } from './ruleDraft';
import { toRuleDraft, toRuleForm } from './ruleForm';

test.each<[string, Partial<RuleDraft>, DraftErrors]>([
  ['a 60-character name', { name: 'a'.repeat(60) }, {}],
  ['an empty replacement', { template: '' }, {}],
  ['a blank name', { name: ' ' }, { name: 'Give the rule a name' }],
  ['a long name', { name: 'a'.repeat(61) }, { name: 'Use 60 characters or fewer' }],
  ['an empty pattern', { pattern: '' }, { pattern: 'Enter a pattern' }],
  ['a long pattern', { pattern: 'a'.repeat(2001) }, { pattern: 'Use 2,000 characters or fewer' }],
  ['an unknown group', { template: '$1' }, { argument: 'The pattern has no group $1' }],
  ['no parameters', { action: 'removeParams' }, { argument: 'Enter at least one parameter' }],
  [
    'a parameter with a value',
    { action: 'removeParams', params: ['a=1'] },
    { argument: 'Enter names only, without "="' },
  ],
  [
    'no unwrap parameter',
    { action: 'unwrap' },
    { argument: 'Enter the parameter that holds the link' },
  ],
])('a draft with %s', (_, overrides, expectedErrors) => {
  expect(validateDraft(createDraft(overrides))).toEqual(expectedErrors);
});

test('the parameter field splits on commas and whitespace', () => {
  const form = toRuleForm(createDraft({ action: 'removeParams' }));
  expect(toRuleDraft({ ...form, params: ' a,b,, c_*\n' }).params).toEqual(['a', 'b', 'c_*']);
});
