import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '../theme/index.ts';
import { Column, Row } from './Layout.tsx';
import { Tappable } from './Tappable.tsx';
import { Typography } from './Typography.tsx';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Marks the row whose detail is open beside the list. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  selected,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, selected && styles.selected, style];
  return onPress ? (
    <Tappable onPress={onPress} style={cardStyle}>
      {children}
    </Tappable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A title, with an action beside it, over one or more cards. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      <Row spread>
        <Typography variant="heading" role="heading" aria-level={2}>
          {title}
        </Typography>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  card: {
    gap: space.gap,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colours.primary },
  // The action keeps its full touch target without pushing the cards down.
  action: { marginVertical: -space.gap },
}));
