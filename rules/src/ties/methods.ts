import type { ResolutionInput } from '../api/inputs';
import type { Show, TieGroup, TieMethod, TieStep, XoVote } from '../records';
import { conflict, invalid } from '../refusal';
import { tiersBy } from '../show/edit';
import { getRound } from '../show/lookup';
import { tiersOf } from './reconcile';

export const TIE_METHOD_LABELS: Record<TieMethod, string> = {
  applause: 'Applause',
  xo: 'X/O vote',
  noStrike: 'Without strikes',
  manual: 'Manual',
  shared: 'Shared rank',
};

export function whyMethodCannotHelp(show: Show, tie: TieGroup, method: TieMethod): string | null {
  if (method !== 'noStrike') return null;
  if (getRound(show, tie.roundId).type !== 'jury') return 'An applause round has no marks to recount.';
  return show.competition.strikeScoring ? null : 'Strikes are off, so all marks count already.';
}

/** How many would advance from the tie's group if its contenders shared their place. */
export function advancingIfShared(show: Show, tie: TieGroup): number {
  const tiers = tiersOf(tie);
  const contested = tiers.findIndex((tier) => tier.some((id) => tie.contenderIds.includes(id)));
  const through = tiers.slice(0, contested + 1).flat();
  return getRound(show, tie.roundId).standings.filter(
    ({ groupName, outcome, performanceId }) =>
      groupName === tie.groupName &&
      (outcome === 'advances' || (outcome === 'undecided' && through.includes(performanceId))),
  ).length;
}

function checkedOrder(tie: TieGroup, order: string[] = []): string[] {
  if (
    !order.every((id) => tie.performanceIds.includes(id)) ||
    !tie.contenderIds.every((id) => order.includes(id))
  ) {
    throw invalid({ order: 'Put every tied performer in order, and nobody else.' });
  }
  return order;
}

/** One vote for each juror and contender, in a fixed order. */
function checkedVotes(tie: TieGroup, jurySize: number, votes: XoVote[] = []): XoVote[] {
  const cells = new Map(votes.map((vote) => [`${vote.juror} ${vote.performanceId}`, vote]));
  const known = ({ juror, performanceId }: XoVote) =>
    juror >= 1 && juror <= jurySize && tie.performanceIds.includes(performanceId);
  if (cells.size < votes.length || !votes.every(known)) {
    throw invalid({
      votes: `Each of the ${jurySize} jurors gives each tied performer one mark, and nobody else.`,
    });
  }
  return tie.contenderIds.flatMap((id) =>
    Array.from({ length: jurySize }, (_, slot) => {
      const vote = cells.get(`${slot + 1} ${id}`);
      if (!vote) throw invalid({ votes: `Juror ${slot + 1} has not marked every tied performer yet.` });
      return vote;
    }),
  );
}

export function xCount(votes: readonly XoVote[], performanceId: string): number {
  return votes.filter((vote) => vote.performanceId === performanceId && vote.mark === 'X').length;
}

/** What a method makes of the tie. It splits the contenders and leaves the rest of the order alone. */
export function stepFor(show: Show, tie: TieGroup, input: ResolutionInput): TieStep {
  const { method } = input;
  const reason = whyMethodCannotHelp(show, tie, method);
  if (reason) throw conflict('method_unavailable', reason);

  const step: TieStep = { method, tiers: tiersOf(tie), votes: [], rawSums: {}, sharedSeats: null };
  const splitBy = (scoreOf: (id: string) => number) =>
    step.tiers.flatMap((tier) => {
      if (!tier.some((id) => tie.contenderIds.includes(id))) return [tier];
      // One who gave up the seat takes no part, and keeps the place.
      const [best = [], ...rest] = tiersBy(tie.contenderIds, scoreOf);
      return [tier.filter((id) => best.includes(id) || !tie.contenderIds.includes(id)), ...rest];
    });

  switch (method) {
    case 'applause':
    case 'manual': {
      const order = checkedOrder(tie, input.order);
      return { ...step, tiers: splitBy((id) => -order.indexOf(id)) };
    }
    case 'xo': {
      const votes = checkedVotes(tie, show.competition.jurySize, input.votes);
      return { ...step, votes, tiers: splitBy((id) => xCount(votes, id)) };
    }
    case 'noStrike': {
      const rows = getRound(show, tie.roundId).standings.filter((row) =>
        tie.contenderIds.includes(row.performanceId),
      );
      const rawSums = Object.fromEntries(rows.map((row) => [row.performanceId, row.rawSumTenths ?? 0]));
      return { ...step, rawSums, tiers: splitBy((id) => rawSums[id] ?? 0) };
    }
    case 'shared':
      return { ...step, sharedSeats: tie.atCutoff ? tie.seats : null };
  }
}
