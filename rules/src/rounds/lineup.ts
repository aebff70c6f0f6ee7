import type { GroupsInput, LatePerformerInput, TextSelectionInput } from '../api/inputs';
import type { Entry, Performance, Round, Show } from '../records';
import { conflict, invalid } from '../refusal';
import type { Context } from '../show/context';
import { amend, amendPerformance, amendRound, sameMembers } from '../show/edit';
import {
  findParticipant,
  findRound,
  getParticipant,
  getPerformance,
  getRound,
  hasResult,
  hasResults,
} from '../show/lookup';
import { addParticipants, participantNamed } from '../show/participants';
import { nameKey } from '../text/paste';

/** Joins the last group, if the round has groups. */
export function newPerformance(round: Round, participantId: string, { newId }: Context): Performance {
  return {
    id: newId(),
    roundId: round.id,
    participantId,
    order: 0,
    groupName: round.groups.at(-1)?.name ?? null,
    entry: 'competing',
    freesSeat: false,
    marksTenths: null,
    deductionTenths: 0,
    lockedAt: null,
    scoreVersion: 0,
    correcting: false,
    elapsedMs: null,
    applausePlace: null,
    finalPlace: null,
    placeShared: false,
  };
}

/** Groups perform one after the other, so the running order keeps each together. */
export function inGroupOrder(round: Round, performances: Performance[]): Performance[] {
  const rank = ({ groupName }: Performance) => round.groups.findIndex(({ name }) => name === groupName);
  return [...performances].sort((a, b) => rank(a) - rank(b));
}

function whyPerformanceStays(show: Show, performance: Performance): string | null {
  const { id, stageName } = getParticipant(show, performance.participantId);
  if (hasResult(performance))
    return `${stageName} has a result in this round. Mark them as withdrawn instead.`;
  // The withdrawal is the only record that the seat is free. Without it they would advance again.
  const parent = findRound(show, getRound(show, performance.roundId).parentRoundId);
  return parent?.standings.some((row) => row.participantId === id && row.gaveUpSeat)
    ? `${stageName} stays listed as withdrawn, which keeps their seat free for another poet.`
    : null;
}

/** The round's performances for this running order. Those who stay keep what they have. */
export function performancesFor(
  show: Show,
  round: Round,
  participantIds: string[],
  context: Context,
): Performance[] {
  const known = new Set(show.participants.map(({ id }) => id));
  if (!participantIds.every((id) => known.has(id))) {
    throw invalid({ participantIds: 'The line-up names someone who is not in this competition.' });
  }
  for (const performance of round.performances) {
    const reason =
      !participantIds.includes(performance.participantId) && whyPerformanceStays(show, performance);
    if (reason) throw invalid({ participantIds: reason });
  }
  const existing = new Map(round.performances.map((performance) => [performance.participantId, performance]));
  return inGroupOrder(
    round,
    participantIds.map((id) => existing.get(id) ?? newPerformance(round, id, context)),
  );
}

export function withCalibration(
  performances: Performance[],
  calibrationIds: string[] | undefined,
): Performance[] {
  if (!calibrationIds) return performances;
  return performances.map((performance) => {
    if (calibrationIds.includes(performance.participantId))
      return amend(performance, { entry: 'calibration', freesSeat: false });
    return performance.entry === 'calibration' ? amend(performance, { entry: 'competing' }) : performance;
  });
}

export function latePerformerOf(show: Show, { participantId, stageName }: LatePerformerInput) {
  return stageName === undefined
    ? findParticipant(show, participantId ?? null)
    : participantNamed(show, stageName);
}

export function addLatePerformer(
  before: Show,
  roundId: string,
  input: LatePerformerInput,
  context: Context,
): Show {
  const show = input.stageName === undefined ? before : addParticipants(before, [input.stageName], context);
  const round = getRound(show, roundId);
  const participant = latePerformerOf(show, input);
  if (!participant) throw invalid({ stageName: 'Enter a stage name, or choose a participant.' });
  if (round.performances.some(({ participantId }) => participantId === participant.id)) return show;
  const { groupName, entry } = input;
  if (groupName !== undefined && !round.groups.some(({ name }) => name === groupName)) {
    throw invalid({ groupName: `${round.name} has no group called ${groupName}.` });
  }
  const performance = amend(newPerformance(round, participant.id, context), { groupName, entry });
  return amendRound(show, roundId, {
    performances: inGroupOrder(round, [...round.performances, performance]),
  });
}

export function deletePerformance(show: Show, id: string): Show {
  const performance = getPerformance(show, id);
  const reason = whyPerformanceStays(show, performance);
  if (reason) throw conflict('has_results', reason);
  const round = getRound(show, performance.roundId);
  return amendRound(show, round.id, {
    performances: round.performances.filter((other) => other !== performance),
  });
}

export function setEntry(show: Show, id: string, entry: Entry): Show {
  const performance = getPerformance(show, id);
  if (performance.entry === entry) return show;
  const round = getRound(show, performance.roundId);
  const freesSeat = entry === 'withdrawn' && round.parentRoundId !== null && round.status !== 'ended';
  return amendPerformance(show, id, { entry, freesSeat });
}

export function setGroups(show: Show, roundId: string, { groups }: GroupsInput, context: Context): Show {
  const round = getRound(show, roundId);
  if (round.status !== 'pending' || hasResults(round)) {
    throw conflict('round_started', `${round.name} has started, so its groups cannot change.`);
  }
  const members = groups.flatMap(({ participantIds }) => participantIds);
  if (new Set(groups.map(({ name }) => nameKey(name))).size < groups.length)
    throw invalid({ groups: 'Two groups have the same name.' });
  if (!sameMembers(members, [...new Set(members)]))
    throw invalid({ groups: 'A performer is in two groups.' });
  const empty = groups.find(({ participantIds }) => participantIds.length === 0);
  if (empty) throw invalid({ groups: `${empty.name} has no performers.` });
  const leftOut = round.performances.find(({ participantId }) => !members.includes(participantId));
  if (leftOut && groups.length > 0) {
    throw invalid({ groups: `${getParticipant(show, leftOut.participantId).stageName} is in no group.` });
  }

  const ordered =
    groups.length > 0
      ? performancesFor(show, { ...round, groups: [] }, members, context)
      : round.performances;
  const groupOf = (id: string) =>
    groups.find(({ participantIds }) => participantIds.includes(id))?.name ?? null;
  const performances = ordered.map((performance) =>
    amend(performance, { groupName: groupOf(performance.participantId) }),
  );
  return amendRound(show, roundId, { performances });
}

/** Kept on the round, not the performance, so that an empty final can be prepared for whoever reaches it. */
export function selectText(
  show: Show,
  roundId: string,
  { participantId, sectionIndexes }: TextSelectionInput,
): Show {
  const { sections, stageName } = getParticipant(show, participantId);
  if (sectionIndexes?.some((index) => index >= sections.length)) {
    throw invalid({ sectionIndexes: `${stageName} has no such section.` });
  }
  const others = Object.entries(getRound(show, roundId).textSelection).filter(([id]) => id !== participantId);
  const own = sectionIndexes && { [participantId]: [...new Set(sectionIndexes)].sort((a, b) => a - b) };
  return amendRound(show, roundId, { textSelection: { ...Object.fromEntries(others), ...own } });
}
