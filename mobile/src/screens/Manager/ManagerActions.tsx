import type { ManagerProfile } from '@rafters/contracts/managers';
import { useNavigation } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { Card } from '../../components/Layout/Card';
import { StatColumns } from '../../components/Layout/StatColumns';
import { ShareButton } from '../../components/Share/ShareButton';
import { AppText } from '../../components/Text/AppText';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { listCareerStats } from './careerStats';
import { listLedgerStats } from './ledger';
import { ManagerCard } from './ManagerCard';

/** The header's buttons: the viewer's rivalry with this manager, and sharing. */
export function ManagerActions({
  leagueId,
  profile,
}: {
  leagueId: string;
  profile: ManagerProfile;
}): ReactElement {
  const navigation = useNavigation();
  const ownManagerId = useCachedLeague(leagueId)?.managerId;
  return (
    <>
      {ownManagerId && ownManagerId !== profile.managerId ? (
        <IconButton
          icon={Swords}
          label="Your rivalry"
          onPress={() =>
            navigation.navigate('Rivalry', {
              leagueId,
              managerId: ownManagerId,
              opponentId: profile.managerId,
            })
          }
        />
      ) : null}
      <ShareButton leagueId={leagueId} title="Share manager" caption={`${profile.name}, by the numbers.`}>
        <ManagerCard profile={profile} stats={listCareerStats(profile.seasons)} />
        <Card>
          <AppText variant="label" color="highlightText" className="text-center">
            Trade ledger
          </AppText>
          <StatColumns stats={listLedgerStats(profile.ledger, 'valueNow')} />
        </Card>
      </ShareButton>
    </>
  );
}
