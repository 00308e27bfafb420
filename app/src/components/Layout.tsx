import type { ReactElement } from 'react';
import {
  View,
  type FlexAlignType,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { space, styleBy, themedStyles } from '../theme/index.ts';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: FlexAlignType;
}

const spacedBy = styleBy((gap: number) => ({ rowGap: gap, columnGap: gap }));
const alignedTo = styleBy((alignItems: FlexAlignType) => ({ alignItems }));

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
  const styles = useStyles();
  return (
    <Column
      {...props}
      align={align}
      style={[
        styles.row,
        wrap !== undefined && (wrap ? styles.wrap : styles.oneLine),
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colours, hasLargeText }) => ({
  grow: shareOfRow(hasLargeText),
  row: { flexDirection: 'row', flexWrap: hasLargeText ? 'wrap' : 'nowrap' },
  oneLine: { flexWrap: 'nowrap' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: colours.hairline },
}));
