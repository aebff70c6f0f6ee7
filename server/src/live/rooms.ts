import { Refusal, type Show } from '@slam/rules';
import type { FastifyBaseLogger } from 'fastify';

import { stillValid } from '../accounts/sessions';
import type { Scope } from '../db/database';
import type { Db } from '../db/tables';
import type { ShowStore } from '../shows/store';
import type { Connection } from './connection';
import { Room } from './room';

export type Rooms = ReturnType<typeof createRooms>;

/** The rooms that have a socket, and the ways to bring one back in line with the database. */
export function createRooms(db: Db, shows: ShowStore, log: FastifyBaseLogger) {
  const byId = new Map<string, Room>();
  shows.events.on('committed', (show: Show) => byId.get(show.competition.id)?.publish(show));

  /** Sockets that cannot be vouched for are closed: their clients show that, and reconnect. */
  function closeAll(room: Room, error: unknown) {
    const gone = error instanceof Refusal;
    if (!gone) log.error(error);
    for (const connection of room.connections) connection.close(gone ? 'competitionGone' : 'tryAgain');
  }

  async function refresh(room: Room): Promise<void> {
    try {
      room.publish(await shows.read(room.id));
    } catch (error) {
      closeAll(room, error);
    }
  }

  async function recheck(room: Room): Promise<void> {
    const connections = [...room.connections];
    try {
      const valid = await stillValid(
        db,
        connections.map(({ tokenHash }) => tokenHash),
      );
      const show = await shows.read(room.id);
      for (const connection of connections) {
        if (!valid.has(connection.tokenHash)) connection.close('sessionEnded');
      }
      room.publish(show);
    } catch (error) {
      closeAll(room, error);
    }
  }

  return {
    get: (id: string) => byId.get(id),
    all: () => [...byId.values()],
    refresh,
    recheck,

    /** A room that has not read its show yet could be anyone's. */
    within(scope: Scope): Room[] {
      if ('competitionId' in scope) return [byId.get(scope.competitionId) ?? []].flat();
      return [...byId.values()].filter(({ show }) => !show || show.competition.ownerId === scope.ownerId);
    },

    enter(id: string, connection: Connection): Room {
      const room = byId.get(id) ?? new Room(id);
      byId.set(id, room);
      room.connections.add(connection);
      return room;
    },

    leave(room: Room, connection: Connection): void {
      room.remove(connection);
      if (room.connections.size === 0) byId.delete(room.id);
    },
  };
}
