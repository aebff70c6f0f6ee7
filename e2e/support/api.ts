import { randomUUID } from 'node:crypto';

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

export type Api = ReturnType<typeof apiFor>;
export type Organizer = Awaited<ReturnType<typeof registerOrganizer>>;
export type LinkSession = { token: string; competitionId: string };

/** The REST API as one session sees it. Any answer but a success is thrown as a `Refusal`. */
export function apiFor(url: string, token?: string, timeoutMs = 30_000) {
  async function request<Answer>(method: string, path: string, body?: unknown): Promise<Answer> {
    const asJson = body !== undefined && !(body instanceof Blob);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(asJson && { 'content-type': 'application/json' }),
      },
      body: asJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Refusal(response.status, await response.json());
    const isJson = response.headers.get('content-type')?.includes('json');
    return isJson ? response.json() : (((await response.text()) || undefined) as Answer);
  }

  return {
    url,
    request,
    /** Any entry of the rules' `endpoints`, for example `call('startRound', round.id)`. */
    call<Name extends EndpointName>(name: Name, id: string, input?: InputOf<Name>) {
      const { method, path } = endpoints[name];
      return request<AnswerOf<Name>>(method, path.replace(':id', id), input);
    },
    createCompetition(fields?: Partial<CompetitionInput>) {
      const defaults = { name: 'Spring Slam', date: '2027-04-17', jurySize: 5, strikeScoring: true };
      return request<Competition>('POST', '/competitions', { ...defaults, ...fields });
    },
    /** The current link of that kind, made if there is none. */
    link(competitionId: string, kind: LinkKind) {
      return request<ShareLink>('POST', `/competitions/${competitionId}/links`, { kind, replaces: '' });
    },
  };
}

/** A new account with nothing in it, and the API as it sees it. */
export async function registerOrganizer(url: string) {
  const account = { email: `${randomUUID()}@example.org`, password: 'three minutes flat' };
  const session = await apiFor(url).request<{ token: string; user: User }>('POST', '/auth/register', {
    ...account,
    displayName: 'Robin Host',
  });
  return { ...account, ...session, ...apiFor(url, session.token) };
}

/** The session of a guest who opened the control link, or of a projector that was given the PIN. */
export async function openLink(organizer: Api, competitionId: string, kind: LinkKind): Promise<LinkSession> {
  const { token, pin } = await organizer.link(competitionId, kind);
  const stranger = apiFor(organizer.url);
  return kind === 'control'
    ? stranger.request('GET', `/links/control/${token}`)
    : stranger.request('POST', `/links/projector/${token}`, { pin });
}
