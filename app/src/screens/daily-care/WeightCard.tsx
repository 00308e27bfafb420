import { addHours, dayOf, type Instant } from '@santun/domain/time';
import { round } from 'es-toolkit';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  ListRow,
  Notice,
  RowGroup,
  Typography,
} from '../../components/index.ts';
import { TimeChart } from '../../components/TimeChart.tsx';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { useTimezone } from '../../redux/hooks.ts';
import type { Care } from './useDailyCare.ts';
import { kg, KIND_GLYPHS, kindName, signed } from './wording.ts';

const LISTED_WEIGHINGS = 12;
// Keeps a few hundred grams from looking like a cliff.
const MARGIN_KG = 2;
const MARGIN_HOURS = 7 * 24;

export function WeightCard({
  care: { weighings, weightLoss },
}: {
  care: Care;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const now = useNow();
  const dayName = (at: Instant): string => format.day(dayOf(at, timezone));
  const [first] = weighings;
  if (!first)
    return (
      <EmptyState
        glyph={KIND_GLYPHS.weight}
        title={t('dailyCare.weight.none')}
        hint={t('dailyCare.weight.noneHint')}
      />
    );

  const weights = weighings.map(({ weight_kg }) => weight_kg);
  const [lowest, highest] = [Math.min(...weights), Math.max(...weights)];
  const rows = weighings.map(({ id, occurred_at, weight_kg }, index) => (
    <ListRow
      key={id}
      title={kg(weight_kg)}
      detail={dayName(occurred_at)}
      trailing={
        index > 0 && (
          <Typography variant="label" ink="muted">
            {kg(signed(round(weight_kg - (weights[index - 1] ?? 0), 2)))}
          </Typography>
        )
      }
    />
  ));
  return (
    <>
      <Card>
        {weightLoss && (
          <Notice
            tone="danger"
            glyph={TrendingDown}
            title={t('dailyCare.weight.loss')}
            text={t('dailyCare.weight.lossSince', {
              weight: kg(weightLoss.kg),
              percent: weightLoss.percent,
              day: dayName(weightLoss.from.occurred_at),
            })}
          />
        )}
        <TimeChart
          from={addHours(first.occurred_at, -MARGIN_HOURS)}
          to={now}
          points={weighings.map(({ occurred_at, weight_kg }) => ({
            at: occurred_at,
            weight_kg,
          }))}
          series={[{ yKey: 'weight_kg', label: kindName('weight') }]}
          yDomain={{ min: lowest - MARGIN_KG, max: highest + MARGIN_KG }}
          accessibilityLabel={t('dailyCare.weight.chart', { lowest, highest })}
        />
      </Card>
      <RowGroup>{rows.reverse().slice(0, LISTED_WEIGHINGS)}</RowGroup>
    </>
  );
}
