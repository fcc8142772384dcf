import type { ApiErrorDetail } from '@rafters/contracts/http';

/** A failed REST call or socket event. It is a plain object, so that it can be kept in the store. */
export interface ApiFailure extends ApiErrorDetail {
  /** 0 if no response arrived. */
  status: number;
}

export const REQUEST_TIMEOUT_MS = 15_000;

export const UNREACHABLE_FAILURE: ApiFailure = {
  status: 0,
  code: 'unreachable',
  message: "We couldn't reach Rafters. Check your connection and try again.",
};

export const TIMEOUT_FAILURE: ApiFailure = {
  status: 0,
  code: 'timeout',
  message: 'That took too long. Check your connection and try again.',
};

export const UNEXPECTED_FAILURE: ApiFailure = {
  status: 500,
  code: 'unexpected',
  message: 'Something went wrong. Please try again.',
};

/** Returns `error` if it is an `ApiFailure`, and `UNEXPECTED_FAILURE` otherwise. */
export function toApiFailure(error: unknown): ApiFailure {
  const isApiFailure = typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
  return isApiFailure ? (error as ApiFailure) : UNEXPECTED_FAILURE;
}

/** Returns the text to show for the `error` of a query or mutation, or undefined if there is no error. */
export function getErrorMessage(error: unknown): string | undefined {
  return error ? toApiFailure(error).message : undefined;
}
