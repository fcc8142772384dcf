import type { ApiErrorBody } from '@rafters/contracts/http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { PlatformError, type PlatformErrorCode } from '../platforms/platformError';
import { ApiError } from './apiError';

/** No platform error is a 401, because the phone signs out on that status. */
const PLATFORM_ERROR_STATUSES: Record<PlatformErrorCode, number> = {
  platform_not_found: 404,
  platform_unauthorized: 422,
  platform_rate_limited: 503,
  platform_timeout: 504,
  platform_unavailable: 502,
  platform_malformed_response: 502,
};

/** Converts anything thrown by a route or socket handler, and logs it if it is unexpected. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof PlatformError)
    return new ApiError(PLATFORM_ERROR_STATUSES[error.code], error.code, error.message);

  // Express and its body parser set `status` on the errors that a request causes.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError(413, 'request_too_large', "That's too large to send.");
  if (status === 400 || status === 415)
    return new ApiError(status, 'malformed_request', "We couldn't read that request.");

  logger.error({ err: error }, 'Unexpected error');
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, retryAfterSeconds } = toApiError(error, logger);
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message, retryAfterSeconds } } satisfies ApiErrorBody);
  };
}
