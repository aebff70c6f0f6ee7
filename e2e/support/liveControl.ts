import { expect, type Locator, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Resolves once the socket is up and the controls answer. */
export async function goLive(phone: Page, competitionId: string) {
  await phone.goto(`/app/competitions/${competitionId}/live`);
  await expect(button(phone, 'Break')).toBeEnabled();
}

/** The cell of the running order that shows a total, or a dash, and opens the score. */
export const scoreOf = (phone: Page, name: string) => button(phone, new RegExp(`^${name}: `));

/** Taps digits and points on the keypad. Spaces are only for the reader. */
export async function tapKeys(phone: Page, keys: string) {
  for (const key of keys.replaceAll(' ', '')) await button(phone, key === '.' ? 'Decimal point' : key).tap();
}

/** From Live control back to Live control. */
export async function lockMarks(phone: Page, name: string, keys: string) {
  await scoreOf(phone, name).tap();
  await tapKeys(phone, keys);
  await button(phone, 'Lock').tap();
  await expect(button(phone, 'Break')).toBeVisible();
}

/** Two taps on one spot, whatever is there by the second. */
export async function doubleTap(target: Locator, gapMs = 150) {
  await target.click({ trial: true });
  await target.evaluate((element, gap) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    const tap = () =>
      document
        .elementFromPoint(clientX, clientY)
        ?.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
    tap();
    return new Promise((resolve) => setTimeout(() => resolve(tap()), gap));
  }, gapMs);
}
