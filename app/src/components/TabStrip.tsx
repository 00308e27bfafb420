import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { size, space, themedStyles } from '../theme/index.ts';
import type { ChoiceProps } from './Pills.tsx';
import { Tappable } from './Tappable.tsx';
import { Typography } from './Typography.tsx';

/** Tabs within a screen. It belongs last in the screen's `toolbar`. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isOpen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isOpen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isOpen && styles.open]}
          >
            <Typography variant="strong" ink={isOpen ? 'ink' : 'muted'}>
              {option.label}
            </Typography>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: {
    flexGrow: 0,
    marginHorizontal: -space.gutter,
    marginBottom: -space.sm,
  },
  tabs: { flexGrow: 1, paddingHorizontal: space.gap },
  tab: {
    flexGrow: 1,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  open: { borderBottomColor: colours.primary },
}));
