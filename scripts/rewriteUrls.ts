// Reads one URL per line from standard input and writes one result per line to standard output.
import { createInterface } from 'node:readline';

import { rewriteUrl } from '../src/lib/engine/rewriteUrl';
import { BUILT_IN_RULES } from '../src/lib/rules/builtInRules';
import { createBuiltInRuleSet } from '../src/lib/rules/builtInRuleSet';

const ruleSet = createBuiltInRuleSet(BUILT_IN_RULES);

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  process.stdout.write(`${rewriteUrl(line.trim(), ruleSet)?.result ?? line}\n`);
});
