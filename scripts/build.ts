import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { hashSources } from './build/files';
import { PARTS, type Part } from './build/parts';
import { ROOT } from './checkout.mjs';

const DIST = join(ROOT, 'dist');

async function buildIfStale({ name, label, sources, build }: Part) {
  const folder = join(DIST, name);
  const stamp = `${folder}.hash`;
  const hash = await hashSources(sources);
  if (existsSync(folder) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === hash) return;

  // Progress goes to stderr, because `npm pack` runs this and its own output is read by programs.
  console.error(`Building ${label}…`);
  const startedAt = performance.now();
  // Built aside, so that a failed build leaves the last good one in place.
  const workspace = await mkdtemp(join(DIST, '.building-'));
  try {
    await build(join(workspace, name));
    await rm(folder, { recursive: true, force: true });
    await rename(join(workspace, name), folder);
    await writeFile(stamp, hash);
  } finally {
    await rm(workspace, { recursive: true, force: true });
  }
  console.error(`  done in ${((performance.now() - startedAt) / 1000).toFixed(1)} s`);
}

function partNamed(wanted: string): Part {
  const part = PARTS.find(({ name }) => name === wanted);
  if (!part)
    throw new Error(`No part is called ${wanted}. Choose from ${PARTS.map(({ name }) => name).join(', ')}.`);
  return part;
}

try {
  const wanted = process.argv.slice(2).map(partNamed);
  await mkdir(DIST, { recursive: true });
  for (const part of wanted.length > 0 ? wanted : PARTS) await buildIfStale(part);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
