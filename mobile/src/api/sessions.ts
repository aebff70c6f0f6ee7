import type { User } from '@slam/rules';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { logIn, redeemControlLink } from '@/src/api/client';
import type { Credentials } from '@/src/api/request';
import { secretStorage } from '@/src/api/secretStorage';
import { parseServerAddress } from '@/src/api/serverAddress';

/** Keeps the stored value under the 2 kB that every keychain accepts. */
const GUESTS_KEPT = 6;

export type OrganizerSession = Credentials & { user: User };
/** `linkToken` is the link that it came from, until the server ends the session. */
export type GuestSession = Credentials & { competitionId: string; linkToken: string | null };

export type Sessions = {
  /** The server that Sign-in proposes; empty if the build names none. */
  serverUrl: string;
  organizer: OrganizerSession | null;
  /** Whose session the server ended, so that Sign-in can say so and fill in the address. */
  expiredEmail: string | null;
  /** Newest first. */
  guests: GuestSession[];
  /** On the web `server` is ignored: a page talks to its own origin only. */
  signIn: (input: { email: string; password: string; server?: string }) => Promise<void>;
  /** Resolves to the competition's id. The organizer stays signed in. */
  enterAsGuest: (linkToken: string, server?: string) => Promise<string>;
  forgetOrganizer: () => void;
  forgetGuests: (competitionIds: string[]) => void;
  expire: (token: string) => void;
};

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore() {
  const ownOrigin = Platform.OS === 'web' ? location.origin : null;
  return createStore<Sessions>()(
    persist(
      (set, get) => {
        const resolve = (server = get().serverUrl) => ownOrigin ?? parseServerAddress(server);
        const guestsWithout = (ids: string[]) =>
          get().guests.filter(({ competitionId }) => !ids.includes(competitionId));
        return {
          serverUrl: ownOrigin ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '',
          organizer: null,
          expiredEmail: null,
          guests: [],
          async signIn({ server, email, password }) {
            const serverUrl = resolve(server);
            const { token, user } = await logIn(serverUrl, { email, password });
            set({ serverUrl, organizer: { serverUrl, token, user }, expiredEmail: null });
          },
          async enterAsGuest(linkToken, server) {
            const serverUrl = resolve(server);
            const known = get().guests.find(
              (guest) => guest.serverUrl === serverUrl && guest.linkToken === linkToken,
            );
            if (known) return known.competitionId;
            const { token, competitionId } = await redeemControlLink(serverUrl, linkToken);
            const guests = [
              { serverUrl, token, competitionId, linkToken },
              ...guestsWithout([competitionId]),
            ];
            set({ guests: guests.slice(0, GUESTS_KEPT) });
            return competitionId;
          },
          forgetOrganizer: () => set({ organizer: null, expiredEmail: null }),
          forgetGuests(competitionIds) {
            const guests = guestsWithout(competitionIds);
            if (guests.length < get().guests.length) set({ guests });
          },
          expire(token) {
            const { organizer, guests } = get();
            set({
              guests: guests.map((guest) => (guest.token === token ? { ...guest, linkToken: null } : guest)),
            });
            if (organizer?.token === token) set({ organizer: null, expiredEmail: organizer.user.email });
          },
        };
      },
      { name: 'slam.sessions', version: 1, storage: createJSONStorage(() => secretStorage) },
    ),
  );
}
