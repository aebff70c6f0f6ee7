import { formatTenths } from '@slam/rules';

import { BOSTON, VICTORIA } from '../rules/src/testing/sheets';
import { advancementView, expect, projectorView, test } from './support';

const inPoints = (tenths: Record<string, number>) =>
  Object.fromEntries(Object.entries(tenths).map(([letter, total]) => [`Poet ${letter}`, total / 10]));

test('the Boston sheet: shared places, and seven advance for six', async ({
  seed,
  openPhone,
  openProjector,
}) => {
  // Six marks with none struck reach the same 60 points as the sheet's two rounds.
  const scores = inPoints(BOSTON.totalsTenths);
  const round = { advanceCount: BOSTON.advanceCount };
  const show = await seed({
    jurySize: 6,
    strikeScoring: false,
    performers: Object.keys(scores),
    scores,
    round,
    status: 'ended',
  });
  const host = advancementView(await openPhone());
  const hall = projectorView(await openProjector(show.id));
  await host.open(show);
  await host.button('Show on projector').click();

  await host.openTie.click();
  await host.method('Shared rank').click();
  await host.button('Confirm').click();
  await expect(host.dialog).toContainText('7 advance instead of 6');
  await host.button('Advance them all').click();

  const published = Object.entries(BOSTON.totalsTenths).map(
    ([letter, total], index) =>
      `${BOSTON.places[index]} Poet ${letter} ${BOSTON.advanced.includes(letter) ? 'advances ' : ''}${formatTenths(total)}`,
  );
  await expect.poll(host.rows).toEqual(published);
  await expect.poll(hall.rows).toEqual(published);
  await expect(host.createFollowUp).toBeEnabled();
});

test('the Victoria sheet: a calibration poet, a withdrawal and carried scores', async ({
  seed,
  openPhone,
  openProjector,
}) => {
  const scores = inPoints(VICTORIA.firstRoundTenths);
  const show = await seed({
    performers: Object.keys(scores),
    scores,
    round: { advanceCount: VICTORIA.advanceCount },
  });
  const phone = await openPhone();
  const host = advancementView(phone);
  const hall = projectorView(await openProjector(show.id));
  await host.open(show, 'live');

  await host.button(`More for Poet ${VICTORIA.calibration}`).click();
  await host.button('Mark as calibration poet').click();
  await expect(host.button(/^Project Poet A, calibration/i)).toBeVisible();
  await host.button(`More for Poet ${VICTORIA.withdrawn}`).click();
  await host.button('Withdraw').click();
  await expect(host.button(/^Project Poet M, withdrawn/i)).toBeVisible();
  await host.button('End round').click();
  await host.createFollowUp.click();
  await host.method('Best first').click();
  await phone.getByRole('switch', { name: 'Carry scores' }).click();
  await host.button('Save').click();

  await host.button('Next performer: Poet L').click();
  await expect(hall.heading).toHaveText('Poet L');
  const final = (await show.read()).rounds[1]!;
  expect(final.performances.map(({ participantId }) => participantId)).toEqual(
    VICTORIA.advancedBestFirst.map((letter) => show.participantId(`Poet ${letter}`)),
  );
  for (const [name, total] of Object.entries(inPoints(VICTORIA.secondRoundTenths)))
    await show.lock(name, total, final.id);
  await expect(host.button('Poet E: total 26.8')).toBeVisible();
  await host.button('End round').click();
  await host.button('Show final standings').click();

  const published = Object.entries(VICTORIA.finalTenths).map(([letter, total], index) =>
    expect.stringMatching(`^${index + 1} Poet ${letter} .* ${formatTenths(total)}$`),
  );
  await expect.poll(async () => (await host.rows()).slice(0, 5)).toEqual(published);
  await expect.poll(async () => (await hall.rows()).slice(0, 5)).toEqual(published);
  await expect(host.row('Poet L')).toContainText('27.1 + 27.8 carried');
  await expect(host.winner).toContainText('Poet L');
  await expect(hall.winners).toHaveText('Poet L');
});
