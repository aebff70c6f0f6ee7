import { setImmediate } from 'node:timers/promises';

import type { Database as Sqlite } from 'better-sqlite3';

import type { Job } from './database';
import type { Db } from './tables';

/** Bounds how long one commit keeps the event loop from other work. */
const LARGEST_GROUP = 100;

type Waiting = { job: Job<() => void>; reject: (error: unknown) => void };

/**
 * Writes that arrive together share one transaction, and so one wait for the disk. Each has a savepoint of
 * its own, so a refused one takes no other with it, and none is answered before the commit.
 */
export function createGroupCommit(db: Db, sqlite: Sqlite) {
  const waiting: Waiting[] = [];
  let draining: Promise<void> | undefined;

  async function commit(group: Waiting[], trx: Db): Promise<(() => void)[]> {
    const answers = [];
    let written = false;
    sqlite.exec('begin immediate');
    try {
      for (const { job, reject } of group) {
        sqlite.exec('savepoint job');
        try {
          answers.push(await job(trx));
          written = true;
        } catch (error) {
          // A full disk or an I/O error can end the whole transaction.
          if (!sqlite.inTransaction) throw error;
          sqlite.exec('rollback to job');
          answers.push(() => reject(error));
        }
        sqlite.exec('release job');
      }
      if (written) sqlite.exec('commit');
      return answers;
    } finally {
      if (sqlite.inTransaction) sqlite.exec('rollback');
    }
  }

  async function drain() {
    do {
      await setImmediate();
      const group = waiting.splice(0, LARGEST_GROUP);
      try {
        const answers = await db.connection().execute((trx) => commit(group, trx));
        for (const answer of answers) answer();
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    } while (waiting.length > 0);
    draining = undefined;
  }

  return {
    write<T>(job: Job<T>): Promise<T> {
      return new Promise((resolve, reject) => {
        waiting.push({ job: (trx) => job(trx).then((result) => () => resolve(result)), reject });
        draining ??= drain();
      });
    },
    finished: () => draining,
  };
}
