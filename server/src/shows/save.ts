import { LIMITS, type Participant, type Round, type Show } from '@slam/rules';
import { dequal } from 'dequal/lite';
import { sql, type Insertable } from 'kysely';

import { inBatches, insertAll } from '../db/batches';
import type { Db, Tables } from '../db/tables';
import {
  competitionRow,
  participantRow,
  performanceRow,
  roundRow,
  scoreRows,
  tieRow,
  voteRows,
} from './rows';

type Difference<T> = { added: T[]; changed: { was: T; is: T }[]; removed: T[] };

/** The rules keep the identity of whatever they did not change, so nothing needs a deep comparison here. */
function difference<T extends { id: string }>(before: T[], after: T[]): Difference<T> {
  const unmatched = new Map(before.map((record) => [record.id, record]));
  const added = [];
  const changed = [];
  for (const is of after) {
    const was = unmatched.get(is.id);
    if (!was) added.push(is);
    else if (was !== is) changed.push({ was, is });
    unmatched.delete(is.id);
  }
  return { added, changed, removed: [...unmatched.values()] };
}

function differenceWithin<T extends { id: string }>(rounds: Difference<Round>, list: (round: Round) => T[]) {
  return difference(
    rounds.changed.flatMap(({ was }) => list(was)),
    [...rounds.added, ...rounds.changed.map(({ is }) => is)].flatMap(list),
  );
}

function rewritten<T>({ changed }: Difference<T>, stored: (record: T) => unknown): T[] {
  return changed.filter(({ was, is }) => !dequal(stored(was), stored(is))).map(({ is }) => is);
}

async function deleteAll(trx: Db, table: keyof Tables, column: string, records: { id: string }[]) {
  for (const ids of inBatches(records.map(({ id }) => id))) {
    await trx.deleteFrom(table).where(sql.ref(column), 'in', ids).execute();
  }
}

/** New rows get a plain insert, so that an id taken by another competition fails and overwrites nothing. */
async function saveRecords<Table extends 'rounds' | 'performances' | 'tieGroups', T extends { id: string }>(
  trx: Db,
  table: Table,
  records: Difference<T>,
  toRow: (record: T) => Insertable<Tables[Table]>,
) {
  await deleteAll(trx, table, 'id', records.removed);
  await insertAll(trx, table, records.added.map(toRow));
  for (const rows of inBatches(rewritten(records, toRow).map(toRow))) {
    const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id');
    const assignments = columns.map((column) => sql`${sql.id(column)} = ${sql.id('excluded', column)}`);
    await trx
      .insertInto(table)
      .values(rows)
      .modifyEnd(sql`on conflict (id) do update set ${sql.join(assignments)}`)
      .execute();
  }
}

/** Marks and votes are replaced as a set. */
async function saveParts<Table extends 'scores' | 'xoVotes', T extends { id: string }>(
  trx: Db,
  table: Table,
  ownerColumn: keyof Tables[Table] & string,
  owners: Difference<T>,
  toRows: (owner: T) => Insertable<Tables[Table]>[],
) {
  const replaced = rewritten(owners, toRows);
  await deleteAll(trx, table, ownerColumn, replaced);
  await insertAll(trx, table, [...owners.added, ...replaced].flatMap(toRows));
}

async function saveParticipants(trx: Db, participants: Difference<Participant>, revision: number) {
  await deleteAll(trx, 'participants', 'id', participants.removed);
  // Numbered by revision, so that they keep their order and a deletion renumbers nobody.
  const rows = participants.added.map((participant, index) => ({
    ...participantRow(participant),
    sequence: revision * LIMITS.participants + index,
  }));
  await insertAll(trx, 'participants', rows);
  for (const { is } of participants.changed) {
    await trx.updateTable('participants').set(participantRow(is)).where('id', '=', is.id).execute();
  }
}

/** Writes what differs between two states of a show, the display aside. */
export async function saveData(trx: Db, before: Show, after: Show): Promise<void> {
  const { competition, display } = after;
  if (competition !== before.competition) {
    const { id, ownerId, ...row } = competitionRow(competition);
    await trx.updateTable('competitions').set(row).where('id', '=', id).execute();
  }
  await saveParticipants(trx, difference(before.participants, after.participants), display.revision);

  const rounds = difference(before.rounds, after.rounds);
  const performances = differenceWithin(rounds, (round) => round.performances);
  const ties = differenceWithin(rounds, (round) => round.tieGroups);
  await saveRecords(trx, 'rounds', rounds, roundRow);
  await saveRecords(trx, 'performances', performances, performanceRow);
  await saveParts(trx, 'scores', 'performanceId', performances, scoreRows);
  await saveRecords(trx, 'tieGroups', ties, tieRow);
  await saveParts(trx, 'xoVotes', 'tieGroupId', ties, voteRows);
}
