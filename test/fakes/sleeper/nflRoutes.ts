import { getNflWeekCount } from '@rafters/contracts/football';
import { mapValues, orderBy } from 'es-toolkit';
import { Router } from 'express';
import { CURRENT_WEEK } from '../generator/nflCalendar';
import type { NflPlayer } from '../generator/nflPlayers';
import { scoreStatLine, type NflWorld, type StatLine } from '../generator/nflWorld';
import { createWorthFunction, HALF_PPR_SCORING } from '../generator/simulation';

const PPR_SCORING = { ...HALF_PPR_SCORING, rec: 1 };
/** What a second quarterback slot adds to a quarterback's worth. */
const SUPERFLEX_BONUS = 7;
/** Without these, running backs would fill the first round. */
const DRAFT_FACTORS = { QB: 2.3, WR: 1.45, TE: 1.9 };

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

function toWeekStats(world: NflWorld, year: number, week: number) {
  if (week > world.getLastFinalWeek(year)) return {};
  return Object.fromEntries(
    world.listActivePlayers(year).map(player => {
      const statLine = world.getStatLine(player, year, week);
      return [player.id, statLine ? { ...statLine, gp: 1 } : { pos_rank_ppr: 999 }];
    }),
  );
}

function toProjectionRow(player: NflPlayer, stats: StatLine) {
  return { player_id: player.id, stats: { ...stats, pts_ppr: scoreStatLine(stats, PPR_SCORING) } };
}

function toWeekProjections(world: NflWorld, year: number, week: number) {
  return world
    .listActivePlayers(year)
    .filter(player => world.getStatLine(player, year, week))
    .map(player => toProjectionRow(player, world.getProjection(player, year)));
}

function toSeasonProjections(world: NflWorld, year: number) {
  const players = world.listActivePlayers(year);
  function orderByWorth(isDynasty: boolean, quarterbackBonus: number) {
    const getWorth = createWorthFunction(world, year, isDynasty);
    return orderBy(
      players,
      [
        player =>
          getWorth(player) * (DRAFT_FACTORS[player.position] ?? 1) +
          (player.position === 'QB' ? quarterbackBonus : 0),
      ],
      ['desc'],
    );
  }
  const draftOrders = {
    adp_half_ppr: orderByWorth(false, 0),
    adp_2qb: orderByWorth(false, SUPERFLEX_BONUS),
    adp_dynasty_half_ppr: orderByWorth(true, 0),
    adp_dynasty_2qb: orderByWorth(true, SUPERFLEX_BONUS),
  };

  return players.map(player => ({
    ...toProjectionRow(player, {
      ...mapValues(world.getProjection(player, year), mean => mean * (getNflWeekCount(year) - 1)),
      ...mapValues(draftOrders, order => order.indexOf(player) + 1),
    }),
    last_modified: world.getFirstKickoff(year, 0).getTime(),
  }));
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
    })
    .get('/v1/stats/nfl/regular/:year/:week', ({ params }, response) => {
      response.json(toWeekStats(world, Number(params.year), Number(params.week)));
    })
    .get('/projections/nfl/:year/:week', ({ params }, response) => {
      response.json(toWeekProjections(world, Number(params.year), Number(params.week)));
    })
    .get('/projections/nfl/:year', ({ params }, response) => {
      response.json(toSeasonProjections(world, Number(params.year)));
    });
}
