import { followUpPrefill, stageNames } from '@slam/rules';

import { fireEvent, openApp, screen, settle, startServer, tap, type } from '@/test';

/** Bo, Cy and Ada advance in that order; Di is out. */
async function openFollowUp(options?) {
  const server = startServer();
  const slam = server.seed({
    totals: [25, 27, 26, 24],
    status: 'ended',
    round: { advanceCount: 3, timeLimitSec: 240 },
  });
  const app = await openApp(`${slam.path}/rounds/new?parentRoundId=${slam.roundId}`, options);
  await screen.findByLabelText('Name');
  const show = () => server.show(slam.id);
  const saved = () => {
    const round = show().rounds[1];
    return {
      ...round,
      names: round.performances.map(({ participantId }) => stageNames(show())(participantId)),
    };
  };
  const saveElsewhere = () =>
    server.call('addRound', slam.id, { ...followUpPrefill(show(), show().rounds[0]), name: 'Last round' });
  return { ...slam, app, show, saved, saveElsewhere };
}

const order = () =>
  screen
    .getAllByRole('button', { name: /^Move .* up$/ })
    .map(({ props }) => props.accessibilityLabel.split(' ')[1]);

test('a guest saves the final without typing, best last, and lands on Live control', async () => {
  const { app, path, saved } = await openFollowUp({ as: 'guest' });
  await tap('Save');
  expect(saved()).toMatchObject({
    name: 'Final',
    advanceCount: 0,
    timeLimitSec: 240,
    carryScores: false,
    names: ['Ada', 'Cy', 'Bo'],
  });
  expect(app.getPathname()).toBe(`${path}/live`);
});

test('presets set the order until it is changed by hand', async () => {
  await openFollowUp();
  await tap('Best first', 'radio');
  expect(order()).toEqual(['Bo', 'Cy', 'Ada']);
  await tap('As before', 'radio');
  expect(order()).toEqual(['Ada', 'Bo', 'Cy']);
  expect(screen.getByRole('radio', { name: 'As before' })).toBeChecked();
  await tap('Move Cy up');
  expect(order()).toEqual(['Ada', 'Cy', 'Bo']);
  expect(screen.getByRole('radio', { name: 'As before' })).not.toBeChecked();
});

test('the name follows the number that advances, unless it was typed', async () => {
  await openFollowUp();
  await tap('Increase Number that advances');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Round 2');
  type('Name', 'Semi-final');
  await tap('Decrease Number that advances');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Semi-final');
});

test('carried scores are shown, and a new poet carries nothing', async () => {
  const { saved } = await openFollowUp();
  await tap('Carry scores', 'switch');
  await tap('Add performer');
  await tap('New participant');
  type('Stage name', 'Eli');
  await tap('Add');
  expect(screen.getByText('Place 1 · carries 27.0')).toBeOnTheScreen();
  expect(await screen.findByText('Added by hand · carries 0.0')).toBeOnTheScreen();
  await tap('Save');
  expect(saved()).toMatchObject({ carryScores: true, names: ['Ada', 'Cy', 'Bo', 'Eli'] });
});

test('a correction under the open editor stops Save until the line-up is updated', async () => {
  const { lock, saved } = await openFollowUp();
  type('Name', 'Grand final');
  lock(0, 23);
  await settle();
  expect(await screen.findByText(/Di moves in\. Ada moves out\./)).toBeOnTheScreen();
  expect(order()).toEqual(['Ada', 'Cy', 'Bo']);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await tap('Update');
  await tap('Save');
  expect(saved()).toMatchObject({ name: 'Grand final', names: ['Di', 'Cy', 'Bo'], outOfDate: null });
});

test('a correction that crosses with Save is refused and named', async () => {
  const { lock, show } = await openFollowUp();
  lock(0, 23);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/Di moves in/)).toBeOnTheScreen();
  expect(show().rounds).toHaveLength(1);
});

test('a correction that opens a tie at the cut blocks Save', async () => {
  const { lock } = await openFollowUp();
  lock(3, 25);
  expect(await screen.findByText(/Ada and Di are tied at the cut/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
});

test('of two devices saving at once, the second is taken to the round of the first', async () => {
  const { app, path, show, saveElsewhere } = await openFollowUp();
  saveElsewhere();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/Another device was first/)).toBeOnTheScreen();
  await settle();
  expect(app.getPathname()).toBe(`${path}/live`);
  expect(show().rounds.map(({ name }) => name)).toEqual(['Round 1', 'Last round']);
});

test('a follow-up made elsewhere meanwhile is offered in place of Save', async () => {
  const { app, path, saveElsewhere } = await openFollowUp();
  saveElsewhere();
  await tap('Go to Last round');
  expect(app.getPathname()).toBe(`${path}/live`);
});
