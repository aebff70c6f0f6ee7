import { act, openApp, screen, settle, startServer, tap } from '@/test';

/** Bo, Cy and Di are tied for the second of two places. */
async function openTie() {
  const server = startServer();
  const slam = server.seed({ totals: [25, 24, 24, 24], status: 'ended', round: { advanceCount: 2 } });
  const tie = () => server.show(slam.id).rounds[0].tieGroups[0];
  const app = await openApp(`${slam.path}/ties/${tie().id}`);
  await screen.findByText('Choose a method.');
  return { ...slam, server, app, tie };
}

async function pick(...names) {
  for (const [slot, name] of names.entries()) await tap(new RegExp(`^Juror ${slot + 1}, ${name}:`));
}

const preview = () => screen.getByTestId('tie-preview');

test('X/O needs every mark, and after 2, 2 and 1 only two are voted on again', async () => {
  const { app, path, roundId, tie } = await openTie();
  await tap('X/O vote', 'radio');
  await pick('Bo', 'Bo', 'Cy', 'Cy');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await tap('Juror 5, Di: no mark');
  expect(preview()).toHaveTextContent('Bo and Cy are still level.');
  await tap('Confirm');
  expect(tie().status).toBe('open');

  await tap('X/O vote', 'radio');
  expect(screen.getByText('10 marks still to enter.')).toBeOnTheScreen();
  await pick('Cy', 'Cy', 'Cy', 'Bo', 'Bo');
  expect(preview()).toHaveTextContent('Cy advances.');
  await tap('Confirm');
  expect(tie()).toMatchObject({ status: 'resolved', steps: [{ method: 'xo' }, { method: 'xo' }] });
  expect(app.getPathname()).toBe(`${path}/advancement/${roundId}`);
});

test('a shared rank at the cut is sent only after its confirmation', async () => {
  const { tie } = await openTie();
  await tap('Shared rank', 'radio');
  await tap('Confirm');
  await tap('Cancel');
  expect(tie().status).toBe('open');
  await tap('Confirm');
  expect(screen.getByRole('heading', { name: '4 advance instead of 2' })).toBeOnTheScreen();
  await tap('Advance them all');
  expect(tie()).toMatchObject({ status: 'resolved', method: 'shared' });
});

test('Keep leaves the result of another device in place', async () => {
  const { server, tie, performanceIds } = await openTie();
  await tap('Manual', 'radio');
  await tap('Move Cy up');
  const order = performanceIds.slice(1).reverse();
  act(() => void server.call('resolveTie', tie().id, { method: 'applause', order }));
  await settle();
  expect(screen.getByText('Decided on another device. Applause: Di advances.')).toBeOnTheScreen();
  expect(preview()).toHaveTextContent('Cy advances.');
  await tap('Confirm');
  await tap('Keep');
  expect(tie()).toMatchObject({ method: 'applause', resultOrder: order });
});

test('marks that are not confirmed are not left without a question', async () => {
  await openTie();
  await tap('X/O vote', 'radio');
  await pick('Di');
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByRole('button', { name: 'Juror 1, Di: X' })).toBeOnTheScreen();
});
