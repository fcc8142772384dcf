import type { TeamSummary } from '@rafters/contracts/leagues';
import type { CareerGame, CareerStint, PlayerCareer } from '@rafters/contracts/players';
import { maxBy, uniq, uniqBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { AxisTick } from '../../components/Chart/chartGeometry';
import { MAX_UNSMOOTHED_POINT_COUNT } from '../../components/Chart/SegmentedLine';
import { TouchLineChart } from '../../components/Chart/TouchLineChart';
import { SelectChip } from '../../components/Input/SelectChip';
import { Card } from '../../components/Layout/Card';
import { RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import type { Colors } from '../../theme/colors';
import { getManagerColor } from '../../theme/managerColors';
import { useColors } from '../../theme/ThemeScope';
import { formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';

function findTeam({ stintIndex }: CareerGame, stints: CareerStint[]): TeamSummary | undefined {
  return stintIndex === null ? undefined : stints[stintIndex]?.team;
}

function getRosterColor(team: TeamSummary | undefined, colors: Colors): string {
  return team ? getManagerColor(team.colorIndex) : colors.foregroundSecondary;
}

/** Labels the first game of each season, or each week if there is only one season. */
function listTicks(games: CareerGame[]): AxisTick[] {
  const isOneSeason = games[0]?.year === games.at(-1)?.year;
  const ticks = games.map(({ year, week }, index) => ({
    index,
    label: isOneSeason ? `Wk ${week}` : String(year),
  }));
  return uniqBy(ticks, tick => tick.label);
}

/** The weekly points, with a readout of the touched game. It starts on the best one. */
export function CareerChart({ career }: { career: PlayerCareer }): ReactElement | null {
  const colors = useColors();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [touchedGame, setTouchedGame] = useState<CareerGame>();
  const games = useMemo(
    () => career.games.filter(game => selectedYear === null || game.year === selectedYear),
    [career.games, selectedYear],
  );
  const points = useMemo(
    () =>
      games.map(game => ({
        value: game.points,
        color: getRosterColor(findTeam(game, career.stints), colors),
      })),
    [games, career.stints, colors],
  );

  const bestGame = maxBy(games, game => game.points);
  if (!bestGame) return null;
  const selectedGame = games.find(game => game === touchedGame) ?? bestGame;
  const team = findTeam(selectedGame, career.stints);
  const teamName = team?.name ?? 'Free agent';
  const pointsText = formatNumber(selectedGame.points, 1);
  const weekText = joinDetails(
    `${selectedGame.year} Week ${selectedGame.week}`,
    selectedGame === bestGame && 'Best game',
  );
  const years = uniq(career.games.map(game => game.year)).reverse();

  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <AppText role="heading" variant="label" color="foregroundMuted">
          Weekly points
        </AppText>
        {years.length > 1 && (
          <View className="-my-2">
            <SelectChip
              title="Season"
              options={[
                { value: null, label: 'All seasons' },
                ...years.map(year => ({ value: year, label: String(year) })),
              ]}
              value={selectedYear}
              onChange={setSelectedYear}
            />
          </View>
        )}
      </View>
      {/* Above the chart, where the touching finger does not cover it. */}
      <View className="flex-row items-center gap-2.5 rounded-control bg-cardRaised px-3 py-2">
        <View className="h-8 w-1 rounded-full" style={{ backgroundColor: getRosterColor(team, colors) }} />
        <RowText title={teamName} subtitle={weekText} />
        <AppText variant="figureLarge">{pointsText}</AppText>
      </View>
      <TouchLineChart
        label="Weekly points"
        points={points}
        ticks={listTicks(games)}
        selectedIndex={games.indexOf(selectedGame)}
        selectionText={`${weekText}, ${pointsText} points, ${teamName}`}
        onSelect={index => setTouchedGame(games[index])}
      />
      {games.length > MAX_UNSMOOTHED_POINT_COUNT && (
        <AppText variant="caption" color="foregroundSecondary">
          The bold line is the running average. Pick a season to zoom in.
        </AppText>
      )}
    </Card>
  );
}
