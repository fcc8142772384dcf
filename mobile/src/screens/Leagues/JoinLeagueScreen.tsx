import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_CODE_LENGTH, joinRequestSchema } from '@rafters/contracts/leagues';
import type { StaticScreenProps } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Input/FormTextField';
import { SummaryCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { getEntryScreenName, useOpenLeague } from '../../navigation/useOpenLeague';
import { getErrorMessage } from '../../services/apiFailure';
import { useJoinLeagueMutation } from '../../store/api/leaguesApi';

export function JoinLeagueScreen({ route }: StaticScreenProps<{ inviteCode?: string }>): ReactElement {
  const openLeague = useOpenLeague();
  const [joinLeague, join] = useJoinLeagueMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinRequestSchema),
    values: { inviteCode: route.params.inviteCode ?? '' },
  });

  const submitCode = handleSubmit(async request => {
    const { data: league } = await joinLeague(request);
    if (league) openLeague(getEntryScreenName(league), { leagueId: league.id });
  });

  return (
    <Screen
      header={<Header title="Join a league" />}
      footer={<Button label="Join league" onPress={submitCode} isLoading={join.isLoading} />}
    >
      <ScrollContent>
        <SummaryCard className="flex-row items-center">
          <Icon icon={Ticket} size={32} color="highlightText" />
          <AppText color="foregroundSecondary" className="flex-1">
            Anyone in your league can send you its invite code from the league's menu.
          </AppText>
        </SummaryCard>
        <FormTextField
          control={control}
          name="inviteCode"
          label="Invite code"
          hint={`${INVITE_CODE_LENGTH} letters and digits. You can paste the whole invitation.`}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          autoFocus
          onChangeText={join.reset}
          onSubmitEditing={() => submitCode()}
          errorMessage={getErrorMessage(join.error)}
        />
      </ScrollContent>
    </Screen>
  );
}
