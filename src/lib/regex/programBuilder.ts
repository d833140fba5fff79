import type { AST } from '@eslint-community/regexpp';

import { canMatchEmpty, hasBackreference, listCapturingGroups } from './analyzePattern';
import { getCharacterPredicate, getCharacterSource, isCharacterNode } from './characters';
import type { CharacterNode, CharacterPredicate } from './characters';
import { getEndRegister, getStartRegister } from './instructions';
import type { Direction, Instruction, Memo, SplitInstruction } from './instructions';

/** A counted quantifier is compiled to one copy of its element per iteration. */
const MAX_EXPANDED_SIZE = 10_000;

const ACCEPT: Instruction = { type: 'accept' };

interface Scope {
  direction: Direction;
  iterationRegister: number | null;
}

function findFirstPredicate(entry: Instruction): CharacterPredicate | null {
  let instruction = entry;
  while (instruction.type === 'save') instruction = instruction.next;
  return instruction.type === 'character' ? instruction.predicate : null;
}

/** Each `compile` method returns the first instruction of code that matches a node, then `next`. */
export class ProgramBuilder {
  private registerCount: number;
  private memoCount = 0;
  private expandedSize = 0;
  /** With a backreference, the outcome at a position depends on the captures. */
  private readonly canMemoize: boolean;

  constructor(
    private readonly groups: AST.CapturingGroup[],
    private readonly flags: string,
  ) {
    this.registerCount = getEndRegister(groups.length) + 1;
    this.canMemoize = !hasBackreference(groups);
  }

  compilePattern(pattern: AST.Pattern): Instruction {
    return this.compileCapture(0, pattern, { direction: 1, iterationRegister: null }, ACCEPT);
  }

  private compileElement(node: AST.Element, scope: Scope, next: Instruction): Instruction {
    this.addExpandedSize(1);
    const { direction } = scope;
    if (isCharacterNode(node)) {
      return { type: 'character', predicate: this.getPredicate(node), direction, next };
    }
    switch (node.type) {
      case 'Group':
        return this.compileAlternatives(node.alternatives, scope, next);
      case 'CapturingGroup':
        return this.compileCapture(this.getGroupIndex(node), node, scope, next);
      case 'Quantifier':
        return this.compileQuantifier(node, scope, next);
      case 'Assertion':
        return this.compileAssertion(node, next);
      case 'Backreference': {
        // Only duplicate group names are ambiguous, and the parser rejects them.
        const groupIndex = this.getGroupIndex(node.resolved as AST.CapturingGroup);
        const ignoreCase = this.flags.includes('i');
        return { type: 'backreference', groupIndex, ignoreCase, direction, next };
      }
    }
  }

  private compileAlternatives(
    alternatives: AST.Alternative[],
    scope: Scope,
    next: Instruction,
  ): Instruction {
    this.addExpandedSize(alternatives.length - 1);
    const prependElement = (rest: Instruction, element: AST.Element): Instruction =>
      this.compileElement(element, scope, rest);
    return alternatives
      .map(({ elements }) =>
        scope.direction === 1
          ? elements.reduceRight(prependElement, next)
          : elements.reduce(prependElement, next),
      )
      .reduceRight((fallback, branch, index) => {
        const memo = index === 0 ? this.createMemo(scope) : null;
        return { type: 'split', memo, next: branch, fallback };
      });
  }

  private compileCapture(
    groupIndex: number,
    node: AST.Pattern | AST.CapturingGroup,
    scope: Scope,
    next: Instruction,
  ): Instruction {
    const start = getStartRegister(groupIndex);
    const end = getEndRegister(groupIndex);
    const isForward = scope.direction === 1;
    const exit: Instruction = { type: 'save', register: isForward ? end : start, next };
    const body = this.compileAlternatives(node.alternatives, scope, exit);
    return { type: 'save', register: isForward ? start : end, next: body };
  }

  private compileAssertion(node: AST.Assertion, next: Instruction): Instruction {
    const isNegated = 'negate' in node && node.negate;
    if (!('alternatives' in node)) return { type: 'boundary', kind: node.kind, isNegated, next };
    const scope: Scope = { direction: node.kind === 'lookahead' ? 1 : -1, iterationRegister: null };
    const memoStart = this.memoCount;
    const body = this.compileAlternatives(node.alternatives, scope, ACCEPT);
    return { type: 'lookaround', body, isNegated, memoStart, memoEnd: this.memoCount, next };
  }

  private compileQuantifier(node: AST.Quantifier, scope: Scope, next: Instruction): Instruction {
    const { element, min, max, greedy } = node;
    if (greedy && isCharacterNode(element)) {
      return {
        type: 'repeat',
        predicate: this.getPredicate(element),
        direction: scope.direction,
        min,
        max,
        memo: this.createMemo(scope),
        nextPredicate: findFirstPredicate(next),
        next,
      };
    }

    let entry = next;
    const optionalCopyCount = max === Infinity ? 1 : max - min;
    for (let copyCount = 0; copyCount < optionalCopyCount; copyCount += 1) {
      const memo = this.createMemo(scope);
      const split: SplitInstruction = { type: 'split', memo, next, fallback: next };
      const body = this.compileOptionalIteration(element, scope, max === Infinity ? split : entry);
      split[greedy ? 'next' : 'fallback'] = body;
      entry = split;
    }
    for (let copyCount = 0; copyCount < min; copyCount += 1) {
      entry = this.compileIteration(element, scope, entry);
    }
    return entry;
  }

  /** An iteration beyond the quantifier's minimum fails if it is empty. */
  private compileOptionalIteration(
    node: AST.Element,
    scope: Scope,
    next: Instruction,
  ): Instruction {
    if (!canMatchEmpty(node)) return this.compileIteration(node, scope, next);
    const register = this.registerCount++;
    const exit: Instruction = { type: 'requireProgress', register, next };
    const body = this.compileIteration(node, { ...scope, iterationRegister: register }, exit);
    return { type: 'save', register, next: body };
  }

  private compileIteration(node: AST.Element, scope: Scope, next: Instruction): Instruction {
    const body = this.compileElement(node, scope, next);
    const registers = listCapturingGroups(node)
      .map((group) => this.getGroupIndex(group))
      .flatMap((groupIndex) => [getStartRegister(groupIndex), getEndRegister(groupIndex)]);
    return registers.length === 0 ? body : { type: 'clear', registers, next: body };
  }

  private createMemo({ iterationRegister }: Scope): Memo | null {
    return this.canMemoize ? { index: this.memoCount++, iterationRegister } : null;
  }

  private addExpandedSize(size: number): void {
    this.expandedSize += size;
    if (this.expandedSize > MAX_EXPANDED_SIZE) throw new Error('Repetition count is too large');
  }

  private getGroupIndex(group: AST.CapturingGroup): number {
    return this.groups.indexOf(group) + 1;
  }

  private getPredicate(node: CharacterNode): CharacterPredicate {
    return getCharacterPredicate(getCharacterSource(node), this.flags);
  }
}
