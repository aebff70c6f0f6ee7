import assert from 'node:assert/strict';
import { cp, rm } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { remainingSec } from '@slam/rules';

import { openLink, registerOrganizer } from '../support/api';
import { becomes, eventually, follow } from '../support/follower';
import { startProxy } from '../support/proxy';
import { seedShow } from '../support/seed';
import { launchServer } from '../support/server';

let server;
let organizer;
before(async () => {
  server = await launchServer();
  organizer = await registerOrganizer(server.url);
});
after(() => server.close());

async function connect(t, kind) {
  const show = await seedShow(organizer);
  const link = await startProxy(server.url);
  const device = follow(link.url, await openLink(organizer, show.id, kind));
  t.after(() => {
    device.close();
    return link.close();
  });
  await becomes(device, 'online');
  const project = (patch) => organizer.call('setDisplay', show.id, { patch });
  const shows = (view, withinMs?) =>
    eventually(() => assert.equal(device.state.display.view, view), withinMs);
  return { show, link, device, project, shows };
}

describe('on a bad link', { concurrency: true }, () => {
  for (const fault of ['stall', 'blackOut', 'cut']) {
    test(`${fault}: noticed within 5 s, and right again within 2 s`, async (t) => {
      const { link, device, project, shows } = await connect(t, 'projector');
      link[fault]();
      await becomes(device, 'offline', 5000);
      await project({ view: 'break' });
      // Long enough for the pauses between tries to reach their longest.
      await sleep(2000);
      assert.equal(device.state.display.view, 'title');
      link.restore();
      await shows('break', 2000);
      assert.equal(device.status, 'online');
    });
  }

  test('a slow link is not taken for a dead one', async (t) => {
    const { link, device } = await connect(t, 'control');
    link.delay(600);
    for (const view of ['break', 'title', 'break', 'title']) {
      assert.equal(await device.setDisplay({ patch: { view } }), null);
    }
    assert.equal(device.status, 'online');
  });

  test('a command given offline is refused at once and never sent later', async (t) => {
    const { show, link, device } = await connect(t, 'control');
    link.cut();
    await becomes(device, 'offline');
    assert.equal((await device.setDisplay({ patch: { view: 'break' } })).code, 'offline');
    link.restore();
    await becomes(device, 'online');
    assert.equal(await device.setDisplay({ patch: { timerVisible: true } }), null);
    assert.equal((await show.read()).display.view, 'title');
  });

  for (const fault of ['stall', 'blackOut']) {
    test(`${fault}: a command that was reported as not sent does not fire later`, async (t) => {
      const { show, link, device } = await connect(t, 'control');
      link[fault]();
      assert.equal((await device.setDisplay({ patch: { view: 'break' } })).code, 'offline');
      await sleep(3000);
      link.restore();
      await becomes(device, 'online');
      assert.equal(await device.setDisplay({ patch: { timerVisible: true } }), null);
      assert.equal((await show.read()).display.view, 'title');
    });
  }

  test('coming back from the background catches up without waiting for a heartbeat', async (t) => {
    const { link, device, project, shows } = await connect(t, 'control');
    link.blackOut();
    await project({ view: 'break' });
    link.restore();
    device.resync();
    await shows('break', 2000);
  });

  test('a regenerated link and a deleted competition end the connection for good', async (t) => {
    const revoked = await connect(t, 'projector');
    await organizer.request('POST', `/competitions/${revoked.show.id}/links`, { kind: 'projector' });
    await becomes(revoked.device, 'sessionEnded');

    const deleted = await connect(t, 'control');
    await organizer.request('DELETE', `/competitions/${deleted.show.id}`);
    await becomes(deleted.device, 'competitionGone');
  });
});

describe('one at a time', () => {
  test('a device whose clock is 90 s fast, and then jumps, counts down with the server', async (t) => {
    const trueNow = Date.now;
    let errorMs = 90_000;
    t.mock.method(Date, 'now', () => trueNow() + errorMs);
    const { device, project } = await connect(t, 'projector');
    const timer = await project({ timer: 'start' });
    const agrees = () =>
      assert.ok(Math.abs(remainingSec(timer, device.now()) - remainingSec(timer, trueNow())) <= 1);
    agrees();
    errorMs = -3_600_000;
    await eventually(agrees, 5000);
  });

  test('after a restore from a backup, the older state is taken as the new baseline', async (t) => {
    const { device, project, shows } = await connect(t, 'projector');
    const backup = `${server.dataDir}-backup`;
    t.after(() => rm(backup, { recursive: true }));
    await server.kill();
    await cp(server.dataDir, backup, { recursive: true });
    await server.restart();
    for (const view of ['break', 'title', 'break']) await project({ view });
    await shows('break');

    await server.kill();
    await rm(server.dataDir, { recursive: true });
    await cp(backup, server.dataDir, { recursive: true });
    await server.restart();
    await shows('title', 2000);
    await project({ view: 'interim' });
    await shows('interim');
    assert.equal(device.status, 'online');
  });
});
