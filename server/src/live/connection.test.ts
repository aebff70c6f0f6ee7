import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { WebSocket, WebSocketServer } from 'ws';

import { Connection } from './connection';
import { createInbox } from './inbox';

async function pair(t, clientOptions) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, clientOptions);
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  t.after(() => {
    for (const end of [client, socket]) end.terminate();
    server.close();
  });
  return { client, socket, connection: new Connection(socket, '') };
}

test('a quiet peer that answers protocol pings stays', async (t) => {
  const { socket, connection } = await pair(t);
  for (let round = 0; round < 5; round++) {
    connection.checkPulse();
    connection.checkPulse();
    await once(socket, 'pong');
  }
  assert.ok(connection.open);
});

test('a peer that answers nothing is cut off', async (t) => {
  const { connection } = await pair(t, { autoPong: false });
  for (let beat = 0; beat < 4; beat++) connection.checkPulse();
  assert.ok(connection.open);
  connection.checkPulse();
  assert.ok(!connection.open);
});

test('a peer that stops reading is cut off before its backlog passes a megabyte or so', async (t) => {
  const { client, socket, connection } = await pair(t);
  client.pause();
  const message = Buffer.alloc(64 * 1024, 'x');
  while (connection.open) {
    assert.ok(socket.bufferedAmount < 1.2 * 1024 * 1024);
    connection.send(message);
    await setImmediate();
  }
});

test('a socket is not read from while many of its commands wait, and none is lost', async (t) => {
  const { socket, connection } = await pair(t);
  const enqueue = createInbox(connection);
  const done = [];
  for (let index = 0; index < 40; index++) enqueue(async () => void done.push(index));
  assert.ok(socket.isPaused);
  await setImmediate();
  assert.deepEqual(done, [...Array(40).keys()]);
  assert.ok(!socket.isPaused);
});

test('a socket is not read from for the rest of a second in which it sent a thousand messages', async (t) => {
  const { socket, connection } = await pair(t);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  createInbox(connection);
  for (let count = 0; count < 1000; count++) socket.emit('message', Buffer.from('{}'));
  assert.ok(socket.isPaused);
  t.mock.timers.tick(1001);
  assert.ok(!socket.isPaused);
});
