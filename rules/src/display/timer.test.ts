import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatClock, msUntilNextSecond, remainingSec } from './timer';

const running = { timerLimitSec: 180, timerStartedAt: 5000, timerElapsedMs: 0 };
const faceAfter = (ms, timer = running) => formatClock(remainingSec(timer, 5000 + ms));

test('the face rounds up, so zero shows for one second', () => {
  assert.deepEqual(
    [0, 999, 1000, 10_000].map((ms) => faceAfter(ms)),
    ['3:00', '3:00', '2:59', '2:50'],
  );
  assert.deepEqual(
    [179_800, 180_000, 180_200, 181_000, 245_000].map((ms) => faceAfter(ms)),
    ['0:01', '0:00', '0:00', '−0:01', '−1:05'],
  );
});

test('time run before a pause counts, and a paused timer stands still', () => {
  assert.equal(faceAfter(1500, { ...running, timerElapsedMs: 29_500 }), '2:29');
  assert.equal(faceAfter(99_000, { ...running, timerStartedAt: null, timerElapsedMs: 30_000 }), '2:30');
});

test('a clock that is slightly behind never shows more than the limit', () => {
  assert.equal(faceAfter(-40), '3:00');
});

test('the next redraw falls on the next change of the face', () => {
  assert.equal(msUntilNextSecond({ ...running, timerElapsedMs: 250 }, 5100), 650);
  assert.equal(msUntilNextSecond({ ...running, timerStartedAt: null }, 5100), null);
});
