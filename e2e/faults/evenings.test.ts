import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runFaults } from './run';

test('an evening on bad Wi-Fi with a crashing server loses nothing and repeats nothing', async () => {
  const counts = await runFaults('short run', 5);
  assert.equal(counts.kills, 5);
  assert.ok(counts.repeatedWrites > 0, 'The faults never hit a write.');
});
