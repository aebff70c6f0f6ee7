import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServer, type ServerOptions } from '../index';
import { banner } from './banner';
import type { Demo } from './demo';

/** Runs until a signal stops it. */
export async function serve(options: ServerOptions, demo?: Demo): Promise<void> {
  // A log file on a full disk must not end the show, and there is nowhere left to report it.
  process.stdout.on('error', () => {});
  const server = await startServer({ ...options, logStream: process.stdout });
  let stopping: Promise<void> | undefined;
  // Under npm, Ctrl+C arrives twice: from the terminal, and passed on.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => (stopping ??= server.close()));
  console.log(banner(server, options, demo, process.stdout.isTTY));
}

/** In a temporary folder, whatever the settings name. */
export async function serveDemo(options: ServerOptions): Promise<void> {
  const storage = { dataDir: mkdtempSync(join(tmpdir(), 'slam-demo-')), databaseUrl: undefined };
  process.once('exit', () => rmSync(storage.dataDir, { recursive: true, force: true }));
  const { seedDemo } = await import('./demo');
  await serve({ ...options, ...storage }, await seedDemo(storage));
}
