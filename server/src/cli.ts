#!/usr/bin/env node
import { readSettings } from './cli/settings';
import { SetupError } from './errors';
import { startServer } from './index';

try {
  const server = await startServer(readSettings(process.argv.slice(2), process.env).options);
  console.log(`Slam Scoring is at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
