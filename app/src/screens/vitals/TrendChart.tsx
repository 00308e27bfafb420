import {
  addMinutes,
  dayOf,
  minutesBetween,
  toInstant,
  type Instant,
} from '@santun/domain/time';
import {
  measuresOf,
  NORMAL_RANGES,
  type Sign,
  type TrendPoint,
} from '@santun/domain/vitals';
import { isNotNil, pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  LineChart,
  type LineChartDotRenderProps,
} from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { Row, Typography } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { space, useTheme } from '../../theme/index.ts';
import { useChartTheme } from '../../theme/useChartTheme.ts';

export const CHART_HEIGHT = 190;
// Dots any closer would blot out the line, so only the abnormal ones are drawn.
const DOT_SPACING = 9;
const DAY_MINUTES = 24 * 60;

interface Span {
  from: Instant;
  to: Instant;
}

/** The chart's own labels sit under readings, which come at uneven times. */
function TimeAxis({ from, to }: Span): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const minutes = minutesBetween(from, to);
  const labelOf = (at: Instant): string =>
    minutes <= DAY_MINUTES
      ? format.time(at)
      : format.day(
          dayOf(at, timezone),
          minutes > 180 * DAY_MINUTES ? 'shortMonthYear' : 'dayMonth',
        );
  return (
    <Row spread aria-hidden style={styles.axis}>
      {[
        labelOf(from),
        labelOf(addMinutes(from, minutes / 2)),
        t('vitals.now'),
      ].map(label => (
        <Typography key={label} variant="small" ink="muted">
          {label}
        </Typography>
      ))}
    </Row>
  );
}

interface Props extends Span {
  sign: Sign;
  /** Oldest first, and at least one. */
  points: TrendPoint[];
}

/** One sign over time, on its normal band. */
export function TrendChart({ sign, points, from, to }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones } = useTheme();
  const theme = useChartTheme();
  const [width, setWidth] = useState(0);
  const measures = measuresOf(sign);
  const [low, high] = NORMAL_RANGES[sign];
  const values = points
    .flatMap(point => measures.map(measure => point[measure]))
    .filter(isNotNil);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const [bottom, top] = [Math.min(low, lowest), Math.max(high, highest)];
  const margin = (top - bottom) / 10;
  // The two empty rows stretch the axis over the whole period.
  const rows: Record<string, unknown>[] = [
    { at: new Date(from) },
    ...points.map(point => ({
      ...pick(point, measures),
      at: new Date(point.taken_at),
    })),
    { at: new Date(to) },
  ];

  function renderDot({
    x,
    y,
    value,
    color,
    seriesKey,
  }: LineChartDotRenderProps): ReactElement | null {
    if (value == null) return null;
    if (seriesKey === sign && (value < low || value > high))
      return <Circle cx={x} cy={y} r={4} fill={tones.danger.text} />;
    return points.length * DOT_SPACING < width ? (
      <Circle cx={x} cy={y} r={2.5} fill={color} />
    ) : null;
  }

  return (
    <View style={styles.frame}>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            data={rows}
            xKey="at"
            series={measures.map(measure => ({
              yKey: measure,
              label: t(`vitals.measures.${measure}`),
              strokeWidth: 1.5,
            }))}
            width={width}
            height={CHART_HEIGHT}
            theme={theme}
            yDomain={{
              min: bottom - margin,
              max: sign === 'spo2' ? top : top + margin,
            }}
            referenceBands={[
              { y1: low, y2: high, color: tones.success.text, opacity: 0.1 },
            ]}
            connectNulls
            showHorizontalGridLines
            decimation={false}
            legend={false}
            labelStrategy="hide"
            renderDot={renderDot}
            interaction="tap"
            crosshair
            tooltip
            formatXLabel={at => format.moment(toInstant(at))}
            formatYLabel={String}
            accessibilityLabel={t('vitals.chartSummary', {
              sign: t(`vitals.findings.${sign}`),
              lowest,
              highest,
            })}
          />
        )}
      </View>
      <TimeAxis from={from} to={to} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart brings its own margins.
  frame: { marginHorizontal: -space.gap },
  plot: { height: CHART_HEIGHT, overflow: 'hidden' },
  axis: { paddingLeft: 36, paddingRight: space.gap },
});
