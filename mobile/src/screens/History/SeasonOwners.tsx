import type { League } from '@rafters/contracts/leagues';
import type { TeamSeason } from '@rafters/contracts/managerHistory';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { SeasonChip } from '../../components/Input/SeasonChip';
import { ListCard } from '../../components/Layout/Card';
import { Row, RowText } from '../../components/Layout/Row';
import { OptionSheet, type SelectOption } from '../../components/Sheet/OptionSheet';
import { AppText } from '../../components/Text/AppText';
import { useAssignTeamMutation } from '../../store/api/managerHistoryApi';
import { useResultToast } from '../../store/useResultToast';
import { listFreeManagerOptions } from './managerOptions';

interface TeamSeasonRowProps {
  league: League;
  team: TeamSeason;
  options: SelectOption<string | null>[];
}

function TeamSeasonRow({ league, team, options }: TeamSeasonRowProps): ReactElement {
  const showResult = useResultToast();
  const [assignTeam, assignment] = useAssignTeamMutation();
  const [isChoosing, setIsChoosing] = useState(false);
  const manager = league.managers.find(({ managerId }) => managerId === team.managerId);
  const buttonProps = { size: 'small', variant: 'secondary', isLoading: assignment.isLoading } as const;

  function assignManager(managerId: string | null): void {
    void showResult(assignTeam({ leagueId: league.id, teamId: team.teamId, managerId }));
  }

  return (
    <Row isHighlighted={team.isReassigned}>
      {manager && <Avatar subject={manager} />}
      <RowText title={team.name} subtitle={manager && `Counts for ${manager.ownerName ?? manager.name}`} />
      {team.isReassigned && <Button {...buttonProps} label="Undo" onPress={() => assignManager(null)} />}
      {!team.isReassigned && options.length > 0 && (
        <Button {...buttonProps} label="Reassign" onPress={() => setIsChoosing(true)} />
      )}
      <OptionSheet
        title={`Who ran ${team.name} in ${team.year}?`}
        options={options}
        value={null}
        onChange={assignManager}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </Row>
  );
}

export function SeasonOwners({
  league,
  teams,
}: {
  league: League;
  teams: TeamSeason[];
}): ReactElement | null {
  const [year, setYear] = useState(league.year);
  if (year === null) return null;
  const options = listFreeManagerOptions(league.managers, teams, [year]);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <SeasonChip seasons={league.seasons} year={year} onChange={setYear} />
        <AppText variant="caption" color="foregroundSecondary" className="flex-1">
          Give a season to the person who really ran the team.
        </AppText>
      </View>
      {options.length === 0 && <Banner message={`Every manager already has a team in ${year}.`} />}
      <ListCard>
        {teams
          .filter(team => team.year === year)
          .map(team => (
            <TeamSeasonRow key={team.teamId} league={league} team={team} options={options} />
          ))}
      </ListCard>
    </>
  );
}
