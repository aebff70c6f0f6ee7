import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPresence } from './presence';

function cluster() {
  const members = [];
  const pending = [];
  return {
    start() {
      const presence = createPresence(
        (notice) => pending.push(notice),
        () => {},
      );
      members.push(presence);
      presence.hello();
      return presence;
    },
    /** Delivers all notices, and returns the count that each process has. */
    counts() {
      while (pending.length > 0) {
        const notice = pending.shift();
        for (const member of members) member.receive(notice);
      }
      return members.map((member) => member.count('show'));
    },
  };
}

test('a process that starts later learns the counts of the others', () => {
  const { start, counts } = cluster();
  start().set('show', 2);
  assert.deepEqual(counts(), [2]);
  start().set('show', 1);
  assert.deepEqual(counts(), [3, 3]);
});

test('the projectors of a silent process stop counting, and count again if it had only stalled', () => {
  const { start, counts } = cluster();
  const [steady, stalled] = [start(), start()];
  stalled.set('show', 2);
  assert.deepEqual(counts(), [2, 2]);
  for (let beat = 0; beat < 4; beat++) steady.beat();
  assert.equal(steady.count('show'), 0);
  assert.deepEqual(counts(), [2, 2]);
});
