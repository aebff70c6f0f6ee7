import assert from 'node:assert/strict';
import { test } from 'node:test';

import { poemColumns } from './poemColumns';

const poemOf = (lineCount, line) => Array(lineCount).fill(line).join('\n');

test('a sonnet stays in one piece', () => {
  assert.equal(poemColumns(poemOf(14, 'short'), 16 / 9).length, 1);
});

test('many short lines go to columns and lose nothing', () => {
  const poem = poemOf(20, 'a short line\n');
  const columns = poemColumns(poem, 16 / 9);
  assert.equal(columns.length, 3);
  assert.equal(columns.join(''), poem);
});

test('long lines stay in one column, where they are larger', () => {
  assert.equal(poemColumns(poemOf(16, 'word '.repeat(20)), 4 / 3).length, 1);
});
