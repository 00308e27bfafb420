import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  radius,
  size as sizes,
  useInk,
  useTheme,
  type Ink,
  type Tone,
} from '../theme/index.ts';

export type Glyph = LucideIcon;

export const Icon = memo(function Icon({
  glyph: Drawing,
  ink = 'primary',
  size = sizes.icon,
}: {
  glyph: Glyph;
  ink?: Ink;
  size?: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <Drawing color={useInk(ink)} size={size} />
    </View>
  );
});

/** An icon in a tinted circle. */
export function IconDisc({
  glyph,
  tone = 'neutral',
  size = 40,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} ink={tone} size={size / 2} />
    </View>
  );
}
