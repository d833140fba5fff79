import {
  canMatchEmpty,
  findLeadingRepeat,
  findRequiredLiteral,
  hasBackreference,
  isAnchoredAtStart,
  listCapturingGroups,
  listFirstCharacters,
} from './analyzePattern';
import { getCharacterPredicate } from './characters';
import type { CharacterPredicate } from './characters';
import type { Instruction } from './instructions';
import { parsePattern } from './parsePattern';
import { ProgramBuilder } from './programBuilder';

export interface CompiledRegex {
  groupCount: number;
  groupNames: string[];
  /** The group number of each of `groupNames`. */
  groupIndexesByName: Map<string, number>;
  program: Instruction;
  /** Occurs in every input that matches. */
  requiredLiteral: RegExp;
  isAnchoredAtStart: boolean;
  /** Tests the first character of a match. Null if the pattern is anchored or can match empty. */
  firstCharacterPredicate: CharacterPredicate | null;
  /** If a match fails at the start of a run of these characters, it fails in the whole run. */
  leadingRepeatPredicate: CharacterPredicate | null;
}

/**
 * Compiles the equivalent of `new RegExp(pattern, ignoreCase ? 'i' : '')`. Throws an error whose
 * message tells the user why `pattern` is invalid or unsupported.
 */
export function compileRegex(pattern: string, ignoreCase: boolean): CompiledRegex {
  const flags = ignoreCase ? 'i' : '';
  const root = parsePattern(pattern);
  const groups = listCapturingGroups(root);
  const groupIndexesByName = new Map<string, number>();
  groups.forEach(({ name }, index) => {
    if (name !== null) groupIndexesByName.set(name, index + 1);
  });
  const isAnchored = isAnchoredAtStart(root);
  const leadingRepeat = hasBackreference(groups) ? null : findLeadingRepeat(root);
  return {
    groupCount: groups.length,
    groupNames: [...groupIndexesByName.keys()],
    groupIndexesByName,
    program: new ProgramBuilder(groups, flags).compilePattern(root),
    requiredLiteral: new RegExp(findRequiredLiteral(root), flags),
    isAnchoredAtStart: isAnchored,
    firstCharacterPredicate:
      isAnchored || canMatchEmpty(root)
        ? null
        : getCharacterPredicate(listFirstCharacters(root).join('|'), flags),
    leadingRepeatPredicate: leadingRepeat ? getCharacterPredicate(leadingRepeat, flags) : null,
  };
}
