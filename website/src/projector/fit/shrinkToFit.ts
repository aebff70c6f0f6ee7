/** Sizes come in steps, so that the browser meets few distinct ones and keeps them cached. */
const STEP = 0.94;
const SMALLEST_STEP = 56;

/** `whole` is the last step at which words, or a poem's lines, are kept unbroken. */
type Search = { box: HTMLElement; text: HTMLElement; whole: number; tooLarge: number; fits: number };

function resize({ text }: Search, step: number, breaking: boolean) {
  text.style.fontSize = `${STEP ** step}em`;
  text.classList.toggle('breaking', breaking);
}

function overflows({ box, text }: Search): boolean {
  return text.offsetHeight > box.clientHeight || text.scrollWidth > box.clientWidth;
}

function startSearch(box: HTMLElement): Search {
  const whole = Math.round(Math.log(Number(box.dataset.wholeDownTo)) / Math.log(STEP));
  return { box, text: box.firstElementChild as HTMLElement, whole, tooLarge: 0, fits: whole };
}

/**
 * Gives the text in each box the largest size that fits. All boxes are written and then all are read, so
 * any number of them cost one layout if they fit as they are, and at most eight if not.
 */
export function shrinkToFit(boxes: HTMLElement[]) {
  const all = boxes.map(startSearch);
  for (const search of all) resize(search, 0, false);
  const tight = all.filter(overflows);

  for (const search of tight) resize(search, search.whole, false);
  const broken = new Set(tight.filter(overflows));
  for (const search of broken) Object.assign(search, { tooLarge: -1, fits: SMALLEST_STEP });

  const middle = ({ tooLarge, fits }: Search) => Math.floor((tooLarge + fits) / 2);
  const unsettled = () => tight.filter(({ tooLarge, fits }) => fits - tooLarge > 1);
  for (let open = unsettled(); open.length > 0; open = unsettled()) {
    for (const search of open) resize(search, middle(search), broken.has(search));
    for (const search of open) search[overflows(search) ? 'tooLarge' : 'fits'] = middle(search);
  }
  for (const search of tight) resize(search, search.fits, broken.has(search));
}
