import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import type { Storage } from '../db/open';
import { atEnd } from './server';

const NODE = [process.execPath, '--import', 'tsx', fileURLToPath(new URL('../cli.ts', import.meta.url))];

/** `wrapper` is a command that runs the rest of its arguments. */
function start({ dataDir, databaseUrl }: Storage, args: string[], wrapper: string[] = []) {
  const [program = '', ...rest] = [...wrapper, ...NODE, '--data', dataDir, ...args];
  const env = { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: undefined, LISTEN_HOST: undefined };
  return spawn(program, rest, { env, stdio: ['ignore', 'pipe', 'pipe'] });
}

/** Runs the command line to its end. */
export async function runCli(storage: Storage, ...args: string[]) {
  const child = start(storage, args);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { stdout, stderr, exitCode: child.exitCode };
}

/** A server in a process of its own. */
export async function spawnServer(storage: Storage, args: string[] = [], wrapper?: string[]) {
  const child = start(storage, ['--port', '0', ...args], wrapper);
  const stderr = text(child.stderr);
  const exited = once(child, 'exit');
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }
  atEnd(kill);

  const printed = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => chunk.includes('is running at') && resolve(String(chunk)));
    child.once('exit', () => void stderr.then((message) => reject(new Error(message))));
  });
  return {
    url: /http:\/\/[\d.:]+/.exec(printed)?.[0] ?? '',
    printed,
    kill,
    closeLog: () => child.stdout.destroy(),
  };
}
