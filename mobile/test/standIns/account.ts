export const SERVER_URL = 'https://slam.test';

export const ACCOUNT = {
  email: 'host@example.org',
  password: 'open mic night',
  token: 'organizer-token',
  user: {
    id: '7b0c6a1e-52d4-4c1f-9a36-0d5f8e2b4c77',
    email: 'host@example.org',
    displayName: 'Robin',
    createdAt: 0,
  },
};

export const GUEST_TOKEN = 'guest-token';

export function roleOf(authorization) {
  return { [`Bearer ${ACCOUNT.token}`]: 'organizer', [`Bearer ${GUEST_TOKEN}`]: 'guest' }[authorization];
}
