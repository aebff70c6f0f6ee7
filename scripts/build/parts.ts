import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ROOT } from '../checkout.mjs';
import { precompress } from './files';

export type Part = {
  /** Its folder in dist/. */
  name: string;
  label: string;
  sources: string[];
  build: (folder: string) => Promise<void>;
};

const SHARED = ['package-lock.json', 'scripts/build', 'rules'];

async function buildServer(outdir: string) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: './server/src/cli', hashWorker: './server/src/accounts/hashWorker' },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package's own dependencies load files beside themselves. All the rest is bundled, which starts faster.
    external: Object.keys(dependencies),
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

async function buildWebsite(outDir: string) {
  const { build } = await import('vite');
  await build({ root: join(ROOT, 'website'), build: { outDir, emptyOutDir: true }, logLevel: 'warn' });
  await precompress(outDir);
}

async function buildApp(folder: string) {
  const cwd = join(ROOT, 'mobile');
  const expo = createRequire(join(cwd, 'package.json')).resolve('expo/bin/cli');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = [expo, 'export', '--platform', 'web', '--output-dir', folder];
  await promisify(execFile)(process.execPath, args, { cwd, env });
  await precompress(folder);
}

export const PARTS: Part[] = [
  { name: 'server', label: 'the server', sources: [...SHARED, 'server'], build: buildServer },
  { name: 'website', label: 'the website', sources: [...SHARED, 'channel', 'website'], build: buildWebsite },
  {
    name: 'app',
    label: 'the phone app, which can take a minute',
    sources: [...SHARED, 'channel', 'mobile'],
    build: buildApp,
  },
];
