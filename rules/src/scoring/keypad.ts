import { LIMITS } from '../limits';

export type Digit = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;
/** `next` closes a whole number: 8 becomes 8.0. */
export type Key = Digit | 'point' | 'backspace' | 'next';

export type Keypad = {
  /** Tenths, one slot per juror. */
  marks: (number | null)[];
  /** The slot that the next digit goes to; past the last one, none. */
  cursor: number;
  /** The start of a mark at the cursor: '', '7' or '7.'. */
  typed: string;
  /** A ten is complete after `1 0`, but the host may go on to type its `0` or `. 0`. */
  ten: { slot: number; point: boolean } | null;
  /** Why the last key was turned down. */
  refusal: string | null;
};

const AT_REST = { typed: '', ten: null, refusal: null };

/** Marks beyond `jurySize` are left out, and missing ones are empty slots. */
export function keypadFor(jurySize: number, given: readonly (number | null)[] = []): Keypad {
  const marks = Array.from({ length: jurySize }, (_, slot) => given[slot] ?? null);
  return { ...AT_REST, marks, cursor: Math.max(0, marks.indexOf(null)) };
}

/** Null until every juror has a mark. */
export function completeMarks({ marks }: Keypad): number[] | null {
  return marks.every((mark) => mark !== null) ? marks : null;
}

/** The key that a character of a hardware keyboard stands for. */
export function keyOf(character: string): Key | undefined {
  if (/^\d$/.test(character)) return Number(character) as Digit;
  if (character === '.' || character === ',') return 'point';
  return character === ' ' ? 'next' : undefined;
}

function withMark({ marks }: Keypad, slot: number, mark: number | null) {
  return marks.map((other, index) => (index === slot ? mark : other));
}

function retype(keypad: Keypad, slot: number, typed: string): Keypad {
  return { ...AT_REST, marks: withMark(keypad, slot, null), cursor: slot, typed };
}

function finishMark(keypad: Keypad, tenths: number): Keypad {
  const marks = withMark(keypad, keypad.cursor, tenths);
  const following = keypad.cursor + 1;
  const skipped = following === marks.length && marks.includes(null);
  return { ...AT_REST, marks, cursor: skipped ? marks.indexOf(null) : following };
}

function finishWhole(keypad: Keypad): Keypad {
  return keypad.typed ? finishMark(keypad, parseInt(keypad.typed) * 10) : { ...keypad, ...AT_REST };
}

function erase(keypad: Keypad): Keypad {
  const { marks, cursor, typed, ten } = keypad;
  if (typed) return retype(keypad, cursor, typed.slice(0, -1));
  const slot = ten?.slot ?? ((marks[cursor] ?? null) === null ? Math.max(0, cursor - 1) : cursor);
  const mark = marks[slot] ?? null;
  return retype(keypad, slot, mark === null ? '' : String(Math.floor(mark / 10)).charAt(0));
}

function type(keypad: Keypad, key: Digit | 'point'): Keypad {
  const { marks, cursor, typed, ten } = keypad;
  if (ten && key === 'point') return { ...keypad, ten: { ...ten, point: true }, refusal: null };
  if (ten && key === 0) return { ...keypad, ...AT_REST };
  // Keeping the 10.0 would pass off a slip as a mark.
  if (ten?.point) return { ...retype(keypad, ten.slot, ''), refusal: 'A mark is at most 10.0.' };
  if (cursor === marks.length) return { ...keypad, ...AT_REST, refusal: 'Tap a mark to change it.' };
  if (key === 'point') return retype(keypad, cursor, `${typed.charAt(0) || 0}.`);
  if (!typed) return retype(keypad, cursor, String(key));
  if (typed === '1' && key === 0) {
    return { ...finishMark(keypad, LIMITS.markTenths), ten: { slot: cursor, point: false } };
  }
  return finishMark(keypad, parseInt(typed) * 10 + key);
}

export function pressKey(keypad: Keypad, key: Key): Keypad {
  if (key === 'backspace') return erase(keypad);
  return key === 'next' ? finishWhole(keypad) : type(keypad, key);
}

/** Moves the cursor. A whole number left behind counts as typed with its `.0`. */
export function selectSlot(keypad: Keypad, slot: number): Keypad {
  return { ...finishWhole(keypad), cursor: Math.min(Math.max(slot, 0), keypad.marks.length - 1) };
}

/** "1.5", "1,5" or "2" as tenths. Null for anything else, such as a second decimal. */
export function parseTenths(text: string): number | null {
  const match = /^(?=.*\d)(\d*)(?:[.,](\d?))?$/.exec(text.trim());
  return match && Number(match[1]) * 10 + Number(match[2] ?? 0);
}
