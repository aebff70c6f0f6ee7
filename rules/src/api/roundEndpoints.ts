import * as z from 'zod';

import { createFollowUp } from '../followUp/create';
import { decideLineup } from '../followUp/update';
import { performanceRecord, roundRecord, standingRecord, type Show } from '../records';
import { addRound, deleteRound, updateRound } from '../rounds/edit';
import { endRound, reopenRound, startRound } from '../rounds/lifecycle';
import {
  addLatePerformer,
  deletePerformance,
  latePerformerOf,
  selectText,
  setEntry,
  setGroups,
} from '../rounds/lineup';
import { findRound, followUpOf, found, getPerformance, getRound } from '../show/lookup';
import { finalStandings } from '../standings/final';
import { endpoint, NO_ANSWER, read } from './endpoint';
import {
  endRoundInput,
  entryInput,
  groupsInput,
  latePerformerInput,
  lineupDecisionInput,
  noInput,
  roundInput,
  roundPatch,
  textSelectionInput,
} from './inputs';

export const THE_ROUND = {
  output: roundRecord,
  answer: (show: Show, { id }: { id: string }) => getRound(show, id),
};

export const THE_PERFORMANCE = {
  output: performanceRecord,
  answer: (show: Show, { id }: { id: string }) => getPerformance(show, id),
};

const finalStandingsRecord = z.object({
  rows: z.array(standingRecord.extend({ roundId: z.uuid(), roundName: z.string() })),
  provisional: z.boolean(),
  winnerIds: z.array(z.uuid()),
});

export const roundEndpoints = {
  listRounds: read('/competitions/:id/rounds', 'List rounds', z.array(roundRecord), (show) => show.rounds),
  getRound: read('/rounds/:id', 'Read a round with its standings', roundRecord, getRound),
  getFinalStandings: read(
    '/rounds/:id/final-standings',
    'Read the standings over a round and its parents',
    finalStandingsRecord,
    (show, id) => finalStandings(show, getRound(show, id)),
  ),
  addRound: endpoint({
    method: 'POST',
    path: '/competitions/:id/rounds',
    summary: 'Add a round, or with parentRoundId a follow-up; guests can add only a follow-up',
    access: 'controller',
    input: roundInput,
    output: roundRecord,
    change: (show, { input, context }) =>
      (input.parentRoundId ? createFollowUp : addRound)(show, input, context),
    answer: (show, { input: { id = null, parentRoundId } }) =>
      found(
        parentRoundId
          ? followUpOf(show, getRound(show, parentRoundId))
          : (findRound(show, id) ?? show.rounds.at(-1)),
        'round',
      ),
  }),
  updateRound: endpoint({
    method: 'PATCH',
    path: '/rounds/:id',
    summary: 'Change a round; guests can change only advanceCount',
    access: 'controller',
    input: roundPatch,
    change: (show, { id, input, context }) => updateRound(show, id, input, context),
    ...THE_ROUND,
  }),
  deleteRound: endpoint({
    method: 'DELETE',
    path: '/rounds/:id',
    summary: 'Delete a round that has no results and no follow-up',
    access: 'organizer',
    input: noInput,
    change: (show, { id }) => deleteRound(show, id),
    ...NO_ANSWER,
  }),
  startRound: endpoint({
    method: 'POST',
    path: '/rounds/:id/start',
    summary: 'Start a round',
    access: 'controller',
    input: noInput,
    change: (show, { id }) => startRound(show, id),
    ...THE_ROUND,
  }),
  endRound: endpoint({
    method: 'POST',
    path: '/rounds/:id/end',
    summary: 'End a round and form its ties',
    access: 'controller',
    input: endRoundInput,
    change: (show, { id, input, context }) => endRound(show, id, input.confirmUnscored ?? false, context),
    ...THE_ROUND,
  }),
  reopenRound: endpoint({
    method: 'POST',
    path: '/rounds/:id/reopen',
    summary: 'Let an ended round run again',
    access: 'controller',
    input: noInput,
    change: (show, { id }) => reopenRound(show, id),
    ...THE_ROUND,
  }),
  decideLineup: endpoint({
    method: 'POST',
    path: '/rounds/:id/lineup',
    summary: 'Update or keep the line-up of a follow-up that is out of date',
    access: 'controller',
    input: lineupDecisionInput,
    change: (show, { id, input, context }) => decideLineup(show, id, input, context),
    ...THE_ROUND,
  }),
  setGroups: endpoint({
    method: 'PUT',
    path: '/rounds/:id/groups',
    summary: 'Split a pending round into groups; an empty list joins them again',
    access: 'organizer',
    input: groupsInput,
    change: (show, { id, input, context }) => setGroups(show, id, input, context),
    ...THE_ROUND,
  }),
  selectText: endpoint({
    method: 'PUT',
    path: '/rounds/:id/text-selection',
    summary: 'Choose which sections of a participant this round uses',
    access: 'organizer',
    input: textSelectionInput,
    change: (show, { id, input }) => selectText(show, id, input),
    ...THE_ROUND,
  }),

  listPerformances: read(
    '/rounds/:id/performances',
    'List the running order',
    z.array(performanceRecord),
    (show, id) => getRound(show, id).performances,
  ),
  getPerformance: read('/performances/:id', 'Read a performance', performanceRecord, getPerformance),
  addPerformer: endpoint({
    method: 'POST',
    path: '/rounds/:id/performances',
    summary: 'Add a late performer at the end of the round, or of a group',
    access: 'controller',
    input: latePerformerInput,
    output: performanceRecord,
    change: (show, { id, input, context }) => addLatePerformer(show, id, input, context),
    answer: (show, { id, input }) => {
      const participant = latePerformerOf(show, input);
      return found(
        getRound(show, id).performances.find(({ participantId }) => participantId === participant?.id),
        'performance',
      );
    },
  }),
  setEntry: endpoint({
    method: 'PATCH',
    path: '/performances/:id',
    summary: 'Mark a performer as competing, calibration or withdrawn',
    access: 'controller',
    input: entryInput,
    change: (show, { id, input }) => setEntry(show, id, input.entry),
    ...THE_PERFORMANCE,
  }),
  deletePerformance: endpoint({
    method: 'DELETE',
    path: '/performances/:id',
    summary: 'Take a performer without a result out of a round',
    access: 'organizer',
    input: noInput,
    change: (show, { id }) => deletePerformance(show, id),
    ...NO_ANSWER,
  }),
};
