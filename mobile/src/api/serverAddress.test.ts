import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseServerAddress } from './serverAddress';

test('an address as typed or pasted becomes its origin', () => {
  for (const typed of ['slam.example.org', ' Slam.Example.org/ ', 'https://slam.example.org/app/sign-in']) {
    assert.equal(parseServerAddress(typed), 'https://slam.example.org');
  }
});

test('plain HTTP is for loopback only', () => {
  assert.equal(parseServerAddress('http://localhost:3000'), 'http://localhost:3000');
  for (const typed of ['http://slam.example.org', 'http://localhost@example.org', 'ftp://localhost']) {
    assert.throws(() => parseServerAddress(typed), /HTTPS/);
  }
});

test('what is no address says what one looks like', () => {
  for (const typed of ['', 'two words']) assert.throws(() => parseServerAddress(typed), /slam\.example\.org/);
});
