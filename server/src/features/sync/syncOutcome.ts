import type { ApiErrorDetail } from '@rafters/contracts/http';
import { PLATFORM_NAMES } from '@rafters/contracts/linking';
import { CREDENTIALS_EXPIRED } from '@rafters/contracts/sync';
import type { Context } from '../../context';
import { toApiError } from '../../http/errorHandler';
import { isPermanentFailure, PlatformError } from '../../platforms/platformError';
import type { Connection } from './connectionQueries';

export interface SeasonResult {
  year: number;
  failure: ApiErrorDetail | null;
}

export interface ConnectionResult {
  connection: Connection;
  /** Why the list of seasons is incomplete. */
  listingFailure: ApiErrorDetail | null;
  /** Newest first. */
  seasons: SeasonResult[];
}

export interface SyncOutcome {
  failure: ApiErrorDetail | null;
  /** Whether the newest season is current. */
  isUpToDate: boolean;
}

/** Logs `error` and returns what the user is told. */
export function describeFailure({ logger, shutdownSignal }: Context, error: unknown): ApiErrorDetail {
  if (shutdownSignal.aborted)
    return { code: 'sync_interrupted', message: 'The sync was interrupted. It will continue shortly.' };
  if (error instanceof PlatformError)
    logger.warn({ code: error.code, detail: error.detail }, 'A platform request failed');
  const { code, message } = toApiError(error, logger);
  return { code, message };
}

function describeExpiry({ platform, encryptedCredentials }: Connection): ApiErrorDetail {
  const state = encryptedCredentials === null ? 'needed' : 'expired';
  return { code: CREDENTIALS_EXPIRED, message: `${PLATFORM_NAMES[platform]} sign-in ${state}` };
}

/** A league is in error if its newest season failed, or if a retry could recover an older one. */
export function summarizeSync(results: ConnectionResult[]): SyncOutcome {
  const primary = results.find(result => result.connection.isPrimary);
  const newestSeason = primary?.seasons[0];
  const newestFailure = newestSeason ? newestSeason.failure : primary?.listingFailure;
  // Platforms grant access by season, so only a refusal of the newest one means that the credentials have expired.
  if (primary && newestFailure?.code === 'platform_unauthorized')
    return { failure: describeExpiry(primary.connection), isUpToDate: false };
  if (newestFailure) return { failure: newestFailure, isUpToDate: false };

  const olderFailures = results.flatMap(({ seasons, listingFailure }) => [
    ...seasons.map(({ year, failure }) => ({ subject: `The ${year} season`, failure })),
    { subject: 'Earlier seasons', failure: listingFailure },
  ]);
  const recoverableFailures = olderFailures.filter(
    ({ failure }) => failure && !isPermanentFailure(failure.code),
  );
  const [first] = recoverableFailures;
  if (!first?.failure) return { failure: null, isUpToDate: true };

  const subject = recoverableFailures.length === 1 ? first.subject : 'Some seasons';
  return {
    failure: { code: 'season_failed', message: `${subject} couldn't be imported. ${first.failure.message}` },
    isUpToDate: true,
  };
}
