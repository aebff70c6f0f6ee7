import { stageNames } from '@slam/rules';

import { expect, test, VENUE_HOST } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, label) => page.getByRole('textbox', { name: label, exact: true });
const runningOrder = (page) => page.getByTestId('reorder-row');

async function savedOrder(slam) {
  const show = await slam.read();
  return show.rounds[0].performances.map(({ participantId }) => stageNames(show)(participantId));
}

async function openHub(openPhone, options?) {
  const phone = await openPhone(options);
  await button(phone, /^Spring Slam/).click();
  return phone;
}

async function save(phone) {
  await button(phone, 'Save').click();
  await expect(button(phone, 'Save')).toBeHidden();
}

test('a new account is empty, and its first competition appears in the list', async ({
  openPhone,
  organizer,
}) => {
  const phone = await openPhone();
  await expect(phone.getByText('No competitions yet. Create your first.')).toBeVisible();
  await button(phone, 'New').click();
  await field(phone, 'Name').fill('Spring Slam');
  await phone.getByLabel('Date').fill('2027-03-20');
  await phone.getByRole('radio', { name: '5' }).click();
  await expect(phone.getByRole('switch', { name: 'Strike scoring' })).toBeChecked();
  await save(phone);

  await expect(button(phone, /^Spring Slam/)).toHaveText(/20 Mar 2027.*Draft/);
  await expect(phone).toHaveTitle('Competitions · Slam Scoring');
  expect(await organizer.request('GET', '/competitions')).toMatchObject([
    { jurySize: 5, strikeScoring: true },
  ]);
});

test('a show is set up and goes live on a plain-HTTP origin that is not localhost', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ origin: `http://${VENUE_HOST}:${new URL(server.url).port}` });
  expect(await phone.evaluate(() => isSecureContext)).toBe(false);
  await button(phone, 'New').click();
  await field(phone, 'Name').fill('Spring Slam');
  await save(phone);
  await button(phone, /^Spring Slam/).click();
  await expect(button(phone, 'Go Live')).toBeDisabled();

  await button(phone, 'Add participants').click();
  await field(phone, 'Stage name').fill('Ada\nBruno');
  await save(phone);
  await button(phone, 'Add round').click();
  await expect(runningOrder(phone)).toHaveText([/Ada/, /Bruno/]);
  await save(phone);
  await button(phone, 'Share').click();
  await expect(phone.getByTestId('projector-url')).toContainText('/projector/');
  await button(phone, 'Close').click();

  await button(phone, 'Go Live').click();
  await expect(button(phone, 'End round')).toBeEnabled();
  await button(phone, 'Back').click();
  await expect(button(phone, /^Round 1/)).toContainText('Running');
});

test('untidy pasted names and poems give the same result as clean ones', async ({ seed, openPhone }) => {
  const slam = await seed({ performers: ['Ada'] });
  const phone = await openHub(openPhone);
  const paste = async (label, text) => {
    await field(phone, label).focus();
    await phone.keyboard.insertText(text);
  };

  await button(phone, 'Add participants').click();
  await paste('Stage name', '\uFEFF\r\n1. ada \r\n\r\n2.  Bruno\t\r\n3. Tyler,  the Poet\r\nBRUNO\r\n\r\n');
  await expect(phone.getByText('Already in the list')).toHaveCount(1);
  await save(phone);

  await button(phone, 'Add participants').click();
  await paste('Stage name', 'Salt, Pepper');
  await phone.getByRole('switch', { name: 'This is one name' }).click();
  await paste('Text (optional)', '\r\nThe last tram  \r\nhums\r\n \r\n\r\n\r\n<b>home</b>\r\n');
  await save(phone);

  await expect(button(phone, /^Salt, Pepper/)).toContainText('2 sections');
  expect((await slam.read()).participants).toMatchObject([
    { stageName: 'Ada' },
    { stageName: 'Bruno' },
    { stageName: 'Tyler, the Poet' },
    { stageName: 'Salt, Pepper', sections: ['The last tram\nhums', '<b>home</b>'] },
  ]);
});

test('the running order changes by arrows, dragging, swiping and the menu', async ({ seed, openPhone }) => {
  const slam = await seed({ status: 'pending' });
  const phone = await openHub(openPhone, { viewport: { width: 375, height: 1000 } });
  const pull = async (locator, dx, dy) => {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await phone.mouse.down();
    await phone.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 20 });
  };
  const topOf = async (name) => (await phone.getByTestId(`Drag ${name}`).boundingBox()).y;
  await button(phone, /^Round 1/).click();

  // A row can be picked up only once the list has measured it.
  const third = await topOf('Chloe');
  await expect(async () => {
    await phone.mouse.up();
    await pull(phone.getByTestId('Drag Ada'), 0, third - (await topOf('Ada')));
    await expect.poll(() => topOf('Chloe'), { timeout: 1000 }).toBeLessThan(third - 20);
  }).toPass();
  await phone.mouse.up();
  await expect(runningOrder(phone).filter({ hasText: 'Ada' })).toHaveText('3Ada');
  await button(phone, 'Move Dara up').click();
  await pull(button(phone, 'Bruno'), -100, 0);
  await phone.mouse.up();
  await button(phone, 'Remove').click();
  await button(phone, 'Ada').click();
  await button(phone, 'Make calibration poet').click();
  await save(phone);

  expect(await savedOrder(slam)).toEqual(['Ada', 'Chloe', 'Dara']);
  expect((await slam.readRound()).performances[0].entry).toBe('calibration');
});

