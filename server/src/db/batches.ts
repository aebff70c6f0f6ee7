import type { Insertable } from 'kysely';

import type { Db, Tables } from './tables';

/** Keeps a statement well under SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

export function inBatches<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

export async function insertAll<Table extends keyof Tables>(
  trx: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for (const batch of inBatches(rows)) await trx.insertInto(table).values(batch).execute();
}
