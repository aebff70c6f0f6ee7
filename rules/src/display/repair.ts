import type { DisplayState, Show } from '../records';
import { amend } from '../show/edit';
import { findPerformance, findRound, sectionsOf } from '../show/lookup';
import { stoppedAt } from './timer';

export function showsStandings({ view }: Pick<DisplayState, 'view'>): boolean {
  return view === 'interim' || view === 'final';
}

/** Takes off the projector whatever no longer exists, falling back to the title. */
export function repairDisplay(show: Show): Show {
  const { display } = show;
  const performance = findPerformance(show, display.performanceId);
  const round = findRound(show, display.roundId);
  const drawable =
    display.view === 'performer'
      ? performance
      : !showsStandings(display) || (round && round.type !== 'unscored');
  const undoable = !display.undo?.performanceId || findPerformance(show, display.undo.performanceId);
  return amend(show, {
    display: amend(display, {
      view: drawable ? display.view : 'title',
      roundId: round?.id ?? null,
      performanceId: performance?.id ?? null,
      sectionIndex: performance
        ? Math.min(display.sectionIndex, sectionsOf(show, performance).length - 1)
        : -1,
      undo: undoable ? display.undo : null,
      ...(display.performanceId && !performance ? stoppedAt(0) : {}),
    }),
  });
}
