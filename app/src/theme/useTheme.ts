import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type TextStyle,
} from 'react-native';
import { enlarged, useSystemTextScale } from '../device/textScale';
import { size } from './metrics.ts';
import {
  darkPalette,
  lightPalette,
  type Colour,
  type Palette,
  type Tone,
} from './palettes.ts';
import { textStyles, type TextVariant } from './typography.ts';

const LARGE_TEXT_SCALE = 1.4;
const MOST_TEXT_SCALE = 2;

export interface Theme extends Palette {
  textScale: number;
  /** What usually stands side by side is then stacked. */
  hasLargeText: boolean;
}

const scaled = (palette: Palette): ((textScale: number) => Theme) =>
  memoize((textScale: number) => ({
    ...palette,
    textScale,
    hasLargeText: textScale >= LARGE_TEXT_SCALE,
  }));
const [light, dark] = [scaled(lightPalette), scaled(darkPalette)];

export const themeOf = (isDark: boolean, textScale: number): Theme =>
  (isDark ? dark : light)(textScale);

// Asked of the device once, since every listener of its own has a cost.
export const ThemeContext = createContext(themeOf(false, 1));

export function useDeviceTheme(): Theme {
  return themeOf(
    useColorScheme() === 'dark',
    Math.min(useSystemTextScale(), MOST_TEXT_SCALE),
  );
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

/** What text or an input needs in order to be drawn at the theme's scale. */
export function useTextSize(
  variant: TextVariant,
  most = Infinity,
): { maxFontSizeMultiplier: number; style: TextStyle | null } {
  const scale = Math.min(useTheme().textScale, most);
  return {
    maxFontSizeMultiplier: Math.max(scale, 1),
    style: enlarged(textStyles[variant], scale),
  };
}

/** A hook for a style sheet that follows light and dark mode, and the size of text. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}

export function useIsWide(): boolean {
  const { hasLargeText, textScale } = useTheme();
  return (
    useWindowDimensions().width >= size.wide * (hasLargeText ? textScale : 1)
  );
}
