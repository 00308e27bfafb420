import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { size, space, themedStyles } from '../theme/index.ts';
import { keptControl } from './keptControl.tsx';
import type { ChoiceProps } from './Pills.tsx';
import { Tappable } from './Tappable.tsx';
import { Typography } from './Typography.tsx';

/** With less of the window than this for each, tabs close up so that all stay in view. */
const ROOMY_TAB_WIDTH = 80;

/** On two lines: after the first word or, in Chinese, after the first two characters of four. */
const stacked = (label: string): string =>
  label.replace(/^(\S+) |^([\u4e00-\u9fff]{2})(?=..)/, '$1$2\n');

/** Tabs within a screen. It belongs last in the screen's `toolbar`. */
export const TabStrip = keptControl(function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isTight =
    useWindowDimensions().width < options.length * ROOMY_TAB_WIDTH;
  const strip = useRef<ScrollView>(null);
  const starts = useRef<Partial<Record<Value, number>>>({});
  // Enlarged text can still push tabs off the edge. The one before stays in sight.
  function revealOpenTab(): void {
    const start = starts.current[value];
    if (start === undefined) return;
    strip.current?.scrollTo({
      x: Math.max(0, start - ROOMY_TAB_WIDTH),
      animated: false,
    });
  }
  useEffect(revealOpenTab, [value]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.tabs, !isTight && styles.inset]}
    >
      {options.map(option => {
        const isOpen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isOpen}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              starts.current[option.value] = layout.x;
              if (isOpen) revealOpenTab();
            }}
            style={[styles.tab, isTight && styles.tight, isOpen && styles.open]}
          >
            <Typography
              centred
              variant={isTight ? 'label' : 'strong'}
              ink={isOpen ? 'ink' : 'muted'}
            >
              {isTight ? stacked(option.label) : option.label}
            </Typography>
          </Tappable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  strip: {
    flexGrow: 0,
    marginHorizontal: -space.gutter,
    marginBottom: -space.sm,
  },
  tabs: { flexGrow: 1 },
  inset: { paddingHorizontal: space.gap },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  tight: { paddingHorizontal: space.xs },
  open: { borderBottomColor: colours.primary },
}));
