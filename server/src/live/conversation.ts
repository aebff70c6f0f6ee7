import {
  clientMessage,
  endpoints,
  forbidden,
  parseInput,
  Refusal,
  type ClientMessage,
  type ErrorBody,
} from '@slam/rules';
import type { FastifyBaseLogger } from 'fastify';

import { findSession, reaches, type Session } from '../accounts/sessions';
import { parseJson } from '../http/app';
import { refusalFor } from '../http/refusals';
import type { Services } from '../services';
import { locate } from '../shows/locate';
import { encode, type Connection } from './connection';
import { createInbox } from './inbox';

/** Counted apart for projectors and controllers, so that a crowd of viewers cannot shut out the host. */
const SOCKETS_PER_AUDIENCE = 5000;

type MessageId = string | number | undefined;

/** Read before the message is checked, so that an invalid command is acknowledged too. */
function idOf(value: unknown): MessageId {
  const id = typeof value === 'object' && value !== null && 'id' in value ? value.id : undefined;
  return typeof id === 'string' || typeof id === 'number' ? id : undefined;
}

/** Admits a new socket or closes it, and then answers its messages. */
export function converse(
  connection: Connection,
  competitionId: string,
  services: Services,
  log: FastifyBaseLogger,
) {
  const { database, shows, live } = services;
  const room = live.enter(competitionId, connection);
  const enqueue = createInbox(connection);
  let role: Session['role'] | undefined;

  async function admit() {
    try {
      const session = await findSession(database.db, connection.tokenHash);
      // Deleting a competition ends the sessions of its links, and those should hear the real reason.
      await locate(
        database.db,
        'competitions',
        competitionId,
        (found) => !session || reaches(session, found),
      );
      if (!session) return connection.close('sessionEnded');
      const show = await shows.read(competitionId);
      const audience = session.role === 'projector' ? 'projectors' : 'controllers';
      if (room[audience].size >= SOCKETS_PER_AUDIENCE) return connection.close('tryAgain');
      live.admit(room, connection, audience, show);
      role = session.role;
    } catch (error) {
      if (error instanceof Refusal) return connection.close('competitionGone');
      log.error(error);
      connection.close('tryAgain');
    }
  }

  function answer(id: MessageId, error?: ErrorBody) {
    if (id !== undefined) connection.send(encode({ type: 'display:ack', id, error }));
    else if (error) connection.send(encode({ type: 'error', error }));
  }

  async function obey(message: ClientMessage) {
    if (message.type === 'ping')
      return connection.send(encode({ type: 'pong', t: message.t, now: Date.now() }));
    try {
      if (role !== 'organizer' && role !== 'guest') throw forbidden('A projector only shows the display.');
      await shows.run({ competitionId, role }, endpoints.setDisplay, competitionId, message);
      answer(message.id);
    } catch (error) {
      answer(message.id, refusalFor(error, log).body);
    }
  }

  function receive(text: string) {
    let id: MessageId;
    try {
      const value = parseJson(text);
      id = idOf(value);
      const message = parseInput(clientMessage, value);
      // A pong that waited behind a command would skew the client's clock.
      if (message.type === 'ping' && role) void obey(message);
      else enqueue(() => obey(message));
    } catch (error) {
      enqueue(async () => answer(id, refusalFor(error, log).body));
    }
  }

  enqueue(admit);
  connection.socket.on('message', (data: Buffer) => receive(data.toString()));
}
