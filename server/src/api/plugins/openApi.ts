import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { refusalSchema } from '../schemas/refusal.ts';
import type { Api } from '../types.ts';

export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tuppence API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: (route) => {
      // Every route can refuse, always in the same shape.
      const response = { ...(route.schema.response ?? {}), default: refusalSchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });
}
