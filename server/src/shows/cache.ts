import { sum, type Show } from '@slam/rules';
import { LRUCache } from 'lru-cache';

import type { Tables } from '../db/tables';
import { displayFrom } from './rows';

const CACHE_BYTES = 128 * 1024 * 1024;
const BYTES_PER_RECORD = 600;

function roughBytes({ participants, rounds }: Show): number {
  const records = 1 + participants.length + sum(rounds.map((round) => 1 + round.performances.length));
  const text = sum(participants.map(({ sections }) => sum(sections.map((section) => section.length))));
  return records * BYTES_PER_RECORD + text;
}

/**
 * Settled shows, each valid for as long as the database has its stamp. The display always comes from the
 * database, so a tap costs one row in any show, also after a tap through another process.
 */
export function createShowCache() {
  const cache = new LRUCache<string, { show: Show; dataStamp: string }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ show }) => roughBytes(show),
  });

  return {
    get(row: Tables['displays']): Show | undefined {
      const entry = cache.get(row.competitionId);
      return entry?.dataStamp === row.dataStamp ? { ...entry.show, display: displayFrom(row) } : undefined;
    },
    set(show: Show, dataStamp: string) {
      cache.set(show.competition.id, { show, dataStamp });
    },
  };
}
