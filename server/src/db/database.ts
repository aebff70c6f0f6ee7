import type { Db } from './tables';

/** One competition, or all those of an account. */
export type Scope = { competitionId: string } | { ownerId: string };

/** What one server process tells the others that share its database. */
export type Notice =
  | { kind: 'changed'; competitionId: string; revision: number }
  /** Sessions or competitions may be gone. */
  | { kind: 'revoked'; scope: Scope }
  /** The sender has forgotten all projector counts, and asks for them. */
  | { kind: 'hello'; from: string }
  | { kind: 'alive'; from: string }
  | { kind: 'projectors'; from: string; competitionId: string; count: number };

export type NoticeHandlers = {
  onNotice(notice: Notice): void;
  /** Notices may have been missed until now. */
  onConnected(): void;
  onLost(error: unknown): void;
};

export type Listener = {
  connected(): boolean;
  /** Reaches all processes, this one included, in the order sent. Dropped while the connection is lost. */
  send(notice: Notice): void;
  close(): Promise<void>;
};

export type Job<T> = (trx: Db) => Promise<T>;

export type Database = {
  /** For single reads. Inside a job use only its `trx`: SQLite has one connection, and would wait for ever. */
  db: Db;
  /** Resolves once the job's changes are on disk. If it throws, none are kept. */
  write<T>(job: Job<T>): Promise<T>;
  /** All reads of the job see the same moment. */
  snapshot<T>(job: Job<T>): Promise<T>;
  /** Only where several processes can share the database. */
  peers?: {
    /** Delivered if and when `trx` commits. */
    notify(trx: Db, notice: Notice): Promise<void>;
    listen(handlers: NoticeHandlers): Promise<Listener>;
  };
  close(): Promise<void>;
};
