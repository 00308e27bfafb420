import {
  filterProducts,
  isCosted,
  PRODUCT_CATEGORIES,
  stockValue,
  type Product,
} from '@santun/domain/inventory';
import Package from 'lucide-react-native/icons/package';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../api/inventory.ts';
import {
  Card,
  CardList,
  Divider,
  EmptyState,
  FilterPills,
  optionsOf,
  Panes,
  Row,
  Screen,
  SearchField,
  SelectPill,
  Typography,
} from '../../components/index.ts';
import { formatPercent } from '../../i18n/numbers.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { useIsWide } from '../../theme/index.ts';
import { AddProductButton, NoProducts } from './NoProducts.tsx';
import { ProductRow } from './ProductRow.tsx';
import { ProductDetail } from './ProductScreen.tsx';

const Totals = memo(function Totals({
  products,
}: {
  products: Product[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row spread wrap>
      <Typography variant="label" ink="muted">
        {t('inventory.products', { count: products.length })}
      </Typography>
      {products.every(isCosted) && (
        <Typography variant="strong">
          {t('inventory.totalValue', {
            value: format.money(stockValue(products)),
          })}
        </Typography>
      )}
    </Row>
  );
});

function CostLine({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!isCosted(product)) return null;
  return (
    <>
      <Divider />
      <Row spread>
        <Typography variant="caption" ink="muted">
          {t('inventory.cost')} {format.money(product.unit_cost)}
        </Typography>
        <Typography variant="caption" ink="muted">
          {t('inventory.margin')} {formatPercent(product.margin)}
        </Typography>
      </Row>
    </>
  );
}

export function InventoryScreen({
  route,
  navigation,
}: RouteProps<'Inventory'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canAdd = useCan('stock.write');
  const reading = useProductsQuery();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState('');
  const onlyLow = route.params?.show === 'low';
  const openId = isWide ? route.params?.id : undefined;

  const products = reading.currentData;
  const [found, low] = useMemo(() => {
    const all = filterProducts(products ?? [], { search, category });
    return [all, filterProducts(all, { onlyLow: true })];
  }, [products, search, category]);
  const matching = onlyLow ? low : found;
  const whyHidden = search || category ? 'noMatch' : 'noneLow';
  const renderItem = useCallback(
    (product: Product) => {
      const { id } = product;
      const open = (): void =>
        isWide
          ? navigation.setParams({ id })
          : navigation.navigate('Product', { id });
      return (
        <Card selected={id === openId} onPress={open}>
          <ProductRow product={product} />
          <CostLine product={product} />
        </Card>
      );
    },
    [isWide, navigation, openId],
  );

  const list = (
    <Screen
      title={t('inventory.title')}
      toolbar={
        <>
          <SearchField
            label={t('inventory.search')}
            value={search}
            onChange={setSearch}
          />
          <FilterPills
            options={[
              { value: false, label: t('common.all') },
              {
                value: true,
                label: t('inventory.lowFilter', {
                  total: products ? low.length : '…',
                }),
              },
            ]}
            value={onlyLow}
            onChange={isOn =>
              navigation.setParams({ show: isOn ? 'low' : undefined })
            }
          >
            <SelectPill
              label={t('inventory.category')}
              options={[
                { value: '', label: t('common.all') },
                ...optionsOf(PRODUCT_CATEGORIES, name =>
                  t(`inventory.categories.${name}`),
                ),
              ]}
              value={category}
              onChange={setCategory}
            />
          </FilterPills>
        </>
      }
      footer={canAdd && <AddProductButton />}
    >
      <CardList
        reading={reading}
        items={matching}
        header={matching.length > 0 && <Totals products={matching} />}
        renderItem={renderItem}
        rowHeight={canAdd ? 150 : 100}
        empty={<NoProducts why={products?.length ? whyHidden : 'none'} />}
      />
    </Screen>
  );
  if (!isWide) return list;
  return (
    <Panes list={list}>
      {openId ? (
        <ProductDetail isPane key={openId} id={openId} />
      ) : (
        <EmptyState
          glyph={Package}
          title={t('inventory.choose')}
          hint={t('inventory.chooseHint')}
        />
      )}
    </Panes>
  );
}
