import { followUpPrefill, stageNames } from '@slam/rules';

import { advancementView, expect, projectorView, test } from './support';
import type { Api } from './support/api';
import type { SeededShow } from './support/seed';

const CLEAR_CUT = {
  performers: ['Ada', 'Bruno', 'Chloe', 'Dara', 'Emil'],
  round: { advanceCount: 2 },
  scores: { Ada: 27, Bruno: 26, Chloe: 25, Dara: 24, Emil: 23 },
};

async function createFinal(api: Api, show: SeededShow) {
  return api.call('addRound', show.id, followUpPrefill(await show.read(), await show.readRound()));
}

/** Who competes in the last round, in running order. */
async function finalists(seeded: SeededShow) {
  const show = await seeded.read();
  const competing = show.rounds.at(-1)!.performances.filter(({ entry }) => entry === 'competing');
  return competing.map(({ participantId }) => stageNames(show)(participantId));
}

test('three tied at the cut stay undecided until an X/O vote, and two go on', async ({
  seed,
  openPhone,
  openProjector,
}) => {
  const show = await seed({
    round: { advanceCount: 2 },
    scores: { Ada: 25, Bruno: 24, Chloe: 24, Dara: 24 },
  });
  const host = advancementView(await openPhone());
  const hall = projectorView(await openProjector(show.id));
  await host.open(show, 'live');
  await host.button('End round').click();

  const undecided = [
    '1 Ada advances 25.0',
    '2 Bruno undecided 24.0',
    '2 Chloe undecided 24.0',
    '2 Dara undecided 24.0',
  ];
  await expect.poll(host.rows).toEqual(undecided);
  await expect(host.cutLines).toHaveCount(2);
  await expect(host.text('Cut · 1 of these 3 advances')).toBeVisible();
  await expect(host.createFollowUp).toBeDisabled();
  await expect(host.text('Resolve the tie at the cut first.')).toBeVisible();
  await expect(hall.heading).toHaveText('Spring Slam');
  await host.button('Show on projector').click();
  await expect.poll(hall.rows).toEqual(undecided);

  await host.openTie.click();
  await host.method('X/O vote').click();
  await host.pick('Chloe', 'Bruno', 'Chloe', 'Dara', 'Chloe');
  await host.button('Confirm').click();

  const decided = ['1 Ada advances 25.0', '2 Chloe advances 24.0', '3 Bruno 24.0', '3 Dara 24.0'];
  await expect.poll(host.rows).toEqual(decided);
  await expect.poll(hall.rows).toEqual(decided);
  await expect(host.cutLines).toHaveCount(1);
  await host.createFollowUp.click();
  await host.button('Save').click();
  await expect(host.button('Next performer: Chloe')).toBeVisible();
  expect(await finalists(show)).toEqual(['Chloe', 'Ada']);
});

test('without a tie, a guest gets from the last score to the final in three taps', async ({
  seed,
  openGuest,
  openProjector,
}) => {
  const show = await seed(CLEAR_CUT);
  const guest = advancementView(await openGuest(show.id));
  const hall = projectorView(await openProjector(show.id));

  await guest.button('End round').click();
  await guest.createFollowUp.click();
  await guest.button('Save').click();

  await guest.button('Next performer: Bruno').click();
  await expect(hall.heading).toHaveText('Bruno');
  await expect(guest.button('Back')).toBeHidden();
});

test('End round names whatever is unfinished, and the round can be reopened', async ({
  seed,
  organizer,
  openPhone,
}) => {
  const show = await seed({ round: { advanceCount: 3 }, scores: { Ada: 25, Bruno: 24 } });
  await organizer.call('openCorrection', show.performanceId('Ada'));
  const host = advancementView(await openPhone());
  await host.open(show, 'live');

  await host.button('End round').click();
  await expect(host.dialog).toContainText('No score yet for Chloe and Dara.');
  await expect(host.dialog).toContainText('A correction is open for Ada.');
  await host.button('Cancel').click();
  expect((await show.readRound()).status).toBe('running');

  await host.button('End round').click();
  await host.button('End anyway').click();
  await expect
    .poll(host.rows)
    .toEqual(['1 Ada being corrected advances 25.0', '2 Bruno advances 24.0', 'Chloe –', 'Dara –']);

  await host.button('More').click();
  await host.button('Reopen round').click();
  await expect(host.button('End round')).toBeEnabled();
});

test('the number who advance changes on Advancement, with a preview', async ({ seed, openPhone }) => {
  const show = await seed({ ...CLEAR_CUT, status: 'ended' });
  const host = advancementView(await openPhone());
  await host.open(show);
  await host.button('More').click();
  await host.button('Change number who advance').click();
  await host.button('Increase Places').click();
  await expect(host.dialog).toContainText('Advancing: Ada, Bruno and Chloe.');
  await host.button('Save').click();
  await expect(host.row('Chloe')).toContainText('advances');
});

test('a correction after the final was made says who moves, and the final waits for Update', async ({
  seed,
  organizer,
  openPhone,
}) => {
  const show = await seed({ ...CLEAR_CUT, status: 'ended' });
  await createFinal(organizer, show);
  const host = advancementView(await openPhone());
  await host.open(show);

  await host.row('Bruno').click();
  await host.button('Edit').click();
  await host.lock(24.5);
  await expect(host.dialog).toContainText('Final: Chloe moves in. Bruno moves out.');
  await host.dialog.getByRole('button').first().click();

  await expect(host.lineupNotice).toContainText('Line-up out of date');
  await expect(host.lineupNotice).toContainText('Chloe moves in. Bruno moves out.');
  expect(await finalists(show)).toEqual(['Bruno', 'Ada']);
  await host.button('Go to Final').click();
  await host.button('Update').click();
  await expect(host.lineupNotice).toBeHidden();
  expect(await finalists(show)).toEqual(['Chloe', 'Ada']);
});

