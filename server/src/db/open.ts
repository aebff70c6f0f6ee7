import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { errorCode, errorMessage, SetupError } from '../errors';
import type { Database } from './database';
import { openSqlite } from './sqlite';

export type Storage = {
  /** The folder of the embedded database. */
  dataDir: string;
  /** Selects PostgreSQL instead. */
  databaseUrl?: string;
};

export const DATABASE_FILE = 'slam.sqlite';

async function prepareFolder(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new SetupError(
      `Cannot write to the data folder ${dataDir} (${errorCode(error)}). Choose another with --data.`,
    );
  }
}

export async function openDatabase(
  { dataDir, databaseUrl }: Storage,
  onLost: (error: unknown) => void = (error) => console.error(errorMessage(error)),
): Promise<Database> {
  const file = join(dataDir, DATABASE_FILE);
  try {
    if (databaseUrl) return await (await import('./postgres')).openPostgres(databaseUrl, onLost);
    await prepareFolder(dataDir);
    return await openSqlite(file);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const name = databaseUrl ? 'the database at DATABASE_URL' : file;
    throw new SetupError(`Cannot open ${name}: ${errorMessage(error)}`, { cause: error });
  }
}

/** For commands that would otherwise work on a new, empty database after a slip in `--data`. */
export async function openExisting(storage: Storage): Promise<Database> {
  if (storage.databaseUrl || existsSync(join(storage.dataDir, DATABASE_FILE))) return openDatabase(storage);
  throw new SetupError(`There is no database in ${storage.dataDir}. Name the server's folder with --data.`);
}

export async function closeAfter<T>(opening: Promise<Database>, use: (database: Database) => Promise<T>) {
  const database = await opening;
  try {
    return await use(database);
  } finally {
    await database.close();
  }
}
