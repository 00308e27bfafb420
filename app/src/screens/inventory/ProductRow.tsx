import type { Product, ProductCategory } from '@santun/domain/inventory';
import { withWholeAmounts } from '@santun/domain/text';
import Bandage from 'lucide-react-native/icons/bandage';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconDisc,
  ListRow,
  StatusPill,
  Typography,
  type Glyph,
} from '../../components/index.ts';
import { formatNumber } from '../../i18n/numbers.ts';

const GLYPHS: Record<ProductCategory, Glyph> = {
  consumable: Bandage,
  drug: Pill,
  equipment: Stethoscope,
  food_beverage: Utensils,
};

export function withUnit(qty: number, { unit }: Product): string {
  return `${formatNumber(qty)} ${unit}`;
}

export function ProductRow({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { name, sku, category, qty, unit, low_stock, discontinued } = product;
  return (
    <ListRow
      leading={<IconDisc glyph={GLYPHS[category]} size={44} />}
      title={withWholeAmounts(name)}
      detail={sku}
      trailing={
        <Column gap={0} align="flex-end" style={styles.quantity}>
          <Typography variant="title" ink={low_stock ? 'warning' : 'ink'}>
            {formatNumber(qty)}
          </Typography>
          <Typography variant="small" ink="muted">
            {unit}
          </Typography>
        </Column>
      }
    >
      {low_stock && <StatusPill tone="warning" label={t('inventory.low')} />}
      {low_stock && qty === 0 && (
        <StatusPill tone="danger" label={t('inventory.noneLeft')} />
      )}
      {discontinued && <StatusPill label={t('inventory.discontinued')} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  quantity: { maxWidth: '40%' },
});
