import { advancementView, expect, projectorView, test } from './support';

const THREE_FOR_ONE_SEAT = {
  round: { advanceCount: 2 },
  scores: { Ada: 25, Bruno: [8, 8, 8, 8, 8], Chloe: [8, 8, 8, 7, 10], Dara: [8, 8, 8, 8, 9] },
  status: 'ended' as const,
};

const ALL_UNDECIDED = [
  '1 Ada advances 25.0',
  '2 Bruno undecided 24.0',
  '2 Chloe undecided 24.0',
  '2 Dara undecided 24.0',
];

test('a partial result leaves all undecided, and the next method separates only those still level', async ({
  seed,
  openPhone,
  openProjector,
}) => {
  const show = await seed(THREE_FOR_ONE_SEAT);
  const host = advancementView(await openPhone());
  const hall = projectorView(await openProjector(show.id));
  await host.open(show);
  await host.button('Show on projector').click();
  await host.openTie.click();

  await host.method('Without strikes').click();
  await expect(host.preview).toHaveText('Chloe and Dara are still level.');
  await host.button('Confirm').click();
  await expect(host.text('The next method separates only them.')).toBeVisible();
  await expect.poll(hall.rows).toEqual(ALL_UNDECIDED);

  await host.method('Without strikes').click();
  await expect(host.text('Still level, so the tie stays open.')).toBeVisible();
  await expect(host.button('Confirm')).toBeDisabled();

  await host.method('Applause').click();
  await expect.poll(host.order).toEqual(['1 Chloe', '2 Dara']);
  await host.moveUp('Dara');
  await expect(host.preview).toHaveText('Dara advances.');
  await host.button('Confirm').click();

  const decided = ['1 Ada advances 25.0', '2 Dara advances 24.0', '3 Chloe 24.0', '4 Bruno 24.0'];
  await expect.poll(host.rows).toEqual(decided);
  await expect.poll(hall.rows).toEqual(decided);

  await host.button(/Without strikes, then Applause/).click();
  await host.button('Reopen tie').click();
  await host.button('Reopen').click();
  await expect(host.method('Manual')).toBeVisible();
  await expect.poll(hall.rows).toEqual(ALL_UNDECIDED);
});

test('seven jurors mark six poets on a small phone, and the marks outlast a look at another method', async ({
  seed,
  openPhone,
}) => {
  const performers = ['Ada', 'Bruno', 'Chloe', 'Dara', 'Emil', 'Faye'];
  const scores = Object.fromEntries(performers.map((name) => [name, 56]));
  const show = await seed({ ...THREE_FOR_ONE_SEAT, jurySize: 7, strikeScoring: false, performers, scores });
  const host = advancementView(await openPhone());
  await host.open(show);
  await host.openTie.click();
  await expect(host.method('Without strikes')).toBeDisabled();
  await expect(host.text('Strikes are off, so all marks count already.')).toBeVisible();

  await host.method('X/O vote').click();
  const box = await host.cell(7, 'Ada').boundingBox();
  expect(Math.min(box!.width, box!.height)).toBeGreaterThanOrEqual(44);
  expect(box!.x + box!.width).toBeLessThanOrEqual(375);
  await host.pick('Faye', 'Faye', 'Faye', 'Bruno', 'Bruno', 'Emil');
  await expect(host.text('6 marks still to enter.')).toBeVisible();
  await expect(host.button('Confirm')).toBeDisabled();

  await host.method('Manual').click();
  await host.method('X/O vote').click();
  await host.cell(7, 'Emil').click();
  await expect(host.preview).toHaveText('Bruno and Emil are still level.');
  await host.pickSwitch.click();
  await host.cell(1, 'Emil').click();
  await expect(host.preview).toHaveText('Emil and Faye advance.');
  await host.button('Confirm').click();

  await expect(host.createFollowUp).toBeEnabled();
  expect((await show.readRound()).tieGroups[0]?.steps[0]?.votes).toHaveLength(42);
});

