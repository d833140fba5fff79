import type { CompiledRegex } from './compileRegex';
import type { RegexMatch } from './execRegex';

const REFERENCE_PATTERN = /\$(?:[$&`']|\d\d?|<[^>]*>)/g;
/** To a pattern without named groups, `$<` is plain text. */
const UNNAMED_REFERENCE_PATTERN = /\$(?:[$&`']|\d\d?)/g;

/**
 * Resolves `$n` or `$nn`, or returns null if there is no such group. With fewer than 12 groups,
 * `$12` is group 1 followed by the text `2`.
 */
function resolveNumberedReference(
  reference: string,
  groupCount: number,
): { groupIndex: number; suffix: string } | null {
  const length = Number(reference.slice(1)) > groupCount ? '$n'.length : reference.length;
  const groupIndex = Number(reference.slice(1, length));
  if (groupIndex < 1 || groupIndex > groupCount) return null;
  return { groupIndex, suffix: reference.slice(length) };
}

/** Replaces `match` in `input` as `String.prototype.replace` does with a replacement string. */
export function replaceMatch(input: string, match: RegexMatch, template: string): string {
  const matchedText = match.captures[0] ?? '';
  const prefix = input.slice(0, match.index);
  const suffix = input.slice(match.index + matchedText.length);

  function expandReference(reference: string): string {
    if (reference === '$$') return '$';
    if (reference === '$&') return matchedText;
    if (reference === '$`') return prefix;
    if (reference === "$'") return suffix;
    if (reference.startsWith('$<')) return match.groups?.[reference.slice(2, -1)] ?? '';
    const group = resolveNumberedReference(reference, match.captures.length - 1);
    return group ? (match.captures[group.groupIndex] ?? '') + group.suffix : reference;
  }

  const referencePattern = match.groups ? REFERENCE_PATTERN : UNNAMED_REFERENCE_PATTERN;
  return prefix + template.replace(referencePattern, expandReference) + suffix;
}

/** Returns the first reference in `template`, such as `$3` or `$<id>`, that `regex` lacks. */
export function findUnknownGroupReference(template: string, regex: CompiledRegex): string | null {
  function isUnknown(reference: string): boolean {
    if (reference.startsWith('$<')) return !regex.groupNames.includes(reference.slice(2, -1));
    return /\d/.test(reference) && !resolveNumberedReference(reference, regex.groupCount);
  }
  return template.match(REFERENCE_PATTERN)?.find(isUnknown) ?? null;
}
