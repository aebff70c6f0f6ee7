import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { CLOSE_CODES, SUBPROTOCOL } from '@slam/rules';

import { clientOf } from '../testing/client';
import { enter, marksFor, newLink, runningShow, signUp, viaLink } from '../testing/seed';
import { testServer } from '../testing/server';
import { connect, join } from '../testing/socket';

const server = await testServer();
const organizer = await signUp(server.url);

async function liveShow() {
  const show = await runningShow(organizer);
  const projector = await join(await viaLink(organizer, show.id, 'projector'), show.id);
  return { ...show, projector, host: await join(organizer, show.id) };
}

const revisions = (connection) => connection.all('display:state').map(({ display }) => display.revision);

test('the token comes as a subprotocol, which is not echoed, or as a bearer header', async () => {
  const { id, host } = await liveShow();
  assert.equal(host.socket.protocol, SUBPROTOCOL);
  const native = await join(server.anyone, id, { headers: { authorization: `Bearer ${organizer.token}` } });
  assert.equal(await native.set({ view: 'break' }), undefined);
});

test('a socket without the right session is closed with the reason, and is told nothing', async () => {
  const { id } = await runningShow(organizer);
  const guestElsewhere = await viaLink(organizer, (await runningShow(organizer)).id, 'control');
  for (const [client, competitionId, code] of [
    [server.anyone, id, CLOSE_CODES.sessionEnded],
    [clientOf(server.url, 'made-up'), id, CLOSE_CODES.sessionEnded],
    [await signUp(server.url), id, CLOSE_CODES.competitionGone],
    [guestElsewhere, id, CLOSE_CODES.competitionGone],
    [organizer, randomUUID(), CLOSE_CODES.competitionGone],
    [organizer, 'nonsense', CLOSE_CODES.competitionGone],
  ]) {
    const connection = connect(client, competitionId);
    connection.socket.on('open', () =>
      connection.send({ type: 'display:set', id: 1, patch: { view: 'break' } }),
    );
    assert.equal(await connection.closed, code);
    assert.deepEqual(connection.messages, []);
  }
  assert.equal((await organizer.call('getDisplay', id)).view, 'title');
});

test('a command sent before the first state has arrived is carried out', async () => {
  const host = connect(organizer, (await runningShow(organizer)).id);
  host.socket.on('open', () => host.send({ type: 'display:set', id: 7, patch: { view: 'break' } }));
  assert.deepEqual(await host.received('display:ack'), { type: 'display:ack', id: 7 });
  assert.equal(host.all('display:state').at(-1).display.view, 'break');
});

test('quick commands from two devices all hold, and everyone sees every revision in order', async () => {
  const { id, host, projector } = await liveShow();
  const guest = await join(await viaLink(organizer, id, 'control'), id);
  const [first] = revisions(projector);
  await Promise.all([
    ...Array.from({ length: 100 }, (_, index) => host.set({ timerLimitSec: index + 1 })),
    guest.set({ view: 'break' }),
    guest.set({ timerVisible: true }),
  ]);
  for (const connection of [host, guest, projector]) {
    await connection.settled();
    assert.deepEqual(
      revisions(connection),
      Array.from({ length: 103 }, (_, step) => first + step),
    );
  }
  const { view, timerVisible, timerLimitSec } = projector.all('display:state').at(-1).display;
  assert.deepEqual([view, timerVisible, timerLimitSec], ['break', true, 100]);
});

test('controllers are told to read again after a lock, but not after a tap', async () => {
  const { host, projector, performanceIds } = await liveShow();
  await host.set({ view: 'interim' });
  await organizer.call('lockScore', performanceIds[0], { marksTenths: marksFor(240), baseVersion: 0 });
  await Promise.all([host.settled(), projector.settled()]);
  assert.deepEqual(host.all('data:changed'), [{ type: 'data:changed', revision: revisions(host).at(-1) }]);
  assert.deepEqual(new Set(projector.messages.map(({ type }) => type)), new Set(['display:state', 'pong']));
});

test('a projector gets only what it draws, and can write nothing', async () => {
  const { host, projector, participantIds, performanceIds } = await liveShow();
  await organizer.call('updateParticipant', participantIds[1], { sections: ['shown', 'kept back'] });
  await host.set({ view: 'performer', performanceId: performanceIds[0], timer: 'start' });
  await host.set({ performanceId: performanceIds[1], sectionIndex: 0 });
  assert.equal((await projector.set({ view: 'break' })).code, 'forbidden');

  const { display, frame } = projector.all('display:state').at(-1);
  assert.deepEqual([display.view, display.undo, frame.scene.text], ['performer', null, 'shown']);
  assert.ok(host.all('display:state').at(-1).display.undo);
  const heard = JSON.stringify(projector.messages);
  for (const secret of ['kept back', organizer.user.email, organizer.user.id])
    assert.ok(!heard.includes(secret));
});

test('a refused command is answered with the reason, with or without an id', async () => {
  const { host, performanceIds } = await liveShow();
  await host.set({ performanceId: performanceIds[1] });
  assert.equal((await host.set({ sectionIndex: -1 }, performanceIds[0])).code, 'performer_changed');
  assert.equal((await host.set({ view: 'disco' })).code, 'invalid');
  host.socket.send('not JSON');
  assert.match((await host.received('error')).error.message, /not valid JSON/);
});

test('controllers are told how many projectors are connected', async () => {
  const { id } = await runningShow(organizer);
  const host = await join(organizer, id);
  await host.projectorCountIs(0);
  const session = await enter(server.url, await newLink(organizer, id, 'projector'));
  const [left] = [await join(session, id), await join(session, id)];
  await host.projectorCountIs(2);
  await (await join(organizer, id)).projectorCountIs(2);
  left.socket.terminate();
  await host.projectorCountIs(1);
});

test('deleting a competition tells its sockets, also those that come back later', async () => {
  const { id } = await runningShow(organizer);
  const session = await viaLink(organizer, id, 'projector');
  const connections = [await join(session, id), await join(organizer, id)];
  await organizer.ok('DELETE', `/competitions/${id}`);
  for (const { closed } of [...connections, connect(session, id)]) {
    assert.equal(await closed, CLOSE_CODES.competitionGone);
  }
});

test('a message over 4 kB ends that socket alone', async () => {
  const { host, projector } = await liveShow();
  projector.socket.send('x'.repeat(4097));
  assert.equal(await projector.closed, 1009);
  assert.equal(await host.set({ view: 'break' }), undefined);
});

test('a flood waits in its own socket while the host is served', async () => {
  const { id, host } = await liveShow();
  const flood = await join(await viaLink(organizer, id, 'control'), id);
  const FLOOD = 50_000;
  for (let count = 0; count < FLOOD; count++) {
    flood.send({ type: 'display:set', id: count, patch: { timerVisible: count % 2 === 0 } });
  }
  await flood.received('display:ack');
  const before = flood.all('display:ack').length;
  assert.equal(await host.set({ view: 'break' }), undefined);
  assert.ok(flood.all('display:ack').length - before < 100, 'the host does not queue behind the flood');
  flood.socket.terminate();
});
