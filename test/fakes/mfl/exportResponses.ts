import { groupBy, keyBy, mapValues, range, sortBy } from 'es-toolkit';
import { getSeasonStart } from '../../../server/src/platforms/mfl/calendar';
import type {
  AssetData,
  MatchupData,
  PlayoffGameData,
  TransactionData,
} from '../../../server/src/platforms/seasonData';
import type { GeneratedSeason } from '../generator/generateLeague';
import { HOUR_MS } from '../generator/nflCalendar';
import type { NflPlayer } from '../generator/nflPlayers';
import type { NflWorld } from '../generator/nflWorld';

const TEAM_CODES = {
  GB: 'GBP',
  JAX: 'JAC',
  KC: 'KCC',
  LV: 'LVR',
  NE: 'NEP',
  NO: 'NOS',
  SF: 'SFO',
  TB: 'TBB',
};
const POSITION_CODES = { K: 'PK', DEF: 'Def' };
const STARTER_LIMITS = { QB: '1', RB: '2-3', WR: '2-3', TE: '1-2', PK: '1', Def: '1' };
// prettier-ignore
const EVENTS = {
  pass_yd: 'PY', pass_td: '#P', pass_int: 'IN', rush_yd: 'RY', rush_td: '#R', rec: 'CC', rec_yd: 'CY', rec_td: '#C',
  fum_lost: 'FL', fgm: '#F', xpm: 'EP', sack: 'SK', int: 'IC', fum_rec: 'FC', def_td: '#D',
};
/** From the start of an MFL week to its first kickoff. */
const HOURS_UNTIL_KICKOFF = 64;

const toFranchiseId = (teamId: string | null) => teamId?.padStart(4, '0');

/** Makes every value a string, replaces a list of one item with that item, and omits an empty list, as MFL does. */
export function toWireFormat(value: unknown): unknown {
  if (Array.isArray(value)) return value.length > 1 ? value.map(toWireFormat) : toWireFormat(value[0]);
  if (value === null || value === undefined) return undefined;
  return typeof value === 'object' ? mapValues(value, toWireFormat) : String(value);
}

function toPlayerId(world: NflWorld, playerId: string): string {
  if (/^\d+$/.test(playerId)) return String(10_000 + Number(playerId));
  const defenses = world.players.filter(player => player.position === 'DEF');
  return `0${501 + defenses.findIndex(defense => defense.id === playerId)}`;
}

export function toPlayerResponse(world: NflWorld, player: NflPlayer) {
  return {
    id: toPlayerId(world, player.id),
    name: `${player.lastName}, ${player.firstName}`,
    position: POSITION_CODES[player.position] ?? player.position,
    team: TEAM_CODES[player.nflTeam] ?? player.nflTeam,
    birthdate: player.birthDate && Date.parse(`${player.birthDate}T05:00Z`) / 1000,
  };
}

