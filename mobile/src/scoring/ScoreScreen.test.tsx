import * as Haptics from 'expo-haptics';

import { fireEvent, openApp, screen, settle, startServer, tap } from '@/test';

const control = (name) => screen.getByRole('button', { name });

let server;
beforeEach(() => {
  server = startServer();
});

async function openScore(plan, prepare) {
  const show = server.seed(plan);
  prepare?.(show);
  await openApp(`${show.path}/live`);
  await tap(/^Ada: /);
  return { ...show, ada: () => server.show(show.id).rounds[0].performances[0] };
}

function tapKeys(keys) {
  for (const key of keys.replaceAll(' ', '')) fireEvent.press(screen.getByLabelText(key));
}

async function lockOffline(keys) {
  server.setOnline(false);
  tapKeys(keys);
  await tap('Lock');
  await settle(1000);
}

async function reconnect() {
  server.setOnline(true);
  await settle(1000);
}

test('ten digits and Lock store the marks and lead back to Live control', async () => {
  const show = await openScore();
  tapKeys('75 80 85 90 60');
  expect(screen.getByTestId('total')).toHaveTextContent('24.0');
  expect(screen.getByText('9.0 and 6.0 struck')).toBeOnTheScreen();
  await tap('Lock');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  await settle(1000);
  expect(show.ada().marksTenths).toEqual([75, 80, 85, 90, 60]);
  expect(control('Ada: total 24.0')).toBeOnTheScreen();
});

test('a hardware keyboard types marks with a comma, and takes them back', async () => {
  await openScore();
  for (const text of ['_8', '_,', '_5', '_7', '', '_9']) {
    fireEvent.changeText(screen.getByTestId('hardware-keys', { includeHiddenElements: true }), text);
  }
  expect(control('Juror 1: 8.5')).toBeOnTheScreen();
  expect(control('Juror 2: 9')).toBeOnTheScreen();
});

test.each([
  [190_000, 0],
  [190_010, 5],
  [222_000, 20],
  [240_000, 25],
  [240_100, 30],
])('a poem of %i ms loses %i tenths under the overtime rule', async (ms, tenths) => {
  const round = { overtime: { graceSec: 10, stepSec: 10, stepTenths: 5 } };
  const show = await openScore({ round }, ({ id }) => {
    jest.useFakeTimers();
    server.call('setDisplay', id, { patch: { view: 'performer', timer: 'start' } });
    jest.advanceTimersByTime(ms);
    server.call('setDisplay', id, { patch: { timer: 'pause' } });
  });
  tapKeys('80 80 80 80 80');
  await tap('Lock');
  expect(show.ada().deductionTenths).toBe(tenths);
});

test('a correction that changes the follow-up says who moves before it is sent', async () => {
  const plan = { totals: [26, 27, 25, 24], status: 'ended', round: { advanceCount: 2 } };
  const show = server.seed(plan);
  const ids = show.participantIds.slice(0, 2);
  const final = { name: 'Final', type: 'jury', advanceCount: 0, participantIds: ids, advancingIds: ids };
  server.call('addRound', show.id, { ...final, parentRoundId: show.roundId });
  await openApp(`${show.path}/score/${show.performanceIds[0]}`);
  await tap('Edit');
  tapKeys('80 80 80 80 80');
  await settle(500);
  await tap('Lock');

  expect(screen.getByText(/Cy moves in\. Ada moves out\./)).toBeOnTheScreen();
  await tap('Cancel');
  expect(server.show(show.id).rounds[0].performances[0].scoreVersion).toBe(1);
  expect(screen.getByTestId('total')).toHaveTextContent('24.0');
});

test('a waiting Lock survives a restart of the app, and End round names it until it is sent', async () => {
  const show = await openScore();
  await lockOffline('75 80 85 90 60');
  expect(control('Ada: no score yet, Waiting to send')).toBeOnTheScreen();
  screen.unmount();

  server.setOnline(true);
  const { fetch } = global;
  global.fetch = (url, init) => (init.method === 'PUT' ? Promise.reject(new TypeError()) : fetch(url, init));
  await openApp(`${show.path}/live`);
  await tap('End round');
  expect(screen.getByText(/The Lock for Ada is still waiting on this phone/)).toBeOnTheScreen();
  await tap('Cancel');
  expect(server.show(show.id).rounds[0].status).toBe('running');

  global.fetch = fetch;
  await settle(2500);
  expect(control('Ada: total 24.0')).toBeOnTheScreen();
});

test('a Lock whose reply was lost is stored once', async () => {
  const show = await openScore();
  const { fetch } = global;
  global.fetch = async (url, init) => {
    global.fetch = fetch;
    await fetch(url, init);
    throw new TypeError('Network request failed');
  };
  tapKeys('75 80 85 90 60');
  await tap('Lock');
  await settle(3000);
  expect(server.requests.filter(({ method }) => method === 'PUT')).toHaveLength(2);
  expect(show.ada().scoreVersion).toBe(1);
  expect(control('Ada: total 24.0')).toBeOnTheScreen();
});

test('a waiting Lock that meets another score asks which should count', async () => {
  const show = await openScore();
  await lockOffline('90 90 90 90 90');
  show.lock(0, 24);
  await reconnect();
  await tap('Review');
  expect(control('Keep 24.0')).toBeOnTheScreen();
  await tap('Replace with 27.0');
  expect(show.ada().marksTenths).toEqual([90, 90, 90, 90, 90]);
});

test('marks for a performer who was removed meanwhile stay readable', async () => {
  const show = await openScore();
  await lockOffline('75 80 85 90 60');
  server.call('deletePerformance', show.performanceIds[0], {});
  await reconnect();
  await tap(/^Ada/);
  expect(screen.getByText('7.5 · 8.0 · 8.5 · 9.0 · 6.0')).toBeOnTheScreen();
  await tap('Discard these marks');
  await tap('Close');
  expect(screen.queryByText('Not locked')).toBeNull();
});

test('a waiting Lock for a jury that has grown keeps its marks and asks for the rest', async () => {
  const show = await openScore();
  await lockOffline('75 80 85 90 60');
  server.call('updateCompetition', show.id, { jurySize: 6 });
  await reconnect();
  await tap('Ada: no score yet, Not locked');
  tapKeys('70');
  await tap('Lock');
  expect(show.ada().marksTenths).toEqual([75, 80, 85, 90, 60, 70]);
});
