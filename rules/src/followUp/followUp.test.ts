import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  describeLineupChange,
  finalStandings,
  followUpPrefill,
  goLiveTarget,
  lineupEffects,
  presetOrder,
  preview,
} from '../index';
import { Evening, refused } from '../testing/evening';
import { marksFor } from '../testing/sheets';

const twoOfFive = () => Evening.ended({ A: 270, B: 260, C: 250, D: 240, E: 230 }, 2);
const change = (evening) => describeLineupChange(evening.show, evening.round.outOfDate);
const decide = (evening, action) => evening.call('decideLineup', evening.roundId, { action });

test('the follow-up is pre-filled as a final with the best last', () => {
  const evening = twoOfFive();
  evening.call('updateRound', evening.roundId, { timeLimitSec: 120 });
  const { name, advanceCount, timeLimitSec, position } = evening.followUp().round;
  assert.deepEqual([name, advanceCount, timeLimitSec, position, evening.lineup], ['Final', 0, 120, 2, 'BA']);
});

test('order presets', () => {
  const evening = Evening.ended({ A: 250, B: 270, C: 260 }, 3);
  const { participantIds } = followUpPrefill(evening.show, evening.round);
  const order = (preset) => evening.names(presetOrder(evening.round, participantIds, preset));
  assert.deepEqual(['bestLast', 'bestFirst', 'asBefore'].map(order), ['ACB', 'BCA', 'ABC']);
  assert.equal([...order('random')].sort().join(''), 'ABC');
});

test('an empty round that comes next is filled, and a full one is moved back', () => {
  const evening = twoOfFive();
  const prepared = evening.call('addRound', evening.id, {
    name: 'Semi',
    type: 'applause',
    advanceCount: 1,
    participantIds: [],
  });
  const { id, name, type } = evening.followUp().round;
  assert.deepEqual([id, name, type], [prepared.id, 'Semi', 'applause']);

  const other = twoOfFive();
  other.call('addRound', other.id, {
    name: 'Jam',
    type: 'unscored',
    advanceCount: 0,
    participantIds: [other.participant('E').id],
  });
  assert.deepEqual(
    other.followUp().show.rounds.map((round) => round.name),
    ['Round 1', 'Final', 'Jam'],
  );
});

test('a round gets one follow-up, and only with the advancers that the editor saw', () => {
  const evening = twoOfFive();
  const stale = followUpPrefill(evening.show, evening.round);
  evening.lock('B', 245);
  refused(() => evening.call('addRound', evening.id, stale), 'advancers_changed');
  const input = followUpPrefill(evening.show, evening.round);
  const { id } = evening.call('addRound', evening.id, input);
  assert.equal(evening.call('addRound', evening.id, input).id, id);
  assert.equal(
    refused(() => evening.call('addRound', evening.id, { ...input, name: 'Duel' }), 'follow_up_exists')
      .roundId,
    id,
  );
});

test('a correction is previewed, then offers the best non-qualifier and blocks the start', () => {
  const evening = twoOfFive().followUp().inRound(0);
  const after = preview(evening.show, 'lockScore', evening.performance('B').id, {
    marksTenths: marksFor(245),
    baseVersion: 1,
  });
  assert.equal(
    describeLineupChange(after, lineupEffects(evening.show, after)[0].change),
    'C moves in. B moves out.',
  );
  evening.lock('B', 245);
  assert.equal(evening.inRound(1).lineup, 'BA');
  refused(() => evening.start(), 'lineup_out_of_date');
  refused(
    () => evening.display({ view: 'performer', performanceId: evening.performance('B').id }),
    'lineup_out_of_date',
  );
  decide(evening, 'update');
  assert.equal(evening.start().lineup, 'CA');
});

test('Keep holds until the result changes again', () => {
  const evening = twoOfFive().followUp();
  evening.inRound(0).lock('B', 245);
  assert.equal(decide(evening.inRound(1), 'keep').outOfDate, null);
  evening.inRound(0).lock('D', 255);
  assert.equal(change(evening.inRound(1)), 'D moves in. B moves out.');
});

test('a line-up that was kept is asked about again if the same change comes back', () => {
  const evening = twoOfFive().followUp();
  evening.inRound(0).lock('B', 245);
  decide(evening.inRound(1), 'keep');
  evening.inRound(0).lock('B', 260);
  evening.lock('B', 245);
  assert.equal(change(evening.inRound(1)), 'C moves in. B moves out.');
});

