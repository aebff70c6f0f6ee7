import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

import type { Storage } from '../db/open';
import { startServer, type ServerOptions } from '../index';
import { clientOf } from './client';

const cleanUps: (() => unknown)[] = [];

/** Runs when the tests of the file are over, latest first. */
export function atEnd(cleanUp: () => unknown): void {
  cleanUps.unshift(cleanUp);
}

after(async () => {
  for (const cleanUp of cleanUps) await cleanUp();
});

export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'slam-test-'));
  atEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs a statement in the PostgreSQL database that TEST_DATABASE_URL names. */
export async function administer(statement: string, values?: unknown[]): Promise<void> {
  const { Client } = await import('pg');
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** An empty database: a new one in PostgreSQL if TEST_DATABASE_URL is set, otherwise SQLite. */
export async function newStorage(): Promise<Storage> {
  const dataDir = tempFolder();
  if (!process.env.TEST_DATABASE_URL) return { dataDir };
  const name = `slam_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  atEnd(() => administer(`drop database ${name} with (force)`));
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { dataDir, databaseUrl: url.href };
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;

export async function testServer(options: Partial<ServerOptions> & { storage?: Storage } = {}) {
  const storage = options.storage ?? (await newStorage());
  const logs: string[] = [];
  const logStream = { write: (line: string) => void logs.push(line) };
  const server = await startServer({ port: 0, logStream, ...storage, ...options });
  atEnd(server.close);
  return { ...server, storage, logs, anyone: clientOf(server.url) };
}
