import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import { endpoints, forbidden, found, Refusal } from '@slam/rules';

import { ACCOUNT, GUEST_TOKEN, roleOf, SERVER_URL } from './account';

const unauthorized = (code, message) => new Refusal(401, { code, message });

export function createLinks() {
  let links = [];
  const replace = (competitionId, kind) => {
    const token = randomBytes(16).toString('hex');
    const url = `${SERVER_URL}/${kind === 'control' ? 'app/control' : 'projector'}/${token}`;
    const pin = kind === 'projector' ? String(randomInt(1000, 10_000)) : undefined;
    links = links.filter((link) => link.competitionId !== competitionId || link.kind !== kind);
    links.push({ id: randomUUID(), competitionId, kind, token, pin, url });
    return links.at(-1);
  };
  const of = (id, kind) =>
    links.find((link) => link.competitionId === id && link.kind === kind) ?? replace(id, kind);
  return {
    replace,
    of,
    withToken: (token) =>
      found(
        links.find((link) => link.token === token),
        'link',
      ),
  };
}

/** A `fetch` that answers the REST calls from the repository. */
export function createRest(repository, links, network) {
  const open = {
    'GET /health': () => ({}),
    'POST /auth/login': (_, { email, password }) => {
      if (email !== ACCOUNT.email || password !== ACCOUNT.password)
        throw unauthorized('wrong_credentials', 'Wrong credentials.');
      return { token: ACCOUNT.token, user: ACCOUNT.user };
    },
    'GET /links/control/:id': (token) => ({
      token: GUEST_TOKEN,
      competitionId: links.withToken(token).competitionId,
    }),
  };
  const organizerOnly = {
    'POST /auth/logout': () => undefined,
    'GET /competitions': () => repository.competitions(),
    'POST /competitions': (_, input) => repository.create(input),
    'DELETE /competitions/:id': (id) => repository.remove(id),
    'GET /competitions/:id/links': (id) => [links.of(id, 'projector'), links.of(id, 'control')],
    'POST /competitions/:id/links': (id, { kind }) => links.replace(id, kind),
  };

  function answer(route, id, input, role) {
    if (route in open) return open[route](id, input);
    if (!role) throw unauthorized('unauthorized', 'Sign in again.');
    if (route in organizerOnly) {
      if (role !== 'organizer') throw forbidden('Only the organizer can do this.');
      return organizerOnly[route](id, input);
    }
    const [name] = found(
      Object.entries(endpoints).find(([, { method, path }]) => `${method} ${path}` === route),
      'route',
    );
    return repository.call(name, id, input, role);
  }

  return async function fetch(url, { method = 'GET', headers, body } = {}) {
    const authorization = new Headers(headers).get('authorization');
    network.requests.push({ method, url, authorization });
    if (!network.online || !url.startsWith(SERVER_URL)) throw new TypeError('Network request failed');
    const { pathname } = new URL(url);
    const id = pathname.match(/[\w-]{32,}/)?.[0];
    try {
      const result = answer(
        `${method} ${pathname.replace(id, ':id')}`,
        id,
        body ? JSON.parse(body) : {},
        roleOf(authorization),
      );
      return respond(result === undefined ? 204 : 200, result);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return respond(error.status, error.body);
    }
  };
}

/** A real `Response` reads its body through streams, which stall under fake timers. */
function respond(status, value) {
  const text = JSON.stringify(value) ?? '';
  return {
    status,
    ok: status < 400,
    headers: new Headers(),
    text: async () => text,
    json: async () => JSON.parse(text),
  };
}
