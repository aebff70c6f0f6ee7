import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Evening, refused } from '../testing/evening';

function applauseRound() {
  const evening = new Evening('ABCD', { type: 'applause', advanceCount: 2 }).start();
  const save = (names, baseVersion = evening.round.applauseVersion) =>
    evening.call('saveApplauseOrder', evening.roundId, { order: evening.ids(names), baseVersion });
  return { evening, save };
}

test('the saved order ranks the round, and closes up behind a withdrawal', () => {
  const { evening, save } = applauseRound();
  assert.equal(evening.table(), '- A, - B, - C, - D');
  save('DABC');
  assert.equal(evening.end().table(), '1 D advances, 2 A advances, 3 B out, 4 C out');
  evening.setEntry('D', 'withdrawn');
  assert.equal(evening.table(), '1 A advances, 2 B advances, 3 C out, - D');
});

test('an order has to cover exactly those who compete', () => {
  const { evening, save } = applauseRound();
  refused(() => save('ABC'), 'lineup_changed');
  evening.setEntry('D', 'calibration');
  refused(() => save('ABCD'), 'lineup_changed');
  assert.equal(save('CBA').applauseVersion, 1);
});

test('of two devices, the second conflicts only if its order differs', () => {
  const { save } = applauseRound();
  save('DABC', 0);
  assert.equal(save('DABC', 0).applauseVersion, 1);
  refused(() => save('ABCD', 0), 'applause_conflict');
});
