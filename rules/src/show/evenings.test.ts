import assert from 'node:assert/strict';
import { test } from 'node:test';

import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { followUpObstacle, frameOf, groupBy, Refusal, restoreShow } from '../index';
import { Evening } from '../testing/evening';

const NAMES = [...'ABCDEFGH'];
const pick = (list, index) => list[index % list.length];
/** Few different marks, so that most evenings have ties. */
const marks = fc.array(fc.constantFrom(79, 80, 80, 81), { minLength: 5, maxLength: 5 });
const keys = fc.array(fc.nat(5), { minLength: NAMES.length, maxLength: NAMES.length });

const ACTIONS = {
  correct: (evening, { poet, scores }) => evening.lock(poet, scores[0]),
  clear: (evening, { poet }) => evening.call('clearScore', evening.performance(poet).id),
  entry: (evening, { poet, n }) =>
    evening.setEntry(poet, pick(['withdrawn', 'competing', 'competing', 'calibration'], n)),
  seats: (evening, { n }) => evening.call('updateRound', evening.roundId, { advanceCount: n % 5 }),
  play: (evening, { scores }) =>
    evening.play(Object.fromEntries([...evening.lineup].map((name, index) => [name, scores[index]]))),
  reopen: (evening) => evening.call('reopenRound', evening.roundId),
  end: (evening) => evening.end(),
  followUp: (evening, { n }) => evening.followUp({ advanceCount: n % 3, carryScores: n % 2 === 0 }),
  lineup: (evening, { n }) =>
    evening.call('decideLineup', evening.roundId, { action: n % 4 ? 'update' : 'keep' }),
  reopenTie: (evening) => evening.tie && evening.call('reopenTie', evening.tie.id),
  resolve(evening, { n, ranks }) {
    if (!evening.tie) return;
    const names = [...evening.lineup].filter((name) =>
      evening.tie.contenderIds.includes(evening.performance(name).id),
    );
    evening.resolve({
      method: pick(['xo', 'xo', 'applause', 'manual', 'noStrike', 'shared'], n),
      order: evening.ids(names.toSorted((a, b) => ranks[names.indexOf(a)] - ranks[names.indexOf(b)])),
      votes: evening.votes(Object.fromEntries(names.map((name, index) => [name, ranks[index]]))),
      exceedAdvanceCount: true,
    });
  },
};

const scores = fc.array(marks, { minLength: NAMES.length, maxLength: NAMES.length });
const step = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'resolve',
    'resolve',
    'resolve',
    'followUp',
    'followUp',
    'play',
    'lineup',
  ),
  round: fc.nat(99),
  n: fc.nat(999),
  scores,
  ranks: keys,
});

function checkGroup(show, round, rows) {
  const placed = rows.filter((row) => row.place !== null);
  const seated = placed.filter((row) => !row.gaveUpSeat);
  const having = (outcome) => seated.filter((row) => row.outcome === outcome);
  for (const row of placed) {
    assert.equal(row.place, 1 + placed.filter((other) => other.place < row.place).length);
    assert.ok(placed.every((other) => other.totalTenths <= row.totalTenths || other.place < row.place));
  }
  assert.ok(rows.every((row) => row.place !== null || row.outcome !== 'advances'));
  if (round.status !== 'ended') return assert.ok(rows.every((row) => row.outcome === null));
  if (round.advanceCount === 0) return assert.deepEqual(having('advances'), []);

  for (const row of having('advances')) {
    assert.ok(
      seated.every((other) => other.place > row.place || other.outcome === 'advances'),
      'advanced past a better or equal poet',
    );
  }
  const atCut = round.tieGroups.find((tie) => tie.atCutoff && tie.groupName === rows[0].groupName);
  const seats = Math.min(round.advanceCount, seated.length);
  if (atCut?.status === 'open') {
    assert.deepEqual(
      having('undecided'),
      seated.filter((row) => atCut.performanceIds.includes(row.performanceId)),
    );
    assert.ok(
      having('advances').length < seats && seats < having('advances').length + having('undecided').length,
    );
    assert.notEqual(followUpObstacle(show, round), null);
  } else {
    assert.deepEqual(having('undecided'), []);
    const confirmed = atCut?.steps.at(-1)?.sharedSeats === atCut?.seats && atCut !== undefined;
    assert.ok(
      confirmed ? having('advances').length > seats : having('advances').length === seats,
      'wrong number advancing',
    );
  }
}

function check(show) {
  assert.deepEqual(
    restoreShow(JSON.parse(JSON.stringify(show)), randomUUID),
    show,
    'reloading changes the show',
  );
  for (const round of show.rounds) {
    for (const rows of groupBy(round.standings, (row) => row.groupName).values())
      checkGroup(show, round, rows);
    const { tables } = frameOf({
      ...show,
      display: { ...show.display, view: 'interim', roundId: round.id },
    }).scene;
    const essence = ({ participantId, place, totalTenths, outcome }) => [
      participantId,
      place,
      totalTenths,
      outcome,
    ];
    assert.deepEqual(
      tables.flatMap(({ rows }) => rows).map(essence),
      round.standings.map(essence),
      'projector and phone differ',
    );
  }
}

test('the standings of random evenings hold after every step', () => {
  const seen = new Set();
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5 }),
      fc.boolean(),
      scores,
      fc.array(step, { minLength: 15, maxLength: 40 }),
      (advanceCount, heats, first, steps) => {
        const evening = new Evening(NAMES, { advanceCount });
        const ids = evening.show.participants.map(({ id }) => id);
        const groups = [
          { name: 'Early', participantIds: ids.slice(0, 4) },
          { name: 'Late', participantIds: ids.slice(4) },
        ];
        if (heats) evening.call('setGroups', evening.roundId, { groups });
        ACTIONS.play(evening, { scores: first });
        for (const { action, round, ...values } of steps) {
          const count = evening.show.rounds.length;
          evening.inRound(round % 3 ? count - 1 : round % count);
          try {
            if (evening.lineup)
              ACTIONS[action](evening, { ...values, poet: pick(evening.lineup, values.n >> 2) });
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
          }
          check(evening.show);
          for (const { tieGroups, outOfDate, position } of evening.show.rounds) {
            tieGroups.forEach((tie) => seen.add(tie.method));
            seen.add(outOfDate && 'out of date').add(`round ${position}`);
          }
        }
      },
    ),
    { seed: 20270320, numRuns: 250 },
  );
  for (const reached of ['xo', 'applause', 'manual', 'noStrike', 'shared', 'out of date', 'round 3'])
    assert.ok(seen.has(reached), reached);
});

test('neither the order of entry, the running order nor the jurors’ seats change a result', () => {
  const shuffled = fc.shuffledSubarray(NAMES, { minLength: NAMES.length });
  fc.assert(
    fc.property(scores, fc.nat(5), shuffled, shuffled, (given, advanceCount, runningOrder, entryOrder) => {
      const result = (lineup, entered, arrange) =>
        new Evening(lineup, { advanceCount })
          .play(Object.fromEntries(entered.map((name) => [name, arrange(given[NAMES.indexOf(name)])])))
          .table()
          .split(', ')
          .sort();
      assert.deepEqual(
        result(runningOrder, entryOrder, (five) => five.toReversed()),
        result(NAMES, NAMES, (five) => five),
      );
    }),
    { seed: 20270320, numRuns: 150 },
  );
});
