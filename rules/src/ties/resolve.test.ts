import assert from 'node:assert/strict';
import { test } from 'node:test';

import { standingsTables } from '../index';
import { Evening, refused } from '../testing/evening';

const threeForOneSeat = () => Evening.ended({ A: 250, B: 240, C: 240, D: 240, E: 213 }, 2);
const ALL_UNDECIDED = '1 A advances, 2 B undecided, 2 C undecided, 2 D undecided, 5 E out';

test('nobody has an outcome and no tie exists before the round ends', () => {
  const evening = new Evening('ABC', { advanceCount: 1 }).start();
  evening.lock('A', 240);
  evening.lock('C', 240);
  assert.equal(evening.table(), '1 A, 1 C, - B');
  assert.deepEqual(evening.round.tieGroups, []);
});

test('an open tie at the cut is a band around all its members, and blocks the follow-up', () => {
  const evening = threeForOneSeat();
  assert.equal(evening.table(), ALL_UNDECIDED);
  assert.deepEqual(standingsTables(evening.round)[0].cutLines, [1, 4]);
  refused(() => evening.followUp(), 'tie_open');
});

test('X/O 4/2/2 fills the seat, and the other two share the next place', () => {
  const evening = threeForOneSeat();
  evening.resolve({ method: 'xo', votes: evening.votes({ B: 2, C: 4, D: 2 }) });
  assert.equal(evening.table(), '1 A advances, 2 C advances, 3 B out, 3 D out, 5 E out');
  assert.deepEqual(standingsTables(evening.round)[0].cutLines, [2]);
  assert.equal(evening.followUp().lineup, 'CA');
});

test('X/O 4/4/1 leaves all three undecided, and the next method separates only the two', () => {
  const evening = threeForOneSeat();
  const tie = evening.resolve({ method: 'xo', votes: evening.votes({ B: 1, C: 4, D: 4 }) });
  assert.equal(evening.table(), ALL_UNDECIDED);
  assert.deepEqual(tie.contenderIds, evening.ids('CD'));
  evening.resolve({ method: 'applause', order: evening.ids('BDC') });
  assert.equal(evening.table(), '1 A advances, 2 D advances, 3 C out, 4 B out, 5 E out');
});

test('X/O needs every mark once', () => {
  const evening = threeForOneSeat();
  const votes = evening.votes({ B: 2, C: 4, D: 2 });
  refused(() => evening.resolve({ method: 'xo', votes: votes.slice(1) }), /Juror 1 has not marked/);
  refused(() => evening.resolve({ method: 'xo', votes: [...votes, votes[0]] }), /one mark/);
});

test('without strikes decides by raw sums, and stays open if they are equal', () => {
  const evening = Evening.ended({ A: [80, 80, 80, 70, 90], B: [80, 80, 80, 75, 85] }, 1);
  assert.equal(evening.resolve({ method: 'noStrike' }).status, 'open');
  evening.lock('B', [80, 80, 80, 75, 95]);
  evening.resolve({ method: 'noStrike' });
  assert.equal(evening.table(), '1 B advances, 2 A out');
  assert.equal(evening.lock('B', [80, 80, 80, 75, 96]).reopenedTieGroups.length, 1);
  assert.equal(evening.table(), '1 A undecided, 1 B undecided');
});

test('without strikes is refused when strikes are off', () => {
  const evening = new Evening('AB', { advanceCount: 1 }, { strikeScoring: false }).play({ A: 240, B: 240 });
  refused(() => evening.resolve({ method: 'noStrike' }), /Strikes are off/);
});

test('a shared rank at the cut needs the organizer to confirm the number', () => {
  const evening = threeForOneSeat();
  refused(() => evening.resolve({ method: 'shared' }), /4 advance instead of 2/);
  evening.role = 'guest';
  refused(() => evening.resolve({ method: 'shared', exceedAdvanceCount: true }), /organizer must confirm/);
  evening.role = 'organizer';
  evening.resolve({ method: 'shared', exceedAdvanceCount: true });
  assert.equal(evening.table(), '1 A advances, 2 B advances, 2 C advances, 2 D advances, 5 E out');
  assert.equal(evening.round.advanceCount, 2);
});

test('a shared rank after a partial result takes in only those still level', () => {
  const evening = threeForOneSeat();
  evening.resolve({ method: 'xo', votes: evening.votes({ B: 1, C: 4, D: 4 }) });
  refused(() => evening.resolve({ method: 'shared' }), /3 advance instead of 2/);
  evening.resolve({ method: 'shared', exceedAdvanceCount: true });
  assert.equal(evening.table(), '1 A advances, 2 C advances, 2 D advances, 4 B out, 5 E out');
});

test('a place left shared reopens when the cut moves into it', () => {
  const evening = Evening.ended({ A: 250, B: 240, C: 240 }, 1);
  evening.resolve({ method: 'shared' });
  evening.call('updateRound', evening.roundId, { advanceCount: 2 });
  assert.equal(evening.table(), '1 A advances, 2 B undecided, 2 C undecided');
});

test('when only the seats change, a decided order stands unless the cut splits a tier', () => {
  const evening = threeForOneSeat();
  evening.resolve({ method: 'xo', votes: evening.votes({ B: 2, C: 4, D: 2 }) });
  assert.deepEqual(evening.lock('E', 260).reopenedTieGroups, []);
  assert.equal(evening.table(), '1 E advances, 2 A advances, 3 C out, 4 B out, 4 D out');
  evening.lock('E', 200);
  assert.equal(evening.lock('A', 210).reopenedTieGroups.length, 1);
  assert.deepEqual(evening.tie.contenderIds, evening.ids('BD'));
});

test('a correction that changes the members clears the votes; a tie of one dissolves', () => {
  const evening = threeForOneSeat();
  evening.resolve({ method: 'xo', votes: evening.votes({ B: 2, C: 4, D: 2 }) });
  const [reopened] = evening.lock('D', 230).reopenedTieGroups;
  assert.deepEqual([reopened.performanceIds, reopened.steps], [evening.ids('BC'), []]);
  evening.lock('C', 220);
  assert.deepEqual(evening.round.tieGroups, []);
});

test('a repeat is harmless, another result conflicts, and Replace overrides it', () => {
  const evening = threeForOneSeat();
  const baseVersion = evening.tie.version;
  const first = evening.resolve({ method: 'manual', order: evening.ids('CBD'), baseVersion });
  assert.equal(evening.resolve({ method: 'manual', order: evening.ids('CBD'), baseVersion }), first);
  const other = { method: 'manual', order: evening.ids('DBC') };
  refused(() => evening.resolve({ ...other, baseVersion }), 'tie_conflict');
  refused(() => evening.resolve(other), 'tie_conflict');
  evening.resolve({ ...other, baseVersion: first.version, keepSteps: 0 });
  assert.equal(evening.table(), '1 A advances, 2 D advances, 3 B out, 4 C out, 5 E out');
  evening.call('reopenTie', evening.tie.id);
  assert.equal(evening.table(), ALL_UNDECIDED);
});

test('a decision outlives reopening the round', () => {
  const evening = threeForOneSeat();
  evening.resolve({ method: 'manual', order: evening.ids('DCB') });
  evening.call('reopenRound', evening.roundId);
  assert.equal(evening.table(), '1 A, 2 B, 2 C, 2 D, 5 E');
  assert.equal(evening.end().table(), '1 A advances, 2 D advances, 3 C out, 4 B out, 5 E out');
});