test('Update withdraws a scored poet, keeps the score, and can bring them back', () => {
  const evening = twoOfFive().followUp().start();
  evening.lock('B', 280);
  evening.inRound(0).lock('B', 245);
  decide(evening.inRound(1), 'update');
  assert.deepEqual([evening.lineup, evening.performance('B').entry], ['BAC', 'withdrawn']);
  evening.inRound(0).lock('B', 260);
  decide(evening.inRound(1), 'update');
  assert.equal(evening.table(), '1 B, - A');
});

test('a finalist who leaves keeps the earlier place and frees the seat', () => {
  const evening = twoOfFive().followUp();
  evening.setEntry('A', 'withdrawn');
  assert.equal(change(evening), 'C moves in.');
  assert.equal(evening.inRound(0).table(), '1 A, 2 B advances, 3 C advances, 4 D out, 5 E out');
  decide(evening.inRound(1), 'update');
  evening.setEntry('A', 'competing');
  assert.equal(change(evening), 'C moves out.');
});

test('a calibration score does not come to count through Update', () => {
  const evening = twoOfFive().followUp();
  evening.call('addPerformer', evening.roundId, { stageName: 'C', entry: 'calibration' });
  evening.start().lock('C', 290);
  evening.setEntry('A', 'withdrawn');
  refused(() => decide(evening, 'update'), /C has a calibration score/);
  evening.call('clearScore', evening.performance('C').id);
  decide(evening, 'update');
  assert.equal(evening.table(), '- B, - C, - A');
});

test('a tie for a freed seat opens as a tie at the cut', () => {
  const evening = Evening.ended({ A: 270, B: 260, C: 250, D: 250 }, 2).followUp();
  evening.setEntry('B', 'withdrawn');
  assert.equal(change(evening), 'C and D are tied at the cut.');
  refused(() => decide(evening, 'update'), 'tie_open');
  evening.inRound(0).resolve({ method: 'manual', order: evening.ids('DC') });
  assert.equal(change(evening.inRound(1)), 'D moves in.');
});

test('the host’s own edits of the line-up do not put it out of date', () => {
  const evening = twoOfFive();
  evening.followUp({ participantIds: [evening.participant('A').id, evening.participant('E').id] });
  assert.equal(evening.round.outOfDate, null);
});

test('carried scores follow corrections, and a newcomer carries nothing', () => {
  const evening = twoOfFive().followUp({ carryScores: true });
  evening.call('addPerformer', evening.roundId, { stageName: 'Z' });
  evening.play({ A: 250, B: 255, Z: 290 });
  const totals = () => evening.inRound(1).round.standings.map((row) => [row.totalTenths, row.carriedTenths]);
  assert.deepEqual(totals(), [
    [520, 270],
    [515, 260],
    [290, 0],
  ]);
  evening.inRound(0).lock('B', 268);
  assert.deepEqual(totals(), [
    [523, 268],
    [520, 270],
    [290, 0],
  ]);
});

test('Go Live follows the evening', () => {
  const evening = new Evening('AB', { advanceCount: 1 });
  const step = () => goLiveTarget(evening.show).step;
  assert.equal(step(), 'start');
  evening.start();
  assert.equal(step(), 'resume');
  evening.play({ A: 250, B: 240 });
  assert.equal(step(), 'advancement');
  evening.followUp();
  assert.equal(step(), 'start');
  evening.play({ A: 250 });
  assert.equal(step(), 'review');
});

test('Update of an ended final waits for a running round, so nobody wins before the newcomer performs', () => {
  const evening = twoOfFive().followUp().play({ A: 250, B: 260 });
  const jam = evening.call('addRound', evening.id, {
    name: 'Jam',
    type: 'unscored',
    advanceCount: 0,
    participantIds: [],
  });
  evening.call('startRound', jam.id);
  evening.inRound(0).lock('B', 245);
  refused(() => decide(evening.inRound(1), 'update'), 'round_running');
  assert.deepEqual(finalStandings(evening.show, evening.round).winnerIds, []);
  evening.call('endRound', jam.id);
  assert.equal(decide(evening, 'update').status, 'running');
});

test('a finalist who left cannot be struck from the list, which would give the seat back', () => {
  const evening = twoOfFive().followUp();
  evening.setEntry('A', 'withdrawn');
  decide(evening, 'update');
  const participantIds = [...'CB'].map((name) => evening.participant(name).id);
  refused(() => evening.call('updateRound', evening.roundId, { participantIds }), /keeps their seat free/);
  refused(() => evening.call('deletePerformance', evening.performance('A').id), /keeps their seat free/);
  assert.equal(evening.start().lineup, 'CBA');
});
