import type { LucideIcon } from 'lucide-react-native';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radius,
  size as sizes,
  squareOf,
  useFill,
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
  return <Drawing aria-hidden color={useInk(ink)} size={size} />;
});

/** An icon among words. It grows half as fast as they do, to leave them room. */
export function TextIcon({
  size = sizes.icon,
  ...icon
}: ComponentProps<typeof Icon>): ReactElement {
  const { textScale } = useTheme();
  return <Icon {...icon} size={Math.round((size * (1 + textScale)) / 2)} />;
}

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
