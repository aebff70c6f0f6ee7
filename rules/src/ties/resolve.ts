import { dequal } from 'dequal/lite';

import type { ResolutionInput } from '../api/inputs';
import type { Show, TieGroup, TieStep } from '../records';
import { conflict, forbidden, Refusal } from '../refusal';
import type { Context } from '../show/context';
import { amendIn, amendRound } from '../show/edit';
import { getRound, getTieGroup } from '../show/lookup';
import { settle } from '../show/settle';
import { advancingIfShared, stepFor } from './methods';
import { tiersOf } from './reconcile';

function withSteps(show: Show, tie: TieGroup, steps: TieStep[]): Show {
  const { tieGroups } = getRound(show, tie.roundId);
  return amendRound(show, tie.roundId, {
    tieGroups: amendIn(tieGroups, tie.id, { steps, status: 'open', version: tie.version + 1 }),
  });
}

/** The show as it would be if the tie had only its first `count` steps. */
function rewound(show: Show, tie: TieGroup, count: number, { newId }: Context): Show {
  return count >= tie.steps.length
    ? show
    : settle(withSteps(show, tie, tie.steps.slice(0, count)), show, newId);
}

/** Whether the input says just what the tie's last step said. */
function repeatsLastStep(show: Show, tie: TieGroup, input: ResolutionInput, context: Context): boolean {
  if (input.method !== tie.method) return false;
  const before = rewound(show, tie, tie.steps.length - 1, context);
  try {
    return dequal(stepFor(before, getTieGroup(before, tie.id), input), tie.steps.at(-1));
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

function checkSharing(show: Show, tie: TieGroup, input: ResolutionInput, { role }: Context): void {
  const effect = `${advancingIfShared(show, tie)} advance instead of ${getRound(show, tie.roundId).advanceCount}`;
  if (role !== 'organizer')
    throw forbidden(`With a shared rank, ${effect}. The organizer must confirm that.`);
  if (!input.exceedAdvanceCount)
    throw conflict('confirm_exceed', `With a shared rank, ${effect}. Confirm that first.`);
}

export function resolveTie(current: Show, id: string, input: ResolutionInput, context: Context): Show {
  const seen = getTieGroup(current, id);
  const round = getRound(current, seen.roundId);
  if (round.status !== 'ended')
    throw conflict('round_not_ended', `End ${round.name} before you resolve its ties.`);
  if (repeatsLastStep(current, seen, input, context)) return current;
  if (input.baseVersion !== undefined && input.baseVersion !== seen.version) {
    throw conflict('tie_conflict', 'This tie was changed on another device.');
  }

  const show = rewound(current, seen, input.keepSteps ?? seen.steps.length, context);
  const tie = getTieGroup(show, id);
  if (tie.status === 'resolved')
    throw conflict('tie_conflict', 'This tie is resolved already. Reopen it to decide again.');
  if (input.method === 'shared' && tie.atCutoff) checkSharing(show, tie, input, context);

  const step = stepFor(show, tie, input);
  const separatesNobody = step.method !== 'shared' && step.tiers.length === tiersOf(tie).length;
  return separatesNobody ? show : withSteps(show, tie, [...tie.steps, step]);
}

export function reopenTie(show: Show, id: string): Show {
  const tie = getTieGroup(show, id);
  return tie.steps.length === 0 ? show : withSteps(show, tie, []);
}

/** Ties that had a decision, whole or in part, and are open again without all of it. */
export function reopenedTies(before: Show, after: Show): TieGroup[] {
  const earlier = new Map(before.rounds.flatMap((round) => round.tieGroups).map((tie) => [tie.id, tie]));
  return after.rounds
    .flatMap((round) => round.tieGroups)
    .filter((tie) => {
      const was = earlier.get(tie.id);
      return (
        tie.status === 'open' &&
        was !== undefined &&
        (was.status === 'resolved' || was.steps.length > tie.steps.length)
      );
    });
}
