import type { Client } from './client';

export type JsonSchema = {
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
};

type Document = {
  paths: Record<
    string,
    Record<string, { requestBody?: { content: Record<string, { schema?: JsonSchema }> } }>
  >;
};

/** Every route that the server describes, so that a new one is tested without being listed. */
export async function operationsOf(client: Client) {
  const { paths } = await client.ok<Document>('GET', '/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      schema: requestBody?.content['application/json']?.schema,
    })),
  );
}

type Ids = { id: string; roundId: string; tieId: string; participantIds: string[]; performanceIds: string[] };

/** The path with the ids of a seeded show. */
export function pathIn(show: Ids, path: string, performer = 0): string {
  return path
    .replace('competitions/{id}', `competitions/${show.id}`)
    .replace('rounds/{id}', `rounds/${show.roundId}`)
    .replace('tie-groups/{id}', `tie-groups/${show.tieId}`)
    .replace('participants/{id}', `participants/${show.participantIds[performer]}`)
    .replace('performances/{id}', `performances/${show.performanceIds[performer]}`)
    .replace('{kind}', 'control');
}
