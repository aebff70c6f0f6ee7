import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { tooMany } from '../http/refusals';
import { createKeyedQueue } from '../keyedQueue';
import type { Hasher } from './hasher';
import { digest } from './sessions';

const WRONG_PASSWORDS = 10;
const WINDOW_MS = 5 * 60_000;

type Attempt = { email: string; password: string; address: string };

export type PasswordCheck = ReturnType<typeof createPasswordCheck>;

/**
 * Gives the user whose password it is. Wrong ones are counted per account and address, so that guessing
 * locks out neither the other accounts in a venue nor the owner elsewhere.
 */
export function createPasswordCheck({ db, write }: Database, hasher: Hasher) {
  const inTurn = createKeyedQueue();

  function countWrong(key: string) {
    return write(async (trx) => {
      const now = Date.now();
      await trx.deleteFrom('wrongPasswords').where('key', '=', key).where('expiresAt', '<=', now).execute();
      await trx
        .insertInto('wrongPasswords')
        .values({ key, count: 1, expiresAt: now + WINDOW_MS })
        .onConflict((taken) =>
          taken.column('key').doUpdateSet((column) => ({ count: column('wrongPasswords.count', '+', 1) })),
        )
        .execute();
    });
  }

  return function check({ email, password, address }: Attempt): Promise<Tables['users'] | undefined> {
    const key = digest(`${email} ${address}`);
    return inTurn(key, async () => {
      const wrong = await db
        .selectFrom('wrongPasswords')
        .selectAll()
        .where('key', '=', key)
        .executeTakeFirst();
      if (wrong && wrong.count >= WRONG_PASSWORDS && wrong.expiresAt > Date.now()) {
        throw tooMany('sign_in_blocked', `${WRONG_PASSWORDS} wrong passwords in a row.`, wrong.expiresAt);
      }
      const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
      if (!(await hasher.matches(password, user?.passwordHash))) {
        await countWrong(key);
        return undefined;
      }
      if (wrong) await write((trx) => trx.deleteFrom('wrongPasswords').where('key', '=', key).execute());
      return user;
    });
  };
}
