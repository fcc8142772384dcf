import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { NotificationSettings } from '../Notifications/NotificationSettings';
import { AppearanceSection } from './AppearanceSection';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(_props: StaticScreenProps<{ leagueId?: string }>): ReactElement {
  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <NotificationSettings />
        <AppearanceSection />
        <SectionLabel>Account</SectionLabel>
        <ListCard>
          <SignOutRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
