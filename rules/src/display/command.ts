import type { DisplayState, Show } from '../records';
import { conflict, invalid } from '../refusal';
import { startRound } from '../rounds/lifecycle';
import type { Context } from '../show/context';
import { amend, amendPerformance, amendRound } from '../show/edit';
import {
  findPerformance,
  getPerformance,
  getRound,
  hasResult,
  runningRound,
  sectionsOf,
} from '../show/lookup';
import { goLiveTarget, nextPerformance, standingsRound } from '../show/progress';
import type { DisplayInput, DisplayPatch } from './messages';
import { repairDisplay, showsStandings } from './repair';
import { hasTime, paused, stoppedAt } from './timer';

/** Mis-taps come in runs, so a lost time stays on offer through the taps that follow this closely. */
const MIS_TAP_RUN_MS = 10_000;

function amendDisplay(show: Show, changes: Partial<DisplayState>): Show {
  return amend(show, { display: amend(show.display, changes) });
}

/** What Undo restores after a command that clears the timer. */
function undoPoint(display: DisplayState, now: number): DisplayState['undo'] {
  const { undo, view, roundId, performanceId, sectionIndex, timerLimitSec, timerStartedAt, timerElapsedMs } =
    display;
  if (!hasTime(display) && undo && hasTime(undo) && now - undo.takenAt < MIS_TAP_RUN_MS) return undo;
  if (!hasTime(display) && performanceId === null) return null;
  return {
    view,
    roundId,
    performanceId,
    sectionIndex,
    timerLimitSec,
    timerStartedAt,
    timerElapsedMs,
    takenAt: now,
  };
}

function undo(show: Show): Show {
  if (!show.display.undo) return show;
  const { view, roundId, performanceId, sectionIndex, timerStartedAt, timerElapsedMs } = show.display.undo;
  const stage = { view, roundId, performanceId, sectionIndex, ...stoppedAt(timerElapsedMs), timerStartedAt };
  return repairDisplay(amendDisplay(show, { ...stage, undo: null }));
}

/** An overtime rule needs the time of a poem that is not scored yet, also if nobody paused the timer. */
function keepTime(show: Show, now: number): Show {
  const { view, performanceId } = show.display;
  const leaving = view === 'performer' ? findPerformance(show, performanceId) : undefined;
  return leaving && !hasResult(leaving) && getRound(show, leaving.roundId).overtime ? pause(show, now) : show;
}

/** Calling up the first performer of a pending round starts it. */
function callPerformer(before: Show, id: string, now: number): Show {
  const round = getRound(before, getPerformance(before, id).roundId);
  const show = round.status === 'pending' ? startRound(before, round.id) : before;
  if (id === show.display.performanceId) return show;
  return amendDisplay(keepTime(show, now), {
    performanceId: id,
    sectionIndex: -1,
    ...stoppedAt(0),
    undo: undoPoint(before.display, now),
  });
}

function firstPerformerId(show: Show): string {
  const round = runningRound(show);
  const first = round && nextPerformance(round, null);
  if (!first) throw conflict('no_performer', 'Choose a performer first.');
  return first.id;
}

function roundToShow(show: Show, patch: DisplayPatch): string | null {
  const { display } = show;
  if (display.view === 'performer') return findPerformance(show, display.performanceId)?.roundId ?? null;
  const named = patch.roundId === undefined ? undefined : getRound(show, patch.roundId);
  if (!showsStandings(display) || !(named || patch.view)) return named?.id ?? display.roundId;
  const round = named ?? standingsRound(show);
  if (!round || round.type === 'unscored')
    throw conflict('no_standings', 'There are no standings without a scored round.');
  return round.id;
}

function turnTo(show: Show, sectionIndex: number): Show {
  const performance = findPerformance(show, show.display.performanceId);
  const count = performance ? sectionsOf(show, performance).length : 0;
  if (sectionIndex >= count) throw invalid({ sectionIndex: 'There is no such section.' });
  return amendDisplay(show, { sectionIndex });
}

/** The limit belongs to the round that runs or is about to: its overtime rule and follow-up go by it. */
function setLimit(show: Show, timeLimitSec: number): Show {
  const round = goLiveTarget(show)?.round;
  return amendDisplay(
    round && round.status !== 'ended' ? amendRound(show, round.id, { timeLimitSec }) : show,
    {
      timerLimitSec: timeLimitSec,
    },
  );
}

function pause(show: Show, now: number): Show {
  const { display } = show;
  if (display.timerStartedAt === null) return show;
  const stopped = paused(display, now);
  const next = amendDisplay(show, stopped);
  const performance = findPerformance(show, display.performanceId);
  // Timing a break must not overwrite the time of a poem that is scored already.
  if (!performance || (display.view !== 'performer' && hasResult(performance))) return next;
  return amendPerformance(next, performance.id, { elapsedMs: stopped.timerElapsedMs });
}

function operateTimer(show: Show, action: NonNullable<DisplayPatch['timer']>, now: number): Show {
  const { display } = show;
  switch (action) {
    case 'start':
      return display.timerStartedAt === null ? amendDisplay(show, { timerStartedAt: now, undo: null }) : show;
    case 'pause':
      return pause(show, now);
    case 'reset':
      return hasTime(display) ? amendDisplay(show, { ...stoppedAt(0), undo: undoPoint(display, now) }) : show;
  }
}

/** Changes only the fields that the patch names, so quick commands from several devices all hold. */
export function setDisplay(before: Show, input: DisplayInput, { now }: Context): Show {
  const { patch, forPerformanceId, expiresAt = now } = input;
  if (expiresAt < now) throw conflict('command_expired', 'That tap reached the server too late. Tap again.');
  if (forPerformanceId && forPerformanceId !== before.display.performanceId) {
    throw conflict('performer_changed', 'Another performer is on stage by now.');
  }
  let show = patch.undo ? undo(before) : before;
  const needsPerformer = patch.view === 'performer' && show.display.performanceId === null;
  const performanceId = patch.performanceId ?? (needsPerformer ? firstPerformerId(show) : undefined);
  if (performanceId) show = callPerformer(show, performanceId, now);
  show = amendDisplay(show, { view: patch.view, timerVisible: patch.timerVisible });
  show = amendDisplay(show, { roundId: roundToShow(show, patch) });
  if (patch.sectionIndex !== undefined) show = turnTo(show, patch.sectionIndex);
  if (patch.timerLimitSec !== undefined) show = setLimit(show, patch.timerLimitSec);
  return patch.timer ? operateTimer(show, patch.timer, now) : show;
}
