import { expect, expectAccessible, LAPTOP, projectorView, test, VENUE_HOST } from './support';

async function enterPin(page, pin) {
  await page.getByLabel('PIN', { exact: true }).fill(pin);
  await page.getByRole('button', { name: 'Open display' }).click();
}

test('five wrong PINs block entry for 60 s, while an admitted projector keeps running', async ({
  seed,
  organizer,
  openDevice,
  openProjector,
}) => {
  const show = await seed();
  const admitted = projectorView(await openProjector(show.id));
  const { url, pin } = await organizer.link(show.id, 'projector');
  const wrongPin = pin === '0000' ? '1111' : '0000';
  const page = await openDevice(LAPTOP);
  const field = page.getByLabel('PIN', { exact: true });
  await page.clock.install();
  await page.goto(url);

  for (let attempt = 1; attempt < 5; attempt++) {
    await enterPin(page, wrongPin);
    await expect(field).toHaveValue('');
    await expect(page.getByRole('alert')).toContainText(/wrong/i);
    await expect(field).toBeFocused();
  }
  await expectAccessible(page);
  await enterPin(page, wrongPin);
  await expect(page.getByRole('alert')).toHaveText(/Try again in (60|5\d) s/);
  await expect(field).toBeDisabled();

  await page.reload();
  await enterPin(page, pin);
  await expect(page.getByRole('alert')).toHaveText(/Try again in \d+ s/);
  await organizer.call('setDisplay', show.id, { patch: { view: 'break' } });
  await expect(admitted.heading).toHaveText('Break');

  await page.clock.fastForward(60_000);
  await expect(field).toBeEnabled();
});

test('a reload needs no PIN, and a regenerated link says that it is over', async ({
  seed,
  organizer,
  openProjector,
}) => {
  const show = await seed();
  const page = await openProjector(show.id);
  const { heading } = projectorView(page);
  await page.reload();
  await expect(heading).toHaveText('Spring Slam');

  await organizer.request('POST', `/competitions/${show.id}/links`, { kind: 'projector' });
  await expect(heading).toHaveText('This link no longer works');
  await page.reload();
  await enterPin(page, '1234');
  await expect(heading).toHaveText('This link no longer works');
});

test('a deleted competition says so', async ({ seed, organizer, openProjector }) => {
  const show = await seed();
  const { heading } = projectorView(await openProjector(show.id));
  await expect(heading).toHaveText('Spring Slam');
  await organizer.request('DELETE', `/competitions/${show.id}`);
  await expect(heading).toHaveText('This competition was deleted');
});

test('the cursor and the fullscreen button show only while the pointer moves', async ({
  seed,
  openProjector,
}) => {
  const page = await openProjector((await seed()).id);
  await expect(page.getByRole('main')).toHaveCSS('cursor', 'none');
  await expect(page.getByRole('complementary')).toHaveCSS('opacity', '0');

  await expect(async () => {
    await page.mouse.move(Math.random() * 500, 300);
    await expect(page.getByRole('main')).toHaveCSS('cursor', 'default', { timeout: 500 });
  }).toPass();
  await page.getByRole('button', { name: 'Fullscreen' }).click();
  await page.waitForFunction(() => document.fullscreenElement !== null);
  await page.keyboard.press('f');
  await page.waitForFunction(() => document.fullscreenElement === null);
  await expect(page.getByRole('main')).toHaveCSS('cursor', 'none');
  await expect(page.getByRole('complementary')).toHaveCSS('opacity', '0');
});

test('the screen is kept awake, again after each return to the tab', async ({ seed, openProjector }) => {
  const page = await openProjector((await seed()).id);
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => ({ number: ++window.wakeLocks });
  });
  await page.reload();
  await page.waitForFunction(() => window.wakeLocks === 1);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.waitForFunction(() => window.wakeLocks === 2);
});

test('on plain HTTP it works, and tells the operator to turn off sleep', async ({
  seed,
  server,
  openProjector,
}) => {
  const origin = `http://${VENUE_HOST}:${new URL(server.url).port}`;
  const page = await openProjector((await seed()).id, { origin });
  await expect(projectorView(page).heading).toHaveText('Spring Slam');
  await expect(page.getByRole('complementary')).toContainText('Turn off sleep');
});
