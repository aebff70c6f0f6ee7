import type { RoundInput } from '../api/inputs';
import type { Round, Show } from '../records';
import { tiersBy } from '../show/edit';
import { chainOf, followUpOf } from '../show/lookup';
import { blockingTies, participantsWith } from '../standings/cut';

export type OrderPreset = 'bestLast' | 'bestFirst' | 'asBefore' | 'random';

export const ORDER_PRESET_LABELS: Record<OrderPreset, string> = {
  bestLast: 'Best last',
  bestFirst: 'Best first',
  asBefore: 'As before',
  random: 'Random draw',
};

export function randomDraw<T>(items: readonly T[], random: () => number = Math.random): T[] {
  return tiersBy(items, () => random()).flat();
}

/** Participants in a preset's order. Anyone without a place in the parent counts as its last. */
export function presetOrder(parent: Round, participantIds: readonly string[], preset: OrderPreset): string[] {
  if (preset === 'random') return randomDraw(participantIds);
  const last = parent.performances.length + 1;
  const before = new Map(parent.performances.map((performance) => [performance.participantId, performance]));
  const asBefore = tiersBy(participantIds, (id) => -(before.get(id)?.order ?? last)).flat();
  if (preset === 'asBefore') return asBefore;
  const direction = preset === 'bestLast' ? 1 : -1;
  return tiersBy(asBefore, (id) => direction * (before.get(id)?.finalPlace ?? last)).flat();
}

/** Why no follow-up can be made from this round now, with the code of the refusal. */
export function followUpObstacle(show: Show, parent: Round): { code: string; message: string } | null {
  const existing = followUpOf(show, parent);
  if (existing)
    return { code: 'follow_up_exists', message: `${existing.name} was already made from this round.` };
  if (parent.status !== 'ended') return { code: 'round_not_ended', message: `End ${parent.name} first.` };
  if (parent.advanceCount === 0)
    return { code: 'nobody_advances', message: `Nobody advances from ${parent.name}.` };
  if (blockingTies(parent).length > 0)
    return { code: 'tie_open', message: 'Resolve the tie at the cut first.' };
  if (participantsWith(parent, 'advances').length === 0) {
    return { code: 'nobody_advances', message: `Nobody has a place in ${parent.name} yet.` };
  }
  return null;
}

/** The empty round right after the parent, which a follow-up fills instead of adding another. */
export function preparedRound(show: Show, parent: Round): Round | undefined {
  const next = show.rounds[show.rounds.indexOf(parent) + 1];
  return next?.status === 'pending' && next.performances.length === 0 && !next.parentRoundId
    ? next
    : undefined;
}

/** The name that a follow-up has until the host renames it. */
export function followUpName(show: Show, parent: Round, advanceCount: number): string {
  return advanceCount === 0 ? 'Final' : `Round ${chainOf(show, parent).length + 1}`;
}

/** The round editor's first values. A prepared round keeps the settings that it was given. */
export function followUpPrefill(show: Show, parent: Round) {
  const advancingIds = participantsWith(parent, 'advances');
  const prepared = preparedRound(show, parent);
  const { type, timeLimitSec, overtime } = prepared ?? parent;
  return {
    parentRoundId: parent.id,
    advancingIds,
    participantIds: presetOrder(parent, advancingIds, 'bestLast'),
    name: prepared?.name ?? followUpName(show, parent, 0),
    advanceCount: prepared?.advanceCount ?? 0,
    type,
    timeLimitSec,
    overtime,
    carryScores: false,
  } satisfies RoundInput;
}