test('a round takes a random draw, a time limit and an overtime rule', async ({ seed, openPhone }) => {
  const performers = Array.from({ length: 14 }, (_, index) => `Poet ${index + 10}`);
  const slam = await seed({ status: 'pending', performers });
  const phone = await openHub(openPhone);
  await button(phone, /^Round 1/).click();
  await button(phone, 'Random draw').click();
  await button(phone, 'Increase Time limit').click();
  await phone.getByRole('radio', { name: /^10 s grace/ }).click();
  await save(phone);

  const drawn = await savedOrder(slam);
  expect(drawn).not.toEqual(performers);
  expect(drawn.toSorted()).toEqual(performers);
  expect(await slam.readRound()).toMatchObject({
    timeLimitSec: 210,
    overtime: { graceSec: 10, stepTenths: 5 },
  });
});

test('a refused name is explained beside its field, and leaving with it asks first', async ({
  seed,
  openPhone,
}) => {
  await seed();
  const phone = await openHub(openPhone);
  await button(phone, 'Bruno').click();
  await field(phone, 'Stage name').fill('ada');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Ada is in the list already.')).toBeVisible();

  await phone.evaluate(() => history.back());
  await button(phone, 'Keep editing').click();
  await expect(field(phone, 'Stage name')).toHaveValue('ada');
  await button(phone, 'Cancel').click();
  await button(phone, 'Discard').click();
  await expect(phone).toHaveURL(/competitions\/[\w-]+$/);

  await button(phone, 'Bruno').click();
  await field(phone, 'Stage name').fill('Bruna');
  await phone.evaluate(() => history.back());
  await button(phone, 'Discard').click();
  await expect(button(phone, 'Bruno')).toBeVisible();
  await expect(phone).toHaveURL(/competitions\/[\w-]+$/);
});

test('deleting a participant, a round and the competition each ask first', async ({ seed, openPhone }) => {
  const slam = await seed({ status: 'pending' });
  const phone = await openHub(openPhone);
  for (const [row, what] of [
    ['Bruno', 'participant'],
    [/^Round 1/, 'round'],
  ]) {
    await button(phone, row).click();
    await button(phone, `Delete ${what}`).click();
    await button(phone, 'Delete').click();
    await expect(button(phone, 'Go Live')).toBeVisible();
    await expect(button(phone, row)).toBeHidden();
  }
  expect(await slam.read()).toMatchObject({ rounds: [], participants: { length: 3 } });

  await button(phone, 'Edit').click();
  await button(phone, 'Delete competition').click();
  await button(phone, 'Delete').click();
  await expect(phone.getByText('No competitions yet.')).toBeVisible();
});

test('wrong credentials are named, and signing out ends the session on the server', async ({
  openDevice,
  organizer,
  server,
}) => {
  const phone = await openDevice();
  await phone.goto('/app');
  await field(phone, 'E-mail').fill(organizer.email);
  await phone.getByLabel('Password').fill('not the password');
  await phone.keyboard.press('Enter');
  await expect(phone.getByRole('alert')).toHaveText(/wrong credentials/i);

  await phone.getByLabel('Password').fill(organizer.password);
  const listing = phone.waitForRequest('**/competitions');
  await button(phone, 'Sign in').click();
  const { authorization } = (await listing).headers();
  await button(phone, 'Account').click();
  await button(phone, 'Sign out').click();
  await expect(button(phone, 'Sign in')).toBeVisible();
  await expect
    .poll(async () => (await fetch(`${server.url}/competitions`, { headers: { authorization } })).status)
    .toBe(401);
});

test('from 768 wide the list stays beside the hub', async ({ seed, openPhone }) => {
  await seed();
  await seed({ name: 'Autumn Slam', performers: ['Zed'] });
  const tablet = await openHub(openPhone, { viewport: { width: 768, height: 1024 } });
  await expect(button(tablet, 'Ada')).toBeVisible();
  await button(tablet, /^Autumn Slam/).click();
  await expect(button(tablet, 'Zed')).toBeVisible();
  await expect(button(tablet, /^Spring Slam/)).toBeVisible();
});
