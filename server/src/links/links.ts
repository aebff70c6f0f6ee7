import { randomInt, randomUUID } from 'node:crypto';

import type { LinkKind, ShareLink } from '@slam/rules';

import { newToken } from '../accounts/sessions';
import type { Db, Tables } from '../db/tables';
import { lockShow } from '../shows/lock';

export type LinkRow = Tables['shareLinks'];

const PAGES: Record<LinkKind, string> = { projector: '/projector', control: '/app/control' };

export function linkFrom({ id, competitionId, kind, token, pin }: LinkRow, origin: string): ShareLink {
  return { id, competitionId, kind, token, pin: pin ?? undefined, url: `${origin}${PAGES[kind]}/${token}` };
}

export function liveLinks(db: Db, competitionId: string): Promise<LinkRow[]> {
  return db
    .selectFrom('shareLinks')
    .selectAll()
    .where('competitionId', '=', competitionId)
    .where('revokedAt', 'is', null)
    .orderBy('kind', 'desc')
    .execute();
}

function newPin(previous?: string | null): string {
  const pin = String(randomInt(10_000)).padStart(4, '0');
  return pin === previous ? newPin(previous) : pin;
}

async function currentLink(trx: Db, competitionId: string, kind: LinkKind) {
  await lockShow(trx, competitionId);
  return (await liveLinks(trx, competitionId)).find((link) => link.kind === kind);
}

/** The row stays, so that the old link can say that it was revoked. */
async function retire(trx: Db, { id }: LinkRow) {
  await trx.updateTable('shareLinks').set({ revokedAt: Date.now() }).where('id', '=', id).execute();
  await trx.deleteFrom('sessions').where('linkId', '=', id).execute();
}

export async function revokeLink(trx: Db, competitionId: string, kind: LinkKind): Promise<void> {
  const current = await currentLink(trx, competitionId, kind);
  if (current) await retire(trx, current);
}

/** With `replaces`, a repeat finds that token gone and gets the link that the first request made. */
export async function issueLink(trx: Db, competitionId: string, kind: LinkKind, replaces?: string) {
  const current = await currentLink(trx, competitionId, kind);
  if (current && replaces !== undefined && replaces !== current.token) return current;
  if (current) await retire(trx, current);
  const link: LinkRow = {
    id: randomUUID(),
    competitionId,
    kind,
    token: newToken(),
    pin: kind === 'projector' ? newPin(current?.pin) : null,
    wrongPins: 0,
    blockedUntil: 0,
    revokedAt: null,
  };
  await trx.insertInto('shareLinks').values(link).execute();
  return link;
}
