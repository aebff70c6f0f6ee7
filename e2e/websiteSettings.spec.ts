import { followUpPrefill } from '@slam/rules';
import { PNG } from 'pngjs';

import { expect, expectAccessible, LAPTOP, projectorView, signInOnWebsite, test as base } from './support';

const LOGO = {
  name: 'logo.png',
  mimeType: 'image/png',
  buffer: PNG.sync.write(new PNG({ width: 300, height: 200 })),
};

const test = base.extend({
  /** Seeds a show, and has it open on the website, on the projector and in the app's hub. */
  venue: ({ seed, organizer, openDevice, openPhone, openProjector }, use) =>
    use(async (plan) => {
      const show = await seed({ status: 'pending', ...plan });
      const [site, phone, screen] = await Promise.all([
        openDevice(LAPTOP),
        openPhone(),
        openProjector(show.id),
      ]);
      await signInOnWebsite(site, organizer);
      await site.getByRole('link', { name: 'Spring Slam' }).click();
      await phone.getByText('Spring Slam').click();
      await phone.getByText('Manage on website').waitFor();
      return {
        show,
        site,
        phone,
        screen,
        project: (patch) => organizer.call('setDisplay', show.id, { patch }),
      };
    }),
});

async function save(site, label) {
  await site.getByRole('button', { name: label }).click();
  await expect(site.getByRole('status').filter({ hasText: /^Saved$/ })).toBeVisible();
}

test('hosts and logo reach the projector and the app at once', async ({ venue }) => {
  const { site, phone, screen, project } = await venue();
  const hosts = site.getByLabel('Names, one on each line');
  await hosts.fill('M'.repeat(61));
  await site.getByRole('button', { name: 'Save hosts' }).click();
  await expect(hosts).toHaveAccessibleDescription(/at most 60 characters/);
  await hosts.fill(' Mara \r\n\r\nRobin\r\n');
  await save(site, 'Save hosts');
  await expect(hosts).toHaveValue('Mara\nRobin');
  await expect(screen.getByText('Hosted by Mara and Robin')).toBeVisible();
  await expect(phone.getByText(/Mara.+Robin/)).toBeVisible();

  const picker = site.getByLabel('Choose logo');
  await picker.setInputFiles({ ...LOGO, buffer: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>') });
  await expect(site.getByRole('alert')).toContainText('PNG, JPEG or WebP');
  await picker.setInputFiles({ ...LOGO, buffer: Buffer.concat([LOGO.buffer, Buffer.alloc(2 ** 21)]) });
  await expect(site.getByRole('alert')).toHaveText('logo.png is larger than 2 MB.');
  await picker.setInputFiles(LOGO);
  await expect(screen.getByAltText('Logo')).toHaveJSProperty('naturalWidth', 300);
  await expect(phone.getByText('Uploaded')).toBeVisible();
  await project({ view: 'break' });
  await expect(projectorView(screen).heading).toHaveText('Break');
  await expect(screen.getByAltText('Logo')).toBeVisible();

  await site.getByRole('button', { name: 'Remove logo' }).click();
  await expect(screen.getByAltText('Logo')).toBeHidden();
});

test('a round is split into heats, which are fixed once it starts', async ({ venue, organizer }) => {
  const { show, site, phone, screen, project } = await venue({ round: { advanceCount: 1 } });
  await site.getByRole('link', { name: 'Round 1' }).click();
  await site.getByLabel('Split into').selectOption('2 groups');
  await site.getByLabel('Name of group 2').fill('heat 1');
  await site.getByRole('button', { name: 'Save groups' }).click();
  await expect(site.getByRole('alert')).toHaveText('Two groups have the same name.');
  await site.getByLabel('Name of group 2').fill('Late heat');
  await site.getByLabel('Bruno').selectOption('Late heat');
  await site.getByLabel('Dara').selectOption('Heat 1');
  await save(site, 'Save groups');
  await expect(phone.getByText('Late heat')).toBeVisible();

  await organizer.call('startRound', show.roundId);
  await show.lock('Chloe', 25);
  await project({ view: 'interim' });
  await expect
    .poll(projectorView(screen).rows)
    .toEqual(['Heat 1', 'Ada –', 'Dara –', 'Late heat', '1 Chloe 25.0', 'Bruno –']);
  await site.reload();
  await expect(site.getByText('its groups cannot change')).toBeVisible();
});

test('a final that is still empty gets its own texts', async ({ venue, organizer }) => {
  const { show, site, phone, screen, project } = await venue({
    sections: { Ada: ['First poem', 'Second poem', 'Its ending'] },
    round: { advanceCount: 2 },
    scores: { Ada: 27, Bruno: 26, Chloe: 25, Dara: 24 },
    status: 'ended',
  });
  await organizer.call('addRound', show.id, {
    name: 'Final',
    type: 'jury',
    advanceCount: 0,
    participantIds: [],
  });
  await site.reload();
  await site.getByRole('link', { name: 'Final' }).click();
  await site.getByText('3 of 3 sections').click();
  await site.getByLabel('First poem').uncheck();
  await save(site, 'Save text selection');
  await expect(phone.getByText('Set for Final')).toBeVisible();

  const final = await organizer.call(
    'addRound',
    show.id,
    followUpPrefill(await show.read(), await show.readRound()),
  );
  const ada = final.performances.find(({ participantId }) => participantId === show.participantId('Ada'));
  await project({ view: 'performer', performanceId: ada.id, sectionIndex: 0 });
  await expect(projectorView(screen).poem).toHaveText('Second poem');
  await expect(screen.getByText('1 / 2')).toBeVisible();

  await site.getByRole('button', { name: 'All', exact: true }).click();
  await save(site, 'Save text selection');
  await expect(projectorView(screen).poem).toHaveText('First poem');
});

for (const colorScheme of ['light', 'dark']) {
  test(`every page is accessible and fits a phone in ${colorScheme}`, async ({
    seed,
    organizer,
    openDevice,
  }) => {
    const long = 'W'.repeat(60);
    const show = await seed({
      name: long,
      performers: [long, 'Ada'],
      sections: { [long]: [long] },
      scores: { [long]: 25, Ada: 25 },
      status: 'ended',
    });
    const participantIds = [long, 'Ada'].map(show.participantId);
    const next = await organizer.call('addRound', show.id, {
      name: long,
      type: 'jury',
      advanceCount: 1,
      participantIds,
    });
    const site = await openDevice({ colorScheme });
    async function check(landmark) {
      await expect(site.getByText(landmark).first()).toBeVisible();
      await expectAccessible(site);
      expect(await site.evaluate(() => document.documentElement.scrollWidth)).toBe(375);
    }

    await site.goto('/');
    await site.getByRole('button', { name: 'Create account' }).click();
    await check('Enter your name.');
    await signInOnWebsite(site, organizer);
    await check(long);
    for (const [path, landmark] of [
      ['account', 'Delete account'],
      [show.competition.ownerId, 'does not exist'],
      [show.id, 'Save hosts'],
      [`${show.id}/results`, 'Download CSV'],
    ]) {
      await site.goto(`/manage/${path}`);
      await check(landmark);
    }
    await site.goto(`/manage/${show.id}/rounds/${next.id}`);
    await site.getByLabel('Split into').selectOption('2 groups');
    await site.getByText('1 of 1 section').click();
    await check('None');
  });
}
