import { Refusal, type LinkKind } from '@slam/rules';

import { startSession } from '../accounts/sessions';
import type { Database } from '../db/database';
import type { Db } from '../db/tables';
import { tooMany } from '../http/refusals';
import type { LinkRow } from './links';

const WRONG_PINS = 5;
const BLOCK_MS = 60_000;

/** Read through an update, so that attempts on one link, and its revocation, take turns across processes. */
async function lockLink(trx: Db, kind: LinkKind, token: string): Promise<LinkRow> {
  const link = /^[\w-]{32}$/.test(token)
    ? await trx
        .updateTable('shareLinks')
        .set({ kind })
        .where('token', '=', token)
        .where('kind', '=', kind)
        .returningAll()
        .executeTakeFirst()
    : undefined;
  if (!link) {
    const message = 'This link is not known here. Check that it is complete, or ask the organizer for it.';
    throw new Refusal(404, { code: 'link_unknown', message });
  }
  if (link.revokedAt !== null) {
    const message = 'This link was revoked. Ask the organizer for the new one.';
    throw new Refusal(404, { code: 'link_revoked', message });
  }
  return link;
}

async function admit(trx: Db, { id, competitionId }: LinkRow) {
  return { token: await startSession(trx, { linkId: id }), competitionId };
}

export function enterAsGuest(database: Database, token: string) {
  return database.write(async (trx) => admit(trx, await lockLink(trx, 'control', token)));
}

const blocked = (until: number) => tooMany('pin_blocked', `${WRONG_PINS} wrong PINs.`, until);

export async function enterAsProjector(database: Database, token: string, pin: string) {
  // A wrong PIN is returned instead of thrown, so that its count is committed.
  const outcome = await database.write(async (trx) => {
    const link = await lockLink(trx, 'projector', token);
    if (link.blockedUntil > Date.now()) throw blocked(link.blockedUntil);
    const update = (changes: Partial<LinkRow>) =>
      trx.updateTable('shareLinks').set(changes).where('id', '=', link.id).execute();

    if (pin === link.pin) {
      if (link.wrongPins > 0) await update({ wrongPins: 0 });
      return admit(trx, link);
    }
    if (link.wrongPins + 1 < WRONG_PINS) {
      await update({ wrongPins: link.wrongPins + 1 });
      return new Refusal(401, { code: 'wrong_pin', message: 'Wrong PIN.' });
    }
    const blockedUntil = Date.now() + BLOCK_MS;
    await update({ wrongPins: 0, blockedUntil });
    return blocked(blockedUntil);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
