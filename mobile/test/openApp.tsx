import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';

import { ACCOUNT, GUEST_TOKEN, SERVER_URL } from './standIns/account';

const SESSIONS = {
  organizer: () => ({ organizer: { serverUrl: SERVER_URL, token: ACCOUNT.token, user: ACCOUNT.user } }),
  guest: (competitionId) => ({ guests: [{ serverUrl: SERVER_URL, token: GUEST_TOKEN, competitionId }] }),
  nobody: () => ({}),
};

/** Starts the whole app at `path`, under fake timers, as the `organizer`, a `guest` or `nobody`. */
export async function openApp(path, { as = 'organizer' } = {}) {
  const state = { serverUrl: SERVER_URL, ...SESSIONS[as](path.split('/')[2]) };
  SecureStore.setItem('slam.sessions', JSON.stringify({ version: 1, state }));
  const app = renderRouter('./app', { initialUrl: path });
  await settle();
  return app;
}

/** Lets requests, socket messages and `ms` of the clock pass. */
export async function settle(ms = 5) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // What React drew may have opened a socket or started a read.
  await act(() => jest.advanceTimersByTimeAsync(5));
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
