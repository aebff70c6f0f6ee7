import { randomUUID } from 'node:crypto';

import { newShow, type Competition, type CompetitionInput } from '@slam/rules';

import type { Db } from '../db/tables';
import { idTaken } from '../http/refusals';
import { competitionFrom, competitionRow, displayRow } from '../shows/rows';
import { contextFor } from '../shows/store';

/** With an id that the owner has used before, this is a repeat and gives the competition made then. */
export async function createCompetition(
  trx: Db,
  ownerId: string,
  input: CompetitionInput,
): Promise<Competition> {
  const { competition, display } = newShow(input, ownerId, contextFor('organizer'));
  const inserted = await trx
    .insertInto('competitions')
    .values(competitionRow(competition))
    .onConflict((taken) => taken.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) {
    await trx.insertInto('displays').values(displayRow(display, randomUUID())).execute();
    return competition;
  }
  const earlier = await trx
    .selectFrom('competitions')
    .selectAll()
    .where('id', '=', competition.id)
    .executeTakeFirst();
  if (earlier?.ownerId !== ownerId) throw idTaken();
  return competitionFrom(earlier);
}
