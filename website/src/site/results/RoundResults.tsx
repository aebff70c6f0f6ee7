import { formatTenths, type ResultRow, type ResultTable } from '@slam/rules';
import type { ComponentChildren } from 'preact';

import { Section } from '../parts/Section';

type Column = { title: string; cell: (row: ResultRow) => ComponentChildren; kind?: 'words' | 'total' };

function jurorColumn(slot: number): Column {
  return {
    title: `Juror ${slot + 1}`,
    cell: ({ marks: { [slot]: mark } }) =>
      mark && (mark.struck ? <s>{formatTenths(mark.tenths)}</s> : formatTenths(mark.tenths)),
  };
}

/** Those that would be empty in every row are left out, which keeps most sheets narrow enough for paper. */
function columnsOf({ round, rows, jurySize, showOverall }: Props): Column[] {
  const columns: Column[] = [
    { title: 'Group', kind: 'words', cell: (row) => row.groupName },
    { title: 'Place', cell: (row) => row.place },
    { title: 'Performer', kind: 'words', cell: (row) => <bdi>{row.stageName}</bdi> },
    { title: 'Total', kind: 'total', cell: (row) => round.type === 'jury' && formatTenths(row.totalTenths) },
    ...Array.from({ length: jurySize }, (_, slot) => jurorColumn(slot)),
    { title: 'Deduction', cell: (row) => row.deductionTenths > 0 && `−${formatTenths(row.deductionTenths)}` },
    { title: 'Carried', cell: (row) => row.carriedTenths !== null && formatTenths(row.carriedTenths) },
    { title: 'Tie method', kind: 'words', cell: (row) => row.tieMethod },
    { title: 'Outcome', kind: 'words', cell: (row) => row.remark },
    { title: 'Overall', cell: (row) => showOverall && row.overallPlace },
  ];
  return columns.filter(({ cell }) => rows.some(cell));
}

type Props = ResultTable & { jurySize: number; showOverall: boolean };

export function RoundResults(props: Props) {
  const { round, rows } = props;
  const columns = columnsOf(props);
  return (
    <Section title={round.status === 'ended' ? round.name : `${round.name} (not ended)`}>
      <div class="sheet" tabIndex={0}>
        <table>
          <thead>
            <tr>
              {columns.map(({ title, kind }) => (
                <th key={title} scope="col" class={kind}>
                  {title}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((row) => (
              <tr key={row.performanceId}>
                {columns.map(({ title, kind, cell }) => (
                  <td key={title} class={kind}>
                    {cell(row)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </Section>
  );
}
