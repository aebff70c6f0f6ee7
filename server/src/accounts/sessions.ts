import { createHash, randomBytes } from 'node:crypto';

import { inBatches } from '../db/batches';
import type { Db } from '../db/tables';
import type { Located } from '../shows/locate';

const DAY_MS = 24 * 60 * 60 * 1000;
const LIFETIME_MS = 60 * DAY_MS;

export type Session = { tokenHash: string; expiresAt: number } & (
  { role: 'organizer'; userId: string } | { role: 'guest' | 'projector'; competitionId: string }
);

/** 32 characters, 192 bits. */
export function newToken(): string {
  return randomBytes(24).toString('base64url');
}

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function bearerToken(authorization = ''): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
}

export function reaches(session: Session, competition: Located): boolean {
  return session.role === 'organizer'
    ? session.userId === competition.ownerId
    : session.competitionId === competition.id;
}

/** Returns the token; only its hash is kept. */
export async function startSession(trx: Db, owner: { userId: string } | { linkId: string }): Promise<string> {
  const token = newToken();
  const session = { ...owner, tokenHash: digest(token), expiresAt: Date.now() + LIFETIME_MS };
  await trx.insertInto('sessions').values(session).execute();
  return token;
}

const unexpired = (db: Db) => db.selectFrom('sessions').where('expiresAt', '>', Date.now());

export async function findSession(db: Db, tokenHash: string): Promise<Session | undefined> {
  const row = await unexpired(db)
    .leftJoin('shareLinks', 'shareLinks.id', 'sessions.linkId')
    .select(['expiresAt', 'userId', 'competitionId', 'kind'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) return undefined;
  const { expiresAt, userId, competitionId, kind } = row;
  if (userId) return { tokenHash, expiresAt, role: 'organizer', userId };
  const role = kind === 'control' ? 'guest' : 'projector';
  return competitionId ? { tokenHash, expiresAt, role, competitionId } : undefined;
}

export async function stillValid(db: Db, tokenHashes: string[]): Promise<Set<string>> {
  const valid = new Set<string>();
  for (const batch of inBatches([...new Set(tokenHashes)])) {
    const rows = await unexpired(db).select('tokenHash').where('tokenHash', 'in', batch).execute();
    for (const { tokenHash } of rows) valid.add(tokenHash);
  }
  return valid;
}

/** A session in use is renewed early, so that it never runs out in the middle of a show. */
export function needsRenewal({ expiresAt }: Session): boolean {
  return expiresAt - Date.now() < LIFETIME_MS / 2;
}

export async function renewSession(trx: Db, { tokenHash }: Session): Promise<void> {
  const expiresAt = Date.now() + LIFETIME_MS;
  await trx.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteExpired(trx: Db): Promise<void> {
  for (const table of ['sessions', 'wrongPasswords'] as const) {
    await trx.deleteFrom(table).where('expiresAt', '<=', Date.now()).execute();
  }
}
