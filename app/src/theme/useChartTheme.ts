import { useMemo } from 'react';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { fonts, textStyles } from './typography.ts';
import { useTheme } from './useTheme.ts';

/** The `theme` of every chart. */
export function useChartTheme(): CartesianChartTheme {
  const { colours, tones } = useTheme();
  return useMemo(
    () => ({
      background: colours.surface,
      plotBackground: colours.surface,
      grid: colours.hairline,
      axis: colours.outline,
      text: colours.ink,
      mutedText: colours.muted,
      series: [colours.primary, tones.info.text],
      typography: {
        fontFamily: fonts.regular.fontFamily,
        axisLabelSize: textStyles.small.fontSize,
        legendLabelSize: textStyles.small.fontSize,
      },
      tooltip: {
        background: colours.surface,
        border: colours.outline,
        text: colours.ink,
        mutedText: colours.muted,
      },
    }),
    [colours, tones],
  );
}
