// Generates assets/rules.json from catalog/*.yaml. With --check, fails if the file is stale.
import { readFileSync, writeFileSync } from 'node:fs';

import { GLOBAL_SITE, RULE_KINDS } from '../src/lib/rules/builtInRule';
import type { BuiltInRule } from '../src/lib/rules/builtInRule';
import { loadCatalog } from './catalog/loadCatalog';
import { validateRules } from './catalog/validateRules';

const SOURCE_DIRECTORY = 'catalog';
const OUTPUT_PATH = 'assets/rules.json';

function exitWithErrors(errors: string[]): never {
  console.error(errors.join('\n'));
  process.exit(1);
}

function formatCounts(rules: BuiltInRule[]): string {
  const sites = new Set(rules.map((rule) => rule.site).filter((site) => site !== GLOBAL_SITE));
  const kindCounts = RULE_KINDS.map(
    (kind) => `${rules.filter((rule) => rule.kind === kind).length} ${kind}`,
  );
  return `${rules.length} rules over ${sites.size} sites: ${kindCounts.join(', ')}`;
}

const catalog = loadCatalog(SOURCE_DIRECTORY);
const errors = [...catalog.errors, ...validateRules(catalog.rules)];
if (errors.length > 0) exitWithErrors(errors);

// One rule per line keeps diffs readable.
const json = `[\n${catalog.rules.map((rule) => JSON.stringify(rule)).join(',\n')}\n]\n`;
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, json);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== json) {
  exitWithErrors([`${OUTPUT_PATH} is stale. Run "npm run rules:build".`]);
}
console.log(formatCounts(catalog.rules));
