import type { ApiErrorBody } from '@rafters/contracts/http';
import axios, { isAxiosError } from 'axios';
import {
  REQUEST_TIMEOUT_MS,
  TIMEOUT_FAILURE,
  UNEXPECTED_FAILURE,
  UNREACHABLE_FAILURE,
  type ApiFailure,
} from './apiFailure';

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  body?: unknown;
}

export interface HttpClient {
  /** Resolves with the response body or the failure. It never rejects. */
  sendRequest(request: HttpRequest, token: string | null): Promise<{ data: unknown } | { error: ApiFailure }>;
}

function describeRequestError(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<ApiErrorBody> | null>(error)) return UNEXPECTED_FAILURE;
  // A proxy in front of the server can answer without the API's error body.
  if (error.response)
    return { ...UNEXPECTED_FAILURE, ...error.response.data?.error, status: error.response.status };
  return error.code === 'ETIMEDOUT' ? TIMEOUT_FAILURE : UNREACHABLE_FAILURE;
}

export function createHttpClient(apiUrl: string): HttpClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    async sendRequest({ url, method, params, body }, token) {
      try {
        const headers = token ? { Authorization: `Bearer ${token}` } : {};
        const response = await http.request({ url, method, params, headers, data: body });
        return { data: response.data };
      } catch (error) {
        return { error: describeRequestError(error) };
      }
    },
  };
}
