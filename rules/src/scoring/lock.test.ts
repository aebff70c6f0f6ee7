import assert from 'node:assert/strict';
import { test } from 'node:test';

import { frameOf } from '../index';
import { Evening, refused } from '../testing/evening';
import { marksFor } from '../testing/sheets';

test('marks that are out of range, too fine or too few are refused', () => {
  const evening = new Evening('A');
  for (const mark of [101, 85.5, -1, '85'])
    refused(() => evening.lock('A', [80, 80, 80, 80, mark]), /0.0 to 10.0/);
  refused(() => evening.lock('A', [80, 80, 80]), /each of the 5 jurors/);
});

test('a second device that locks other marks is shown the first ones', () => {
  const evening = new Evening('A');
  evening.lock('A', 240);
  const { current } = refused(() => evening.lock('A', 270, { baseVersion: 0 }), 'score_conflict');
  assert.deepEqual(current, { marksTenths: marksFor(240), deductionTenths: 0, scoreVersion: 1 });
});

test('a repeated lock changes nothing, and leaves a later correction open', () => {
  const evening = new Evening('A');
  evening.lock('A', 240);
  evening.call('openCorrection', evening.performance('A').id);
  const before = evening.show;
  evening.lock('A', 240, { baseVersion: 0 });
  assert.equal(evening.show, before);
});

test('projected standings keep the old total until the correction is locked', () => {
  const evening = Evening.ended({ A: 250, B: 240 }, 0);
  evening.display({ view: 'interim' });
  const before = frameOf(evening.show);
  evening.call('openCorrection', evening.performance('B').id);
  assert.deepEqual(frameOf(evening.show), before);
  evening.lock('B', 260);
  assert.deepEqual(
    frameOf(evening.show).scene.tables[0].rows.map((row) => row.totalTenths),
    [260, 250],
  );
  assert.equal(evening.performance('B').correcting, false);
});

test('a late repeat does not bring back a cleared score', () => {
  const evening = new Evening('A');
  evening.lock('A', 240);
  evening.call('clearScore', evening.performance('A').id);
  refused(() => evening.lock('A', 240, { baseVersion: 0 }), /cleared the score/);
  assert.equal(evening.table(), '- A');
});

test('the jury and the round type are frozen under a locked score', () => {
  const evening = new Evening('A');
  evening.lock('A', 240);
  refused(() => evening.call('updateCompetition', evening.id, { jurySize: 3 }), /jury size cannot change/);
  refused(
    () => evening.call('updateCompetition', evening.id, { strikeScoring: false }),
    /Strike scoring cannot/,
  );
  refused(() => evening.call('updateRound', evening.roundId, { type: 'applause' }), /type cannot change/);
  assert.equal(evening.call('updateCompetition', evening.id, { name: 'Autumn', jurySize: 5 }).name, 'Autumn');
});
