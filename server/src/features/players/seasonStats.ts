import type { ReplacementPlayer } from '@rafters/contracts/players';
import { mean, round } from 'es-toolkit';
import { calculateForm } from './form';
import { calculatePor, findReplacementPlayers } from './replacement';
import type { ScoredSeason } from './scoredSeasons';
import { listPlayedPoints } from './weeklyPoints';

export interface PlayerStats {
  form: number | null;
  por: number | null;
}

export interface SeasonStats {
  replacements: ReplacementPlayer[];
  getPlayerStats(playerId: string): PlayerStats;
}

export function calculateSeasonStats(season: ScoredSeason): SeasonStats {
  const players = [...season.points].flatMap(([playerId, weeklyPoints]) => {
    const player = season.findPlayer(playerId);
    const playedPoints = listPlayedPoints(weeklyPoints);
    if (!player || playedPoints.length === 0) return [];
    return { ...player, pointsPerGame: mean(playedPoints), form: calculateForm(playedPoints) };
  });
  const playersById = new Map(players.map(player => [player.playerId, player]));
  const replacements = findReplacementPlayers(players, season);

  return {
    replacements: [...replacements.values()].map(({ position, playerId, name, pointsPerGame }) => ({
      position,
      playerId,
      name,
      pointsPerGame: round(pointsPerGame, 2),
    })),
    getPlayerStats(playerId) {
      const player = playersById.get(playerId);
      if (!player) return { form: null, por: null };
      return {
        form: player.form && round(player.form, 2),
        por: round(calculatePor(player, replacements), 2),
      };
    },
  };
}
