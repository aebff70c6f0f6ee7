import { expect, test } from './support';
import { button, doubleTap, goLive, lockMarks, scoreOf, tapKeys } from './support/liveControl';

const marksOf = async (show, name) =>
  (await show.readRound()).performances.find(({ id }) => id === show.performanceId(name)).marksTenths;

test('twelve taps lock five marks, and the projector reveals them', async ({
  seed,
  openGuest,
  openProjector,
}) => {
  const show = await seed();
  const [phone, projector] = await Promise.all([openGuest(show.id), openProjector(show.id)]);
  await button(phone, 'Project Ada').tap();

  await button(phone, 'Score Ada').tap();
  await tapKeys(phone, '75 80 85 90 6');
  await expect(button(phone, 'Lock')).toBeDisabled();
  await tapKeys(phone, '0');
  await expect(phone.getByTestId('total')).toHaveText('24.0');
  await expect(button(phone, /, struck$/)).toHaveText([/9\.0/, /6\.0/]);
  expect(await marksOf(show, 'Ada')).toBeNull();
  await doubleTap(button(phone, 'Lock'));

  await expect(scoreOf(phone, 'Ada')).toHaveText('24.0');
  await expect(projector.getByLabel('Total')).toHaveText('24.0');
  await expect(projector.locator('s')).toHaveText(['9.0', '6.0']);
  expect((await show.readRound()).performances[0].scoreVersion).toBe(1);
});

test('a keyboard takes commas and tens, refuses 10.5, and strikes two marks wherever they are', async ({
  seed,
  openGuest,
}) => {
  const show = await seed();
  const phone = await openGuest(show.id);
  for (const [name, keys, total] of [
    ['Ada', '9 8 7 6 5 ', '21.0'],
    ['Bruno', '8080808080', '24.0'],
    ['Chloe', '8,5 10 10.0 1.0 0,0', '19.5'],
  ]) {
    await scoreOf(phone, name).click();
    await expect(button(phone, 'Lock')).toBeVisible();
    await phone.keyboard.type(keys);
    await expect(phone.getByTestId('total')).toHaveText(total);
    await phone.keyboard.press('Enter');
    await expect(scoreOf(phone, name)).toHaveText(total);
  }
  await scoreOf(phone, 'Dara').click();
  await tapKeys(phone, '10.5');
  await expect(phone.getByText('A mark is at most 10.0.')).toBeVisible();
  await expect(button(phone, 'Juror 1: no mark')).toBeVisible();
});

test('projected standings keep the old total until a correction is locked', async ({
  seed,
  openGuest,
  openProjector,
}) => {
  const show = await seed({
    performers: ['Ada', 'Bruno', 'Chloe'],
    scores: { Ada: 27, Bruno: 25, Chloe: 24 },
  });
  const [phone, coHost, projector] = await Promise.all([
    openGuest(show.id),
    openGuest(show.id),
    openProjector(show.id),
  ]);
  const rows = projector.getByRole('row');
  await button(phone, 'Interim standings').tap();

  await scoreOf(phone, 'Chloe').tap();
  await button(phone, 'Edit').tap();
  await tapKeys(phone, '95 95 95 95 95');
  await expect(button(coHost, 'Project Chloe, being corrected')).toBeVisible();
  await expect(rows).toHaveText([/Ada.*27\.0/, /Bruno.*25\.0/, /Chloe.*24\.0/]);
  await button(phone, 'Lock').tap();
  await expect(rows).toHaveText([/Chloe.*28\.5/, /Ada.*27\.0/, /Bruno.*25\.0/]);
  await expect(button(coHost, 'Project Chloe')).toBeVisible();

  await scoreOf(phone, 'Ada').tap();
  await button(phone, 'Edit').tap();
  await expect(button(coHost, 'Project Ada, being corrected')).toBeVisible();
  await scoreOf(coHost, 'Ada').tap();
  await button(coHost, 'More').tap();
  await button(coHost, 'Discard correction').tap();
  await expect(coHost.getByText('Locked', { exact: true })).toBeVisible();
  await button(coHost, 'More').tap();
  await button(coHost, 'Clear score').tap();
  await button(coHost, 'Clear score').tap();
  await expect(rows.last()).toHaveText(/Ada.*–/);
});

test('the second of two phones sees both scores and chooses', async ({ seed, openGuest }) => {
  const show = await seed();
  const [first, second] = await Promise.all([openGuest(show.id), openGuest(show.id)]);
  for (const [name, choice, total] of [
    ['Ada', 'Replace with 27.0', '27.0'],
    ['Bruno', 'Keep 24.0', '24.0'],
  ]) {
    await scoreOf(second, name).tap();
    await button(first, `Project ${name}`).tap();
    await lockMarks(first, name, '80 80 80 80 80');
    await button(first, 'Project Dara').tap();
    await expect(second.getByText('Another device locked 24.0')).toBeVisible();
    await tapKeys(second, '90 90 90 90 90');
    await button(second, 'Lock').tap();

    await expect(second.getByText('8.0 · 8.0 · 8.0 · 8.0 · 8.0')).toBeVisible();
    await expect(second.getByText('9.0 · 9.0 · 9.0 · 9.0 · 9.0')).toBeVisible();
    await button(second, choice).tap();
    for (const phone of [first, second]) await expect(scoreOf(phone, name)).toHaveText(total);
  }
});

