import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  radius,
  size,
  space,
  themedStyles,
  useInk,
  type Ink,
} from '../theme/index.ts';
import { TextIcon, type Glyph } from './Icon.tsx';
import { shareOfRow } from './Layout.tsx';
import { Tappable, type TappableProps } from './Tappable.tsx';
import { Typography } from './Typography.tsx';

const INKS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  plain: 'primary',
} satisfies Record<string, Ink>;

export interface ButtonProps extends TappableProps {
  label: string;
  variant?: keyof typeof INKS;
  glyph?: Glyph;
  busy?: boolean;
  /** For a button inside a card or a header. */
  compact?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  glyph,
  busy,
  compact,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const ink = INKS[variant];
  const spinnerColour = useInk(ink);
  return (
    <Tappable
      {...props}
      disabled={busy || disabled}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinnerColour} />
      ) : (
        glyph && <TextIcon glyph={glyph} ink={ink} size={18} />
      )}
      <Typography variant={compact ? 'strong' : 'button'} ink={ink} centred>
        {label}
      </Typography>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours, tones, hasLargeText }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: size.touch,
    paddingHorizontal: space.card,
    borderRadius: radius.field,
  },
  grow: shareOfRow(hasLargeText),
  primary: { backgroundColor: colours.primary },
  secondary: { backgroundColor: colours.tint },
  danger: { backgroundColor: tones.danger.fill },
  plain: { minWidth: size.touch, paddingHorizontal: space.xs },
}));
