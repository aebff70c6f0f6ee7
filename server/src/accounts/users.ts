import { randomUUID } from 'node:crypto';

import { found, invalid, type User } from '@slam/rules';

import type { Db, Tables } from '../db/tables';

export function userFrom({ id, email, displayName, createdAt }: Tables['users']): User {
  return { id, email, displayName, createdAt };
}

export async function getUser(db: Db, id: string): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  return userFrom(found(row, 'account'));
}

export async function addUser(trx: Db, fields: Omit<Tables['users'], 'id' | 'createdAt'>): Promise<User> {
  const row = await trx
    .insertInto('users')
    .values({ ...fields, id: randomUUID(), createdAt: Date.now() })
    .onConflict((taken) => taken.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw invalid({ email: 'There is an account with this e-mail address already.' });
  return userFrom(row);
}

/** Ends every session of the account except the one to keep. */
export async function setPassword(trx: Db, userId: string, passwordHash: string, keptTokenHash = '') {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
}

/** Holds off a change of password until `trx` ends, so that a sign-in under way cannot outlive the change. */
export async function stillHasPassword(trx: Db, { id, passwordHash }: Tables['users']): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
