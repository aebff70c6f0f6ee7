import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { completeMarks, keyOf, keypadFor, parseTenths, pressKey, selectSlot } from './keypad';

/** `<` is Backspace, and a letter taps a slot: a is the first. */
function type(keys, start = keypadFor(3)) {
  return [...keys].reduce((keypad, character) => {
    if (/[a-g]/.test(character)) return selectSlot(keypad, character.charCodeAt(0) - 97);
    return pressKey(keypad, character === '<' ? 'backspace' : keyOf(character));
  }, start);
}

const _ = null;

for (const [keys, marks, cursor, typed = ''] of [
  ['75', [75, _, _], 1],
  ['7.5', [75, _, _], 1],
  ['8,5', [85, _, _], 1],
  ['7..5', [75, _, _], 1],
  ['80', [80, _, _], 1],
  ['00', [0, _, _], 1],
  ['.5', [5, _, _], 1],
  ['7', [_, _, _], 0, '7'],
  ['7.', [_, _, _], 0, '7.'],
  ['8 9 7.5 ', [80, 90, 75], 3],
  ['10', [100, _, _], 1],
  ['1075', [100, 75, _], 2],
  ['10075', [100, 75, _], 2],
  ['10.075', [100, 75, _], 2],
  ['10005', [100, 5, _], 2],
  ['10 05', [100, 5, _], 2],
  ['101010.0', [100, 100, 100], 3],
  ['1.0', [10, _, _], 1],
  ['11', [11, _, _], 1],
  ['<', [_, _, _], 0],
  ['75<', [_, _, _], 0, '7'],
  ['75<6', [76, _, _], 1],
  ['7580<<<<', [_, _, _], 0],
  ['758090<', [75, 80, _], 2, '9'],
  ['10<', [_, _, _], 0, '1'],
  ['15<0', [100, _, _], 1],
  ['1.<0', [100, _, _], 1],
  ['758090b65', [75, 65, 90], 2],
  ['758090b<', [75, _, 90], 1, '8'],
  ['758090a10<', [_, 80, 90], 0, '1'],
  ['7c', [70, _, _], 2],
  ['c90', [_, _, 90], 0],
  ['10b05', [100, 5, _], 2],
]) {
  test(`keys "${keys}" give ${JSON.stringify(marks)}`, () => {
    const keypad = type(keys);
    assert.deepEqual(
      [keypad.marks, keypad.cursor, keypad.typed, keypad.refusal],
      [marks, cursor, typed, null],
    );
  });
}

test('10.5 is refused and leaves no mark behind', () => {
  const keypad = type('7510.5');
  assert.deepEqual([keypad.marks, keypad.cursor], [[75, _, _], 1]);
  assert.equal(keypad.refusal, 'A mark is at most 10.0.');
  assert.equal(type('9', keypad).refusal, null);
});

test('a digit after the last mark is refused and changes nothing', () => {
  const keypad = type('7580855');
  assert.deepEqual(keypad.marks, [75, 80, 85]);
  assert.equal(keypad.refusal, 'Tap a mark to change it.');
});

test('the marks are complete only when every slot is, and 0.0 is a mark', () => {
  assert.equal(completeMarks(type('75808')), null);
  assert.equal(completeMarks(type('758090a6')), null);
  assert.deepEqual(completeMarks(type('000000')), [0, 0, 0]);
});

test('a keypad opens on the first empty slot of a jury that has grown', () => {
  const { marks, cursor } = keypadFor(4, [75, 80, 85]);
  assert.deepEqual([marks, cursor], [[75, 80, 85, _], 3]);
});

test('any marks typed as they are written come out as written', () => {
  const mark = fc.tuple(fc.integer({ min: 0, max: 100 }), fc.constantFrom('.', ',', ''));
  const written = ([tenths, point]) => (tenths / 10).toFixed(1).replace('.', tenths === 10 ? '.' : point);
  fc.assert(
    fc.property(fc.array(mark, { minLength: 3, maxLength: 7 }), (jury) => {
      const keypad = type(jury.map(written).join(''), keypadFor(jury.length));
      assert.deepEqual(
        completeMarks(keypad),
        jury.map(([tenths]) => tenths),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('no run of keys gives a mark outside 0.0 to 10.0, and Backspace empties a keypad', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'001157.< abc'), maxLength: 30 }), (keys) => {
      const keypad = type(keys);
      assert.equal(keypad.marks.length, 3);
      assert.ok(
        keypad.marks.every((mark) => mark === null || (Number.isInteger(mark) && mark >= 0 && mark <= 100)),
      );
      assert.deepEqual(type('c<<<<<<', keypad), keypadFor(3));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('typed points are read exactly, or not at all', () => {
  assert.deepEqual(['1.5', ' 1,5 ', '2', '2.', ',5', '0'].map(parseTenths), [15, 15, 20, 20, 5, 0]);
  assert.deepEqual(['', '.', '8.55', '-1', '1e1', '1 5'].map(parseTenths), [_, _, _, _, _, _]);
});
