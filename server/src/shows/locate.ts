import { found, idField } from '@slam/rules';

import type { Db } from '../db/tables';

const competitions = (db: Db) => db.selectFrom('competitions').select(['competitions.id', 'ownerId']);
const rounds = (db: Db) => competitions(db).innerJoin('rounds', 'rounds.competitionId', 'competitions.id');

/** By the first segment of a path: what its `:id` names, and the way from there to the competition. */
const RECORDS = {
  competitions: {
    noun: 'competition',
    query: (db: Db, id: string) => competitions(db).where('id', '=', id),
  },
  participants: {
    noun: 'participant',
    query: (db: Db, id: string) =>
      competitions(db)
        .innerJoin('participants', 'participants.competitionId', 'competitions.id')
        .where('participants.id', '=', id),
  },
  rounds: { noun: 'round', query: (db: Db, id: string) => rounds(db).where('rounds.id', '=', id) },
  performances: {
    noun: 'performance',
    query: (db: Db, id: string) =>
      rounds(db)
        .innerJoin('performances', 'performances.roundId', 'rounds.id')
        .where('performances.id', '=', id),
  },
  'tie-groups': {
    noun: 'tie',
    query: (db: Db, id: string) =>
      rounds(db).innerJoin('tieGroups', 'tieGroups.roundId', 'rounds.id').where('tieGroups.id', '=', id),
  },
};

export type RecordKind = keyof typeof RECORDS;
export type Located = { id: string; ownerId: string };

/** The competition that a record belongs to. One that is not `visible` is as missing as one that never was. */
export async function locate(
  db: Db,
  kind: RecordKind,
  id: string,
  visible: (competition: Located) => boolean,
): Promise<Located> {
  const { noun, query } = RECORDS[kind];
  const competition = idField.safeParse(id).success ? await query(db, id).executeTakeFirst() : undefined;
  return found(competition && visible(competition) ? competition : undefined, noun);
}
