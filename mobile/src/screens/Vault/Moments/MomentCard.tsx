import type { Moment } from '@rafters/contracts/vault';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '../../../components/Image/Photo';
import { Card } from '../../../components/Layout/Card';
import { AppText } from '../../../components/Text/AppText';
import { joinDetails } from '../../../utils/formatText';

export function describeMomentWeek(week: number | null): string {
  return week === null ? 'Offseason' : `Week ${week}`;
}

interface MomentCardProps {
  moment: Moment;
  /** Icon buttons beside the title. */
  children?: ReactNode;
}

export function MomentCard({ moment, children }: MomentCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <AppText variant="label" color="highlightText">
            {joinDetails(moment.year, describeMomentWeek(moment.week))}
          </AppText>
          <AppText role="heading" variant="heading">
            {moment.title}
          </AppText>
        </View>
        {children}
      </View>
      {moment.image && <Photo image={moment.image} />}
      <AppText color="foregroundSecondary">{moment.body}</AppText>
    </Card>
  );
}
