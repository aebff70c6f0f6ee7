import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import { Refusal } from '@slam/rules';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Request } from '../http/route';

const WEBSITE = 'website/index.html';
const PROJECTOR = 'website/projector.html';
const APP = 'app/index.html';

/** Vite and Expo put a hash of the content into the name of every file in these folders. */
const HASHED = /^(website\/assets|app\/assets|app\/_expo\/static)\//;
const HAS_EXTENSION = /\.\w+$/;

export function builtPages(webRoot: string): string[] {
  return [WEBSITE, PROJECTOR, APP]
    .map((page) => join(webRoot, page))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));
}

/** The website at `/` and the app's web build at `/app`. Both route in the browser. */
export async function addPages(app: FastifyInstance, webRoot: string): Promise<void> {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, dotfiles: 'ignore' });

  function send(reply: FastifyReply, file: string) {
    const [part = '', ...rest] = file.split('/');
    const root = resolve(webRoot, part);
    if (!existsSync(root)) {
      throw new Refusal(404, { code: 'not_built', message: `The ${part} is not built. Run npm run build.` });
    }
    const caching = HASHED.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 };
    return reply.sendFile(rest.join('/'), root, caching);
  }

  for (const path of ['/', '/manage', '/manage/*']) app.get(path, (_request, reply) => send(reply, WEBSITE));
  app.get('/projector/:token', (_request, reply) => send(reply, PROJECTOR));
  app.get('/app', (_request, reply) => send(reply, APP));
  app.get('/app/*', ({ params: { '*': path = '' } }: Request, reply) =>
    send(reply, HAS_EXTENSION.test(path) ? `app/${path}` : APP),
  );
  app.get('/*', ({ params: { '*': path = '' } }: Request, reply) =>
    HAS_EXTENSION.test(path) ? send(reply, `website/${path}`) : reply.callNotFound(),
  );
}
