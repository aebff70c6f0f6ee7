import { advancementView, expect, projectorView, test } from './support';

const FIRST_ROUND = {
  Zed: 29,
  Ada: 27,
  Bruno: 26.5,
  Chloe: 26,
  Dara: 25.5,
  Emil: 25,
  Faye: 24,
  Gus: 24,
  Hana: 24,
  Ivo: 23,
  Jun: 22,
  Kai: 21,
  Lena: 20,
};

test('a whole evening: three rounds, a tie at each cut, a late correction and a winner', async ({
  seed,
  organizer,
  openPhone,
  openProjector,
}) => {
  test.slow();
  const show = await seed({
    performers: Object.keys(FIRST_ROUND),
    round: { advanceCount: 6 },
    status: 'pending',
  });
  await organizer.call('setEntry', show.performanceId('Zed'), { entry: 'calibration' });
  const host = advancementView(await openPhone());
  const hall = projectorView(await openProjector(show.id));

  async function perform(totals: Record<string, number>) {
    for (const [name, total] of Object.entries(totals)) {
      await host.button(`Next performer: ${name}`).click();
      await expect(hall.heading).toHaveText(name);
      await host.button(`Score ${name}`).click();
      await host.lock(total);
      await expect(hall.total).toHaveText(total.toFixed(1));
    }
    await host.button('End round').click();
  }

  await host.button(/Spring Slam/).click();
  await host.button('Go Live').click();

  await test.step('three tie for the last of six places, and the jury votes', async () => {
    await perform(FIRST_ROUND);
    await expect(host.text('Cut · 1 of these 3 advances')).toBeVisible();
    await expect(host.row('Zed')).toContainText('calibration');
    await host.button('Show on projector').click();
    await expect.poll(hall.rows).toEqual(await host.rows());
    await host.openTie.click();
    await host.method('X/O vote').click();
    await host.pick('Gus', 'Gus', 'Hana', 'Faye', 'Gus');
    await host.button('Confirm').click();
    await host.createFollowUp.click();
    for (let seat = 0; seat < 3; seat++) await host.button('Increase Number that advances').click();
    await host.button('Save').click();
  });

  await test.step('two tie for the last of three places, and the applause decides', async () => {
    await perform({ Gus: 28, Emil: 25, Dara: 26, Chloe: 26, Bruno: 25.5, Ada: 27 });
    await host.openTie.click();
    await host.method('Applause').click();
    await host.moveUp('Chloe');
    await host.button('Confirm').click();
    await host.createFollowUp.click();
    await host.button('Save').click();
    await expect(host.button('Next performer: Chloe')).toBeVisible();
  });

  await test.step('a late correction puts Bruno in the final in place of Chloe', async () => {
    await host.button('Rounds').click();
    await host.button('Round 2: results').click();
    await host.row('Bruno').click();
    await host.button('Edit').click();
    await host.lock(26.5);
    await expect(host.dialog).toContainText('Final: Bruno moves in. Chloe moves out.');
    await host.dialog.getByRole('button').first().click();
    await host.button('Update').click();
    await host.button('Go to Final').click();
  });

  await test.step('two tie for the win, and the hosts decide', async () => {
    await perform({ Bruno: 28.5, Ada: 27.5, Gus: 28.5 });
    await host.openTie.click();
    await host.method('Manual').click();
    await host.moveUp('Gus');
    await host.button('Confirm').click();
    await expect(host.winner).toContainText('Gus');
    await host.button('Show final standings').click();
  });

  const ranking =
    '1 Gus, 2 Bruno, 3 Ada, 4 Chloe, 5 Dara, 6 Emil, 7 Faye, 7 Hana, 9 Ivo, 10 Jun, 11 Kai, 12 Lena, Zed';
  const placed = (rows: string[]) => rows.map((row) => /^(\d+ )?\w+/.exec(row)?.[0]).join(', ');
  await expect(hall.winners).toHaveText('Gus');
  expect(placed(await hall.rows())).toBe(ranking);
  expect(placed(await host.rows())).toBe(ranking);

  await host.button('Finish competition').click();
  await expect(host.button('Undo finish')).toBeVisible();
  expect((await show.read()).competition.status).toBe('finished');

  // However long the evening, the way back is Live control and then the hub.
  await host.button('Back').click();
  await expect(host.button('Results')).toBeVisible();
  await host.button('Back').click();
  await expect(host.button('Go Live')).toBeVisible();
});
