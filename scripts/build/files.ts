import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { ROOT } from '../checkout.mjs';

/** Tests, and what tools generate. */
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|test|expo-env\.d\.ts|.*\.test\.tsx?)$/;
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;

export function filesUnder(path: string, skip?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skip));
}

/** By content, because a checkout or a copy changes the times of files that are the same. */
export async function hashSources(sources: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesUnder(join(ROOT, source), NOT_SOURCE))) {
    hash.update(`${relative(ROOT, file)}\0`).update(await readFile(file));
  }
  return hash.digest('hex');
}

/** Writes the `.br` and `.gz` twins that the server sends, so that it compresses nothing during a show. */
export async function precompress(folder: string) {
  const files = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
