import type { LineupDecisionInput } from '../api/inputs';
import type { LineupChange, Performance, Round, Show } from '../records';
import { conflict } from '../refusal';
import { reopenRound } from '../rounds/lifecycle';
import { inGroupOrder, newPerformance } from '../rounds/lineup';
import type { Context } from '../show/context';
import { amend, amendRound } from '../show/edit';
import { findRound, followUpOf, getParticipant, getRound, hasResult } from '../show/lookup';
import { participantsWith } from '../standings/cut';

function updatedLineup(round: Round, { movesIn, movesOut }: LineupChange, context: Context): Performance[] {
  const staying = round.performances.flatMap((performance) => {
    if (movesIn.includes(performance.participantId)) return amend(performance, { entry: 'competing' });
    if (!movesOut.includes(performance.participantId)) return performance;
    return hasResult(performance) ? amend(performance, { entry: 'withdrawn' }) : [];
  });
  const vacated = round.performances.filter(
    (other) => other.freesSeat || movesOut.includes(other.participantId),
  );
  const joining = movesIn
    .filter((id) => !staying.some(({ participantId }) => participantId === id))
    .map((id, index) => amend(newPerformance(round, id, context), { groupName: vacated[index]?.groupName }));
  // Before the start a replacement opens, like the lowest qualifier. Later, only the end is still ahead.
  const at =
    round.status === 'pending'
      ? Math.max(
          0,
          staying.findIndex(({ entry }) => entry !== 'calibration'),
        )
      : staying.length;
  return inGroupOrder(round, [...staying.slice(0, at), ...joining, ...staying.slice(at)]);
}

export function decideLineup(
  show: Show,
  id: string,
  { action, key }: LineupDecisionInput,
  context: Context,
): Show {
  const round = getRound(show, id);
  const parent = findRound(show, round.parentRoundId);
  const change = round.outOfDate;
  if (!parent || !change) return show;
  if (key !== undefined && key !== change.key) {
    throw conflict(
      'advancers_changed',
      `The results of ${parent.name} changed again. Check who moves in and out.`,
    );
  }
  if (action === 'keep') return amendRound(show, id, { keptLineupKey: change.key });
  if (change.undecided.length > 0)
    throw conflict('tie_open', `Resolve the tie at the cut of ${parent.name} first.`);
  const calibrated = round.performances.find(
    (other) =>
      other.entry === 'calibration' && hasResult(other) && change.movesIn.includes(other.participantId),
  );
  if (calibrated) {
    const { stageName } = getParticipant(show, calibrated.participantId);
    throw conflict(
      'has_results',
      `${stageName} has a calibration score in ${round.name}. Clear it first, or mark them as competing if it should count.`,
    );
  }

  const updated = amendRound(show, id, {
    performances: updatedLineup(round, change, context),
    advancingIds: participantsWith(parent, 'advances'),
    keptLineupKey: null,
  });
  // A newcomer has yet to perform, so a round that had ended goes on, unless another follows from it.
  const goesOn = change.movesIn.length > 0 && !followUpOf(show, round);
  return goesOn ? reopenRound(updated, id) : updated;
}
