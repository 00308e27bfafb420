import { isCosted, type Product } from '@santun/domain/inventory';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovementsInfiniteQuery, useProduct } from '../../api/inventory.ts';
import { loadedItems } from '../../api/reading.ts';
import {
  Button,
  Card,
  CardList,
  Divider,
  EmptyState,
  Fact,
  IconButton,
  Loaded,
  Row,
  Screen,
  Section,
} from '../../components/index.ts';
import { formatPercent } from '../../i18n/numbers.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation, type RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { MovementCard } from './MovementCard.tsx';
import { ProductRow, withUnit } from './ProductRow.tsx';
import { StockSheet } from './StockSheet.tsx';

function ProductCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Card>
      <ProductRow product={product} />
      <Divider />
      <Row align="flex-start">
        <Fact
          grow
          label={t('inventory.category')}
          value={t(`inventory.categories.${product.category}`)}
        />
        <Fact
          grow
          label={t('inventory.reorderLevel')}
          value={withUnit(product.reorder_level, product)}
        />
      </Row>
      {isCosted(product) && (
        <>
          <Row>
            <Fact
              grow
              label={t('inventory.cost')}
              value={money(product.unit_cost)}
            />
            <Fact
              grow
              label={t('inventory.price')}
              value={money(product.unit_price)}
            />
          </Row>
          <Row>
            <Fact
              grow
              label={t('inventory.margin')}
              value={formatPercent(product.margin)}
            />
            <Fact
              grow
              label={t('inventory.value')}
              value={money(product.value)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

export function ProductDetail({
  id,
  isPane,
}: {
  id: string;
  isPane?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const canWrite = useCan('stock.write');
  const movements = useMovementsInfiniteQuery(id);
  const [isRecording, setIsRecording] = useState(false);
  const title = t('inventory.product');
  return (
    <Loaded reading={useProduct(id)} screenTitle={isPane ? undefined : title}>
      {product => (
        <Screen
          isPane={isPane}
          title={title}
          actions={
            canWrite && (
              <IconButton
                filled
                glyph={Pencil}
                label={t('inventory.edit')}
                onPress={() => rootNavigation.navigate('EditProduct', { id })}
              />
            )
          }
          footer={
            canWrite ? (
              <Button
                label={t('inventory.record')}
                onPress={() => setIsRecording(true)}
              />
            ) : (
              !product.discontinued && (
                <Button
                  label={t('inventory.request')}
                  onPress={() =>
                    rootNavigation.navigate('NewStockRequest', {
                      productId: id,
                    })
                  }
                />
              )
            )
          }
        >
          <CardList
            reading={movements}
            items={loadedItems(movements)}
            header={
              <>
                <ProductCard product={product} />
                <Section title={t('inventory.movements')} />
              </>
            }
            renderItem={movement => <MovementCard movement={movement} />}
            empty={
              <EmptyState
                glyph={PackagePlus}
                title={t('inventory.noMovements')}
                hint={t('inventory.noMovementsHint')}
              />
            }
          />
          {isRecording && (
            <StockSheet
              product={product}
              onClose={() => setIsRecording(false)}
            />
          )}
        </Screen>
      )}
    </Loaded>
  );
}

export function ProductScreen({ route }: RouteProps<'Product'>): ReactElement {
  return <ProductDetail key={route.params.id} id={route.params.id} />;
}
