import {
  endpoints,
  Refusal,
  type AnswerOf,
  type Competition,
  type CompetitionInput,
  type EndpointName,
  type InputOf,
  type LinkKind,
  type ShareLink,
  type User,
} from '@slam/rules';

import { request, type Credentials } from '@/src/api/request';

export type Call = <Name extends EndpointName>(
  name: Name,
  id: string,
  input: InputOf<Name>,
) => Promise<AnswerOf<Name>>;

export type Client = ReturnType<typeof createClient>;

/** The routes that need a session. Each throws a `Refusal`. */
export function createClient(credentials: Credentials, onSessionEnded: () => void) {
  async function send<Answer = void>(method: string, path: string, body?: unknown, signal?: AbortSignal) {
    try {
      return await request<Answer>(credentials, { method, path, body, signal });
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) onSessionEnded();
      throw error;
    }
  }

  function call<Name extends EndpointName>(
    name: Name,
    id: string,
    input: InputOf<Name>,
    signal?: AbortSignal,
  ) {
    const { method, path } = endpoints[name];
    const body = method === 'GET' ? undefined : input;
    return send<AnswerOf<Name>>(method, path.replace(':id', encodeURIComponent(id)), body, signal);
  }

  const competition = (id: string) => `/competitions/${encodeURIComponent(id)}`;

  return {
    call,
    logOut: () => send('POST', '/auth/logout', {}),
    listCompetitions: () => send<Competition[]>('GET', '/competitions'),
    createCompetition: (input: CompetitionInput) => send<Competition>('POST', '/competitions', input),
    deleteCompetition: (id: string) => send('DELETE', competition(id)),
    listLinks: (id: string) => send<ShareLink[]>('GET', `${competition(id)}/links`),
    /** `replaces` is the token to regenerate, or '' to create the link only if there is none. */
    createLink: (id: string, kind: LinkKind, replaces: string) =>
      send<ShareLink>('POST', `${competition(id)}/links`, { kind, replaces }),
    revokeLink: (id: string, kind: LinkKind) => send('DELETE', `${competition(id)}/links/${kind}`),
  };
}

export function logIn(serverUrl: string, body: { email: string; password: string }) {
  return request<{ token: string; user: User }>({ serverUrl }, { method: 'POST', path: '/auth/login', body });
}

export function redeemControlLink(serverUrl: string, linkToken: string) {
  return request<{ token: string; competitionId: string }>(
    { serverUrl },
    { method: 'GET', path: `/links/control/${encodeURIComponent(linkToken)}` },
  );
}
