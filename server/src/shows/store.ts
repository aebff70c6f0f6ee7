import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { dataChanged, execute, found, type Context, type Endpoint, type Role, type Show } from '@slam/rules';

import type { Database } from '../db/database';
import type { Db, Tables } from '../db/tables';
import { createKeyedQueue } from '../keyedQueue';
import { createShowCache } from './cache';
import { loadShow } from './load';
import { lockShow } from './lock';
import { displayFrom, displayRow } from './rows';
import { saveData } from './save';

export type Actor = { competitionId: string; role: Role };

type Outcome<T> = { show: Show; answer: T };
type Change<T> = (before: Show, context: Context, trx: Db) => Outcome<T> | Promise<Outcome<T>>;

/** Thrown to roll back the revision of a command that changed nothing. */
class Unchanged<T> extends Error {
  constructor(readonly answer: T) {
    super();
  }
}

export function contextFor(role: Role): Context {
  return { role, now: Date.now(), newId: randomUUID };
}

export type ShowStore = ReturnType<typeof createShowStore>;

export function createShowStore(database: Database) {
  const cache = createShowCache();
  const inTurn = createKeyedQueue();
  const events = new EventEmitter<{ committed: [Show] }>();

  async function readDisplay(db: Db, id: string) {
    const query = db.selectFrom('displays').selectAll().where('competitionId', '=', id);
    return found(await query.executeTakeFirst(), 'competition');
  }

  async function showAt(trx: Db, row: Tables['displays']): Promise<Show> {
    const cached = cache.get(row);
    if (cached) return cached;
    const show = await loadShow(trx, displayFrom(row));
    cache.set(show, row.dataStamp);
    return show;
  }

  /** A miss waits its turn, so that many readers of one show load it once. */
  async function read(id: string): Promise<Show> {
    return (
      cache.get(await readDisplay(database.db, id)) ??
      inTurn(id, () => database.snapshot(async (trx) => showAt(trx, await readDisplay(trx, id))))
    );
  }

  async function apply<T>(trx: Db, { competitionId, role }: Actor, decide: Change<T>) {
    const row = await lockShow(trx, competitionId, 1);
    const before = await showAt(trx, row);
    const { show, answer } = await decide(before, contextFor(role), trx);
    if (show === before) throw new Unchanged(answer);

    const newStamp = dataChanged(before, show) ? randomUUID() : undefined;
    if (newStamp) await saveData(trx, before, show);
    const { competitionId: id, ...display } = displayRow(show.display, newStamp ?? row.dataStamp);
    await trx.updateTable('displays').set(display).where('competitionId', '=', id).execute();
    await database.peers?.notify(trx, { kind: 'changed', competitionId, revision: display.revision });
    return { show, answer, newStamp };
  }

  /** Resolves, and tells the listeners, only once the change is on disk. */
  function change<T>(actor: Actor, decide: Change<T>): Promise<T> {
    return inTurn(actor.competitionId, async () => {
      try {
        const { show, answer, newStamp } = await database.write((trx) => apply(trx, actor, decide));
        if (newStamp) cache.set(show, newStamp);
        events.emit('committed', show);
        return answer;
      } catch (error) {
        if (error instanceof Unchanged) return error.answer as T;
        throw error;
      }
    });
  }

  /** Runs an entry of the rules' table on input that is parsed already. */
  async function run(actor: Actor, endpoint: Endpoint, id: string, input: unknown): Promise<unknown> {
    const decide = (show: Show, context: Context) => execute(endpoint, show, { id, input, context });
    if (endpoint.change) return change(actor, decide);
    return decide(await read(actor.competitionId), contextFor(actor.role)).answer;
  }

  return { read, change, run, events };
}
