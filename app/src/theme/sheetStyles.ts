import { memoize } from 'es-toolkit';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Tone } from './palettes.ts';
import { useTheme } from './useTheme.ts';

/**
 * For a style that follows one of a few values. In a browser, a style from a
 * sheet is a class; any other is converted at every render.
 */
export function styleBy<Value, Style extends TextStyle>(
  build: (value: Value) => Style,
): (value: Value) => Style {
  return memoize(
    (value: Value) => StyleSheet.create({ style: build(value) }).style,
  );
}

export const squareOf = styleBy((side: number) => ({
  width: side,
  height: side,
}));

const filledWith = styleBy((backgroundColor: string) => ({ backgroundColor }));

export function useFill(tone: Tone): { backgroundColor: string } {
  return filledWith(useTheme().tones[tone].fill);
}
