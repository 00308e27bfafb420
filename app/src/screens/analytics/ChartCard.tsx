import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Typography } from '../../components/index.ts';

interface Props {
  title: string;
  figure: string;
  caption: string;
  /** Leaves the chart out. The caption should say why. */
  isEmpty?: boolean;
  /** A chart has to be told its width. */
  children: (width: number) => ReactNode;
}

/** A figure over its chart. In a wrapping row, the cards fill as many columns as fit. */
export function ChartCard({
  title,
  figure,
  caption,
  isEmpty,
  children,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <Column role="group" aria-label={title} gap={2}>
        <Typography variant="label" ink="muted" role="heading" aria-level={2}>
          {title}
        </Typography>
        <Typography variant="figure">{figure}</Typography>
        <Typography variant="caption" ink="muted">
          {caption}
        </Typography>
      </Column>
      {!isEmpty && (
        <Column
          style={styles.chart}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && children(width)}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  chart: { flexGrow: 1, justifyContent: 'center' },
});
