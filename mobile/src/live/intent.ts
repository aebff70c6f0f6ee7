import type { DisplayPatch, DisplayState } from '@slam/rules';

export type Intent = Pick<DisplayState, 'view' | 'performanceId' | 'sectionIndex' | 'timerVisible'> & {
  timerRunning: boolean;
};

function withPatch(intent: Intent, patch: DisplayPatch): Intent {
  const newPerformer = patch.performanceId !== undefined && patch.performanceId !== intent.performanceId;
  return {
    view: patch.view ?? intent.view,
    performanceId: patch.performanceId ?? intent.performanceId,
    sectionIndex: patch.sectionIndex ?? (newPerformer ? -1 : intent.sectionIndex),
    timerVisible: patch.timerVisible ?? intent.timerVisible,
    timerRunning: patch.timer ? patch.timer === 'start' : intent.timerRunning && !newPerformer,
  };
}

/** Where the display will be once the unanswered commands are stored. The next tap counts from here. */
export function intentOf(display: DisplayState, pending: readonly DisplayPatch[]): Intent {
  return pending.reduce(withPatch, { ...display, timerRunning: display.timerStartedAt !== null });
}
