import type { LineupChange, Round, Show } from '../records';
import { findRound, stageNames } from '../show/lookup';
import { listInWords } from '../text/format';

/** "A moves in. B moves out." */
export function describeLineupChange(
  show: Show,
  { movesIn, movesOut, undecided }: Omit<LineupChange, 'key'>,
): string {
  const nameOf = stageNames(show);
  const say = (ids: string[], one: string, many: string) =>
    ids.length === 0 ? [] : [`${listInWords(ids.map(nameOf))} ${ids.length === 1 ? one : many}.`];
  return [
    ...say(movesIn, 'moves in', 'move in'),
    ...say(movesOut, 'moves out', 'move out'),
    ...say(undecided, 'is tied at the cut', 'are tied at the cut'),
  ].join(' ');
}

/** The follow-ups that a change would put out of date, to tell the host before it is sent. */
export function lineupEffects(before: Show, after: Show): { round: Round; change: LineupChange }[] {
  return after.rounds.flatMap((round) => {
    const change = round.outOfDate;
    return change && change.key !== findRound(before, round.id)?.outOfDate?.key ? { round, change } : [];
  });
}
