import { admitProjector, expect, LAPTOP, projectorView, test } from './support';

const SCREENS = [
  [1024, 768],
  [1280, 720],
  [1920, 1080],
  [3840, 2160],
];

const SCRIPTS = ['W', '詩人の夜', 'الشاعرة ليلى ', '🎤🔥', 'Maximiliane von '];
const longName = (index) =>
  [...SCRIPTS[index % SCRIPTS.length].repeat(58)].slice(0, 58).join('') + (10 + index);
const listOf = (count, nameOf) => Array.from({ length: count }, (_, index) => nameOf(index));

async function expectFitsEveryScreen(page) {
  for (const [width, height] of SCREENS) {
    await page.setViewportSize({ width, height });
    await expect.poll(projectorView(page).layoutFaults, `${width}×${height}`).toEqual([]);
  }
}

test('the longest names and texts fit in any script, with seven jurors', async ({
  seed,
  organizer,
  openProjector,
}) => {
  const performers = listOf(21, longName);
  const [first, second] = performers;
  const texts = ['word '.repeat(400), 'W'.repeat(2000), '詩人の夜\n'.repeat(400), `a${'\n'.repeat(1998)}z`];
  const show = await seed({
    name: 'W'.repeat(80),
    jurySize: 7,
    performers,
    sections: { [first]: texts },
    round: { name: longName(0), advanceCount: 6 },
    scores: Object.fromEntries(performers.slice(1).map((name) => [name, Array(7).fill(10)])),
    status: 'ended',
  });
  await organizer.call('updateCompetition', show.id, { hosts: performers.slice(0, 10) });
  const page = await openProjector(show.id);

  for (const [patch, text] of [
    [{ view: 'title', timerVisible: true }, 'Hosted by'],
    [{ view: 'performer', performanceId: show.performanceId(first), timer: 'start' }, first],
    ...texts.map((_, sectionIndex) => [{ sectionIndex }, `${sectionIndex + 1} / ${texts.length}`]),
    [{ performanceId: show.performanceId(second), timer: 'start' }, '50.0'],
    [{ view: 'final' }, 'Final standings'],
    [{ view: 'interim' }, 'Interim standings'],
  ]) {
    await organizer.call('setDisplay', show.id, { patch });
    await expect(page.getByRole('main')).toContainText(text);
    await expectFitsEveryScreen(page);
  }

  await page.setViewportSize(LAPTOP.viewport);
  const totalSize = (total) => parseFloat(getComputedStyle(total).fontSize);
  expect(await page.locator('.total').first().evaluate(totalSize)).toBeGreaterThanOrEqual(24);
});

for (const count of [2, 40]) {
  test(`${count} performers fit on one page, also under the winner`, async ({
    seed,
    organizer,
    openProjector,
  }) => {
    const performers = listOf(count, longName);
    const scores = Object.fromEntries(performers.map((name, index) => [name, 30 - index / 2]));
    const show = await seed({ performers, scores, status: 'ended' });
    const page = await openProjector(show.id);
    for (const view of ['interim', 'final']) {
      await organizer.call('setDisplay', show.id, { patch: { view } });
      await expect(page.getByRole('main')).toHaveAttribute('data-scene', view);
      expect(await projectorView(page).names()).toEqual(performers);
      await expectFitsEveryScreen(page);
    }
  });
}

test('past 40 performers the pages turn by themselves', async ({ seed, organizer, openDevice }) => {
  const performers = listOf(41, (index) => `Poet ${index}`);
  const show = await seed({ performers });
  await organizer.call('setDisplay', show.id, { patch: { view: 'interim' } });
  const page = await openDevice(LAPTOP);
  const { names } = projectorView(page);
  await page.clock.install();
  await admitProjector(page, organizer, show.id);

  for (const expected of [performers.slice(0, 21), performers.slice(21), performers.slice(0, 21)]) {
    await expect(async () => {
      await page.clock.fastForward(2000);
      expect(await names()).toEqual(expected);
    }).toPass({ intervals: [50], timeout: 10_000 });
  }
});

test('a poem shrinks to keep its line breaks', async ({ seed, organizer, openProjector }) => {
  const lines = ['I am still awake, counting the windows that are not mine, one by one,', 'until', 'dawn'];
  const show = await seed({ sections: { Ada: [lines.join('\n')] } });
  await organizer.call('setDisplay', show.id, { patch: { view: 'performer', sectionIndex: 0 } });
  const { poem, layoutFaults } = projectorView(await openProjector(show.id));
  const drawnLines = (text) => Math.round(text.offsetHeight / parseFloat(getComputedStyle(text).lineHeight));
  await expect.poll(() => poem.locator('p').evaluate(drawnLines)).toBe(lines.length);
  expect(await layoutFaults()).toEqual([]);
});
