import { endpoints, type Endpoint } from '@slam/rules';
import * as z from 'zod';

import { route } from '../http/route';
import type { Services } from '../services';
import type { RecordKind } from './locate';

/** One route for each entry of the rules' table. */
export function showRoutes({ guards, shows }: Services) {
  return Object.values(endpoints).map((endpoint: Endpoint) => {
    const { method, path, summary, access, input, output } = endpoint;
    return route({
      method,
      path,
      summary,
      guard: guards.show(access, path.split('/')[1] as RecordKind),
      input,
      output: output instanceof z.ZodUndefined ? undefined : output,
      handle: ({ caller, input }) => shows.run(caller, endpoint, caller.id, input),
    });
  });
}
