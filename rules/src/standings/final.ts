import type { Round, Show, Standing } from '../records';
import { tiersBy } from '../show/edit';
import { chainOf } from '../show/lookup';
import { blockingTies } from './cut';

/** A performer's row from the furthest round they reached, with `place` counted over the whole chain. */
export type FinalRow = Standing & { roundId: string; roundName: string };

export type FinalStandings = {
  rows: FinalRow[];
  provisional: boolean;
  /** Participants; several if they share first place, none while provisional. */
  winnerIds: string[];
};

/** An ended round with places that nobody advances from: the end of its chain. */
export function isLastRound({ status, advanceCount, type }: Round): boolean {
  return status === 'ended' && advanceCount === 0 && type !== 'unscored';
}

export function finalStandings(show: Show, last: Round): FinalStandings {
  const chain = chainOf(show, last);
  const rows: FinalRow[] = [];
  const listed = new Set<string>();
  const list = (round: Round, tier: Standing[], place: number | null) => {
    for (const row of tier) {
      const outcome = round === last && row.outcome === 'undecided' ? row.outcome : null;
      rows.push({ ...row, place, outcome, roundId: round.id, roundName: round.name });
      listed.add(row.participantId);
    }
  };
  const unlisted = (round: Round) =>
    round.standings.filter(({ participantId }) => !listed.has(participantId));

  // Whoever withdrew is passed over here, and so keeps the place earned a round before.
  for (const round of chain) {
    const reached = unlisted(round).filter(({ entry }) => entry === 'competing');
    for (const tier of tiersBy(reached, ({ place }) => -(place ?? Number.MAX_SAFE_INTEGER))) {
      list(round, tier, tier[0]?.place === null ? null : rows.length + 1);
    }
  }
  for (const round of chain) list(round, unlisted(round), null);

  const provisional =
    !isLastRound(last) || blockingTies(last).length > 0 || chain.some((round) => round.outOfDate !== null);
  const winners = provisional ? [] : rows.filter((row) => row.place === 1 && row.roundId === last.id);
  return { rows, provisional, winnerIds: winners.map(({ participantId }) => participantId) };
}
