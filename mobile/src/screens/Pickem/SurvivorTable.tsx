import type { League } from '@rafters/contracts/leagues';
import type { SurvivorEntry } from '@rafters/contracts/picks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Layout/Card';
import { ColumnLabel, HeaderRow, RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { MemberRow } from './MemberRow';
import { SurvivorPickBadge } from './SurvivorPickBadge';
import { describeEntry, formatRemainingCount } from './survivorStatus';

function EntryDetails({ name, entry }: { name: string; entry: SurvivorEntry }): ReactElement {
  const status = describeEntry(entry);
  return (
    <View className="flex-1 gap-1.5 py-0.5">
      <View className="flex-row items-center gap-2">
        <RowText title={name} />
        <AppText variant="captionStrong" color={status.color}>
          {status.text}
        </AppText>
      </View>
      {entry.picks.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          {entry.picks.map(pick => (
            <SurvivorPickBadge key={pick.week} pick={pick} size={28} />
          ))}
        </View>
      )}
    </View>
  );
}

export function SurvivorTable({
  league,
  entries,
}: {
  league: League;
  entries: SurvivorEntry[];
}): ReactElement {
  return (
    <ListCard>
      <HeaderRow title="The league">
        <ColumnLabel>{`${formatRemainingCount(entries)} left`}</ColumnLabel>
      </HeaderRow>
      {entries.map(entry => (
        <MemberRow key={entry.userId} league={league} userId={entry.userId}>
          {({ name }) => <EntryDetails name={name} entry={entry} />}
        </MemberRow>
      ))}
    </ListCard>
  );
}
