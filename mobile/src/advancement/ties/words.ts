import {
  countOf,
  formatTenths,
  getRound,
  listInWords,
  performerNames,
  sameMembers,
  TIE_METHOD_LABELS,
  tiersOf,
  xCount,
  type Show,
  type TieGroup,
  type TieStep,
} from '@slam/rules';

import { isOvertaken } from '@/src/advancement/ties/draft';

export function tieTitle({ atCutoff, decidesWinner, place }: TieGroup): string {
  if (atCutoff) return 'Tie at the cut';
  return decidesWinner ? 'Tie for first' : `Tie for place ${place}`;
}

/** "3 performers, 1 place" */
export function tieStakes({ atCutoff, performanceIds, seats }: TieGroup): string {
  const performers = countOf(performanceIds.length, 'performer');
  return atCutoff ? `${performers}, ${countOf(seats, 'place')}` : performers;
}

/** The answer to the tie's question, such as "Poet B advances." */
export function tieOutcome(show: Show, tie: TieGroup): string {
  const nameOf = performerNames(show);
  const say = (ids: string[], one: string, many: string) =>
    `${listInWords(ids.map(nameOf))} ${ids.length === 1 ? one : many}.`;
  if (tie.status === 'open') return say(tie.contenderIds, 'is still level', 'are still level');

  if (tie.atCutoff) {
    const advancing = getRound(show, tie.roundId).standings.flatMap(({ performanceId, outcome }) =>
      outcome === 'advances' && tie.performanceIds.includes(performanceId) ? performanceId : [],
    );
    return say(advancing, 'advances', 'advance');
  }
  const [first = []] = tiersOf(tie);
  return tie.decidesWinner
    ? say(first, 'wins', 'share the win')
    : say(first, `takes place ${tie.place}`, `share place ${tie.place}`);
}

/** "4 advance instead of 2", for the show in which the tie is shared. */
export function excessOfSharing(shared: Show, { roundId, groupName }: TieGroup): string {
  const { standings, advanceCount } = getRound(shared, roundId);
  const advancing = standings.filter((row) => row.groupName === groupName && row.outcome === 'advances');
  return `${advancing.length} advance instead of ${advanceCount}`;
}

/** What a step says about one performer: the X count or the sum of all marks. */
export function stepFigure({ votes, rawSums }: TieStep, performanceId: string): string | null {
  if (votes.some((vote) => vote.performanceId === performanceId)) return `${xCount(votes, performanceId)} X`;
  const rawSum = rawSums[performanceId];
  return rawSum === undefined ? null : `${formatTenths(rawSum)} without strikes`;
}

/** "X/O vote, then Applause" */
export function methodsUsed({ steps }: TieGroup): string {
  return steps.map(({ method }) => TIE_METHOD_LABELS[method]).join(', then ');
}

/** How the tie differs from `base`, which the host began to answer. */
export function changeSince(show: Show, base: TieGroup, tie: TieGroup): string | null {
  if (isOvertaken(base, tie))
    return `Decided on another device. ${methodsUsed(tie)}: ${tieOutcome(show, tie)}`;
  if (sameMembers(base.contenderIds, tie.contenderIds) && base.seats === tie.seats) return null;
  return `This tie has changed, and is now ${tieStakes(tie)}. Check what you entered.`;
}