/** Builds one season's exports by `TYPE`, before `toWireFormat`. `homeUrls` has one URL for each of the league's seasons. */
export function createSeasonExports(world: NflWorld, season: GeneratedSeason, homeUrls: string[]) {
  const teamsById = keyBy(season.teams, team => team.id);
  const findTeamWeek = (teamId: string | null, week: number) =>
    season.teamWeeks.find(teamWeek => teamWeek.teamId === teamId && teamWeek.week === week);

  function toFranchiseResult(teamId: string, week: number) {
    const teamWeek = findTeamWeek(teamId, week);
    return {
      id: toFranchiseId(teamId),
      score: teamWeek?.points,
      player: teamWeek?.lineup.map(({ playerId, points, isStarter }) => ({
        id: toPlayerId(world, playerId),
        score: points || '',
        status: isStarter ? 'starter' : 'nonstarter',
      })),
    };
  }

  function toMatchup({ week, homeTeamId, awayTeamId, result }: MatchupData) {
    const [homeResult, awayResult] = { home: 'WL', away: 'LW', tie: 'TT' }[result ?? 'tie'];
    return {
      franchise: [
        { ...toFranchiseResult(awayTeamId, week), isHome: 0, result: awayResult },
        { ...toFranchiseResult(homeTeamId, week), isHome: 1, result: homeResult },
      ],
    };
  }

  function toWeek(week: number) {
    const matchups = season.matchups.filter(matchup => matchup.week === week);
    const pairedTeamIds = matchups.flatMap(matchup => [matchup.homeTeamId, matchup.awayTeamId]);
    return {
      week,
      matchup: matchups.map(toMatchup),
      franchise: season.teams
        .filter(({ id }) => !pairedTeamIds.includes(id))
        .map(({ id }) => toFranchiseResult(id, week)),
    };
  }

  function toBracketSide({ week }: PlayoffGameData, teamId: string | null) {
    const previousGame = season.playoffGames.findLast(
      game => game.week < week && game.winnerTeamId === teamId,
    );
    return {
      franchise_id: toFranchiseId(teamId),
      points: findTeamWeek(teamId, week)?.points,
      winner_of_game: previousGame?.gameNumber,
    };
  }

  function toItemList(assets: AssetData[]): string {
    const toItem = (asset: AssetData) => {
      if (asset.kind === 'pick')
        return `FP_${toFranchiseId(asset.originalTeamId)}_${asset.year}_${asset.round}`;
      return asset.kind === 'budget' ? `BB_${asset.amount}` : toPlayerId(world, asset.playerId);
    };
    return assets.map(asset => `${toItem(asset)},`).join('');
  }

  function toTransaction({ type, executedAt, waiverBid, assets }: TransactionData) {
    // The invented NFL calendar follows today's date, but MFL's weeks follow from the real one.
    const offsetMs =
      getSeasonStart(season.year).getTime() +
      HOURS_UNTIL_KICKOFF * HOUR_MS -
      world.getFirstKickoff(season.year, 1).getTime();
    const [{ toTeamId: teamId, fromTeamId: partnerId }] = assets;
    const received = toItemList(assets.filter(asset => asset.toTeamId === teamId));
    const sent = toItemList(assets.filter(asset => asset.fromTeamId === teamId));
    const row = {
      franchise: toFranchiseId(teamId),
      timestamp: Math.round((executedAt.getTime() + offsetMs) / 1000),
    };
    if (type === 'trade')
      return {
        ...row,
        type: 'TRADE',
        franchise2: toFranchiseId(partnerId),
        franchise1_gave_up: sent,
        franchise2_gave_up: received,
      };
    if (type === 'waiver')
      return { ...row, type: 'BBID_WAIVER', transaction: `${received}|${waiverBid}|${sent}` };
    return { ...row, type: 'FREE_AGENT', transaction: `${received}|${sent}` };
  }

  function listDraftPicks() {
    return sortBy(season.draftPicks, ['pickNumber']).map(
      ({ round, pickNumber, teamId, originalTeamId, playerId }) => ({
        round,
        pick: pickNumber - (round - 1) * season.teams.length,
        franchise: toFranchiseId(teamId),
        player: toPlayerId(world, playerId),
        comments:
          originalTeamId && originalTeamId !== teamId
            ? `[Pick traded from ${teamsById[originalTeamId].name}.]`
            : '',
      }),
    );
  }

  return {
    league: ({ isSignedIn }) => ({
      league: {
        name: season.leagueName,
        lastRegularSeasonWeek: season.lastRegularWeek,
        endWeek: season.weeksTotal,
        keeperType: season.format === 'redraft' ? 'none' : season.format,
        starters: {
          count: 9,
          position: Object.entries(STARTER_LIMITS).map(([name, limit]) => ({ name, limit })),
        },
        history: { league: homeUrls.map(url => ({ url })) },
        franchises: {
          franchise: season.teams.map(({ id, name, owner }) => ({
            id: toFranchiseId(id),
            name,
            ...(isSignedIn && {
              owner_name: owner?.name,
              email: `${owner?.name}@owners.test`,
              phone: '555-0100',
            }),
          })),
        },
      },
    }),
    rules: () => {
      const rule = Object.entries(season.scoring).map(([statName, points]) => ({
        event: { $t: EVENTS[statName] },
        range: { $t: '-50-999' },
        points: { $t: `*${points}` },
      }));
      return { rules: { positionRules: [{ positions: 'QB|RB|WR|TE|PK|Def', rule }] } };
    },
    leagueStandings: () => ({
      leagueStandings: {
        franchise: season.teams.map(({ id, record }) => ({
          id: toFranchiseId(id),
          h2hwlt: `${record!.wins}-${record!.losses}-${record!.ties}`,
          pf: record!.pointsFor,
        })),
      },
    }),
    weeklyResults: () => ({
      allWeeklyResults: {
        weeklyResults: range(1, Math.min(season.lastFinalWeek + 1, season.weeksTotal) + 1).map(toWeek),
      },
    }),
    schedule: () => ({ schedule: { weeklySchedule: range(1, season.weeksTotal + 1).map(toWeek) } }),
    rosters: () => ({
      rosters: {
        franchise: season.teams.map(team => ({
          id: toFranchiseId(team.id),
          player: team.playerIds.map(id => ({ id: toPlayerId(world, id) })),
        })),
      },
    }),
    transactions: () => ({
      transactions: { transaction: season.transactions.map(toTransaction).toReversed() },
    }),
    draftResults: () => ({ draftResults: { draftUnit: [{ unit: 'LEAGUE', draftPick: listDraftPicks() }] } }),
    playoffBrackets: () => ({
      playoffBrackets: { playoffBracket: [{ id: 1, name: 'League Championship' }] },
    }),
    playoffBracket: () => {
      const gamesByWeek = groupBy(
        season.playoffGames.filter(game => game.winnerRank !== 3),
        game => game.week,
      );
      const playoffRound = Object.entries(gamesByWeek).map(([week, games]) => ({
        week,
        playoffGame: games.map(game => ({
          home: toBracketSide(game, game.homeTeamId),
          away: toBracketSide(game, game.awayTeamId),
        })),
      }));
      return { playoffBracket: { playoffRound } };
    },
  };
}
