import websocket from '@fastify/websocket';
import { idField, LIMITS, SUBPROTOCOL } from '@slam/rules';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { bearerToken, digest } from '../accounts/sessions';
import type { Services } from '../services';
import { Connection } from './connection';
import { converse } from './conversation';

/** Browsers cannot set a header on a socket, so they offer the token as a subprotocol. */
function tokenOf({ headers }: FastifyRequest): string {
  const offered = /(?:^|,)\s*bearer\.([\w-]+)/.exec(headers['sec-websocket-protocol'] ?? '')?.[1];
  return bearerToken(headers.authorization) ?? offered ?? '';
}

export async function addSocketRoute(app: FastifyInstance, services: Services): Promise<void> {
  const options = {
    maxPayload: LIMITS.socketMessageBytes,
    handleProtocols: (offered: Set<string>) => offered.has(SUBPROTOCOL) && SUBPROTOCOL,
    // One message per turn of the event loop, so that a flood on one socket lets the others through.
    allowSynchronousEvents: false,
    closeTimeout: 1000,
  };
  await app.register(websocket, {
    options,
    // ws is closing the socket already, with a code that says why.
    errorHandler: (error, _socket, request) => request.log.info(error),
  });

  app.get<{ Params: { id: string } }>('/competitions/:id/live', { websocket: true }, (socket, request) => {
    const connection = new Connection(socket, digest(tokenOf(request)));
    const competitionId = idField.safeParse(request.params.id).data;
    if (competitionId) converse(connection, competitionId, services, app.log);
    else connection.close('competitionGone');
  });
}
