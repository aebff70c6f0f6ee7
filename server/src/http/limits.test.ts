import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIMITS } from '@slam/rules';

import { clientOf } from '../testing/client';
import { runningShow, signUp } from '../testing/seed';
import { testServer } from '../testing/server';
import { createRateLimit, RATES } from './rates';

const server = await testServer({ trustProxy: '127.0.0.1' });
const organizer = await signUp(server.url);

async function assertRefused(path, input, status, limit) {
  const answer = await organizer.request('POST', path, input);
  assert.equal(answer.status, status);
  assert.match(answer.body.message, limit);
}

test('a show holds 200 participants and 50 rounds, and the refusal of more names the limit', async () => {
  const names = Array.from({ length: LIMITS.participants }, (_, index) => `Poet ${index}`);
  const { id } = await runningShow(organizer, names);
  await assertRefused(`/competitions/${id}/participants`, { stageName: 'One more' }, 422, /200 participants/);

  const round = { name: 'Round', type: 'jury', advanceCount: 0, participantIds: [] };
  for (let count = 1; count < LIMITS.rounds; count++) await organizer.call('addRound', id, round);
  await assertRefused(`/competitions/${id}/rounds`, round, 422, /50 rounds/);
});

test('the longest text fits, and a longer text or body is refused by name', async () => {
  const path = `/competitions/${(await runningShow(organizer)).id}/participants`;
  const poet = (count, length) => ({ stageName: 'Epic', sections: Array(count).fill('語'.repeat(length)) });
  await assertRefused(path, poet(201, 1), 422, /200 sections/);
  await assertRefused(path, poet(1, 2001), 422, /2000 characters/);
  await assertRefused(path, poet(400, 2000), 413, /2 MB/);
  assert.deepEqual((await organizer.ok('POST', path, poet(200, 2000))).sections, poet(200, 2000).sections);
});

test('a missing body counts as empty, and a broken one says what is wrong', async () => {
  const { roundId } = await runningShow(organizer);
  const send = (type, body) =>
    clientOf(server.url, organizer.token, { 'content-type': type }).outcome(
      'POST',
      `/rounds/${roundId}/start`,
      body,
    );
  assert.equal(await send('application/json'), '200');
  assert.equal(await send('application/json', Buffer.from('{"a":')), '422 invalid');
  assert.equal(await send('text/plain', {}), '415 not_json');
  assert.equal(await organizer.outcome('POST', '/no/such/route'), '404 not_found');
});

test('sign-ins are limited for each address that the proxy reports', async () => {
  const from = (address) => clientOf(server.url, undefined, { 'x-forwarded-for': address });
  for (let count = 0; count < RATES.signIn.requests; count++) {
    assert.equal(await from('203.0.113.1').outcome('POST', '/auth/login'), '422 invalid');
  }
  const { status, headers } = await from('203.0.113.1').request('POST', '/auth/login');
  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) > 0);
  assert.equal(await from('203.0.113.2').outcome('POST', '/auth/login'), '422 invalid');
  assert.equal(await from('203.0.113.1').outcome('GET', '/links/control/unknown'), '404 link_unknown');
});

test('the rate of a session leaves room for 50 commands a second, and stops only the one that floods', (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const count = createRateLimit(RATES.session);
  for (let tick = 0; tick < 3000; tick++) {
    count('host');
    t.mock.timers.tick(20);
  }
  for (let request = 0; request < RATES.session.requests; request++) count('flood');
  assert.throws(() => count('flood'), { status: 429, message: /More than 3000 requests in 5 seconds/ });
  count('host');
  t.mock.timers.tick(5000);
  count('flood');
});
