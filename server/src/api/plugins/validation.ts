import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { RefusalError } from '../../domain/refusal.ts';
import { formatCount } from '../../domain/text.ts';
import type { Api } from '../types.ts';

export function registerValidation(api: Api): void {
  const compileValidator: FastifySchemaCompiler<z.ZodType> =
    ({ schema }) =>
    (data: unknown) => {
      const result = schema.safeParse(data, { error: describeIssue });
      if (result.success) return { value: result.data };
      const [issue] = result.error.issues;
      return {
        error: new RefusalError('INVALID_INPUT', { field: issue?.path.join('.'), message: issue?.message }),
      };
    };
  api.setValidatorCompiler(compileValidator);

  // Many clients send a Content-Type with every POST, which Fastify refuses on an empty body.
  api.addHook('onRequest', (request, _reply, done) => {
    const { headers } = request.raw;
    if (headers['transfer-encoding'] === undefined && (headers['content-length'] ?? '0') === '0') {
      delete headers['content-type'];
    }
    done();
  });
}

/** Words an issue whose schema has no message of its own, naming the field. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.length ? issue.path.join('.') : 'The request body';
  switch (issue.code) {
    case 'too_small':
      return `${field} must be at least ${describeBound(issue.origin, issue.minimum)}.`;
    case 'too_big':
      return `${field} must be at most ${describeBound(issue.origin, issue.maximum)}.`;
    case 'invalid_value':
      return `${field} must be one of: ${issue.values.join(', ')}.`;
    case 'invalid_type':
      return issue.input === undefined
        ? `${field} is required.`
        : `${field} must be of type ${issue.expected}.`;
    default:
      return `${field} is not valid.`;
  }
}

function describeBound(origin: string, bound: number | bigint): string {
  const count = formatCount(Number(bound));
  const pluralSuffix = bound === 1 ? '' : 's';
  if (origin === 'string') return `${count} character${pluralSuffix} long`;
  if (origin === 'array') return `${count} item${pluralSuffix} long`;
  return count;
}
