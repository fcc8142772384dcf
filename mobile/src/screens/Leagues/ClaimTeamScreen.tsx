import type { ClaimableTeam } from '@rafters/contracts/leagues';
import type { StaticScreenProps } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Banner, ErrorBanner } from '../../components/Feedback/Banner';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { useOpenLeague } from '../../navigation/useOpenLeague';
import { useServices } from '../../services/servicesContext';
import { useClaimTeamMutation, useListTeamsQuery } from '../../store/api/leaguesApi';
import { formatCount } from '../../utils/formatNumber';
import { ClaimableTeamRow } from './ClaimableTeamRow';

export function ClaimTeamScreen({
  route,
}: StaticScreenProps<{ leagueId: string; importedSeasonCount?: number }>): ReactElement {
  const { leagueId, importedSeasonCount } = route.params;
  const { haptics, permissions } = useServices();
  const openLeague = useOpenLeague();
  const query = useListTeamsQuery({ leagueId });
  const refreshControl = useRefreshControl(query);
  const [claimTeam, claim] = useClaimTeamMutation();
  const [selectedTeamId, setSelectedTeamId] = useState<string>();
  const claimableTeam = query.currentData?.items.find(team => team.id === selectedTeamId && !team.isClaimed);

  function selectTeam(team: ClaimableTeam): void {
    claim.reset();
    setSelectedTeamId(team.id);
  }

  async function submitClaim(): Promise<void> {
    if (!claimableTeam) return;
    const { error } = await claimTeam({ leagueId, teamId: claimableTeam.id });
    haptics.playEffect(error ? 'error' : 'success');
    if (error) return;
    openLeague('LeagueHome', { leagueId });
    await permissions.requestNotifications();
  }

  const footer = (
    <>
      {claimableTeam && <ErrorBanner error={claim.error} />}
      <Button
        label={claimableTeam ? `Claim ${claimableTeam.name}` : 'Choose your team'}
        isDisabled={!claimableTeam}
        isLoading={claim.isLoading}
        onPress={submitClaim}
      />
    </>
  );

  return (
    <Screen
      header={<Header title="Claim your team" subtitle={query.currentData?.league.name} />}
      footer={footer}
    >
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            {importedSeasonCount !== undefined && (
              <Banner tone="positive" message={`${formatCount(importedSeasonCount, 'season')} imported`} />
            )}
            {items.length === 0 ? (
              <EmptyState
                icon={Hourglass}
                title="No teams yet"
                message="This league is still being imported."
                action={{ label: 'Check again', onPress: query.refetch, isLoading: query.isFetching }}
              />
            ) : (
              <>
                {items.every(team => team.isClaimed) && (
                  <Banner message="Every team is taken. Ask your commissioner to release yours." />
                )}
                <ListCard>
                  {items.map(team => (
                    <ClaimableTeamRow
                      key={team.id}
                      team={team}
                      isSelected={team.id === selectedTeamId}
                      onPress={() => selectTeam(team)}
                    />
                  ))}
                </ListCard>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
