import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLOSE_CODES } from '@slam/rules';

import { enter, newLink, runningShow, signUp, viaLink } from '../testing/seed';
import { testServer } from '../testing/server';
import { connect, join } from '../testing/socket';

const server = await testServer();
const { anyone } = server;
const organizer = await signUp(server.url);

const otherPin = ({ pin }) => (pin === '0000' ? '1111' : '0000');
const tryPin = ({ token }, pin) => anyone.outcome('POST', `/links/projector/${token}`, { pin });

test('links have a token of 32 characters, only the projector a PIN, and reading changes neither', async () => {
  const { id } = await runningShow(organizer);
  const list = () => organizer.ok('GET', `/competitions/${id}/links`);
  assert.deepEqual(await list(), []);
  const [projector, control] = [
    await newLink(organizer, id, 'projector'),
    await newLink(organizer, id, 'control'),
  ];
  assert.match(projector.token, /^[\w-]{32}$/);
  assert.match(projector.pin, /^\d{4}$/);
  assert.equal(projector.url, `${server.url}/projector/${projector.token}`);
  assert.equal(control.url, `${server.url}/app/control/${control.token}`);
  assert.equal(control.pin, undefined);
  assert.deepEqual(await list(), [projector, control]);
  assert.equal(await anyone.outcome('GET', `/links/control/${projector.token}`), '404 link_unknown');
});

test('the fifth wrong PIN blocks entry for 60 s, for the right PIN too, while admitted projectors run on', async (t) => {
  const { id } = await runningShow(organizer);
  const link = await newLink(organizer, id, 'projector');
  const admitted = await enter(server.url, link);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  for (let count = 0; count < 4; count++) assert.equal(await tryPin(link, otherPin(link)), '401 wrong_pin');
  const fifth = await anyone.request('POST', `/links/projector/${link.token}`, { pin: otherPin(link) });
  assert.deepEqual(
    [fifth.status, fifth.body.code, fifth.headers.get('retry-after')],
    [429, 'pin_blocked', '60'],
  );

  t.mock.timers.tick(59_999);
  assert.equal(await tryPin(link, link.pin), '429 pin_blocked');
  await join(admitted, id);
  t.mock.timers.tick(1);
  assert.equal(await tryPin(link, otherPin(link)), '401 wrong_pin');
  assert.equal(await tryPin(link, link.pin), '200');
});

test('wrong PINs sent at once are all counted', async () => {
  const link = await newLink(organizer, (await runningShow(organizer)).id, 'projector');
  const outcomes = await Promise.all(Array.from({ length: 20 }, () => tryPin(link, otherPin(link))));
  assert.equal(outcomes.filter((outcome) => outcome === '401 wrong_pin').length, 4);
});

test('regenerating a link closes its sockets, ends its sessions and gives a new PIN', async () => {
  const { id } = await runningShow(organizer);
  const old = await newLink(organizer, id, 'projector');
  const session = await enter(server.url, old);
  const projector = await join(session, id);
  const guest = await join(await viaLink(organizer, id, 'control'), id);

  assert.notEqual((await newLink(organizer, id, 'projector')).pin, old.pin);
  assert.equal(await projector.closed, CLOSE_CODES.sessionEnded);
  assert.equal(await connect(session, id).closed, CLOSE_CODES.sessionEnded);
  assert.equal(await tryPin(old, old.pin), '404 link_revoked');
  assert.equal(await guest.set({ view: 'break' }), undefined);
});

test('naming the token to replace makes a repeat harmless', async () => {
  const path = `/competitions/${(await runningShow(organizer)).id}/links`;
  const twice = (replaces) =>
    Promise.all([1, 2].map(() => organizer.ok('POST', path, { kind: 'control', replaces })));
  const [created, createdAgain] = await twice('');
  assert.deepEqual(createdAgain, created);
  const [replaced, replacedAgain] = await twice(created.token);
  assert.deepEqual(replacedAgain, replaced);
  assert.notEqual(replaced.token, created.token);
});

test('a deleted link says that it was revoked, and its guests are out', async () => {
  const { id } = await runningShow(organizer);
  const link = await newLink(organizer, id, 'control');
  const guest = await enter(server.url, link);
  const revoke = () => organizer.outcome('DELETE', `/competitions/${id}/links/control`);
  assert.deepEqual([await revoke(), await revoke()], ['204', '204']);
  assert.equal(await anyone.outcome('GET', `/links/control/${link.token}`), '404 link_revoked');
  assert.equal(await guest.outcome('GET', `/competitions/${id}`), '401 unauthorized');
});

test('a session that enters while its link is regenerated does not outlive the link', async () => {
  const { id } = await runningShow(organizer);
  const link = await newLink(organizer, id, 'control');
  const entering = () =>
    Array.from({ length: 5 }, () => anyone.request('GET', `/links/control/${link.token}`));
  await enter(server.url, link);
  const [early, , late] = await Promise.all([
    Promise.all(entering()),
    newLink(organizer, id, 'control'),
    Promise.all(entering()),
  ]);
  for (const { status, body } of [...early, ...late]) {
    if (status !== 200) assert.equal(body.code, 'link_revoked');
    else
      assert.equal(
        await connect({ url: server.url, token: body.token }, id).closed,
        CLOSE_CODES.sessionEnded,
      );
  }
});
