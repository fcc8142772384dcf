import { groupBy, invert, keyBy, range, sortBy, uniq } from 'es-toolkit';
import { NFL_TEAMS_BY_ID } from '../../../server/src/platforms/espn/idTables';
import type { TeamData, TransactionData } from '../../../server/src/platforms/seasonData';
import type { GeneratedLeague, GeneratedSeason } from '../generator/generateLeague';
import type { NflPlayer } from '../generator/nflPlayers';
import type { NflWorld } from '../generator/nflWorld';
import { listTeamIdsByStanding } from '../generator/simulateGames';

const PRO_TEAM_IDS = invert(NFL_TEAMS_BY_ID);
const POSITION_IDS = { QB: 1, RB: 2, WR: 3, TE: 4, K: 5, DEF: 16 };
const SLOT_IDS = { QB: 0, RB: 2, WR: 4, TE: 6, FLEX: 23, K: 17, DEF: 16 };
const BENCH_SLOT_ID = 20;
// prettier-ignore
const STAT_IDS = {
  pass_yd: 3, pass_td: 4, pass_int: 20, rush_yd: 24, rush_td: 25, rec: 53, rec_yd: 42, rec_td: 43, fum_lost: 72, fgm: 83, xpm: 86,
};
const DEFENSE_STAT_IDS = { sack: 99, int: 95, fum_rec: 96, def_td: 94 };
const PLAYOFF_TIERS = {
  regular: 'NONE',
  playoff: 'WINNERS_BRACKET',
  consolation: 'WINNERS_CONSOLATION_LADDER',
};
const TRANSACTION_TYPES = {
  trade: 'TRADE_ACCEPT',
  waiver: 'WAIVER',
  free_agent: 'FREEAGENT',
  commissioner: 'ROSTER',
};

export function toSwid(ownerId: string): string {
  return `{0A1B2C3D-4E5F-4A6B-8C7D-${ownerId.padStart(12, '0')}}`;
}

export function toPlayerResponse({ id, firstName, lastName, position, nflTeam }: NflPlayer) {
  const proTeamId = Number(PRO_TEAM_IDS[nflTeam]);
  const isDefense = position === 'DEF';
  return {
    id: isDefense ? -(16_000 + proTeamId) : 4_000_000 + Number(id),
    fullName: isDefense ? `${lastName} D/ST` : `${firstName} ${lastName}`,
    defaultPositionId: POSITION_IDS[position],
    proTeamId,
  };
}

