import * as z from 'zod';

import { accountRoutes } from './accounts/accountRoutes';
import { authRoutes } from './accounts/authRoutes';
import { logoRoutes } from './competitions/logoRoutes';
import { competitionRoutes } from './competitions/routes';
import { openApiDocument } from './http/openApi';
import { route, type Route } from './http/route';
import { linkRoutes } from './links/routes';
import type { Services } from './services';
import { showRoutes } from './shows/routes';

const AREAS = [authRoutes, accountRoutes, competitionRoutes, showRoutes, linkRoutes, logoRoutes];

export function apiRoutes(services: Services): Route[] {
  const { database, guards } = services;
  let document: string | undefined;
  const routes: Route[] = [
    ...AREAS.flatMap((area) => area(services)),
    route({
      method: 'GET',
      path: '/health',
      summary: 'Ask whether the server and its database are ready',
      guard: guards.anyone,
      output: z.object({ ready: z.boolean() }),
      async handle() {
        await database.db.selectFrom('users').select('id').limit(1).execute();
        return { ready: true };
      },
    }),
    route({
      method: 'GET',
      path: '/openapi.json',
      summary: 'Read this description',
      guard: guards.anyone,
      download: ['application/json'],
      handle({ reply }) {
        reply.type('application/json');
        return (document ??= JSON.stringify(openApiDocument(routes)));
      },
    }),
  ];
  return routes;
}
