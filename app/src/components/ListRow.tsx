import { withWholeFacts } from '@santun/domain/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, useTheme } from '../theme/index.ts';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { Column, Divider, Row } from './Layout.tsx';
import { Tappable } from './Tappable.tsx';
import { Typography } from './Typography.tsx';

interface Props {
  title: string;
  detail?: string;
  /** An avatar or an icon disc. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pills, under the detail. */
  children?: ReactNode;
  /** Adds a chevron. Leave it out inside a card that is itself pressed. */
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  children,
  onPress,
}: Props): ReactElement {
  const { hasLargeText, textScale } = useTheme();
  const hasPills = Children.toArray(children).length > 0;
  const movedDown = hasLargeText && trailing;
  const row = (
    <Row wrap={false} style={styles.row}>
      {leading}
      <Column grow gap={2}>
        <Typography variant={onPress ? 'button' : 'heading'}>
          {title}
        </Typography>
        {detail ? (
          <Typography variant="caption" ink="muted">
            {withWholeFacts(detail, textScale)}
          </Typography>
        ) : null}
        {(hasPills || Boolean(movedDown)) && (
          <Row wrap gap={6} style={styles.pills}>
            {children}
            {movedDown}
          </Row>
        )}
      </Column>
      {!hasLargeText && trailing}
      {onPress && <Icon glyph={ChevronRight} ink="muted" size={18} />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : row;
}

/** One card of rows, with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch },
  pills: { marginTop: space.xs },
  group: { gap: space.sm, paddingVertical: 10 },
});
