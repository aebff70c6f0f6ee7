import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

const WORTHWHILE_LENGTH = 4096;
const gzipped = promisify(gzip);

/** Every controller reads the show again after each change, often over poor Wi-Fi. */
export async function compress({ headers }: FastifyRequest, reply: FastifyReply, payload: unknown) {
  const worthwhile = typeof payload === 'string' && payload.length >= WORTHWHILE_LENGTH;
  if (!worthwhile || !headers['accept-encoding']?.includes('gzip')) return payload;
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  return gzipped(payload, { level: constants.Z_BEST_SPEED });
}
