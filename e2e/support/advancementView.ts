import type { Page } from '@playwright/test';

import { marksFor, type SeededShow } from './seed';

/** Advancement, a tie and applause ordering, as the host sees them. Use the readers with `expect.poll`. */
export function advancementView(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const shown = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const textsOf = async (testId: string) =>
    (await shown(testId).allInnerTexts()).map((text) => text.replace(/\s+/g, ' ').trim());
  return {
    button,
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    dialog: page.getByRole('dialog'),
    cutLines: shown('cut-line'),
    lineupNotice: shown('lineup-notice'),
    preview: shown('tie-preview'),
    winner: shown('winner'),
    createFollowUp: button('Create follow-up round'),
    openTie: button(/Resolve$/).first(),
    pickSwitch: page.getByRole('switch', { name: 'One pick per juror' }),
    method: (name: string) => page.getByRole('radio', { name }),
    row: (name: string) => shown('standing').filter({ has: page.getByText(name, { exact: true }) }),
    cell: (juror: number, name: string) => page.getByRole('button', { name: `Juror ${juror}, ${name}:` }),

    /** The standings in order, such as "2 Ada undecided 24.0". */
    rows: () => textsOf('standing'),
    /** A list that is being ordered, such as "1 Ada". */
    order: () => textsOf('reorder-row'),

    /** Each juror's pick, in juror order. */
    async pick(...names: string[]) {
      for (const [slot, name] of names.entries()) await this.cell(slot + 1, name).click();
    },
    async moveUp(name: string, times = 1) {
      for (let move = 0; move < times; move++) await button(`Move ${name} up`).click();
    },
    /** Types five marks that count up to the total on Score entry, from the first juror on, and locks them. */
    async lock(total: number) {
      await button(/^Juror 1:/).click();
      await page.keyboard.type(marksFor(total).join(''));
      await button('Lock').click();
    },
    open({ id, roundId }: SeededShow, screen: 'advancement' | 'applause' | 'live' = 'advancement') {
      return page.goto(`/app/competitions/${id}/${screen}${screen === 'live' ? '' : `/${roundId}`}`);
    },
  };
}
