import { pathFields } from '@repair-shop/core';
import * as z from 'zod';
import type { Route } from './route';

const UUID = { type: 'string', format: 'uuid' };
const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

function jsonSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const { $schema: _dialect, ...rest } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return rest;
}

const json = (schema: object): object => ({ content: { 'application/json': { schema } } });

function operationOf({ summary, path, access, query, body, upload, keyed, answers }: Route): object {
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  return {
    summary,
    'x-access': access,
    security: access === 'open' ? [] : [{ bearer: [] }],
    parameters: [
      ...pathFields(path).map((name) => ({ name, in: 'path', required: true, schema: UUID })),
      ...Object.entries(properties).map(([name, schema]) => ({
        name,
        in: 'query',
        required: required.includes(name),
        schema,
      })),
      ...(keyed
        ? [
            { name: 'Idempotency-Key', in: 'header', required: true, schema: UUID },
            { name: 'X-Device-Id', in: 'header', required: false, schema: UUID },
            { name: 'X-Currency', in: 'header', required: false, schema: { type: 'string', pattern: '^[A-Z]{3}$' } },
          ]
        : []),
    ],
    ...(body && { requestBody: { required: true, ...json(jsonSchema(body)) } }),
    ...(upload && { requestBody: { required: true, content: { [upload]: {} } } }),
    responses: {
      '2XX': { description: 'Done', ...(answers && json(jsonSchema(answers()))) },
      default: { description: 'Refused', ...json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(routes: readonly Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes)
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(route);
  return {
    openapi: '3.1.0',
    info: { title: 'Repair Shop', version: '1' },
    paths,
    components: {
      schemas: { Error: jsonSchema(errorSchema) },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
