import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';

import { ACCOUNT, openApp, screen, SERVER_URL, startServer, tap, type } from '@/test';

const keychain = () => SecureStore.getItem('slam.sessions');

async function signIn(password = ACCOUNT.password) {
  type('E-mail', ` ${ACCOUNT.email.toUpperCase()} `);
  type('Password', password);
  await tap('Sign in');
}

test('signing in keeps the token in the keychain, and signing out removes it', async () => {
  startServer();
  await openApp('/', { as: 'nobody' });
  await signIn();
  expect(await screen.findByText('No competitions yet. Create your first.')).toBeOnTheScreen();
  expect(keychain()).toContain(ACCOUNT.token);

  await tap('Account');
  await tap('Sign out');
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(keychain()).not.toContain(ACCOUNT.token);
});

test('wrong credentials and a server out of reach each say so, and store nothing', async () => {
  const server = startServer();
  await openApp('/sign-in', { as: 'nobody' });
  await signIn('not the password');
  expect(screen.getByText(/wrong credentials/i)).toBeOnTheScreen();

  server.setOnline(false);
  await signIn();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(keychain()).not.toContain(ACCOUNT.token);
});

test('no password goes to a server without HTTPS', async () => {
  const server = startServer();
  await openApp('/sign-in', { as: 'nobody' });
  type('Server', 'http://slam.test');
  await signIn();
  expect(screen.getByText(/needs a server with HTTPS/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('new users are sent to the website of the server', async () => {
  startServer();
  await openApp('/sign-in', { as: 'nobody' });
  await tap('Create account on the website');
  expect(openBrowserAsync).toHaveBeenCalledWith(SERVER_URL);
});
