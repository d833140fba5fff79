import type { CompiledRegex } from './compileRegex';
import { Matcher } from './matcher';

export const TIMED_OUT = 'timedOut';

export interface RegexMatch {
  index: number;
  /** Indexed by group number. `captures[0]` is the whole match. */
  captures: (string | undefined)[];
  /** Undefined if the pattern has no named group. */
  groups: Record<string, string | undefined> | undefined;
}

function createMatch(regex: CompiledRegex, matcher: Matcher, index: number): RegexMatch {
  const captures = Array.from({ length: regex.groupCount + 1 }, (_, groupIndex) =>
    matcher.getCapture(groupIndex),
  );
  if (regex.groupNames.length === 0) return { index, captures, groups: undefined };
  // Without a prototype, a name such as `constructor` finds only a group.
  const groups: Record<string, string | undefined> = Object.create(null);
  for (const [name, groupIndex] of regex.groupIndexesByName) groups[name] = captures[groupIndex];
  return { index, captures, groups };
}

/** Returns the first match as `RegExp.prototype.exec` does, unless `isExpired` returns true first. */
export function execRegex(
  regex: CompiledRegex,
  input: string,
  isExpired: () => boolean,
): RegexMatch | null | typeof TIMED_OUT {
  if (!regex.requiredLiteral.test(input)) return null;

  const { program, firstCharacterPredicate, leadingRepeatPredicate } = regex;
  const matcher = new Matcher(input, isExpired);
  const minLength = firstCharacterPredicate ? 1 : 0;
  const lastIndex = regex.isAnchoredAtStart ? 0 : input.length - minLength;
  for (let index = 0; index <= lastIndex; index += 1) {
    if (firstCharacterPredicate && !firstCharacterPredicate(input.charCodeAt(index))) continue;
    if (matcher.matchAt(program, index)) return createMatch(regex, matcher, index);
    if (matcher.isTimedOut) return TIMED_OUT;
    while (index < lastIndex && leadingRepeatPredicate?.(input.charCodeAt(index))) index += 1;
  }
  return null;
}
