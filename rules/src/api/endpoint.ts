import * as z from 'zod';

import type { Show } from '../records';
import { forbidden } from '../refusal';
import type { Context } from '../show/context';
import { amend } from '../show/edit';
import { settle } from '../show/settle';
import { noInput } from './inputs';

export type Request<Input> = { id: string; input: Input; context: Context };

/** One thing that can be asked of a show. The server's routes and the app's client are both made from these. */
export type Endpoint<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Its first segment says what kind of record `:id` names. */
  path: `/${'competitions' | 'participants' | 'rounds' | 'performances' | 'tie-groups'}/:id${string}`;
  summary: string;
  /** Controllers are the organizer and guests with the control link. */
  access: 'organizer' | 'controller';
  input: Input;
  output: Output;
  /** Absent for reads. */
  change?(show: Show, request: Request<z.output<Input>>): Show;
  answer(show: Show, request: Request<z.output<Input>>, before: Show): z.output<Output>;
};

export function endpoint<Input extends z.ZodType, Output extends z.ZodType>(
  definition: Endpoint<Input, Output>,
) {
  return definition;
}

export function read<Output extends z.ZodType>(
  path: Endpoint['path'],
  summary: string,
  output: Output,
  select: (show: Show, id: string) => z.output<Output>,
) {
  return endpoint({
    method: 'GET',
    path,
    summary,
    access: 'controller',
    input: noInput,
    output,
    answer: (show, { id }) => select(show, id),
  });
}

/** Sent as 204. */
export const NO_ANSWER = { output: z.undefined(), answer: () => undefined };

/** Whether more than the display differs, so that controllers have to read the show again. */
export function dataChanged(before: Show, after: Show): boolean {
  return (
    before.competition !== after.competition ||
    before.participants !== after.participants ||
    before.rounds !== after.rounds
  );
}

/** What a rule returned, settled and given the next revision; `before` itself if nothing changed. */
export function concludeChange(before: Show, changed: Show, { newId }: Context): Show {
  const show = dataChanged(before, changed) ? settle(changed, before, newId) : changed;
  return show === before
    ? before
    : { ...show, display: amend(show.display, { revision: before.display.revision + 1 }) };
}

/** Runs an endpoint on parsed input. Throws a `Refusal`, and never mutates `before`. */
export function execute<Input extends z.ZodType, Output extends z.ZodType>(
  definition: Endpoint<Input, Output>,
  before: Show,
  request: Request<z.output<Input>>,
): { show: Show; answer: z.output<Output> } {
  if (definition.access === 'organizer' && request.context.role !== 'organizer') {
    throw forbidden('Only the organizer can do this.');
  }
  const show = concludeChange(before, definition.change?.(before, request) ?? before, request.context);
  return { show, answer: definition.answer(show, request, before) };
}
