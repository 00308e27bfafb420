import type { DoseFigures, StockFigures } from '@santun/domain/analytics';
import type { ProductCategory } from '@santun/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Typography } from '../../components/index.ts';
import { formatPercent } from '../../i18n/numbers.ts';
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
    equipment: colours.ink,
    food_beverage: colours.outline,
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

export function DoseChart({ doses }: { doses: DoseFigures }): ReactElement {
  const { t } = useTranslation();
  const { colours, tones } = useTheme();
  const { on_time_rate, refused, held } = doses;
  const slices = [
    {
      label: t('analytics.onTime'),
      value: doses.on_time,
      colour: tones.success.text,
    },
    {
      label: t('analytics.offTime'),
      value: doses.off_time,
      colour: colours.outline,
    },
    {
      label: t('analytics.missed'),
      value: doses.missed,
      colour: tones.danger.text,
    },
  ];
  return (
    <ChartCard
      title={t('analytics.doses')}
      figure={formatPercent(on_time_rate)}
      caption={t(
        on_time_rate === null ? 'analytics.noDoses' : 'analytics.dosesCaption',
      )}
      isEmpty={on_time_rate === null}
    >
      {width => (
        <>
          <Ring width={width} slices={slices} />
          <Typography variant="caption" ink="muted">
            {t('analytics.notCounted', { refused, held })}
          </Typography>
        </>
      )}
    </ChartCard>
  );
}
