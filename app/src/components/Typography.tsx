import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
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
        styles[variant],
        styles.text,
        { color },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
