import assert from 'node:assert/strict';
import { test } from 'node:test';

import { finalStandings, participantsWith } from '../index';
import { Evening } from '../testing/evening';
import { BOSTON, VICTORIA } from '../testing/sheets';

const finalOf = (evening) => finalStandings(evening.show, evening.round);

test('Boston 2017: shared places, and seven advance for six seats', () => {
  const names = Object.keys(BOSTON.totalsTenths);
  const evening = new Evening(names, { advanceCount: names.length });
  evening.play(Object.fromEntries(names.map((name, index) => [name, 260 + index])));
  evening.followUp({
    carryScores: true,
    advanceCount: BOSTON.advanceCount,
    participantIds: evening.show.participants.map(({ id }) => id),
  });
  evening.play(
    Object.fromEntries(names.map((name, index) => [name, BOSTON.totalsTenths[name] - 260 - index])),
  );
  evening.resolve({ method: 'shared', exceedAdvanceCount: true });
  assert.deepEqual(
    evening.round.standings.map((row) => row.place),
    BOSTON.places,
  );
  assert.equal(evening.names(participantsWith(evening.round, 'advances')), BOSTON.advanced.join(''));
});

test('Victoria 2012: a calibration poet, a withdrawal and carried scores', () => {
  const evening = new Evening(Object.keys(VICTORIA.firstRoundTenths), {
    advanceCount: VICTORIA.advanceCount,
  });
  evening.setEntry(VICTORIA.calibration, 'calibration');
  evening.setEntry(VICTORIA.withdrawn, 'withdrawn');
  evening.play(VICTORIA.firstRoundTenths);
  assert.equal(
    evening.names(participantsWith(evening.round, 'advances')),
    VICTORIA.advancedBestFirst.join(''),
  );
  const { rows, winnerIds } = finalOf(
    evening.followUp({ carryScores: true }).play(VICTORIA.secondRoundTenths),
  );
  assert.deepEqual(
    rows.slice(0, 5).map((row) => row.totalTenths),
    Object.values(VICTORIA.finalTenths),
  );
  assert.equal(evening.table(rows), '1 L, 2 B, 3 J, 4 E, 5 K, 6 D, 6 F, 8 H, 9 I, 10 G, 11 C, - M, - A');
  assert.equal(evening.names(winnerIds), 'L');
});

test('a tie for first crowns nobody until it is resolved or shared', () => {
  const evening = Evening.ended({ A: 250, B: 250, C: 200 }, 0);
  assert.deepEqual(
    [evening.table(), finalOf(evening).provisional],
    ['1 A undecided, 1 B undecided, 3 C', true],
  );
  evening.resolve({ method: 'shared' });
  assert.equal(evening.names(finalOf(evening).winnerIds), 'AB');
});

test('standings are provisional until a round without a cut has ended', () => {
  const evening = Evening.ended({ A: 270, B: 260, C: 250 }, 2);
  assert.deepEqual(finalOf(evening).winnerIds, []);
  evening.followUp().start().lock('B', 200);
  assert.deepEqual([evening.table(finalOf(evening).rows), finalOf(evening).winnerIds], ['1 B, - A, 3 C', []]);
});

test('a finalist who left is listed by the round before', () => {
  const evening = Evening.ended({ A: 270, B: 260, C: 250, D: 240 }, 2).followUp();
  evening.setEntry('A', 'withdrawn');
  evening.call('decideLineup', evening.roundId, { action: 'update' });
  const { rows } = finalOf(evening.play({ B: 200, C: 210 }));
  assert.equal(evening.table(rows), '1 C, 2 B, 3 A, 4 D');
  assert.deepEqual(
    rows.map((row) => row.roundName),
    ['Final', 'Final', 'Round 1', 'Round 1'],
  );
});

test('each group is ranked and cut on its own', () => {
  const evening = new Evening('ABCDEF', { advanceCount: 1 });
  const group = (name, names) => ({
    name,
    participantIds: [...names].map((poet) => evening.participant(poet).id),
  });
  evening.call('setGroups', evening.roundId, { groups: [group('Heat 1', 'ACE'), group('Heat 2', 'BDF')] });
  evening.play({ A: 290, C: 280, E: 200, B: 200, D: 200, F: 190 });
  assert.equal(evening.table(), '1 A advances, 2 C out, 3 E out, 1 B undecided, 1 D undecided, 3 F out');
  evening.resolve({ method: 'applause', order: evening.ids('DB') });
  evening.followUp().play({ A: 250, D: 260 });
  assert.equal(evening.table(finalOf(evening).rows), '1 D, 2 A, 3 C, 3 B, 5 E, 5 F');
});
