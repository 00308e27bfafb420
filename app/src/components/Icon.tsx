import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radius,
  size as sizes,
  squareOf,
  useFill,
  useInk,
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
  return <Drawing aria-hidden color={useInk(ink)} size={size} />;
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
  return (
    <View style={[styles.disc, squareOf(size), useFill(tone)]}>
      <Icon glyph={glyph} ink={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