test('a manual order is set by dragging', async ({ seed, openPhone }) => {
  const show = await seed(THREE_FOR_ONE_SEAT);
  const phone = await openPhone();
  const host = advancementView(phone);
  await host.open(show);
  await host.openTie.click();
  await host.method('Manual').click();

  const boxOf = async (name: string) => (await phone.getByTestId(`Drag ${name}`).boundingBox())!;
  const top = await boxOf('Bruno');
  // A row can be picked up only once the list has measured it.
  await expect(async () => {
    await phone.mouse.up();
    await phone.getByTestId('Drag Dara').hover();
    await phone.mouse.down();
    await phone.mouse.move(top.x + 20, top.y + 10, { steps: 20 });
    await expect.poll(async () => (await boxOf('Bruno')).y, { timeout: 1000 }).toBeGreaterThan(top.y + 20);
  }).toPass({ timeout: 15_000 });
  await phone.mouse.up();

  await expect(host.preview).toHaveText('Dara advances.');
  await host.button('Confirm').click();
  await expect(host.row('Dara')).toContainText('advances');
});

test('only the organizer can share the rank at the cut, after being told how many advance', async ({
  seed,
  openPhone,
  openGuest,
}) => {
  const show = await seed(THREE_FOR_ONE_SEAT);
  const guest = advancementView(await openGuest(show.id));
  await expect(guest.button('Break')).toBeVisible();
  await guest.open(show);
  await guest.openTie.click();
  await guest.method('Shared rank').click();
  await expect(guest.preview).toHaveText('4 advance instead of 2.');
  await expect(guest.text('The organizer must confirm that.')).toBeVisible();
  await expect(guest.button('Confirm')).toBeDisabled();

  const host = advancementView(await openPhone());
  await host.open(show);
  await host.openTie.click();
  await host.method('Shared rank').click();
  await host.button('Confirm').click();
  await expect(host.dialog).toContainText('4 advance instead of 2');
  await host.button('Advance them all').click();

  await expect.poll(host.rows).toEqual(ALL_UNDECIDED.map((row) => row.replace('undecided', 'advances')));
  await expect(
    guest.text('Decided on another device. Shared rank: Bruno, Chloe and Dara advance.'),
  ).toBeVisible();
  expect((await show.readRound()).advanceCount).toBe(2);
});

test('of two devices that decide one tie, the second sees both results and chooses', async ({
  seed,
  openPhone,
}) => {
  const show = await seed(THREE_FOR_ONE_SEAT);
  const [first, second] = [advancementView(await openPhone()), advancementView(await openPhone())];
  for (const device of [first, second]) {
    await device.open(show);
    await device.openTie.click();
  }
  await second.method('X/O vote').click();
  await second.pick('Dara', 'Dara', 'Dara', 'Bruno', 'Chloe');
  await first.method('Applause').click();
  await first.button('Confirm').click();
  await expect(first.row('Bruno')).toContainText('advances');

  await second.button('Confirm').click();
  await expect(second.dialog).toContainText('Saved: Applause. Bruno advances.');
  await expect(second.dialog).toContainText('Yours: X/O vote. Dara advances.');
  await expect(second.button('Keep')).toBeVisible();
  await second.button('Replace with yours').click();

  await expect(first.row('Dara')).toContainText('advances');
  await expect(first.row('Bruno')).not.toContainText('advances');
  expect((await show.readRound()).tieGroups[0]?.steps).toMatchObject([{ method: 'xo' }]);
});

test('a tie follows corrections while it is open, and says when it is gone', async ({ seed, openPhone }) => {
  const show = await seed(THREE_FOR_ONE_SEAT);
  const host = advancementView(await openPhone());
  await host.open(show);
  await host.openTie.click();
  await host.method('Applause').click();
  await host.moveUp('Dara', 2);

  await show.lock('Bruno', 23);
  await expect(host.text('This tie has changed, and is now 2 performers, 1 place.')).toBeVisible();
  await expect(host.preview).toHaveText('Dara advances.');

  await show.lock('Dara', 22);
  await expect(host.text('Nothing to decide')).toBeVisible();
  await host.button('Go back').click();
  await expect(host.row('Chloe')).toContainText('advances');
});

test('offline, a tie cannot be confirmed and keeps its marks until it can', async ({
  seed,
  openPhone,
  openProxy,
}) => {
  const show = await seed(THREE_FOR_ONE_SEAT);
  const wifi = await openProxy();
  const host = advancementView(await openPhone({ origin: wifi.url }));
  await host.open(show);
  await host.openTie.click();
  await host.method('X/O vote').click();
  await host.pick('Chloe', 'Chloe');

  wifi.cut();
  await expect(host.text('Offline – changes not sent')).toBeVisible();
  await host.pick('Chloe', 'Chloe', 'Chloe', 'Dara', 'Dara');
  await expect(host.button('Confirm')).toBeDisabled();

  wifi.restore();
  await host.button('Confirm').click();
  await expect(host.row('Chloe')).toContainText('advances');
});
