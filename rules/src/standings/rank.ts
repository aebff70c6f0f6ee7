import type { Competition, Performance, Round, Standing, TieGroup } from '../records';
import { sum, totalOf } from '../scoring/totals';
import { groupBy, sameMembers, tiersBy } from '../show/edit';
import type { StoredRound, StoredTie } from '../show/stored';
import { reconcileTie, tiersOf } from '../ties/reconcile';

/** What a round's standings depend on besides the round itself. */
export type Family = { competition: Competition; parent?: Round; followUp?: StoredRound };

function unranked(
  performance: Performance,
  strikeScoring: boolean,
  earlier: Standing | undefined | null,
): Standing {
  const { id, participantId, groupName, entry, marksTenths, deductionTenths } = performance;
  const ownTenths = marksTenths && totalOf(marksTenths, strikeScoring, deductionTenths);
  const carriedTenths = earlier === null ? null : (earlier?.totalTenths ?? 0);
  return {
    performanceId: id,
    participantId,
    groupName,
    entry,
    place: null,
    totalTenths: ownTenths === null ? null : ownTenths + (carriedTenths ?? 0),
    ownTenths,
    carriedTenths,
    deductionTenths,
    rawSumTenths: marksTenths && sum(marksTenths) + (earlier?.rawSumTenths ?? 0),
    gaveUpSeat: false,
    outcome: null,
  };
}

/** Each row with the number that ranks it, higher first; null if it gets no place. */
function scoredRows(round: StoredRound, { competition, parent, followUp }: Family) {
  const carried = new Map(
    parent?.standings.filter(({ entry }) => entry !== 'calibration').map((row) => [row.participantId, row]),
  );
  const leavers = new Set(
    followUp?.performances.filter(({ freesSeat }) => freesSeat).map((left) => left.participantId),
  );
  return round.performances.map((performance) => {
    const earlier = round.carryScores ? carried.get(performance.participantId) : null;
    const row = unranked(performance, competition.strikeScoring, earlier);
    const score =
      round.type === 'jury' ? row.totalTenths : performance.applausePlace && -performance.applausePlace;
    const ranks = row.entry === 'competing' && score !== null;
    return {
      row: { ...row, gaveUpSeat: ranks && leavers.has(row.participantId) },
      score: ranks ? score : null,
    };
  });
}

const idsOf = (rows: Standing[]) => rows.map(({ performanceId }) => performanceId);

/** An open tie stays one tier, so that none of its members looks ahead. */
function displayTiers(level: Standing[], tie: TieGroup | undefined): Standing[][] {
  if (tie?.status !== 'resolved') return [level];
  return tiersOf(tie).map((tier) => level.filter(({ performanceId }) => tier.includes(performanceId)));
}

/** Standings and ties of a round. Each group is ranked on its own; ties and outcomes begin when it ends. */
export function rankRound(round: StoredRound, family: Family, newId: () => string) {
  const standings: Standing[] = [];
  const tieGroups: TieGroup[] = [];
  if (round.type === 'unscored') return { standings, tieGroups };
  const ended = round.status === 'ended';
  const hasCut = ended && round.advanceCount > 0;

  const unclaimed = new Set(round.tieGroups);
  const claimEarlierTie = (ids: string[]): StoredTie | undefined => {
    const earlier = [...unclaimed].find(
      (tie) => tie.performanceIds.filter((id) => ids.includes(id)).length > 1,
    );
    if (earlier) unclaimed.delete(earlier);
    return earlier;
  };

  for (const group of groupBy(scoredRows(round, family), ({ row }) => row.groupName).values()) {
    let place = 1;
    let seatsLeft = round.advanceCount;
    for (const block of tiersBy(
      group.filter(({ score }) => score !== null),
      ({ score }) => score ?? 0,
    )) {
      const level = block.map(({ row }) => row);
      const earlier = level.length > 1 ? claimEarlierTie(idsOf(level)) : undefined;
      // A reopened round keeps what was decided, for when it ends again.
      const dormant =
        earlier !== undefined &&
        earlier.steps.length > 0 &&
        sameMembers(earlier.performanceIds, idsOf(level));
      const tie =
        level.length > 1 && (ended || dormant)
          ? reconcileTie(earlier, { id: earlier?.id ?? newId(), round, members: level, place, seatsLeft })
          : undefined;
      if (tie) tieGroups.push(tie);
      const undecided = ended && tie?.status === 'open' && (tie.atCutoff || tie.decidesWinner);

      for (const tier of displayTiers(level, ended ? tie : undefined)) {
        const outcome = undecided ? 'undecided' : !hasCut ? null : seatsLeft > 0 ? 'advances' : 'out';
        standings.push(
          ...tier.map((row): Standing => ({ ...row, place, outcome: row.gaveUpSeat ? null : outcome })),
        );
        place += tier.length;
        seatsLeft -= tier.filter(({ gaveUpSeat }) => !gaveUpSeat).length;
      }
    }
    const placeless = group.filter(({ score }) => score === null).map(({ row }) => row);
    for (const entry of ['competing', 'withdrawn', 'calibration']) {
      const outcome = hasCut && entry === 'competing' ? 'out' : null;
      standings.push(
        ...placeless.filter((row) => row.entry === entry).map((row): Standing => ({ ...row, outcome })),
      );
    }
  }
  return { standings, tieGroups };
}
