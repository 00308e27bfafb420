import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../theme/index.ts';
import { Column } from './Layout.tsx';
import { Tappable } from './Tappable.tsx';
import { Typography } from './Typography.tsx';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow gap={2}>
        <Typography variant="strong">{label}</Typography>
        {hint ? (
          <Typography variant="caption" ink="muted">
            {hint}
          </Typography>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
  },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.muted,
    backgroundColor: colours.fill,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colours.primary,
    backgroundColor: colours.primary,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    backgroundColor: colours.muted,
  },
  thumbOn: { backgroundColor: colours.onPrimary },
}));
