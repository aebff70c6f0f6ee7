import { repairDisplay } from '../display/repair';
import { lineupState } from '../followUp/outOfDate';
import type { Competition, Round, Show } from '../records';
import { rankRound, type Family } from '../standings/rank';
import { amend, groupBy } from './edit';
import type { StoredRound, StoredShow } from './stored';

function derive(round: StoredRound, family: Family, newId: () => string) {
  const { standings, tieGroups } = rankRound(round, family, newId);
  const places = new Map(standings.map((row) => [row.performanceId, row]));
  const sharing = groupBy(standings, (row) => `${row.place} ${row.groupName}`);
  const performances = round.performances.map((performance, index) => {
    const finalPlace = round.status === 'ended' ? (places.get(performance.id)?.place ?? null) : null;
    const level = sharing.get(`${finalPlace} ${performance.groupName}`)?.length ?? 0;
    return amend(performance, {
      order: index + 1,
      finalPlace,
      placeShared: finalPlace !== null && level > 1,
    });
  });
  const groups = [...groupBy(performances, ({ groupName }) => groupName)].flatMap(([name, members]) =>
    name === null ? [] : { name, participantIds: members.map(({ participantId }) => participantId) },
  );
  return { performances, standings, tieGroups, groups, ...lineupState(round, family.parent) };
}

/** Parents come before their follow-ups, so one pass carries a correction down a whole chain. */
function mapRounds<Source extends StoredRound>(
  show: { competition: Competition; rounds: Source[] },
  step: (round: Source, family: Family, index: number) => Round,
): Round[] {
  const done: Round[] = [];
  for (const round of show.rounds) {
    const parent = done.find(({ id }) => id === round.parentRoundId);
    const followUp = show.rounds.find(({ parentRoundId }) => parentRoundId === round.id);
    done.push(step(round, { competition: show.competition, parent, followUp }, done.length));
  }
  return done;
}

/** A show as loaded from storage, with its standings derived. */
export function restoreShow(stored: StoredShow, newId: () => string): Show {
  const rounds = mapRounds(stored, (round, family) => ({ ...round, ...derive(round, family, newId) }));
  return { ...stored, rounds };
}

/** Derives again all that follows from what a rule changed since `before`. */
export function settle(show: Show, before: Show, newId: () => string): Show {
  const rounds = mapRounds(show, (round, family, index) => {
    const untouched =
      show.competition.strikeScoring === before.competition.strikeScoring &&
      family.followUp === before.rounds.find(({ parentRoundId }) => parentRoundId === round.id) &&
      [round, family.parent].every((relative) => !relative || before.rounds.includes(relative));
    return amend(round, { position: index + 1, ...(untouched ? {} : derive(round, family, newId)) });
  });
  const started = rounds.some((round) => round.status !== 'pending');
  const status = show.competition.status === 'finished' ? 'finished' : started ? 'live' : 'draft';
  return repairDisplay(amend(show, { rounds, competition: amend(show.competition, { status }) }));
}
