import { hash } from 'node:crypto';
import { round } from 'es-toolkit';
import type { TeamData } from '../seasonData';
import type { EspnLeague, EspnMember, EspnTeam } from './responses';

/** A logo is any URL that the user sets, so phones load it only from ESPN's own hosts. They cannot show an SVG. */
const LOGO_URL_PATTERN = /^https:\/\/[\w.-]+\.espncdn\.com\/[\w./-]+\.(png|jpe?g)$/i;
const GENERATED_DISPLAY_NAME_PATTERN = /^espn(fan)?\d+$/i;

/** A member's id is their SWID, which is also one of their two cookies, so only its hash is stored. */
function getOwnerId(swid: string): string {
  return hash('sha256', swid.replace(/[{}]/g, '').toUpperCase());
}

function getMemberName({ displayName, firstName, lastName }: EspnMember): string {
  const isChosenName = displayName !== '' && !GENERATED_DISPLAY_NAME_PATTERN.test(displayName);
  return isChosenName ? displayName : `${firstName} ${lastName}`.trim();
}

function mapOwner(league: EspnLeague, team: EspnTeam, teamName: string): TeamData['owner'] {
  const swid = team.primaryOwner ?? team.owners?.[0];
  if (!swid) return null;
  const id = getOwnerId(swid);
  const member = league.members.find(candidate => getOwnerId(candidate.id) === id);
  return { id, name: (member && getMemberName(member)) || teamName };
}

export function mapTeams(league: EspnLeague): TeamData[] {
  const { divisions } = league.settings.scheduleSettings;
  return league.teams.map(team => {
    const name = team.name?.trim() || `${team.location.trim()} ${team.nickname}`.trim() || `Team ${team.id}`;
    const division = divisions.length > 1 ? divisions.find(({ id }) => id === team.divisionId) : undefined;
    const { overall } = team.record;
    return {
      id: team.id,
      name,
      avatarUrl: team.logo && LOGO_URL_PATTERN.test(team.logo) ? team.logo : null,
      owner: mapOwner(league, team, name),
      division: division?.name ?? null,
      record: {
        ...overall,
        pointsFor: round(overall.pointsFor, 2),
        pointsAgainst: round(overall.pointsAgainst, 2),
      },
      finalRank: team.rankCalculatedFinal || null,
      playerIds: team.roster?.entries.map(entry => entry.playerId) ?? [],
    };
  });
}
