import {
  measuresOf,
  NORMAL_RANGES,
  type Sign,
  type TrendPoint,
} from '@santun/domain/vitals';
import { isNotNil, pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeChart, type Span } from '../../components/TimeChart.tsx';
import { useTheme } from '../../theme/index.ts';

interface Props extends Span {
  sign: Sign;
  /** Oldest first, and at least one. */
  points: TrendPoint[];
}

/** One sign over time, on its normal band. */
export function TrendChart({ sign, points, ...span }: Props): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const measures = measuresOf(sign);
  const [low, high] = NORMAL_RANGES[sign];
  const values = points
    .flatMap(point => measures.map(measure => point[measure]))
    .filter(isNotNil);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const [bottom, top] = [Math.min(low, lowest), Math.max(high, highest)];
  const margin = (top - bottom) / 10;
  return (
    <TimeChart
      {...span}
      points={points.map(point => ({
        ...pick(point, measures),
        at: point.taken_at,
      }))}
      series={measures.map(measure => ({
        yKey: measure,
        label: t(`vitals.measures.${measure}`),
        strokeWidth: 1.5,
      }))}
      yDomain={{
        min: bottom - margin,
        max: sign === 'spo2' ? top : top + margin,
      }}
      referenceBands={[
        { y1: low, y2: high, color: tones.success.text, opacity: 0.1 },
      ]}
      isAbnormal={(measure, value) =>
        measure === sign && (value < low || value > high)
      }
      accessibilityLabel={t('vitals.chartSummary', {
        sign: t(`vitals.findings.${sign}`),
        lowest,
        highest,
      })}
    />
  );
}
