import { executeStatement, queryColumn, type Database } from '../../../database/query';

export async function storeDraftBoards(database: Database, seasonIds: string[]): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO draft_boards (season_id, board)
     SELECT id, jsonb_build_object(
       'teams', ARRAY(SELECT summary FROM team_summaries WHERE season_id = seasons.id),
       'drafts', ARRAY(
         SELECT json_agg(json_build_object(
           'pickNumber', pick_number, 'round', round, 'teamId', team_id, 'auctionPrice', auction_price,
           'isKeeper', is_keeper, 'player', (SELECT summary FROM player_summaries WHERE player_id = draft_picks.player_id)
         ) ORDER BY pick_number)
         FROM draft_picks WHERE season_id = seasons.id GROUP BY external_draft_id ORDER BY external_draft_id))
     FROM seasons WHERE id = ANY($1)
     ON CONFLICT (season_id) DO UPDATE SET board = excluded.board`,
    [seasonIds],
  );
}

/** Returns the JSON text of a `DraftBoard`. */
export async function findDraftBoardJson(
  database: Database,
  leagueId: string,
  year: number,
): Promise<string | undefined> {
  const [board] = await queryColumn<string>(
    database,
    'SELECT board FROM seasons JOIN draft_boards ON season_id = seasons.id WHERE league_id = $1 AND year = $2',
    [leagueId, year],
  );
  return board;
}
