import { setImmediate } from 'node:timers/promises';

import type { Show } from '@slam/rules';
import type { FastifyBaseLogger } from 'fastify';

import type { Database, Job, Listener, Notice, Scope } from '../db/database';
import type { ShowStore } from '../shows/store';
import type { Connection } from './connection';
import { createPresence } from './presence';
import type { Audience, Room } from './room';
import { createRooms } from './rooms';

const BEAT_MS = 2000;
const DEAF_BEATS = 3;
/** Catches what no notice tells of: expired sessions, and a password reset from the command line on SQLite. */
const RECHECK_MS = 30_000;

export type Hub = Awaited<ReturnType<typeof startHub>>;

/** Keeps the sockets of this process up to date with all changes, whichever process made them. */
export async function startHub(database: Database, shows: ShowStore, log: FastifyBaseLogger) {
  const rooms = createRooms(database.db, shows, log);
  let listener: Listener | undefined = undefined;
  let deafBeats = 0;
  const presence = createPresence(
    (notice) => listener?.send(notice),
    (id) => rooms.get(id)?.setProjectorCount(presence.count(id)),
  );

  async function recheck(scope?: Scope) {
    for (const room of scope ? rooms.within(scope) : rooms.all()) {
      if (room.connections.size > 0) await rooms.recheck(room);
      // SQLite answers without a pause, and a thousand rooms in a row would hold up every tap.
      await setImmediate();
    }
  }

  function onNotice(notice: Notice) {
    if (notice.kind === 'revoked') return void recheck(notice.scope);
    if (notice.kind !== 'changed') return presence.receive(notice);
    const room = rooms.get(notice.competitionId);
    if (room && notice.revision > (room.show?.display.revision ?? -1)) void rooms.refresh(room);
  }

  function onConnected() {
    presence.hello();
    void recheck();
  }

  function beat() {
    presence.beat();
    deafBeats = listener?.connected() === false ? deafBeats + 1 : 0;
    for (const connection of rooms.all().flatMap((room) => [...room.connections])) {
      // A socket that goes on answering pings would look up to date, though changes no longer reach it.
      if (deafBeats >= DEAF_BEATS) connection.close('tryAgain');
      else connection.checkPulse();
    }
  }

  listener = await database.peers?.listen({ onNotice, onConnected, onLost: (error) => log.warn(error) });
  presence.hello();
  const timers = [setInterval(beat, BEAT_MS), setInterval(recheck, RECHECK_MS)];

  return {
    /** The socket hears nothing until it is admitted. */
    enter(competitionId: string, connection: Connection): Room {
      const room = rooms.enter(competitionId, connection);
      room.setProjectorCount(presence.count(room.id));
      connection.socket.once('close', () => {
        rooms.leave(room, connection);
        presence.set(room.id, room.projectors.size);
      });
      return room;
    },

    admit(room: Room, connection: Connection, audience: Audience, show: Show): void {
      if (!connection.open) return;
      room.admit(connection, audience, show);
      presence.set(room.id, room.projectors.size);
    },

    /** A write that may end sessions or competitions. Their sockets close in every process. */
    async revoke<T>(scope: Scope, job: Job<T>): Promise<T> {
      const result = await database.write(async (trx) => {
        await database.peers?.notify(trx, { kind: 'revoked', scope });
        return job(trx);
      });
      await recheck(scope);
      return result;
    },

    async close(): Promise<void> {
      timers.forEach(clearInterval);
      for (const room of rooms.all()) {
        for (const connection of room.connections) connection.close('stopping');
        presence.set(room.id, 0);
      }
      await listener?.close();
    },
  };
}
