import type { Router } from 'express';
import type { Context } from './context';
import type { Job } from './jobs/jobQueue';

/** A route's router decides who may call it. */
export interface Routers {
  /** No sign-in. */
  anonymous: Router;
  /** Any signed-in user. Sets `response.locals.user`. */
  user: Router;
  /** Under `/leagues/:leagueId`, for guests and members. Also sets `response.locals.access`. */
  guest: Router;
  /** Under `/leagues/:leagueId`, for members. Add `requireCommissioner` to restrict a route further. */
  member: Router;
}

export interface LeagueChange {
  leagueId: string;
  /** The seasons whose data changed since the last complete recalculation, oldest first. Often empty. */
  changedSeasonIds: string[];
  /** True until the league's first import has ended. */
  isFirstImport: boolean;
}

/** Derives stored data from a league's synced data. It runs again after a failure, so it must be idempotent. */
export type RecalculationStep = (context: Context, change: LeagueChange) => Promise<void>;

/** What one directory under `features/` adds to the server. */
export interface Feature {
  registerRoutes?(routers: Routers, context: Context): void;
  registerSocketHandlers?(context: Context): void;
  jobs?: Job<object>[];
  /** Runs after each sync, concurrently with those of other features. */
  recalculateLeague?: RecalculationStep;
  /** The features whose `recalculateLeague` must finish first. */
  recalculatesAfter?: Feature[];
}
