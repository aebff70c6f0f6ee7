import { readFile } from 'node:fs/promises';

import { expect, LAPTOP, signInOnWebsite, test } from './support';

test('results show every mark and decision, print without the site around them, and download', async ({
  seed,
  organizer,
  openDevice,
}) => {
  const show = await seed({
    performers: ['=1+1', '<b>Zoë</b>', 'Chloe'],
    scores: { '=1+1': [7.5, 8, 8.5, 9, 6] },
    round: { advanceCount: 1 },
  });
  await organizer.call('lockScore', show.performanceId('<b>Zoë</b>'), {
    marksTenths: [90, 80, 80, 85, 70],
    deductionTenths: 5,
    baseVersion: 0,
  });
  const { tieGroups } = await organizer.call('endRound', show.roundId, { confirmUnscored: true });
  await organizer.call('resolveTie', tieGroups[0].id, {
    method: 'manual',
    order: ['<b>Zoë</b>', '=1+1'].map(show.performanceId),
  });

  const page = await openDevice({ ...LAPTOP, colorScheme: 'dark' });
  await signInOnWebsite(page, organizer, `/manage/${show.id}`);
  await page.getByRole('link', { name: 'Results' }).click();
  await expect(page.getByRole('row')).toHaveText(
    [
      'Place Performer Total Juror 1 Juror 2 Juror 3 Juror 4 Juror 5 Deduction Tie method Outcome',
      '1 <b>Zoë</b> 24.0 9.0 8.0 8.0 8.5 7.0 −0.5 Manual Advances',
      '2 =1+1 24.0 7.5 8.0 8.5 9.0 6.0 Manual Out',
      /^\s*Chloe\s+–/,
    ],
    { useInnerText: true },
  );
  await expect(page.locator('s')).toHaveText(['9.0', '7.0', '9.0', '6.0']);

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download CSV' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Spring Slam 2027-04-17.csv');
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain("'=1+1");
  expect(csv).toContain('<b>Zoë</b>');

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(page.getByRole('button')).toHaveCount(0);
  await expect(page.getByRole('table')).toHaveCSS('color', 'rgb(0, 0, 0)');
});
