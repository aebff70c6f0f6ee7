import { formatTenths, resultSheet, type ResultRow, type Round, type Show } from '@slam/rules';
import { stringify } from 'csv-stringify/sync';

type Column = [heading: string, cell: (row: ResultRow, round: Round) => string | number | null];

const points = (tenths: number | null = null) => (tenths === null ? null : formatTenths(tenths));

function struck({ marks }: ResultRow, pick: (...tenths: number[]) => number) {
  const values = marks.filter((mark) => mark.struck).map(({ tenths }) => tenths);
  return values.length > 0 ? points(pick(...values)) : null;
}

function columns(jurySize: number): Column[] {
  return [
    ['Round', (_row, round) => round.name],
    ['Group', (row) => row.groupName],
    ['Place', (row) => row.place],
    ['Performer', (row) => row.stageName],
    ...Array.from({ length: jurySize }, (_, slot): Column => [
      `Juror ${slot + 1}`,
      (row) => points(row.marks[slot]?.tenths),
    ]),
    ['Struck high', (row) => struck(row, Math.max)],
    ['Struck low', (row) => struck(row, Math.min)],
    ['Deduction', (row) => (row.ownTenths === null ? null : points(row.deductionTenths))],
    ['Round total', (row) => points(row.ownTenths)],
    ['Carried', (row) => points(row.carriedTenths)],
    ['Total', (row) => points(row.totalTenths)],
    ['Tie method', (row) => row.tieMethod],
    ['Result', (row) => row.remark],
    ['Overall place', (row) => row.overallPlace],
  ];
}

/** One row for each performance. The byte order mark makes Excel read it as UTF-8. */
export function resultsCsv(show: Show): string {
  const layout = columns(show.competition.jurySize);
  const records = resultSheet(show).flatMap(({ round, rows }) =>
    rows.map((row) => layout.map(([, cell]) => cell(row, round))),
  );
  return stringify([layout.map(([heading]) => heading), ...records], {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Spreadsheets in much of Europe split at semicolons, which could set a formula free.
    quoted_match: ';',
  });
}
