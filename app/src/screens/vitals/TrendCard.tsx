import { addHours } from '@santun/domain/time';
import {
  hasSign,
  NORMAL_RANGES,
  UNITS,
  type Sign,
} from '@santun/domain/vitals';
import { differenceBy, sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVitalsTrendQuery } from '../../api/vitals.ts';
import {
  Card,
  optionsOf,
  Row,
  SelectPill,
  Spinner,
  Typography,
} from '../../components/index.ts';
import { CHART_HEIGHT } from '../../components/TimeChart.tsx';
import { useNow } from '../../offline/useNow.ts';
import { space } from '../../theme/index.ts';
import { PartialListNotice } from '../amendments/PartialListNotice.tsx';
import { TrendChart } from './TrendChart.tsx';
import { counts, type LocalReading } from './useVitals.ts';

const PERIOD_DAYS = { day: 1, week: 7, month: 30, quarter: 90, year: 365 };
type Period = keyof typeof PERIOD_DAYS;

interface Props {
  residentId: string;
  sign: Sign;
  /** The readings on this phone, which may be newer than the server's trend. */
  known: LocalReading[];
}

export function TrendCard({ residentId, sign, known }: Props): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('week');
  const days = PERIOD_DAYS[period];
  const trend = useVitalsTrendQuery({ residentId, sign, days });
  const to = useNow();
  const from = addHours(to, -24 * days);
  const points = sortBy(
    [
      ...differenceBy(trend.currentData ?? [], known, ({ id }) => id),
      ...known.filter(counts).reverse(),
    ].filter(point => point.taken_at >= from && hasSign(point, sign)),
    ['taken_at'],
  );
  const [low, high] = NORMAL_RANGES[sign];

  return (
    <Card>
      <Row spread style={styles.heading}>
        <Typography variant="heading" role="heading" aria-level={2}>
          {t(
            sign === 'systolic'
              ? 'vitals.bloodPressure'
              : `vitals.measures.${sign}`,
          )}
        </Typography>
        <SelectPill
          label={t('vitals.period')}
          options={optionsOf(Object.keys(PERIOD_DAYS) as Period[], name =>
            t(`vitals.periods.${name}`),
          )}
          value={period}
          onChange={name => setPeriod(name as Period)}
        />
      </Row>
      {points.length > 0 ? (
        <TrendChart
          key={sign + period}
          sign={sign}
          points={points}
          from={from}
          to={to}
        />
      ) : (
        <View style={styles.blank}>
          {trend.isFetching && !trend.currentData ? (
            <Spinner />
          ) : (
            <Typography ink="muted" centred>
              {t(
                trend.currentData ? 'vitals.noneInPeriod' : 'common.loadFailed',
              )}
            </Typography>
          )}
        </View>
      )}
      <Typography variant="caption" ink="muted">
        {t(sign === 'systolic' ? 'vitals.systolicBand' : 'vitals.band', {
          low,
          high,
          unit: UNITS[sign],
        })}
      </Typography>
      <PartialListNotice reading={trend} records={points} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -space.sm },
  blank: { minHeight: CHART_HEIGHT, justifyContent: 'center' },
});
