import { canonicalizeCase, getCharacterPredicate } from './characters';
import { getEndRegister, getStartRegister, UNSET } from './instructions';
import type {
  BackreferenceInstruction,
  BoundaryInstruction,
  Instruction,
  LookaroundInstruction,
  MemoInstruction,
  RepeatInstruction,
} from './instructions';

/** A step is one instruction or one compared character: about 0.1 µs without a JIT. */
const STEPS_PER_DEADLINE_CHECK = 2048;
/** Allocating or clearing a memo costs as much as this many steps. */
const MEMO_RESET_STEP_COUNT = 32;

const isWordCharacter = getCharacterPredicate('\\w', '');

/** Resumes at `instruction`, once for each position from `position` to `lastPosition`. */
interface Choice {
  instruction: Instruction;
  position: number;
  lastPosition: number;
  undoLogLength: number;
}

/**
 * A backtracking interpreter for one input. Memos record the positions at which each branch point
 * was tried, so `(a+)+$` tries each position once instead of once per way to split the `a`s.
 */
export class Matcher {
  isTimedOut = false;
  private stepCount = 0;
  private readonly registers: number[] = [];
  /** Pairs of a register and its previous value. */
  private readonly undoLog: number[] = [];
  private readonly memos: (Uint8Array | undefined)[] = [];

  constructor(
    private readonly input: string,
    private readonly isExpired: () => boolean,
  ) {}

  getCapture(groupIndex: number): string | undefined {
    const start = this.registers[getStartRegister(groupIndex)] ?? UNSET;
    const end = this.registers[getEndRegister(groupIndex)] ?? UNSET;
    return start === UNSET || end === UNSET ? undefined : this.input.slice(start, end);
  }

  /** Returns false, with the registers unchanged, if `program` does not match at `start`. */
  matchAt(program: Instruction, start: number): boolean {
    const { input, undoLog } = this;
    const initialUndoLogLength = undoLog.length;
    const choices: Choice[] = [];
    let instruction = program;
    let position = start;

    while (++this.stepCount < STEPS_PER_DEADLINE_CHECK || this.checkDeadline()) {
      let isMatch = true;
      switch (instruction.type) {
        case 'character': {
          const index = instruction.direction === 1 ? position : position - 1;
          isMatch =
            index >= 0 && index < input.length && instruction.predicate(input.charCodeAt(index));
          position += instruction.direction;
          break;
        }
        case 'memo':
          isMatch = this.recordVisit(instruction, position);
          break;
        case 'save':
          this.setRegister(instruction.register, position);
          break;
        case 'split':
          choices.push(this.createChoice(instruction.fallback, position, position));
          break;
        case 'repeat': {
          // Every end of the repeat goes into one choice, from which backtracking takes the first.
          const choice = this.scanRepeat(instruction, position);
          if (choice) choices.push(choice);
          isMatch = false;
          break;
        }
        case 'boundary':
          isMatch = this.isAtBoundary(instruction, position) !== instruction.isNegated;
          break;
        case 'clear':
          for (const register of instruction.registers) this.setRegister(register, UNSET);
          this.stepCount += instruction.registers.length;
          break;
        case 'requireProgress':
          isMatch = this.registers[instruction.register] !== position;
          break;
        case 'lookaround':
          isMatch = this.matchLookaround(instruction, position) !== instruction.isNegated;
          break;
        case 'backreference':
          position = this.matchBackreference(instruction, position);
          isMatch = position !== UNSET;
          break;
        case 'accept':
          return true;
      }
      if (isMatch) {
        instruction = instruction.next;
        continue;
      }

      const choice = choices[choices.length - 1];
      if (!choice) break;
      ({ instruction, position } = choice);
      if (undoLog.length > choice.undoLogLength) this.restoreRegisters(choice.undoLogLength);
      if (position === choice.lastPosition) choices.pop();
      else choice.position += position > choice.lastPosition ? -1 : 1;
    }
    this.restoreRegisters(initialUndoLogLength);
    return false;
  }

