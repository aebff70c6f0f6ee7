import * as z from 'zod';

import { displayInput } from '../display/messages';
import { setDisplay } from '../display/command';
import { competitionRecord, displayRecord, participantRecord, showRecord } from '../records';
import { updateCompetition } from '../show/competition';
import { found, getParticipant } from '../show/lookup';
import {
  addParticipant,
  addParticipants,
  deleteParticipant,
  participantNamed,
  updateParticipant,
} from '../show/participants';
import { endpoint, NO_ANSWER, read } from './endpoint';
import {
  competitionPatch,
  noInput,
  participantInput,
  participantListInput,
  participantPatch,
} from './inputs';

export const competitionEndpoints = {
  getShow: read('/competitions/:id', 'Read the whole show', showRecord, (show) => show),
  updateCompetition: endpoint({
    method: 'PATCH',
    path: '/competitions/:id',
    summary: 'Change, finish or resume a competition',
    access: 'organizer',
    input: competitionPatch,
    output: competitionRecord,
    change: (show, { input, context }) => updateCompetition(show, input, context),
    answer: (show) => show.competition,
  }),
  getDisplay: read(
    '/competitions/:id/display',
    'Read what is projected',
    displayRecord,
    (show) => show.display,
  ),
  setDisplay: endpoint({
    method: 'PATCH',
    path: '/competitions/:id/display',
    summary: 'Change what is projected, as display:set does on the socket',
    access: 'controller',
    input: displayInput,
    output: displayRecord,
    change: (show, { input, context }) => setDisplay(show, input, context),
    answer: (show) => show.display,
  }),

  listParticipants: read(
    '/competitions/:id/participants',
    'List participants',
    z.array(participantRecord),
    (show) => show.participants,
  ),
  getParticipant: read('/participants/:id', 'Read a participant', participantRecord, getParticipant),
  addParticipant: endpoint({
    method: 'POST',
    path: '/competitions/:id/participants',
    summary: 'Add a participant',
    access: 'controller',
    input: participantInput,
    output: participantRecord,
    change: (show, { input, context }) => addParticipant(show, input, context),
    answer: (show, { input }) => found(participantNamed(show, input.stageName), 'participant'),
  }),
  addParticipants: endpoint({
    method: 'POST',
    path: '/competitions/:id/participants/list',
    summary: 'Add several participants; names that are there already are passed over',
    access: 'organizer',
    input: participantListInput,
    output: z.array(participantRecord),
    change: (show, { input, context }) => addParticipants(show, input.stageNames, context),
    answer: (show, { input }) => input.stageNames.flatMap((name) => participantNamed(show, name) ?? []),
  }),
  updateParticipant: endpoint({
    method: 'PATCH',
    path: '/participants/:id',
    summary: 'Change a participant',
    access: 'organizer',
    input: participantPatch,
    output: participantRecord,
    change: (show, { id, input }) => updateParticipant(show, id, input),
    answer: (show, { id }) => getParticipant(show, id),
  }),
  deleteParticipant: endpoint({
    method: 'DELETE',
    path: '/participants/:id',
    summary: 'Delete a participant who has no result',
    access: 'organizer',
    input: noInput,
    change: (show, { id }) => deleteParticipant(show, id),
    ...NO_ANSWER,
  }),
};
