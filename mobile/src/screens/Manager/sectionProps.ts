import type { ManagerProfile } from '@rafters/contracts/managers';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

/** What each tab of the manager's screen receives. */
export interface SectionProps {
  leagueId: string;
  profile: ManagerProfile;
  refreshControl: ReactElement<RefreshControlProps>;
}
