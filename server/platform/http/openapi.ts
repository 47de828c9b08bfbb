import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { routes, type RouteName } from '@lanyard/core/api';
import type { Route } from '@lanyard/core/api/route';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

const FILE = { type: 'string', format: 'binary' };
const refusal = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

function jsonSchema(schema: z.ZodType): object {
  return z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });
}

function describe(name: RouteName): FastifySchema {
  const { summary, access, params, query, body, upload, answer }: Route = routes[name];
  return {
    operationId: name,
    summary,
    description: `Open to: ${[access].flat().join(', ')}`,
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    ...(params && { params: jsonSchema(params) }),
    ...(query && { querystring: jsonSchema(query) }),
    ...(body && { body: jsonSchema(body) }),
    ...(upload && {
      consumes: ['multipart/form-data'],
      body: { type: 'object', properties: { file: FILE } },
    }),
    response: { 200: answer === 'file' ? FILE : jsonSchema(answer), default: jsonSchema(refusal) },
  };
}

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    info: { title: 'Lanyard', version: '1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  },
  transform: ({ url, route }) => ({
    url,
    schema: route.config?.routeName ? describe(route.config.routeName) : { hide: true },
  }),
};
