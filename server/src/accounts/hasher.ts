import { availableParallelism } from 'node:os';

import type { Piscina } from 'piscina';

import { tooMany } from '../http/refusals';

const IDLE_MS = 10_000;
const LONGEST_QUEUE = 200;

async function startPool(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./hashWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.min(Math.max(availableParallelism() - 1, 1), 4),
    idleTimeout: IDLE_MS,
    execArgv: [],
  });
}

export type Hasher = ReturnType<typeof createHasher>;

/** bcryptjs would stall every broadcast, so it runs in threads that start on demand and end when idle. */
export function createHasher() {
  let starting: Promise<Piscina> | undefined;

  async function run<T>(name: string, task: unknown): Promise<T> {
    const pool = await (starting ??= startPool());
    if (pool.queueSize >= LONGEST_QUEUE) {
      throw tooMany('server_busy', 'The server is busy with other sign-ins.', Date.now() + 5000);
    }
    return pool.run(task, { name }) as Promise<T>;
  }

  return {
    hash: (password: string) => run<string>('hash', password),
    matches: (password: string, passwordHash?: string) => run<boolean>('matches', { password, passwordHash }),
    async close() {
      await (await starting)?.destroy();
    },
  };
}
