import type { FastifyRequest } from 'fastify';

import type { Hasher } from './accounts/hasher';
import type { PasswordCheck } from './accounts/passwordCheck';
import type { Database } from './db/database';
import type { Guards } from './http/guards';
import type { Hub } from './live/hub';
import type { ShowStore } from './shows/store';

/** All that routes work with. Each server has its own. */
export type Services = {
  database: Database;
  shows: ShowStore;
  live: Hub;
  guards: Guards;
  hasher: Hasher;
  checkPassword: PasswordCheck;
  signupOpen: boolean;
  /** The address that links carry. */
  originOf: (request: FastifyRequest) => string;
};
