import type { SeasonBanner } from '@rafters/contracts/vault';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { QueryView } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { ShareButton } from '../../components/Share/ShareButton';
import { useGetVaultQuery } from '../../store/api/vaultApi';
import { SeasonBannerArtwork } from './SeasonBannerArtwork';

/** Up to this many banners hang in three columns, and more in four. */
const MAX_THREE_COLUMN_COUNT = 9;
const COLUMN_GAP = 4;

function BannerGrid({ leagueId, banners }: { leagueId: string; banners: SeasonBanner[] }): ReactElement {
  const navigation = useNavigation();
  const [gridWidth, setGridWidth] = useState(0);
  const columnCount = banners.length > MAX_THREE_COLUMN_COUNT ? 4 : 3;
  const bannerWidth = Math.floor((gridWidth + COLUMN_GAP) / columnCount) - COLUMN_GAP;

  return (
    <View
      onLayout={event => setGridWidth(event.nativeEvent.layout.width)}
      className="flex-row flex-wrap justify-center gap-y-3"
      style={{ columnGap: COLUMN_GAP }}
    >
      {gridWidth > 0 &&
        banners.map(banner => (
          <Touchable
            key={banner.year}
            onPress={() => navigation.navigate('VaultSeason', { leagueId, year: banner.year })}
          >
            <SeasonBannerArtwork banner={banner} width={bannerWidth} />
          </Touchable>
        ))}
    </View>
  );
}

export function AllBannersScreen({ route }: StaticScreenProps<{ leagueId: string }>): ReactElement {
  const { leagueId } = route.params;
  const query = useGetVaultQuery({ leagueId });
  const refreshControl = useRefreshControl(query, leagueId);
  const banners = query.currentData?.banners.filter(banner => banner.isComplete) ?? [];
  const firstYear = banners.at(-1)?.year;
  const caption = firstYear ? `Every champion since ${firstYear}` : null;
  const grid = <BannerGrid leagueId={leagueId} banners={banners} />;

  const header = (
    <Header title="The rafters" subtitle={caption}>
      {caption !== null && (
        <ShareButton leagueId={leagueId} title="Share banners" caption={caption}>
          {grid}
        </ShareButton>
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {() => <ScrollContent refreshControl={refreshControl}>{grid}</ScrollContent>}
      </QueryView>
    </Screen>
  );
}
