import type { AST } from '@eslint-community/regexpp';

import { getCharacterSource, isCharacterNode } from './characters';

type PatternNode = AST.Pattern | AST.Element;

/** Bounds the native search for the required literal, which cannot be interrupted. */
const MAX_LITERAL_LENGTH = 16;

function isGroup(node: PatternNode): node is AST.Pattern | AST.Group | AST.CapturingGroup {
  return node.type === 'Pattern' || node.type === 'Group' || node.type === 'CapturingGroup';
}

/** Returns the capturing groups in `node`, itself included, in the order of their numbers. */
export function listCapturingGroups(node: PatternNode): AST.CapturingGroup[] {
  if (node.type === 'Quantifier') return listCapturingGroups(node.element);
  if (!('alternatives' in node)) return [];
  const groups = node.alternatives.flatMap(({ elements }) => elements.flatMap(listCapturingGroups));
  return node.type === 'CapturingGroup' ? [node, ...groups] : groups;
}

export function hasBackreference(groups: AST.CapturingGroup[]): boolean {
  return groups.some((group) => group.references.length > 0);
}

export function canMatchEmpty(node: PatternNode): boolean {
  if (node.type === 'Quantifier') return node.min === 0 || canMatchEmpty(node.element);
  if (isGroup(node)) return node.alternatives.some(({ elements }) => elements.every(canMatchEmpty));
  return !isCharacterNode(node);
}

export function isAnchoredAtStart(node: PatternNode): boolean {
  if (!isGroup(node)) return node.type === 'Assertion' && node.kind === 'start';
  return node.alternatives.every(({ elements: [first] }) => first && isAnchoredAtStart(first));
}

/** Returns patterns that cover the first character of every non-empty match of `node`. */
export function listFirstCharacters(node: PatternNode): string[] {
  if (isCharacterNode(node)) return [getCharacterSource(node)];
  if (node.type === 'Quantifier') return listFirstCharacters(node.element);
  if (node.type === 'Backreference') return ['[^]'];
  if (node.type === 'Assertion') return [];
  return node.alternatives.flatMap(({ elements }) => {
    const requiredIndex = elements.findIndex((element) => !canMatchEmpty(element));
    const prefix = requiredIndex === -1 ? elements : elements.slice(0, requiredIndex + 1);
    return prefix.flatMap(listFirstCharacters);
  });
}

/** Returns the sequence that `node` matches, with groups of a single alternative inlined. */
function flattenSequence(node: PatternNode): PatternNode[] {
  if (!isGroup(node) || node.alternatives.length > 1) return [node];
  return node.alternatives.flatMap(({ elements }) => elements.flatMap(flattenSequence));
}

/**
 * Returns a pattern for the longest literal that every match contains, or an empty string.
 * For `^https?://(www\.)?shop\.example/`, that is `shop\.example/`.
 */
export function findRequiredLiteral(pattern: AST.Pattern): string {
  let longestLiteral: AST.Character[] = [];
  let literal: AST.Character[] = [];
  for (const node of flattenSequence(pattern)) {
    if (node.type === 'Character') literal.push(node);
    else literal = [];
    if (literal.length > longestLiteral.length) longestLiteral = literal;
  }
  return longestLiteral.slice(0, MAX_LITERAL_LENGTH).map(getCharacterSource).join('');
}

/** Returns the repeated character if `pattern` starts with an unbounded repeat such as `(.*)`. */
export function findLeadingRepeat(pattern: AST.Pattern): string | null {
  const [node] = flattenSequence(pattern);
  if (node?.type !== 'Quantifier' || node.max !== Infinity) return null;
  return isCharacterNode(node.element) ? getCharacterSource(node.element) : null;
}
