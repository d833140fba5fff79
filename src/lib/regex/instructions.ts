import type { CharacterPredicate } from './characters';

/** The change of position per consumed character. A lookbehind matches backward. */
export type Direction = 1 | -1;

/** The value of a register that holds no position. */
export const UNSET = -1;

/** Consumes one character. */
interface CharacterInstruction {
  type: 'character';
  predicate: CharacterPredicate;
  direction: Direction;
  next: Instruction;
}

/** A greedy quantifier on one character, such as `[^&]*`. Tries `next` at each end, longest first. */
export interface RepeatInstruction {
  type: 'repeat';
  predicate: CharacterPredicate;
  direction: Direction;
  min: number;
  max: number;
  /** The memo of `next` if the quantifier is unbounded, otherwise null. */
  memoIndex: number | null;
  next: Instruction;
}

/** Tries `next`, then `fallback`. */
export interface SplitInstruction {
  type: 'split';
  next: Instruction;
  fallback: Instruction;
}

/** Fails if it has run at the current position before, because that attempt failed. */
export interface MemoInstruction {
  type: 'memo';
  memoIndex: number;
  /** The register that holds the start of the innermost iteration that must not be empty. */
  iterationRegister: number | null;
  next: Instruction;
}

/** `save` stores the position. `requireProgress` fails if the position equals the stored one. */
interface RegisterInstruction {
  type: 'save' | 'requireProgress';
  register: number;
  next: Instruction;
}

/** Unsets the captures of a quantified group at the start of each iteration. */
interface ClearInstruction {
  type: 'clear';
  registers: number[];
  next: Instruction;
}

export interface BoundaryInstruction {
  type: 'boundary';
  kind: 'start' | 'end' | 'word';
  isNegated: boolean;
  next: Instruction;
}

export interface LookaroundInstruction {
  type: 'lookaround';
  body: Instruction;
  isNegated: boolean;
  /** The memos of `body` are those from `memoStart` up to, but not including, `memoEnd`. */
  memoStart: number;
  memoEnd: number;
  next: Instruction;
}

export interface BackreferenceInstruction {
  type: 'backreference';
  groupIndex: number;
  ignoreCase: boolean;
  direction: Direction;
  next: Instruction;
}

export type Instruction =
  | CharacterInstruction
  | RepeatInstruction
  | SplitInstruction
  | MemoInstruction
  | RegisterInstruction
  | ClearInstruction
  | BoundaryInstruction
  | LookaroundInstruction
  | BackreferenceInstruction
  | { type: 'accept' };

export function getStartRegister(groupIndex: number): number {
  return 2 * groupIndex;
}

export function getEndRegister(groupIndex: number): number {
  return 2 * groupIndex + 1;
}
