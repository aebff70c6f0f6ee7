import type { Page } from '@playwright/test';

/** Opens a page under /manage, which first asks for the account. */
export async function signInOnWebsite(
  page: Page,
  account: { email: string; password: string },
  path = '/manage',
) {
  await page.goto(path);
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('link', { name: 'Account' }).waitFor();
}
