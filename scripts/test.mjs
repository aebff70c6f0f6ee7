import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, runOrExit, setUp } from './checkout.mjs';

/**
 * The `.test.ts` files in a folder of the checkout. Node 20's runner expands no patterns itself.
 * @param {string} folder
 * @returns {string[]}
 */
function nodeTests(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    if (/^(\..*|node_modules|dist|ios|android)$/.test(entry.name)) return [];
    if (entry.isDirectory()) return nodeTests(path);
    return path.endsWith('.test.ts') ? [path] : [];
  });
}

/** @type {Record<string, () => void>} */
const LAYERS = {
  node: () =>
    runOrExit(process.execPath, ['--import', 'tsx', '--test', '--test-reporter=spec', ...nodeTests('.')]),
  screens: () => runOrExit('npm', ['test', '--workspace', 'mobile']),
  browser: () => runOrExit(process.execPath, ['node_modules/@playwright/test/cli.js', 'test']),
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(LAYERS);
const unknown = wanted.find((name) => !Object.hasOwn(LAYERS, name));
if (unknown) {
  console.error(`No test layer is called ${unknown}. Choose from ${Object.keys(LAYERS).join(', ')}.`);
  process.exit(1);
}

setUp();
for (const name of wanted) {
  console.log(`\nRunning the ${name} tests`);
  LAYERS[name]?.();
}
