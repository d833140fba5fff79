import * as v from 'valibot';

import { formatNumber } from '../../utils/text';
import { CUSTOM_RULE_ACTIONS } from '../engine/types';
import type { CompiledRegex } from '../regex/compileRegex';
import { getCompiledRegex } from '../regex/regexCache';
import { findUnknownGroupReference } from '../regex/template';

export const MAX_NAME_LENGTH = 60;
const MAX_FIELD_LENGTH = 2000;

/** The types of the fields that the user edits. `validateDraft` checks their values. */
export const RuleDraftSchema = v.object({
  name: v.string(),
  pattern: v.string(),
  caseInsensitive: v.boolean(),
  action: v.picklist(CUSTOM_RULE_ACTIONS),
  template: v.nullable(v.string()),
  params: v.array(v.string()),
  unwrapParam: v.nullable(v.string()),
  enabled: v.boolean(),
});

export type RuleDraft = v.InferOutput<typeof RuleDraftSchema>;

/** `argument` is the template, parameter list or parameter name, depending on the action. */
export type DraftErrors = Partial<Record<'name' | 'pattern' | 'argument', string>>;

export const EMPTY_DRAFT: RuleDraft = {
  name: '',
  pattern: '',
  caseInsensitive: true,
  action: 'replace',
  template: '',
  params: [],
  unwrapParam: null,
  enabled: true,
};

function describeLimit(maxLength: number): string {
  return `Use ${formatNumber(maxLength)} characters or fewer`;
}

/** Returns the compiled pattern, or the message that says why it is invalid. */
export function compileDraftPattern(
  draft: Pick<RuleDraft, 'pattern' | 'caseInsensitive'>,
): CompiledRegex | string {
  if (draft.pattern === '') return 'Enter a pattern';
  if (draft.pattern.length > MAX_FIELD_LENGTH) return describeLimit(MAX_FIELD_LENGTH);
  try {
    return getCompiledRegex(draft.pattern, draft.caseInsensitive);
  } catch (error) {
    return `Invalid expression: ${(error as Error).message}`;
  }
}

function validateName(name: string): string | undefined {
  if (name.trim() === '') return 'Give the rule a name';
  return name.length > MAX_NAME_LENGTH ? describeLimit(MAX_NAME_LENGTH) : undefined;
}

function validateArgument(draft: RuleDraft, regex: CompiledRegex | null): string | undefined {
  const values = [draft.template, draft.params.join(','), draft.unwrapParam];
  if (values.some((value) => value !== null && value.length > MAX_FIELD_LENGTH)) {
    return describeLimit(MAX_FIELD_LENGTH);
  }
  switch (draft.action) {
    case 'replace': {
      if (draft.template === null) return 'Enter a replacement';
      const reference = regex && findUnknownGroupReference(draft.template, regex);
      return reference ? `The pattern has no group ${reference}` : undefined;
    }
    case 'removeParams':
      if (draft.params.some((key) => key.includes('='))) return 'Enter names only, without "="';
      return draft.params.length === 0 ? 'Enter at least one parameter' : undefined;
    case 'unwrap':
      return draft.unwrapParam ? undefined : 'Enter the parameter that holds the link';
  }
}

/** The one definition of a valid rule, for the editor, imports and stored data. */
export function validateDraft(draft: RuleDraft): DraftErrors {
  const regex = compileDraftPattern(draft);
  const isPatternInvalid = typeof regex === 'string';
  return {
    name: validateName(draft.name),
    pattern: isPatternInvalid ? regex : undefined,
    argument: validateArgument(draft, isPatternInvalid ? null : regex),
  };
}

export function getFirstError(errors: DraftErrors): string | undefined {
  return errors.name ?? errors.pattern ?? errors.argument;
}
