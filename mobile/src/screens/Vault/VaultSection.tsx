import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { QueryView, type QueryResult } from '../../components/Feedback/QueryView';

interface VaultSectionProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's states and content inside the tab's scroll view, which has no gutter of its own. */
export function VaultSection<Data>({ query, children }: VaultSectionProps<Data>): ReactElement {
  return (
    <QueryView query={query}>{data => <View className="gap-3 px-4 pt-3">{children(data)}</View>}</QueryView>
  );
}
