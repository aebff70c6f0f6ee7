import { CLOSE_CODES, dataChanged, Refusal } from '@slam/rules';

import { roleOf } from './account';

/** A `WebSocket` that speaks the live messages to the repository, in process. */
export function createSockets(repository, network) {
  const open = new Set();
  const socketsOf = (competitionId) => [...open].filter((socket) => socket.competitionId === competitionId);
  const stateOf = ({ display }) => ({ type: 'display:state', display, now: Date.now() });

  repository.events.on('change', (before, after) => {
    for (const socket of socketsOf(after.competition.id)) {
      socket.deliver(stateOf(after));
      if (dataChanged(before, after))
        socket.deliver({ type: 'data:changed', revision: after.display.revision });
    }
  });
  repository.events.on('remove', (id) =>
    socketsOf(id).forEach((socket) => socket.drop(CLOSE_CODES.competitionGone)),
  );

  class StandInSocket {
    constructor(url, _protocols, options) {
      this.competitionId = url.split('/').at(-2);
      this.role = roleOf(new Headers(options?.headers).get('authorization'));
      if (!network.online) return this.drop(1006);
      if (!this.role) return this.drop(CLOSE_CODES.sessionEnded);
      if (!repository.competitions().some(({ id }) => id === this.competitionId))
        return this.drop(CLOSE_CODES.competitionGone);
      open.add(this);
      this.deliver(stateOf(repository.show(this.competitionId)));
      this.deliver({ type: 'presence', projectors: network.projectors });
    }

    send(text) {
      const { type, id, t, ...input } = JSON.parse(text);
      if (type === 'ping') return this.deliver({ type: 'pong', t, now: Date.now() });
      try {
        repository.call('setDisplay', this.competitionId, input, this.role);
        this.deliver({ type: 'display:ack', id });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        this.deliver({ type: 'display:ack', id, error: error.body });
      }
    }

    close() {
      open.delete(this);
    }

    deliver(message) {
      setTimeout(() => this.onmessage?.({ data: JSON.stringify(message) }));
    }

    drop(code) {
      this.close();
      setTimeout(() => this.onclose?.({ code }));
    }
  }

  return { WebSocket: StandInSocket, dropAll: (code) => [...open].forEach((socket) => socket.drop(code)) };
}
