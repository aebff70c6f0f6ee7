import { expect, expectAccessible, test } from './support';
import { button, goLive, scoreOf, tapKeys } from './support/liveControl';

const LONG = 'W'.repeat(60);

/** The web build has no text size of its own, so this does what a phone's setting would. */
const enlargeText = (page) =>
  page.evaluate(() => {
    const texts = [...document.querySelectorAll('[dir="auto"]:not([data-enlarged])')];
    for (const [text, size] of texts.map((text) => [text, parseFloat(getComputedStyle(text).fontSize)])) {
      // Clocks, totals and marks are large already, and stop at 110%.
      text.style.fontSize = `${size * (size >= 18 ? 1.1 : 1.3)}px`;
      text.dataset.enlarged = '';
    }
  });

/** Controls outside the running order that are cut off by the screen, or too small for a thumb. */
const misfits = (page) =>
  page.locator('button:visible, [role="switch"]:visible').evaluateAll((controls) =>
    controls
      .filter((control) => {
        const { left, right, top, bottom, width, height } = control.getBoundingClientRect();
        const scrolls = control.closest('[data-testid="running-order"]');
        const inside = left >= 0 && right <= innerWidth && (scrolls || (top >= 0 && bottom <= innerHeight));
        return !inside || width < 44 || height < 44;
      })
      .map((control) => control.ariaLabel),
  );

for (const [colorScheme, viewport] of [
  ['light', { width: 375, height: 667 }],
  ['dark', { width: 375, height: 667 }],
  ['dark', { width: 1024, height: 768 }],
]) {
  test(`long names, seven jurors and large text fit ${viewport.width} wide, ${colorScheme}`, async ({
    seed,
    openPhone,
  }) => {
    const show = await seed({
      jurySize: 7,
      performers: ['Ada', LONG, `${'M'.repeat(59)}!`],
      sections: { [LONG]: ['A line that goes on '.repeat(20)] },
      scores: { Ada: 40 },
      round: { name: 'R'.repeat(60) },
    });
    const phone = await openPhone({ colorScheme, viewport });
    const check = async () => {
      await enlargeText(phone);
      expect(await misfits(phone)).toEqual([]);
      await expectAccessible(phone);
    };
    await goLive(phone, show.id);
    await button(phone, 'Project Ada').tap();
    await button(phone, `Project ${LONG}`).tap();
    await button(phone, 'Next section').tap();
    await expect(button(phone, /^Next performer/)).toBeEnabled();
    await check();

    await scoreOf(phone, LONG).tap();
    await tapKeys(phone, '10 10 10 10 10 10 95');
    await check();

    await show.lock(LONG, 41);
    await button(phone, 'Lock').tap();
    await expect(button(phone, 'Keep 41.0')).toBeVisible();
    await check();
  });
}
