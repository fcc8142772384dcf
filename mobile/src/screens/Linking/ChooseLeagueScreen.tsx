import { MAX_SEASON_COUNT, type LeagueSearchResult } from '@rafters/contracts/linking';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Banner, ErrorBanner } from '../../components/Feedback/Banner';
import { Slider } from '../../components/Input/Slider';
import { Card } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { getEntryScreenName, useOpenLeague } from '../../navigation/useOpenLeague';
import { useListLeaguesQuery } from '../../store/api/leaguesApi';
import { useLinkLeagueMutation } from '../../store/api/linkingApi';
import { LeagueOptions, NoLeaguesFound, type FoundLeagues } from './LeagueOptions';

export function ChooseLeagueScreen({ route }: StaticScreenProps<FoundLeagues>): ReactElement {
  const { platform, signInId, leagues } = route.params;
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
        <NoLeaguesFound />
      </Screen>
    );
  }

  async function submitLink({ externalLeagueId }: LeagueSearchResult): Promise<void> {
    const { data } = await linkLeague({ platform, signInId, externalLeagueId, seasonCount });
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
        <LeagueOptions leagues={leagues} value={selectedLeague} onChange={setSelectedLeague} />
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
