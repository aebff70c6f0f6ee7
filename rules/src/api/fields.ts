import * as z from 'zod';

import { LIMITS } from '../limits';
import { invalid, type FieldMessages } from '../refusal';
import { cleanName, cleanText } from '../text/paste';

/** Control characters other than tab and line feed, and halves of surrogate pairs. */
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/u;

function text(label: string, max: number, clean: (value: string) => string) {
  return z
    .string(`Enter ${label}.`)
    .overwrite(clean)
    .min(1, `Enter ${label}.`)
    .refine((value) => [...value].length <= max, `Use at most ${max} characters for ${label}.`)
    .refine((value) => !UNSTORABLE.test(value), `Remove the control characters from ${label}.`)
    .meta({ maxLength: max });
}

export function nameField(label: string, max: number = LIMITS.name) {
  return text(label, max, cleanName);
}

export function wholeNumber(min: number, max: number, message: string) {
  return z.int(message).min(min, message).max(max, message);
}

export const idField = z.uuid('This is not a valid id.').toLowerCase();

export const idsField = z
  .array(idField, 'Send a list of ids.')
  .max(LIMITS.participants, `A round holds at most ${LIMITS.participants} performers.`)
  .refine((ids) => new Set(ids).size === ids.length, 'A performer is listed twice.');

export const versionField = wholeNumber(0, 2 ** 31 - 1, 'Send the version that this change is based on.');

export const timeLimitField = wholeNumber(1, LIMITS.timeLimitSec, 'A time limit is between 0:01 and 99:59.');

export const sectionsField = z
  .array(text('a section', LIMITS.sectionLength, cleanText))
  .max(LIMITS.sections, `A performer has at most ${LIMITS.sections} sections.`);

/** The first message for each top-level field. */
function fieldMessages(error: z.ZodError): FieldMessages {
  const fields: FieldMessages = {};
  for (const issue of error.issues) fields[String(issue.path[0] ?? 'body')] ??= issue.message;
  return fields;
}

/** The cleaned input, or a 422 refusal. Forms and the server both check with this. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw invalid(fieldMessages(result.error));
  return result.data;
}
