import type { AllTimeRow } from '@rafters/contracts/rivalries';
import type { StaticScreenProps } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryView } from '../../../components/Feedback/QueryView';
import { SegmentedControl } from '../../../components/Input/SegmentedControl';
import { ListCard } from '../../../components/Layout/Card';
import { Header } from '../../../components/Layout/Header';
import { RankedRow } from '../../../components/Layout/RankedRow';
import { Screen } from '../../../components/Layout/Screen';
import { ScrollContent } from '../../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../../components/Layout/useRefreshControl';
import { ExplanationLink, type Explanation } from '../../../components/Sheet/ExplanationLink';
import { AppText } from '../../../components/Text/AppText';
import { useCachedLeague } from '../../../store/api/leaguesApi';
import { useGetRivalriesQuery } from '../../../store/api/vaultApi';
import { formatCount, formatNumber, formatRecord } from '../../../utils/formatNumber';
import { joinDetails } from '../../../utils/formatText';
import { NameWithTitles } from './NameWithTitles';

const SORT_NAMES = ['Wins', 'Win rate', 'Points', 'Titles'] as const;
type SortName = (typeof SORT_NAMES)[number];

interface SortDefinition {
  fields: (keyof AllTimeRow)[];
  /** Returns the row's figure and the caption under it. */
  describeRow(row: AllTimeRow): [string, string];
}

function formatWinRate({ winRate }: AllTimeRow): string {
  return `${formatNumber(winRate * 100, 1)}%`;
}

const SORTS: Record<SortName, SortDefinition> = {
  Wins: { fields: ['wins'], describeRow: row => [formatRecord(row), formatWinRate(row)] },
  'Win rate': { fields: ['winRate'], describeRow: row => [formatWinRate(row), formatRecord(row)] },
  Points: {
    fields: ['pointsFor'],
    describeRow: row => [formatNumber(row.pointsFor, 1), `${formatNumber(row.pointsPerGame, 1)} avg`],
  },
  Titles: {
    fields: ['titleCount', 'playoffCount'],
    describeRow: row => [String(row.titleCount), formatRecord(row)],
  },
};

const EXPLANATIONS: Explanation[] = [
  {
    term: 'Record',
    text: 'Every official regular-season result, including games against the median. A tie counts as half a win in the win rate.',
  },
  { term: 'Points', text: 'Regular-season points. The average divides them by weeks played.' },
  { term: 'Titles', text: 'Championships, including the seasons that your commissioner typed in.' },
  { term: 'Managers', text: 'History follows the person, whatever their team was called.' },
];

/** `managerId` only selects the response that the Rivalries section has already cached. */
export function AllTimeTableScreen({
  route,
}: StaticScreenProps<{ leagueId: string; managerId?: string }>): ReactElement {
  const { leagueId } = route.params;
  const [sortName, setSortName] = useState<SortName>('Wins');
  const league = useCachedLeague(leagueId);
  const query = useGetRivalriesQuery(route.params);
  const refreshControl = useRefreshControl(query, leagueId);
  const { fields, describeRow } = SORTS[sortName];

  return (
    <Screen header={<Header title="All-time table" subtitle={league?.name} />}>
      <SegmentedControl labels={SORT_NAMES} value={sortName} onChange={setSortName} className="mx-4 mt-3" />
      <QueryView query={query}>
        {({ allTimeTable }) => (
          <ScrollContent refreshControl={refreshControl}>
            <ListCard>
              {orderBy(allTimeTable, fields, ['desc']).map((row, index) => {
                const [figure, caption] = describeRow(row);
                return (
                  <RankedRow
                    key={row.manager.managerId}
                    league={league ?? { id: leagueId, managerId: null }}
                    manager={row.manager}
                    rank={index + 1}
                  >
                    <NameWithTitles
                      row={row}
                      subtitle={joinDetails(
                        formatCount(row.seasonCount, 'season'),
                        formatCount(row.playoffCount, 'playoff'),
                      )}
                    />
                    <View className="items-end">
                      <AppText variant="figure">{figure}</AppText>
                      <AppText variant="caption" color="foregroundSecondary">
                        {caption}
                      </AppText>
                    </View>
                  </RankedRow>
                );
              })}
            </ListCard>
            <ExplanationLink title="How the table is counted" explanations={EXPLANATIONS} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
