import { canonicalizeCase, getCharacterPredicate } from './characters';
import { getEndRegister, getStartRegister, UNSET } from './instructions';
import type {
  BackreferenceInstruction,
  BoundaryInstruction,
  Instruction,
  LookaroundInstruction,
  Memo,
  RepeatInstruction,
} from './instructions';

/** A step is one instruction or one compared character: about 0.3 µs without a JIT. */
const STEPS_PER_DEADLINE_CHECK = 1024;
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
        case 'save':
          this.setRegister(instruction.register, position);
          break;
        case 'split':
          isMatch = !instruction.memo || this.recordVisit(instruction.memo, position);
          if (isMatch) choices.push(this.createChoice(instruction.fallback, position));
          break;
        case 'repeat':
          // Backtracking then resumes at the longest end.
          this.pushRepeatEnds(instruction, position, choices);
          isMatch = false;
          break;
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

  private createChoice(instruction: Instruction, position: number): Choice {
    return { instruction, position, lastPosition: position, undoLogLength: this.undoLog.length };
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

  private allocateMemo({ index }: Memo): Uint8Array {
    this.stepCount += MEMO_RESET_STEP_COUNT;
    return (this.memos[index] = new Uint8Array(this.input.length + 1));
  }

  /** Returns false if `position` was visited before. */
  private recordVisit(memo: Memo, position: number): boolean {
    // An iteration that is still empty has to consume a character, so its outcome can differ.
    const register = memo.iterationRegister;
    if (register !== null && this.registers[register] === position) return true;
    const visits = this.memos[memo.index] ?? this.allocateMemo(memo);
    if (visits[position] === 1) return false;
    visits[position] = 1;
    return true;
  }

  /** Pushes the untried ends of the repeat, shortest first. Adjacent ends share one choice. */
  private pushRepeatEnds(instruction: RepeatInstruction, start: number, choices: Choice[]): void {
    const { input } = this;
    const { predicate, nextPredicate, direction, min, max, memo, next } = instruction;
    const maxCount = Math.min(max, direction === 1 ? input.length - start : start);
    const characterOffset = direction === 1 ? 0 : -1;
    let choice: Choice | undefined;
    let count = 0;
    for (let end = start; ; end += direction, count += 1) {
      // Outside the input, any character code will do: `next` checks the bounds.
      const charCode = input.charCodeAt(end + characterOffset) || 0;
      const isUntried = count >= min && (!memo || this.recordVisit(memo, end));
      if (isUntried && (!nextPredicate || nextPredicate(charCode))) {
        if (choice?.position === end - direction) choice.position = end;
        else choices.push((choice = this.createChoice(next, end)));
      }
      // The unbounded scan that recorded this end also recorded every longer one.
      if (!isUntried && count >= min && max === Infinity) break;
      if (count === maxCount || !predicate(charCode)) break;
    }
    this.stepCount += count;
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
