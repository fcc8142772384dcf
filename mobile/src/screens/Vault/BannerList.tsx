import type { League } from '@rafters/contracts/leagues';
import type { SeasonBanner } from '@rafters/contracts/vault';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyBanner } from '../../components/Artwork/ChampionBanner';
import { Glow } from '../../components/Artwork/Glow';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { SeasonBannerArtwork } from './SeasonBannerArtwork';

/** This many banners fill the screen's width. A shorter list is drawn larger, and includes the season in progress. */
const FULL_ROW_COUNT = 3;
const REGULAR_WIDTH = 102;
const LARGE_WIDTH = 132;

interface BannerItemProps {
  caption: string;
  detail: string;
  width: number;
  onPress: () => void;
  children: ReactNode;
}

function BannerItem({ caption, detail, width, onPress, children }: BannerItemProps): ReactElement {
  return (
    <Touchable haptic="selection" onPress={onPress}>
      {children}
      <View className="pt-1.5" style={{ width }}>
        <AppText variant="caption" color="foregroundMuted" numberOfLines={1} className="text-center">
          {caption}
        </AppText>
        <AppText variant="small" color="foregroundSecondary" numberOfLines={1} className="text-center">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

function describeBanner({
  champion,
  runnerUp,
  isComplete,
}: SeasonBanner): Pick<BannerItemProps, 'caption' | 'detail'> {
  if (champion) return { caption: 'Runner-up', detail: runnerUp?.name ?? 'Unknown' };
  return { caption: isComplete ? 'No final on file' : 'In progress', detail: 'See the standings' };
}

export function BannerList({ league, banners }: { league: League; banners: SeasonBanner[] }): ReactElement {
  const navigation = useNavigation();
  const leagueId = league.id;
  const isCommissioner = league.role === 'commissioner';
  const finishedBanners = banners.filter(banner => banner.isComplete);
  const visibleBanners = finishedBanners.length < FULL_ROW_COUNT ? banners : finishedBanners;
  const width = visibleBanners.length + Number(isCommissioner) < FULL_ROW_COUNT ? LARGE_WIDTH : REGULAR_WIDTH;

  return (
    <View>
      <Glow centerX={0.5} centerY={0.3} radiusX={0.7} radiusY={0.7} opacity={0.3} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-1.5 px-4 pb-1 pt-3"
      >
        {visibleBanners.map(banner => (
          <BannerItem
            key={banner.year}
            {...describeBanner(banner)}
            width={width}
            onPress={() => navigation.navigate('VaultSeason', { leagueId, year: banner.year })}
          >
            <SeasonBannerArtwork banner={banner} width={width} />
          </BannerItem>
        ))}
        {isCommissioner && (
          <BannerItem
            caption="Older history?"
            detail="Type it in"
            width={width}
            onPress={() => navigation.navigate('ManualSeasonEditor', { leagueId })}
          >
            <EmptyBanner label="Add" figure="+" name="A past season" width={width} />
          </BannerItem>
        )}
      </ScrollView>
      {finishedBanners.length > FULL_ROW_COUNT && (
        <Touchable
          onPress={() => navigation.navigate('AllBanners', { leagueId })}
          hitSlop={8}
          className="min-h-7 flex-row items-center justify-center gap-0.5 self-center px-4"
        >
          <AppText variant="captionStrong" color="primaryText">
            See all {finishedBanners.length} banners
          </AppText>
          <Icon icon={ChevronRight} size={14} color="primaryText" />
        </Touchable>
      )}
    </View>
  );
}