/** Builds the parts of one season's responses, in ESPN's wire format. */
export function createSeasonResponses(world: NflWorld, league: GeneratedLeague, season: GeneratedSeason) {
  const playersById = keyBy(world.players, player => player.id);
  const toPlayer = (playerId: string) => toPlayerResponse(playersById[playerId]);

  function toSettings() {
    const slots = groupBy(season.rosterSlots, slot => SLOT_IDS[slot.name]);
    return {
      draftDetail: { drafted: true },
      status: {
        latestScoringPeriod: season.lastFinalWeek + 1,
        previousSeasons: league.seasons.map(({ year }) => year).filter(year => year < season.year),
      },
      settings: {
        name: season.leagueName,
        size: season.teams.length,
        draftSettings: { type: 'SNAKE', keeperCount: { redraft: 0, keeper: 2, dynasty: 15 }[season.format] },
        rosterSettings: {
          lineupSlotCounts: {
            ...Object.fromEntries(Object.entries(slots).map(([id, list]) => [id, list.length])),
            [BENCH_SLOT_ID]: 7,
          },
        },
        scheduleSettings: {
          matchupPeriodCount: season.lastRegularWeek,
          matchupPeriods: Object.fromEntries(range(1, season.weeksTotal + 1).map(week => [week, [week]])),
          playoffTeamCount: season.playoffTeamCount,
        },
        scoringSettings: {
          scoringItems: Object.entries(season.scoring).map(([statName, points]) =>
            statName in STAT_IDS
              ? { statId: STAT_IDS[statName], points }
              : { statId: DEFENSE_STAT_IDS[statName], points: 0, pointsOverrides: { 16: points } },
          ),
        },
      },
    };
  }

  function toRosterEntry(playerId: string, lineupSlotId = BENCH_SLOT_ID, appliedStatTotal = 0) {
    const player = toPlayer(playerId);
    return { playerId: player.id, lineupSlotId, playerPoolEntry: { appliedStatTotal, player } };
  }

  function toTeam(team: TeamData) {
    const seeds = listTeamIdsByStanding(season.teams);
    const finishOrder = sortBy(season.teams, [
      other => other.finalRank ?? Infinity,
      other => seeds.indexOf(other.id),
    ]);
    const trades = season.transactions.filter(
      ({ type, assets }) => type === 'trade' && assets.some(asset => asset.toTeamId === team.id),
    );
    return {
      id: Number(team.id),
      name: team.name,
      primaryOwner: team.owner && toSwid(team.owner.id),
      playoffSeed: seeds.indexOf(team.id) + 1,
      rankCalculatedFinal: season.status === 'complete' ? finishOrder.indexOf(team) + 1 : 0,
      record: { overall: team.record },
      transactionCounter: { trades: trades.length },
      roster: { entries: team.playerIds.map(playerId => toRosterEntry(playerId)) },
    };
  }

  function toSide(teamId: string, week: number, includesLineup: boolean) {
    const teamWeek = season.teamWeeks.find(
      candidate => candidate.teamId === teamId && candidate.week === week,
    );
    const listEntries = () =>
      teamWeek?.lineup.map(({ playerId, slotIndex, points }) =>
        toRosterEntry(
          playerId,
          slotIndex === null ? BENCH_SLOT_ID : SLOT_IDS[season.rosterSlots[slotIndex].name],
          points,
        ),
      );
    return {
      teamId: Number(teamId),
      totalPoints: week <= season.lastFinalWeek ? teamWeek?.points : 0,
      pointsByScoringPeriod: teamWeek && { [week]: teamWeek.points },
      rosterForCurrentScoringPeriod: includesLineup ? { entries: listEntries() } : undefined,
    };
  }

  /** A team without an opponent has a row without `away`. */
  function toWeekSchedule(week: number, includesLineups: boolean) {
    const matchups = season.matchups.filter(matchup => matchup.week === week);
    const byeTeams = season.teams.filter(
      ({ id }) => !matchups.some(matchup => [matchup.homeTeamId, matchup.awayTeamId].includes(id)),
    );
    return [
      ...matchups.map(({ kind, result, homeTeamId, awayTeamId }) => ({
        matchupPeriodId: week,
        playoffTierType: PLAYOFF_TIERS[kind],
        winner: result?.toUpperCase() ?? 'UNDECIDED',
        home: toSide(homeTeamId, week, includesLineups),
        away: toSide(awayTeamId, week, includesLineups),
      })),
      ...byeTeams.map(({ id }) => ({
        matchupPeriodId: week,
        winner: 'UNDECIDED',
        home: toSide(id, week, includesLineups),
      })),
    ];
  }

  function toTransaction({ id, type, week, executedAt, waiverBid, assets }: TransactionData) {
    const getMoveType = (toTeamId: string | null) => (toTeamId ? 'ADD' : 'DROP');
    return {
      id,
      relatedTransactionId: `proposal-${id}`,
      type: TRANSACTION_TYPES[type],
      status: 'EXECUTED',
      scoringPeriodId: week,
      proposedDate: executedAt.getTime(),
      bidAmount: waiverBid ?? 0,
      items: assets
        .filter(asset => asset.kind === 'player')
        .map(({ playerId, fromTeamId, toTeamId }) => ({
          type: type === 'trade' ? 'TRADE' : getMoveType(toTeamId),
          playerId: toPlayer(playerId).id,
          fromTeamId: Number(fromTeamId),
          toTeamId: Number(toTeamId),
        })),
    };
  }

  return {
    mSettings: toSettings,
    mTeam: () => ({
      members: season.teams.flatMap(({ owner }) =>
        owner ? { id: toSwid(owner.id), displayName: owner.name } : [],
      ),
      teams: season.teams.map(toTeam),
    }),
    mMatchupScore: () => ({
      schedule: uniq(season.matchups.map(({ week }) => week)).flatMap(week => toWeekSchedule(week, false)),
    }),
    mBoxscore: ({ week }) => ({ schedule: toWeekSchedule(week, true) }),
    mDraftDetail: () => ({
      draftDetail: {
        drafted: true,
        picks: season.draftPicks.map(pick => ({
          overallPickNumber: pick.pickNumber,
          roundId: pick.round,
          teamId: Number(pick.teamId),
          playerId: toPlayer(pick.playerId).id,
        })),
      },
    }),
    // Like ESPN for other teams' trades, the weekly list has neither their status nor their players.
    mTransactions2: ({ week }) => ({
      transactions: season.transactions
        .filter(transaction => transaction.week === week)
        .map(toTransaction)
        .map(row => (row.type === 'TRADE_ACCEPT' ? { ...row, status: undefined, items: [] } : row)),
    }),
    kona_playercard: ({ filter }) => {
      const rows = season.transactions.map(toTransaction);
      const players = world.players
        .map(toPlayerResponse)
        .filter(({ id }) => filter.players.filterIds.value.includes(id));
      return {
        players: players.map(player => ({
          player,
          transactions: rows.filter(row => row.items.some(item => item.playerId === player.id)),
        })),
      };
    },
  };
}
