import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import type { FastifyInstance } from 'fastify';

import { createHasher } from './accounts/hasher';
import { createPasswordCheck } from './accounts/passwordCheck';
import { deleteExpired } from './accounts/sessions';
import { openDatabase, type Storage } from './db/open';
import { errorCode, errorMessage, SetupError } from './errors';
import { createApp, type HttpOptions } from './http/app';
import { createGuards } from './http/guards';
import { startHub } from './live/hub';
import { addSocketRoute } from './live/socketRoute';
import { lanAddress, listenHost, publicOrigin, type NetworkOptions } from './network';
import { addPages, builtPages } from './pages/pages';
import { addSecurityHeaders } from './pages/security';
import { apiRoutes } from './routes';
import type { Services } from './services';
import { createShowStore } from './shows/store';

export type ServerOptions = Storage &
  NetworkOptions &
  HttpOptions & {
    /** The folder that holds the built `app` and `website`. */
    webRoot?: string;
    signupOpen?: boolean;
  };

export type Server = {
  url: string;
  /** With `lan`, where phones reach the server, if this machine is on a network. */
  lanUrl: string | undefined;
  /** Lets requests under way finish, and tells sockets to come back. */
  close(): Promise<void>;
};

/** The same folder from server/src and from dist/server. */
const BUILT = fileURLToPath(new URL('../../dist', import.meta.url));
const TIDY_EVERY_MS = 60 * 60_000;
const STOP_WITHIN_MS = 2000;

const addressOf = (app: FastifyInstance) => app.server.address() as AddressInfo;

function lanUrl(options: NetworkOptions, port: number | undefined): string | undefined {
  const address = options.lan && lanAddress(options);
  return address ? `http://${address}:${port}` : undefined;
}

/** Whatever is started here ends with `app`. */
async function startServices(app: FastifyInstance, options: ServerOptions): Promise<Services> {
  const database = await openDatabase(options, (error) => app.log.warn(error));
  const hasher = createHasher();
  const tidy = () => database.write(deleteExpired).catch((error: unknown) => app.log.error(error));
  const tidying = setInterval(tidy, TIDY_EVERY_MS);
  app.addHook('onClose', async () => {
    clearInterval(tidying);
    await hasher.close();
    await database.close();
  });

  const shows = createShowStore(database);
  const live = await startHub(database, shows, app.log);
  app.addHook('preClose', live.close);
  return {
    database,
    shows,
    live,
    hasher,
    guards: createGuards(database),
    checkPassword: createPasswordCheck(database, hasher),
    signupOpen: options.signupOpen ?? true,
    originOf: ({ protocol, host, socket }) =>
      publicOrigin(options) ?? lanUrl(options, socket.localPort) ?? `${protocol}://${host}`,
  };
}

async function listen(app: FastifyInstance, host: string, port: number): Promise<void> {
  await app.ready();
  try {
    await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    const reason =
      errorCode(error) === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${errorMessage(error)})`;
    throw new SetupError(`Port ${port} ${reason}. Choose another with --port.`);
  }
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const { webRoot = BUILT } = options;
  const host = listenHost(options);
  const https = publicOrigin(options)?.startsWith('https:') ?? false;
  const app = createApp(options);
  try {
    const services = await startServices(app, options);
    await addSecurityHeaders(app, builtPages(webRoot), https);
    await addSocketRoute(app, services);
    for (const route of apiRoutes(services)) route.addTo(app);
    await addPages(app, webRoot);
    await listen(app, host, options.port);
  } catch (error) {
    await app.close();
    throw error;
  }

  const { port } = addressOf(app);
  return {
    url: app.listeningOrigin.replace('0.0.0.0', '127.0.0.1'),
    lanUrl: lanUrl(options, port),
    async close() {
      const impatience = setTimeout(() => app.server.closeAllConnections(), STOP_WITHIN_MS);
      await app.close();
      clearTimeout(impatience);
    },
  };
}
