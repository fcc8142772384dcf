import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/Feedback/Banner';
import { Slider } from '../../components/Input/Slider';
import { Card } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen, ScreenFooter } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useAddEarlierSeasonsMutation } from '../../store/api/linkingApi';
import { LeagueOptions, NoLeaguesFound, type FoundLeagues } from './LeagueOptions';

export function ChooseEarlierLeagueScreen({
  route,
}: StaticScreenProps<
  FoundLeagues & { leagueId: string; oldestYear: number; maxSeasonCount: number }
>): ReactElement {
  const { leagueId, platform, signInId, leagues, oldestYear, maxSeasonCount } = route.params;
  const navigation = useNavigation();
  const [selectedLeague, setSelectedLeague] = useState(leagues[0]);
  const [seasonCount, setSeasonCount] = useState(maxSeasonCount);
  const [addEarlierSeasons, addition] = useAddEarlierSeasonsMutation();

  async function startImport(externalLeagueId: string): Promise<void> {
    const { error } = await addEarlierSeasons({
      leagueId,
      platform,
      signInId,
      externalLeagueId,
      seasonCount,
    });
    if (error) return;
    navigation.reset({
      index: 2,
      routes: [
        { name: 'MyLeagues' },
        { name: 'LeagueHome', params: { leagueId } },
        { name: 'EarlierSeasonsProgress', params: { leagueId, beforeYear: oldestYear } },
      ],
    });
  }

  return (
    <Screen header={<Header title="Add earlier seasons" subtitle="Step 2 of 3" />}>
      {selectedLeague ? (
        <>
          <ScrollContent>
            <LeagueOptions leagues={leagues} value={selectedLeague} onChange={setSelectedLeague} />
            {maxSeasonCount > 1 && (
              <Card>
                <Slider
                  label="Seasons to import"
                  description={`Only those before ${oldestYear} are added`}
                  minimum={1}
                  maximum={maxSeasonCount}
                  value={seasonCount}
                  onChange={setSeasonCount}
                />
              </Card>
            )}
          </ScrollContent>
          <ScreenFooter>
            <ErrorBanner error={addition.error} />
            <Button
              label="Import earlier seasons"
              isLoading={addition.isLoading}
              onPress={() => startImport(selectedLeague.externalLeagueId)}
            />
          </ScreenFooter>
        </>
      ) : (
        <NoLeaguesFound />
      )}
    </Screen>
  );
}
