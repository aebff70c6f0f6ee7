import { dequal } from 'dequal/lite';

import type { RoundInput } from '../api/inputs';
import type { Round, Show } from '../records';
import { conflict, invalid } from '../refusal';
import { fillRound, insertRound } from '../rounds/edit';
import type { Context } from '../show/context';
import { amend, amendRound, sameMembers } from '../show/edit';
import { findRound, followUpOf } from '../show/lookup';
import { participantsWith } from '../standings/cut';
import { followUpObstacle, preparedRound } from './prefill';

function wasMadeBy(round: Round, input: RoundInput): boolean {
  const { name, type, advanceCount, timeLimitSec, overtime, carryScores = false, participantIds } = input;
  return (
    amend(round, { name, type, advanceCount, timeLimitSec, overtime, carryScores }) === round &&
    dequal(
      participantIds,
      round.performances.map(({ participantId }) => participantId),
    )
  );
}

export function createFollowUp(show: Show, input: RoundInput, context: Context): Show {
  const parent = findRound(show, input.parentRoundId ?? null);
  if (!parent) throw invalid({ parentRoundId: 'The round to follow is not in this competition.' });
  const existing = followUpOf(show, parent);
  if (existing && wasMadeBy(existing, input)) return show;
  const obstacle = followUpObstacle(show, parent);
  if (obstacle) throw conflict(obstacle.code, obstacle.message, existing && { roundId: existing.id });

  const { advancingIds } = input;
  if (!advancingIds)
    throw invalid({ advancingIds: 'Send the participants that the follow-up was pre-filled with.' });
  if (!sameMembers(advancingIds, participantsWith(parent, 'advances'))) {
    throw conflict(
      'advancers_changed',
      `The results of ${parent.name} changed meanwhile. Check who advances now.`,
    );
  }

  const prepared = preparedRound(show, parent);
  const id = prepared?.id ?? context.newId();
  const placed = prepared ? show : insertRound(show, id, parent.position);
  const { timeLimitSec, overtime } = prepared ?? parent;
  const linked = amendRound(placed, id, { parentRoundId: parent.id, advancingIds, timeLimitSec, overtime });
  return fillRound(linked, id, input, context);
}
