import { RegExpParser, RegExpSyntaxError } from '@eslint-community/regexpp';
import type { AST } from '@eslint-community/regexpp';

/** The parser and the compiler recurse once per level of nesting. */
export const MAX_GROUP_DEPTH = 50;

const ESCAPE_PATTERN = /\\[^]/g;
const CHARACTER_CLASS_PATTERN = /\[[^\]]*\]?/g;
const INLINE_MODIFIER_PATTERN = /\(\?[a-z-]+[:)]/;

const parser = new RegExpParser({ ecmaVersion: 2024 });

/** Without the `u` flag, these escapes are valid but match their own text. */
function rejectUnicodeEscapes(pattern: string): void {
  for (const [escape] of pattern.matchAll(/\\[^]\{?/g)) {
    if (escape === '\\p{' || escape === '\\P{') {
      throw new Error('Unicode property escapes (\\p{…}) are not supported');
    }
    if (escape === '\\u{') throw new Error('Code point escapes (\\u{…}) are not supported');
  }
}

function rejectUnsupportedGroups(pattern: string): void {
  const groupSyntax = pattern.replace(ESCAPE_PATTERN, '.').replace(CHARACTER_CLASS_PATTERN, '.');
  if (INLINE_MODIFIER_PATTERN.test(groupSyntax)) {
    throw new Error('Inline modifiers such as (?i) are not supported');
  }
  let depth = 0;
  for (const parenthesis of groupSyntax.match(/[()]/g) ?? []) {
    depth += parenthesis === '(' ? 1 : -1;
    if (depth > MAX_GROUP_DEPTH) {
      throw new Error(`Groups are nested more than ${MAX_GROUP_DEPTH} levels deep`);
    }
  }
}

/** The parser's messages have the form `Invalid regular expression: /<pattern>/: <reason>`. */
function getReason({ message }: RegExpSyntaxError): string {
  const reason = message.slice(message.lastIndexOf(': ') + ': '.length);
  return reason.charAt(0).toUpperCase() + reason.slice(1);
}

/** Parses `pattern` as `new RegExp(pattern)` does. Throws an error whose message is for the user. */
export function parsePattern(pattern: string): AST.Pattern {
  rejectUnicodeEscapes(pattern);
  rejectUnsupportedGroups(pattern);
  try {
    return parser.parsePattern(pattern, 0, pattern.length, { unicode: false });
  } catch (error) {
    throw error instanceof RegExpSyntaxError ? new Error(getReason(error)) : error;
  }
}
