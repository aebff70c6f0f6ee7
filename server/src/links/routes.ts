import { found, linkInput, linkKind, linkRecord, pinInput } from '@slam/rules';
import * as z from 'zod';

import { route } from '../http/route';
import type { Services } from '../services';
import { enterAsGuest, enterAsProjector } from './entry';
import { issueLink, linkFrom, liveLinks, revokeLink } from './links';

const linkSession = z.object({ token: z.string(), competitionId: z.uuid() });

export function linkRoutes({ database, guards, live, originOf }: Services) {
  return [
    route({
      method: 'GET',
      path: '/competitions/:id/links',
      summary: 'List the links that work now',
      guard: guards.owner,
      output: z.array(linkRecord),
      async handle({ caller, request }) {
        const links = await liveLinks(database.db, caller.competitionId);
        return links.map((link) => linkFrom(link, originOf(request)));
      },
    }),
    route({
      method: 'POST',
      path: '/competitions/:id/links',
      summary: 'Create a link; the one it replaces is revoked, with its sessions and sockets',
      guard: guards.owner,
      input: linkInput,
      output: linkRecord,
      async handle({ caller: { competitionId }, input: { kind, replaces }, request }) {
        const link = await live.revoke({ competitionId }, (trx) =>
          issueLink(trx, competitionId, kind, replaces),
        );
        return linkFrom(link, originOf(request));
      },
    }),
    route({
      method: 'DELETE',
      path: '/competitions/:id/links/:kind',
      summary: 'Revoke the projector link or the control link',
      guard: guards.owner,
      handle({ caller: { competitionId }, request }) {
        const kind = found(linkKind.safeParse(request.params.kind).data, 'kind of link');
        return live.revoke({ competitionId }, (trx) => revokeLink(trx, competitionId, kind));
      },
    }),
    route({
      method: 'GET',
      path: '/links/control/:token',
      summary: 'Open a control link, for a guest session',
      guard: guards.openingLink,
      output: linkSession,
      handle: ({ request }) => enterAsGuest(database, request.params.token ?? ''),
    }),
    route({
      method: 'POST',
      path: '/links/projector/:token',
      summary: 'Open a projector link with its PIN, for a projector session',
      guard: guards.openingLink,
      input: pinInput,
      output: linkSession,
      handle: ({ request, input }) => enterAsProjector(database, request.params.token ?? '', input.pin),
    }),
  ];
}
