import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Typography } from '../../components/index.ts';
import { DonutChart } from '../../device/charts';
import { formatNumber } from '../../i18n/numbers.ts';
import { radius, space } from '../../theme/index.ts';
import { useChartTheme } from '../../theme/useChartTheme.ts';

type Slice = { label: string; value: number; colour: string };

export function KeyRow({
  label,
  text,
  colour,
}: {
  label: string;
  text: string;
  colour?: string;
}): ReactElement {
  return (
    <Row gap={space.sm}>
      {colour ? (
        <View style={[styles.swatch, { backgroundColor: colour }]} />
      ) : null}
      <Typography style={styles.label}>{label}</Typography>
      <Typography variant="strong">{text}</Typography>
    </Row>
  );
}

interface Props {
  width: number;
  slices: Slice[];
  format?: (value: number) => string;
}

/** Shares of a whole. The key gives each in words, so screen readers skip the drawing. */
export function Ring({
  width,
  slices,
  format = formatNumber,
}: Props): ReactElement {
  const drawn = slices.filter(({ value }) => value > 0);
  return (
    <>
      <View aria-hidden>
        <DonutChart
          data={drawn}
          labelKey="label"
          valueKey="value"
          colorKey="colour"
          width={width}
          height={160}
          innerRadiusRatio={0.66}
          sliceSeparator={drawn.length > 1}
          legend={false}
          theme={useChartTheme()}
        />
      </View>
      <Column gap={6}>
        {slices.map(({ label, value, colour }) => (
          <KeyRow
            key={label}
            label={label}
            text={format(value)}
            colour={colour}
          />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radius.round },
  label: { flex: 1 },
});
