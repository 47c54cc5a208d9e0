import {
  type AccountEndpoint,
  accountEndpoints,
  type BusinessEndpoint,
  commands,
  push,
  queries,
  routeOf,
} from '@pos/core';
import { z } from 'zod';

const problem = {
  description: 'A refusal. `code` is stable; further fields give its facts.',
  content: {
    'application/problem+json': {
      schema: z.toJSONSchema(
        z.looseObject({ code: z.string(), status: z.int(), title: z.string(), detail: z.string() }),
      ),
    },
  },
};

function operationOf(operationId: string, endpoint: AccountEndpoint | BusinessEndpoint): object {
  const inPath = [...routeOf(endpoint).matchAll(/:(\w+)/g)].map(([, name]) => name);
  const input = z.toJSONSchema(endpoint.input, { io: 'input' });
  const elsewhere = endpoint.maxFileBytes ? [...inPath, 'file'] : inPath;
  const fields = Object.entries(input.properties ?? {}).filter(([name]) => !elsewhere.includes(name));
  const required = (input.required ?? []).filter((name) => !inPath.includes(name));
  const inQuery = endpoint.method === 'GET' || endpoint.maxFileBytes !== undefined;
  const body = { type: 'object', properties: Object.fromEntries(fields), required, additionalProperties: false };
  const { output } = endpoint;
  return {
    operationId,
    summary: endpoint.summary,
    ...('permission' in endpoint && { description: `Needs the permission \`${endpoint.permission}\`.` }),
    ...('access' in endpoint && endpoint.access === 'public' && { security: [] }),
    parameters: [
      ...inPath.map((name) => ({ name, in: 'path', required: true, schema: { type: 'string', format: 'uuid' } })),
      ...(inQuery
        ? fields.map(([name, schema]) => ({ name, in: 'query', required: required.includes(name), schema }))
        : []),
    ],
    ...(endpoint.maxFileBytes && { requestBody: { required: true, content: { 'application/octet-stream': {} } } }),
    ...(!inQuery &&
      fields.length > 0 && { requestBody: { required: true, content: { 'application/json': { schema: body } } } }),
    responses: {
      200: {
        description: 'Done',
        content:
          typeof output === 'string' ? { [output]: {} } : { 'application/json': { schema: z.toJSONSchema(output) } },
      },
      default: problem,
    },
  };
}

/** Made from the same declarations that the routes are, so it cannot drift from them. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries({ ...accountEndpoints, ...commands, ...queries, push })) {
    const path = routeOf(endpoint).replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(name, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Invoicing Point Sale', version: '1' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    security: [{ session: [] }],
    paths,
  };
}
