import type { CompetitionInput, CompetitionPatch } from '../api/inputs';
import { DEFAULT_TIME_LIMIT_SEC } from '../limits';
import type { Competition, Show } from '../records';
import { conflict, invalid } from '../refusal';
import type { Context } from './context';
import { amend } from './edit';
import { runningRound } from './lookup';

export function newShow(input: CompetitionInput, ownerId: string, { now, newId }: Context): Show {
  const id = input.id ?? newId();
  return {
    competition: {
      ...input,
      id,
      ownerId,
      status: 'draft',
      hosts: [],
      logoId: null,
      createdAt: now,
      updatedAt: now,
    },
    participants: [],
    rounds: [],
    display: {
      competitionId: id,
      view: 'title',
      roundId: null,
      performanceId: null,
      sectionIndex: -1,
      timerLimitSec: DEFAULT_TIME_LIMIT_SEC,
      timerStartedAt: null,
      timerElapsedMs: 0,
      timerElapsedSec: 0,
      timerVisible: false,
      undo: null,
      revision: 0,
    },
  };
}

/** Jury size and strike mode cannot change under scores that were given by them. */
export function isJuryFrozen(show: Show): boolean {
  return show.rounds.some((round) => round.performances.some(({ marksTenths }) => marksTenths !== null));
}

export function updateCompetition(
  show: Show,
  changes: CompetitionPatch & Partial<Pick<Competition, 'logoId'>>,
  { now }: Context,
): Show {
  const competition = amend(show.competition, changes);
  if (competition === show.competition) return show;
  if (isJuryFrozen(show)) {
    if (competition.jurySize !== show.competition.jurySize) {
      throw invalid({ jurySize: 'The jury size cannot change while scores are locked.' });
    }
    if (competition.strikeScoring !== show.competition.strikeScoring) {
      throw invalid({ strikeScoring: 'Strike scoring cannot change while scores are locked.' });
    }
  }
  const running = runningRound(show);
  if (changes.status === 'finished' && running) {
    throw conflict('round_running', `End ${running.name} before you finish the competition.`, {
      roundId: running.id,
    });
  }
  return { ...show, competition: { ...competition, updatedAt: now } };
}
