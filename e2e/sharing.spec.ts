import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { expect, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function scan(page, kind) {
  const code = page.getByRole('img', { name: `QR code of the ${kind} link` });
  await code.locator('svg').waitFor();
  const { data, width, height } = PNG.sync.read(await code.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function openShare(openPhone, { id }, options?) {
  const phone = await openPhone(options);
  await phone.goto(`/app/competitions/${id}/share`);
  return phone;
}

test('both QR codes decode to their links, and reading them changes nothing', async ({
  seed,
  openPhone,
  organizer,
}) => {
  const slam = await seed();
  const phone = await openShare(openPhone, slam, { colorScheme: 'dark', deviceScaleFactor: 2 });
  const scanned = await scan(phone, 'projector');
  const projector = await organizer.link(slam.id, 'projector');
  const control = await organizer.link(slam.id, 'control');
  expect(scanned).toBe(projector.url);

  await phone.reload();
  await expect(phone.getByTestId('pin')).toHaveText(projector.pin);
  await expect(phone.getByText(control.token)).toBeHidden();
  await button(phone, 'Show link and QR code').click();
  expect(await scan(phone, 'control')).toBe(control.url);
});

test('a link goes to the browser’s share sheet', async ({ seed, openPhone, organizer }) => {
  const slam = await seed();
  const phone = await openPhone();
  await phone.addInitScript(() => (navigator.share = async ({ url }) => void (window.shared = url)));
  await phone.goto(`/app/competitions/${slam.id}/share`);
  await button(phone, 'Send control link').click();
  await expect
    .poll(() => phone.evaluate(() => window.shared))
    .toBe((await organizer.link(slam.id, 'control')).url);
});

test('a phone without an account runs the show from the control link, without Delete or Share', async ({
  seed,
  openGuest,
}) => {
  const slam = await seed();
  const guest = await openGuest(slam.id);
  await button(guest, 'Break').click();
  await expect.poll(async () => (await slam.read()).display.view).toBe('break');
  await expect(button(guest, /Delete|Share/)).toHaveCount(0);

  for (const page of ['', '/share', '/edit', `/rounds/${slam.roundId}`]) {
    await guest.goto(`/app/competitions/${slam.id}${page}`);
    await expect(guest).toHaveURL(/\/live$/);
  }
  await guest.goto('/app');
  await button(guest, /^Return to Live control/).click();
  await expect(button(guest, 'Break')).toBeEnabled();
});

test('regenerating the control link locks its guests out, and the old link says so', async ({
  seed,
  openPhone,
  openGuest,
  organizer,
}) => {
  const slam = await seed();
  const guest = await openGuest(slam.id);
  await expect(button(guest, 'Break')).toBeEnabled();
  const { url } = await organizer.link(slam.id, 'control');

  const phone = await openShare(openPhone, slam);
  await button(phone, 'Regenerate control link').click();
  await button(phone, 'Regenerate').click();
  await expect(guest.getByText('Link no longer valid')).toBeVisible();
  for (const dead of [url, url.slice(0, -5)]) {
    await guest.goto(dead);
    await expect(guest.getByText('This link does not work')).toBeVisible();
  }
});

test('a phone that opens its control link again goes in with the session that it has', async ({
  seed,
  openGuest,
  organizer,
}) => {
  const slam = await seed();
  const guest = await openGuest(slam.id);
  await expect(button(guest, 'Break')).toBeEnabled();
  await guest.route('**/links/control/*', (route) => route.abort());
  await guest.goto((await organizer.link(slam.id, 'control')).url);
  await expect(button(guest, 'Break')).toBeEnabled();
});

test('an organizer who opens a control link stays signed in', async ({ seed, openPhone, organizer }) => {
  const slam = await seed();
  const phone = await openPhone();
  await phone.goto((await organizer.link(slam.id, 'control')).url);
  await expect(button(phone, 'Break')).toBeEnabled();
  await phone.goto('/app');
  await button(phone, /^Spring Slam/).click();
  await expect(button(phone, 'Share')).toBeVisible();
});

test('a phone’s browser offers the deep link into the installed app', async ({
  seed,
  openGuest,
  organizer,
  server,
}) => {
  const slam = await seed();
  const guest = await openGuest(slam.id, { userAgent: 'Mozilla/5.0 (iPhone)' });
  const opened = guest.waitForRequest(/^slamscoring:/);
  await button(guest, 'Open in the app').click();
  const { token } = await organizer.link(slam.id, 'control');
  expect((await opened).url()).toBe(
    `slamscoring://control/${token}?server=${encodeURIComponent(server.url)}`,
  );
});
