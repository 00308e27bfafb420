import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Reading } from '../api/reading.ts';
import { space } from '../theme/index.ts';
import { Column } from './Layout.tsx';
import { listWindow } from './listWindow.ts';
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
  /** While this stays the same function, only rows whose item has changed are drawn again. */
  renderItem: (item: Item) => ReactNode;
  /** Roughly. */
  rowHeight?: number;
  header?: ReactNode;
  empty: ReactNode;
}

const idOf = ({ id }: { id: string }): string => id;

function ItemRow<Item>({
  item,
  renderItem,
}: { item: Item } & Pick<Props<Item>, 'renderItem'>): ReactElement {
  return <View style={styles.row}>{renderItem(item)}</View>;
}

const KeptRow = memo(ItemRow) as typeof ItemRow;

/** A screen's long list, with its loading, failed, empty and out-of-date states. */
export function CardList<Item extends { id: string }>({
  reading,
  items,
  renderItem,
  rowHeight = 110,
  header,
  empty,
}: Props<Item>): ReactElement {
  const { language } = useTranslation().i18n;
  return (
    <FlatList
      key={language}
      data={items}
      keyExtractor={idOf}
      {...listWindow(rowHeight)}
      renderItem={({ item }) => <KeptRow item={item} renderItem={renderItem} />}
      ListHeaderComponent={
        <Column style={styles.header}>
          <ReadingAge reading={reading} />
          {header}
          <View />
        </Column>
      }
      ListEmptyComponent={<Loaded reading={reading}>{() => empty}</Loaded>}
      onEndReached={() => reading.hasNextPage && reading.fetchNextPage?.()}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { ...columnStyle, paddingTop: space.card },
  row: { ...columnStyle, paddingBottom: space.gap },
});
