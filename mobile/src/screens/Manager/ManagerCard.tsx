import type { ManagerProfile } from '@rafters/contracts/managers';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { SummaryCard } from '../../components/Layout/Card';
import { StatColumns, type Stat } from '../../components/Layout/StatColumns';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';

/** A longer name gets the smaller type size. */
const MAX_LARGE_NAME_LENGTH = 16;

export function ManagerCard({ profile, stats }: { profile: ManagerProfile; stats: Stat[] }): ReactElement {
  const titleYears = profile.titleYears.join(', ');
  return (
    <SummaryCard>
      <View className="flex-row items-center gap-3.5">
        <Avatar subject={profile} size={56} />
        <View className="flex-1">
          <AppText
            role="heading"
            variant={profile.name.length > MAX_LARGE_NAME_LENGTH ? 'figure' : 'figureLarge'}
            numberOfLines={2}
            className="uppercase"
          >
            {profile.name}
          </AppText>
          {titleYears ? (
            <View accessible aria-label={`Champion in ${titleYears}`} className="flex-row items-center gap-1">
              <Icon icon={Trophy} size={14} color="highlightText" />
              <AppText variant="captionStrong" color="highlightText" className="flex-1">
                {titleYears}
              </AppText>
            </View>
          ) : (
            <AppText variant="caption" color="foregroundSecondary">
              No titles
            </AppText>
          )}
        </View>
      </View>
      <StatColumns stats={stats} />
    </SummaryCard>
  );
}
