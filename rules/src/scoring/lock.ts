import { dequal } from 'dequal/lite';

import type { LockInput } from '../api/inputs';
import type { Performance, Show } from '../records';
import { conflict, invalid } from '../refusal';
import type { Context } from '../show/context';
import { amend, amendPerformance } from '../show/edit';
import { getParticipant, getPerformance, getRound } from '../show/lookup';

function changedMeanwhile(show: Show, performance: Performance) {
  const { marksTenths, deductionTenths, scoreVersion, participantId } = performance;
  const what = marksTenths ? 'locked different marks' : 'cleared the score';
  return conflict(
    'score_conflict',
    `Another device ${what} for ${getParticipant(show, participantId).stageName}.`,
    {
      current: { marksTenths, deductionTenths, scoreVersion },
    },
  );
}

export function lockScore(show: Show, id: string, input: LockInput, { now }: Context): Show {
  const { marksTenths, baseVersion, deductionTenths = 0 } = input;
  const performance = getPerformance(show, id);
  const round = getRound(show, performance.roundId);
  if (round.type !== 'jury') throw conflict('not_a_jury_round', `${round.name} has no jury scores.`);
  const { jurySize } = show.competition;
  if (marksTenths.length !== jurySize)
    throw invalid({ marksTenths: `Enter a mark for each of the ${jurySize} jurors.` });

  const upToDate = baseVersion === performance.scoreVersion;
  if (dequal(marksTenths, performance.marksTenths) && deductionTenths === performance.deductionTenths) {
    // A late repeat must not close a correction that was opened after it.
    return upToDate ? amendPerformance(show, id, { correcting: false }) : show;
  }
  if (!upToDate) throw changedMeanwhile(show, performance);

  const scoreVersion = performance.scoreVersion + 1;
  const locked = amendPerformance(show, id, {
    marksTenths,
    deductionTenths,
    scoreVersion,
    lockedAt: now,
    correcting: false,
  });
  // The marks are revealed under the name, so the poem makes way.
  return show.display.performanceId === id
    ? amend(locked, { display: amend(show.display, { sectionIndex: -1 }) })
    : locked;
}

export function clearScore(show: Show, id: string, baseVersion: number | undefined): Show {
  const performance = getPerformance(show, id);
  if (!performance.marksTenths) return show;
  if (baseVersion !== undefined && baseVersion !== performance.scoreVersion)
    throw changedMeanwhile(show, performance);
  return amendPerformance(show, id, {
    marksTenths: null,
    deductionTenths: 0,
    lockedAt: null,
    correcting: false,
    scoreVersion: performance.scoreVersion + 1,
  });
}

export function setCorrecting(show: Show, id: string, correcting: boolean): Show {
  if (correcting && !getPerformance(show, id).marksTenths) {
    throw conflict('not_locked', 'There is no locked score to correct.');
  }
  return amendPerformance(show, id, { correcting });
}
