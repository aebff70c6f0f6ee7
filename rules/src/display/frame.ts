import type { Entry, Performance, Round, Show, Standing } from '../records';
import { struckSlots } from '../scoring/totals';
import { findRound, getParticipant, sectionsOf, stageNames } from '../show/lookup';
import { standingsTables } from '../standings/cut';
import { finalStandings } from '../standings/final';

export type FrameRow = Pick<
  Standing,
  | 'participantId'
  | 'entry'
  | 'place'
  | 'totalTenths'
  | 'ownTenths'
  | 'carriedTenths'
  | 'deductionTenths'
  | 'outcome'
> & { stageName: string };

type Performer = { roundName: string; groupName: string | null; stageName: string; entry: Entry };

export type Scene =
  | { kind: 'title'; date: string; hosts: string[] }
  | { kind: 'break' }
  | ({ kind: 'performer' } & Performer)
  | { kind: 'section'; stageName: string; text: string; index: number; count: number }
  | ({ kind: 'score'; marks: { tenths: number; struck: boolean }[]; row: FrameRow } & Performer)
  | {
      kind: 'interim';
      roundName: string;
      advanceCount: number;
      tables: { groupName: string | null; rows: FrameRow[]; cutLines: number[] }[];
    }
  | { kind: 'final'; provisional: boolean; winnerIds: string[]; rows: (FrameRow & { roundName: string })[] };

/** All that a projector draws besides the timer, and nothing that it does not. */
export type Frame = { competitionName: string; logoId: string | null; scene: Scene };

function frameRow(row: Standing, stageName: string): FrameRow {
  const { participantId, entry, place, totalTenths, ownTenths, carriedTenths, deductionTenths, outcome } =
    row;
  return {
    participantId,
    stageName,
    entry,
    place,
    totalTenths,
    ownTenths,
    carriedTenths,
    deductionTenths,
    outcome,
  };
}

function performerScene(show: Show, round: Round, performance: Performance): Scene {
  const { stageName } = getParticipant(show, performance.participantId);
  const index = show.display.sectionIndex;
  const sections = sectionsOf(show, performance);
  const text = sections[index];
  if (text !== undefined) return { kind: 'section', stageName, text, index, count: sections.length };

  const { marksTenths, groupName, entry } = performance;
  const performer = { roundName: round.name, groupName, stageName, entry };
  const standing = round.standings.find(({ performanceId }) => performanceId === performance.id);
  if (!marksTenths || !standing) return { kind: 'performer', ...performer };
  const struck = struckSlots(marksTenths, show.competition.strikeScoring);
  const marks = marksTenths.map((tenths, slot) => ({ tenths, struck: struck.includes(slot) }));
  return { kind: 'score', ...performer, marks, row: frameRow(standing, stageName) };
}

function interimScene(show: Show, round: Round): Scene {
  const nameOf = stageNames(show);
  const tables = standingsTables(round).map((table) => ({
    ...table,
    rows: table.rows.map((row) => frameRow(row, nameOf(row.participantId))),
  }));
  return { kind: 'interim', roundName: round.name, advanceCount: round.advanceCount, tables };
}

function finalScene(show: Show, round: Round): Scene {
  const nameOf = stageNames(show);
  const { rows, provisional, winnerIds } = finalStandings(show, round);
  const labelled = rows.map((row) => ({
    ...frameRow(row, nameOf(row.participantId)),
    roundName: row.roundName,
  }));
  return { kind: 'final', provisional, winnerIds, rows: labelled };
}

function sceneOf(show: Show): Scene {
  const { view, roundId, performanceId } = show.display;
  const round = findRound(show, roundId);
  const performance = round?.performances.find(({ id }) => id === performanceId);
  if (view === 'break') return { kind: 'break' };
  if (view === 'performer' && round && performance) return performerScene(show, round, performance);
  if (view === 'interim' && round) return interimScene(show, round);
  if (view === 'final' && round) return finalScene(show, round);
  return { kind: 'title', date: show.competition.date, hosts: show.competition.hosts };
}

export function frameOf(show: Show): Frame {
  return { competitionName: show.competition.name, logoId: show.competition.logoId, scene: sceneOf(show) };
}
