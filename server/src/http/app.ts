import { invalid, LIMITS, notFound } from '@slam/rules';
import { fastify, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';

import { errorCode } from '../errors';
import { refusalFor, TooMany } from './refusals';

export type HttpOptions = {
  /** Addresses or ranges of the proxies whose X-Forwarded-* headers count, separated by commas. */
  trustProxy?: string;
  /** One of pino's levels. From `info` on, every request is logged. */
  logLevel?: string;
  logStream?: { write(line: string): void };
};

/** Links carry their token in the path, and database errors quote values, so logs get neither. */
const serializers = {
  req: ({ method, routeOptions, ip }: FastifyRequest) => ({ method, route: routeOptions.url, address: ip }),
  path: () => undefined,
  err: (error: Error) => ({
    type: error.name,
    code: errorCode(error),
    message: error.message,
    stack: error.stack ?? '',
  }),
};

function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request.log);
  if (refusal instanceof TooMany) reply.header('retry-after', refusal.retryAfterSec);
  reply.code(refusal.status).header('cache-control', 'no-store').type('application/json').send(refusal.body);
}

/** Fastify with this server's limits, logging and error bodies, and no routes yet. */
export function createApp({ trustProxy, logLevel = 'warn', logStream }: HttpOptions): FastifyInstance {
  const app = fastify({
    logger: { level: logLevel, stream: logStream, serializers },
    trustProxy: trustProxy ?? false,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    frameworkErrors: refuse,
  });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound('page'), request, reply));

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (_: FastifyRequest, body: string) => (body === '' ? undefined : parseJson(body)),
  );
  return app;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid({ body: 'This is not valid JSON.' });
  }
}
