import { dequal } from 'dequal/lite';

import type { ParticipantInput } from '../api/inputs';
import { LIMITS } from '../limits';
import type { Participant, Round, Show } from '../records';
import { conflict, invalid } from '../refusal';
import { nameKey } from '../text/paste';
import type { Context } from './context';
import { amend, amendIn } from './edit';
import { getParticipant, hasResult } from './lookup';

export function participantNamed(show: Show, stageName: string): Participant | undefined {
  const key = nameKey(stageName);
  return show.participants.find((participant) => nameKey(participant.stageName) === key);
}

function nameTaken({ stageName }: Participant) {
  return invalid({
    stageName: `${stageName} is in the list already. Add an initial to tell two poets apart.`,
  });
}

/** The same participant sent again is a repeat, and changes nothing. */
export function addParticipant(
  show: Show,
  { stageName, sections = [] }: ParticipantInput,
  context: Context,
): Show {
  const namesake = participantNamed(show, stageName);
  if (namesake?.stageName === stageName && dequal(namesake.sections, sections)) return show;
  if (namesake) throw nameTaken(namesake);
  if (show.participants.length >= LIMITS.participants) {
    throw invalid({ stageName: `A competition holds at most ${LIMITS.participants} participants.` });
  }
  const participant = {
    id: context.newId(),
    competitionId: show.competition.id,
    stageName,
    sections,
    createdAt: context.now,
  };
  return { ...show, participants: [...show.participants, participant] };
}

/** Adds the names that are not in the list yet. */
export function addParticipants(show: Show, names: string[], context: Context): Show {
  return names.reduce(
    (next, stageName) =>
      participantNamed(next, stageName) ? next : addParticipant(next, { stageName }, context),
    show,
  );
}

/** Where each old section is now: found by its text, or else in its old place if it was only reworded. */
function movedIndexes(before: string[], after: string[]): number[] {
  const unclaimed: (string | null)[] = [...after];
  const claim = (index: number) => {
    if (index >= 0) unclaimed[index] = null;
    return index;
  };
  return before
    .map((text) => claim(unclaimed.indexOf(text)))
    .map((found, index) => (found < 0 && unclaimed[index] ? claim(index) : found));
}

function withSelectionMoved(round: Round, participantId: string, moved: number[]): Round {
  const selection = round.textSelection[participantId];
  if (!selection) return round;
  const indexes = selection.map((index) => moved[index] ?? -1).filter((index) => index >= 0);
  return amend(round, {
    textSelection: { ...round.textSelection, [participantId]: indexes.sort((a, b) => a - b) },
  });
}

export function updateParticipant(show: Show, id: string, changes: Partial<ParticipantInput>): Show {
  const { sections } = getParticipant(show, id);
  const namesake = changes.stageName === undefined ? undefined : participantNamed(show, changes.stageName);
  if (namesake && namesake.id !== id) throw nameTaken(namesake);
  const moved = movedIndexes(sections, changes.sections ?? sections);
  return amend(show, {
    participants: amendIn<Participant>(show.participants, id, changes),
    rounds: show.rounds.map((round) => withSelectionMoved(round, id, moved)),
  });
}

export function whyParticipantStays(show: Show, id: string): string | null {
  const scoredIn = show.rounds.find((round) =>
    round.performances.some((performance) => performance.participantId === id && hasResult(performance)),
  );
  if (!scoredIn) return null;
  return `${getParticipant(show, id).stageName} has a result in ${scoredIn.name} and cannot be deleted. Mark them as withdrawn instead.`;
}

export function deleteParticipant(show: Show, id: string): Show {
  const reason = whyParticipantStays(show, id);
  if (reason) throw conflict('has_results', reason);
  return amend(show, {
    participants: show.participants.filter((participant) => participant.id !== id),
    rounds: show.rounds.map((round) =>
      amend(round, {
        performances: round.performances.filter(({ participantId }) => participantId !== id),
        textSelection: Object.fromEntries(Object.entries(round.textSelection).filter(([key]) => key !== id)),
      }),
    ),
  });
}
