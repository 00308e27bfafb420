import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { size } from './metrics.ts';
import {
  darkTheme,
  lightTheme,
  type Colour,
  type Theme,
  type Tone,
} from './palettes.ts';

// Asked of the device once, since every listener of its own has a cost.
export const ThemeContext = createContext(lightTheme);

export function useDeviceTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A colour for text or an icon: one of the palette's, or a status tone's. */
export type Ink = Colour | Tone;

export function useInk(ink: Ink): string {
  const { colours, tones } = useTheme();
  return ink in tones ? tones[ink as Tone].text : colours[ink as Colour];
}

/** A hook for a style sheet that follows light and dark mode. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
