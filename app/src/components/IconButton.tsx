import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../theme/index.ts';
import { Icon, type Glyph } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';
import { Typography } from './Typography.tsx';

interface Props {
  glyph: Glyph;
  /** Read out by screen readers. */
  label: string;
  onPress: () => void;
  /** Draws the tinted circle. */
  filled?: boolean;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  glyph,
  label,
  filled,
  count = 0,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      style={styles.target}
    >
      <View style={[styles.circle, filled && styles.filled]}>
        <Icon
          glyph={glyph}
          ink={filled ? 'primary' : 'ink'}
          size={filled ? size.icon : 22}
        />
      </View>
      {count > 0 && (
        <View style={styles.count}>
          <Typography variant="small" ink="onAlarm" maxFontSizeMultiplier={1.3}>
            {count > 99 ? '99+' : count}
          </Typography>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  target: { width: size.touch, height: size.touch, padding: 3 },
  circle: {
    flex: 1,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colours.fill },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.alarm,
  },
}));
