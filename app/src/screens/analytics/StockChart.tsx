import type { StockFigures } from '@santun/domain/analytics';
import type { ProductCategory } from '@santun/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTheme } from '../../theme/index.ts';
import { ChartCard } from './ChartCard.tsx';
import { Ring } from './Ring.tsx';

export function StockChart({ stock }: { stock: StockFigures }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { colours, tones } = useTheme();
  const shades: Record<ProductCategory, string> = {
    consumable: colours.primary,
    drug: tones.info.text,
    equipment: tones.success.text,
    food_beverage: colours.chartGrey,
  };
  const slices = stock.by_category.map(({ category, value }) => ({
    label: t(`inventory.categories.${category}`),
    value,
    colour: shades[category],
  }));
  return (
    <ChartCard
      title={t('analytics.stock')}
      figure={money(stock.inventory_value)}
      caption={t('analytics.stockCaption')}
      isEmpty={stock.inventory_value === 0}
    >
      {width => <Ring width={width} slices={slices} format={money} />}
    </ChartCard>
  );
}
