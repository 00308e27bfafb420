import type { Product, ProductCategory } from '@santun/domain/inventory';
import Bandage from 'lucide-react-native/icons/bandage';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconDisc,
  ListRow,
  StatusPill,
  Typography,
  type Glyph,
} from '../../components/index.ts';
import { formatNumber } from '../../i18n/numbers.ts';
import { space, themedStyles } from '../../theme/index.ts';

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
  const styles = useStyles();
  const { name, sku, category, qty, unit, low_stock, discontinued } = product;
  return (
    <ListRow
      leading={<IconDisc glyph={GLYPHS[category]} size={44} />}
      title={name}
      detail={sku}
      trailing={
        <View style={styles.quantity}>
          <Typography variant="title" ink={low_stock ? 'warning' : 'ink'}>
            {formatNumber(qty)}
          </Typography>
          <Typography variant="small" ink="muted">
            {unit}
          </Typography>
        </View>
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

const useStyles = themedStyles(({ hasLargeText }) => ({
  quantity: hasLargeText
    ? {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'baseline',
        gap: space.sm,
      }
    : { maxWidth: '40%', alignItems: 'flex-end' },
}));
