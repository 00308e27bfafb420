import { memoize } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type FlexAlignType,
  type ViewProps,
} from 'react-native';
import { space, useTheme } from '../theme/index.ts';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: FlexAlignType;
}

// In a browser, a style from a sheet is a class; any other is converted at every render.
const spacedBy = memoize(
  (gap: number) =>
    StyleSheet.create({ box: { rowGap: gap, columnGap: gap } }).box,
);
const alignedTo = memoize(
  (alignItems: FlexAlignType) => StyleSheet.create({ box: { alignItems } }).box,
);

export function Column({
  gap = space.gap,
  grow,
  align,
  style,
  ...props
}: Props): ReactElement {
  return (
    <View
      {...props}
      style={[
        spacedBy(gap),
        align && alignedTo(align),
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Divider(): ReactElement {
  return (
    <View style={{ height: 1, backgroundColor: useTheme().colours.hairline }} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
