import assert from 'node:assert/strict';

import { finalStandings, found, frameOf, type Show } from '@slam/rules';

import { openLink, registerOrganizer, type Organizer } from '../support/api';
import { eventually, follow } from '../support/follower';
import { startProxy, type FaultyLink } from '../support/proxy';
import { seededRandom } from '../support/random';
import { seedShow } from '../support/seed';
import { launchServer, type TestServer } from '../support/server';
import { openController } from './controller';
import { LATE_PERFORMERS, playEvening, SEATS } from './evening';
import { asProjected, noCounts, openLedger, type Counts } from './ledger';
import { startMayhem } from './mayhem';

type Run = { server: TestServer; organizer: Organizer; counts: Counts; seed: string; kills: number };

const PERFORMERS = Array.from({ length: 10 }, (_, index) => `Poet ${index + 1}`);

function checkOutcome(show: Show) {
  const field = [...PERFORMERS, ...LATE_PERFORMERS];
  assert.deepEqual(show.participants.map(({ stageName }) => stageName).sort(), field.sort());
  assert.deepEqual(
    show.rounds.map(({ performances, status }) => [performances.length, status]),
    [field.length, SEATS[0], SEATS[1]].map((size) => [size, 'ended']),
  );
  assert.equal(finalStandings(show, found(show.rounds.at(-1), 'final')).winnerIds.length, 1);
}

async function runEvening({ server, organizer, counts, seed, kills }: Run) {
  const plan = { performers: PERFORMERS, round: { advanceCount: SEATS[0] }, status: 'pending' as const };
  const { id, roundId, read } = await seedShow(organizer, plan);
  const ledger = openLedger(counts);
  const links: FaultyLink[] = [];
  const ownLink = async () => {
    const link = await startProxy(server.url);
    links.push(link);
    return link.url;
  };
  const guest = async () => openController(await ownLink(), await openLink(organizer, id, 'control'), ledger);
  const projector = async () =>
    follow(await ownLink(), await openLink(organizer, id, 'projector'), {
      onState: ({ display }) => ledger.sawDisplay(display),
    });
  const host = openController(await ownLink(), { token: organizer.token, competitionId: id }, ledger);
  const controllers = [host, await guest(), await guest()];
  const projectors = [await projector(), await projector()];

  const targets = { server, links, direct: organizer, competitionId: id };
  const stopMayhem = startMayhem(targets, ledger, seededRandom(`${seed}/mayhem/${counts.evenings}`), kills);
  try {
    const random = seededRandom(`${seed}/evening/${counts.evenings}`);
    await playEvening({ controllers, ledger, random }, roundId).finally(stopMayhem);
    await eventually(async () => {
      const show = await read();
      for (const controller of controllers) assert.deepEqual(controller.onScreen(), show);
      for (const { state } of projectors) {
        assert.deepEqual([state?.display, state?.frame], [asProjected(show.display), frameOf(show)]);
      }
    });
    const show = await read();
    ledger.audit(show);
    checkOutcome(show);
    counts.evenings++;
  } finally {
    for (const device of [...controllers, ...projectors]) device.close();
    await Promise.all(links.map((link) => link.close()));
  }
}

/** Plays evenings until the server has been killed that often. Throws at the first broken promise. */
export async function runFaults(seed: string, kills: number, onEvening?: (counts: Counts) => void) {
  const server = await launchServer();
  try {
    const run = { server, organizer: await registerOrganizer(server.url), counts: noCounts(), seed, kills };
    while (run.counts.kills < kills) {
      await runEvening(run);
      onEvening?.(run.counts);
    }
    return run.counts;
  } finally {
    await server.close();
  }
}