test('overtime proposes a deduction, also from a timer left running, and the host can change it', async ({
  seed,
  openGuest,
}) => {
  const show = await seed({
    round: { timeLimitSec: 1, overtime: { graceSec: 0, stepSec: 600, stepTenths: 5 } },
  });
  const phone = await openGuest(show.id);
  const runOver = async (name) => {
    await button(phone, `Project ${name}`).tap();
    await button(phone, 'Start timer').tap();
    await expect(phone.getByRole('timer')).toContainText('−');
  };

  await runOver('Ada');
  await button(phone, 'Pause timer').tap();
  await lockMarks(phone, 'Ada', '80 80 80 80 80');
  await expect(scoreOf(phone, 'Ada')).toHaveText('23.5');

  await runOver('Bruno');
  await button(phone, 'Score Bruno').tap();
  await tapKeys(phone, '80 80 80 80 80');
  await expect(phone.getByText(/timer left running at 0:/)).toBeVisible();
  await button(phone, 'Deduction −0.5').tap();
  await phone.getByLabel('Points to deduct').fill('1,55');
  await button(phone, 'Set deduction').tap();
  await expect(phone.getByText('with one decimal at most')).toBeVisible();
  await phone.getByLabel('Points to deduct').fill('1,5');
  await button(phone, 'Set deduction').tap();
  await button(phone, 'Lock').tap();
  await expect(scoreOf(phone, 'Bruno')).toHaveText('22.5');
});

test('scores locked offline go out on reconnect, and a reload loses nothing', async ({
  seed,
  openPhone,
  openProxy,
}) => {
  const show = await seed();
  const link = await openProxy();
  const phone = await openPhone({ origin: link.url });
  await goLive(phone, show.id);
  link.cut();
  await expect(phone.getByText('Offline – changes not sent')).toBeVisible();

  await lockMarks(phone, 'Ada', '75 80 85 90 60');
  await lockMarks(phone, 'Bruno', '90 90 90 90 90');
  await lockMarks(phone, 'Chloe', '70 70 70 70 70');
  await expect(phone.getByText('Waiting to send')).toHaveCount(3);
  await scoreOf(phone, 'Dara').tap();
  await tapKeys(phone, '65 7');
  await show.lock('Chloe', 20);
  link.restore();
  await phone.reload();

  await expect(button(phone, 'Juror 1: 6.5')).toBeVisible();
  await expect(button(phone, 'Juror 2: 7')).toBeVisible();
  await expect.poll(() => marksOf(show, 'Ada')).toEqual([75, 80, 85, 90, 60]);
  await expect.poll(() => marksOf(show, 'Bruno')).toEqual([90, 90, 90, 90, 90]);
  await goLive(phone, show.id);
  await expect(scoreOf(phone, 'Chloe')).toHaveText('Conflict20.0');
  await scoreOf(phone, 'Chloe').tap();
  await expect(button(phone, 'Replace with 21.0')).toBeVisible();
});

test('a Lock tapped on a silently dead link arrives after the round has ended', async ({
  seed,
  organizer,
  openGuest,
  openProxy,
}) => {
  const show = await seed({ performers: ['Ada', 'Bruno'], scores: { Ada: 24 } });
  const link = await openProxy();
  const phone = await openGuest(show.id, { origin: link.url });
  await scoreOf(phone, 'Bruno').tap();
  await tapKeys(phone, '90 90 90 90 90');
  link.blackOut();
  await button(phone, 'Lock').tap();
  await expect(scoreOf(phone, 'Bruno')).toContainText('Waiting to send');

  await organizer.call('endRound', show.roundId, { confirmUnscored: true });
  link.restore();
  await expect(scoreOf(phone, 'Bruno')).toHaveText('27.0', { timeout: 20_000 });
  expect((await show.readRound()).standings[0]).toMatchObject({ totalTenths: 270, place: 1 });
});

test('a draft outlives an ended session', async ({ seed, organizer, openPhone }) => {
  const show = await seed();
  const phone = await openPhone();
  await goLive(phone, show.id);
  await scoreOf(phone, 'Ada').tap();
  await tapKeys(phone, '75 80');

  const password = 'a different password';
  await organizer.request('PUT', '/account/password', { currentPassword: organizer.password, password });
  await phone.getByLabel('Password', { exact: true }).fill(password);
  await button(phone, 'Sign in').tap();
  await expect(phone.getByText('Spring Slam')).toBeVisible();
  await goLive(phone, show.id);
  await scoreOf(phone, 'Ada').tap();
  await expect(button(phone, 'Juror 2: 8.0')).toBeVisible();
});
