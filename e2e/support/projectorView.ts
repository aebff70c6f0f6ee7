import type { Page } from '@playwright/test';

/** Runs in the page: every piece of text that leaves the screen or its box, or touches another. */
async function findLayoutFaults(): Promise<string[]> {
  // Text is fitted in the frame after it arrives.
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  document.getAnimations().forEach((animation) => animation.finish());

  const faults: string[] = [];
  const pieces = [
    ...document.querySelectorAll('main :is(.fit > span, .place, .total, li, output, img, .clock)'),
  ]
    .map((element) => ({
      element,
      name: element.textContent.slice(0, 24),
      box: element.getBoundingClientRect(),
    }))
    .filter(({ box }) => box.width > 0);
  for (const [index, { element, name, box }] of pieces.entries()) {
    if (box.left < 0 || box.top < 0 || box.right > innerWidth || box.bottom > innerHeight) {
      faults.push(`off the screen: ${name}`);
    }
    const frame = element.parentElement?.closest('.fit, [role=row]')?.getBoundingClientRect() ?? box;
    if (element.scrollWidth > box.width + 1 || box.right > frame.right + 1 || box.height > frame.height + 1) {
      faults.push(`outside its box: ${name}`);
    }
    for (const other of pieces.slice(index + 1)) {
      const width = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const height = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (width > 1 && height > 1) faults.push(`overlap: ${name} and ${other.name}`);
    }
  }
  const { scrollWidth, scrollHeight } = document.documentElement;
  return scrollWidth > innerWidth || scrollHeight > innerHeight ? [...faults, 'the page scrolls'] : faults;
}

/** What the audience sees. Use the readers with `expect.poll`. */
export function projectorView(page: Page) {
  return {
    /** The competition, "Break", the performer's name, or the title of the standings. */
    heading: page.getByRole('heading', { level: 1 }),
    clock: page.getByRole('timer'),
    poem: page.locator('.poem'),
    marks: page.getByRole('list', { name: 'Marks' }).getByRole('listitem'),
    struckMarks: page.getByRole('list', { name: 'Marks' }).locator('s'),
    total: page.getByLabel('Total'),
    winners: page.getByRole('heading', { level: 2 }),
    offlineMark: page.getByText('Reconnecting'),

    /** The standings in order, such as "2 Ada undecided 24.0". A group's heading is a row of its own. */
    rows: () =>
      page.getByRole('row').evaluateAll((rows) =>
        rows.map((row) =>
          [...row.querySelectorAll('.place, .name, .tag, .note, .total, [role=columnheader]')]
            .map(({ textContent }) => textContent)
            .filter(Boolean)
            .join(' '),
        ),
      ),
    /** The names in the standings, in order. */
    names: () => page.getByRole('row').locator('.name').allTextContents(),
    layoutFaults: () => page.evaluate(findLayoutFaults),
  };
}
