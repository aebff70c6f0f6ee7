import { followUpPrefill } from '@slam/rules';

import { act, openApp, screen, settle, startServer, tap } from '@/test';

async function openAdvancement(plan, options?) {
  const server = startServer();
  const slam = server.seed({ status: 'ended', round: { advanceCount: 2 }, ...plan });
  const app = await openApp(`${slam.path}/advancement/${slam.roundId}`, options);
  await screen.findByRole('button', { name: 'More' });
  const show = () => server.show(slam.id);
  async function elsewhere(change) {
    act(() => void change());
    await settle();
  }
  const createFinal = () =>
    elsewhere(() => server.call('addRound', slam.id, followUpPrefill(show(), show().rounds[0])));
  return { ...slam, server, app, show, elsewhere, createFinal };
}

const button = (name) => screen.getByRole('button', { name });
const rows = () => screen.getAllByTestId('standing').map(({ props }) => props.accessibilityLabel);

test('a tie at the cut is a band around all its members, and blocks the follow-up', async () => {
  await openAdvancement({ totals: [25, 24, 24, 24] });
  expect(rows()).toEqual([
    'Place 1, Ada, advances, 25.0',
    'Place 2, Bo, undecided, 24.0',
    'Place 2, Cy, undecided, 24.0',
    'Place 2, Di, undecided, 24.0',
  ]);
  expect(screen.getAllByTestId('cut-line')).toHaveLength(2);
  expect(button('Create follow-up round')).toBeDisabled();
  expect(screen.getByText('Resolve the tie at the cut first.')).toBeOnTheScreen();
});

test('a tie below the cut holds nothing up', async () => {
  const { app, path } = await openAdvancement({ totals: [26, 25, 24, 24] });
  expect(screen.getByText('Tie for place 3')).toBeOnTheScreen();
  await tap('Create follow-up round');
  expect(app.getPathname()).toBe(`${path}/rounds/new`);
});

test('a running round marks nobody, and End round names who has no score', async () => {
  const { show } = await openAdvancement({ totals: [25, 24, 23], status: 'running' });
  expect(rows()).toEqual(['Place 1, Ada, 25.0', 'Place 2, Bo, 24.0', 'Place 3, Cy, 23.0', 'No place, Di']);
  await tap('End round');
  expect(screen.getByText(/No score yet for Di\./)).toBeOnTheScreen();
  await tap('End anyway');
  expect(show().rounds[0].status).toBe('ended');
  expect(rows()[3]).toBe('No place, Di, out');
});

test('a round that has not started marks nobody, and leads to Live control', async () => {
  const { app, path, show } = await openAdvancement({ status: 'pending' });
  expect(screen.getByText('This round has not started.')).toBeOnTheScreen();
  expect(rows()).toEqual(['No place, Ada', 'No place, Bo', 'No place, Cy', 'No place, Di']);
  expect(screen.queryByText(/End round|Create follow-up round/)).toBeNull();
  await tap('Go to Live control');
  expect(app.getPathname()).toBe(`${path}/live`);
  expect(show().rounds[0].status).toBe('pending');
});

test('one tap puts these standings on the projector', async () => {
  const { show, roundId } = await openAdvancement({ totals: [26, 25, 24, 23] }, { as: 'guest' });
  await tap('Show on projector');
  expect(show().display).toMatchObject({ view: 'interim', roundId });
  expect(button('On projector')).toBeOnTheScreen();
});

test('a round without a cut offers one, and says first who would advance', async () => {
  await openAdvancement({ totals: [26, 25, 25, 23], round: {} });
  await tap(/Not the last round/);
  await tap('Increase Places');
  await tap('Increase Places');
  expect(screen.getByText('Advancing: Ada.\nUndecided: Bo and Cy.')).toBeOnTheScreen();
  await tap('Save');
  expect(button('Create follow-up round')).toBeDisabled();
});

test('a line-up that is out of date is updated with one tap', async () => {
  const { show, lock, elsewhere, createFinal, participantIds } = await openAdvancement({
    totals: [27, 26, 25, 24],
  });
  await createFinal();
  await elsewhere(() => lock(1, 24.5));
  expect(screen.getByText('Cy moves in. Bo moves out.')).toBeOnTheScreen();
  await tap('Update');
  expect(screen.queryByText('Line-up out of date')).toBeNull();
  expect(show().rounds[1].performances.map(({ participantId }) => participantId)).toEqual([
    participantIds[2],
    participantIds[0],
  ]);
});

test('a withdrawal says first who would move, and Cancel changes nothing', async () => {
  const { show, createFinal } = await openAdvancement({ totals: [27, 26, 25, 24] });
  await createFinal();
  await tap(/^Place 2, Bo/);
  await tap('More');
  await tap('Withdraw');
  expect(screen.getByText('Final: Cy moves in. Bo moves out.')).toBeOnTheScreen();
  await tap('Cancel');
  expect(show().rounds[0].performances[1].entry).toBe('competing');
});

test('the organizer finishes the competition and can undo that', async () => {
  const { show } = await openAdvancement({ totals: [24, 27, 25, 23], round: {} });
  expect(screen.getByTestId('winner')).toHaveTextContent('WinnerBo');
  await tap('Finish competition');
  expect(show().competition.status).toBe('finished');
  expect(screen.getByText('Spring Slam is finished.')).toBeOnTheScreen();
  await settle(500);
  await tap('Undo finish');
  expect(show().competition.status).toBe('live');
});

test('a guest cannot finish, and Back leads to Live control', async () => {
  const { app, path } = await openAdvancement({ totals: [24, 27, 25, 23], round: {} }, { as: 'guest' });
  expect(screen.queryByText('Finish competition')).toBeNull();
  await tap('Back');
  expect(app.getPathname()).toBe(`${path}/live`);
});

test('an unscored round has no standings to show', async () => {
  await openAdvancement({ round: { type: 'unscored' } });
  expect(screen.getByText(/An unscored round has no standings/)).toBeOnTheScreen();
  expect(screen.queryByText('Show on projector')).toBeNull();
});

test('offline, the banner shows and nothing can be sent', async () => {
  const { server, elsewhere } = await openAdvancement({ totals: [26, 25, 24, 23] });
  await elsewhere(() => server.setOnline(false));
  await settle(5000);
  expect(screen.getByText('Offline – changes not sent')).toBeOnTheScreen();
  expect(button('Create follow-up round')).toBeDisabled();
  expect(button('Show on projector')).toBeDisabled();
});
