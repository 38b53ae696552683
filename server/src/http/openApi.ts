import swagger from '@fastify/swagger';
import { errorReply, type Route } from '@pargar/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

function describe({ path, access, params, query, body, reply }: Route): FastifySchema {
  return {
    tags: path.split('/').slice(1, 2),
    description: `Access: ${access}.`,
    security: access === 'guest' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    params: params && jsonSchema(params, 'input'),
    querystring: query && jsonSchema(query, 'input'),
    body: body && jsonSchema(body, 'input'),
    response: {
      '2xx': { description: 'Done', ...(reply ? jsonSchema(reply, 'output') : { type: 'null' }) },
      default: { description: 'Refused or failed', $ref: 'Error#' },
    },
  };
}

/** Lets `app.swagger()` write the OpenAPI document from the contract, the first time that it is asked for. */
export async function describeRoutes(app: FastifyInstance, publicUrl: string): Promise<void> {
  app.addSchema({ $id: 'Error', ...jsonSchema(errorReply, 'output') });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pargar', version: '1.0.0' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    transform: ({ url, route: { config } }) => ({ url, schema: config?.route ? describe(config.route) : {} }),
  });
}
