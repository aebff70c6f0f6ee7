import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { ACCOUNT, openApp, screen, SERVER_URL, settle, startServer, tap } from '@/test';

const deepLink = (token, server = SERVER_URL) => `/control/${token}?server=${encodeURIComponent(server)}`;

test('a link goes out through the share sheet of the system', async () => {
  const server = startServer();
  const { id, path } = server.seed();
  const androidSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(`${path}/share`);
  await tap('Send control link');

  const { url } = server.links.of(id, 'control');
  expect(Platform.OS === 'ios' ? shareAsync.mock.calls[0][0] : androidSheet.mock.calls[0][0].message).toBe(
    url,
  );
  expect(screen.queryByText(url)).toBeNull();
});

test('a link is regenerated only after the warning', async () => {
  const server = startServer();
  const { id, path } = server.seed();
  const before = server.links.of(id, 'projector');
  await openApp(`${path}/share`);
  await tap('Regenerate projector link');
  await tap('Cancel');
  expect(screen.getByText(before.pin)).toBeOnTheScreen();

  await tap('Regenerate projector link');
  await tap('Regenerate');
  const after = server.links.of(id, 'projector');
  expect(after.token).not.toBe(before.token);
  expect(screen.getByText(after.url)).toBeOnTheScreen();
});

test('the deep link opens Live control for a guest, and the organizer stays signed in', async () => {
  const server = startServer();
  const { id, path } = server.seed();
  const app = await openApp(deepLink(server.links.of(id, 'control').token));
  await settle();
  expect(app.getPathname()).toBe(`${path}/live`);
  expect(SecureStore.getItem('slam.sessions')).toContain(ACCOUNT.token);
});

test('a deep link to another server carries no token of this one', async () => {
  const server = startServer();
  await openApp(deepLink('a'.repeat(32), 'https://other.test'));
  await settle(5000);
  expect(screen.getByText('Could not check the link')).toBeOnTheScreen();
  expect(new Set(server.requests.map(({ authorization }) => authorization))).toEqual(new Set([null]));
});

test('a replaced link says so', async () => {
  const server = startServer();
  const { id } = server.seed();
  const { token } = server.links.of(id, 'control');
  server.links.replace(id, 'control');
  await openApp(deepLink(token), { as: 'nobody' });
  expect(await screen.findByText('This link does not work')).toBeOnTheScreen();
});

test.each(['', '/share', '/edit', '/participants/new', '/rounds/new'])(
  'a guest at the competition’s "%s" is taken to Live control',
  async (page) => {
    const { path } = startServer().seed();
    const app = await openApp(path + page, { as: 'guest' });
    await settle();
    expect(app.getPathname()).toBe(`${path}/live`);
  },
);
