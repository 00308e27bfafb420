import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useFill, type Tone } from '../theme/index.ts';
import { TextIcon, type Glyph } from './Icon.tsx';
import { Column, Row } from './Layout.tsx';
import { Typography } from './Typography.tsx';

const GLYPHS: Record<Tone, Glyph> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  tone?: Tone;
  glyph?: Glyph;
  title?: string;
  text?: string;
  /** Actions, under the text. */
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  glyph = GLYPHS[tone],
  title,
  text,
  children,
}: Props): ReactElement {
  return (
    <Row
      align="flex-start"
      gap={10}
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, useFill(tone)]}
    >
      <TextIcon glyph={glyph} ink={tone} />
      <Column grow gap={space.xs}>
        {title ? (
          <Typography variant="strong" ink={tone}>
            {title}
          </Typography>
        ) : null}
        {text ? <Typography ink={tone}>{text}</Typography> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.gap, borderRadius: radius.field },
});
