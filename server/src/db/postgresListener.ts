import pg from 'pg';

import type { Listener, Notice, NoticeHandlers } from './database';

export const CHANNEL = 'slam';

const RETRY_MS = 250;
/** A send that takes longer shows that the connection died silently. */
const ANSWER_WITHIN_MS = 3000;

/** LISTEN on a connection of its own, which is opened again for as long as it takes. */
export async function listen(url: string, handlers: NoticeHandlers): Promise<Listener> {
  let current: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let sending = Promise.resolve();
  let closed = false;

  function drop(client: pg.Client, error: unknown) {
    if (client !== current) return;
    current = undefined;
    client.connection.stream.destroy();
    handlers.onLost(error);
    reconnect();
  }

  async function connect() {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: ANSWER_WITHIN_MS,
      query_timeout: ANSWER_WITHIN_MS,
    });
    client.on('error', (error) => drop(client, error));
    client.on('notification', ({ payload = '' }) => handlers.onNotice(JSON.parse(payload) as Notice));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      client.connection.stream.destroy();
      throw error;
    }
    if (closed) await client.end();
    else current = client;
  }

  function reconnect() {
    if (closed) return;
    retry = setTimeout(() => connect().then(() => closed || handlers.onConnected(), reconnect), RETRY_MS);
  }

  await connect();
  return {
    connected: () => current !== undefined,
    send(notice) {
      const client = current;
      if (!client) return;
      sending = sending
        .then(async () => {
          await client.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify(notice)]);
        })
        .catch((error: unknown) => drop(client, error));
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      await current?.end();
    },
  };
}
