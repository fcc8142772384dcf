import type { ReactElement } from 'react';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton/Skeleton';

/** The shape of a scorecard above two sides. */
export function TradeSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock className="h-52" />
      <SkeletonCards cardCount={2} />
    </>
  );
}
