import type { AllTimeRow } from '@rafters/contracts/rivalries';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { Icon } from '../../../components/Text/Icon';
import { formatCount } from '../../../utils/formatNumber';

/** A manager's name, followed by a trophy and the count if they have won a title. */
export function NameWithTitles({ row, subtitle }: { row: AllTimeRow; subtitle?: string }): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-1.5">
        <AppText variant="row" numberOfLines={1} className="shrink">
          {row.manager.name}
        </AppText>
        {row.titleCount > 0 && (
          <View
            accessible
            aria-label={formatCount(row.titleCount, 'title')}
            className="flex-row items-center gap-0.5"
          >
            <Icon icon={Trophy} size={13} color="highlightText" />
            <AppText variant="captionStrong" color="highlightText">
              {row.titleCount}
            </AppText>
          </View>
        )}
      </View>
      {subtitle ? (
        <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
