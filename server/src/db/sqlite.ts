import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Database } from './database';
import { createGroupCommit } from './groupCommit';
import { migrate } from './migrate';
import type { Tables } from './tables';

/** SQLite can roll back a failed migration, but Kysely's adapter does not ask it to. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter();
  }
}

export async function openSqlite(file: string): Promise<Database> {
  const sqlite = new Sqlite(file);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => sqlite.close() };
  const db = new Kysely<Tables>({ dialect: new Dialect({ database }) });
  try {
    // In WAL mode the default, NORMAL, can lose the last commits when the power goes.
    sqlite.exec('pragma synchronous = full; pragma fullfsync = on; pragma foreign_keys = on');
    await migrate(db, 'blob');
    sqlite.pragma('journal_mode = wal');
  } catch (error) {
    sqlite.close();
    throw error;
  }

  const { write, finished } = createGroupCommit(db, sqlite);
  return {
    db,
    write,
    snapshot: (job) => db.transaction().execute(job),
    async close() {
      await finished();
      await db.destroy();
    },
  };
}
