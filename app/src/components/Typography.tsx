import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  textStyles,
  useInk,
  type Ink,
  type TextVariant,
} from '../theme/index.ts';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centred?: boolean;
}

export function Typography({
  variant = 'body',
  ink = 'ink',
  centred,
  style,
  ...props
}: Props): ReactElement {
  const color = useInk(ink);
  return (
    <Text
      {...props}
      style={[
        textStyles[variant],
        { color, flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
