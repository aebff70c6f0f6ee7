import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';

import { CLOSE_CODES } from '@slam/rules';

import { runCommand } from '../cli/commands';
import { clientOf } from '../testing/client';
import { spawnServer } from '../testing/command';
import { enter, marksFor, newLink, runningShow, signUp } from '../testing/seed';
import { administer, atEnd, newStorage } from '../testing/server';
import { join } from '../testing/socket';

assert.ok(
  process.env.TEST_DATABASE_URL,
  'Set TEST_DATABASE_URL to a PostgreSQL in which databases can be created.',
);

const storage = await newStorage();
// Both find the database empty, and race to create its tables.
const [here, there] = await Promise.all([spawnServer(storage), spawnServer(storage)]);
const organizer = await signUp(here.url);
const organizerThere = clientOf(there.url, organizer.token);

async function splitShow(projectorUrl = there.url) {
  const show = await runningShow(organizer);
  const link = await newLink(organizer, show.id, 'projector');
  const projector = await join(await enter(projectorUrl, link), show.id);
  return { ...show, link, projector, host: await join(organizer, show.id) };
}

test('taps and locks reach the sockets of the other process, and only a lock asks for a new read', async () => {
  const { id, host, projector, performanceIds } = await splitShow();
  const remote = await join(organizerThere, id);
  await host.set({ view: 'interim' });
  await remote.received('display:state', ({ display }) => display.view === 'interim');
  await organizer.call('lockScore', performanceIds[2], { marksTenths: marksFor(245), baseVersion: 0 });
  await projector.received(
    'display:state',
    ({ frame }) => frame.scene.tables?.[0].rows[0].totalTenths === 245,
  );
  await remote.settled();
  assert.equal(remote.all('data:changed').length, 1);
});

test('writes through both processes at once all hold, and every read is of one moment', async () => {
  const { id, projector } = await splitShow();
  const start = (await organizer.call('getDisplay', id)).revision;
  await Promise.all(
    Array.from({ length: 100 }, async (_, index) => {
      const [writer, reader] = index % 2 ? [organizer, organizerThere] : [organizerThere, organizer];
      await writer.call('addParticipant', id, { stageName: `Poet ${index}` });
      const { participants, display } = await reader.call('getShow', id);
      assert.equal(participants.length - 4, display.revision - start);
      assert.ok(participants.some(({ stageName }) => stageName === `Poet ${index}`));
    }),
  );
  await projector.received('display:state', ({ display }) => display.revision === start + 100);
  const seen = projector.all('display:state').map(({ display }) => display.revision);
  assert.deepEqual(
    seen,
    [...new Set(seen)].sort((a, b) => a - b),
  );
});

test('wrong PINs add up across processes', async () => {
  const { link } = await splitShow();
  const pin = link.pin === '0000' ? '1111' : '0000';
  const outcomes = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      clientOf([here, there][index % 2].url).outcome('POST', `/links/projector/${link.token}`, { pin }),
    ),
  );
  assert.equal(outcomes.filter((outcome) => outcome === '401 wrong_pin').length, 4);
  await assert.rejects(enter(there.url, link), /pin_blocked/);
});

test('a projector of the other process is counted, and closed when its link is regenerated', async () => {
  const { id, host, projector } = await splitShow();
  await host.projectorCountIs(1);
  await newLink(organizer, id, 'projector');
  assert.equal(await projector.closed, CLOSE_CODES.sessionEnded);
  await host.projectorCountIs(0);
});

test('a password reset from the command line closes the sockets of the account', async () => {
  const other = await signUp(there.url);
  const { closed } = await join(other, (await runningShow(other)).id);
  await runCommand(storage, ['reset-password', other.user.email]);
  assert.equal(await closed, CLOSE_CODES.sessionEnded);
});

test('the projectors of a killed process stop counting, and the show goes on', async () => {
  const doomed = await spawnServer(storage);
  const { id, host, link } = await splitShow(doomed.url);
  await host.projectorCountIs(1);
  await doomed.kill('SIGKILL');
  assert.equal(await host.set({ view: 'break' }), undefined);
  await host.projectorCountIs(0);
  const back = await join(await enter(there.url, link), id);
  assert.equal(back.messages[0].display.view, 'break');
});

test('while the database is away writes are refused, and afterwards the same sockets catch up', async () => {
  const { id, host, projector } = await splitShow();
  const name = new URL(storage.databaseUrl).pathname.slice(1);
  await administer(`alter database ${name} allow_connections false`);
  await administer('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [name]);
  assert.equal((await host.set({ view: 'interim' })).code, 'unavailable');
  assert.equal(await organizer.outcome('GET', '/health'), '503 unavailable');

  await administer(`alter database ${name} allow_connections true`);
  assert.equal(await host.set({ view: 'break' }), undefined);
  await projector.received('display:state', ({ display }) => display.view === 'break');
  await (await join(organizer, id)).projectorCountIs(1);
});

test('a process whose way to the database goes silent says so, and works again once it is back', async () => {
  const direct = new URL(storage.databaseUrl);
  const ends = [];
  let silent = false;
  const relay = createServer((near) => {
    const far = connect(Number(direct.port || 5432), direct.hostname);
    for (const end of [near, far]) ends.push(end.on('error', () => end.destroy()));
    if (!silent) near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  atEnd(() => {
    relay.close();
    for (const end of ends) end.destroy();
  });
  const databaseUrl = Object.assign(new URL(direct), { host: `127.0.0.1:${relay.address().port}` }).href;
  const cutOff = await spawnServer({ ...storage, databaseUrl });
  const client = clientOf(cutOff.url, organizer.token);
  const { id, host, projector } = await splitShow(cutOff.url);
  const remote = await join(client, id);

  silent = true;
  for (const end of ends) end.unpipe();
  assert.equal(await client.outcome('GET', '/health'), '503 unavailable');
  assert.equal(await host.set({ view: 'break' }), undefined);
  assert.deepEqual([await projector.closed, await remote.closed], [1013, 1013]);

  silent = false;
  assert.equal((await client.call('setDisplay', id, { patch: { timerVisible: true } })).view, 'break');
  await host.received('display:state', ({ display }) => display.timerVisible);
});
