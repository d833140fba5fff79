import * as v from 'valibot';

import { parseJson } from '../../utils/json';
import { formatCount } from '../../utils/text';
import { MAX_RULE_COUNT } from './customRule';
import { getFirstError, MAX_NAME_LENGTH, RuleDraftSchema, validateDraft } from './ruleDraft';
import type { RuleDraft } from './ruleDraft';

const FILE_FORMAT = 'linkhusk-rules';
const FILE_VERSION = 1;

/** Indentation makes rules less than four times as large as stored, so every export is within this limit. */
export const MAX_FILE_BYTES = 4_000_000;

const HeaderSchema = v.looseObject({
  format: v.literal(FILE_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

/** `message` is written for the user. */
export class RuleFileError extends Error {}

export interface SkippedEntry {
  label: string;
  reason: string;
}

export interface RuleFileContent {
  drafts: RuleDraft[];
  skippedEntries: SkippedEntry[];
}

export function serializeRules(rules: RuleDraft[]): string {
  // Parsing drops the fields that the user does not edit.
  const drafts = rules.map((rule) => v.parse(RuleDraftSchema, rule));
  return `${JSON.stringify({ format: FILE_FORMAT, version: FILE_VERSION, rules: drafts }, null, 2)}\n`;
}

function readEntries(text: string): unknown[] {
  // `trim` also removes a byte order mark.
  const file = parseJson(text.trim());
  if (file === undefined) {
    throw new RuleFileError("This file isn't valid JSON. It may be incomplete or another type.");
  }
  if (!v.is(HeaderSchema, file)) throw new RuleFileError("This isn't a Linkhusk rules file.");
  if (file.version > FILE_VERSION) {
    throw new RuleFileError('This file is from a newer version of Linkhusk. Update the app first.');
  }
  if (!Array.isArray(file.rules)) throw new RuleFileError('This file has no list of rules.');
  if (file.rules.length > MAX_RULE_COUNT) {
    throw new RuleFileError(`This file has more than ${formatCount(MAX_RULE_COUNT, 'rule')}.`);
  }
  return file.rules;
}

/** Returns the draft, or the reason for skipping `entry`. */
function parseEntry(entry: unknown): RuleDraft | string {
  const result = v.safeParse(RuleDraftSchema, entry);
  if (result.success) return getFirstError(validateDraft(result.output)) ?? result.output;
  const field = v.getDotPath(result.issues[0]);
  return field ? `"${field}" is missing or invalid` : 'Not a rule';
}

function getEntryLabel(entry: unknown, index: number): string {
  const hasName = v.is(v.object({ name: v.pipe(v.string(), v.nonEmpty()) }), entry);
  return `Rule ${index + 1}${hasName ? ` (${entry.name.slice(0, MAX_NAME_LENGTH)})` : ''}`;
}

/** Throws a `RuleFileError` unless `text` is an export that this version can read. */
export function parseRuleFile(text: string): RuleFileContent {
  const content: RuleFileContent = { drafts: [], skippedEntries: [] };
  readEntries(text).forEach((entry, index) => {
    const result = parseEntry(entry);
    if (typeof result !== 'string') content.drafts.push(result);
    else content.skippedEntries.push({ label: getEntryLabel(entry, index), reason: result });
  });
  return content;
}
