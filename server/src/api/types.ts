import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Fits 100 tasks of 50 options, or 100 long answers, in four-byte characters. */
export const LARGE_BODY_LIMIT_BYTES = 5 * 1024 * 1024;
export const DEFAULT_BODY_LIMIT_BYTES = 100 * 1024;
