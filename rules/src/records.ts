import * as z from 'zod';

const id = z.uuid();
const ids = z.array(id);
const int = z.int();
const timestamp = z.int().describe('Milliseconds since 1970, by the clock of the server');

export const roundType = z.enum(['jury', 'applause', 'unscored']);
export const entry = z.enum(['competing', 'calibration', 'withdrawn']);
export const tieMethod = z.enum(['applause', 'xo', 'noStrike', 'manual', 'shared']);
export const view = z.enum(['title', 'break', 'performer', 'interim', 'final']);
export const competitionStatus = z.enum(['draft', 'live', 'finished']);
export const linkKind = z.enum(['projector', 'control']);

export const userRecord = z.object({ id, email: z.string(), displayName: z.string(), createdAt: timestamp });

export const competitionRecord = z.object({
  id,
  ownerId: id,
  name: z.string(),
  date: z.iso.date(),
  jurySize: int,
  strikeScoring: z.boolean(),
  status: competitionStatus,
  hosts: z.array(z.string()),
  logoId: id.nullable().describe('The picture is at /logos/{logoId}'),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const participantRecord = z.object({
  id,
  competitionId: id,
  stageName: z.string(),
  sections: z.array(z.string()),
  createdAt: timestamp,
});

export const performanceRecord = z.object({
  id,
  roundId: id,
  participantId: id,
  order: int.describe('Place in the running order, from 1'),
  groupName: z.string().nullable(),
  entry,
  freesSeat: z.boolean().describe('Left a follow-up round before it ended, so the next best may move up'),
  marksTenths: z.array(int).nullable().describe('The locked marks, in juror order'),
  deductionTenths: int,
  lockedAt: timestamp.nullable(),
  scoreVersion: int.describe('0 until the first lock'),
  correcting: z.boolean().describe('Someone is editing the score; the locked marks still count'),
  elapsedMs: int.nullable().describe('The time on the timer when it was last paused'),
  applausePlace: int.nullable(),
  finalPlace: int.nullable().describe('Set once the round has ended'),
  placeShared: z.boolean(),
});

export const scoreRecord = z.object({
  performanceId: id,
  juror: int,
  value: z.number(),
  state: z.enum(['draft', 'locked']),
  lockedAt: timestamp.nullable(),
});

export const standingRecord = z.object({
  performanceId: id,
  participantId: id,
  groupName: z.string().nullable(),
  entry,
  place: int.nullable(),
  totalTenths: int.nullable().describe('What ranks: after any deduction, with any carried score'),
  ownTenths: int.nullable().describe('This round alone, after any deduction'),
  carriedTenths: int.nullable().describe('Null unless the round carries scores'),
  deductionTenths: int,
  rawSumTenths: int.nullable().describe('All marks of the rounds that count, with none struck'),
  gaveUpSeat: z.boolean().describe('Left the follow-up round; keeps the place but takes no seat'),
  outcome: z.enum(['advances', 'undecided', 'out']).nullable(),
});

export const xoVote = z.object({ juror: int, performanceId: id, mark: z.enum(['X', 'O']) });

export const tieStep = z.object({
  method: tieMethod,
  tiers: z.array(ids).describe('The whole group after this step, best first; a tier is still level'),
  votes: z.array(xoVote).describe('X/O only'),
  rawSums: z.record(z.string(), int).describe('Without strikes only: the sums that decided'),
  sharedSeats: int.nullable().describe('Shared rank at the cut only: the seats that were left'),
});

export const tieGroupRecord = z.object({
  id,
  roundId: id,
  performanceIds: ids,
  steps: z.array(tieStep),
  status: z.enum(['open', 'resolved']),
  seats: int.describe('How many seats in the next round fall to this group'),
  version: int,
  atCutoff: z.boolean(),
  decidesWinner: z.boolean(),
  method: tieMethod.nullable(),
  resultOrder: ids,
  contenderIds: ids.describe('Whom the next method has to separate; empty once resolved'),
  place: int,
  groupName: z.string().nullable(),
});

export const overtimeRule = z.object({
  graceSec: z.int().min(0).max(600),
  stepSec: z.int().min(1).max(600),
  stepTenths: z.int().min(1).max(100),
});

export const lineupChange = z.object({
  key: z.string().describe('Names this change; Update and Keep send it back'),
  movesIn: ids,
  movesOut: ids,
  undecided: ids,
});

export const roundRecord = z.object({
  id,
  competitionId: id,
  name: z.string(),
  position: int.describe('From 1'),
  type: roundType,
  advanceCount: int,
  status: z.enum(['pending', 'running', 'ended']),
  endedAt: timestamp.nullable(),
  timeLimitSec: int,
  overtime: overtimeRule.nullable(),
  applauseVersion: int,
  textSelection: z.record(z.string(), z.array(int)).describe('Section indexes by participant; absent is all'),
  parentRoundId: id.nullable(),
  carryScores: z.boolean(),
  advancingIds: ids.describe('The participants who had advanced when the line-up was last set'),
  keptLineupKey: z.string().nullable(),
  performances: z.array(performanceRecord),
  tieGroups: z.array(tieGroupRecord),
  standings: z.array(standingRecord),
  groups: z.array(z.object({ name: z.string(), participantIds: ids })),
  outOfDate: lineupChange.nullable().describe('Set while the line-up differs from who advances now'),
});

const stageFields = {
  view,
  roundId: id.nullable(),
  performanceId: id.nullable(),
  sectionIndex: int.describe('-1 shows the name alone'),
  timerLimitSec: int,
  timerStartedAt: timestamp.nullable(),
  timerElapsedMs: int.describe('Run before timerStartedAt'),
};

export const displayRecord = z.object({
  competitionId: id,
  ...stageFields,
  timerElapsedSec: int,
  timerVisible: z.boolean(),
  undo: z.object({ ...stageFields, takenAt: timestamp }).nullable(),
  revision: int,
});

export const showRecord = z.object({
  competition: competitionRecord,
  participants: z.array(participantRecord),
  rounds: z.array(roundRecord),
  display: displayRecord,
});

export const linkRecord = z.object({
  id,
  competitionId: id,
  kind: linkKind,
  token: z.string(),
  pin: z.string().optional(),
  url: z.string(),
});

export type RoundType = z.infer<typeof roundType>;
export type Entry = z.infer<typeof entry>;
export type TieMethod = z.infer<typeof tieMethod>;
export type View = z.infer<typeof view>;
export type LinkKind = z.infer<typeof linkKind>;
export type User = z.infer<typeof userRecord>;
export type Competition = z.infer<typeof competitionRecord>;
export type Participant = z.infer<typeof participantRecord>;
export type Performance = z.infer<typeof performanceRecord>;
export type Score = z.infer<typeof scoreRecord>;
export type Standing = z.infer<typeof standingRecord>;
export type XoVote = z.infer<typeof xoVote>;
export type TieStep = z.infer<typeof tieStep>;
export type TieGroup = z.infer<typeof tieGroupRecord>;
export type OvertimeRule = z.infer<typeof overtimeRule>;
export type LineupChange = z.infer<typeof lineupChange>;
export type Round = z.infer<typeof roundRecord>;
export type DisplayState = z.infer<typeof displayRecord>;
export type Show = z.infer<typeof showRecord>;
export type ShareLink = z.infer<typeof linkRecord>;
