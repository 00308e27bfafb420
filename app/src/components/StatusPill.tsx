import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useFill, type Tone } from '../theme/index.ts';
import { TextIcon, type Glyph } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Typography } from './Typography.tsx';

/** Put it in a `Row`: in a column it would stretch. */
export function StatusPill({
  label,
  tone = 'neutral',
  glyph,
}: {
  label: string;
  tone?: Tone;
  glyph?: Glyph;
}): ReactElement {
  return (
    <Row wrap={false} gap={space.xs} style={[styles.pill, useFill(tone)]}>
      {glyph && <TextIcon glyph={glyph} ink={tone} size={13} />}
      <Typography variant="small" ink={tone}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
});
