import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/networkSlice';
import { formatCount } from '../../utils/formatNumber';
import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  const isVisible = useAppSelector(state => state.session.token !== null && selectIsOffline(state));
  const pendingCount = useAppSelector(state => state.queue.filter(write => !write.refusal).length);
  if (!isVisible) return null;

  const detail =
    pendingCount > 0 ? `${formatCount(pendingCount, 'change')} will send later.` : 'Showing what was saved.';
  return (
    <View className="px-4 pb-1 pt-3">
      <Banner icon={WifiOff} message={`You're offline. ${detail}`} />
    </View>
  );
}
