import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Api } from '../context';

const BINARY = { type: 'string', format: 'binary' };

/** Describes the routes that are added after this. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Handwritten Notes Planner', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      // Files are streamed, so their routes have no zod schema to describe them.
      if (schema.consumes) schema.body = BINARY;
      if (schema.produces) schema.response = { 200: BINARY };
      return { schema, url };
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
