import { countsUpTo, plainestLarge, roughWidthEm, splitInto } from '../fit/columns';

const LINE_HEIGHT_EM = 1.35;
const GAP_EM = 2;
/** A stanza up to this long stays in one piece. */
const SHORTEST_SPLIT = 14;

/** The text in as many columns as give it the largest type. Joined again, they are the text. */
export function poemColumns(text: string, aspect: number): string[] {
  const lines = text.split(/(?<=\n)/);
  const widthEm = Math.max(...lines.map(roughWidthEm)) + GAP_EM;
  const layouts = countsUpTo(Math.ceil(lines.length / SHORTEST_SPLIT)).map((count) => ({
    count,
    size: Math.min(aspect / (count * widthEm), 0.85 / (Math.ceil(lines.length / count) * LINE_HEIGHT_EM)),
  }));
  return splitInto(lines, plainestLarge(layouts).count).map((column) => column.join(''));
}
