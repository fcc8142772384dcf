import type { Platform } from '@rafters/contracts/linking';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import PQueue from 'p-queue';
import type { Pool } from 'pg';
import { z } from 'zod';
import { createPlatformError, type PlatformErrorCode } from './platformError';
import { pauseRequestBudget, waitForRequestBudget, type RequestBudget } from './requestBudget';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;
const MAX_RETRY_DELAY_MS = 30_000;

export interface RequestPolicy {
  budget: RequestBudget;
  /** Simultaneous requests from one instance. */
  concurrency: number;
  timeoutMs: number;
  retryCount: number;
  /** The first retry waits twice this long, and each further one doubles it. A longer `Retry-After` wins. */
  retryDelayMs: number;
  /** The least time between two requests to the platform from any client or instance, and the pause after a 429. */
  pacing?: { intervalMs: number; rateLimitPauseMs: number };
}

export interface PlatformClientOptions extends RequestPolicy {
  platform: Platform;
  baseUrl: string;
  /** Clients with the same name share one budget. The default is `platform`. */
  budgetName?: string;
}

export interface PlatformRequest extends Pick<AxiosRequestConfig, 'method' | 'params' | 'headers' | 'data'> {
  url: string;
  signal: AbortSignal;
  /** Goes ahead of queued requests, because a user or further requests wait for it. */
  isUrgent?: boolean;
}

/** HTTP within a platform's request budget, with retries. It follows no redirect. */
export interface PlatformClient {
  /** Returns any response with a status below 500, except 429. */
  sendRequest(request: PlatformRequest): Promise<AxiosResponse<unknown>>;
  /** Returns the validated body of `response`, or null for a 404 or a `null` body. */
  parseResponse<Body>(response: AxiosResponse<unknown>, schema: z.ZodType<Body>): Body | null;
  /** `sendRequest`, then `parseResponse`. */
  fetchJson<Body>(request: PlatformRequest, schema: z.ZodType<Body>): Promise<Body | null>;
}

function getFailureCode(error: AxiosError): PlatformErrorCode {
  if (error.response?.status === 429) return 'platform_rate_limited';
  return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT'
    ? 'platform_timeout'
    : 'platform_unavailable';
}

export function createPlatformClient(pool: Pool, options: PlatformClientOptions): PlatformClient {
  const { platform, pacing, budgetName = platform } = options;
  const pacingBudgetName = `${platform}-pacing`;
  const queue = new PQueue({ concurrency: options.concurrency });
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: options.timeoutMs,
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
    headers: { 'User-Agent': 'Rafters' },
    validateStatus: status => status < 500 && status !== 429,
  });
  // An interceptor also runs for each retry, so retries spend the budget too.
  http.interceptors.request.use(async config => {
    const signal = config.signal as AbortSignal;
    await waitForRequestBudget(pool, budgetName, options.budget, signal);
    if (pacing) {
      const pacingBudget = { burstSize: 1, requestsPerMinute: 60_000 / pacing.intervalMs };
      await waitForRequestBudget(pool, pacingBudgetName, pacingBudget, signal);
    }
    return config;
  });
  axiosRetry(http, {
    retries: options.retryCount,
    retryCondition: error => !axios.isCancel(error),
    retryDelay: (retryNumber, error) =>
      Math.min(exponentialDelay(retryNumber, error, options.retryDelayMs), MAX_RETRY_DELAY_MS),
    shouldResetTimeout: true,
  });

  async function sendRequest({ isUrgent, ...request }: PlatformRequest): Promise<AxiosResponse<unknown>> {
    try {
      return await queue.add(() => http.request(request), {
        priority: isUrgent ? 1 : 0,
        signal: request.signal,
      });
    } catch (error) {
      // An AxiosError holds the request headers, so it is never passed on as a cause.
      if (request.signal.aborted)
        throw createPlatformError(platform, 'platform_timeout', `${request.url}: aborted`);
      if (!axios.isAxiosError(error)) throw error;
      if (pacing && error.response?.status === 429)
        await pauseRequestBudget(pool, pacingBudgetName, pacing.rateLimitPauseMs);
      throw createPlatformError(platform, getFailureCode(error), `${request.url}: ${error.message}`);
    }
  }

  function parseResponse<Body>(
    { status, data, config }: AxiosResponse<unknown>,
    schema: z.ZodType<Body>,
  ): Body | null {
    if (status === 404 || (status === 200 && data === null)) return null;
    if (status !== 200)
      throw createPlatformError(platform, 'platform_unavailable', `${config.url}: status ${status}`);
    const result = schema.safeParse(data);
    if (result.success) return result.data;
    const problems = z.prettifyError(result.error).slice(0, 500);
    throw createPlatformError(platform, 'platform_malformed_response', `${config.url}: ${problems}`);
  }

  return {
    sendRequest,
    parseResponse,
    fetchJson: async (request, schema) => parseResponse(await sendRequest(request), schema),
  };
}
