import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';

export function StepList({ title, texts }: { title: string; texts: string[] }): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="label" color="highlightText">
        {title}
      </AppText>
      {texts.map((text, index) => (
        <View key={text} className="flex-row items-center gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-primaryTint">
            <AppText variant="captionStrong" color="primaryText">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="caption" className="flex-1">
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
