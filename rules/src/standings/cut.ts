import type { Round, Standing, TieGroup } from '../records';
import { groupBy } from '../show/edit';

export function participantsWith(round: Round, outcome: Standing['outcome']): string[] {
  return round.standings.filter((row) => row.outcome === outcome).map(({ participantId }) => participantId);
}

/** The open ties that hold up the show: at the cut, or for the win. */
export function blockingTies(round: Round): TieGroup[] {
  if (round.status !== 'ended') return [];
  return round.tieGroups.filter((tie) => tie.status === 'open' && (tie.atCutoff || tie.decidesWinner));
}

export type StandingsTable = {
  groupName: string | null;
  rows: Standing[];
  /** A cut line runs above each of these row indexes: two around an open tie, otherwise one. */
  cutLines: number[];
};

function cutLinesOf(rows: Standing[]): number[] {
  const indexesOf = (outcome: Standing['outcome']) =>
    rows.flatMap((row, index) => (row.outcome === outcome ? index : []));
  const undecided = indexesOf('undecided');
  if (undecided.length > 0) return [Math.min(...undecided), Math.max(...undecided) + 1];
  const advancing = indexesOf('advances');
  return advancing.length > 0 && indexesOf('out').length > 0 ? [Math.max(...advancing) + 1] : [];
}

/** The standings as phone and projector draw them: one table for each group. */
export function standingsTables(round: Round): StandingsTable[] {
  return [...groupBy(round.standings, ({ groupName }) => groupName)].map(([groupName, rows]) => ({
    groupName,
    rows,
    cutLines: round.advanceCount > 0 ? cutLinesOf(rows) : [],
  }));
}
