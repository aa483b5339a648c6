import { IANAZone } from 'luxon';
import { z } from 'zod';
import { sanitizeLine, sanitizeText } from '../../domain/text.ts';

export const idParamsSchema = z.object({ id: z.guid() });
export const pageQuerySchema = z.object({ cursor: z.string().max(300).optional() });
export const noContentSchema = z.undefined().describe('No content');
export const countSchema = z.int();
export const centsSchema = z.int();
export const textSchema = z.string().overwrite(sanitizeText);
export const lineSchema = z.string().overwrite(sanitizeLine);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => IANAZone.isValidZone(name), 'Use an IANA time zone, such as America/New_York.');

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Documents a streamed body. Streams bypass the serializer, so the return type does not constrain `send`. */
export function describeFileResponse(mediaType: string): unknown {
  return { 200: { description: mediaType, content: { [mediaType]: { schema: z.string() } } } };
}

/** Documents a body that the route sends as JSON text, which likewise bypasses the serializer. */
export function describeSerializedResponse(schema: z.ZodType): unknown {
  return { 200: schema };
}
