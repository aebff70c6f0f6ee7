import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { act, fireEvent, openApp, screen, settle, startServer, tap } from '@/test';

const control = (name) => screen.getByRole('button', { name });
const topBar = () => screen.getByTestId('on-projector');

let server;
beforeEach(() => {
  server = startServer();
});

async function openLive(plan) {
  const show = server.seed(plan);
  await openApp(`${show.path}/live`);
  return { ...show, display: () => server.show(show.id).display };
}

test('one tap starts a pending round on its first performer, pending until the server confirms', async () => {
  const show = await openLive({ status: 'pending' });
  expect(control('End round')).toBeDisabled();

  fireEvent.press(control('Performer'));
  expect(control('Performer')).toBeBusy();
  expect(control('Performer')).not.toBeSelected();
  expect(Haptics.selectionAsync).toHaveBeenCalled();
  await settle();

  expect(control('Performer')).toBeSelected();
  expect(topBar()).toHaveTextContent('On projectorAda');
  expect(server.show(show.id).rounds[0].status).toBe('running');
});

test('the clock shows 0:00 for one second, then counts overtime', async () => {
  await openLive({ round: { timeLimitSec: 2 } });
  await tap('Start timer');
  for (const [ms, face] of [
    [1700, '0:01'],
    [400, '0:00'],
    [900, '−0:01'],
  ]) {
    await settle(ms);
    expect(screen.getByRole('timer')).toHaveTextContent(face);
  }
});

test('two quick taps on Next turn two sections', async () => {
  const show = await openLive({ poets: [{ stageName: 'Ada', sections: ['one', 'two', 'three'] }] });
  await tap('Project Ada');
  await tap('Next section');
  fireEvent.press(control('Next section'));
  fireEvent.press(control('Next section'));
  await settle();
  expect(show.display().sectionIndex).toBe(2);
  expect(control('Next section')).toBeDisabled();
});

test('a page turn that comes after another device changed the performer is refused', async () => {
  const poets = ['Ada', 'Bo'].map((stageName) => ({ stageName, sections: ['one'] }));
  const show = await openLive({ poets });
  await tap('Project Ada');
  server.call('setDisplay', show.id, { patch: { performanceId: show.performanceIds[1] } });
  fireEvent.press(control('Next section'));
  await settle();
  expect(screen.getByText('Another performer is on stage by now.')).toBeOnTheScreen();
  expect(show.display().sectionIndex).toBe(-1);
});

test('offline the controls are off and scores stay reachable', async () => {
  const show = await openLive();
  server.setOnline(false);
  await settle();
  expect(screen.getByText('Offline – changes not sent')).toBeOnTheScreen();
  expect(control('Break')).toBeDisabled();
  expect(control('Ada: no score yet')).toBeEnabled();

  show.lock(0, 24);
  server.setOnline(true);
  await settle(1000);
  expect(control('Break')).toBeEnabled();
  expect(control('Ada: total 24.0')).toBeOnTheScreen();
});

/** Call it before the app opens. The result sends the app to the background and brings it back. */
function watchAppState() {
  const listeners = [];
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove() {} };
  });
  return async () => {
    for (const state of ['inactive', 'background', 'active']) {
      act(() => [...listeners].forEach((listener) => listener(state)));
    }
    await settle();
  };
}

test('Live control keeps the screen awake, and asks again after each return to the app', async () => {
  const leaveAndReturn = watchAppState();
  await openApp(server.seed().path);
  expect(useKeepAwake).not.toHaveBeenCalled();
  const tags = () => new Set(useKeepAwake.mock.calls.map(([tag]) => tag));
  await tap('Go Live');
  expect(tags().size).toBe(1);
  await leaveAndReturn();
  expect(tags().size).toBe(2);
});

test('coming back from the background reads the show again at once', async () => {
  const leaveAndReturn = watchAppState();
  await openLive();
  const before = server.requests.length;
  await leaveAndReturn();
  expect(server.requests.length).toBe(before + 1);
  expect(control('Break')).toBeEnabled();
});

test('an applause round offers its order in place of Score, and an unscored round neither', async () => {
  const show = await openLive({ round: { type: 'applause' } });
  expect(control('Applause order')).toBeEnabled();
  expect(screen.queryByRole('button', { name: /score/i })).toBeNull();

  server.call('updateRound', show.roundId, { type: 'unscored' });
  await settle();
  expect(screen.queryByRole('button', { name: /score|standings|applause/i })).toBeNull();
});

test('when another device ends the round, the way leads to Advancement', async () => {
  const show = await openLive({ totals: [27, 26, 25, 24], round: { advanceCount: 2 } });
  server.call('endRound', show.roundId, {});
  await settle();
  await tap('Advancement');
  expect(control('Create follow-up round')).toBeEnabled();
});

test('a show that cannot be read is tried three more times, and then loads by itself', async () => {
  const show = server.seed();
  server.setOnline(false);
  await openApp(`${show.path}/live`);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await settle(1900);
  expect(server.requests.filter(({ url }) => url.endsWith(show.id))).toHaveLength(4);
  expect(screen.getByText('Could not load')).toBeOnTheScreen();

  server.setOnline(true);
  await settle(2500);
  expect(control('Break')).toBeEnabled();
});

test('Undo is not offered into a round that is over', async () => {
  const show = await openLive({ totals: [27, 26, 25, 24] });
  await tap('Project Ada');
  await tap('Project Bo');
  await tap('Break');
  expect(control('Undo')).toBeEnabled();
  server.call('endRound', show.roundId, {});
  await settle();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a round that was ranked without calling anyone can be ended', async () => {
  const show = await openLive({ status: 'pending', round: { type: 'applause' } });
  await tap('Applause order');
  await tap('Save');
  await tap('End round');
  expect(server.show(show.id).rounds[0].status).toBe('ended');
});

test('without a projector, Connect leads to its link', async () => {
  server.setProjectors(0);
  await openLive();
  await tap('Connect a projector');
  expect(await screen.findByTestId('pin')).toBeOnTheScreen();
});
