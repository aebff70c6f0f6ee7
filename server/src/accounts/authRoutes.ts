import { loginInput, Refusal, registerInput, userRecord } from '@slam/rules';
import * as z from 'zod';

import { route } from '../http/route';
import type { Services } from '../services';
import { startSession } from './sessions';
import { addUser, stillHasPassword, userFrom } from './users';

const signedIn = z.object({ token: z.string(), user: userRecord });

const wrongCredentials = () =>
  new Refusal(401, { code: 'wrong_credentials', message: 'Wrong credentials. Check e-mail and password.' });

export function authRoutes({ database, guards, hasher, checkPassword, live, signupOpen }: Services) {
  return [
    route({
      method: 'GET',
      path: '/auth/options',
      summary: 'Ask whether sign-up is open',
      guard: guards.anyone,
      output: z.object({ signupOpen: z.boolean() }),
      handle: () => ({ signupOpen }),
    }),
    route({
      method: 'POST',
      path: '/auth/register',
      summary: 'Create an account and sign in',
      guard: guards.signingIn,
      input: registerInput,
      output: signedIn,
      async handle({ input: { password, ...fields } }) {
        if (!signupOpen) {
          const message = 'Sign-up is closed on this server. Ask whoever runs it for an account.';
          throw new Refusal(403, { code: 'signup_closed', message });
        }
        const passwordHash = await hasher.hash(password);
        return database.write(async (trx) => {
          const user = await addUser(trx, { ...fields, passwordHash });
          return { token: await startSession(trx, { userId: user.id }), user };
        });
      },
    }),
    route({
      method: 'POST',
      path: '/auth/login',
      summary: 'Sign in',
      guard: guards.signingIn,
      input: loginInput,
      output: signedIn,
      async handle({ input, request }) {
        const user = await checkPassword({ ...input, address: request.ip });
        if (!user) throw wrongCredentials();
        return database.write(async (trx) => {
          if (!(await stillHasPassword(trx, user))) throw wrongCredentials();
          return { token: await startSession(trx, { userId: user.id }), user: userFrom(user) };
        });
      },
    }),
    route({
      method: 'POST',
      path: '/auth/logout',
      summary: 'End this session',
      guard: guards.account,
      async handle({ caller: { userId, tokenHash } }) {
        await live.revoke({ ownerId: userId }, (trx) =>
          trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute(),
        );
      },
    }),
  ];
}
