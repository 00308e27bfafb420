import { filterProducts, type MovementReason } from '@santun/domain/inventory';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../api/inventory.ts';
import { Card, CardList, Screen, SearchField } from '../../components/index.ts';
import { AddProductButton, NoProducts } from './NoProducts.tsx';
import { ProductRow } from './ProductRow.tsx';
import { StockSheet } from './StockSheet.tsx';

/** Stays open after each save, on the same kind of movement, so that a whole delivery can be entered in one go. */
export function RecordStockScreen(): ReactElement {
  const { t } = useTranslation();
  const reading = useProductsQuery();
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const [lastReason, setLastReason] = useState<MovementReason>('receive');
  const products = reading.currentData ?? [];
  const chosen = products.find(({ id }) => id === chosenId);
  return (
    <Screen
      title={t('inventory.record')}
      subtitle={t('inventory.choose')}
      toolbar={
        <SearchField
          label={t('inventory.search')}
          value={search}
          onChange={setSearch}
        />
      }
      footer={reading.currentData?.length === 0 && <AddProductButton />}
    >
      <CardList
        reading={reading}
        items={filterProducts(products, { search })}
        renderItem={product => (
          <Card onPress={() => setChosenId(product.id)}>
            <ProductRow product={product} />
          </Card>
        )}
        empty={<NoProducts why={products.length > 0 ? 'noMatch' : 'none'} />}
      />
      {chosen && (
        <StockSheet
          product={chosen}
          startAs={lastReason}
          onRecorded={reason => {
            setLastReason(reason);
            setSearch('');
          }}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </Screen>
  );
}
