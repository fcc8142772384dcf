import type { SeasonBanner } from '@rafters/contracts/vault';
import type { ReactElement } from 'react';
import { ChampionBanner, EmptyBanner } from '../../components/Artwork/ChampionBanner';

/** The champion's banner, or its outline while the season has none. */
export function SeasonBannerArtwork({
  banner,
  width,
}: {
  banner: SeasonBanner;
  width: number;
}): ReactElement {
  const { year, champion, isComplete } = banner;
  return champion ? (
    <ChampionBanner year={year} teamName={champion.name} colorIndex={champion.colorIndex} width={width} />
  ) : (
    <EmptyBanner
      label="Champion"
      figure={year}
      name={isComplete ? 'Unknown' : 'Up for grabs'}
      width={width}
    />
  );
}
