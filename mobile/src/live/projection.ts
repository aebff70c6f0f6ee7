import {
  findParticipant,
  findPerformance,
  findRound,
  formatTenths,
  showsStandings,
  type Show,
  type View,
} from '@slam/rules';

export const VIEW_NAMES: Record<View, string> = {
  title: 'Title',
  break: 'Break',
  performer: 'Performer',
  interim: 'Interim standings',
  final: 'Final standings',
};

/** What the audience sees, in a few words. The detail is apart so that a long name cannot push it out. */
export function describeProjection(show: Show): { subject: string; detail?: string } {
  const { view, roundId, performanceId, sectionIndex } = show.display;
  const round = findRound(show, roundId);
  if (showsStandings(show.display)) return { subject: `${VIEW_NAMES[view]} · ${round?.name ?? ''}` };
  const performance = view === 'performer' ? findPerformance(show, performanceId) : undefined;
  const participant = findParticipant(show, performance?.participantId ?? null);
  if (!participant) return { subject: VIEW_NAMES[view] };
  const subject = participant.stageName;
  if (sectionIndex >= 0) return { subject, detail: `section ${sectionIndex + 1}` };
  const own = round?.standings.find((row) => row.performanceId === performanceId)?.ownTenths ?? null;
  return { subject, detail: own === null ? undefined : `score ${formatTenths(own)}` };
}

/** Once a round is over and its last performer has left the projector, calling them is no longer a slip. */
export function offersUndo(show: Show): boolean {
  const { undo, view, roundId, performanceId } = show.display;
  if (!undo) return false;
  const over = view !== 'performer' && findRound(show, roundId)?.status === 'ended';
  return !over || undo.performanceId === performanceId;
}
