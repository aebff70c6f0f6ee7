import { randomUUID } from 'node:crypto';

import { groupBy, restoreShow, type DisplayState, type Show } from '@slam/rules';

import type { Db } from '../db/tables';
import { competitionFrom, participantFrom, performanceFrom, roundFrom, tieFrom } from './rows';

async function loadRounds(trx: Db, competitionId: string) {
  const ofShow = trx.selectFrom('rounds').where('competitionId', '=', competitionId);
  const withPerformances = ofShow.innerJoin('performances', 'performances.roundId', 'rounds.id');
  const withTies = ofShow.innerJoin('tieGroups', 'tieGroups.roundId', 'rounds.id');

  const rounds = await ofShow.selectAll().orderBy('position').execute();
  const performances = await withPerformances.selectAll('performances').orderBy('order').execute();
  const scores = await withPerformances
    .innerJoin('scores', 'scores.performanceId', 'performances.id')
    .selectAll('scores')
    .orderBy('juror')
    .execute();
  const ties = await withTies.selectAll('tieGroups').execute();
  const votes = await withTies
    .innerJoin('xoVotes', 'xoVotes.tieGroupId', 'tieGroups.id')
    .selectAll('xoVotes')
    .orderBy('xoVotes.position')
    .execute();

  const performancesOf = groupBy(performances, (row) => row.roundId);
  const scoresOf = groupBy(scores, (row) => row.performanceId);
  const tiesOf = groupBy(ties, (row) => row.roundId);
  const votesOf = groupBy(votes, (row) => row.tieGroupId);
  return rounds.map((round) =>
    roundFrom(
      round,
      performancesOf.get(round.id)?.map((row) => performanceFrom(row, scoresOf.get(row.id))) ?? [],
      tiesOf.get(round.id)?.map((row) => tieFrom(row, votesOf.get(row.id))) ?? [],
    ),
  );
}

/** The rest of the show that `display` belongs to. `trx` has to see the same moment as the read of `display`. */
export async function loadShow(trx: Db, display: DisplayState): Promise<Show> {
  const { competitionId } = display;
  const competition = await trx
    .selectFrom('competitions')
    .selectAll()
    .where('id', '=', competitionId)
    .executeTakeFirstOrThrow();
  const participants = await trx
    .selectFrom('participants')
    .selectAll()
    .where('competitionId', '=', competitionId)
    .orderBy('sequence')
    .execute();
  const stored = {
    competition: competitionFrom(competition),
    participants: participants.map(participantFrom),
    rounds: await loadRounds(trx, competitionId),
    display,
  };
  return restoreShow(stored, randomUUID);
}
