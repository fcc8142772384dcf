import { round } from 'es-toolkit';
import type { AssetData, TeamData } from '../../../server/src/platforms/seasonData';
import type { GeneratedLeague, GeneratedSeason } from '../generator/generateLeague';

const LEAGUE_TYPES = { redraft: 0, keeper: 1, dynasty: 2 };
const STATUSES = { preseason: 'pre_draft', in_season: 'in_season', complete: 'complete' };

const toRosterId = (teamId: string | null) => (teamId === null ? null : Number(teamId));

/** Returns the 18-digit id of the season of `year`, by default the newest. */
export function getSleeperLeagueId(league: GeneratedLeague, year = league.seasons.at(-1)!.year): string {
  return `9${year}${String(league.seed).padStart(13, '0')}`;
}

export function toLeagueResponse(league: GeneratedLeague, season: GeneratedSeason) {
  return {
    league_id: getSleeperLeagueId(league, season.year),
    previous_league_id: season === league.seasons[0] ? null : getSleeperLeagueId(league, season.year - 1),
    name: season.leagueName,
    avatar: null,
    sport: 'nfl',
    season: String(season.year),
    status: STATUSES[season.status],
    total_rosters: season.teams.length,
    roster_positions: [
      ...season.rosterSlots.map(slot => (slot.name === 'SFLEX' ? 'SUPER_FLEX' : slot.name)),
      'BN',
      'BN',
    ],
    scoring_settings: season.scoring,
    metadata: null,
    settings: {
      type: LEAGUE_TYPES[season.format],
      leg: Math.min(season.lastFinalWeek + 1, season.weeksTotal),
      last_scored_leg: season.lastFinalWeek || undefined,
      playoff_week_start: season.lastRegularWeek + 1,
      playoff_teams: season.playoffTeamCount,
      league_average_match: Number(season.hasMedianGames),
      best_ball: Number(season.isBestBall),
    },
  };
}

export function toUsersResponse(season: GeneratedSeason) {
  return season.teams.flatMap(({ owner, name }, index) =>
    owner
      ? {
          user_id: owner.id,
          display_name: owner.name,
          avatar: null,
          is_owner: index === 0,
          metadata: { team_name: name },
        }
      : [],
  );
}

export function toRosterResponse({ id, owner, playerIds, record }: TeamData) {
  const { pointsFor, pointsAgainst, ...results } = record!;
  return {
    roster_id: Number(id),
    owner_id: owner?.id ?? null,
    players: playerIds,
    metadata: null,
    settings: {
      ...results,
      fpts: Math.floor(pointsFor),
      fpts_decimal: round((pointsFor % 1) * 100),
      fpts_against: Math.floor(pointsAgainst),
      fpts_against_decimal: round((pointsAgainst % 1) * 100),
    },
  };
}

export function toMatchupsResponse(season: GeneratedSeason, week: number) {
  const matchups = season.matchups.filter(matchup => matchup.week === week);
  return season.teams.map(team => {
    const teamWeek = season.teamWeeks.find(
      candidate => candidate.teamId === team.id && candidate.week === week,
    );
    const lineup = teamWeek?.lineup ?? [];
    return {
      roster_id: Number(team.id),
      matchup_id:
        matchups.findIndex(matchup => [matchup.homeTeamId, matchup.awayTeamId].includes(team.id)) + 1 || null,
      points: teamWeek?.points ?? 0,
      custom_points: null,
      players: teamWeek ? lineup.map(entry => entry.playerId) : team.playerIds,
      starters: season.rosterSlots.map(
        (_, index) => lineup.find(entry => entry.slotIndex === index)?.playerId ?? '0',
      ),
      players_points: Object.fromEntries(lineup.map(entry => [entry.playerId, entry.points])),
    };
  });
}

function toRosterIdsByPlayer(assets: AssetData[], side: 'fromTeamId' | 'toTeamId') {
  const entries = assets.flatMap(asset =>
    asset.kind === 'player' && asset[side] ? [[asset.playerId, Number(asset[side])]] : [],
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

export function toTransactionsResponse(season: GeneratedSeason, week: number) {
  return season.transactions
    .filter(transaction => transaction.week === week)
    .map(({ id, type, executedAt, waiverBid, assets }) => ({
      transaction_id: id,
      type,
      status: 'complete',
      leg: week,
      created: executedAt.getTime(),
      status_updated: executedAt.getTime(),
      settings: waiverBid === null ? null : { waiver_bid: waiverBid },
      adds: toRosterIdsByPlayer(assets, 'toTeamId'),
      drops: toRosterIdsByPlayer(assets, 'fromTeamId'),
      draft_picks: assets
        .filter(asset => asset.kind === 'pick')
        .map(pick => ({
          season: String(pick.year),
          round: pick.round,
          roster_id: toRosterId(pick.originalTeamId),
          previous_owner_id: toRosterId(pick.fromTeamId),
          owner_id: toRosterId(pick.toTeamId),
        })),
      waiver_budget: assets
        .filter(asset => asset.kind === 'budget')
        .map(budget => ({
          sender: toRosterId(budget.fromTeamId),
          receiver: toRosterId(budget.toTeamId),
          amount: budget.amount,
        })),
    }));
}

export function toBracketResponse(season: GeneratedSeason) {
  return season.playoffGames.map(
    ({ gameNumber, round: roundNumber, winnerRank, homeTeamId, awayTeamId, winnerTeamId }) => ({
      m: gameNumber,
      r: roundNumber,
      p: winnerRank ?? undefined,
      t1: toRosterId(homeTeamId),
      t2: toRosterId(awayTeamId),
      w: toRosterId(winnerTeamId),
      l: winnerTeamId && toRosterId(winnerTeamId === homeTeamId ? awayTeamId : homeTeamId),
    }),
  );
}

/** Returns the original team of each first-round pick, in draft order. */
const listDraftOrder = (season: GeneratedSeason) =>
  season.draftPicks.filter(pick => pick.round === 1).map(pick => pick.originalTeamId);

/** A season's draft has the season's league id as its id. */
export function toDraftResponse(league: GeneratedLeague, season: GeneratedSeason) {
  return {
    draft_id: getSleeperLeagueId(league, season.year),
    type: 'snake',
    status: 'complete',
    slot_to_roster_id: Object.fromEntries(
      listDraftOrder(season).map((teamId, index) => [index + 1, toRosterId(teamId)]),
    ),
  };
}

export function toDraftPicksResponse(season: GeneratedSeason) {
  const draftOrder = listDraftOrder(season);
  return season.draftPicks.map(pick => ({
    pick_no: pick.pickNumber,
    round: pick.round,
    draft_slot: draftOrder.indexOf(pick.originalTeamId) + 1,
    roster_id: Number(pick.teamId),
    player_id: pick.playerId,
    is_keeper: pick.isKeeper || null,
  }));
}
