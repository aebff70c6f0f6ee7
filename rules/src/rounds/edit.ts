import type { RoundInput, RoundPatch } from '../api/inputs';
import { DEFAULT_TIME_LIMIT_SEC, LIMITS } from '../limits';
import type { Round, Show } from '../records';
import { conflict, forbidden, invalid } from '../refusal';
import type { Context } from '../show/context';
import { amend, amendRound } from '../show/edit';
import { findRound, followUpOf, getRound, hasResults } from '../show/lookup';
import { performancesFor, withCalibration } from './lineup';

/** Adds an empty round at `index`, for the editor's fields to fill. */
export function insertRound(show: Show, id: string, index: number): Show {
  if (show.rounds.length >= LIMITS.rounds)
    throw invalid({ name: `A competition holds at most ${LIMITS.rounds} rounds.` });
  const round: Round = {
    id,
    competitionId: show.competition.id,
    name: '',
    position: index + 1,
    type: 'jury',
    advanceCount: 0,
    status: 'pending',
    endedAt: null,
    timeLimitSec: DEFAULT_TIME_LIMIT_SEC,
    overtime: null,
    applauseVersion: 0,
    textSelection: {},
    parentRoundId: null,
    carryScores: false,
    advancingIds: [],
    keptLineupKey: null,
    performances: [],
    tieGroups: [],
    standings: [],
    groups: [],
    outOfDate: null,
  };
  return { ...show, rounds: [...show.rounds.slice(0, index), round, ...show.rounds.slice(index)] };
}

function checkSettings(show: Show, round: Round, next: Round): void {
  const followUp = followUpOf(show, round);
  if (next.type !== round.type && (hasResults(round) || followUp)) {
    throw invalid({ type: `${round.name} has results, so its type cannot change.` });
  }
  if (next.advanceCount !== round.advanceCount && followUp) {
    throw invalid({
      advanceCount: `${followUp.name} was made from this round, so the number who advance is fixed.`,
    });
  }
  if (next.type === 'unscored' && next.advanceCount > 0) {
    throw invalid({ advanceCount: 'Nobody advances from an unscored round.' });
  }
  if (next.carryScores && (next.type !== 'jury' || findRound(show, next.parentRoundId)?.type !== 'jury')) {
    throw invalid({ carryScores: 'Scores carry only from a jury round into its jury follow-up.' });
  }
}

/** Applies the fields of the round editor. */
export function fillRound(show: Show, id: string, fields: RoundPatch, context: Context): Show {
  const round = getRound(show, id);
  const { name, type, timeLimitSec, overtime, participantIds, calibrationIds } = fields;
  const advanceCount = fields.advanceCount ?? (type === 'unscored' ? 0 : undefined);
  const carryScores = fields.carryScores ?? (type && type !== 'jury' ? false : undefined);
  const settings = { name, type, advanceCount, timeLimitSec, overtime, carryScores };
  checkSettings(show, round, amend(round, settings));

  const lineup = participantIds ? performancesFor(show, round, participantIds, context) : round.performances;
  const next = amendRound(show, id, { ...settings, performances: withCalibration(lineup, calibrationIds) });
  if (round.status !== 'running') return next;
  return amend(next, { display: amend(show.display, { timerLimitSec: timeLimitSec }) });
}

export function addRound(show: Show, input: RoundInput, context: Context): Show {
  if (context.role !== 'organizer')
    throw forbidden('Only the organizer can add a round that is not a follow-up.');
  const id = input.id ?? context.newId();
  return findRound(show, id)
    ? show
    : fillRound(insertRound(show, id, show.rounds.length), id, input, context);
}

function moveRound(show: Show, id: string, position: number): Show {
  const others = show.rounds.filter((round) => round.id !== id);
  const rounds = [...others.slice(0, position - 1), getRound(show, id), ...others.slice(position - 1)];
  if (rounds.some((round, index) => rounds.slice(index).some((later) => later.id === round.parentRoundId))) {
    throw invalid({ position: 'A follow-up cannot come before the round that it follows.' });
  }
  return amend(show, { rounds });
}

export function updateRound(show: Show, id: string, patch: RoundPatch, context: Context): Show {
  if (context.role !== 'organizer' && Object.keys(patch).some((field) => field !== 'advanceCount')) {
    throw forbidden('Only the organizer can edit a round.');
  }
  const filled = fillRound(show, id, patch, context);
  return patch.position === undefined ? filled : moveRound(filled, id, patch.position);
}

export function whyRoundStays(show: Show, round: Round): string | null {
  const followUp = followUpOf(show, round);
  if (followUp) return `${round.name} cannot be deleted, because ${followUp.name} follows from it.`;
  return hasResults(round) ? `${round.name} has results and cannot be deleted.` : null;
}

export function deleteRound(show: Show, id: string): Show {
  const round = getRound(show, id);
  const reason = whyRoundStays(show, round);
  if (reason) throw conflict('has_results', reason);
  return { ...show, rounds: show.rounds.filter((other) => other !== round) };
}
