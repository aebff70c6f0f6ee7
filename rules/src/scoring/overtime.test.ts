import assert from 'node:assert/strict';
import { test } from 'node:test';

import { OVERTIME_PRESETS, proposedDeduction } from './overtime';

const [none, graceful, strict] = OVERTIME_PRESETS.map(({ rule }) => ({ timeLimitSec: 180, overtime: rule }));

test('after the grace, each started step costs', () => {
  const times = [190_000, 190_010, 222_000, 240_000, 240_100];
  assert.deepEqual(
    times.map((ms) => proposedDeduction(graceful, ms)),
    [0, 5, 20, 25, 30],
  );
  assert.deepEqual(
    [180_000, 180_001, 210_001].map((ms) => proposedDeduction(strict, ms)),
    [0, 10, 20],
  );
});

test('nothing is proposed without a rule or without a time', () => {
  assert.equal(proposedDeduction(none, 600_000), 0);
  assert.equal(proposedDeduction(graceful, null), 0);
});
