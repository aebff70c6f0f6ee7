import { Refusal, type ErrorBody } from '@slam/rules';

import { transport } from '@/src/api/transport';

const TIMEOUT_MS = 8000;

/** A token is never kept or passed without the server that issued it. */
export type Credentials = { serverUrl: string; token: string };
export type Target = { serverUrl: string; token?: string };
export type Request = { method: string; path: string; body?: unknown; signal?: AbortSignal };

/** Whether the same request may succeed later. */
export function isTemporary(error: unknown): boolean {
  return error instanceof Refusal && (error.status === 0 || error.status === 429 || error.status >= 500);
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

async function exchange({ serverUrl, token }: Target, { method, path, body, signal }: Request) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const response = await transport.fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch {
    throw new Refusal(0, { code: 'offline', message: 'Offline – the server cannot be reached.' });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** A proxy or a Wi-Fi login page answered in place of the server. */
function foreignAnswer(status: number): Refusal {
  const message = `Offline – something other than the slam server answered (HTTP ${status}).`;
  return new Refusal(0, { code: 'offline', message });
}

/** Resolves to the server's answer, and throws a `Refusal` for everything else. */
export async function request<Answer>(target: Target, call: Request): Promise<Answer> {
  const { status, text } = await exchange(target, call);
  let answer: unknown;
  try {
    answer = status === 204 ? undefined : JSON.parse(text);
  } catch {
    throw foreignAnswer(status);
  }
  if (status < 300) return answer as Answer;
  throw isErrorBody(answer) ? new Refusal(status, answer) : foreignAnswer(status);
}
