import type { AST } from '@eslint-community/regexpp';

/** A node that matches exactly one UTF-16 code unit. */
export type CharacterNode =
  AST.Character | AST.CharacterClass | AST.CharacterSet | AST.ExpressionCharacterClass;

export type CharacterPredicate = (charCode: number) => boolean;

const predicatesBySource = new Map<string, CharacterPredicate>();

export function isCharacterNode(node: AST.Node): node is CharacterNode {
  return node.type.includes('Character');
}

/** Returns a pattern for `node` that does not depend on its context, as `\1` and `{` do. */
export function getCharacterSource(node: CharacterNode): string {
  return node.type === 'Character' ? `\\u${node.value.toString(16).padStart(4, '0')}` : node.raw;
}

/** Native `RegExp` decides class membership and case folding, once per character code. */
export function getCharacterPredicate(source: string, flags: string): CharacterPredicate {
  const cacheKey = `${flags}/${source}`;
  let predicate = predicatesBySource.get(cacheKey);
  if (!predicate) {
    const regex = new RegExp(source, flags);
    const results: boolean[] = [];
    predicate = (charCode) => (results[charCode] ??= regex.test(String.fromCharCode(charCode)));
    predicatesBySource.set(cacheKey, predicate);
  }
  return predicate;
}

/** The Canonicalize operation of ECMAScript, for the `i` flag without the `u` flag. */
export function canonicalizeCase(character: string): string {
  const upperCase = character.toUpperCase();
  const isFoldedToAscii = character >= '\x80' && upperCase < '\x80';
  return upperCase.length > 1 || isFoldedToAscii ? character : upperCase;
}
