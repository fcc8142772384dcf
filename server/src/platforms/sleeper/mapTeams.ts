import { round } from 'es-toolkit';
import type { TeamData } from '../seasonData';
import type { SleeperLeague, SleeperRoster, SleeperSeason, SleeperUser } from './responses';

const IMAGE_ORIGIN = 'https://sleepercdn.com/';
const TOILET_BOWL = 0;

export function getAvatarUrl(avatarId: string | null | undefined): string | null {
  return avatarId ? `${IMAGE_ORIGIN}avatars/thumbs/${encodeURIComponent(avatarId)}` : null;
}

/** `metadata.avatar` is a URL that the user can set, so phones load it only from Sleeper's own host. */
function getTeamAvatarUrl(user: SleeperUser | undefined): string | null {
  return user?.metadata?.avatar?.startsWith(IMAGE_ORIGIN) ? user.metadata.avatar : getAvatarUrl(user?.avatar);
}

function getDivisionName(league: SleeperLeague, { settings }: SleeperRoster): string | null {
  if (!settings.division) return null;
  return String(league.metadata[`division_${settings.division}`] || `Division ${settings.division}`);
}

/** In a toilet bowl the "winner" is the lower scorer, and placements count up from last. */
function getFinalRank(
  { league, winnersBracket, losersBracket }: SleeperSeason,
  teamId: string,
): number | null {
  const findPlacement = (bracket: SleeperSeason['winnersBracket']): number | null => {
    const game = bracket.find(
      ({ winnerRank, winnerTeamId, loserTeamId }) =>
        winnerRank && [winnerTeamId, loserTeamId].includes(teamId),
    );
    if (!game?.winnerRank) return null;
    return game.winnerTeamId === teamId ? game.winnerRank : game.winnerRank + 1;
  };

  const losersPlacement = findPlacement(losersBracket);
  if (losersPlacement === null) return findPlacement(winnersBracket);
  return league.settings.playoff_type === TOILET_BOWL
    ? league.total_rosters + 1 - losersPlacement
    : league.settings.playoff_teams + losersPlacement;
}

export function mapTeams(season: SleeperSeason): TeamData[] {
  return season.rosters.map(roster => {
    const { settings } = roster;
    const user = season.users.find(({ user_id }) => user_id === roster.owner_id);
    const name = user?.metadata?.team_name?.trim() || user?.display_name || `Team ${roster.roster_id}`;
    return {
      id: roster.roster_id,
      name,
      avatarUrl: getTeamAvatarUrl(user),
      owner: roster.owner_id ? { id: roster.owner_id, name: user?.display_name ?? name } : null,
      division: getDivisionName(season.league, roster),
      record: {
        wins: settings.wins,
        losses: settings.losses,
        ties: settings.ties,
        pointsFor: round(settings.fpts + settings.fpts_decimal / 100, 2),
        pointsAgainst: round(settings.fpts_against + settings.fpts_against_decimal / 100, 2),
      },
      finalRank: getFinalRank(season, roster.roster_id),
      playerIds: roster.players,
    };
  });
}
