import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { showRecord } from '@slam/rules';

import { clientOf } from '../testing/client';
import { marksFor, runningShow, signUp, SPRING_SLAM, tiedShow, viaLink, votesFor } from '../testing/seed';
import { testServer } from '../testing/server';
import { join } from '../testing/socket';

const server = await testServer();
const organizer = await signUp(server.url);

test('a lock gives the total without the struck marks, and reaches the projector', async () => {
  const { id, performanceIds } = await runningShow(organizer);
  const projector = await join(await viaLink(organizer, id, 'projector'), id);
  await organizer.call('setDisplay', id, { patch: { view: 'performer', performanceId: performanceIds[0] } });
  const marksTenths = [75, 80, 85, 90, 60];
  const { standings } = await organizer.call('lockScore', performanceIds[0], { marksTenths, baseVersion: 0 });
  assert.equal(standings[0].totalTenths, 240);
  const { frame } = await projector.received('display:state', ({ frame }) => frame.scene.kind === 'score');
  assert.equal(frame.scene.row.totalTenths, 240);
});

test('a server that starts afresh reads the same show after each step of an evening', async () => {
  const { id, roundId, tieId, performanceIds, participantIds } = await tiedShow(organizer);
  const reader = clientOf((await testServer({ storage: server.storage })).url, organizer.token);
  const [, ...tied] = performanceIds;
  const finalists = [participantIds[0], participantIds[2]];
  const followUp = {
    name: 'Final',
    type: 'jury',
    advanceCount: 0,
    parentRoundId: roundId,
    carryScores: true,
  };
  const overtime = { graceSec: 10, stepSec: 10, stepTenths: 5 };
  let final, late, encore;
  const steps = [
    () => organizer.call('updateCompetition', id, { hosts: ['Zoë', '李'] }),
    () => organizer.call('updateParticipant', participantIds[0], { sections: ['one\ntwo', '"three"'] }),
    () => organizer.call('selectText', roundId, { participantId: participantIds[0], sectionIndexes: [1] }),
    () => organizer.call('resolveTie', tieId, { method: 'xo', votes: votesFor(tied[0], tied) }),
    () => organizer.call('reopenTie', tieId),
    () => organizer.call('resolveTie', tieId, { method: 'xo', votes: votesFor(tied[1], tied) }),
    async () => {
      const lineup = { participantIds: finalists, advancingIds: finalists, overtime };
      final = await organizer.call('addRound', id, { ...followUp, ...lineup });
    },
    () =>
      organizer.call('setDisplay', id, {
        patch: { performanceId: final.performances[0].id, timer: 'start' },
      }),
    () => organizer.call('setDisplay', id, { patch: { timer: 'pause', timerVisible: true } }),
    () => organizer.call('setDisplay', id, { patch: { performanceId: final.performances[1].id } }),
    () => organizer.call('openCorrection', tied[2]),
    () =>
      organizer.call('lockScore', tied[2], {
        marksTenths: marksFor(260),
        baseVersion: 1,
        deductionTenths: 5,
      }),
    () => organizer.call('decideLineup', final.id, { action: 'update' }),
    async () => (late = await organizer.call('addPerformer', final.id, { stageName: 'Aaron' })),
    () => organizer.call('addParticipants', id, { stageNames: ['Zed', 'Abe'] }),
    () => organizer.call('deleteParticipant', late.participantId),
    () => organizer.call('clearScore', tied[0]),
    async () => {
      encore = await organizer.call('addRound', id, {
        name: 'Encore',
        type: 'applause',
        advanceCount: 0,
        participantIds,
      });
    },
    () =>
      organizer.call('updateRound', encore.id, { position: 1, participantIds: participantIds.toReversed() }),
    () => organizer.call('deleteRound', encore.id),
  ];
  for (const step of steps) {
    await step();
    const show = await organizer.call('getShow', id);
    assert.deepEqual(await reader.call('getShow', id), show, String(step));
    assert.deepEqual(showRecord.parse(show), show);
  }
});

test('a repeated or refused command leaves the revision as it was', async () => {
  const { id, performanceIds } = await runningShow(organizer);
  const lock = { marksTenths: marksFor(240), baseVersion: 0 };
  await organizer.call('lockScore', performanceIds[0], lock);
  const before = await organizer.call('getShow', id);
  await organizer.call('lockScore', performanceIds[0], lock);
  await organizer.call('setDisplay', id, { patch: { view: 'title' } });
  const other = await organizer.request('PUT', `/performances/${performanceIds[0]}/score`, {
    ...lock,
    marksTenths: marksFor(250),
  });
  assert.equal(other.status, 409);
  assert.deepEqual(other.body.current.marksTenths, marksFor(240));
  assert.deepEqual(await organizer.call('getShow', id), before);
});

test('of many different locks at once, exactly one holds', async () => {
  const { performanceIds } = await runningShow(organizer);
  const outcomes = await Promise.all(
    [240, 241, 242, 243, 244, 245].map((total) =>
      organizer.outcome('PUT', `/performances/${performanceIds[0]}/score`, {
        marksTenths: marksFor(total),
        baseVersion: 0,
      }),
    ),
  );
  assert.deepEqual(outcomes.toSorted(), ['200', ...Array(5).fill('409 score_conflict')]);
});

test('an id chosen by the client makes a repeat harmless, and is refused if it is taken elsewhere', async () => {
  const input = { ...SPRING_SLAM, id: randomUUID() };
  const [first, second] = await Promise.all([1, 2].map(() => organizer.ok('POST', '/competitions', input)));
  assert.deepEqual(second, first);
  const stranger = await signUp(server.url);
  assert.equal(await stranger.outcome('POST', '/competitions', input), '409 id_taken');

  const { roundId } = await runningShow(organizer);
  const theirs = await runningShow(stranger);
  const before = await stranger.call('getShow', theirs.id);
  const round = { id: roundId, name: 'Mine', type: 'jury', advanceCount: 0, participantIds: [] };
  assert.equal(await stranger.outcome('POST', `/competitions/${theirs.id}/rounds`, round), '409 id_taken');
  assert.deepEqual(await stranger.call('getShow', theirs.id), before);
  assert.equal((await organizer.call('getRound', roundId)).name, 'Heat');
});

test('a competition made again under the id of a deleted one starts empty', async () => {
  const { id } = await runningShow(organizer);
  assert.equal(await organizer.outcome('DELETE', `/competitions/${id}`), '204');
  assert.equal(await organizer.outcome('DELETE', `/competitions/${id}`), '404 not_found');
  await organizer.ok('POST', '/competitions', { ...SPRING_SLAM, id });
  assert.deepEqual((await organizer.call('getShow', id)).participants, []);
});

test('a show is sent compressed to a client that takes it', async () => {
  const { id } = await runningShow(organizer, [...'ABCDEFGHIJKL']);
  const read = (encoding) =>
    clientOf(server.url, organizer.token, { 'accept-encoding': encoding }).request(
      'GET',
      `/competitions/${id}`,
    );
  const [packed, plain] = [await read('gzip'), await read('identity')];
  assert.deepEqual(packed.body, plain.body);
  assert.ok(Number(packed.headers.get('content-length')) < Number(plain.headers.get('content-length')) / 4);
});
