import { httpStatusOf } from '@lanyard/core/api/exchange';
import { refuse, Refused, type Refusal } from '@lanyard/core/rules/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export const JSON_REQUIRED = refuse('unsupported_type', 'Send this request as JSON');
const UNREADABLE = refuse('malformed', 'This request could not be read');
const SERVER_ERROR = refuse('server_error', 'Something went wrong on our side. Try again shortly');

const FASTIFY_REFUSALS: Record<number, Refusal> = {
  413: refuse('too_large', 'This request is too large'),
  415: JSON_REQUIRED,
  429: refuse('too_many', 'Too many requests. Wait a minute and try again'),
};

function refusalFor(error: FastifyError | Refused): Refusal {
  if (error instanceof Refused) return error.refusal;
  const { statusCode = 500 } = error;
  return statusCode >= 500 ? SERVER_ERROR : (FASTIFY_REFUSALS[statusCode] ?? UNREADABLE);
}

export function answerFailure(
  error: FastifyError | Refused,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (refusal === SERVER_ERROR) request.log.error({ err: error, route: request.routeOptions.url });
  reply.code(httpStatusOf(refusal)).send(refusal);
}
