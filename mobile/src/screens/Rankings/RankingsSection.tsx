import type { League } from '@rafters/contracts/leagues';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '../../components/Feedback/QueryView';
import { FilterRow } from '../../components/Layout/FilterRow';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { ExplanationLink } from '../../components/Sheet/ExplanationLink';
import { useGetRankingsQuery } from '../../store/api/rankingsApi';
import { explainOdds, explainPower, explainStandings } from './explanations';
import { OddsTable } from './OddsTable';
import { PowerTable } from './PowerTable';
import { StandingsTable } from './StandingsTable';

const TABLES = {
  Power: { Table: PowerTable, explanationTitle: 'How power is scored', explainTable: explainPower },
  Standings: {
    Table: StandingsTable,
    explanationTitle: 'How standings work',
    explainTable: explainStandings,
  },
  Odds: { Table: OddsTable, explanationTitle: 'How odds work', explainTable: explainOdds },
};

interface RankingsSectionProps {
  league: League;
  year: number;
  tableName: keyof typeof TABLES;
  seasonChip: ReactNode;
}

export function RankingsSection({ league, year, tableName, seasonChip }: RankingsSectionProps): ReactElement {
  const query = useGetRankingsQuery({ leagueId: league.id, year });
  const refreshControl = useRefreshControl(query, league.id);
  const { Table, explanationTitle, explainTable } = TABLES[tableName];

  return (
    <>
      <FilterRow className="justify-between">
        {seasonChip}
        {query.currentData && (
          <ExplanationLink title={explanationTitle} explanations={explainTable(query.currentData)} />
        )}
      </FilterRow>
      <QueryView query={query}>
        {rankings => (
          <ScrollContent refreshControl={refreshControl}>
            <Table league={league} rankings={rankings} />
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}
