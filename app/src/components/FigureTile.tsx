import type { ReactElement } from 'react';
import { space, themedStyles, type Tone } from '../theme/index.ts';
import { Card } from './Card.tsx';
import { IconDisc, type Glyph } from './Icon.tsx';
import { Column, shareOfRow } from './Layout.tsx';
import { Typography } from './Typography.tsx';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  figure: string | number;
  label: string;
  onPress?: () => void;
}

/** Tiles share a `<Row align="stretch">` equally. */
export function FigureTile({
  glyph,
  tone,
  figure,
  label,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconDisc glyph={glyph} tone={tone} size={34} />
      <Column gap={0}>
        <Typography variant="figure">{figure}</Typography>
        <Typography variant="small" ink="muted">
          {label}
        </Typography>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(({ hasLargeText }) => ({
  tile: { ...shareOfRow(hasLargeText), gap: space.sm, padding: space.gap },
}));
