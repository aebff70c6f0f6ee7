import * as z from 'zod';

import { scoreRecord, standingRecord, tieGroupRecord, xoVote, type Show } from '../records';
import { clearApplauseOrder, saveApplauseOrder } from '../scoring/applause';
import { clearScore, lockScore, setCorrecting } from '../scoring/lock';
import { scoresOf } from '../scoring/totals';
import { getPerformance, getRound, getTieGroup } from '../show/lookup';
import { reopenedTies, reopenTie, resolveTie } from '../ties/resolve';
import { endpoint, NO_ANSWER, read } from './endpoint';
import { applauseOrderInput, clearScoreInput, lockInput, noInput, resolutionInput } from './inputs';
import { THE_PERFORMANCE, THE_ROUND } from './roundEndpoints';

const NEW_STANDINGS = {
  output: z.object({
    standings: z.array(standingRecord),
    reopenedTieGroups: z.array(tieGroupRecord),
    scoreVersion: z.int(),
  }),
  answer(show: Show, { id }: { id: string }, before: Show) {
    const { roundId, scoreVersion } = getPerformance(show, id);
    return {
      standings: getRound(show, roundId).standings,
      reopenedTieGroups: reopenedTies(before, show),
      scoreVersion,
    };
  },
};

export const resultEndpoints = {
  listScores: read(
    '/performances/:id/score',
    'List the marks of a performance',
    z.array(scoreRecord),
    (show, id) => scoresOf(getPerformance(show, id)),
  ),
  lockScore: endpoint({
    method: 'PUT',
    path: '/performances/:id/score',
    summary: 'Lock all marks of a performance',
    access: 'controller',
    input: lockInput,
    change: (show, { id, input, context }) => lockScore(show, id, input, context),
    ...NEW_STANDINGS,
  }),
  clearScore: endpoint({
    method: 'DELETE',
    path: '/performances/:id/score',
    summary: 'Clear a score that was locked on the wrong performer',
    access: 'controller',
    input: clearScoreInput,
    change: (show, { id, input }) => clearScore(show, id, input.baseVersion),
    ...NEW_STANDINGS,
  }),
  openCorrection: endpoint({
    method: 'PUT',
    path: '/performances/:id/correction',
    summary: 'Return a score to draft; its locked marks count until the next lock',
    access: 'controller',
    input: noInput,
    change: (show, { id }) => setCorrecting(show, id, true),
    ...THE_PERFORMANCE,
  }),
  discardCorrection: endpoint({
    method: 'DELETE',
    path: '/performances/:id/correction',
    summary: 'Discard a correction',
    access: 'controller',
    input: noInput,
    change: (show, { id }) => setCorrecting(show, id, false),
    ...THE_PERFORMANCE,
  }),

  saveApplauseOrder: endpoint({
    method: 'PUT',
    path: '/rounds/:id/applause-order',
    summary: 'Rank an applause round',
    access: 'controller',
    input: applauseOrderInput,
    change: (show, { id, input }) => saveApplauseOrder(show, id, input),
    ...THE_ROUND,
  }),
  clearApplauseOrder: endpoint({
    method: 'DELETE',
    path: '/rounds/:id/applause-order',
    summary: 'Clear the ranking of an applause round',
    access: 'organizer',
    input: noInput,
    change: (show, { id }) => clearApplauseOrder(show, id),
    ...THE_ROUND,
  }),

  listTieGroups: read(
    '/rounds/:id/tie-groups',
    'List the ties of a round',
    z.array(tieGroupRecord),
    (show, id) => getRound(show, id).tieGroups,
  ),
  getTieGroup: read('/tie-groups/:id', 'Read a tie', tieGroupRecord, getTieGroup),
  listVotes: read(
    '/tie-groups/:id/votes',
    'List the X/O votes of a tie',
    z.array(xoVote.extend({ tieGroupId: z.uuid(), step: z.int() })),
    (show, id) =>
      getTieGroup(show, id).steps.flatMap(({ votes }, step) =>
        votes.map((vote) => ({ ...vote, tieGroupId: id, step })),
      ),
  ),
  resolveTie: endpoint({
    method: 'POST',
    path: '/tie-groups/:id/resolution',
    summary: 'Apply a method to a tie; it stays open if that does not settle it',
    access: 'controller',
    input: resolutionInput,
    output: tieGroupRecord,
    change: (show, { id, input, context }) => resolveTie(show, id, input, context),
    answer: (show, { id }) => getTieGroup(show, id),
  }),
  reopenTie: endpoint({
    method: 'DELETE',
    path: '/tie-groups/:id/resolution',
    summary: 'Reopen a tie, clearing its votes and order',
    access: 'controller',
    input: noInput,
    change: (show, { id }) => reopenTie(show, id),
    ...NO_ANSWER,
  }),
};
