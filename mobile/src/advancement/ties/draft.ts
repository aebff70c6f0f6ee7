import {
  countOf,
  getTieGroup,
  preview,
  Refusal,
  sameMembers,
  type ResolutionInput,
  type Show,
  type TieGroup,
  type TieMethod,
  type XoVote,
} from '@slam/rules';

import { keepOrder } from '@/src/advancement/keepOrder';

/** What the host has entered, kept across methods. `base` is the tie as it was when they chose one. */
export type TieDraft = { base: TieGroup; method: TieMethod; order: string[]; votes: XoVote[] };

/** Whether another device has decided the very question that the host saw. */
export function isOvertaken(base: TieGroup, tie: TieGroup): boolean {
  return tie.steps.length > base.steps.length && sameMembers(base.performanceIds, tie.performanceIds);
}

export function resolutionOf({ method, order, votes }: TieDraft, tie: TieGroup): ResolutionInput {
  const input = { method, keepSteps: tie.steps.length };
  switch (method) {
    case 'applause':
    case 'manual':
      return { ...input, order: keepOrder(order, tie.contenderIds) };
    case 'xo':
      return { ...input, votes: votes.filter((vote) => tie.contenderIds.includes(vote.performanceId)) };
    case 'shared':
      return { ...input, exceedAdvanceCount: tie.atCutoff };
    case 'noStrike':
      return input;
  }
}

export type TiePreview =
  | { input: ResolutionInput; after: Show; obstacle?: undefined }
  | { input?: undefined; after?: undefined; obstacle: string };

/** The show as Confirm would leave it, or why there is nothing to confirm yet. */
export function previewResolution(show: Show, tie: TieGroup, input: ResolutionInput): TiePreview {
  const blank = input.votes ? tie.contenderIds.length * show.competition.jurySize - input.votes.length : 0;
  if (blank > 0) return { obstacle: `${countOf(blank, 'mark')} still to enter.` };
  try {
    const after = preview(show, 'resolveTie', tie.id, input);
    return getTieGroup(after, tie.id).steps.length > tie.steps.length
      ? { input, after }
      : { obstacle: 'Still level, so the tie stays open. Try another method.' };
  } catch (error) {
    if (error instanceof Refusal) return { obstacle: error.message };
    throw error;
  }
}
