import * as v from 'valibot';

import { formatCount, getByteLength } from '../../utils/text';
import { getFirstError, RuleDraftSchema, validateDraft } from './ruleDraft';

export const MAX_RULE_COUNT = 1000;
/** Half of the largest value that AsyncStorage can read back on Android. */
export const MAX_RULES_BYTES = 1_000_000;

export const CustomRuleSchema = v.pipe(
  v.object({
    ...RuleDraftSchema.entries,
    id: v.string(),
    position: v.number(),
    /** The rule was disabled for exceeding the regex time limit. */
    isTooSlow: v.boolean(),
    createdAt: v.string(),
    updatedAt: v.string(),
  }),
  v.check((rule) => getFirstError(validateDraft(rule)) === undefined),
);

export type CustomRule = v.InferOutput<typeof CustomRuleSchema>;

/** `message` is written for the user. */
class RuleLimitError extends Error {}

export function assertWithinLimits(rules: CustomRule[]): void {
  if (rules.length > MAX_RULE_COUNT) {
    const limit = formatCount(MAX_RULE_COUNT, 'rule');
    throw new RuleLimitError(`You can keep up to ${limit}. Delete some first.`);
  }
  if (getByteLength(JSON.stringify(rules)) > MAX_RULES_BYTES) {
    const limit = `${MAX_RULES_BYTES / 1_000_000} MB`;
    throw new RuleLimitError(`Your rules can take up to ${limit}. Delete or shorten some first.`);
  }
}

export function describeSaveError(error: unknown): string {
  return error instanceof RuleLimitError
    ? error.message
    : "Couldn't save to this phone's storage. Nothing was changed. Try again.";
}
