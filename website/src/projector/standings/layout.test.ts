import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { layOut, pagesOf } from './layout';

const WIDE = 2.1;

const linesOf = (count, groupName = null) =>
  Array.from({ length: count }, (_, index) => ({
    row: { stageName: `Poet ${index}` },
    groupName,
    tag: null,
    notes: [],
  }));

test('a short list has one column and a long one several', () => {
  assert.equal(layOut(linesOf(5), WIDE).columns, 1);
  assert.ok(layOut(linesOf(40), WIDE).columns > 2);
});

test('two heats stand side by side, even if one is longer', () => {
  const { slots } = layOut([...linesOf(7, 'A'), ...linesOf(6, 'B')], WIDE);
  const columnsOf = (name) =>
    new Set(slots.filter(({ line }) => line.groupName === name).map(({ column }) => column));
  assert.deepEqual([columnsOf('A'), columnsOf('B')], [new Set([0]), new Set([1])]);
});

test('pages begin past 40 rows, and are about equally full', () => {
  const sizes = (count) => pagesOf(linesOf(count)).map(({ length }) => length);
  assert.deepEqual([sizes(0), sizes(40), sizes(41)], [[], [40], [21, 20]]);
});

test('every row gets a slot of its own, in order, and no heading is cut off from its rows', () => {
  const groupSizes = fc.array(fc.integer({ min: 1, max: 14 }), { minLength: 1, maxLength: 8 });
  const property = fc.property(groupSizes, fc.double({ min: 0.5, max: 4, noNaN: true }), (sizes, aspect) => {
    const lines = sizes.flatMap((size, index) => linesOf(size, `Heat ${index}`));
    const { slots, columns, depth } = layOut(lines, aspect);
    assert.deepEqual(
      slots.map(({ line }) => line).filter((line) => typeof line !== 'string'),
      lines,
    );
    assert.equal(new Set(slots.map(({ column, position }) => `${column} ${position}`)).size, slots.length);
    slots.forEach(({ line, column, position }, index) => {
      assert.ok(column < columns && position < depth);
      if (typeof line === 'string') assert.equal(slots[index + 1].column, column);
    });
  });
  fc.assert(property, { seed: 1 });
});
