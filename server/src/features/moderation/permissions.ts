import { ApiError } from '../../http/apiError';
import type { LeagueAccess } from '../leagues/access';

/** Authors remove their own content, and the commissioner anyone's. `authorId` is null for an auto-post. */
export function assertCanRemove({ userId, role }: LeagueAccess, authorId: string | null): void {
  if (userId !== authorId && role !== 'commissioner')
    throw new ApiError(403, 'not_author', 'Only its author or the commissioner can remove that.');
}
