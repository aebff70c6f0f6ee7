import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { errorMessage, SetupError } from '../errors';
import { insertAll } from './batches';
import { closeAfter, openDatabase, openExisting, type Storage } from './open';
import { openSqlite } from './sqlite';
import { PRIMARY_KEYS, type Db, type Tables } from './tables';

/** Small, because a row can hold a logo. */
const PAGE_ROWS = 100;

async function copyTable(from: Db, to: Db, table: keyof Tables): Promise<void> {
  const key: string[] = PRIMARY_KEYS[table];
  const columns = sql.join(key.map((column) => sql.id(column)));
  let last: Record<string, unknown> | undefined;
  do {
    const after = last && sql`where (${columns}) > (${sql.join(key.map((column) => last?.[column]))})`;
    const { rows } = await sql<Tables[typeof table]>`
      select * from ${sql.table(table)} ${after ?? sql``} order by ${columns} limit ${PAGE_ROWS}`.execute(
      from,
    );
    await insertAll(to, table, rows);
    last = rows.at(-1);
  } while (last);
}

async function copyTables(from: Db, to: Db): Promise<void> {
  for (const table of Object.keys(PRIMARY_KEYS) as (keyof Tables)[]) await copyTable(from, to, table);
}

/** Everything else belongs to an account. */
async function hasAccounts(db: Db): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

function explained(what: string, error: unknown): SetupError {
  return error instanceof SetupError
    ? error
    : new SetupError(`${what}: ${errorMessage(error)}`, { cause: error });
}

/** One moment of either database as an SQLite file. The server can keep running. */
export async function backUp(storage: Storage, file: string): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    await writeFile(partial, '', { mode: 0o600 });
    await closeAfter(openExisting(storage), (source) =>
      closeAfter(openSqlite(partial), (target) =>
        source.snapshot((from) => target.write((to) => copyTables(from, to))),
      ),
    );
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true });
    throw explained(`Cannot back up to ${file}`, error);
  }
}

/** Fills an empty database of either kind, so that a restore never overwrites anything. */
export async function restore(storage: Storage, file: string): Promise<void> {
  // Opening brings a file to the current format, which must not happen to the backup itself.
  const folder = await mkdtemp(join(tmpdir(), 'slam-restore-'));
  const copy = join(folder, 'backup.sqlite');
  try {
    await copyFile(file, copy);
    await chmod(copy, 0o600);
    await closeAfter(openSqlite(copy), async (source) => {
      if (!(await hasAccounts(source.db))) throw new SetupError(`${file} holds no accounts to restore.`);
      await closeAfter(openDatabase(storage), (target) =>
        target.write(async (to) => {
          if (await hasAccounts(to)) {
            throw new SetupError(
              'This database is in use. Restore into a new one, with --data or DATABASE_URL.',
            );
          }
          await copyTables(source.db, to);
        }),
      );
    });
  } catch (error) {
    throw explained(`Cannot restore from ${file}`, error);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
