import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as v from 'valibot';
import { parse } from 'yaml';

import { GLOBAL_SITE, RULE_KINDS } from '../../src/lib/rules/builtInRule';
import type { BuiltInRule } from '../../src/lib/rules/builtInRule';
import { compileEntry } from './compileEntry';
import type { UnorderedRule } from './compileEntry';
import { EntrySchema } from './entrySchema';

export interface Catalog {
  rules: BuiltInRule[];
  errors: string[];
}

/** Site rules, global rules, then keep-lists, so a key is removed by the rule that names it. */
function getScopeRank(rule: UnorderedRule): number {
  if (rule.keepParams) return 2;
  return rule.site === GLOBAL_SITE ? 1 : 0;
}

/** By kind, then by scope. The sort is stable, so source order breaks ties. */
function compareRules(left: UnorderedRule, right: UnorderedRule): number {
  return (
    RULE_KINDS.indexOf(left.kind) - RULE_KINDS.indexOf(right.kind) ||
    getScopeRank(left) - getScopeRank(right)
  );
}

function describeError(error: unknown): string {
  return v.isValiError(error) ? v.summarize(error.issues) : String(error);
}

/** Compiles every YAML file of `sourceDirectory`. Invalid entries are reported in `errors`. */
export function loadCatalog(sourceDirectory: string): Catalog {
  const rules: UnorderedRule[] = [];
  const errors: string[] = [];
  const fileNames = readdirSync(sourceDirectory).filter((name) => name.endsWith('.yaml'));

  for (const fileName of fileNames.sort()) {
    const source = readFileSync(join(sourceDirectory, fileName), 'utf8');
    const entries: Record<string, unknown> = parse(source);
    for (const [id, entry] of Object.entries(entries)) {
      try {
        rules.push(compileEntry(id, v.parse(EntrySchema, entry)));
      } catch (error) {
        errors.push(`${fileName}: ${id}: ${describeError(error)}`);
      }
    }
  }
  return { rules: rules.sort(compareRules).map((rule, order) => ({ ...rule, order })), errors };
}
