import type { LineupChange, Round } from '../records';
import type { StoredRound } from '../show/stored';
import { participantsWith } from '../standings/cut';

/** How a follow-up's line-up differs from who advances now. */
function lineupChangeOf(round: StoredRound, parent: Round): LineupChange | null {
  const advancing = participantsWith(parent, 'advances');
  const undecided = participantsWith(parent, 'undecided');
  const inLineup = new Set(
    round.performances.filter(({ entry }) => entry === 'competing').map((p) => p.participantId),
  );
  // Comparing with who had advanced, not with the line-up, leaves the host's own edits alone.
  const movesIn = advancing.filter((id) => !round.advancingIds.includes(id) && !inLineup.has(id));
  const movesOut = round.advancingIds.filter(
    (id) => inLineup.has(id) && !advancing.includes(id) && !undecided.includes(id),
  );
  const parts = [movesIn, movesOut, undecided];
  const key = parts.map((ids) => [...ids].sort().join()).join('/');
  return parts.flat().length === 0 ? null : { key, movesIn, movesOut, undecided };
}

/** Keep answers one change, and lapses as soon as the results say something else. */
export function lineupState(round: StoredRound, parent?: Round): Pick<Round, 'outOfDate' | 'keptLineupKey'> {
  const change = parent ? lineupChangeOf(round, parent) : null;
  const kept = change !== null && change.key === round.keptLineupKey;
  return kept ? { outOfDate: null, keptLineupKey: change.key } : { outOfDate: change, keptLineupKey: null };
}
