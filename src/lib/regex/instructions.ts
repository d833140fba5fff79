import type { CharacterPredicate } from './characters';

/** The change of position per consumed character. A lookbehind matches backward. */
export type Direction = 1 | -1;

/** The value of a register that holds no position. */
export const UNSET = -1;

/** Identifies the set of positions at which a branch point was tried. */
export interface Memo {
  index: number;
  /** The register that holds the start of the innermost iteration that must not be empty. */
  iterationRegister: number | null;
}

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
  /** Records the ends that were tried. Null if the pattern cannot be memoized. */
  memo: Memo | null;
  /** Tests the first character that `next` consumes, if that is known, to skip ends early. */
  nextPredicate: CharacterPredicate | null;
  next: Instruction;
}

/** Tries `next`, then `fallback`. Fails at a position in `memo`, where both failed before. */
export interface SplitInstruction {
  type: 'split';
  memo: Memo | null;
  fallback: Instruction;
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
