import { competitionInput, competitionRecord } from '@slam/rules';
import { create as attachment } from 'content-disposition';
import * as z from 'zod';

import { route } from '../http/route';
import type { Services } from '../services';
import { competitionFrom } from '../shows/rows';
import { lockShow } from '../shows/lock';
import { createCompetition } from './create';
import { resultsCsv } from './resultsCsv';

export function competitionRoutes({ database, guards, live, shows }: Services) {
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
      async handle({ caller: { competitionId } }) {
        await live.revoke({ competitionId }, async (trx) => {
          await lockShow(trx, competitionId);
          await trx.deleteFrom('competitions').where('id', '=', competitionId).execute();
        });
      },
    }),
    route({
      method: 'GET',
      path: '/competitions/:id/results.csv',
      summary: 'Download every mark, total, place and tie method',
      guard: guards.owner,
      download: ['text/csv'],
      async handle({ caller, reply }) {
        const show = await shows.read(caller.competitionId);
        const { name, date } = show.competition;
        const fileName = `${name.replace(/[\\/]/g, '-')} ${date}.csv`;
        reply.type('text/csv; charset=utf-8').header('content-disposition', attachment(fileName));
        return resultsCsv(show);
      },
    }),
  ];
}
