/** Another column has to make the type this much larger to be worth the jump of the eye. */
const WORTHWHILE_GAIN = 1.08;

/** Of layouts listed plainest first, the one with the largest type, unless a plainer one comes close. */
export function plainestLarge<Layout extends { size: number }>(layouts: Layout[]): Layout {
  return layouts.reduce((best, next) => (next.size > best.size * WORTHWHILE_GAIN ? next : best));
}

export function countsUpTo(most: number): number[] {
  return Array.from({ length: most }, (_, index) => index + 1);
}

/** At most `count` runs, all as long as the first except the last. */
export function splitInto<Item>(items: Item[], count: number): Item[][] {
  const length = Math.max(1, Math.ceil(items.length / count));
  return countsUpTo(Math.ceil(items.length / length)).map((nth) =>
    items.slice((nth - 1) * length, nth * length),
  );
}

function glyphWidthEm(character: string): number {
  if (character > '\u2e80') return 1;
  return " .,'fijlrtI".includes(character) ? 0.3 : 0.62;
}

/** A guess that is good enough to choose a layout. The text is measured afterwards. */
export function roughWidthEm(text: string): number {
  return [...text].reduce((width, character) => width + glyphWidthEm(character), 0);
}
