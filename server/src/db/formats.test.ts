import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { showRecord } from '@slam/rules';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { enter, marksFor, PNG, signIn } from '../testing/seed';
import { newStorage, tempFolder, testServer } from '../testing/server';
import { join as joinShow } from '../testing/socket';
import { restore } from './backup';
import { closeAfter, DATABASE_FILE, openDatabase } from './open';

function folderInFormat1(amendment = '') {
  const dataDir = tempFolder();
  const script = readFileSync(new URL('format1.fixture.sql', import.meta.url), 'utf8');
  new Sqlite(join(dataDir, DATABASE_FILE)).exec(script + amendment).close();
  return dataDir;
}

async function assertEveningGoesOn(storage) {
  const { url, anyone } = await testServer({ storage });
  const organizer = await signIn(url, 'sam@example.org');
  const [{ id, hosts, logoId }] = await organizer.ok('GET', '/competitions');
  assert.deepEqual(hosts, ['Zoë']);
  assert.deepEqual((await anyone.request('GET', `/logos/${logoId}`)).bytes, PNG);

  const { participants, rounds } = showRecord.parse(await organizer.call('getShow', id));
  const [heat, final, encore] = rounds;
  const nameOf = (participantId) => participants.find((poet) => poet.id === participantId).stageName;
  const table = (rows) => rows.map((row) => `${row.place} ${nameOf(row.participantId)} ${row.totalTenths}`);
  assert.deepEqual(table(heat.standings), ['1 Ada 250', '2 Cy 240', '3 Bo 240', '3 Di 240']);
  assert.equal((await organizer.call('listVotes', heat.tieGroups[0].id)).length, 15);
  assert.deepEqual(
    encore.groups.map(({ name }) => name),
    ['Left', 'Right'],
  );

  const [link] = await organizer.ok('GET', `/competitions/${id}/links`);
  const projector = await joinShow(await enter(url, link), id);
  assert.equal(projector.messages[0].frame.scene.text, 'Second poem');
  const lock = { marksTenths: marksFor(220), baseVersion: 0 };
  const { standings } = await organizer.call('lockScore', final.performances[0].id, lock);
  assert.deepEqual(table(standings), ['1 Cy 475', '2 Ada 470']);
}

test('a database in format 1 opens, and its evening goes on', () =>
  assertEveningGoesOn({ dataDir: folderInFormat1() }));

test('a backup in format 1 restores, and its evening goes on', async () => {
  const storage = await newStorage();
  await restore(storage, join(folderInFormat1(), DATABASE_FILE));
  await assertEveningGoesOn(storage);
});

const NEWER = "insert into formats values ('0999', '2099-01-01T00:00:00.000Z')";

test('a database from a newer version is refused', async () => {
  const storage = await newStorage();
  await closeAfter(openDatabase(storage), ({ db }) => sql.raw(NEWER).execute(db));
  await assert.rejects(testServer({ storage }), /format 999, from a newer version/);
});

test('a file from a newer version keeps every byte', async () => {
  const dataDir = folderInFormat1(NEWER);
  const file = join(dataDir, DATABASE_FILE);
  const before = readFileSync(file);
  await assert.rejects(testServer({ storage: { dataDir } }), /newer version/);
  await assert.rejects(restore(await newStorage(), file), /newer version/);
  assert.ok(readFileSync(file).equals(before));
});
