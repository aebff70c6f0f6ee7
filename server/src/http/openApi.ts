import * as z from 'zod';

import { version } from '../../../package.json';
import type { Access, Route } from './route';

const WHO: Record<Access, string> = {
  anyone: 'Needs no session.',
  account: 'For a signed-in account.',
  organizer: 'For the organizer of the competition.',
  controller: 'For the organizer, and for guests with the control link.',
};

const errorBody = z.looseObject({
  code: z.string(),
  message: z.string().describe('Written to be shown as it is'),
  fields: z.record(z.string(), z.string()).optional().describe('With 422: a message for each invalid field'),
});

function json(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return { 'application/json': { schema: jsonSchema } };
}

const files = (types: string[]) => Object.fromEntries(types.map((type) => [type, {}]));

function operation({ method, path, summary, access, input, output, upload, download }: Route) {
  const body = upload ? files(upload.types) : method !== 'GET' && input && json(input, 'input');
  const answer = download ? files(download) : output && json(output, 'output');
  return {
    summary,
    description: WHO[access],
    tags: [path.split('/')[1]],
    security: access === 'anyone' ? [] : [{ session: [] }],
    parameters: [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...(body && { requestBody: { content: body } }),
    responses: {
      ...(answer ? { 200: { description: 'Done', content: answer } } : { 204: { description: 'Done' } }),
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(routes: Route[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Slam Scoring',
      version,
      description: 'Live changes come over the WebSocket at /competitions/{id}/live.',
    },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'Refused', content: json(errorBody, 'output') } },
    },
  };
}
