import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLOSE_CODES } from '@slam/rules';

import { closeAfter, openDatabase } from '../db/open';
import { PRIMARY_KEYS } from '../db/tables';
import { clientOf } from '../testing/client';
import { PASSWORD, PNG, runningShow, signIn, signUp, tiedShow, viaLink, votesFor } from '../testing/seed';
import { testServer } from '../testing/server';
import { join } from '../testing/socket';

const DAY_MS = 86_400_000;
const server = await testServer({ trustProxy: '127.0.0.1' });
const { anyone } = server;

async function dump(storage) {
  return closeAfter(openDatabase(storage), async ({ db }) => {
    const tables = Object.keys(PRIMARY_KEYS).map((table) => db.selectFrom(table).selectAll().execute());
    return (await Promise.all(tables)).flat();
  });
}

test('an e-mail address is the same account however it is typed', async () => {
  const account = { email: ' Mira@Example.org ', password: PASSWORD, displayName: 'Mira' };
  const { user } = await anyone.ok('POST', '/auth/register', account);
  assert.deepEqual(Object.keys(user).sort(), ['createdAt', 'displayName', 'email', 'id']);
  assert.deepEqual(await (await signIn(server.url, 'MIRA@example.org')).ok('GET', '/account'), user);
  const again = await anyone.request('POST', '/auth/register', { ...account, email: 'mira@example.org' });
  assert.equal(again.status, 422);
  assert.match(again.body.fields.email, /already/);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { user } = await signUp(server.url);
  const wrong = await anyone.request('POST', '/auth/login', { email: user.email, password: 'wrong' });
  const unknown = await anyone.request('POST', '/auth/login', {
    email: 'no@example.org',
    password: PASSWORD,
  });
  assert.deepEqual([wrong.status, wrong.body.code], [401, 'wrong_credentials']);
  assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body]);
});

test('all of a password counts, although bcrypt reads only 72 bytes', async () => {
  const account = { email: 'long@example.org', password: 'é'.repeat(36), displayName: 'Long' };
  const longer = { ...account, password: `${account.password}!` };
  assert.equal(await anyone.outcome('POST', '/auth/register', longer), '422 invalid');
  await anyone.ok('POST', '/auth/register', account);
  assert.equal(await anyone.outcome('POST', '/auth/login', longer), '401 wrong_credentials');
});

test('ten wrong passwords block that account from that address for five minutes', async (t) => {
  const [{ user }, neighbour] = [await signUp(server.url), await signUp(server.url)];
  const from = (address) => clientOf(server.url, undefined, { 'x-forwarded-for': address });
  const attempt = (email, password, address = '203.0.113.1') =>
    from(address).outcome('POST', '/auth/login', { email, password });

  const guesses = await Promise.all(Array.from({ length: 12 }, () => attempt(user.email, 'guess')));
  assert.equal(guesses.filter((outcome) => outcome === '401 wrong_credentials').length, 10);
  assert.equal(await attempt(user.email, PASSWORD), '429 sign_in_blocked');
  assert.equal(await attempt(user.email, PASSWORD, '203.0.113.2'), '200');
  assert.equal(await attempt(neighbour.user.email, PASSWORD), '200');
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 5 * 60_000 });
  assert.equal(await attempt(user.email, PASSWORD), '200');
});

test('a session in use lives on, and one left alone expires', async (t) => {
  const used = await signUp(server.url);
  const left = await signIn(server.url, used.user.email);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 40 * DAY_MS });
  await used.ok('GET', '/account');
  t.mock.timers.tick(40 * DAY_MS);
  assert.equal(await used.outcome('GET', '/account'), '200');
  assert.equal(await left.outcome('GET', '/account'), '401 unauthorized');
});

test('signing out ends that session and its socket, and no other', async () => {
  const laptop = await signUp(server.url);
  const phone = await signIn(server.url, laptop.user.email);
  const { id } = await runningShow(laptop);
  const [kept, ended] = [await join(laptop, id), await join(phone, id)];
  assert.equal(await phone.outcome('POST', '/auth/logout'), '204');
  assert.equal(await ended.closed, CLOSE_CODES.sessionEnded);
  assert.equal(await phone.outcome('GET', '/account'), '401 unauthorized');
  assert.equal(await kept.set({ view: 'break' }), undefined);
});

test('a new password needs the current one, and ends the other sessions but not the links', async () => {
  const laptop = await signUp(server.url);
  const { id } = await runningShow(laptop);
  const phone = await join(await signIn(server.url, laptop.user.email), id);
  const guest = await join(await viaLink(laptop, id, 'control'), id);
  const change = (currentPassword) =>
    laptop.request('PUT', '/account/password', { currentPassword, password: 'free verse' });

  assert.deepEqual(Object.keys((await change('wrong')).body.fields), ['currentPassword']);
  assert.equal((await change(PASSWORD)).status, 204);
  assert.equal(await phone.closed, CLOSE_CODES.sessionEnded);
  assert.equal(await guest.set({ view: 'break' }), undefined);
  assert.equal((await laptop.ok('PATCH', '/account', { displayName: ' Sam  O ' })).displayName, 'Sam O');
  await signIn(server.url, laptop.user.email, 'free verse');
  await assert.rejects(signIn(server.url, laptop.user.email), /wrong_credentials/);
});

test('the database holds no password or session token, and nothing of a deleted account', async () => {
  const { url, storage } = await testServer();
  const organizer = await signUp(url);
  const { id, tieId, performanceIds } = await tiedShow(organizer);
  const [, ...tied] = performanceIds;
  await organizer.call('resolveTie', tieId, { method: 'xo', votes: votesFor(tied[0], tied) });
  await organizer.ok('PUT', `/competitions/${id}/logo`, PNG);
  const projector = await viaLink(organizer, id, 'projector');
  const { closed } = await join(projector, id);
  const stored = JSON.stringify(await dump(storage));
  for (const secret of [PASSWORD, organizer.token, projector.token]) assert.ok(!stored.includes(secret));

  const refused = await organizer.request('DELETE', '/account', { password: 'wrong' });
  assert.deepEqual(Object.keys(refused.body.fields), ['password']);
  assert.equal(await organizer.outcome('DELETE', '/account', { password: PASSWORD }), '204');
  assert.equal(await closed, CLOSE_CODES.competitionGone);
  assert.deepEqual(await dump(storage), []);
});

test('with sign-up closed, existing accounts still sign in', async () => {
  const { user } = await signUp(server.url);
  const closed = await testServer({ storage: server.storage, signupOpen: false });
  assert.deepEqual(await closed.anyone.ok('GET', '/auth/options'), { signupOpen: false });
  await assert.rejects(signUp(closed.url), /403.*signup_closed/);
  await signIn(closed.url, user.email);
});
