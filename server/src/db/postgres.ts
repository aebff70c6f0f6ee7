import type { Socket } from 'node:net';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Database } from './database';
import { migrate } from './migrate';
import { CHANNEL, listen } from './postgresListener';
import type { Tables } from './tables';

const PATIENCE_MS = 6000;

/**
 * Gives up a connection that goes silent while in use. pg's own `query_timeout` would put it back into
 * the pool with its transaction still open.
 */
function dropSilentConnections(pool: pg.Pool): void {
  const socketOf = (client: pg.PoolClient) => client.connection.stream as Socket;
  function giveUp(this: Socket) {
    this.destroy(new Error('The database did not answer before the timeout.'));
  }
  pool.on('acquire', (client) => socketOf(client).setTimeout(PATIENCE_MS, giveUp));
  pool.on('release', (_error, client) => socketOf(client).setTimeout(0, giveUp));
}

export async function openPostgres(url: string, onLost: (error: unknown) => void): Promise<Database> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: PATIENCE_MS,
    // A process that hangs in mid-transaction must not keep its show locked for the others.
    idle_in_transaction_session_timeout: PATIENCE_MS - 1000,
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
  dropSilentConnections(pool);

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
