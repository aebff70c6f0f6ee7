import { expect, test } from './support';
import { button, doubleTap, goLive, scoreOf } from './support/liveControl';

const POEM = ['The last tram hums', 'past the bakery', 'and nobody gets off'];
const secondsOn = async (page) => {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':');
  return minutes * 60 + Number(seconds);
};

test('each view is one tap, and the top bar follows the projector', async ({
  seed,
  openPhone,
  openProjector,
}) => {
  const show = await seed({ status: 'pending' });
  const phone = await openPhone();
  await goLive(phone, show.id);
  const bar = phone.getByTestId('on-projector');
  await expect(bar).toContainText('No projector connected');
  const projector = await openProjector(show.id);
  await expect(bar).toHaveText('On projectorTitle');

  await button(phone, 'Performer').tap();
  await expect(projector.getByText('Ada')).toBeVisible({ timeout: 2000 });
  await expect(button(phone, 'End round')).toBeEnabled();
  await button(phone, 'Next performer: Bruno').tap();
  await expect(projector.getByText('Bruno')).toBeVisible();
  await button(phone, 'Project Dara').tap();
  await expect(projector.getByText('Dara')).toBeVisible();
  await expect(bar).toContainText('Dara');

  for (const [view, shown] of [
    ['Break', 'Break'],
    ['Interim standings', 'Interim standings'],
    ['Final standings', 'Final standings'],
    ['Title', 'Spring Slam'],
  ]) {
    await button(phone, view).tap();
    await expect(projector.getByRole('heading', { name: shown })).toBeVisible();
    await expect(button(phone, view)).toHaveAttribute('aria-pressed', 'true');
    await expect(bar).toContainText(view);
  }
});

test('after 10 s phone and projector show 2:50, with the phone’s clock 90 s fast and Start tapped twice', async ({
  seed,
  openPhone,
  openProjector,
}) => {
  const show = await seed();
  const [phone, projector] = await Promise.all([openPhone(), openProjector(show.id)]);
  await phone.addInitScript(() => {
    const { now } = Date;
    Date.now = () => now() + 90_000;
  });
  await goLive(phone, show.id);
  await phone.getByRole('switch', { name: 'Show on projector' }).tap();
  await expect(projector.getByRole('timer')).toHaveText('3:00');

  await doubleTap(button(phone, 'Start timer'));
  await expect(button(phone, 'Pause timer')).toBeEnabled();
  const { timerStartedAt, timerElapsedMs } = (await show.read()).display;
  expect(timerElapsedMs).toBe(0);
  const redrawn = await phone.evaluateHandle(() => {
    const roles = new Set();
    const note = ({ target }) => roles.add((target instanceof Text ? target.parentElement : target).role);
    const everything = { subtree: true, childList: true, characterData: true, attributes: true };
    new MutationObserver((changes) => changes.forEach(note)).observe(document.body, everything);
    return roles;
  });
  await expect
    .poll(() => Date.now() - timerStartedAt, { timeout: 15_000, intervals: [50] })
    .toBeGreaterThan(10_000);
  for (const seconds of await Promise.all([phone, projector].map(secondsOn))) {
    expect(Math.abs(seconds - 170)).toBeLessThanOrEqual(1);
  }
  expect(await redrawn.evaluate((roles) => [...roles])).toEqual(['timer']);
});

test('Undo brings back a running time after a mis-tap on Reset or on a performer', async ({
  seed,
  openGuest,
}) => {
  const show = await seed();
  const phone = await openGuest(show.id);
  const display = async () => (await show.read()).display;
  await button(phone, 'Time limit 3:00').tap();
  await phone.getByRole('radio', { name: '2:00' }).tap();
  await button(phone, 'Set limit').tap();
  await expect(phone.getByRole('timer')).toHaveText('2:00');
  await doubleTap(button(phone, 'Next performer: Ada'));
  await button(phone, 'Start timer').tap();
  await expect(button(phone, 'Pause timer')).toBeEnabled();
  const { timerStartedAt } = await display();
  const running = { performanceId: show.performanceId('Ada'), timerStartedAt };

  for (const misTap of ['Reset timer', 'Project Chloe']) {
    await doubleTap(button(phone, misTap));
    await expect(button(phone, 'Start timer')).toBeVisible();
    await button(phone, 'Undo').tap();
    await expect(button(phone, 'Pause timer')).toBeVisible();
    expect(await display()).toMatchObject(running);
  }
});

test('the pager steps through a text and stops at its end', async ({ seed, openGuest, openProjector }) => {
  const show = await seed({ sections: { Ada: POEM } });
  const [phone, projector] = await Promise.all([openGuest(show.id), openProjector(show.id)]);
  const next = button(phone, 'Next section');
  await button(phone, 'Project Ada').tap();
  await expect(button(phone, 'Previous section')).toBeDisabled();
  await next.tap();
  await expect(projector.getByText(POEM[0])).toBeVisible();

  await next.tap();
  await next.tap();
  await expect(projector.getByText(POEM[2])).toBeVisible();
  await expect(phone.getByTestId('pager')).toHaveText(`Section 3 of 3${POEM[2]}`);
  await expect(next).toBeDisabled();
});

