import assert from 'node:assert/strict';
import { join as joinPath } from 'node:path';
import { test } from 'node:test';

import { sql } from 'kysely';

import { clientOf } from '../testing/client';
import { spawnServer } from '../testing/command';
import { marksFor, runningShow, signUp } from '../testing/seed';
import { atEnd, newStorage, tempFolder, testServer } from '../testing/server';
import { join } from '../testing/socket';
import { isDiskFull } from './failures';
import { openSqlite } from './sqlite';

async function scratchDatabase() {
  const database = await openSqlite(joinPath(tempFolder(), 'scratch.sqlite'));
  atEnd(database.close);
  const insert = (trx, key) =>
    trx.insertInto('wrongPasswords').values({ key, count: 1, expiresAt: 0 }).execute();
  const keys = async () =>
    (await database.db.selectFrom('wrongPasswords').select('key').orderBy('key').execute()).map(
      ({ key }) => key,
    );
  return { ...database, insert, keys };
}

test('a lock is there after the server is killed the moment that it answers', async () => {
  const storage = await newStorage();
  const { url, kill } = await spawnServer(storage);
  const organizer = await signUp(url);
  const [id] = (await runningShow(organizer)).performanceIds;
  await organizer.call('lockScore', id, { marksTenths: marksFor(245), baseVersion: 0 });
  await kill('SIGKILL');
  const restarted = clientOf((await testServer({ storage })).url, organizer.token);
  assert.deepEqual((await restarted.call('getPerformance', id)).marksTenths, marksFor(245));
});

test('with no room on the disk, a write is refused by name, nobody hears of it, and reading goes on', async () => {
  const storage = { dataDir: tempFolder() };
  const { url, kill } = await spawnServer(storage, [], ['sh', '-c', 'ulimit -f 4096 && exec "$@"', 'sh']);
  const organizer = await signUp(url);
  const { id } = await runningShow(organizer);
  const host = await join(organizer, id);
  const sections = Array(100).fill('x'.repeat(2000));

  let added = 0;
  let answer;
  do {
    const poet = { stageName: `Poet ${added}`, sections };
    answer = await organizer.request('POST', `/competitions/${id}/participants`, poet);
  } while (answer.status === 200 && ++added);
  assert.deepEqual([answer.status, answer.body.code], [507, 'disk_full']);

  await host.settled();
  assert.equal(host.all('data:changed').length, added);
  const show = await organizer.call('getShow', id);
  assert.equal(show.participants.length, 4 + added);
  await kill();
  assert.deepEqual(
    await clientOf((await testServer({ storage })).url, organizer.token).call('getShow', id),
    show,
  );
});

test('a log that can no longer be written does not end the server', async () => {
  const { url, closeLog } = await spawnServer({ dataDir: tempFolder() }, [], ['env', 'LOG_LEVEL=info']);
  closeLog();
  const organizer = await signUp(url);
  assert.equal(await organizer.outcome('GET', `/competitions/${(await runningShow(organizer)).id}`), '200');
});

test('SQLite waits for the disk at every commit', async () => {
  const { db } = await scratchDatabase();
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
  assert.deepEqual(rows, [{ journal_mode: 'wal', synchronous: 2 }]);
});

test('a write that fails takes none of those that share its commit with it', async () => {
  const { write, insert, keys } = await scratchDatabase();
  const results = await Promise.allSettled([
    write((trx) => insert(trx, 'a')),
    write((trx) => insert(trx, 'b').then(() => insert(trx, 'a'))),
    write((trx) => insert(trx, 'c')),
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await keys(), ['a', 'c']);
});

test('when a shared commit runs out of room, just what was acknowledged is kept, and writing resumes', async () => {
  const { db, write, insert, keys } = await scratchDatabase();
  await sql`pragma max_page_count = 1`.execute(db);
  const wanted = ['a', 'b'.repeat(100_000), 'c'];
  const results = await Promise.allSettled(wanted.map((key) => write((trx) => insert(trx, key))));
  assert.ok(isDiskFull(results[1].reason));
  assert.deepEqual(
    await keys(),
    wanted.filter((_, index) => results[index].status === 'fulfilled'),
  );

  await sql`pragma max_page_count = 10000`.execute(db);
  await write((trx) => insert(trx, wanted[1]));
  assert.ok((await keys()).includes(wanted[1]));
});
