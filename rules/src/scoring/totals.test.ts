import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Evening } from '../testing/evening';
import { struckSlots, totalOf } from './totals';

test('one highest and one lowest mark are struck, wherever they stand', () => {
  assert.equal(totalOf([75, 80, 85, 90, 60], true), 240);
  assert.equal(totalOf([90, 80, 70, 60, 50], true), 210);
  assert.equal(totalOf([0, 100, 55], true), 55);
});

test('equal marks lose two different slots', () => {
  assert.equal(totalOf([80, 80, 80, 80, 80], true), 240);
  assert.equal(new Set(struckSlots([80, 80, 80], true)).size, 2);
});

test('with strikes off every mark counts', () => {
  assert.equal(totalOf([75, 80, 85, 90, 60], false), 390);
});

test('a deduction never takes a total below zero', () => {
  assert.equal(totalOf([80, 80, 80], true, 5), 75);
  assert.equal(totalOf([10, 10, 10], true, 50), 0);
});

test('totals that differ as floats are a tie', () => {
  const evening = Evening.ended({ A: [70, 81, 82, 83, 90], B: [70, 80, 83, 83, 90] }, 1);
  assert.equal(evening.table(), '1 A undecided, 1 B undecided');
  assert.deepEqual(
    evening.round.standings.map((row) => row.totalTenths),
    [246, 246],
  );
});

test('all zeros are a score and earn a place', () => {
  assert.equal(Evening.ended({ A: 0, B: 3 }, 2).table(), '1 B advances, 2 A advances');
});
