import { addQuantity, type Product } from '@santun/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Notice, Row } from '../../components/index.ts';

interface Props {
  product: Pick<Product, 'qty' | 'unit'>;
  /** What is asked for, once that is known. */
  qty?: number;
}

export function StockOutlook({ product, qty }: Props): ReactElement {
  const { t } = useTranslation();
  const left = addQuantity(product.qty, -(qty ?? 0));
  return (
    <Card>
      <Row align="flex-start">
        <Fact
          grow
          label={t('requests.inStock')}
          value={`${product.qty} ${product.unit}`}
        />
        {qty !== undefined && left >= 0 && (
          <Fact
            grow
            label={t('requests.leftAfter')}
            value={`${left} ${product.unit}`}
          />
        )}
      </Row>
      {left < 0 && <Notice tone="warning" text={t('requests.notEnough')} />}
    </Card>
  );
}
