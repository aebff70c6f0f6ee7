import { randomBytes } from 'node:crypto';

import { parseInput, registerInput } from '@slam/rules';

import { hash } from '../accounts/hashWorker';
import { addUser, setPassword } from '../accounts/users';
import { closeAfter, openDatabase, openExisting, type Storage } from '../db/open';
import { SetupError } from '../errors';

/** Made here and printed, so that no password ends up in a shell's history. */
const newPassword = () => randomBytes(6).toString('hex');

export async function addAccount(storage: Storage, email: string, displayName: string) {
  const { password, ...fields } = parseInput(registerInput, { email, displayName, password: newPassword() });
  const passwordHash = hash(password);
  const user = await closeAfter(openDatabase(storage), ({ write }) =>
    write((trx) => addUser(trx, { ...fields, passwordHash })),
  );
  return { user, password };
}

/** Also ends the account's sessions. Returns the new password. */
export async function resetPassword(storage: Storage, givenEmail: string): Promise<string> {
  const { email } = parseInput(registerInput.pick({ email: true }), { email: givenEmail });
  const password = newPassword();
  const passwordHash = hash(password);
  await closeAfter(openExisting(storage), ({ write, peers }) =>
    write(async (trx) => {
      const user = await trx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
      if (!user) throw new SetupError(`There is no account for ${email}.`);
      await setPassword(trx, user.id, passwordHash);
      await peers?.notify(trx, { kind: 'revoked', scope: { ownerId: user.id } });
    }),
  );
  return password;
}
