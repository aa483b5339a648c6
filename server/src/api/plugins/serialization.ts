import buildStringifier, { type AnySchema } from 'fast-json-stringify';
import { z } from 'zod';
import type { Api } from '../types.ts';

/**
 * Compiles each response schema with fast-json-stringify, which is several times faster than
 * encoding through Zod and likewise omits every property that the schema does not name.
 */
export function registerSerialization(api: Api): void {
  const stringifiers = new Map<z.ZodType, (data: unknown) => string>();

  api.setSerializerCompiler<z.ZodType>(({ schema }) => (data) => {
    const stringify = stringifiers.get(schema) ?? compileStringifier(schema);
    stringifiers.set(schema, stringify);
    return stringify(data);
  });
}

function compileStringifier(schema: z.ZodType): (data: unknown) => string {
  const jsonSchema = z.toJSONSchema(schema, {
    // This target writes `nullable` in place of `anyOf`, which would validate each value at run time.
    target: 'openapi-3.0',
    // An empty registry inlines the named schemas.
    metadata: z.registry(),
    unrepresentable: 'any',
    override: ({ zodSchema, jsonSchema: convertedSchema }) => {
      if (zodSchema instanceof z.ZodDate)
        Object.assign(convertedSchema, { type: 'string', format: 'date-time' });
      // The only union is an answer's value, which holds no object and is written as it is.
      if (zodSchema instanceof z.ZodUnion) delete convertedSchema.anyOf;
    },
  });
  return buildStringifier(jsonSchema as AnySchema);
}
