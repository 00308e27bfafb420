import { withWholeFigures } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  styleBy,
  textStyles,
  useInk,
  useTextSize,
  type Ink,
  type TextVariant,
} from '../theme/index.ts';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centred?: boolean;
}

const colouredIn = styleBy((color: string) => ({ color }));

export function Typography({
  variant = 'body',
  ink = 'ink',
  centred,
  maxFontSizeMultiplier,
  numberOfLines,
  style,
  children,
  ...props
}: Props): ReactElement {
  const color = useInk(ink);
  const size = useTextSize(variant, maxFontSizeMultiplier ?? undefined);
  // Enlarged text gets more lines, so that it is cut no sooner.
  const growth = maxFontSizeMultiplier ? 1 : size.maxFontSizeMultiplier;
  return (
    <Text
      {...props}
      {...size}
      numberOfLines={numberOfLines && Math.ceil(numberOfLines * growth)}
      style={[
        styles[variant],
        size.style,
        styles.text,
        colouredIn(color),
        centred && styles.centred,
        style,
      ]}
    >
      {typeof children === 'string'
        ? withWholeFigures(children, size.maxFontSizeMultiplier)
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
