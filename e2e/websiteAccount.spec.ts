import { randomUUID } from 'node:crypto';

import { apiFor, expect, signIn, signInOnWebsite, test } from './support';
import { launchServer } from './support/server';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('a newcomer signs up, is told what is wrong field by field, and goes on to the app', async ({
  openDevice,
  organizer,
}) => {
  const page = await openDevice();
  const [name, email, password] = ['Name', 'E-mail', 'Password'].map((label) =>
    page.getByLabel(label, { exact: true }),
  );
  await page.goto('/');
  await email.fill('robin');
  await password.fill('short');
  await press(page, 'Create account');
  await expect(name).toHaveAccessibleDescription('Enter your name.');
  await expect(email).toHaveAccessibleDescription(/such as name@example.org/);
  await expect(password).toHaveAccessibleDescription(/Use at least 8 characters/);
  await expect(name).toBeFocused();

  await name.fill('Robin <b>');
  await email.fill(organizer.email);
  await password.fill(organizer.password);
  await press(page, 'Create account');
  await expect(email).toBeFocused();
  await expect(email).toHaveAccessibleDescription(/already/);

  const address = `${randomUUID()}@example.org`;
  await email.fill(` ${address.toUpperCase()} `);
  await press(page, 'Create account');
  await expect(page.getByText('Welcome, Robin <b>.')).toBeVisible();
  await page.getByRole('link', { name: 'Open the app' }).click();
  await expect(page).toHaveURL(/\/app/);
  await signIn(page, { ...organizer, email: address });
  await expect(page.getByText('No competitions yet')).toBeVisible();
});

test('with sign-up closed the home page offers only sign-in', async ({ openDevice }) => {
  const closed = await launchServer({ command: [process.execPath, 'dist/server/cli.js', '--close-signup'] });
  try {
    const page = await openDevice({ origin: closed.url });
    await page.goto('/');
    await expect(page.getByText('Sign-up is closed')).toBeVisible();
    await page.getByLabel('E-mail').fill('nobody@example.org');
    await page.getByLabel('Password').fill('not a password');
    await press(page, 'Sign in');
    await expect(page.getByRole('alert')).toHaveText(/wrong credentials/i);
  } finally {
    await closed.close();
  }
});

test('the organizer changes name and password, which ends other sessions, and signs out', async ({
  openDevice,
  organizer,
}) => {
  const page = await openDevice();
  await signInOnWebsite(page, organizer, '/manage/account');
  await page.getByLabel('Name').fill('Robin Rhyme');
  await press(page, 'Save name');
  await expect(page.getByText('Saved')).toBeVisible();
  expect(await organizer.request('GET', '/account')).toMatchObject({ displayName: 'Robin Rhyme' });

  const current = page.getByLabel('Current password');
  await current.fill('a wrong guess');
  await page.getByLabel('New password').fill('four minutes sharp');
  await press(page, 'Change password');
  await expect(current).toHaveAttribute('aria-invalid', 'true');
  await current.fill(organizer.password);
  await press(page, 'Change password');
  await expect(page.getByText('Changed')).toBeVisible();
  await expect(current).toHaveValue('');
  await expect(organizer.request('GET', '/account')).rejects.toMatchObject({ status: 401 });

  await press(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await signInOnWebsite(page, { ...organizer, password: 'four minutes sharp' });
  await expect(page.getByText('No competitions yet')).toBeVisible();
});

test('deleting the account takes the password and a confirmation', async ({ openDevice, organizer }) => {
  const { url, email, password } = organizer;
  const page = await openDevice();
  await signInOnWebsite(page, organizer, '/manage/account');
  await page.getByLabel('Your password').fill(password);
  page.once('dialog', (dialog) => dialog.dismiss());
  await press(page, 'Delete account');
  expect(await organizer.request('GET', '/account')).toMatchObject({ email });

  page.once('dialog', (dialog) => dialog.accept());
  await press(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect(apiFor(url).request('POST', '/auth/login', { email, password })).rejects.toMatchObject({
    status: 401,
  });
});

test('what was typed outlasts a lost connection, a stray link and an ended session', async ({
  seed,
  openDevice,
  openProxy,
  organizer,
}) => {
  const show = await seed();
  const wifi = await openProxy();
  const page = await openDevice({ origin: wifi.url });
  await signInOnWebsite(page, organizer, `/manage/${show.id}`);
  await page.getByLabel('Names, one on each line').fill('Mara');

  wifi.cut();
  await press(page, 'Save hosts');
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  wifi.restore();

  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.getByRole('link', { name: 'All competitions' }).click({ noWaitAfter: true });
  await asked;

  const password = 'four minutes sharp';
  await organizer.request('PUT', '/account/password', { currentPassword: organizer.password, password });
  await press(page, 'Save hosts');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
  await press(page, 'Save hosts');
  await expect.poll(async () => (await show.read()).competition.hosts).toEqual(['Mara']);
});
