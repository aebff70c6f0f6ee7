import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Database } from './database';
import { migrate } from './migrate';
import { CHANNEL, listen } from './postgresListener';
import type { Tables } from './tables';

const PATIENCE_MS = 10_000;

export async function openPostgres(url: string, onLost: (error: unknown) => void): Promise<Database> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: PATIENCE_MS,
    // A process that hangs in mid-transaction must not keep its show locked for the others.
    idle_in_transaction_session_timeout: PATIENCE_MS,
  });
  // The pool listens only to idle clients, and an error event that nobody hears ends the process.
  pool.on('connect', (client) => client.on('error', onLost));
  pool.on('error', onLost);

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db, 'bytea');
  } catch (error) {
    await db.destroy();
    throw error;
  }

  return {
    db,
    write: (job) => db.transaction().execute(job),
    snapshot: (job) => db.transaction().setIsolationLevel('repeatable read').execute(job),
    peers: {
      async notify(trx, notice) {
        await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notice)})`.execute(trx);
      },
      listen: (handlers) => listen(url, handlers),
    },
    close: () => db.destroy(),
  };
}
