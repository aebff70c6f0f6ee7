import { forbidden, Refusal, type Endpoint } from '@slam/rules';

import { bearerToken, digest, findSession, needsRenewal, reaches, renewSession } from '../accounts/sessions';
import type { Database } from '../db/database';
import { locate, type RecordKind } from '../shows/locate';
import type { Actor } from '../shows/store';
import { createRateLimit, RATES } from './rates';
import type { Guard, Request } from './route';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

function anyone(count?: (address: string) => void): Guard<undefined> {
  return {
    access: 'anyone',
    async admit({ ip }) {
      if (!LOOPBACK.test(ip)) count?.(ip);
      return undefined;
    },
  };
}

export type Guards = ReturnType<typeof createGuards>;

export function createGuards(database: Database) {
  const countRequest = createRateLimit(RATES.session);

  async function sessionOf({ headers, log }: Request) {
    const token = bearerToken(headers.authorization);
    const tokenHash = token && digest(token);
    if (tokenHash) countRequest(tokenHash);
    const session = tokenHash && (await findSession(database.db, tokenHash));
    if (!session) {
      const message = 'You are not signed in, or the session has ended.';
      throw new Refusal(401, { code: 'unauthorized', message });
    }
    if (needsRenewal(session)) {
      // Reading has to go on working when the disk is full.
      await database.write((trx) => renewSession(trx, session)).catch((error: unknown) => log.error(error));
    }
    return session;
  }

  const account: Guard<{ userId: string; tokenHash: string }> = {
    access: 'account',
    async admit(request) {
      const session = await sessionOf(request);
      if (session.role !== 'organizer') throw forbidden('This needs an account.');
      return session;
    },
  };

  /** `id` is the record that the path names. */
  function show(access: Endpoint['access'], kind: RecordKind): Guard<Actor & { id: string }> {
    return {
      access,
      async admit(request) {
        const session = await sessionOf(request);
        const { role } = session;
        if (role === 'projector') throw forbidden('A projector only shows the display.');
        if (role === 'guest' && access === 'organizer') throw forbidden('Only the organizer can do this.');
        const id = request.params.id?.toLowerCase() ?? '';
        const competition = await locate(database.db, kind, id, (found) => reaches(session, found));
        return { id, role, competitionId: competition.id };
      },
    };
  }

  return {
    anyone: anyone(),
    signingIn: anyone(createRateLimit(RATES.signIn)),
    openingLink: anyone(createRateLimit(RATES.link)),
    account,
    owner: show('organizer', 'competitions'),
    show,
  };
}
