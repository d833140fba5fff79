import { compileRegex } from './compileRegex';
import type { CompiledRegex } from './compileRegex';

/** Room for every saved rule. The editor adds an entry for each keystroke in a pattern. */
const MAX_ENTRY_COUNT = 2000;

const regexesByKey = new Map<string, CompiledRegex>();

/** `compileRegex`, memoized so that validation and the engine compile a pattern once. */
export function getCompiledRegex(pattern: string, ignoreCase: boolean): CompiledRegex {
  const key = `${ignoreCase}/${pattern}`;
  let regex = regexesByKey.get(key);
  if (!regex) {
    regex = compileRegex(pattern, ignoreCase);
    if (regexesByKey.size >= MAX_ENTRY_COUNT) regexesByKey.clear();
    regexesByKey.set(key, regex);
  }
  return regex;
}
