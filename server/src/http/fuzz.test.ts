import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clientMessage, endpoints } from '@slam/rules';
import fc from 'fast-check';
import * as z from 'zod';

import { valuesFor } from '../testing/arbitraries';
import { clientOf } from '../testing/client';
import { operationsOf, pathIn } from '../testing/operations';
import { newLink, runningShow, signIn, signUp, tiedShow } from '../testing/seed';
import { testServer } from '../testing/server';
import { join } from '../testing/socket';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const numRuns = Number(process.env.FUZZ_RUNS ?? 12);

const server = await testServer();
const organizer = await signUp(server.url);
const coldReader = clientOf((await testServer({ storage: server.storage })).url, organizer.token);
const operations = await operationsOf(server.anyone);

function samples(schema, ids, count = numRuns) {
  return [0, 2].flatMap((junkShare) =>
    fc.sample(valuesFor(schema, ids, junkShare), { seed, numRuns: count }),
  );
}

function assertAnswered({ status, body }, what) {
  assert.ok(status < 500, `${what} gave ${status}: ${server.logs.at(-1)}`);
  if (status >= 400) assert.ok(body.code && body.message, what);
  if (status === 422) assert.ok(Object.keys(body.fields).length > 0, what);
}

test('no input to a show gives a server error or a partial write', async () => {
  let accepted = 0;
  for (const { method, path, schema } of operations.filter(
    ({ path, schema }) => schema && path.includes('{id}'),
  )) {
    const { output } = Object.values(endpoints).find(
      (endpoint) => endpoint.method === method && endpoint.path === path.replace('{id}', ':id'),
    ) ?? { output: z.any() };
    const show = await tiedShow(organizer);
    const ids = [show.roundId, ...show.participantIds, ...show.performanceIds];
    let before = await organizer.call('getShow', show.id);
    for (const [index, input] of samples(schema, ids).entries()) {
      const what = `${method} ${path} ${JSON.stringify(input)}`;
      const answer = await organizer.request(method, pathIn(show, path, index % 4), input);
      assertAnswered(answer, what);
      const stored = await coldReader.call('getShow', show.id);
      if (answer.status >= 400) assert.deepEqual(stored, before, what);
      else assert.ok(output.safeParse(answer.body).success, what);
      if (stored.display.revision > before.display.revision) {
        accepted += 1;
        assert.deepEqual(await organizer.call('getShow', show.id), stored, what);
      }
      before = stored;
    }
  }
  assert.ok(accepted > numRuns, 'the inputs reach the rules');
});

test('no input to an account or a link gives a server error', async () => {
  const { user } = await signUp(server.url);
  const { token } = await newLink(organizer, (await runningShow(organizer)).id, 'projector');
  const client = await signIn(server.url, user.email);
  for (const { method, path, schema } of operations.filter(
    ({ path, schema }) => schema && !path.includes('{id}'),
  )) {
    for (const input of samples(schema, [user.id], numRuns / 2)) {
      const answer = await client.request(method, path.replace('{token}', token), input);
      assertAnswered(answer, `${method} ${path} ${JSON.stringify(input)}`);
    }
  }
});

test('no value in a path gives a server error', async () => {
  for (const { method, path } of operations.filter(({ path }) => path.includes('{'))) {
    for (const value of ['x', '%00', '%zz', '%ED%A0%80', 'x'.repeat(300)]) {
      const answer = await organizer.request(method, path.replaceAll(/{\w+}/g, value));
      assertAnswered(answer, `${method} ${path} with ${value}`);
      assert.ok(answer.status >= 400);
    }
  }
});

test('no socket message gives a server error or ends the socket', async () => {
  const { id, roundId, performanceIds } = await runningShow(organizer);
  const host = await join(organizer, id);
  for (const message of samples(
    z.toJSONSchema(clientMessage, { io: 'input' }),
    [roundId, ...performanceIds],
    numRuns * 20,
  )) {
    if (Buffer.byteLength(JSON.stringify(message)) <= 4096) host.send(message);
  }
  for (const raw of ['', '{', 'null', '[]', Buffer.from([0xff, 0])]) host.socket.send(raw);

  assert.equal(await host.set({ view: 'break' }), undefined);
  const codes = new Set(host.messages.map(({ error }) => error?.code));
  assert.ok(codes.has('invalid') && !codes.has('internal'), server.logs.at(-1));
  assert.ok(host.all('display:state').length > 5, 'the messages reach the rules');
  assert.deepEqual(host.all('display:state').at(-1).display, await coldReader.call('getDisplay', id));
});
