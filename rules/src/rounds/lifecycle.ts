import { paused } from '../display/timer';
import type { Round, Show } from '../records';
import { conflict } from '../refusal';
import type { Context } from '../show/context';
import { amend, amendRound } from '../show/edit';
import { followUpOf, getRound, runningRound, stageNames } from '../show/lookup';
import { unscoredPerformances } from '../show/progress';
import { listInWords } from '../text/format';

function run(show: Show, round: Round): Show {
  const running = runningRound(show);
  if (running)
    throw conflict('round_running', `${running.name} is still running. End it first.`, {
      roundId: running.id,
    });
  return amend(amendRound(show, round.id, { status: 'running', endedAt: null }), {
    competition: amend(show.competition, { status: 'live' }),
    display: amend(show.display, { timerLimitSec: round.timeLimitSec }),
  });
}

export function startRound(show: Show, id: string): Show {
  const round = getRound(show, id);
  if (round.status === 'running') return show;
  if (round.status === 'ended')
    throw conflict('round_ended', `${round.name} has ended. Reopen it to go on with it.`);
  if (round.outOfDate) {
    throw conflict(
      'lineup_out_of_date',
      `The line-up of ${round.name} is out of date. Update it or keep it first.`,
    );
  }
  return run(show, round);
}

export function endRound(show: Show, id: string, confirmUnscored: boolean, { now }: Context): Show {
  const round = getRound(show, id);
  if (round.status === 'ended') return show;
  if (round.status === 'pending') throw conflict('round_not_started', `${round.name} has not started yet.`);
  const unscored = unscoredPerformances(round);
  if (unscored.length > 0 && !confirmUnscored) {
    const nameOf = stageNames(show);
    const names = listInWords(unscored.map(({ participantId }) => nameOf(participantId)));
    throw conflict(
      'unscored_performers',
      `No result yet for ${names}. Without one there is no place and no advancing.`,
      {
        performanceIds: unscored.map((performance) => performance.id),
      },
    );
  }
  const ended = amendRound(show, id, { status: 'ended', endedAt: now });
  return amend(ended, { display: amend(show.display, paused(show.display, now)) });
}

export function reopenRound(show: Show, id: string): Show {
  const round = getRound(show, id);
  if (round.status !== 'ended') return show;
  const followUp = followUpOf(show, round);
  if (followUp) {
    throw conflict(
      'follow_up_exists',
      `${round.name} cannot be reopened, because ${followUp.name} follows from it. Its scores can still be corrected.`,
      {
        roundId: followUp.id,
      },
    );
  }
  return run(show, round);
}
