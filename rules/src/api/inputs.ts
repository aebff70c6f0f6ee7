import * as z from 'zod';

import { LIMITS } from '../limits';
import { competitionStatus, entry, overtimeRule, roundType, tieMethod, xoVote } from '../records';
import {
  idField,
  idsField,
  nameField,
  sectionsField,
  timeLimitField,
  versionField,
  wholeNumber,
} from './fields';

export const noInput = z.object({});

const retryId = idField
  .optional()
  .describe('Chosen by the client, so that a repeated request creates nothing more');

const competitionFields = z.object({
  name: nameField('a name', LIMITS.competitionName),
  date: z.iso.date('Enter a real date, as year-month-day.'),
  jurySize: wholeNumber(LIMITS.minJurors, LIMITS.maxJurors, 'A jury has 3 to 7 members.'),
  strikeScoring: z.boolean('Turn strike scoring on or off.'),
});

export const competitionInput = competitionFields.extend({ id: retryId });

export const competitionPatch = competitionFields
  .extend({
    status: competitionStatus,
    hosts: z.array(nameField('a host’s name')).max(LIMITS.hosts, `Name at most ${LIMITS.hosts} hosts.`),
  })
  .partial();

const stageName = nameField('a stage name');

export const participantInput = z.object({ stageName, sections: sectionsField.optional() });
export const participantPatch = participantInput.partial();

export const participantListInput = z.object({
  stageNames: z
    .array(stageName)
    .min(1, 'Enter a stage name.')
    .max(LIMITS.participants, `A competition holds at most ${LIMITS.participants} participants.`),
});

const roundFields = z.object({
  name: nameField('a name'),
  type: roundType,
  advanceCount: wholeNumber(
    0,
    LIMITS.participants,
    `Between 0 and ${LIMITS.participants} performers can advance.`,
  ),
  participantIds: idsField.describe('In running order'),
  calibrationIds: idsField.optional().describe('Those of participantIds who only calibrate the jury'),
  timeLimitSec: timeLimitField.optional(),
  overtime: overtimeRule.nullable().optional(),
  carryScores: z.boolean().optional(),
});

export const roundInput = roundFields.extend({
  id: retryId,
  parentRoundId: idField.nullish(),
  advancingIds: idsField.optional().describe('For a follow-up: the participants it was pre-filled with'),
});

export const roundPatch = roundFields
  .extend({ position: wholeNumber(1, LIMITS.rounds, `A position is between 1 and ${LIMITS.rounds}.`) })
  .partial();

export const endRoundInput = z.object({ confirmUnscored: z.boolean().optional() });

export const latePerformerInput = z.object({
  stageName: stageName.optional().describe('An existing participant of that name, else a new one'),
  participantId: idField.optional(),
  groupName: nameField('a group').optional(),
  entry: entry.optional(),
});

export const entryInput = z.object({ entry });

export const groupsInput = z.object({
  groups: z
    .array(z.object({ name: nameField('a group name'), participantIds: idsField }))
    .max(LIMITS.groups, `A round has at most ${LIMITS.groups} groups.`),
});

export const textSelectionInput = z.object({
  participantId: idField,
  sectionIndexes: z
    .array(wholeNumber(0, LIMITS.sections - 1, 'There is no such section.'))
    .max(LIMITS.sections)
    .nullable()
    .describe('Null selects all'),
});

export const lockInput = z.object({
  marksTenths: z
    .array(wholeNumber(0, LIMITS.markTenths, 'A mark is 0.0 to 10.0 with one decimal, sent as whole tenths.'))
    .max(LIMITS.maxJurors, 'A jury has 3 to 7 members.'),
  baseVersion: versionField,
  deductionTenths: wholeNumber(0, 999, 'A deduction is 0.0 to 99.9, sent as whole tenths.').optional(),
});

export const clearScoreInput = z.object({ baseVersion: versionField.optional() });

export const applauseOrderInput = z.object({
  order: idsField.describe('Performance ids, best first: all who compete in the round, or in one group'),
  baseVersion: versionField,
});

export const resolutionInput = z.object({
  method: tieMethod,
  order: idsField.optional().describe('Applause and manual: performance ids, best first'),
  votes: z
    .array(xoVote)
    .max(LIMITS.maxJurors * LIMITS.participants)
    .optional(),
  exceedAdvanceCount: z.boolean().optional(),
  baseVersion: versionField.optional(),
  keepSteps: versionField.optional().describe('To replace a result: how many earlier steps stay'),
});

export const lineupDecisionInput = z.object({
  action: z.enum(['update', 'keep']),
  key: z.string().max(16_000).optional().describe('The key of the change that the host saw'),
});

export type CompetitionInput = z.infer<typeof competitionInput>;
export type CompetitionPatch = z.infer<typeof competitionPatch>;
export type ParticipantInput = z.infer<typeof participantInput>;
export type RoundInput = z.infer<typeof roundInput>;
export type RoundPatch = z.infer<typeof roundPatch>;
export type LatePerformerInput = z.infer<typeof latePerformerInput>;
export type GroupsInput = z.infer<typeof groupsInput>;
export type TextSelectionInput = z.infer<typeof textSelectionInput>;
export type LockInput = z.infer<typeof lockInput>;
export type ApplauseOrderInput = z.infer<typeof applauseOrderInput>;
export type ResolutionInput = z.infer<typeof resolutionInput>;
export type LineupDecisionInput = z.infer<typeof lineupDecisionInput>;
