import {
  competitionRecord,
  concludeChange,
  found,
  idField,
  invalid,
  LIMITS,
  updateCompetition,
} from '@slam/rules';

import { megabytes } from '../http/refusals';
import { route } from '../http/route';
import type { Services } from '../services';
import type { Actor } from '../shows/store';

const LOGO_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

type Picture = { mediaType: string; bytes: Buffer };

/** Goes by the bytes, whatever the file is called or claims to be. */
async function pictureIn(body: unknown): Promise<Picture> {
  const { fileTypeFromBuffer } = await import('file-type');
  const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
  const mediaType = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (LOGO_TYPES.includes(mediaType)) return { mediaType, bytes };
  throw invalid({ logo: `A logo is a PNG, JPEG or WebP picture of up to ${megabytes(LIMITS.logoBytes)}.` });
}

export function logoRoutes({ database, guards, shows }: Services) {
  function setLogo(actor: Actor, picture: Picture | null) {
    const { competitionId } = actor;
    return shows.change(actor, async (before, context, trx) => {
      const logo = picture && { ...picture, id: context.newId(), competitionId };
      await trx.deleteFrom('logos').where('competitionId', '=', competitionId).execute();
      if (logo) await trx.insertInto('logos').values(logo).execute();
      const changed = updateCompetition(before, { logoId: logo?.id ?? null }, context);
      const show = concludeChange(before, changed, context);
      return { show, answer: show.competition };
    });
  }

  return [
    route({
      method: 'PUT',
      path: '/competitions/:id/logo',
      summary: 'Set the logo',
      guard: guards.owner,
      upload: { types: LOGO_TYPES, maxBytes: LIMITS.logoBytes },
      output: competitionRecord,
      handle: async ({ caller, input }) => setLogo(caller, await pictureIn(input)),
    }),
    route({
      method: 'DELETE',
      path: '/competitions/:id/logo',
      summary: 'Remove the logo',
      guard: guards.owner,
      output: competitionRecord,
      handle: ({ caller }) => setLogo(caller, null),
    }),
    route({
      method: 'GET',
      path: '/logos/:logoId',
      summary: 'Fetch a logo; a new picture gets a new id',
      guard: guards.anyone,
      download: LOGO_TYPES,
      async handle({ request, reply }) {
        const id = found(idField.safeParse(request.params.logoId).data, 'logo');
        const row = await database.db.selectFrom('logos').selectAll().where('id', '=', id).executeTakeFirst();
        const { mediaType, bytes } = found(row, 'logo');
        reply.type(mediaType).header('cache-control', 'public, max-age=31536000, immutable');
        return bytes;
      },
    }),
  ];
}
