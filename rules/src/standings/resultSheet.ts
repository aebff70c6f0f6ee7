import type { Round, Show, Standing } from '../records';
import { struckSlots } from '../scoring/totals';
import { followUpOf, stageNames } from '../show/lookup';
import { TIE_METHOD_LABELS } from '../ties/methods';
import { finalStandings } from './final';

export type ResultRow = Standing & {
  stageName: string;
  /** In juror order; empty without a locked score. */
  marks: { tenths: number; struck: boolean }[];
  /** The methods applied to this performer's tie, such as "X/O vote, then Applause"; empty without any. */
  tieMethod: string;
  /** "Advances", "Withdrawn" and so on; empty where the place says it all. */
  remark: string;
  /** The place in the final standings, on the row that earned it, once those are no longer provisional. */
  overallPlace: number | null;
};

export type ResultTable = { round: Round; rows: ResultRow[] };

const REMARKS = {
  competing: '',
  calibration: 'Calibration',
  withdrawn: 'Withdrawn',
  advances: 'Advances',
  undecided: 'Undecided',
  out: 'Out',
};

function overallPlaces(show: Show): Map<string, number | null> {
  const settled = show.rounds
    .filter((round) => !followUpOf(show, round))
    .map((last) => finalStandings(show, last))
    .filter(({ provisional }) => !provisional);
  return new Map(settled.flatMap(({ rows }) => rows.map((row) => [row.performanceId, row.place])));
}

/** Every round that has standings, each in the order of its standings. For the printed page and the CSV. */
export function resultSheet(show: Show): ResultTable[] {
  const nameOf = stageNames(show);
  const overall = overallPlaces(show);

  function rowsOf(round: Round): ResultRow[] {
    const marksOf = new Map(round.performances.map(({ id, marksTenths }) => [id, marksTenths ?? []]));
    // A reopened round keeps its decisions, but they do not count until it ends again.
    const ties = round.status === 'ended' ? round.tieGroups : [];
    return round.standings.map((row) => {
      const marks = marksOf.get(row.performanceId) ?? [];
      const struck = struckSlots(marks, show.competition.strikeScoring);
      const steps = ties.find((tie) => tie.performanceIds.includes(row.performanceId))?.steps ?? [];
      return {
        ...row,
        stageName: nameOf(row.participantId),
        marks: marks.map((tenths, slot) => ({ tenths, struck: struck.includes(slot) })),
        tieMethod: steps.map(({ method }) => TIE_METHOD_LABELS[method]).join(', then '),
        remark: row.gaveUpSeat ? 'Gave up the seat' : REMARKS[row.outcome ?? row.entry],
        overallPlace: overall.get(row.performanceId) ?? null,
      };
    });
  }

  return show.rounds
    .filter(({ standings }) => standings.length > 0)
    .map((round) => ({ round, rows: rowsOf(round) }));
}
