import { Refusal, type ErrorBody } from '@slam/rules';

const TIMEOUT_MS = 30_000;

export class RequestFailure extends Refusal {
  constructor(
    status: number,
    body: ErrorBody,
    readonly retryAfterSec = 0,
  ) {
    super(status, body);
  }
}

export type RequestOptions = { method?: string; token?: string; body?: Blob | object };

function unreachable(): never {
  throw new RequestFailure(0, {
    code: 'offline',
    message: 'The server cannot be reached. Check the connection and try again.',
  });
}

/** Resolves only to a successful response. Anything else throws a failure whose message can be shown. */
export async function request(path: string, { method, token, body }: RequestOptions = {}): Promise<Response> {
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  if (body)
    headers.set('content-type', body instanceof Blob ? 'application/octet-stream' : 'application/json');
  const response = await fetch(path, {
    method,
    headers,
    body: body instanceof Blob ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(unreachable);
  if (response.ok) return response;
  // An error that is not JSON comes from a proxy in front of the server.
  const error: ErrorBody = await response.json().catch(unreachable);
  throw new RequestFailure(response.status, error, Number(response.headers.get('retry-after')));
}

export async function requestJson<Answer>(path: string, options?: RequestOptions): Promise<Answer> {
  const text = await (await request(path, options)).text().catch(unreachable);
  return text ? JSON.parse(text) : (undefined as Answer);
}

export function logoUrl(logoId: string): string {
  return `/logos/${logoId}`;
}
