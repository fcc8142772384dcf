import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock } from '../../components/Skeleton/Skeleton';

const BUBBLE_SIZE_CLASSES = [
  'h-16 w-3/5',
  'h-10 w-2/5',
  'h-10 w-1/2',
  'h-24 w-2/3',
  'h-10 w-1/3',
  'h-16 w-3/5',
];

export function ChatSkeleton(): ReactElement[] {
  return BUBBLE_SIZE_CLASSES.map((sizeClass, index) => {
    const isOwn = index % 3 === 2;
    return (
      <View key={index} className={clsx('flex-row items-end gap-2 pt-2', isOwn && 'justify-end')}>
        {!isOwn && <SkeletonBlock className="h-8 w-8" />}
        <SkeletonBlock className={sizeClass} />
      </View>
    );
  });
}
