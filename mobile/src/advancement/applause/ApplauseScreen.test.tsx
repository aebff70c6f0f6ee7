import { act, openApp, screen, settle, startServer, tap } from '@/test';

async function openApplause(type = 'applause') {
  const server = startServer();
  const slam = server.seed({ round: { type } });
  const app = await openApp(`${slam.path}/applause/${slam.roundId}`);
  await screen.findByText('Applause order');
  const places = () => server.show(slam.id).rounds[0].performances.map(({ applausePlace }) => applausePlace);
  return { ...slam, server, app, places };
}

test('the order counts only once it is saved', async () => {
  const { app, path, places } = await openApplause();
  for (let move = 0; move < 3; move++) await tap('Move Di up');
  expect(places()).toEqual([null, null, null, null]);
  await tap('Save');
  expect(places()).toEqual([2, 3, 4, 1]);
  expect(app.getPathname()).toBe(`${path}/live`);
});

test('a late sign-up joins the end of an order that is being arranged', async () => {
  const { server, roundId, places } = await openApplause();
  await tap('Move Bo up');
  act(() => void server.call('addPerformer', roundId, { stageName: 'Ed' }));
  await settle();
  await tap('Save');
  expect(places()).toEqual([2, 1, 3, 4, 5]);
});

test('a jury round has no applause order', async () => {
  await openApplause('jury');
  expect(screen.getByText('There is no such applause round any more.')).toBeOnTheScreen();
});
