import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A screen's scrolling content, with the standard gutter and gap. Long lists use FlashList instead. */
export function ScrollContent(props: Pick<ScrollViewProps, 'children' | 'refreshControl'>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow gap-3 px-4 pb-4 pt-3"
      {...props}
    />
  );
}
