import { conflict, countOf, LIMITS, notFound, Refusal } from '@slam/rules';
import type { FastifyBaseLogger } from 'fastify';

import { isDiskFull, isDuplicate, isOrphan, isUnavailable } from '../db/failures';
import { errorCode, errorMessage } from '../errors';

export class TooMany extends Refusal {
  constructor(
    code: string,
    message: string,
    readonly retryAfterSec: number,
  ) {
    super(429, { code, message });
  }
}

export function tooMany(code: string, reason: string, until: number): TooMany {
  const seconds = Math.max(1, Math.ceil((until - Date.now()) / 1000));
  return new TooMany(code, `${reason} Try again in ${countOf(seconds, 'second')}.`, seconds);
}

export function idTaken(): Refusal {
  return conflict('id_taken', 'This id is in use already. Send a new one.');
}

export function megabytes(bytes: number): string {
  return `${bytes / 1024 / 1024} MB`;
}

function senderFault(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (isDuplicate(error)) return idTaken();
  if (isOrphan(error)) return notFound('record');
  switch (errorCode(error)) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new Refusal(413, {
        code: 'too_large',
        message: `This is too large. The limit is ${megabytes(LIMITS.bodyBytes)}.`,
      });
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new Refusal(415, { code: 'not_json', message: 'Send the body as application/json.' });
  }
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  return status < 500
    ? new Refusal(status, { code: 'bad_request', message: errorMessage(error) })
    : undefined;
}

function serverFault(error: unknown): Refusal {
  if (isDiskFull(error)) {
    const message = 'Not saved: the disk of the server is full. Free some space there and try again.';
    return new Refusal(507, { code: 'disk_full', message });
  }
  if (isUnavailable(error)) {
    return new Refusal(503, { code: 'unavailable', message: 'The database does not answer. Try again.' });
  }
  return new Refusal(500, { code: 'internal', message: 'Something went wrong on the server. Try again.' });
}

/** What to tell the sender about any error. Those that are not the sender's fault are logged. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  const refusal = senderFault(error);
  if (refusal) return refusal;
  log.error(error);
  return serverFault(error);
}
