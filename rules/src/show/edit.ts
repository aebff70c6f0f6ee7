import { dequal } from 'dequal/lite';

import type { Performance, Round, Show } from '../records';
import { getPerformance, getRound } from './lookup';

/**
 * A copy with the changes, or the same object if they change nothing. Every rule edits through this,
 * so what kept its identity needs no write, no broadcast and no redraw.
 */
export function amend<T extends object>(record: T, changes: Partial<T>): T {
  const changed = Object.entries(changes).filter(
    ([key, value]) => value !== undefined && !dequal(record[key as keyof T], value),
  );
  return changed.length === 0 ? record : { ...record, ...Object.fromEntries(changed) };
}

export function amendIn<T extends { id: string }>(list: T[], id: string, changes: Partial<T>): T[] {
  return list.map((item) => (item.id === id ? amend(item, changes) : item));
}

export function amendRound(show: Show, id: string, changes: Partial<Round>): Show {
  return amend(show, { rounds: amendIn(show.rounds, id, changes) });
}

export function amendPerformance(show: Show, id: string, changes: Partial<Performance>): Show {
  const round = getRound(show, getPerformance(show, id).roundId);
  return amendRound(show, round.id, { performances: amendIn(round.performances, id, changes) });
}

export function sameMembers(a: readonly string[], b: readonly string[]): boolean {
  const members = new Set(a);
  return a.length === b.length && b.every((id) => members.has(id));
}

/** Items with one key, in order of first appearance. */
export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Items with one score, highest score first. */
export function tiersBy<T>(items: readonly T[], scoreOf: (item: T) => number): T[][] {
  return [...groupBy(items, scoreOf)].sort(([a], [b]) => b - a).map(([, tier]) => tier);
}
