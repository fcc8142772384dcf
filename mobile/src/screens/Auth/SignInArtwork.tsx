import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ChampionBanner } from '../../components/Artwork/ChampionBanner';
import { AppText } from '../../components/Text/AppText';

export function SignInArtwork(): ReactElement {
  const { width, height } = useWindowDimensions();
  const centerWidth = Math.min(width * 0.33, height * 0.15);
  const sideWidth = centerWidth * 0.72;
  const lastYear = new Date().getFullYear() - 1;

  return (
    <View className="grow items-center gap-4">
      <View aria-hidden className="flex-row items-start gap-3.5">
        <View className="opacity-60">
          <ChampionBanner year={lastYear - 2} teamName="Waiver Wolves" colorIndex={1} width={sideWidth} />
        </View>
        <ChampionBanner year={lastYear} teamName="Your name here" colorIndex={0} width={centerWidth} />
        <View className="opacity-60">
          <ChampionBanner year={lastYear - 1} teamName="Red Zone Royals" colorIndex={2} width={sideWidth} />
        </View>
      </View>
      <View className="grow items-center justify-center">
        <AppText role="heading" variant="wordmark" className="uppercase">
          Rafters
        </AppText>
        <AppText color="foregroundSecondary" className="max-w-64 text-center">
          Every trade, title and bad take your league has ever made.
        </AppText>
      </View>
    </View>
  );
}
