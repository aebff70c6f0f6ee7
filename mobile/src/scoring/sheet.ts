import {
  completeMarks,
  elapsedMs,
  formatTenths,
  getParticipant,
  getRound,
  keypadFor,
  proposedDeduction,
  struckSlots,
  totalOf,
  type Performance,
  type Show,
} from '@slam/rules';

import type { Draft } from '@/src/scoring/drafts';

/** What Score entry draws: a draft if there is one, else the locked score. */
export type Sheet = ReturnType<typeof sheetOf>;

/** Starts from the locked marks, if there are any. */
export function newDraft(show: Show, performance: Performance): Draft {
  return {
    stageName: getParticipant(show, performance.participantId).stageName,
    keypad: keypadFor(show.competition.jurySize, performance.marksTenths ?? []),
    deductionTenths: performance.marksTenths ? performance.deductionTenths : null,
    runningMs: null,
    baseVersion: performance.scoreVersion,
    state: 'typing',
  };
}

/** The time on a timer that is still running for this performance, rather than for a break after it. */
export function runningMsOf({ display }: Show, performance: Performance, now: number): number | null {
  const running = display.performanceId === performance.id && display.timerStartedAt !== null;
  return running && (display.view === 'performer' || performance.elapsedMs === null)
    ? elapsedMs(display, now)
    : null;
}

export function formatMarks(marks: readonly (number | null)[]): string {
  return marks.map(formatTenths).join(' · ');
}

export function sheetOf(show: Show, performance: Performance, draft: Draft, now: number) {
  const { jurySize, strikeScoring } = show.competition;
  const keypad =
    draft.keypad.marks.length === jurySize ? draft.keypad : keypadFor(jurySize, draft.keypad.marks);
  const marks = completeMarks(keypad);
  const timerRunning = runningMsOf(show, performance, now) !== null;
  const pausedMs = timerRunning ? null : performance.elapsedMs;
  const timeMs = pausedMs ?? draft.runningMs;
  const proposedTenths = proposedDeduction(getRound(show, performance.roundId), timeMs);
  const deductionTenths = draft.deductionTenths ?? proposedTenths;
  return {
    keypad,
    marks,
    struck: marks ? struckSlots(marks, strikeScoring) : [],
    totalTenths: marks && totalOf(marks, strikeScoring, deductionTenths),
    deductionTenths,
    proposedTenths,
    timeMs,
    leftRunning: pausedMs === null && timeMs !== null,
  };
}
