// Generates both native projects in a scratch folder and fails if either would ask the user for a permission.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Android grants these at install time, without a question. */
const SILENT = ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'VIBRATE'];

const app = join(import.meta.dirname, '..');
const expo = dirname(createRequire(import.meta.url).resolve('expo/package.json'));
const modules = dirname(expo);
const project = mkdtempSync(join(tmpdir(), 'slam-prebuild-'));
const read = (...path) => readFileSync(join(...path), 'utf8');

function runExpo(program, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [join(expo, 'bin', program), ...args], {
    cwd: project,
    env,
    encoding: 'utf8',
  });
}

function permissionsIn(manifest) {
  return [
    ...manifest.matchAll(/<uses-permission[^>]*?android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g),
  ].map(([tag, name]) => ({ name, removed: tag.includes('tools:node="remove"') }));
}

/** Gradle merges these into the app's manifest, which is where unwanted permissions come from. */
function libraryManifests() {
  const { dependencies } = JSON.parse(
    runExpo('autolinking', 'react-native-config', '--platform', 'android', '--json'),
  );
  const { modules: expoModules } = JSON.parse(
    runExpo('autolinking', 'resolve', '--platform', 'android', '--json'),
  );
  return [
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
  ]
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => read(file));
}

try {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(join(app, name), join(project, name), { recursive: true });
  symlinkSync(modules, join(project, 'node_modules'), 'junction');
  runExpo('cli', 'prebuild', '--no-install');

  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  const permissions = [manifest, ...libraryManifests()].flatMap(permissionsIn);
  const removed = permissions.filter(({ removed }) => removed).map(({ name }) => name);
  const kept = [...new Set(permissions.map(({ name }) => name))].filter((name) => !removed.includes(name));
  assert.ok(kept.includes('INTERNET'), 'The Android app cannot reach the network');
  assert.deepEqual(
    kept.filter((name) => !SILENT.includes(name)),
    [],
    'Android would ask for a permission',
  );
  assert.match(manifest, /android:scheme="slamscoring"/, 'Android would not open control links');

  const plist = read(project, 'ios/SlamScoring/Info.plist');
  assert.deepEqual(plist.match(/\w+UsageDescription/g) ?? [], [], 'iOS would ask for a permission');
  assert.match(plist, /<string>slamscoring<\/string>/, 'iOS would not open control links');

  console.log(`The app asks for no permission. Android grants ${kept.join(', ')} without a question.`);
} finally {
  rmSync(project, { recursive: true, force: true });
}