test('Keep leaves the final as it was announced, and lets it start', async ({
  seed,
  organizer,
  openGuest,
}) => {
  const show = await seed({ ...CLEAR_CUT, status: 'ended' });
  await createFinal(organizer, show);
  const guest = advancementView(await openGuest(show.id));
  await show.lock('Bruno', 24.5);

  await guest.button('Keep').click();
  await expect(guest.lineupNotice).toBeHidden();
  await guest.button('Next performer: Bruno').click();
  await expect(guest.button('End round')).toBeEnabled();
});

test('a finalist who leaves frees a seat, and a tie for it is decided first', async ({
  seed,
  organizer,
  openGuest,
}) => {
  const show = await seed({ ...CLEAR_CUT, scores: { ...CLEAR_CUT.scores, Dara: 25 }, status: 'ended' });
  await createFinal(organizer, show);
  const guest = advancementView(await openGuest(show.id));

  await guest.button('More for Ada').click();
  await guest.button(/^Withdraw/).click();
  await expect(guest.dialog).toContainText('Final: Chloe and Dara are tied at the cut.');
  await guest.button(/^Withdraw/).click();

  await guest.button('Resolve').click();
  await guest.method('Applause').click();
  await guest.moveUp('Dara');
  await guest.button('Confirm').click();
  await expect(guest.lineupNotice).toContainText('Dara moves in.');
  await guest.button('Update').click();
  await expect(guest.button('Next performer: Dara')).toBeVisible();
  expect(await finalists(show)).toEqual(['Dara', 'Bruno']);

  await guest.open(show);
  await expect
    .poll(guest.rows)
    .toEqual([
      '1 Ada left 27.0',
      '2 Bruno advances 26.0',
      '3 Dara advances 25.0',
      '4 Chloe 25.0',
      '5 Emil 23.0',
    ]);
});

test('two devices that save a follow-up at once end in the same round', async ({ seed, openPhone }) => {
  const show = await seed({ ...CLEAR_CUT, status: 'ended' });
  const devices = [advancementView(await openPhone()), advancementView(await openPhone())];
  for (const device of devices) {
    await device.open(show);
    await device.createFollowUp.click();
  }
  await Promise.all(devices.map((device) => device.button(/^(Save|Go to Final)$/).click()));

  for (const device of devices) await expect(device.button('Next performer: Bruno')).toBeVisible();
  expect((await show.read()).rounds).toHaveLength(2);
});

test('each heat has its own cut, and the final takes the advancers of both', async ({
  seed,
  organizer,
  openPhone,
  openProjector,
}) => {
  const heats = { 'Heat A': { Ada: 22, Bruno: 21, Chloe: 20 }, 'Heat B': { Dara: 27, Emil: 27, Faye: 26 } };
  const scores = { ...heats['Heat A'], ...heats['Heat B'] };
  const show = await seed({ performers: Object.keys(scores), round: { advanceCount: 1 }, status: 'pending' });
  const groups = Object.entries(heats).map(([name, poets]) => ({
    name,
    participantIds: Object.keys(poets).map(show.participantId),
  }));
  await organizer.call('setGroups', show.roundId, { groups });
  await organizer.call('startRound', show.roundId);
  for (const [name, total] of Object.entries(scores)) await show.lock(name, total);
  const host = advancementView(await openPhone());
  const hall = projectorView(await openProjector(show.id));
  await host.open(show, 'live');

  await host.button('End round').click();
  await host.button('Show on projector').click();
  const heatA = ['1 Ada advances 22.0', '2 Bruno 21.0', '3 Chloe 20.0'];
  const heatB = ['1 Dara undecided 27.0', '1 Emil undecided 27.0', '3 Faye 26.0'];
  await expect.poll(host.rows).toEqual([...heatA, ...heatB]);
  await expect.poll(hall.rows).toEqual(['Heat A', ...heatA, 'Heat B', ...heatB]);
  await expect(host.createFollowUp).toBeDisabled();

  await host.button(/^Heat B: 2 performers, 1 place/).click();
  await host.method('Applause').click();
  await host.moveUp('Emil');
  await host.button('Confirm').click();
  await host.createFollowUp.click();
  await host.button('Save').click();
  await expect(host.button(/^Next performer/)).toBeVisible();
  expect((await finalists(show)).sort()).toEqual(['Ada', 'Emil']);
});

test('a tie for first crowns nobody until it is decided', async ({ seed, openPhone, openProjector }) => {
  const show = await seed({ scores: { Ada: 27, Bruno: 27, Chloe: 25, Dara: 24 }, status: 'ended' });
  const host = advancementView(await openPhone());
  const hall = projectorView(await openProjector(show.id));
  await host.open(show);
  await host.button('Show final standings').click();
  await expect(hall.heading).toHaveText('Final standings (provisional)');
  await expect(host.winner).toBeHidden();
  await expect(host.button('Finish competition')).toBeDisabled();

  await host.openTie.click();
  await host.method('Shared rank').click();
  await expect(host.preview).toHaveText('Ada and Bruno share the win.');
  await host.button('Confirm').click();
  await expect(host.winner).toContainText('Ada and Bruno');
  await expect(hall.winners).toHaveText('Ada & Bruno');
});
