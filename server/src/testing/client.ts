import assert from 'node:assert/strict';

import { endpoints, type AnswerOf, type EndpointName, type ErrorBody, type InputOf } from '@slam/rules';

export type Client = ReturnType<typeof clientOf>;

export function clientOf(url: string, token?: string, headers: Record<string, string> = {}) {
  async function request<Body = ErrorBody>(method: string, path: string, input?: unknown) {
    const raw = Buffer.isBuffer(input);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(input !== undefined && { 'content-type': raw ? 'application/octet-stream' : 'application/json' }),
        ...headers,
      },
      body: raw ? new Uint8Array(input) : JSON.stringify(input),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = (isJson ? JSON.parse(bytes.toString()) : undefined) as Body;
    return { status: response.status, headers: response.headers, body, bytes };
  }

  /** Fails the test on a refusal. */
  async function ok<Body>(method: string, path: string, input?: unknown): Promise<Body> {
    const { status, body } = await request<Body>(method, path, input);
    assert.ok(status < 300, `${method} ${path} gave ${status} ${JSON.stringify(body)}`);
    return body;
  }

  return {
    url,
    token,
    request,
    ok,
    call<Name extends EndpointName>(name: Name, id: string, input?: InputOf<Name>) {
      const { method, path } = endpoints[name];
      return ok<AnswerOf<Name>>(method, path.replace(':id', id), input);
    },
    /** The status and code of the answer, such as "404 not_found". */
    async outcome(method: string, path: string, input?: unknown): Promise<string> {
      const { status, body } = await request(method, path, input);
      return status < 300 ? String(status) : `${status} ${body.code}`;
    },
  };
}
