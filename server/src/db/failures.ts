import { errorCode, errorMessage } from '../errors';

export function isDuplicate(error: unknown): boolean {
  return /^(SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE)|23505)$/.test(errorCode(error));
}

/** The row that a new one belongs to was deleted at the same moment. */
export function isOrphan(error: unknown): boolean {
  return /^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)$/.test(errorCode(error));
}

/** SQLite reports a quota or a limit on file size as a failed write, not as a full disk. */
export function isDiskFull(error: unknown): boolean {
  return /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/.test(errorCode(error));
}

/** Worth another try: the database is busy, restarting or out of reach. pg gives some of these no code. */
export function isUnavailable(error: unknown): boolean {
  return (
    /^(SQLITE_BUSY.*|(08|40|53|55|57).{3}|25P03|ECONN.*|EPIPE|ETIMEDOUT|E.*UNREACH)$/.test(
      errorCode(error),
    ) || /Connection terminated|not queryable|timeout/.test(errorMessage(error))
  );
}
