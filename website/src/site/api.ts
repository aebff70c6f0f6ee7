import {
  endpoints,
  parseInput,
  Refusal,
  type AnswerOf,
  type EndpointName,
  type InputOf,
  type User,
} from '@slam/rules';

import { request, requestJson, type RequestOptions } from '../common/request';

export type Session = { token: string; user: User };
export type Api = ReturnType<typeof createApi>;

/** The server as one signed-in organizer sees it. */
export function createApi(token: string, onExpired: () => void) {
  function noticeExpiry(error: unknown): never {
    if (error instanceof Refusal && error.status === 401) onExpired();
    throw error;
  }

  function send<Answer = undefined>(method: string, path: string, body?: RequestOptions['body']) {
    return requestJson<Answer>(path, { method, token, body }).catch(noticeExpiry);
  }

  return {
    send,
    /** Checks the input as the server will, so that a mistake is named without a round trip. */
    async call<Name extends EndpointName>(name: Name, id: string, input?: InputOf<Name>) {
      const { method, path, input: schema } = endpoints[name];
      if (input) parseInput(schema, input);
      return send<AnswerOf<Name>>(method, path.replace(':id', id), input);
    },
    download: (path: string) => request(path, { token }).then((response) => response.blob(), noticeExpiry),
  };
}
