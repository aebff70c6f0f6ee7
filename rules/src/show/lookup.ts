import type { Participant, Performance, Round, Show, TieGroup } from '../records';
import { notFound } from '../refusal';

export function found<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw notFound(what);
  return value;
}

function findInRounds<T extends { id: string }>(show: Show, id: string | null, list: (round: Round) => T[]) {
  for (const round of show.rounds) {
    const match = list(round).find((item) => item.id === id);
    if (match) return match;
  }
  return undefined;
}

export function findRound(show: Show, id: string | null): Round | undefined {
  return show.rounds.find((round) => round.id === id);
}

export function findParticipant(show: Show, id: string | null): Participant | undefined {
  return show.participants.find((participant) => participant.id === id);
}

export function findPerformance(show: Show, id: string | null): Performance | undefined {
  return findInRounds(show, id, (round) => round.performances);
}

export function findTieGroup(show: Show, id: string | null): TieGroup | undefined {
  return findInRounds(show, id, (round) => round.tieGroups);
}

export const getRound = (show: Show, id: string) => found(findRound(show, id), 'round');
export const getParticipant = (show: Show, id: string) => found(findParticipant(show, id), 'participant');
export const getPerformance = (show: Show, id: string) => found(findPerformance(show, id), 'performance');
export const getTieGroup = (show: Show, id: string) => found(findTieGroup(show, id), 'tie');

export function followUpOf(show: Show, round: Round): Round | undefined {
  return show.rounds.find((other) => other.parentRoundId === round.id);
}

export function runningRound(show: Show): Round | undefined {
  return show.rounds.find((round) => round.status === 'running');
}

/** The round, then its parent, and so on back to the first. */
export function chainOf(show: Show, round: Round): Round[] {
  const parent = findRound(show, round.parentRoundId);
  return parent ? [round, ...chainOf(show, parent)] : [round];
}

/** Looks up stage names by participant id. Make it once for a list. */
export function stageNames(show: Pick<Show, 'participants'>): (participantId: string) => string {
  const names = new Map(show.participants.map(({ id, stageName }) => [id, stageName]));
  return (participantId) => names.get(participantId) ?? '';
}

/** Looks up stage names by performance id. */
export function performerNames(show: Show): (performanceId: string) => string {
  const nameOf = stageNames(show);
  const performances = show.rounds.flatMap((round) => round.performances);
  const names = new Map(performances.map(({ id, participantId }) => [id, nameOf(participantId)]));
  return (performanceId) => names.get(performanceId) ?? '';
}

export function hasResult(performance: Performance): boolean {
  return performance.marksTenths !== null || performance.applausePlace !== null;
}

export function hasResults(round: Round): boolean {
  return round.performances.some(hasResult);
}

export function competing(round: Round): Performance[] {
  return round.performances.filter((performance) => performance.entry === 'competing');
}

/** The sections that this performance pages through. */
export function sectionsOf(show: Show, performance: Performance): string[] {
  const { sections } = getParticipant(show, performance.participantId);
  const selection = getRound(show, performance.roundId).textSelection[performance.participantId];
  return selection ? selection.flatMap((index) => sections[index] ?? []) : sections;
}
