import { MAX_SEASON_COUNT, type LeagueSearchResult, type Platform } from '@rafters/contracts/linking';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { Banner, ErrorBanner } from '../../components/Feedback/Banner';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { RadioMark } from '../../components/Input/RadioMark';
import { Slider } from '../../components/Input/Slider';
import { Card, ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { getEntryScreenName, useOpenLeague } from '../../navigation/useOpenLeague';
import { useListLeaguesQuery } from '../../store/api/leaguesApi';
import { useLinkLeagueMutation } from '../../store/api/linkingApi';
import { formatCount } from '../../utils/formatNumber';
import { joinDetails, LEAGUE_FORMAT_NAMES } from '../../utils/formatText';

export function ChooseLeagueScreen({
  route,
}: StaticScreenProps<{ platform: Platform; leagues: LeagueSearchResult[] }>): ReactElement {
  const { platform, leagues } = route.params;
  const navigation = useNavigation();
  const openLeague = useOpenLeague();
  const [selectedLeague, setSelectedLeague] = useState(leagues[0]);
  const [seasonCount, setSeasonCount] = useState(MAX_SEASON_COUNT);
  const [linkLeague, link] = useLinkLeagueMutation();
  const joinedLeague = useListLeaguesQuery().currentData?.items.find(
    league => league.id === selectedLeague?.joinedLeagueId,
  );
  const header = <Header title="Link league" subtitle="Step 2 of 3" />;

  if (!selectedLeague) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={SearchX}
          title="No leagues found"
          message="That account has no recent football leagues. Try the league's ID instead."
          action={{ label: 'Search again', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  async function submitLink({ externalLeagueId }: LeagueSearchResult): Promise<void> {
    const { data } = await linkLeague({ platform, externalLeagueId, seasonCount });
    if (data) openLeague('ImportProgress', { leagueId: data.id });
  }

  const { isOnRafters } = selectedLeague;
  const footer = joinedLeague ? (
    <Button
      label="Open league"
      onPress={() => openLeague(getEntryScreenName(joinedLeague), { leagueId: joinedLeague.id })}
    />
  ) : (
    <>
      <ErrorBanner error={link.error} />
      {isOnRafters && (
        <Button label="Join with invite code" onPress={() => navigation.navigate('JoinLeague', {})} />
      )}
      <Button
        label={isOnRafters ? 'Import as a separate league' : 'Import league'}
        variant={isOnRafters ? 'secondary' : 'primary'}
        isLoading={link.isLoading}
        onPress={() => submitLink(selectedLeague)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <ListCard>
          <HeaderRow title="Choose your league" />
          {leagues.map(league => {
            const isChecked = league === selectedLeague;
            return (
              <Row
                key={league.externalLeagueId}
                role="radio"
                aria-checked={isChecked}
                isHighlighted={isChecked}
                haptic="selection"
                onPress={() => setSelectedLeague(league)}
              >
                <Avatar subject={league} size={40} />
                <RowText
                  title={league.name}
                  subtitle={joinDetails(
                    league.year,
                    formatCount(league.teamCount, 'team'),
                    LEAGUE_FORMAT_NAMES[league.format],
                  )}
                />
                <RadioMark isChecked={isChecked} />
              </Row>
            );
          })}
        </ListCard>
        {joinedLeague ? (
          <Banner tone="positive" message="You're already in this league." />
        ) : (
          <>
            {isOnRafters && (
              <Banner message="This league is already on Rafters. Ask a league mate for the invite code to share its feed, picks and chat." />
            )}
            <Card>
              <Slider
                label="Seasons to import"
                description="If there are fewer, we bring in all of them"
                minimum={1}
                maximum={MAX_SEASON_COUNT}
                value={seasonCount}
                onChange={setSeasonCount}
              />
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
