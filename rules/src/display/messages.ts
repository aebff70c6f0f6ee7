import * as z from 'zod';

import { idField, timeLimitField, wholeNumber } from '../api/fields';
import { LIMITS } from '../limits';
import { view } from '../records';

export const displayPatch = z
  .strictObject({
    view,
    roundId: idField,
    performanceId: idField,
    sectionIndex: wholeNumber(-1, LIMITS.sections - 1, 'There is no such section.'),
    timerLimitSec: timeLimitField,
    timerVisible: z.boolean(),
    timer: z.enum(['start', 'pause', 'reset']),
    undo: z.literal(true).describe('Takes back the last change of performer, or the last reset'),
  })
  .partial();

export const displayInput = z.object({
  patch: displayPatch,
  forPerformanceId: idField.nullish().describe('Refuses the command if someone else is on stage by now'),
  expiresAt: z
    .number()
    .optional()
    .describe('Refuses the command after this time, by the clock of the server'),
});

export const clientMessage = z.discriminatedUnion('type', [
  displayInput.extend({
    type: z.literal('display:set'),
    id: z.union([z.string().max(64), z.number()]).optional(),
  }),
  z.object({ type: z.literal('ping'), t: z.number() }),
]);

export type DisplayPatch = z.infer<typeof displayPatch>;
export type DisplayInput = z.infer<typeof displayInput>;
export type ClientMessage = z.infer<typeof clientMessage>;
