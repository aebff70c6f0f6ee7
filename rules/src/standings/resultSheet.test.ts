import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Evening } from '../testing/evening';
import { resultSheet } from './resultSheet';

test('the sheet marks one highest and one lowest mark as struck', () => {
  const evening = new Evening('AB').start();
  evening.lock('A', [75, 80, 85, 90, 60]);
  const [scored, unscored] = resultSheet(evening.show)[0].rows;
  assert.deepEqual(
    scored.marks.filter(({ struck }) => struck).map(({ tenths }) => tenths),
    [90, 60],
  );
  assert.deepEqual(unscored.marks, []);
});

test('the sheet names every method that a tie took, and gives overall places once the final is over', () => {
  const evening = Evening.ended({ A: 250, B: 240, C: 240, D: 240 }, 2);
  const column = (field) => resultSheet(evening.show).map(({ rows }) => rows.map((row) => row[field]));
  assert.deepEqual(column('remark'), [['Advances', 'Undecided', 'Undecided', 'Undecided']]);

  evening.resolve({ method: 'xo', votes: evening.votes({ B: 4, C: 4, D: 1 }) });
  evening.resolve({ method: 'manual', order: evening.ids('CB') });
  assert.deepEqual(column('tieMethod'), [['', ...Array(3).fill('X/O vote, then Manual')]]);
  assert.deepEqual(column('overallPlace'), [[null, null, null, null]]);

  evening.followUp().play({ A: 250, C: 260 });
  assert.deepEqual(column('overallPlace'), [
    [null, null, 3, 4],
    [1, 2],
  ]);
});
