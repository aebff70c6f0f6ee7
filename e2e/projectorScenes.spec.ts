import { followUpPrefill } from '@slam/rules';

import { BOSTON } from '../rules/src/testing/sheets';
import { expect, expectAccessible, projectorView, test as base } from './support';

const test = base.extend({
  /** Seeds a show and opens its projector. */
  stage: ({ seed, organizer, openProjector }, use) =>
    use(async (plan) => {
      const show = await seed(plan);
      const page = await openProjector(show.id);
      const project = (patch) => organizer.call('setDisplay', show.id, { patch });
      return { show, page, project, ...projectorView(page) };
    }),
});

test('a performance goes from the name through the text to the marks', async ({ stage, organizer }) => {
  const stanza = 'The last tram hums\nand I am still awake';
  const { show, page, project, heading, poem, marks, struckMarks, total } = await stage({
    sections: { Ada: [stanza] },
  });
  await expect(heading).toHaveText('Spring Slam');
  await expectAccessible(page);

  await project({ view: 'performer', performanceId: show.performanceId('Ada') });
  await expect(heading).toHaveText('Ada');
  await project({ sectionIndex: 0 });
  await expect.poll(() => poem.innerText()).toBe(stanza);
  await expectAccessible(page);

  await project({ sectionIndex: -1 });
  await organizer.call('lockScore', show.performanceId('Ada'), {
    marksTenths: [75, 80, 85, 90, 60],
    deductionTenths: 5,
    baseVersion: 0,
  });
  await expect(marks).toHaveText(['7.5', '8.0', '8.5', '9.0', '6.0']);
  await expect(struckMarks).toHaveText(['9.0', '6.0']);
  await expect(total).toHaveText('23.5');
  await expect(page.getByText('−0.5 deduction')).toBeVisible();
  await expectAccessible(page);
});

test('a running timer is on every view, a stopped one makes way for results, and overtime warns', async ({
  stage,
}) => {
  const { page, project, heading, clock } = await stage({ scores: { Ada: 25 } });
  await project({ timerVisible: true, timerLimitSec: 1 });
  await expect(clock).toHaveText('0:01');
  await expect(clock).toHaveCSS('color', 'rgb(255, 255, 255)');
  await project({ view: 'interim' });
  await expect(heading).toHaveText('Interim standings');
  await expect(clock).toBeHidden();

  await project({ view: 'performer', timer: 'start' });
  for (const view of ['title', 'break', 'performer', 'interim', 'final']) {
    await project({ view });
    await expect(page.getByRole('main')).toHaveAttribute('data-scene', view);
    await expect(clock).toBeVisible();
  }
  await expect(clock).toHaveText(/^−0:\d\d$/);
  await expect(clock).toHaveCSS('color', 'rgb(255, 105, 97)');
  await project({ timerVisible: false });
  await expect(clock).toBeHidden();
});

test('equal totals share a place, and an open tie at the cut is a band until it is decided', async ({
  stage,
  organizer,
}) => {
  const scores = Object.fromEntries(
    Object.entries(BOSTON.totalsTenths).map(([name, tenths]) => [name, tenths / 10]),
  );
  const { show, page, project, rows } = await stage({
    jurySize: 7,
    strikeScoring: false,
    performers: Object.keys(scores),
    scores,
    round: { advanceCount: BOSTON.advanceCount },
    status: 'ended',
  });
  await project({ view: 'interim' });
  await expect.poll(async () => (await rows()).map((row) => parseInt(row))).toEqual(BOSTON.places);
  expect((await rows()).slice(4, 8)).toEqual([
    '5 E advances 54.3',
    '6 F undecided 53.5',
    '6 G undecided 53.5',
    '8 H 52.0',
  ]);
  await expect(page.locator('.cut-above .name')).toHaveText('F');
  await expect(page.locator('.cut-below .name')).toHaveText('G');
  await expectAccessible(page);

  const tie = (await show.readRound()).tieGroups.find(({ atCutoff }) => atCutoff);
  await organizer.call('resolveTie', tie.id, { method: 'shared', exceedAdvanceCount: true });
  await expect.poll(rows).toContain('6 G advances 53.5');
  await expect(page.locator('.cut-above')).toHaveCount(0);
  await expect(page.locator('.cut-below .name')).toHaveText('G');
});

test('everyone stays listed, and a corrected row glides to its new place', async ({ stage, organizer }) => {
  const { show, page, project, rows } = await stage({
    performers: ['Ada', 'Bruno', 'Chloe', 'Dara', 'Emil'],
    scores: { Ada: 25, Bruno: 24, Dara: 29, Emil: 28 },
  });
  await organizer.call('setEntry', show.performanceId('Dara'), { entry: 'calibration' });
  await organizer.call('setEntry', show.performanceId('Emil'), { entry: 'withdrawn' });
  await project({ view: 'interim' });
  await expect
    .poll(rows)
    .toEqual(['1 Ada 25.0', '2 Bruno 24.0', 'Chloe –', 'Emil withdrawn 28.0', 'Dara calibration 29.0']);

  await page.getByRole('table').evaluate((table) => {
    new MutationObserver(() => {
      const moving = [...table.children].filter((row) => row.getAnimations().length > 0);
      window.gliding ??= moving.map((row) => row.querySelector('.name').textContent);
    }).observe(table, { childList: true });
  });
  await show.lock('Bruno', 26);
  await expect.poll(() => page.evaluate(() => window.gliding)).toEqual(['Bruno', 'Ada']);
});

test('final standings are provisional until the last round ends, then give the winner the stage', async ({
  stage,
  organizer,
}) => {
  const { show, page, project, heading, winners, rows } = await stage({
    scores: { Ada: 27, Bruno: 26, Chloe: 25, Dara: 24 },
    round: { advanceCount: 2 },
    status: 'ended',
  });
  const prefill = followUpPrefill(await show.read(), await show.readRound());
  const final = await organizer.call('addRound', show.id, { ...prefill, carryScores: true });
  await organizer.call('startRound', final.id);
  await show.lock('Ada', 20, final.id);
  await show.lock('Bruno', 28, final.id);
  await project({ view: 'final' });
  await expect(heading).toHaveText('Final standings (provisional)');
  await expect(winners).toBeHidden();

  await organizer.call('endRound', final.id, {});
  await expect(winners).toHaveText('Bruno');
  await expect(heading).toHaveText('Final standings');
  expect(await rows()).toEqual([
    '1 Bruno Final 28.0 + 26.0 54.0',
    '2 Ada Final 20.0 + 27.0 47.0',
    '3 Chloe Round 1 25.0',
    '4 Dara Round 1 24.0',
  ]);
  await expectAccessible(page);
});

test('markup in names and poems stays text', async ({ stage }) => {
  const markup = '<img src=x><b>Bold</b> &amp;';
  const { page, project, heading, poem, names } = await stage({
    name: markup,
    performers: [markup],
    sections: { [markup]: [markup] },
  });
  await expect(heading).toHaveText(markup);
  await project({ view: 'performer', sectionIndex: 0 });
  await expect(poem).toHaveText(markup);
  await project({ view: 'interim' });
  await expect.poll(names).toEqual([markup]);
  await expect(page.locator('img, b')).toHaveCount(0);
});
