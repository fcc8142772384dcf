import type { League } from '@rafters/contracts/leagues';
import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { QueryView } from '../../components/Feedback/QueryView';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton/Skeleton';
import {
  useGetRivalriesQuery,
  useGetVaultQuery,
  useGetVaultTradesQuery,
  useListMomentsQuery,
} from '../../store/api/vaultApi';
import { BannerList } from './BannerList';
import { MomentsSection } from './Moments/MomentsSection';
import { RecordsSection } from './Records/RecordsSection';
import { RivalriesSection } from './Rivalries/RivalriesSection';
import { TradesSection } from './Trades/TradesSection';
import { VaultSection } from './VaultSection';

const SECTION_NAMES = ['Records', 'Moments', 'Trades', 'Rivalries'] as const;

const SKELETON = (
  <>
    <View className="flex-row gap-2">
      {range(4).map(index => (
        <SkeletonBlock key={index} className="h-48 w-[100px]" />
      ))}
    </View>
    <SkeletonBlock className="h-11" />
    <SkeletonRows />
  </>
);

export function VaultTab({ league }: { league: League }): ReactElement {
  const leagueId = league.id;
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('Records');
  const [managerId, setManagerId] = useState(league.managerId ?? league.managers[0]?.managerId);
  // The sections share one scroll view, whose pull-to-refresh reloads the visible section.
  const queries = {
    Records: useGetVaultQuery({ leagueId }),
    Moments: useListMomentsQuery({ leagueId }, { skip: sectionName !== 'Moments' }),
    Trades: useGetVaultTradesQuery({ leagueId }, { skip: sectionName !== 'Trades' }),
    Rivalries: useGetRivalriesQuery({ leagueId, managerId }, { skip: sectionName !== 'Rivalries' }),
  };
  const refreshControl = useRefreshControl(queries[sectionName], leagueId);

  return (
    <QueryView query={queries.Records} skeleton={SKELETON}>
      {({ banners, records }) => (
        <ScrollView
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="pb-4"
          stickyHeaderIndices={[1]}
        >
          <BannerList league={league} banners={banners} />
          <View className="bg-background px-4 pb-1 pt-2">
            <SegmentedControl labels={SECTION_NAMES} value={sectionName} onChange={setSectionName} />
          </View>
          {sectionName === 'Records' && (
            <VaultSection query={queries.Records}>
              {() => <RecordsSection league={league} records={records} />}
            </VaultSection>
          )}
          {sectionName === 'Moments' && (
            <VaultSection query={queries.Moments}>
              {({ items }) => <MomentsSection league={league} moments={items} />}
            </VaultSection>
          )}
          {sectionName === 'Trades' && (
            <VaultSection query={queries.Trades}>
              {trades => <TradesSection league={league} trades={trades} />}
            </VaultSection>
          )}
          {sectionName === 'Rivalries' && (
            <RivalriesSection
              league={league}
              query={queries.Rivalries}
              managerId={managerId}
              onChangeManager={setManagerId}
            />
          )}
        </ScrollView>
      )}
    </QueryView>
  );
}
