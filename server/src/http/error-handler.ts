import type { ErrorResponse } from '@dove-va/contract/src/error-response';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, createInvalidRequestError } from './api-error';

export const MAX_BODY_BYTES = 2048;

const NOT_FOUND: ErrorResponse = { code: 'not_found', message: 'No such resource.' };

/** Replaces the messages of Fastify and its plugins, which can quote the request. */
const BODY_BY_STATUS_CODE: Record<number, ErrorResponse> = {
  403: { code: 'forbidden', message: 'The path is not served.' },
  404: NOT_FOUND,
  413: { code: 'body_too_large', message: `body: exceeds ${MAX_BODY_BYTES} bytes`, field: 'body' },
  415: { code: 'unsupported_media_type', message: 'Content-Type must be application/json.' },
};

function toApiError(error: FastifyError | ApiError): ApiError | null {
  if (error instanceof ApiError) return error;
  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    return createInvalidRequestError(field, issue.message ?? 'invalid value');
  }
  const { statusCode = 500, code = '' } = error;
  if (statusCode < 400 || statusCode >= 500) return null;
  const body = BODY_BY_STATUS_CODE[statusCode];
  if (body) return new ApiError(statusCode, body);
  if (code.startsWith('FST_ERR_CTP_')) return createInvalidRequestError('body', 'expected JSON');
  return new ApiError(statusCode, { code: 'invalid_request', message: 'Malformed request.' });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const apiError = toApiError(error);
  if (!apiError) request.log.error({ err: error }, 'Request failed');
  if (apiError?.retryAfterS) reply.header('retry-after', apiError.retryAfterS);
  reply
    .code(apiError?.statusCode ?? 500)
    .header('cache-control', 'no-store')
    .send(apiError?.body ?? { code: 'internal_error', message: 'The request failed.' });
}

export function handleNotFound(): never {
  throw new ApiError(404, NOT_FOUND);
}
