import { formatTenths, type FrameRow, type Scene } from '@slam/rules';

export type RowLine = {
  row: FrameRow;
  groupName: string | null;
  tag: 'advances' | 'undecided' | 'calibration' | 'withdrawn' | null;
  /** Small print beside the total. */
  notes: string[];
  cutAbove?: boolean;
  cutBelow?: boolean;
  winner?: boolean;
};

function rowLine(row: FrameRow, groupName: string | null, roundName?: string): RowLine {
  const { entry, outcome, ownTenths, carriedTenths, deductionTenths } = row;
  const notes = roundName ? [roundName] : [];
  if (carriedTenths !== null) {
    const carried = formatTenths(carriedTenths);
    notes.push(ownTenths === null ? `${carried} carried` : `${formatTenths(ownTenths)} + ${carried}`);
  }
  if (deductionTenths > 0) notes.push(`after −${formatTenths(deductionTenths)}`);
  const tag = entry !== 'competing' ? entry : outcome === 'out' ? null : outcome;
  return { row, groupName, tag, notes };
}

/** A cut line clings to the rows that it encloses, so that a column break cannot strand it. */
export function interimLines(tables: Extract<Scene, { kind: 'interim' }>['tables']): RowLine[] {
  return tables.flatMap(({ groupName, rows, cutLines }) =>
    rows.map((row, index) => ({
      ...rowLine(row, groupName),
      cutAbove: index === cutLines.at(-2),
      cutBelow: index + 1 === cutLines.at(-1),
    })),
  );
}

export function finalLines({ rows, winnerIds }: Extract<Scene, { kind: 'final' }>): RowLine[] {
  return rows.map((row) => ({
    ...rowLine(row, null, row.roundName),
    winner: winnerIds.includes(row.participantId),
  }));
}
