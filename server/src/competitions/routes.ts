import { competitionInput, competitionRecord } from '@slam/rules';
import * as z from 'zod';

import { route } from '../http/route';
import type { Services } from '../services';
import { competitionFrom } from '../shows/rows';
import { lockShow } from '../shows/lock';
import { createCompetition } from './create';

export function competitionRoutes({ database, guards, live }: Services) {
  return [
    route({
      method: 'GET',
      path: '/competitions',
      summary: 'List the competitions of the account, latest date first',
      guard: guards.account,
      output: z.array(competitionRecord),
      async handle({ caller }) {
        const rows = await database.db
          .selectFrom('competitions')
          .selectAll()
          .where('ownerId', '=', caller.userId)
          .orderBy('date', 'desc')
          .orderBy('createdAt', 'desc')
          .execute();
        return rows.map(competitionFrom);
      },
    }),
    route({
      method: 'POST',
      path: '/competitions',
      summary: 'Create a competition',
      guard: guards.account,
      input: competitionInput,
      output: competitionRecord,
      handle: ({ caller, input }) => database.write((trx) => createCompetition(trx, caller.userId, input)),
    }),
    route({
      method: 'DELETE',
      path: '/competitions/:id',
      summary: 'Delete a competition with all its results and links',
      guard: guards.owner,
      async handle({ caller: { competitionId, ownerId } }) {
        await live.revoke(ownerId, async (trx) => {
          await lockShow(trx, competitionId);
          await trx.deleteFrom('competitions').where('id', '=', competitionId).execute();
        });
      },
    }),
  ];
}
