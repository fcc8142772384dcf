import type { User } from '@rafters/contracts/auth';
import type { LeagueAccess } from '../features/leagues/access';

declare global {
  namespace Express {
    interface Locals {
      /** Set on the `user`, `guest` and `member` routers. */
      user: User;
      sessionId: string;
      /** Set on the `guest` and `member` routers. */
      access: LeagueAccess;
    }
  }
}