test('taps made before any answer show as pending, and all count', async ({ seed, openGuest, openProxy }) => {
  const show = await seed({ sections: { Ada: POEM } });
  const link = await openProxy();
  const phone = await openGuest(show.id, { origin: link.url });
  await button(phone, 'Project Ada').tap();
  await expect(button(phone, 'Performer')).toHaveAttribute('aria-pressed', 'true');

  link.delay(500);
  const pending = await phone.evaluate(async () => {
    const control = (name) => document.querySelector(`[aria-label="${name}"]`);
    for (const name of ['Next section', 'Next section', 'Show on projector', 'Start timer', 'Break']) {
      control(name).click();
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    return [control('Break').ariaBusy, control('Break').ariaPressed];
  });
  expect(pending).toEqual(['true', 'false']);
  await expect(button(phone, 'Break')).toHaveAttribute('aria-pressed', 'true');
  expect((await show.read()).display).toMatchObject({
    view: 'break',
    sectionIndex: 1,
    timerVisible: true,
    timerStartedAt: expect.any(Number),
  });
});

test('a silently dead socket shows the banner within 5 s, moves nothing, and replays no tap', async ({
  seed,
  organizer,
  openGuest,
  openProxy,
}) => {
  const show = await seed();
  const link = await openProxy();
  const phone = await openGuest(show.id, { origin: link.url });
  await button(phone, 'Start timer').tap();
  await expect(button(phone, 'Pause timer')).toBeEnabled();
  const place = await button(phone, 'Project Ada').boundingBox();

  link.blackOut();
  // A locator looks only twice a second, which would use up the margin.
  const banner = () => document.body.innerText.includes('Offline – changes not sent');
  await phone.waitForFunction(banner, null, { timeout: 5000 });
  for (const name of ['Break', 'Project Ada', 'Pause timer', 'End round']) {
    await expect(button(phone, name)).toBeDisabled();
  }
  expect(await button(phone, 'Project Ada').boundingBox()).toEqual(place);
  const seconds = await secondsOn(phone);
  await expect.poll(() => secondsOn(phone)).toBeLessThan(seconds);

  await show.lock('Bruno', 25);
  await organizer.call('setDisplay', show.id, { patch: { view: 'interim' } });
  link.restore();
  await expect(button(phone, 'Interim standings')).toHaveAttribute('aria-pressed', 'true');
  await expect(scoreOf(phone, 'Bruno')).toHaveText('25.0');

  link.blackOut();
  await button(phone, 'Break').tap();
  await expect(phone.getByText('Offline – changes not sent')).toBeVisible();
  link.restore();
  await expect(button(phone, 'Break')).toBeEnabled();
  expect((await show.read()).display.view).toBe('interim');
});

test('an unscored round has no Score and no standings', async ({ seed, openGuest }) => {
  const show = await seed({ round: { type: 'unscored' } });
  const phone = await openGuest(show.id);
  await button(phone, 'Next performer: Ada').tap();
  await expect(button(phone, 'Next performer: Bruno')).toBeVisible();
  await expect(button(phone, /score|standings/i)).toHaveCount(0);
});

test('a guest adds a late performer to a heat, passes over a no-show, and reaches other rounds', async ({
  seed,
  organizer,
  openGuest,
}) => {
  const show = await seed({ status: 'pending' });
  const heat = (name, ...members) => ({ name, participantIds: members.map(show.participantId) });
  await organizer.call('setGroups', show.roundId, {
    groups: [heat('Heat A', 'Ada', 'Bruno'), heat('Heat B', 'Chloe', 'Dara')],
  });
  await organizer.call('addRound', show.id, {
    name: 'Jam',
    type: 'unscored',
    advanceCount: 0,
    participantIds: [],
  });
  const phone = await openGuest(show.id);

  await button(phone, 'Add performer').tap();
  await phone.getByLabel('Stage name').fill('ada');
  await button(phone, 'Add').tap();
  await expect(phone.getByText('Ada is in this round already.')).toBeVisible();
  await phone.getByLabel('Stage name').fill(' Emil ');
  await button(phone, 'Add').tap();
  await button(phone, 'Heat A').tap();
  await expect(phone.getByTestId('running-order')).toHaveText(/Heat A.*Bruno.*Emil.*Heat B.*Chloe/);

  await button(phone, 'More for Ada').tap();
  await button(phone, /^Withdraw/).tap();
  await expect(button(phone, 'Next performer: Bruno')).toBeVisible();

  await button(phone, 'Rounds').tap();
  await expect(button(phone, /Share|Delete/)).toHaveCount(0);
  await button(phone, 'Start Jam').tap();
  await expect(phone.getByRole('heading', { name: 'Jam' })).toBeVisible();
  await expect(phone.getByText('Nobody is in this round yet.')).toBeVisible();
});

test('the running order follows the performer that another device calls', async ({
  seed,
  organizer,
  openGuest,
}) => {
  const show = await seed({ performers: Array.from({ length: 30 }, (_, index) => `Poet ${index + 1}`) });
  const phone = await openGuest(show.id);
  await expect(button(phone, 'Break')).toBeEnabled();
  for (const name of ['Poet 24', 'Poet 2']) {
    const patch = { view: 'performer', performanceId: show.performanceId(name) };
    await organizer.call('setDisplay', show.id, { patch });
    await expect(button(phone, `Project ${name}, On stage`)).toBeInViewport({ ratio: 1 });
  }
});

test('a replaced link and a deleted competition each say so', async ({
  seed,
  organizer,
  openGuest,
  openPhone,
}) => {
  const show = await seed();
  const [guest, phone] = await Promise.all([openGuest(show.id), openPhone()]);
  await goLive(phone, show.id);
  await expect(button(guest, 'Break')).toBeEnabled();
  await organizer.request('POST', `/competitions/${show.id}/links`, { kind: 'control' });
  await expect(guest.getByText('Link no longer valid')).toBeVisible();

  await organizer.request('DELETE', `/competitions/${show.id}`);
  await expect(phone.getByText('Competition not found')).toBeVisible();
  await button(phone, 'Leave').tap();
  await expect(phone.getByText('No competitions yet. Create your first.')).toBeVisible();
});
