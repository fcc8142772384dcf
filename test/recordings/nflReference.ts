import { readFileSync } from 'node:fs';
import { TZDate } from '@date-fns/tz';
import { normalizeNflTeam } from '@rafters/contracts/football';
import { parse } from 'csv-parse/sync';
import { memoize } from 'es-toolkit';
import { getRecordingPath } from './recordingFiles';

function parseEasternTime(day: string, time: string): Date {
  const [year, month, date, hour, minute] = `${day}-${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, date, hour, minute, 'America/New_York').getTime());
}

/** Returns the regular-season games of `year` according to nflverse. */
export const readReferenceGames = memoize((year: number) => {
  const rows: Record<string, string>[] = parse(readFileSync(getRecordingPath('reference', 'games.csv')), {
    columns: true,
  });
  return rows
    .filter(row => row.season === String(year) && row.game_type === 'REG')
    .map(row => ({
      id: row.espn,
      year,
      week: Number(row.week),
      homeTeam: normalizeNflTeam(row.home_team)!,
      awayTeam: normalizeNflTeam(row.away_team)!,
      kickoffAt: parseEasternTime(row.gameday, row.gametime),
      homeScore: Number(row.home_score),
      awayScore: Number(row.away_score),
      homeMargin: Number(row.result),
    }));
});
