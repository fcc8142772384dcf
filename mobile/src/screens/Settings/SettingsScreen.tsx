import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { NotificationSettings } from '../Notifications/NotificationSettings';
import { AppearanceSection } from './AppearanceSection';
import { DeleteAccountRow } from './DeleteAccountRow';
import { LeagueSection } from './LeagueSection';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ route }: StaticScreenProps<{ leagueId?: string }>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <ProfileCard />
        <NotificationSettings />
        <LeagueSection initialLeagueId={route.params.leagueId} />
        <AppearanceSection />
        <SectionLabel>Account</SectionLabel>
        <ListCard>
          <SettingsRow icon={Sparkles} label="Purchases" onPress={() => navigation.navigate('Purchases')} />
          <SettingsRow
            icon={Ban}
            label="Blocked members"
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
