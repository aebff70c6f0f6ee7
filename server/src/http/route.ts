import { parseInput, type Endpoint } from '@slam/rules';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { compress } from './compress';

export type Request = FastifyRequest<{ Params: Record<string, string | undefined> }>;

/** `organizer` owns the competition that the path leads to; `controller` adds the guests of its control link. */
export type Access = 'anyone' | 'account' | Endpoint['access'];

/** Says who is calling, or throws a refusal. It runs before the body is read. */
export type Guard<Caller> = { access: Access; admit(request: Request): Promise<Caller> };

type Description = {
  method: Endpoint['method'];
  path: string;
  summary: string;
  input?: z.ZodType;
  /** Absent for 204. It documents the answer, which is not checked at run time. */
  output?: z.ZodType;
  /** Media types, where the body or the answer is a file instead of JSON. */
  upload?: { types: string[]; maxBytes: number };
  download?: string[];
};

type Definition<Caller, Input, Output> = Description & {
  guard: Guard<Caller>;
  input?: z.ZodType<Input>;
  output?: z.ZodType<Output>;
  handle(call: {
    caller: Caller;
    input: Input;
    request: Request;
    reply: FastifyReply;
  }): NoInfer<Output> | Promise<NoInfer<Output>>;
};

/** Routes are data, so that the server, the OpenAPI document and the access tests all read one list. */
export type Route = Description & { access: Access; addTo(app: FastifyInstance): void };

export function route<Caller, Input, Output>(definition: Definition<Caller, Input, Output>): Route {
  const { guard, handle, ...description } = definition;
  const { method, path, upload, input: schema = z.custom<Input>() } = definition;
  const callers = new WeakMap<Request, Caller>();

  function register(app: FastifyInstance) {
    app.route({
      method,
      url: path,
      bodyLimit: upload?.maxBytes,
      async onRequest(request: Request) {
        callers.set(request, await guard.admit(request));
      },
      onSend: method === 'GET' && !definition.download ? compress : [],
      async handler(request: Request, reply) {
        reply.header('cache-control', 'no-store');
        const input = parseInput(schema, request.body ?? {});
        const answer = await handle({ caller: callers.get(request) as Caller, input, request, reply });
        return reply.code(answer === undefined ? 204 : 200).send(answer);
      },
    });
  }

  function registerUpload(app: FastifyInstance) {
    app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
      register(scope);
    });
  }

  return { ...description, access: guard.access, addTo: upload ? registerUpload : register };
}
