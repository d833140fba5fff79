import { readFileSync } from 'node:fs';

import { createDraft, createDrafts, createRuleFile } from '../../../test/ruleFactories';
import { createPhone, loadModel } from '../../../test/simulation';
import { getByteLength } from '../../utils/text';
import { MAX_RULE_COUNT, MAX_RULES_BYTES } from './customRule';
import type { RuleDraft } from './ruleDraft';
import { MAX_FILE_BYTES, parseRuleFile, serializeRules } from './ruleFile';
import { exportRules, importRules } from './ruleTransfer';

const FILE_V1 = readFileSync('test/fixtures/rules.v1.json', 'utf8');
const DRAFTS_V1 = [
  createDraft({ name: 'Move “茶”' }),
  createDraft({
    name: 'Trim',
    action: 'removeParams',
    template: null,
    params: ['ref', 'track_*'],
    enabled: false,
  }),
  createDraft({
    name: 'Open',
    action: 'unwrap',
    template: null,
    unwrapParam: 'to',
    caseInsensitive: false,
  }),
];

async function importFile(content: string, rules: RuleDraft[] = []) {
  const phone = await createPhone({ rules });
  const { customRules } = await loadModel(phone);
  phone.files.content.setState(content, true);
  return { outcome: await importRules(phone.files, customRules), rules: customRules.value };
}

test.each([
  ['as exported', FILE_V1],
  ['with a byte order mark', `\ufeff${FILE_V1}`],
  ['with CRLF line ends', FILE_V1.replaceAll('\n', '\r\n')],
  ['without whitespace', JSON.stringify(JSON.parse(FILE_V1))],
  [
    'with sorted keys',
    JSON.stringify(
      JSON.parse(FILE_V1),
      ['format', 'rules', 'version', ...Object.keys(DRAFTS_V1[0])].sort(),
    ),
  ],
])('a version 1 file opens %s', (_, content) => {
  expect(parseRuleFile(content)).toEqual({ drafts: DRAFTS_V1, skippedEntries: [] });
});

test('an export is imported with every edited field, appended and disabled', async () => {
  const phone = await createPhone({ rules: DRAFTS_V1 });
  await exportRules(phone.files, (await loadModel(phone)).customRules);
  const { rules } = await importFile(phone.files.content.getState(), [createDraft()]);
  expect(rules).toMatchObject([
    createDraft(),
    ...DRAFTS_V1.map((draft) => ({ ...draft, enabled: false })),
  ]);
});

test('invalid entries are skipped with their reasons', () => {
  const entries = [
    7,
    { ...createDraft(), action: 'run' },
    createDraft({ template: '$2' }),
    createDraft(),
  ];
  expect(parseRuleFile(createRuleFile(entries)).skippedEntries).toEqual([
    { label: 'Rule 1', reason: 'Not a rule' },
    { label: 'Rule 2 (Rule)', reason: '"action" is missing or invalid' },
    { label: 'Rule 3 (Rule)', reason: 'The pattern has no group $2' },
  ]);
});

test.each([
  ['is truncated', FILE_V1.slice(0, -20), /isn't valid JSON/],
  ['has another format', '{"providers":{}}', /isn't a Linkhusk rules file/],
  ['has a newer version', '{"format":"linkhusk-rules","version":2}', /newer version/],
  ['has too many rules', createRuleFile(createDrafts(MAX_RULE_COUNT + 1)), /more than 1,000 rules/],
  [
    'would exceed the rule limit',
    createRuleFile(createDrafts(MAX_RULE_COUNT)),
    /up to 1,000 rules/,
  ],
  [
    'would exceed the byte limit',
    createRuleFile(Array(600).fill(createDraft({ template: 'a'.repeat(2000) }))),
    /up to 1 MB/,
  ],
])('a file that %s changes nothing', async (_, content, expectedMessage) => {
  const { outcome, rules } = await importFile(content, [createDraft()]);
  expect(outcome).toEqual({ status: 'refused', message: expect.stringMatching(expectedMessage) });
  expect(rules).toHaveLength(1);
});

test('an oversized file is refused unread', async () => {
  const phone = await createPhone();
  const readText = jest.fn();
  phone.files.pickFile = async () => ({ sizeInBytes: MAX_FILE_BYTES + 1, readText });
  const outcome = await importRules(phone.files, (await loadModel(phone)).customRules);
  expect(outcome).toEqual({ status: 'refused', message: 'This file is larger than 4 MB.' });
  expect(readText).not.toHaveBeenCalled();
});

test('the rule that grows most when indented still exports within the file limit', () => {
  const drafts = [createDraft({ action: 'removeParams', params: Array(1000).fill('a') })];
  const growthRatio = getByteLength(serializeRules(drafts)) / getByteLength(JSON.stringify(drafts));
  expect(growthRatio * MAX_RULES_BYTES).toBeLessThan(MAX_FILE_BYTES);
});