  /** Returns true if matching may continue. After a timeout, every later step comes back here. */
  private checkDeadline(): boolean {
    this.isTimedOut ||= this.isExpired();
    if (!this.isTimedOut) this.stepCount = 0;
    return !this.isTimedOut;
  }

  private createChoice(instruction: Instruction, position: number, lastPosition: number): Choice {
    return { instruction, position, lastPosition, undoLogLength: this.undoLog.length };
  }

  private setRegister(register: number, value: number): void {
    this.undoLog.push(register, this.registers[register] ?? UNSET);
    this.registers[register] = value;
  }

  private restoreRegisters(undoLogLength: number): void {
    const { registers, undoLog } = this;
    while (undoLog.length > undoLogLength) {
      const value = undoLog.pop() as number;
      registers[undoLog.pop() as number] = value;
    }
  }

  /** Returns false if `position` was visited before. */
  private recordVisit(
    { memoIndex, iterationRegister }: MemoInstruction,
    position: number,
  ): boolean {
    // An iteration that is still empty has to consume a character, so its outcome can differ.
    if (iterationRegister !== null && this.registers[iterationRegister] === position) return true;
    let memo = this.memos[memoIndex];
    if (!memo) {
      memo = this.memos[memoIndex] = new Uint8Array(this.input.length + 1);
      this.stepCount += MEMO_RESET_STEP_COUNT;
    }
    if (memo[position] === 1) return false;
    memo[position] = 1;
    return true;
  }

  private scanRepeat(instruction: RepeatInstruction, start: number): Choice | null {
    const { input } = this;
    const { predicate, direction, min, max, memoIndex } = instruction;
    const memo = memoIndex === null ? undefined : this.memos[memoIndex];
    const maxCount = Math.min(max, direction === 1 ? input.length - start : start);
    const characterOffset = direction === 1 ? 0 : -1;
    let count = 0;
    let end = start;
    // Ends are tried longest first, so a visited end means that every longer one has failed too.
    while (
      count < maxCount &&
      memo?.[end + direction] !== 1 &&
      predicate(input.charCodeAt(end + characterOffset))
    ) {
      count += 1;
      end += direction;
    }
    this.stepCount += count;
    return count < min ? null : this.createChoice(instruction.next, end, start + min * direction);
  }

  private isAtBoundary({ kind }: BoundaryInstruction, position: number): boolean {
    if (kind === 'start') return position === 0;
    if (kind === 'end') return position === this.input.length;
    const isAfterWord = position > 0 && isWordCharacter(this.input.charCodeAt(position - 1));
    const isBeforeWord =
      position < this.input.length && isWordCharacter(this.input.charCodeAt(position));
    return isAfterWord !== isBeforeWord;
  }

  private matchLookaround(instruction: LookaroundInstruction, position: number): boolean {
    if (!this.matchAt(instruction.body, position)) return false;
    // The visits on the path to this match were not failures.
    for (let index = instruction.memoStart; index < instruction.memoEnd; index += 1) {
      this.memos[index]?.fill(0);
      this.stepCount += MEMO_RESET_STEP_COUNT;
    }
    return true;
  }

  /** Returns the position after the repeated text, or `UNSET` if the text differs. */
  private matchBackreference(instruction: BackreferenceInstruction, position: number): number {
    const capture = this.getCapture(instruction.groupIndex) ?? '';
    const end = position + capture.length * instruction.direction;
    if (end < 0 || end > this.input.length) return UNSET;
    const start = Math.min(position, end);
    for (let index = 0; index < capture.length; index += 1) {
      this.stepCount += 1;
      const expected = capture.charAt(index);
      const actual = this.input.charAt(start + index);
      const isEqual =
        actual === expected ||
        (instruction.ignoreCase && canonicalizeCase(actual) === canonicalizeCase(expected));
      if (!isEqual) return UNSET;
    }
    return end;
  }
}
