import { EventEmitter, once } from 'node:events';

import { SUBPROTOCOL, type DisplayPatch, type ServerMessage } from '@slam/rules';
import { WebSocket, type ClientOptions } from 'ws';

import type { Client } from './client';

const PATIENCE_MS = 20_000;

type Message<Type> = Extract<ServerMessage, { type: Type }>;

/** Opens the socket as a browser does, and keeps all that arrives. */
export function connect({ url, token }: Client, competitionId: string, options?: ClientOptions) {
  const address = `${url.replace('http', 'ws')}/competitions/${competitionId}/live`;
  const socket = new WebSocket(address, token ? [SUBPROTOCOL, `bearer.${token}`] : [], options);
  const messages: ServerMessage[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  let commands = 0;
  socket.on('error', (error) => arrivals.listenerCount('error') > 0 && arrivals.emit('error', error));
  socket.on('message', (data: Buffer) => {
    messages.push(JSON.parse(data.toString()) as ServerMessage);
    arrivals.emit('message');
  });

  function all<Type extends ServerMessage['type']>(type: Type) {
    return messages.filter((message): message is Message<Type> => message.type === type);
  }

  async function until<T>(select: () => T | undefined | false): Promise<T> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const found = select();
      if (found) return found;
      await once(arrivals, 'message', { signal });
    }
  }

  /** The first such message, whether it has come already or not. */
  function received<Type extends ServerMessage['type']>(
    type: Type,
    test?: (message: Message<Type>) => unknown,
  ) {
    return until(() => all(type).find(test ?? Boolean));
  }

  const send = (message: unknown) => socket.send(JSON.stringify(message));

  return {
    socket,
    messages,
    closed,
    all,
    received,
    send,
    projectorCountIs: (count: number) => until(() => all('presence').at(-1)?.projectors === count),
    /** Resolves to the error, if there is one. */
    async set(patch: DisplayPatch, forPerformanceId?: string) {
      const id = `command-${++commands}`;
      send({ type: 'display:set', id, patch, forPerformanceId });
      return (await received('display:ack', (ack) => ack.id === id)).error;
    },
    /** Once this resolves, all that the server sent before it has arrived. */
    async settled() {
      const t = ++commands;
      send({ type: 'ping', t });
      await received('pong', (pong) => pong.t === t);
    },
  };
}

export async function join(client: Client, competitionId: string, options?: ClientOptions) {
  const connection = connect(client, competitionId, options);
  await connection.received('display:state');
  return connection;
}
