import { found } from '@slam/rules';

import type { Db, Tables } from '../db/tables';

/**
 * The first statement of every write to a show. It makes the other writers wait on both databases
 * (SQLite has no `for update`), and returns the display's row as it was.
 */
export async function lockShow(
  trx: Db,
  competitionId: string,
  revisionStep = 0,
): Promise<Tables['displays']> {
  const updated = await trx
    .updateTable('displays')
    .set((column) => ({ revision: column('revision', '+', revisionStep) }))
    .where('competitionId', '=', competitionId)
    .returningAll()
    .executeTakeFirst();
  const row = found(updated, 'competition');
  return { ...row, revision: row.revision - revisionStep };
}
