import { memoize } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type FlexAlignType,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { space, themedStyles, useTheme } from '../theme/index.ts';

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

/** Under large text a share is over half the row, so that two of them stack. */
export const shareOfRow = (hasLargeText: boolean): ViewStyle => ({
  flex: 1,
  minWidth: hasLargeText ? '60%' : 0,
});

export function Column({
  gap = space.gap,
  grow,
  align,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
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

/** Unless told otherwise, it wraps only under large text. */
export function Row({
  align = 'center',
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Column
      {...props}
      align={align}
      style={[
        styles.row,
        (wrap ?? hasLargeText) && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return (
    <View style={{ height: 1, backgroundColor: useTheme().colours.hairline }} />
  );
}

const useStyles = themedStyles(({ hasLargeText }) => ({
  grow: shareOfRow(hasLargeText),
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
}));
