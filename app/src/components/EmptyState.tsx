import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme/index.ts';
import { IconDisc, type Glyph } from './Icon.tsx';
import { Column } from './Layout.tsx';
import { Typography } from './Typography.tsx';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint: string;
  /** The action, where the role allows one and the screen has none pinned. */
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  tone,
  title,
  hint,
  children,
}: Props): ReactElement {
  return (
    <Column align="center" style={styles.state}>
      <IconDisc glyph={glyph} tone={tone} size={64} />
      <Column gap={space.xs}>
        <Typography variant="heading" centred>
          {title}
        </Typography>
        <Typography ink="muted" centred>
          {hint}
        </Typography>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: space.gutter,
    paddingVertical: 40,
  },
});
