import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { tempFolder, testServer } from '../testing/server';

const webRoot = tempFolder();
const APP = '<script>start()</script><script src="/app/entry.js"></script>';
for (const [file, content] of Object.entries({
  'website/index.html': 'website',
  'website/projector.html': 'projector',
  'website/assets/site-1a2b.js': 'plain',
  'website/assets/site-1a2b.js.gz': gzipSync('packed'),
  'app/index.html': APP,
  'app/_expo/static/entry-3c4d.js': 'entry',
  'app/favicon.ico': 'icon',
  'server/cli.js': 'not for the web',
})) {
  mkdirSync(dirname(join(webRoot, file)), { recursive: true });
  writeFileSync(join(webRoot, file), content);
}

const { anyone } = await testServer({ webRoot });

test('each address gets its page, and only files with a hash in their name are cached for good', async () => {
  for (const [path, content, immutable = false] of [
    ['/', 'website'],
    ['/manage', 'website'],
    ['/manage/some-id', 'website'],
    ['/projector/some-token', 'projector'],
    ['/app', APP],
    ['/app/', APP],
    ['/app/control/some-token', APP],
    ['/app/favicon.ico', 'icon'],
    ['/assets/site-1a2b.js', 'packed', true],
    ['/app/_expo/static/entry-3c4d.js', 'entry', true],
  ]) {
    const { bytes, headers } = await anyone.request('GET', path);
    assert.equal(bytes.toString(), content, path);
    assert.match(headers.get('cache-control'), immutable ? /immutable/ : /max-age=0/, path);
  }
});

test('a missing file is not answered with a page, and nothing outside the two folders is served', async () => {
  for (const path of ['/assets/old.js', '/app/_expo/static/old.js', '/nowhere', '/server/cli.js']) {
    assert.equal(await anyone.outcome('GET', path), '404 not_found', path);
  }
  for (const path of ['/app/..%2Fserver%2Fcli.js', '/..%2Fserver%2Fcli.js', '/app/%00.js']) {
    assert.match(await anyone.outcome('GET', path), /^40[034] /, path);
  }
});

test('the content policy allows only the inline script of the build, and no referrer is sent', async () => {
  const { headers } = await anyone.request('GET', '/app/control/some-token');
  const hash = createHash('sha256').update('start()').digest('base64');
  const policy = headers.get('content-security-policy').split(';');
  assert.ok(policy.includes(`script-src 'self' 'sha256-${hash}'`) && policy.includes("default-src 'self'"));
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
});

test('browsers are sent to HTTPS only where there is HTTPS', async () => {
  const hosted = await testServer({ webRoot, publicUrl: 'https://slam.example.org' });
  for (const [client, https] of [
    [anyone, false],
    [hosted.anyone, true],
  ]) {
    const { headers } = await client.request('GET', '/');
    assert.equal(headers.has('strict-transport-security'), https);
    assert.equal(headers.get('content-security-policy').includes('upgrade-insecure-requests'), https);
  }
});

test('without a build the API works, and the pages say what to do', async () => {
  const bare = await testServer({ webRoot: tempFolder() });
  assert.equal(await bare.anyone.outcome('GET', '/health'), '200');
  assert.match((await bare.anyone.request('GET', '/app')).body.message, /npm run build/);
});
