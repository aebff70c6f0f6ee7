import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIMITS } from '@slam/rules';

import { clientOf } from '../testing/client';
import { PNG, runningShow, signUp, tiedShow, viaLink, votesFor } from '../testing/seed';
import { testServer } from '../testing/server';
import { join } from '../testing/socket';

const server = await testServer();
const organizer = await signUp(server.url);

const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
const WEBP = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64');

test('a logo is served as what its bytes are, reaches the projector, and replaces the one before', async () => {
  const { id } = await runningShow(organizer);
  const projector = await join(await viaLink(organizer, id, 'projector'), id);
  const mislabelling = clientOf(server.url, organizer.token, { 'content-type': 'application/json' });
  const paths = [];
  for (const [type, picture] of [
    ['image/png', PNG],
    ['image/jpeg', JPEG],
    ['image/webp', WEBP],
  ]) {
    const { logoId } = await mislabelling.ok('PUT', `/competitions/${id}/logo`, picture);
    await projector.received('display:state', ({ frame }) => frame.logoId === logoId);
    paths.push(`/logos/${logoId}`);
    const { headers, bytes } = await server.anyone.request('GET', paths.at(-1));
    assert.deepEqual([headers.get('content-type'), bytes], [type, picture]);
    assert.match(headers.get('cache-control'), /immutable/);
  }
  assert.equal((await organizer.ok('DELETE', `/competitions/${id}/logo`)).logoId, null);
  for (const path of paths) assert.equal(await server.anyone.outcome('GET', path), '404 not_found');
});

test('anything but a PNG, JPEG or WebP of up to 2 MB is refused, and the logo stays', async () => {
  const { id } = await runningShow(organizer);
  const upload = (bytes) => organizer.request('PUT', `/competitions/${id}/logo`, bytes);
  const { body } = await upload(Buffer.concat([PNG], LIMITS.logoBytes));
  for (const other of ['<svg xmlns="http://www.w3.org/2000/svg"/>', 'GIF89a\x01\0\x01\0', 'PK\x03\x04', '']) {
    assert.match((await upload(Buffer.from(other))).body.fields.logo, /PNG, JPEG or WebP/);
  }
  assert.equal((await upload(PNG.subarray(0, 9))).status, 422);
  assert.match((await upload(Buffer.concat([PNG], LIMITS.logoBytes + 1))).body.message, /2 MB/);
  assert.equal((await organizer.call('getShow', id)).competition.logoId, body.logoId);
});

test('the CSV has every mark, strike, deduction, total, place and tie method, and names stay text', async () => {
  const { id, tieId, participantIds, performanceIds } = await tiedShow(organizer);
  const [best, ...tied] = performanceIds;
  await organizer.call('updateCompetition', id, { name: 'Nuit "詩" 1/2' });
  for (const [index, stageName] of ['=1+1', 'Zoë "Z", the poet', 'a;=2'].entries()) {
    await organizer.call('updateParticipant', participantIds[index], { stageName });
  }
  await organizer.call('lockScore', best, {
    marksTenths: [95, 90, 85, 100, 70],
    deductionTenths: 5,
    baseVersion: 1,
  });
  await organizer.call('resolveTie', tieId, { method: 'xo', votes: votesFor(tied[0], tied) });

  const { headers, bytes } = await organizer.request('GET', `/competitions/${id}/results.csv`);
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(
    decodeURIComponent(headers.get('content-disposition')),
    /^attachment.*Nuit "詩" 1-2 2027-03-20\.csv/,
  );
  assert.deepEqual(bytes.toString().split('\r\n'), [
    '\ufeffRound,Group,Place,Performer,Juror 1,Juror 2,Juror 3,Juror 4,Juror 5,Struck high,Struck low,Deduction,Round total,Carried,Total,Tie method,Result,Overall place',
    "Heat,,1,'=1+1,9.5,9.0,8.5,10.0,7.0,10.0,7.0,0.5,26.5,,26.5,,Advances,",
    'Heat,,2,"Zoë ""Z"", the poet",0.0,8.0,8.0,8.0,10.0,10.0,0.0,0.0,24.0,,24.0,X/O vote,Advances,',
    'Heat,,3,"a;=2",0.0,8.0,8.0,8.0,10.0,10.0,0.0,0.0,24.0,,24.0,X/O vote,Out,',
    'Heat,,3,Di,0.0,8.0,8.0,8.0,10.0,10.0,0.0,0.0,24.0,,24.0,X/O vote,Out,',
    '',
  ]);
});
