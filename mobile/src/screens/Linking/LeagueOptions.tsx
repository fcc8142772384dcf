import type { LeagueSearchResult, Platform } from '@rafters/contracts/linking';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { RadioMark } from '../../components/Input/RadioMark';
import { ListCard } from '../../components/Layout/Card';
import { HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { formatCount } from '../../utils/formatNumber';
import { joinDetails, LEAGUE_FORMAT_NAMES } from '../../utils/formatText';

/** A type alias, because route parameters need an index signature. */
export type FoundLeagues = { platform: Platform; signInId?: string; leagues: LeagueSearchResult[] };

interface LeagueOptionsProps {
  leagues: LeagueSearchResult[];
  value: LeagueSearchResult;
  onChange(league: LeagueSearchResult): void;
}

export function LeagueOptions({ leagues, value, onChange }: LeagueOptionsProps): ReactElement {
  return (
    <ListCard>
      <HeaderRow title="Choose your league" />
      {leagues.map(league => {
        const { externalLeagueId, name, year, teamCount, format } = league;
        const isChecked = league === value;
        return (
          <Row
            key={externalLeagueId}
            role="radio"
            aria-checked={isChecked}
            isHighlighted={isChecked}
            haptic="selection"
            onPress={() => onChange(league)}
          >
            <Avatar subject={league} size={40} />
            <RowText
              title={name}
              subtitle={joinDetails(
                year,
                teamCount && formatCount(teamCount, 'team'),
                format && LEAGUE_FORMAT_NAMES[format],
              )}
            />
            <RadioMark isChecked={isChecked} />
          </Row>
        );
      })}
    </ListCard>
  );
}

export function NoLeaguesFound(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title="No leagues found"
      message="That account has no recent football leagues. Try the league's ID instead."
      action={{ label: 'Search again', onPress: navigation.goBack }}
    />
  );
}
