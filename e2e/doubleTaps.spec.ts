import { advancementView, expect, test } from './support';
import { button, doubleTap, goLive } from './support/liveControl';

const scores = { Ada: 25, Bruno: 24, Chloe: 24, Dara: 23 };

test('from End round to the follow-up, a double tap takes one step and shows the audience nothing', async ({
  seed,
  openPhone,
}) => {
  const show = await seed({ round: { advanceCount: 2 }, scores });
  const phone = await openPhone();
  const host = advancementView(phone);
  await goLive(phone, show.id);

  await doubleTap(host.button('End round'));
  await host.openTie.click();
  await host.method('Manual').click();
  await doubleTap(host.button('Confirm'));
  await doubleTap(host.createFollowUp);
  await doubleTap(host.button('Save'));

  await expect(host.button('Next performer: Bruno')).toBeEnabled();
  expect(await show.read()).toMatchObject({
    display: { view: 'title' },
    rounds: [{ status: 'ended' }, { status: 'pending' }],
  });
});

test('a double tap on Go Live, or on an answer in a dialog, calls no performer', async ({
  seed,
  openPhone,
}) => {
  const performers = ['Ada', 'Bruno', 'Chloe', 'Dara', 'Emil', 'Faye', 'Gus'];
  const show = await seed({ status: 'pending', performers });
  const phone = await openPhone();
  await button(phone, /^Spring Slam/).click();

  await doubleTap(button(phone, 'Go Live'));
  await button(phone, 'More for Ada').click();
  await doubleTap(button(phone, 'Mark as calibration poet'));

  await expect(button(phone, 'Project Ada, calibration')).toBeVisible();
  expect((await show.read()).display.view).toBe('title');
});
