import { countsUpTo, plainestLarge, roughWidthEm, splitInto } from '../fit/columns';
import type { RowLine } from './lines';

const ROWS_PER_PAGE = 40;
const MOST_COLUMNS = 4;

/** These mirror standings.css. */
const ROW_HEIGHT_EM = 1.5;
const LARGEST_SIZE = 0.1;
const FIGURES_EM = 5.6;
const REMARKS_EM = 3.8;
/** Longer names shrink or take two lines, so that they do not make every row small. */
const WIDEST_TEXT_EM = 11;

/** A group's heading is its name. */
type Line = RowLine | string;
export type Slot = { line: Line; column: number; position: number };
export type BoardLayout = { slots: Slot[]; columns: number; depth: number; widthEm: number };

export function pagesOf(lines: RowLine[]): RowLine[][] {
  return splitInto(lines, Math.ceil(lines.length / ROWS_PER_PAGE));
}

function groupsOf(lines: RowLine[]): Line[][] {
  return [...new Set(lines.map(({ groupName }) => groupName))].map((name) => [
    ...(name === null ? [] : [name]),
    ...lines.filter(({ groupName }) => groupName === name),
  ]);
}

/** Fills one column after the other. A heading is never left alone at the foot of one. */
function flow(lines: Line[], count: number): Line[][] {
  const columns = splitInto(lines, count);
  columns.forEach((column, index) => {
    if (typeof column.at(-1) === 'string') columns[index + 1]?.unshift(...column.splice(-1));
  });
  return columns;
}

function widthEmOf({ row, tag, notes }: RowLine): number {
  const remarksEm = tag !== null || notes.length > 0 ? REMARKS_EM : 0;
  return Math.min(roughWidthEm(row.stageName) + remarksEm, WIDEST_TEXT_EM);
}

/** Arranges one page on a board of the given width over height. Groups stay whole unless that costs much size. */
export function layOut(lines: RowLine[], aspect: number): BoardLayout {
  const groups = groupsOf(lines);
  const widthEm = FIGURES_EM + Math.max(0, ...lines.map(widthEmOf));
  const counts = countsUpTo(MOST_COLUMNS);
  const arrangements = [
    ...counts.map((count) => splitInto(groups, count).map((stacked) => stacked.flat())),
    ...counts.map((count) => flow(groups.flat(), count)),
  ];
  const { columns, depth } = plainestLarge(
    arrangements.map((columns) => {
      const depth = Math.max(1, ...columns.map(({ length }) => length));
      const size = Math.min(LARGEST_SIZE, 1 / (depth * ROW_HEIGHT_EM), aspect / (columns.length * widthEm));
      return { columns, depth, size };
    }),
  );
  const slots = columns.flatMap((stack, column) =>
    stack.map((line, position) => ({ line, column, position })),
  );
  return { slots, columns: Math.max(1, columns.length), depth, widthEm };
}
