import { getNflWeekCount, type Position } from '@rafters/contracts/football';
import { mapValues, round, sumBy } from 'es-toolkit';
import { createNflCalendar } from './nflCalendar';
import { generateNflPlayers, type NflPlayer } from './nflPlayers';
import { createRandom } from './random';

export type StatLine = Record<string, number>;

/** One game of an average starter, with Sleeper's stat names. */
const AVERAGE_STAT_LINES: Partial<Record<Position, StatLine>> = {
  QB: { pass_yd: 245, pass_td: 1.6, pass_int: 0.7, rush_yd: 18, rush_td: 0.2 },
  RB: { rush_yd: 66, rush_td: 0.55, rec: 2.9, rec_yd: 22, rec_td: 0.12, fum_lost: 0.08 },
  WR: { rec: 5.4, rec_yd: 72, rec_td: 0.48, fum_lost: 0.03 },
  TE: { rec: 4.1, rec_yd: 44, rec_td: 0.34 },
  K: { fgm: 1.8, xpm: 2.4 },
  DEF: { sack: 2.6, int: 0.9, fum_rec: 0.6, def_td: 0.18 },
};

export type NflWorld = ReturnType<typeof createNflWorld>;

export function scoreStatLine(statLine: StatLine, scoring: Record<string, number>): number {
  return round(
    sumBy(Object.entries(statLine), ([name, value]) => value * (scoring[name] ?? 0)),
    2,
  );
}

function getAgeFactor({ position, rookieYear }: NflPlayer, year: number): number {
  if (position === 'DEF' || position === 'K') return 1;
  const experience = year - rookieYear;
  const peakEnd = position === 'QB' ? 10 : 5;
  return Math.min(1, 0.8 + experience * 0.1) - Math.max(0, experience - peakEnd) * 0.06;
}

function generatePlayerSeason(player: NflPlayer, year: number, byeWeek: number) {
  const random = createRandom('season', player.id, year);
  const projection = mapValues(AVERAGE_STAT_LINES[player.position]!, mean =>
    round(mean * player.talent * getAgeFactor(player, year), 2),
  );
  // Projections miss breakouts and busts.
  const seasonFactor = random.drawFloat(0.78, 1.22);
  const injuryStartWeek =
    player.position !== 'DEF' && random.drawBoolean(0.35) ? random.drawInteger(2, 17) : Infinity;
  const injuryEndWeek = injuryStartWeek + random.drawInteger(0, 4);
  const isInjured = (week: number) => week >= injuryStartWeek && week <= injuryEndWeek;

  const statLines = Array.from({ length: getNflWeekCount(year) }, (_, index): StatLine | null => {
    if (index + 1 === byeWeek || isInjured(index + 1)) return null;
    const spread = player.position === 'QB' ? 0.3 : 0.6;
    const gameFactor = seasonFactor * random.drawFloat(1 - spread, 1 + spread);
    return mapValues(projection, (mean, name) =>
      name.endsWith('_yd') ? Math.round(mean * gameFactor) : random.drawCount(mean * gameFactor),
    );
  });
  return { projection, statLines, isInjured };
}

/** An invented NFL: players, schedule, projections and results. All fake platforms and leagues share it. */
export function createNflWorld(now: Date) {
  const calendar = createNflCalendar(now);
  const players = generateNflPlayers(calendar.currentYear);
  const playerSeasons = new Map<string, ReturnType<typeof generatePlayerSeason>>();

  function getPlayerSeason(player: NflPlayer, year: number) {
    const key = `${player.id}:${year}`;
    if (!playerSeasons.has(key))
      playerSeasons.set(key, generatePlayerSeason(player, year, calendar.getByeWeek(year, player.nflTeam)));
    return playerSeasons.get(key)!;
  }

  return {
    ...calendar,
    players,
    listActivePlayers: (year: number) =>
      players.filter(player => player.rookieYear <= year && year <= player.lastYear),
    /** The expected stats of one game, as known before the season. */
    getProjection: (player: NflPlayer, year: number) => getPlayerSeason(player, year).projection,
    /** Null for a bye or an injury. Future weeks have stats too, so that a test can advance a league. */
    getStatLine: (player: NflPlayer, year: number, week: number) =>
      getPlayerSeason(player, year).statLines[week - 1] ?? null,
    isInjured: (player: NflPlayer, year: number, week: number) =>
      getPlayerSeason(player, year).isInjured(week),
  };
}
