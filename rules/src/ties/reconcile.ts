import { dequal } from 'dequal/lite';

import type { Standing, TieGroup, TieStep } from '../records';
import { sameMembers } from '../show/edit';
import type { StoredRound, StoredTie } from '../show/stored';

export function tiersOf({ steps, performanceIds }: Pick<TieGroup, 'steps' | 'performanceIds'>): string[][] {
  return steps.at(-1)?.tiers ?? [performanceIds];
}

/** The earlier decision, unless a correction took away what it rested on. */
function stepsThatHold(earlier: StoredTie | undefined, members: Standing[]): TieStep[] {
  if (
    !earlier ||
    !sameMembers(
      earlier.performanceIds,
      members.map((row) => row.performanceId),
    )
  )
    return [];
  const sumsHold = earlier.steps.every(({ rawSums }) =>
    members.every((row) => (rawSums[row.performanceId] ?? row.rawSumTenths) === row.rawSumTenths),
  );
  return sumsHold ? earlier.steps : [];
}

/** Those who are still level where a line is needed after `count` of them; none if it falls between tiers. */
function levelAcross(tiers: string[][], count: number): string[] {
  let ahead = 0;
  for (const tier of tiers) {
    if (ahead < count && count < ahead + tier.length) return tier;
    ahead += tier.length;
  }
  return [];
}

type Situation = { id: string; round: StoredRound; members: Standing[]; place: number; seatsLeft: number };

/**
 * The tie among `members` as it stands now. Its question is who takes the seats if it lies across the
 * cut, and otherwise who is first in it; it is resolved once its steps answer that.
 */
export function reconcileTie(earlier: StoredTie | undefined, situation: Situation): TieGroup {
  const { id, round, members, place, seatsLeft } = situation;
  const performanceIds = members.map((row) => row.performanceId);
  const present = new Set(members.filter((row) => !row.gaveUpSeat).map((row) => row.performanceId));
  const seats = Math.max(0, Math.min(seatsLeft, present.size));
  const atCutoff = seats > 0 && seats < present.size;
  const decidesWinner = round.advanceCount === 0 && place === 1;

  let steps = stepsThatHold(earlier, members);
  const tiers = tiersOf({ steps, performanceIds });
  const level = atCutoff
    ? levelAcross(
        tiers.map((tier) => tier.filter((member) => present.has(member))),
        seats,
      )
    : levelAcross(tiers, 1);
  // Sharing at the cut was confirmed for a number of seats, and lapses with it.
  if (atCutoff && level.length > 0)
    steps = steps.filter((step) => step.method !== 'shared' || step.sharedSeats === seats);

  const method = steps.at(-1)?.method ?? null;
  const decisionStands = !atCutoff && !decidesWinner && steps.length > 0 && earlier?.status === 'resolved';
  const status = level.length === 0 || method === 'shared' || decisionStands ? 'resolved' : 'open';
  const unchanged =
    earlier !== undefined &&
    sameMembers(earlier.performanceIds, performanceIds) &&
    dequal([earlier.steps, earlier.status, earlier.seats], [steps, status, seats]);

  return {
    id,
    roundId: round.id,
    performanceIds,
    steps,
    status,
    seats,
    version: (earlier?.version ?? 0) + (unchanged ? 0 : 1),
    atCutoff,
    decidesWinner,
    method,
    resultOrder: steps.length > 0 ? tiers.flat() : [],
    contenderIds: status === 'open' ? level : [],
    place,
    groupName: members[0]?.groupName ?? null,
  };
}
