import { openBrowserAsync } from 'expo-web-browser';
import { Dimensions } from 'react-native';

import { fireEvent, openApp, screen, SERVER_URL, settle, startServer, tap, type } from '@/test';

test('a new competition is saved with the picked day, and appears in the list', async () => {
  const server = startServer();
  await openApp('/');
  await tap('New');
  await tap('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();

  type('Name', 'Spring Slam');
  await tap(/^Date/);
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 2, 20, 23, 30));
  await tap('3', 'radio');
  expect(screen.getByText(/only one mark is left/)).toBeOnTheScreen();
  await tap('Save');

  expect(await screen.findByRole('button', { name: /Spring Slam/ })).toHaveTextContent(/20 Mar 2027.*Draft/);
  expect(server.competitions()).toMatchObject([{ date: '2027-03-20', jurySize: 3, strikeScoring: true }]);
});

test('the list is read four times before it shows the error, and can be tried again', async () => {
  const server = startServer();
  server.seed();
  server.setOnline(false);
  await openApp('/');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await settle(5000);
  expect(server.requests).toHaveLength(4);

  server.setOnline(true);
  await tap('Try again');
  expect(await screen.findByText('Spring Slam')).toBeOnTheScreen();
});

test('locked scores freeze the jury and keep their poet and round from being deleted', async () => {
  const { path } = startServer().seed({ totals: [24] });
  await openApp(path);
  await tap('Edit');
  expect(screen.getByRole('switch', { name: 'Strike scoring' })).toBeDisabled();
  await tap('Cancel');
  await tap('Ada');
  expect(screen.getByRole('button', { name: 'Delete participant' })).toBeDisabled();
  await tap('Cancel');
  await tap(/^Round 1/);
  expect(screen.getByRole('button', { name: 'Delete round' })).toBeDisabled();
});

test('a failed save keeps the text, and leaving with it asks first', async () => {
  const server = startServer();
  const { path } = server.seed();
  const app = await openApp(path);
  await tap('Bo');
  type('Text (optional)', 'first\n\nsecond');
  server.setOnline(false);
  await tap('Save');
  expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();

  await tap('Cancel');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('first\n\nsecond')).toBeOnTheScreen();
  await tap('Cancel');
  await tap('Discard');
  expect(app.getPathname()).toBe(path);
});

test('editing a round keeps a poet whom another device added meanwhile', async () => {
  const server = startServer();
  const {
    id,
    path,
    roundId,
    participantIds: [ada, bo, ...others],
  } = server.seed();
  await openApp(path);
  await tap(/^Round 1/);
  type('Name', 'Heats');
  await tap('Move Bo up');
  const { participantId } = server.call('addPerformer', roundId, { stageName: 'Eli' });
  await screen.findByLabelText('Move Eli up');
  await tap('Save');

  expect(server.show(id).rounds[0].name).toBe('Heats');
  expect(server.show(id).rounds[0].performances.map((slot) => slot.participantId)).toEqual([
    bo,
    ada,
    ...others,
    participantId,
  ]);
});

test('the hub shows what is set on the website, and opens its page', async () => {
  const server = startServer();
  const { id, path, roundId, participantIds } = server.seed({ status: 'pending' });
  await openApp(path);
  server.call('updateCompetition', id, { hosts: ['Kim', 'Lou'] });
  const groups = ['Heat A', 'Heat B'].map((name, index) => ({
    name,
    participantIds: participantIds.slice(2 * index, 2 * index + 2),
  }));
  server.call('setGroups', roundId, { groups });

  expect(await screen.findByText('Kim and Lou')).toBeOnTheScreen();
  expect(await screen.findByText('Round 1: Heat A, Heat B')).toBeOnTheScreen();
  await tap('Manage on website');
  expect(openBrowserAsync).toHaveBeenCalledWith(`${SERVER_URL}/manage/${id}`);
});

test('Go Live starts the first pending round', async () => {
  const server = startServer();
  const { id, path } = server.seed({ status: 'pending' });
  const app = await openApp(path);
  await tap('Go Live');
  expect(app.getPathname()).toBe(`${path}/live`);
  expect(server.show(id).rounds[0].status).toBe('running');
});

test('Go Live returns to an unfinished Advancement', async () => {
  const { path, roundId } = startServer().seed({
    totals: [27, 26, 25, 24],
    status: 'ended',
    round: { advanceCount: 2 },
  });
  const app = await openApp(path);
  await tap('Go Live');
  expect(app.getPathname()).toBe(`${path}/advancement/${roundId}`);
});

test('a tablet shows the list beside the hub', async () => {
  Dimensions.set({ window: { width: 768, height: 1024, scale: 2, fontScale: 1 } });
  const server = startServer();
  const { path } = server.seed();
  server.seed({ competition: { name: 'Autumn Slam' }, poets: ['Zed'] });
  await openApp(path);
  await tap(/Autumn Slam/);
  expect(await screen.findByRole('button', { name: 'Zed' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Spring Slam/ })).toBeOnTheScreen();
});
