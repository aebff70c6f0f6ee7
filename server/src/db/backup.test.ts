import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { runCommand } from '../cli/commands';
import { clientOf } from '../testing/client';
import { enter, newLink, PNG, runningShow, signIn, signUp, tiedShow, votesFor } from '../testing/seed';
import { newStorage, tempFolder, testServer } from '../testing/server';
import { closeAfter, openDatabase } from './open';
import { PRIMARY_KEYS } from './tables';

const server = await testServer();
const organizer = await signUp(server.url);

test('a backup of a running server restores with its accounts, results, logo and links', async () => {
  const { id, tieId, performanceIds } = await tiedShow(organizer);
  const [, ...tied] = performanceIds;
  await organizer.call('resolveTie', tieId, { method: 'xo', votes: votesFor(tied[0], tied) });
  const { logoId } = await organizer.ok('PUT', `/competitions/${id}/logo`, PNG);
  const link = await newLink(organizer, id, 'projector');
  const large = await runningShow(
    organizer,
    Array.from({ length: 150 }, (_, index) => `Poet ${index}`),
  );
  for (const performanceId of large.performanceIds.slice(0, 25)) {
    await organizer.call('lockScore', performanceId, { marksTenths: [1, 2, 3, 4, 5], baseVersion: 0 });
  }

  const folder = tempFolder();
  await runCommand(server.storage, ['backup', join(folder, 'slam.backup')]);
  const storage = await newStorage();
  await runCommand(storage, ['restore', join(folder, 'slam.backup')]);
  assert.deepEqual(readdirSync(folder), ['slam.backup']);

  const { url } = await testServer({ storage });
  const restored = await signIn(url, organizer.user.email);
  for (const each of [id, large.id]) {
    assert.deepEqual(await restored.call('getShow', each), await organizer.call('getShow', each));
  }
  assert.deepEqual((await clientOf(url).request('GET', `/logos/${logoId}`)).bytes, PNG);
  await enter(url, link);
});

test('a backup leaves out no table', async () => {
  const tables = await closeAfter(openDatabase(server.storage), ({ db }) => db.introspection.getTables());
  const names = tables.map(({ name }) => name).filter((name) => !name.startsWith('formats'));
  assert.deepEqual(names.sort(), Object.keys(PRIMARY_KEYS).sort());
});

test('neither a backup nor a restore overwrites anything, and a wrong file is named', async () => {
  const file = join(tempFolder(), 'slam.backup');
  await runCommand(server.storage, ['backup', file]);
  await assert.rejects(runCommand(server.storage, ['backup', file]), /exists already/);
  await assert.rejects(runCommand(server.storage, ['restore', file]), /in use/);
  writeFileSync(file, 'a shopping list, and not a database at all');
  await assert.rejects(
    runCommand({ dataDir: tempFolder() }, ['restore', file]),
    /slam\.backup: file is not a database/,
  );
});
