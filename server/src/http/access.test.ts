import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clientOf } from '../testing/client';
import { operationsOf, pathIn } from '../testing/operations';
import { runningShow, signUp, tiedShow, viaLink } from '../testing/seed';
import { testServer } from '../testing/server';

const PUBLIC = [
  'GET /auth/options',
  'POST /auth/register',
  'POST /auth/login',
  'GET /links/control/{token}',
  'POST /links/projector/{token}',
  'GET /logos/{logoId}',
  'GET /health',
  'GET /openapi.json',
];

const GUESTS_MAY = [
  'GET /competitions/{id}',
  'GET /competitions/{id}/display',
  'PATCH /competitions/{id}/display',
  'GET /competitions/{id}/participants',
  'POST /competitions/{id}/participants',
  'GET /competitions/{id}/rounds',
  'POST /competitions/{id}/rounds',
  'GET /participants/{id}',
  'GET /rounds/{id}',
  'PATCH /rounds/{id}',
  'GET /rounds/{id}/final-standings',
  'POST /rounds/{id}/start',
  'POST /rounds/{id}/end',
  'POST /rounds/{id}/reopen',
  'POST /rounds/{id}/lineup',
  'GET /rounds/{id}/performances',
  'POST /rounds/{id}/performances',
  'PUT /rounds/{id}/applause-order',
  'GET /rounds/{id}/tie-groups',
  'GET /performances/{id}',
  'PATCH /performances/{id}',
  'GET /performances/{id}/score',
  'PUT /performances/{id}/score',
  'DELETE /performances/{id}/score',
  'PUT /performances/{id}/correction',
  'DELETE /performances/{id}/correction',
  'GET /tie-groups/{id}',
  'GET /tie-groups/{id}/votes',
  'POST /tie-groups/{id}/resolution',
  'DELETE /tie-groups/{id}/resolution',
];

const server = await testServer();
const organizer = await signUp(server.url);
const show = await tiedShow(organizer);
const guarded = (await operationsOf(server.anyone)).filter(({ name }) => !PUBLIC.includes(name));
const onShow = guarded.filter(({ path }) => path.includes('{id}'));

/** A body that is no object is refused as invalid only after access was granted, so no write goes through. */
async function statusOf(client, { method, path }) {
  return (await client.request(method, pathIn(show, path), method === 'GET' ? undefined : [])).status;
}

async function assertAll(client, operations, status) {
  assert.ok(operations.length > 10);
  const before = await organizer.call('getShow', show.id);
  for (const operation of operations) assert.equal(await statusOf(client, operation), status, operation.name);
  assert.deepEqual(await organizer.call('getShow', show.id), before);
}

test('every route but the public ones needs a session', async () => {
  await assertAll(server.anyone, guarded, 401);
  await assertAll(clientOf(server.url, 'made-up'), guarded, 401);
});

test('the token of a link is not a session', async () => {
  const { token } = await organizer.ok('POST', `/competitions/${show.id}/links`, { kind: 'control' });
  await assertAll(clientOf(server.url, token), guarded, 401);
});

test('a projector can neither read nor write', async () => {
  await assertAll(await viaLink(organizer, show.id, 'projector'), guarded, 403);
});

test('to another organizer, nothing of the competition exists', async () => {
  const stranger = await signUp(server.url);
  await assertAll(stranger, onShow, 404);
  assert.deepEqual(await stranger.ok('GET', '/competitions'), []);
});

test('a guest may do what Live control leads to, and nothing else', async () => {
  const guest = await viaLink(organizer, show.id, 'control');
  const allowed = guarded.filter(({ name }) => GUESTS_MAY.includes(name));
  assert.equal(allowed.length, GUESTS_MAY.length);
  for (const operation of allowed) {
    assert.equal(await statusOf(guest, operation), operation.method === 'GET' ? 200 : 422, operation.name);
  }
  await assertAll(
    guest,
    guarded.filter((operation) => !allowed.includes(operation)),
    403,
  );
});

test('a guest has no way into another competition of the same organizer', async () => {
  const guest = await viaLink(organizer, (await runningShow(organizer)).id, 'control');
  await assertAll(
    guest,
    onShow.filter(({ name }) => GUESTS_MAY.includes(name)),
    404,
  );
});

test('a guest cannot edit a round, add a first round or let more advance by a shared rank', async () => {
  const guest = await viaLink(organizer, show.id, 'control');
  const round = { name: 'Extra', type: 'jury', advanceCount: 0, participantIds: [] };
  const shared = { method: 'shared', exceedAdvanceCount: true };
  assert.equal(await guest.outcome('PATCH', `/rounds/${show.roundId}`, { name: 'Mine' }), '403 forbidden');
  assert.equal(await guest.outcome('POST', `/competitions/${show.id}/rounds`, round), '403 forbidden');
  assert.equal(await guest.outcome('POST', `/tie-groups/${show.tieId}/resolution`, shared), '403 forbidden');
  assert.equal(await organizer.outcome('POST', `/tie-groups/${show.tieId}/resolution`, shared), '200');
});
