import type { ErrorResponse } from '@dove-va/contract/src/error-response';

/** An expected refusal. The error handler sends `body` to the client and logs nothing of it. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: ErrorResponse,
    readonly retryAfterS?: number,
  ) {
    super(body.message);
  }
}

export function createInvalidRequestError(field: string, reason: string): ApiError {
  return new ApiError(400, { code: 'invalid_request', message: `${field}: ${reason}`, field });
}
