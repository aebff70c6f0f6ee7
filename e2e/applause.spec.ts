import { advancementView, expect, projectorView, test } from './support';

const APPLAUSE = { round: { type: 'applause' as const, advanceCount: 2 } };

test('the last performer, moved to the top and saved, leads the standings', async ({
  seed,
  openPhone,
  openProjector,
}) => {
  const show = await seed(APPLAUSE);
  const host = advancementView(await openPhone());
  const hall = projectorView(await openProjector(show.id));
  await host.open(show, 'live');

  await host.button('Applause order').click();
  await host.moveUp('Dara', 3);
  await host.button('Save').click();
  await host.button('Interim standings').click();
  await expect.poll(hall.names).toEqual(['Dara', 'Ada', 'Bruno', 'Chloe']);

  await host.button('End round').click();
  await expect.poll(host.rows).toEqual(['1 Dara advances', '2 Ada advances', '3 Bruno', '4 Chloe']);
});

test('an unsaved order is not left without a question', async ({ seed, openPhone }) => {
  const show = await seed(APPLAUSE);
  const host = advancementView(await openPhone());
  await host.open(show, 'live');
  await host.button('Applause order').click();
  await host.moveUp('Bruno');

  await host.button('Close').click();
  await host.button('Keep editing').click();
  await expect.poll(host.order).toEqual(['1 Bruno', '2 Ada', '3 Chloe', '4 Dara']);
  await host.button('Close').click();
  await host.button('Discard').click();
  await expect(host.button('Applause order')).toBeVisible();
  expect((await show.readRound()).applauseVersion).toBe(0);
});

for (const [choice, first] of [
  ['Keep', 'Chloe'],
  ['Replace with yours', 'Bruno'],
] as const) {
  test(`after another device saved an order, "${choice}" leaves ${first} first`, async ({
    seed,
    organizer,
    openPhone,
  }) => {
    const show = await seed(APPLAUSE);
    const host = advancementView(await openPhone());
    await host.open(show, 'applause');
    await host.moveUp('Bruno');
    const order = ['Chloe', 'Ada', 'Bruno', 'Dara'].map(show.performanceId);
    await organizer.call('saveApplauseOrder', show.roundId, { order, baseVersion: 0 });

    await host.button('Save').click();
    await expect(host.dialog).toContainText('Saved: 1. Chloe, 2. Ada');
    await expect(host.dialog).toContainText('Yours: 1. Bruno, 2. Ada');
    await host.button(choice).click();
    await expect(host.button('Applause order')).toBeVisible();
    expect((await show.readRound()).standings[0]?.performanceId).toBe(show.performanceId(first));
  });
}

test('each group is ordered on its own, and a save of another group is no conflict', async ({
  seed,
  organizer,
  openPhone,
}) => {
  const show = await seed({ ...APPLAUSE, status: 'pending' });
  const groups = [
    { name: 'Heat A', participantIds: ['Ada', 'Bruno'].map(show.participantId) },
    { name: 'Heat B', participantIds: ['Chloe', 'Dara'].map(show.participantId) },
  ];
  await organizer.call('setGroups', show.roundId, { groups });
  await organizer.call('startRound', show.roundId);
  const host = advancementView(await openPhone());
  await host.open(show, 'applause');
  await host.method('Heat B').click();
  await host.moveUp('Dara');
  const order = ['Bruno', 'Ada'].map(show.performanceId);
  await organizer.call('saveApplauseOrder', show.roundId, { order, baseVersion: 0 });

  await host.button('Save Heat B').click();
  await host.button('End round').click();
  await expect
    .poll(host.rows)
    .toEqual(['1 Bruno advances', '2 Ada advances', '1 Dara advances', '2 Chloe advances']);
});
