import assert from 'node:assert/strict';
import { test } from 'node:test';

import { randomUUID } from 'node:crypto';

import { Evening, refused } from '../testing/evening';

const JAM = { name: 'Jam', type: 'unscored', advanceCount: 0, participantIds: [] };

test('End round names the unscored, who then get no place', () => {
  const evening = new Evening('ABCD', { advanceCount: 3 }).start();
  evening.setEntry('D', 'calibration');
  evening.lock('A', 240);
  refused(() => evening.call('endRound', evening.roundId), /No result yet for B and C\./);
  assert.equal(evening.end().table(), '1 A advances, - B out, - C out, - D');
});

test('one round runs at a time, and a follow-up closes its parent', () => {
  const evening = Evening.ended({ A: 250, B: 240 }, 1).followUp().start();
  const jam = evening.call('addRound', evening.id, JAM);
  refused(() => evening.call('startRound', jam.id), 'round_running');
  evening.inRound(0);
  refused(() => evening.call('reopenRound', evening.roundId), 'follow_up_exists');
  refused(() => evening.call('updateRound', evening.roundId, { advanceCount: 2 }), /is fixed/);
  refused(() => evening.call('updateRound', evening.roundId, { position: 3 }), /cannot come before/);
});

test('nothing that holds a result can be deleted', () => {
  const evening = new Evening('AB');
  evening.lock('A', 240);
  refused(() => evening.call('deleteParticipant', evening.participant('A').id), 'has_results');
  refused(() => evening.call('deletePerformance', evening.performance('A').id), 'has_results');
  refused(() => evening.call('deleteRound', evening.roundId), 'has_results');
  refused(() => evening.call('updateRound', evening.roundId, { participantIds: [] }), /A has a result/);
  evening.call('deleteParticipant', evening.participant('B').id);
  assert.equal(evening.lineup, 'A');
});

test('sending a creation twice creates once', () => {
  const evening = new Evening('A');
  const round = { ...JAM, id: randomUUID() };
  for (let time = 0; time < 2; time++) {
    evening.call('addRound', evening.id, round);
    evening.call('addParticipant', evening.id, { stageName: 'B', sections: ['text'] });
    evening.call('addPerformer', evening.roundId, { stageName: 'C' });
  }
  assert.deepEqual(
    [evening.show.rounds.length, evening.show.participants.length, evening.lineup],
    [2, 3, 'AC'],
  );
});

test('two poets cannot go by one name', () => {
  const evening = new Evening(['Ada', 'Bo']);
  refused(
    () => evening.call('addParticipant', evening.id, { stageName: ' ADA ' }),
    /Ada is in the list already/,
  );
  refused(
    () => evening.call('updateParticipant', evening.participant('Bo').id, { stageName: 'ada' }),
    /already/,
  );
});

test('names are counted in characters, and control characters are refused', () => {
  const evening = new Evening('A');
  const add = (stageName) => evening.call('addParticipant', evening.id, { stageName });
  assert.equal(add('𝒜'.repeat(60)).stageName.length, 120);
  refused(() => add('x'.repeat(61)), /at most 60/);
  refused(() => add('a\0b'), /control characters/);
});

test('a guest runs the show but does not set it up', () => {
  const evening = Evening.ended({ A: 250, B: 240 }, 1);
  evening.role = 'guest';
  refused(() => evening.call('addRound', evening.id, JAM), 'forbidden');
  refused(() => evening.call('updateRound', evening.roundId, { name: 'Mine' }), 'forbidden');
  evening.call('updateRound', evening.roundId, { advanceCount: 2 });
  assert.equal(evening.followUp().lineup, 'BA');
});

test('finishing is explicit and can be undone', () => {
  const evening = new Evening('A').start();
  const setStatus = (status) => evening.call('updateCompetition', evening.id, { status }).status;
  refused(() => setStatus('finished'), 'round_running');
  assert.equal(evening.end().show.competition.status, 'live');
  assert.deepEqual([setStatus('finished'), setStatus('live')], ['finished', 'live']);
});
