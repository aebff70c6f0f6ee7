import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  blockingTies,
  followUpPrefill,
  getRound,
  Refusal,
  type DisplayPatch,
  type Performance,
  type Round,
} from '@slam/rules';

import type { Random } from '../support/random';
import { marksFor } from '../support/seed';
import type { Controller } from './controller';
import type { Ledger } from './ledger';

type Evening = { controllers: Controller[]; ledger: Ledger; random: Random };

/** Advancing from the first round, the second and the final. */
export const SEATS = [6, 3, 0] as const;
export const LATE_PERFORMERS = ['Late Lou', 'Later Lee'];

/** Whoever has a connection does the job, and now and then someone who has none. */
function someone({ controllers, random }: Evening): Controller {
  const online = controllers.filter(({ follower }) => follower.status === 'online');
  return random.pick(online.length > 0 && random.chance(0.9) ? online : controllers);
}

/** The same request from two phones at once, or twice from one. */
function twice<Answer>(evening: Evening, send: (controller: Controller) => Promise<Answer>) {
  return Promise.all([send(someone(evening)), send(someone(evening))]);
}

async function project(evening: Evening, patch: DisplayPatch) {
  const error = await someone(evening).follower.setDisplay({ patch });
  if (!error) evening.ledger.counts.acknowledgedCommands++;
  else assert.match(error.code, /^(offline|command_expired)$/, error.message);
}

/** Totals come from a narrow range, so that most cuts have a tie. A conflict is answered with Replace. */
async function lock(evening: Evening, id: string, baseVersion: number): Promise<void> {
  const marksTenths = marksFor(evening.random.between(23, 26));
  // Marks that are struck anyway tell one lock from the next.
  marksTenths[0] = evening.random.between(0, 70);
  marksTenths[4] = evening.random.between(90, 100);
  try {
    const { scoreVersion } = await someone(evening).write('lockScore', id, { marksTenths, baseVersion });
    evening.ledger.locked(id, scoreVersion, marksTenths);
  } catch (error) {
    if (!(error instanceof Refusal) || !error.body.current) throw error;
    evening.ledger.counts.scoreConflicts++;
    await lock(evening, id, error.body.current.scoreVersion);
  }
}

async function perform(evening: Evening, { id }: Performance) {
  const { random } = evening;
  await project(evening, { view: 'performer', performanceId: id, timerVisible: true });
  await project(evening, { timer: 'start' });
  await sleep(random.between(0, 60));
  await project(evening, { timer: 'pause' });
  await Promise.all([lock(evening, id, 0), random.chance(0.2) && lock(evening, id, 0)]);
  if (random.chance(0.3)) await project(evening, { view: random.pick(['interim', 'break']) });
  if (random.chance(0.3)) await lock(evening, id, 1);
}

async function resolveTies(evening: Evening, round: Round) {
  for (const { id, contenderIds, version } of blockingTies(round)) {
    const input = { method: 'manual' as const, order: contenderIds, baseVersion: version };
    for (const tie of await twice(evening, ({ write }) => write('resolveTie', id, input))) {
      assert.equal(tie.steps.length, 1, 'A tie decision was applied twice.');
    }
    evening.ledger.counts.tiesResolved++;
  }
}

/** Three rounds, from the first performer to the winner. */
export async function playEvening(evening: Evening, firstRoundId: string) {
  let roundId = firstRoundId;
  for (const stageName of LATE_PERFORMERS) {
    await twice(evening, ({ write }) => write('addPerformer', firstRoundId, { stageName }));
  }
  for (const advanceCount of [...SEATS.slice(1), null]) {
    const { performances } = await someone(evening).write('startRound', roundId);
    for (const performance of performances) await perform(evening, performance);
    const [ended] = await twice(evening, ({ write }) => write('endRound', roundId, {}));
    await resolveTies(evening, ended);
    if (advanceCount === null) break;

    const show = await someone(evening).read();
    const input = { ...followUpPrefill(show, getRound(show, roundId)), advanceCount };
    const [one, other] = await twice(evening, ({ write }) => write('addRound', show.competition.id, input));
    assert.equal(one.id, other.id, 'A follow-up round was created twice.');
    roundId = one.id;
  }
  await project(evening, { view: 'final' });
}
