import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

for (const colorScheme of ['light', 'dark']) {
  test(`the set-up screens are accessible in ${colorScheme}`, async ({ seed, openPhone }) => {
    const phone = await openPhone({ colorScheme });
    const check = async (name, landmark) => {
      await expect(landmark).toBeVisible();
      await expectAccessible(phone);
    };
    await check('empty', phone.getByText('No competitions yet.'));
    await button(phone, 'New').click();
    await button(phone, 'Save').click();
    await check('competition', phone.getByText('Enter a name.'));

    const slam = await seed({
      sections: { Chloe: ['The last tram hums\nthe city home', 'and I stay'] },
      scores: { Ada: 27, Bruno: 24, Chloe: 26, Dara: 25 },
      round: { advanceCount: 3 },
      status: 'ended',
    });
    const hub = `/competitions/${slam.id}`;
    const pages = {
      list: ['/', button(phone, /^Spring Slam/)],
      hub: [hub, button(phone, 'Go Live')],
      names: [`${hub}/participants/new`, button(phone, 'Save')],
      participant: [`${hub}/participants/${slam.participantId('Chloe')}`, button(phone, 'Save')],
      round: [`${hub}/rounds/${slam.roundId}`, phone.getByTestId('Drag Ada')],
      followUp: [`${hub}/rounds/new?parentRoundId=${slam.roundId}`, phone.getByTestId('Drag Ada')],
      missing: [`${hub}/rounds/gone`, phone.getByText('This round was deleted')],
      share: [`${hub}/share`, phone.getByTestId('pin')],
      deadLink: ['/control/wrong', phone.getByText('This link does not work')],
      unknown: ['/nowhere', phone.getByText('Nothing is at this address.')],
    };
    for (const [name, [path, landmark]] of Object.entries(pages)) {
      await phone.goto(`/app${path}`);
      await check(name, landmark);
    }

    await phone.setViewportSize({ width: 1024, height: 768 });
    await phone.goto(`/app${hub}`);
    await check('wideHub', button(phone, /^Spring Slam/));
    await phone.goto('/app');
    await check('wideList', button(phone, /^Spring Slam/));
    await phone.setViewportSize({ width: 375, height: 667 });
    await button(phone, 'Account').click();
    await check('dialog', button(phone, 'Sign out'));
    await button(phone, 'Sign out').click();
    await check('signIn', button(phone, 'Sign in'));
  });
}

test('the list, Share and a control link show a spinner, then the error, and recover', async ({
  seed,
  openPhone,
  organizer,
}) => {
  const slam = await seed();
  const { token } = await organizer.link(slam.id, 'control');
  const phone = await openPhone();
  for (const [path, request, loaded] of [
    ['/', '**/competitions', button(phone, /^Spring Slam/)],
    [`/competitions/${slam.id}/share`, '**/links', phone.getByTestId('pin')],
    [`/control/${token}`, '**/links/control/*', button(phone, 'Break')],
  ]) {
    await phone.route(request, (route) => route.abort());
    await phone.goto(`/app${path}`, { waitUntil: 'commit' });
    await expect(phone.getByRole('progressbar')).toBeVisible();
    await expect(phone.getByText('the server cannot be reached')).toBeVisible();
    await phone.unroute(request);
    await button(phone, 'Try again').click();
    await expect(loaded).toBeVisible();
  }
});
