import { followUpPrefill } from '@slam/rules';

import { advancementView, expect, expectAccessible, test } from './support';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Advancement, ties and applause ordering are accessible in ${colorScheme}`, async ({
    seed,
    organizer,
    openPhone,
  }) => {
    const scores = { Ada: 25, Bruno: 24, Chloe: 24, Dara: 24 };
    const show = await seed({ round: { advanceCount: 2 }, scores, status: 'ended' });
    const finished = await seed({ scores: { ...scores, Dara: 23 }, status: 'ended' });
    const applause = await seed({ round: { type: 'applause' } });
    const phone = await openPhone({ colorScheme });
    const host = advancementView(phone);
    async function check(landmark: ReturnType<typeof host.button>) {
      await expect(landmark).toBeVisible();
      await expectAccessible(phone);
    }

    await host.open(show);
    await check(host.openTie);
    await host.openTie.click();
    await check(host.method('Manual'));
    await host.method('X/O vote').click();
    await host.pick('Bruno', 'Bruno', 'Bruno', 'Dara', 'Chloe');
    await check(host.preview);
    await host.button('Confirm').click();
    await expect(host.createFollowUp).toBeEnabled();

    await organizer.call('addRound', show.id, followUpPrefill(await show.read(), await show.readRound()));
    await show.lock('Dara', 26);
    await check(host.lineupNotice);
    await host.open(finished);
    await check(host.winner);
    await host.open(applause, 'applause');
    await check(host.button('Save'));
  });
}
