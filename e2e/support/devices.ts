import type { BrowserContextOptions, Page } from '@playwright/test';

import type { Api, Organizer } from './api';

export const PHONE = {
  viewport: { width: 375, height: 667 },
  hasTouch: true,
} satisfies BrowserContextOptions;
export const LAPTOP = { viewport: { width: 1024, height: 768 } } satisfies BrowserContextOptions;

async function signInAt(page: Page, address: string, { email, password }: Organizer) {
  await page.goto(address);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await passwordField.waitFor({ state: 'hidden' });
}

/** Signs in through the app's own screen, and leaves the page on Competitions. */
export function signIn(page: Page, organizer: Organizer, origin = organizer.url) {
  return signInAt(page, `${origin}/app`, organizer);
}

export function signInOnWebsite(page: Page, organizer: Organizer, path = '/manage') {
  return signInAt(page, organizer.url + path, organizer);
}

/** Opens the projector link and enters its PIN. */
export async function admitProjector(page: Page, api: Api, competitionId: string, origin = api.url) {
  const { token, pin = '' } = await api.link(competitionId, 'projector');
  await page.goto(`${origin}/projector/${token}`);
  const pinField = page.getByLabel('PIN', { exact: true });
  await pinField.fill(pin);
  await page.keyboard.press('Enter');
  await pinField.waitFor({ state: 'hidden' });
}

export async function openControlLink(page: Page, api: Api, competitionId: string, origin = api.url) {
  const { token } = await api.link(competitionId, 'control');
  await page.goto(`${origin}/app/control/${token}`);
}
