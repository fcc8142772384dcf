import type { League, LeagueManager } from '@rafters/contracts/leagues';
import type { ManagerHistory, StoredMerge } from '@rafters/contracts/managerHistory';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ListCard } from '../../components/Layout/Card';
import { HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { useMergeManagersMutation, useUndoMergeMutation } from '../../store/api/managerHistoryApi';
import { useResultToast } from '../../store/useResultToast';
import { describeManager, listFreeManagerOptions } from './managerOptions';
import { SuggestedMerges } from './SuggestedMerges';

interface ManagerMergesProps {
  league: League;
  history: ManagerHistory;
}

function FormerManagerRow({
  league,
  history,
  manager,
}: ManagerMergesProps & { manager: LeagueManager }): ReactElement {
  const showResult = useResultToast();
  const [mergeManagers, merge] = useMergeManagersMutation();
  const [isChoosing, setIsChoosing] = useState(false);
  const sourceManagerId = manager.managerId;
  const years = history.teams.filter(team => team.managerId === sourceManagerId).map(team => team.year);
  const options = listFreeManagerOptions(league.managers, history.teams, years);

  function mergeInto(targetManagerId: string | null): void {
    if (targetManagerId)
      void showResult(mergeManagers({ leagueId: league.id, merges: [{ sourceManagerId, targetManagerId }] }));
  }

  return (
    <Row>
      <Avatar subject={manager} />
      <RowText title={manager.name} subtitle={describeManager(manager)} />
      <Button
        size="small"
        variant="secondary"
        label="Match"
        isDisabled={options.length === 0}
        isLoading={merge.isLoading}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        title={`Who else is ${manager.name}?`}
        options={options}
        value={null}
        onChange={mergeInto}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </Row>
  );
}

function StoredMergeRow({ leagueId, merge }: { leagueId: string; merge: StoredMerge }): ReactElement {
  const showResult = useResultToast();
  const [undoMerge, undo] = useUndoMergeMutation();
  return (
    <Row>
      <RowText title={merge.sourceName} subtitle={`Counts for ${merge.targetName}`} />
      <Button
        size="small"
        variant="secondary"
        label="Undo"
        isLoading={undo.isLoading}
        onPress={() => showResult(undoMerge({ leagueId, managerId: merge.sourceManagerId }))}
      />
    </Row>
  );
}

export function ManagerMerges({ league, history }: ManagerMergesProps): ReactElement {
  const { suggestions, merges } = history;
  const formerManagers = league.managers.filter(manager => manager.lastYear !== league.year);

  return (
    <>
      {suggestions.length > 0 && <SuggestedMerges league={league} suggestions={suggestions} />}
      {formerManagers.length === 0 ? (
        <EmptyState
          icon={UserCheck}
          title="Everyone is matched"
          message="Every season belongs to someone who is in the league today."
        />
      ) : (
        <ListCard>
          <HeaderRow title="Former managers" />
          {formerManagers.map(manager => (
            <FormerManagerRow key={manager.managerId} league={league} history={history} manager={manager} />
          ))}
        </ListCard>
      )}
      {merges.length > 0 && (
        <ListCard>
          <HeaderRow title="Matched" />
          {merges.map(merge => (
            <StoredMergeRow key={merge.sourceManagerId} leagueId={league.id} merge={merge} />
          ))}
        </ListCard>
      )}
    </>
  );
}
