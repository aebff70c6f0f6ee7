import type * as z from 'zod';

import type { Show } from '../records';
import type { Context, Role } from '../show/context';
import { competitionEndpoints } from './competitionEndpoints';
import { execute, type Endpoint } from './endpoint';
import { parseInput } from './fields';
import { resultEndpoints } from './resultEndpoints';
import { roundEndpoints } from './roundEndpoints';

export const endpoints = { ...competitionEndpoints, ...roundEndpoints, ...resultEndpoints };

export type EndpointName = keyof typeof endpoints;
export type InputOf<Name extends EndpointName> = z.input<(typeof endpoints)[Name]['input']>;
export type AnswerOf<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['output']>;

/** Checks the input and runs the named endpoint on a show in memory. */
export function perform<Name extends EndpointName>(
  show: Show,
  name: Name,
  id: string,
  input: InputOf<Name>,
  context: Context,
) {
  const definition: Endpoint = endpoints[name];
  const result = execute(definition, show, { id, input: parseInput(definition.input, input), context });
  return result as { show: Show; answer: AnswerOf<Name> };
}

/** The show as the server would leave it, for previews. Throws the `Refusal` that the server would give. */
export function preview<Name extends EndpointName>(
  show: Show,
  name: Name,
  id: string,
  input: InputOf<Name>,
  role: Role = 'organizer',
): Show {
  let count = 0;
  return perform(show, name, id, input, { role, now: Date.now(), newId: () => `preview-${count++}` }).show;
}
