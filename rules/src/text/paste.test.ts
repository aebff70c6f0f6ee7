import assert from 'node:assert/strict';
import { test } from 'node:test';

import { splitNames, splitSections } from './paste';

test('a list gives the same names however it was typed', () => {
  for (const text of [
    'Ada Vale\nZoë\n50 Verses',
    '\uFEFFAda  Vale \r\n\r\n  Zoe\u0308\r\n50 Verses\r\n',
    'Ada Vale, Zoë,50 Verses,',
    'Ada Vale; Zoë; 50 Verses',
    'Ada Vale,\nZoë,\n50 Verses',
    '1. Ada Vale\n2) Zoë\n3\t50 Verses',
    '- Ada Vale\n• Zoë\n"50 Verses"\nADA VALE',
  ]) {
    assert.deepEqual(splitNames(text), ['Ada Vale', 'Zoë', '50 Verses'], JSON.stringify(text));
  }
});

test('a comma inside a line of a longer list belongs to the name', () => {
  assert.deepEqual(splitNames('Tyler, the Poet\nZoë'), ['Tyler, the Poet', 'Zoë']);
});

test('a poem splits at blank lines, whatever its line ends and stray spaces', () => {
  for (const text of ['a, b\nc\n\nd', '\r\n a, b \r\nc\r\n \t\r\n\r\nd\r\n', 'a, b\rc\r\rd']) {
    assert.deepEqual(splitSections(text), ['a, b\nc', 'd'], JSON.stringify(text));
  }
  assert.deepEqual(splitSections(' \n'), []);
});
