import { LRUCache } from 'lru-cache';

import { tooMany } from './refusals';

type Rate = { requests: number; seconds: number; of: string };

/** A whole venue shares one address, and a controller may send 50 commands a second. */
export const RATES = {
  session: { requests: 3000, seconds: 5, of: 'session' },
  signIn: { requests: 120, seconds: 60, of: 'address' },
  link: { requests: 1200, seconds: 60, of: 'address' },
} satisfies Record<string, Rate>;

/** Counts a request under a key, and refuses it past the rate. */
export function createRateLimit({ requests, seconds, of }: Rate) {
  const windows = new LRUCache<string, { count: number; endsAt: number }>({ max: 10_000 });

  return function count(key: string): void {
    let window = windows.get(key);
    if (!window || window.endsAt <= Date.now()) {
      window = { count: 0, endsAt: Date.now() + seconds * 1000 };
      windows.set(key, window);
    }
    if (++window.count > requests) {
      const reason = `More than ${requests} requests in ${seconds} seconds from one ${of}.`;
      throw tooMany('too_many_requests', reason, window.endsAt);
    }
  };
}
