import { zodResolver } from '@hookform/resolvers/zod';
import { leagueSearchSchema, PLATFORM_NAMES } from '@rafters/contracts/linking';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Input/FormTextField';
import { RadioMark } from '../../components/Input/RadioMark';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { getErrorMessage } from '../../services/apiFailure';
import { useSearchLeaguesMutation } from '../../store/api/linkingApi';

export function LinkLeagueScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchLeagues, search] = useSearchLeaguesMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(leagueSearchSchema),
    defaultValues: { platform: 'sleeper' as const, query: '' },
  });

  const submitSearch = handleSubmit(async request => {
    const { data } = await searchLeagues(request);
    if (data) navigation.navigate('ChooseLeague', { platform: request.platform, leagues: data.items });
  });

  return (
    <Screen
      header={<Header title="Link league" subtitle="Step 1 of 3" />}
      footer={<Button label="Find my leagues" onPress={submitSearch} isLoading={search.isLoading} />}
    >
      <ScrollContent>
        <ListCard>
          <HeaderRow title="Where does your league play?" />
          <Row isHighlighted>
            <Avatar subject={{ name: PLATFORM_NAMES.sleeper, avatarUrl: null, colorIndex: 1 }} />
            <RowText title={PLATFORM_NAMES.sleeper} subtitle="Username or league ID" />
            <RadioMark isChecked />
          </Row>
        </ListCard>
        <FormTextField
          control={control}
          name="query"
          label="Username or league ID"
          hint="A link to your league works too. Rafters only reads your league."
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={search.reset}
          onSubmitEditing={() => submitSearch()}
          errorMessage={getErrorMessage(search.error)}
        />
      </ScrollContent>
    </Screen>
  );
}
