import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useTheme } from '../theme/index.ts';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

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
        { rowGap: gap, columnGap: gap, alignItems: align },
        grow && { flex: 1 },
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
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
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
