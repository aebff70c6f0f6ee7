import { accountDeletionInput, invalid, passwordChangeInput, profileInput, userRecord } from '@slam/rules';

import { route } from '../http/route';
import type { Services } from '../services';
import { getUser, setPassword } from './users';

export function accountRoutes({ database, guards, hasher, checkPassword, live }: Services) {
  async function confirm(userId: string, password: string, address: string, field: string) {
    const { email } = await getUser(database.db, userId);
    if (!(await checkPassword({ email, password, address }))) {
      throw invalid({ [field]: 'This is not your current password.' });
    }
  }

  return [
    route({
      method: 'GET',
      path: '/account',
      summary: 'Read the account',
      guard: guards.account,
      output: userRecord,
      handle: ({ caller }) => getUser(database.db, caller.userId),
    }),
    route({
      method: 'PATCH',
      path: '/account',
      summary: 'Change the name',
      guard: guards.account,
      input: profileInput,
      output: userRecord,
      handle: ({ caller: { userId }, input }) =>
        database.write(async (trx) => {
          await trx.updateTable('users').set(input).where('id', '=', userId).execute();
          return getUser(trx, userId);
        }),
    }),
    route({
      method: 'PUT',
      path: '/account/password',
      summary: 'Change the password, which ends the other sessions',
      guard: guards.account,
      input: passwordChangeInput,
      async handle({ caller: { userId, tokenHash }, input, request }) {
        await confirm(userId, input.currentPassword, request.ip, 'currentPassword');
        const passwordHash = await hasher.hash(input.password);
        await live.revoke({ ownerId: userId }, (trx) => setPassword(trx, userId, passwordHash, tokenHash));
      },
    }),
    route({
      method: 'DELETE',
      path: '/account',
      summary: 'Delete the account with all its competitions',
      guard: guards.account,
      input: accountDeletionInput,
      async handle({ caller: { userId }, input, request }) {
        await confirm(userId, input.password, request.ip, 'password');
        await live.revoke({ ownerId: userId }, (trx) =>
          trx.deleteFrom('users').where('id', '=', userId).execute(),
        );
      },
    }),
  ];
}
