import { Migrator, sql, type Migration } from 'kysely';

import { errorMessage, SetupError } from '../errors';
import { format1 } from './format1';
import type { Db } from './tables';

function script(statements: string): Migration {
  return {
    async up(db) {
      for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
    },
  };
}

/** Brings a database to the current format in one transaction, and leaves one in a newer format untouched. */
export async function migrate(db: Db, bytesType: 'blob' | 'bytea'): Promise<void> {
  const migrations = { '0001': script(format1(bytesType)) };
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    migrationTableName: 'formats',
    migrationLockTableName: 'formatsLock',
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const unknownFormat = /previously executed migration (\d+) is missing/.exec(errorMessage(error))?.[1];
  if (!unknownFormat) throw error;
  throw new SetupError(
    `The database has format ${Number(unknownFormat)}, from a newer version. Update slam-scoring to open it.`,
  );
}
