import { getLocalDay } from '../../utils/dates';
import type { FileService } from '../services';
import { describeSaveError } from './customRule';
import type { CustomRuleStore } from './customRuleStore';
import { MAX_FILE_BYTES, parseRuleFile, RuleFileError, serializeRules } from './ruleFile';
import type { RuleFileContent, SkippedEntry } from './ruleFile';

export type ImportOutcome =
  | { status: 'imported'; importedCount: number; skippedEntries: SkippedEntry[] }
  | { status: 'refused'; message: string }
  | { status: 'cancelled' };

export function exportRules(files: FileService, rules: CustomRuleStore): Promise<void> {
  const fileName = `linkhusk-rules-${getLocalDay(new Date())}.json`;
  return files.shareFile(fileName, serializeRules(rules.value));
}

async function pickRuleFile(files: FileService): Promise<RuleFileContent | null> {
  const file = await files.pickFile();
  if (!file) return null;
  if (file.sizeInBytes > MAX_FILE_BYTES) {
    throw new RuleFileError(`This file is larger than ${MAX_FILE_BYTES / 1_000_000} MB.`);
  }
  return parseRuleFile(await file.readText());
}

/** Appends the valid rules of a picked file, disabled. A refused file changes nothing. */
export async function importRules(
  files: FileService,
  rules: CustomRuleStore,
): Promise<ImportOutcome> {
  let content: RuleFileContent | null;
  try {
    content = await pickRuleFile(files);
  } catch (error) {
    const message = error instanceof RuleFileError ? error.message : "This file couldn't be read.";
    return { status: 'refused', message };
  }
  if (!content) return { status: 'cancelled' };

  const { drafts, skippedEntries } = content;
  try {
    await rules.append(drafts.map((draft) => ({ ...draft, enabled: false })));
  } catch (error) {
    return { status: 'refused', message: describeSaveError(error) };
  }
  return { status: 'imported', importedCount: drafts.length, skippedEntries };
}
