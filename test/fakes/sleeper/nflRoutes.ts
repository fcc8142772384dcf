import { Router } from 'express';
import { CURRENT_WEEK } from '../generator/nflCalendar';
import type { NflPlayer } from '../generator/nflPlayers';
import type { NflWorld } from '../generator/nflWorld';

function toCatalogueEntry(world: NflWorld, player: NflPlayer) {
  const isActive = player.lastYear >= world.currentYear;
  return {
    player_id: player.id,
    first_name: player.firstName,
    last_name: player.lastName,
    position: player.position,
    fantasy_positions: [player.position],
    team: isActive ? player.nflTeam : null,
    active: isActive,
    number: player.jerseyNumber,
    birth_date: player.birthDate,
    injury_status: isActive && world.isInjured(player, world.currentYear, CURRENT_WEEK) ? 'Out' : null,
    espn_id: null,
    metadata: player.position === 'DEF' ? null : { rookie_year: String(player.rookieYear) },
  };
}

/** Sleeper's league-independent endpoints. */
export function createNflRoutes(world: NflWorld): Router {
  return Router()
    .get('/v1/state/nfl', (_request, response) => {
      response.json({ season: String(world.currentYear), season_type: 'regular', week: CURRENT_WEEK });
    })
    .get('/v1/players/nfl', (_request, response) => {
      response.json(
        Object.fromEntries(world.players.map(player => [player.id, toCatalogueEntry(world, player)])),
      );
    });
}
