import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';

import jsQR from 'jsqr';
import { WebSocket } from 'ws';

import { banner } from './cli/banner';
import { listenHost, publicOrigin } from './network';
import { enter, newLink, PASSWORD, runningShow, signUp } from './testing/seed';
import { testServer } from './testing/server';
import { join } from './testing/socket';

const ipv4 = (address, internal = false) => [{ family: 'IPv4', address, internal }];

async function projectorUrl(server) {
  const organizer = await signUp(server.url);
  return (await newLink(organizer, (await runningShow(organizer)).id, 'projector')).url;
}

/** Reads the half blocks of a terminal as a camera would. */
function scan(printed) {
  const lines = printed
    .split('\n')
    .filter((line) => line.includes('█'))
    .map((line) => line.slice(2));
  const [width, height] = [lines[0].length * 4, lines.length * 8];
  const pixels = Uint8ClampedArray.from({ length: width * height * 4 }, (_, index) => {
    const [x, y] = [(index >> 2) % width, Math.floor((index >> 2) / width)];
    return (y % 8 < 4 ? '█▀' : '█▄').includes(lines[y >> 3][x >> 2]) ? 255 : 0;
  });
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

test('with --lan, links and the QR code carry the address on the Wi-Fi, also after it changes', async () => {
  const interfaces = {
    lo: ipv4('127.0.0.1', true),
    docker0: ipv4('172.17.0.1'),
    wlan0: ipv4('192.168.1.20'),
  };
  const options = { lan: true, host: '127.0.0.1', listInterfaces: () => interfaces };
  const server = await testServer(options);
  const { port } = new URL(server.url);
  const printed = banner(server, { ...options, ...server.storage });
  assert.equal(/http:\S+/.exec(printed)[0], server.url);
  assert.equal(scan(printed), `http://192.168.1.20:${port}/app`);
  assert.match(printed, /plain HTTP, for a network that you trust/);

  interfaces.wlan0 = ipv4('10.0.0.7');
  assert.equal(new URL(await projectorUrl(server)).origin, `http://10.0.0.7:${port}`);
});

test('the server leaves loopback only for --lan, or behind HTTPS', () => {
  assert.equal(listenHost({}), '127.0.0.1');
  assert.equal(listenHost({ lan: true }), '0.0.0.0');
  assert.equal(listenHost({ host: '0.0.0.0', publicUrl: 'https://slam.example.org' }), '0.0.0.0');
  assert.throws(
    () => listenHost({ host: '0.0.0.0', publicUrl: 'http://slam.example.org' }),
    /https PUBLIC_URL/,
  );
});

test('links carry PUBLIC_URL, which is an address without a path', async () => {
  const server = await testServer({ publicUrl: 'https://Slam.example.org/' });
  assert.match(await projectorUrl(server), /^https:\/\/slam\.example\.org\/projector\/[\w-]{32}$/);
  for (const publicUrl of ['slam.example.org', 'https://example.org/slam', 'ftp://example.org']) {
    assert.throws(() => publicOrigin({ publicUrl }), /PUBLIC_URL/);
  }
});

test('logs name routes, and hold no token, PIN or password', async () => {
  const server = await testServer({ logLevel: 'info' });
  const organizer = await signUp(server.url);
  const { id } = await runningShow(organizer);
  const secrets = [PASSWORD, organizer.token];
  for (const kind of ['projector', 'control']) {
    const link = await newLink(organizer, id, kind);
    const session = await enter(server.url, link);
    await join(session, id);
    const page = new URL(link.url).pathname;
    for (const path of [page, `${page}/more`, `${page}%zz`, `/links/${link.token}?t=${link.token}`]) {
      await session.request('GET', path);
    }
    const strayUpgrade = new WebSocket(server.url.replace('http', 'ws') + page);
    await new Promise((resolve) => strayUpgrade.on('error', resolve).on('close', resolve));
    secrets.push(link.token, session.token, `"${link.pin}"`);
  }
  const logs = server.logs.join('');
  assert.match(logs, /"route":"\/links\/control\/:token"/);
  for (const secret of secrets)
    assert.ok(
      !logs.includes(secret),
      server.logs.find((line) => line.includes(secret)),
    );
});

test('a stop tells sockets to come back, and does not wait for a request that never ends', async () => {
  const server = await testServer();
  const organizer = await signUp(server.url);
  const { id } = await runningShow(organizer);
  const stalled = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  stalled.write(
    'POST /auth/login HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{',
  );
  const host = await join(organizer, id);
  await Promise.all([server.close(), once(stalled, 'close')]);
  assert.equal(await host.closed, 1001);
});
