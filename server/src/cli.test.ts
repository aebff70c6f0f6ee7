import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { runCommand } from './cli/commands';
import { readSettings } from './cli/settings';
import { runCli, spawnServer } from './testing/command';
import { enter, signIn, signUp } from './testing/seed';
import { newStorage, tempFolder, testServer } from './testing/server';

test('a busy port and an unwritable folder each get one line and a failing exit', async () => {
  const { port } = new URL((await testServer()).url);
  const file = join(tempFolder(), 'file');
  writeFileSync(file, '');
  const [busy, unwritable] = await Promise.all([
    runCli(await newStorage(), '--port', port),
    runCli({ dataDir: join(file, 'data') }, '--port', '0'),
  ]);
  assert.deepEqual(busy, {
    stdout: '',
    stderr: `Port ${port} is in use. Choose another with --port.\n`,
    exitCode: 1,
  });
  assert.match(unwritable.stderr, /^Cannot write to the data folder .* Choose another with --data\.\n$/);
  assert.equal(unwritable.exitCode, 1);
});

test('the demo prints a sign-in and links that work, leaves the real data alone, and stops on a signal', async () => {
  const dataDir = tempFolder();
  const { url, printed, kill } = await spawnServer({ dataDir }, ['--demo']);
  const shown = (label) => new RegExp(`^ +${label} +(\\S+)$`, 'm').exec(printed)[1];
  const organizer = await signIn(url, shown('E-mail'), shown('Password'));
  const [{ id }] = await organizer.ok('GET', '/competitions');
  const guest = await enter(url, { kind: 'control', token: shown('Live control').slice(-32) });
  assert.equal((await guest.call('getShow', id)).rounds[0].status, 'running');
  await enter(url, { kind: 'projector', token: shown('Projector').slice(-32), pin: shown('PIN') });
  assert.equal(await kill('SIGINT'), 0);
  assert.deepEqual(readdirSync(dataDir), []);
});

test('a password reset works beside the running server, and ends the sessions of the account', async () => {
  const { url, storage } = await testServer();
  const organizer = await signUp(url);
  const printed = await runCommand(storage, ['reset-password', organizer.user.email.toUpperCase()]);
  assert.equal(await organizer.outcome('GET', '/account'), '401 unauthorized');
  await signIn(url, organizer.user.email, printed.split(' ').at(-1));
  await assert.rejects(runCommand(storage, ['reset-password', 'no@example.org']), /no account for no@/);
  await assert.rejects(
    runCommand({ dataDir: tempFolder() }, ['reset-password', 'no@example.org']),
    /no database/,
  );
});

test('an account can be added while sign-up is closed', async () => {
  const { url, storage } = await testServer({
    signupOpen: readSettings(['--close-signup'], {}).options.signupOpen,
  });
  await assert.rejects(signUp(url), /signup_closed/);
  const printed = await runCommand(storage, ['add-account', 'mira@example.org', 'Mira']);
  await signIn(url, 'mira@example.org', printed.split(' ').at(-1));
});

test('a slip in a flag, a setting or a command is named', () => {
  assert.throws(() => readSettings(['--prot', '80'], {}), /Unknown option '--prot'/);
  assert.throws(() => readSettings(['--port', '70000'], {}), /0 to 65535, not "70000"/);
  assert.throws(() => readSettings([], { TRUST_PROXY: 'true' }), /TRUST_PROXY lists addresses/);
  assert.throws(() => readSettings([], { LOG_LEVEL: 'loud' }), /LOG_LEVEL is one of/);
  assert.throws(() => runCommand({}, ['bakup']), /no command "bakup"/);
  assert.throws(() => runCommand({}, ['backup']), /backup FILE/);
});
