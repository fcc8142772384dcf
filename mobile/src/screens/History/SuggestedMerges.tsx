import type { League, LeagueManager } from '@rafters/contracts/leagues';
import type { MatchReason, SuggestedMerge } from '@rafters/contracts/managerHistory';
import { keyBy, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/Feedback/Banner';
import { RadioMark } from '../../components/Input/RadioMark';
import { ListCard } from '../../components/Layout/Card';
import { HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { useMergeManagersMutation } from '../../store/api/managerHistoryApi';
import { formatCount } from '../../utils/formatNumber';
import { describeManager } from './managerOptions';

const REASON_TEXTS: Record<MatchReason, string> = {
  same_owner_name: 'Same owner name',
  similar_owner_name: 'Similar owner name',
  same_team_name: 'Same team name',
};

function ManagerLine({ manager }: { manager?: LeagueManager }): ReactElement | null {
  if (!manager) return null;
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar subject={manager} size={32} />
      <RowText title={manager.name} subtitle={describeManager(manager)} />
    </View>
  );
}

export function SuggestedMerges({
  league,
  suggestions,
}: {
  league: League;
  suggestions: SuggestedMerge[];
}): ReactElement {
  const [mergeManagers, merge] = useMergeManagersMutation();
  const [rejectedSourceIds, setRejectedSourceIds] = useState<string[]>([]);
  const managersById = keyBy(league.managers, manager => manager.managerId);
  const merges = suggestions.filter(suggestion => !rejectedSourceIds.includes(suggestion.sourceManagerId));

  return (
    <>
      <ListCard>
        <HeaderRow title="The same person?" />
        {suggestions.map(({ sourceManagerId, targetManagerId, reason }) => {
          const isChecked = !rejectedSourceIds.includes(sourceManagerId);
          return (
            <Row
              key={sourceManagerId}
              role="checkbox"
              aria-checked={isChecked}
              haptic="selection"
              onPress={() => setRejectedSourceIds(xor(rejectedSourceIds, [sourceManagerId]))}
            >
              <View className="flex-1 gap-2 py-1.5">
                <AppText variant="captionStrong" color="primaryText">
                  {REASON_TEXTS[reason]}
                </AppText>
                <ManagerLine manager={managersById[sourceManagerId]} />
                <ManagerLine manager={managersById[targetManagerId]} />
              </View>
              <RadioMark isChecked={isChecked} />
            </Row>
          );
        })}
      </ListCard>
      <ErrorBanner error={merge.error} />
      <Button
        label={`Confirm ${formatCount(merges.length, 'match', 'matches')}`}
        isDisabled={merges.length === 0}
        isLoading={merge.isLoading}
        onPress={() => mergeManagers({ leagueId: league.id, merges })}
      />
    </>
  );
}
