import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Reading } from '../api/reading.ts';
import { space } from '../theme/index.ts';
import { Column } from './Layout.tsx';
import { Loaded, ReadingAge } from './Loaded.tsx';
import { columnStyle } from './Screen.tsx';

interface Props<Item> {
  /** With `fetchNextPage`, older pages load as the end comes near. */
  reading: Reading<unknown> & {
    hasNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  /** Shown even when the read has failed, as they may be writes that wait in the queue. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  empty: ReactNode;
}

/** A screen's long list, with its loading, failed, empty and out-of-date states. */
export function CardList<Item extends { id: string }>({
  reading,
  items,
  renderItem,
  header,
  empty,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      initialNumToRender={8}
      windowSize={5}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          <ReadingAge reading={reading} />
          {header}
          <View />
        </Column>
      }
      ListEmptyComponent={<Loaded reading={reading}>{() => empty}</Loaded>}
      onEndReached={() => reading.hasNextPage && reading.fetchNextPage?.()}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { ...columnStyle, paddingTop: space.card },
  row: { ...columnStyle, paddingBottom: space.gap },
});
