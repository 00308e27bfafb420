import {
  addMinutes,
  dayOf,
  minutesBetween,
  toInstant,
  type Instant,
} from '@santun/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  LineChartDotRenderProps,
  LineChartProps,
} from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { LineChart } from '../device/charts';
import { useFormat } from '../i18n/useFormat.ts';
import { useTimezone } from '../redux/hooks.ts';
import { space, useTheme } from '../theme/index.ts';
import { useChartTheme } from '../theme/useChartTheme.ts';
import { Row } from './Layout.tsx';
import { Typography } from './Typography.tsx';

export const CHART_HEIGHT = 190;
// Dots any closer would blot out the line, so only the abnormal ones are drawn.
const DOT_SPACING = 9;
const DAY_MINUTES = 24 * 60;

export interface Span {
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

type Values = Record<string, unknown>;

interface Props
  extends
    Span,
    Pick<
      LineChartProps<Values>,
      'series' | 'yDomain' | 'referenceBands' | 'accessibilityLabel'
    > {
  /** Oldest first. */
  points: (Values & { at: Instant })[];
  isAbnormal?: (seriesKey: string, value: number) => boolean;
}

/** Measurements over a period that ends now. */
export function TimeChart({
  from,
  to,
  points,
  isAbnormal,
  ...chart
}: Props): ReactElement {
  const format = useFormat();
  const { tones } = useTheme();
  const theme = useChartTheme();
  const [width, setWidth] = useState(0);
  // The two empty rows stretch the axis over the whole period.
  const rows: Values[] = [{ at: from }, ...points, { at: to }].map(row => ({
    ...row,
    at: new Date(row.at),
  }));

  function renderDot({
    x,
    y,
    value,
    color,
    seriesKey,
  }: LineChartDotRenderProps): ReactElement | null {
    if (value == null) return null;
    if (isAbnormal?.(seriesKey, value))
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
            {...chart}
            data={rows}
            xKey="at"
            width={width}
            height={CHART_HEIGHT}
            theme={theme}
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
