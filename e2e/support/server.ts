import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT } from '../../scripts/checkout.mjs';

type Command = [program: string, ...args: string[]];
type Options = { command?: Command; env?: NodeJS.ProcessEnv };

export type TestServer = Awaited<ReturnType<typeof launchServer>>;

const BUILT: Command = [process.execPath, join(ROOT, 'dist/server/cli.js')];

function printedAddress(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout?.on('data', function read(chunk) {
      output += chunk;
      const address = /http:\/\/[\w.-]+:\d+/.exec(output);
      if (!address) return;
      child.stdout?.off('data', read).resume();
      resolve(address[0]);
    });
    child.once('error', reject);
    child.once('exit', () => reject(new Error(`The server ended before it was ready.\n${output}`)));
  });
}

/** The built server in a process of its own, on a free port and an empty data folder. */
export async function launchServer({ command: [program, ...args] = BUILT, env }: Options = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'slam-test-'));
  const launch = (port: string) =>
    spawn(program, [...args, '--port', port, '--data', dataDir], {
      // A developer's own database is never touched.
      env: { ...process.env, DATABASE_URL: undefined, PUBLIC_URL: undefined, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
  let child = launch('0');
  const url = await printedAddress(child);

  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (child.kill(signal)) await once(child, 'exit');
  }

  return {
    url,
    dataDir,
    pid: () => child.pid,
    kill,
    /** Kills the server if it runs, and starts it on the same port and data. */
    async restart() {
      await kill();
      child = launch(new URL(url).port);
      await printedAddress(child);
    },
    async close() {
      await kill();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
