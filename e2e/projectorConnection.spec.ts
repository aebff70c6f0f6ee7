import { admitProjector, expect, LAPTOP, projectorView, test } from './support';

const START = { patch: { timerVisible: true, timer: 'start' } };

/** How far the clock is from a 3:00 timer that was started at that moment. */
async function secondsOff(clock, startedAt) {
  const [minutes, seconds] = (await clock.textContent()).split(':').map(Number);
  return Math.abs(minutes * 60 + seconds - (180 - Math.floor((Date.now() - startedAt) / 1000)));
}

test('on a silently dead socket the timer runs on, and a missed tap shows on reconnect', async ({
  seed,
  organizer,
  openDevice,
  openProxy,
}) => {
  const show = await seed();
  const wifi = await openProxy();
  const page = await openDevice(LAPTOP);
  const { heading, clock, offlineMark } = projectorView(page);
  await page.clock.install();
  await admitProjector(page, organizer, show.id, wifi.url);
  const { timerStartedAt } = await organizer.call('setDisplay', show.id, START);
  await expect(clock).toBeVisible();

  wifi.blackOut();
  await page.clock.runFor(5000);
  await expect(offlineMark).toBeVisible({ timeout: 1000 });
  await organizer.call('setDisplay', show.id, { patch: { view: 'break' } });
  await page.clock.fastForward(35_000);
  await expect.poll(() => secondsOff(clock, timerStartedAt - 40_000)).toBeLessThanOrEqual(1);
  await expect(heading).toHaveText('Spring Slam');

  wifi.restore();
  await expect(heading).toHaveText('Break');
  await expect(offlineMark).toBeHidden();
  await expect.poll(() => secondsOff(clock, timerStartedAt)).toBeLessThanOrEqual(1);
});

test('it is right again within 2 s of the server’s return', async ({
  seed,
  organizer,
  server,
  openProjector,
}) => {
  const show = await seed();
  const { heading, offlineMark } = projectorView(await openProjector(show.id));
  await expect(heading).toHaveText('Spring Slam');
  await server.kill();
  try {
    await expect(offlineMark).toBeVisible();
    await expect(heading).toHaveText('Spring Slam');
  } finally {
    await server.restart();
  }
  await Promise.all([
    organizer.call('setDisplay', show.id, { patch: { view: 'break' } }),
    expect(heading).toHaveText('Break', { timeout: 2000 }),
  ]);
});

test('a laptop that is 90 s fast shows the right time, also straight after 30 s in a hidden tab', async ({
  seed,
  organizer,
  openDevice,
  openProxy,
}) => {
  const show = await seed();
  const wifi = await openProxy();
  const page = await openDevice(LAPTOP);
  const { clock } = projectorView(page);
  await page.clock.install({ time: Date.now() + 90_000 });
  await admitProjector(page, organizer, show.id, wifi.url);
  const { timerStartedAt } = await organizer.call('setDisplay', show.id, START);
  await expect.poll(() => secondsOff(clock, timerStartedAt)).toBeLessThanOrEqual(1);

  // Time passes in the page alone, with none of its timers firing and no server to correct it.
  wifi.stall();
  await page.clock.pauseAt(Date.now() + 100_000);
  await page.clock.setSystemTime(timerStartedAt + 90_000 + 30_500);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  expect(await clock.textContent()).toMatch(/^2:(29|30|31)$/);
});

test('a running timer redraws the clock and nothing else', async ({ seed, organizer, openProjector }) => {
  const show = await seed({ scores: { Ada: 25 } });
  await organizer.call('setDisplay', show.id, { patch: { ...START.patch, view: 'interim' } });
  const page = await openProjector(show.id);
  await expect(projectorView(page).clock).toBeVisible();
  expect(await projectorView(page).layoutFaults()).toEqual([]);

  const redrawn = await page.getByRole('main').evaluate(
    (stage) =>
      new Promise((resolve) => {
        const roles = [];
        new MutationObserver((changes) => {
          roles.push(...changes.map(({ target }) => target.parentElement.role));
          if (roles.length > 1) resolve(roles);
        }).observe(stage, { subtree: true, attributes: true, childList: true, characterData: true });
      }),
  );
  expect(redrawn).toEqual(['timer', 'timer']);
});

test('a first visit loads at most 35 kB', async ({ seed, openProjector }) => {
  const page = await openProjector((await seed()).id);
  await expect(projectorView(page).heading).toHaveText('Spring Slam');
  const sizes = await page.evaluate(() =>
    performance.getEntries().flatMap(({ transferSize }) => transferSize || []),
  );
  expect(sizes.length).toBeGreaterThan(1);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(35_000);
});
