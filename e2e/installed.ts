// Installs the package outside the checkout, as a user would, and runs a short show on its command.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium, expect } from '@playwright/test';

import { ROOT } from '../scripts/checkout.mjs';
import { registerOrganizer } from './support/api';
import { chromiumOptions } from './support/chromium';
import { admitProjector, LAPTOP, openControlLink, PHONE } from './support/devices';
import { seedShow } from './support/seed';
import { launchServer } from './support/server';

const BUILD_TOOLS = /node_modules\/(@?expo|react|metro|vite|esbuild|typescript|tsx|@babel|@slam)/;

function npm(cwd: string, ...args: string[]): string {
  return execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

function pack(folder: string): string {
  const [{ filename }] = JSON.parse(npm(ROOT, 'pack', '--json', '--pack-destination', folder));
  return join(folder, filename);
}

async function runShortShow(command: string) {
  const server = await launchServer({ command: [command] });
  const browser = await chromium.launch(chromiumOptions());
  try {
    const organizer = await registerOrganizer(server.url);
    const show = await seedShow(organizer, { performers: ['Ada', 'Bruno'] });
    const projector = await browser.newPage(LAPTOP);
    await admitProjector(projector, organizer, show.id);
    const phone = await browser.newPage(PHONE);
    await openControlLink(phone, organizer, show.id);

    await phone.getByRole('button', { name: 'Project Ada' }).click();
    await expect(projector.getByText('Ada')).toBeVisible();
    await show.lock('Ada', [7.5, 8, 8.5, 9, 6]);
    await expect(projector.getByText('24.0')).toBeVisible();

    await server.restart();
    assert.equal((await show.readRound()).standings[0]?.totalTenths, 240);
    await projector.goto(server.url);
    await expect(projector.getByLabel('E-mail').first()).toBeVisible();
  } finally {
    await browser.close();
    await server.close();
  }
}

const folder = await mkdtemp(join(tmpdir(), 'slam-installed-'));
try {
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : pack(folder);
  console.log(`Installing ${source}`);
  await writeFile(join(folder, 'package.json'), '{ "private": true }');
  console.log(npm(folder, 'install', source));
  const { packages } = JSON.parse(await readFile(join(folder, 'package-lock.json'), 'utf8'));
  assert.deepEqual(
    Object.keys(packages).filter((path) => BUILD_TOOLS.test(path)),
    [],
  );
  await runShortShow(join(folder, 'node_modules/.bin/slam-scoring'));
  console.log('The installed slam-scoring command ran a show.');
} finally {
  await rm(folder, { recursive: true, force: true });
}
