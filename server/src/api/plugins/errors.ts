import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RefusalError } from '../../domain/refusal.ts';
import { formatCount } from '../../domain/text.ts';
import type { Api } from '../types.ts';

export function registerErrorHandling(api: Api): void {
  api.setErrorHandler(sendErrorResponse);
  api.setNotFoundHandler(() => {
    throw new RefusalError('NOT_FOUND');
  });
}

export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = convertToRefusal(error, request);
  if (refusal.statusCode >= 500) request.log.error({ err: error.cause ?? error }, 'Request failed');
  void reply.code(refusal.statusCode).type('application/json').send(refusal.getResponseBody());
}

function convertToRefusal(error: FastifyError, request: FastifyRequest): RefusalError {
  if (error instanceof RefusalError) return error;

  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limitKilobytes = formatCount(request.routeOptions.bodyLimit / 1024);
    return new RefusalError('TOO_LARGE', {
      message: `The request body is over the limit of ${limitKilobytes} KB.`,
    });
  }
  if (statusCode === 404) return new RefusalError('NOT_FOUND');
  if (statusCode === 429) return new RefusalError('RATE_LIMITED');
  if (statusCode === 503) return new RefusalError('UNAVAILABLE');
  if (statusCode < 500) return new RefusalError('INVALID_INPUT', { message: error.message });
  return new RefusalError('INTERNAL_ERROR');
}
