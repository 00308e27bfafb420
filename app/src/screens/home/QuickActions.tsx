import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Typography } from '../../components/index.ts';
import { ShortcutsContext } from '../../navigation/routes.ts';
import { space, themedStyles } from '../../theme/index.ts';

/** The role's quick actions as large tiles, the commonest first and filled. */
export function QuickActions({
  most,
  onChosen,
}: {
  most?: number;
  onChosen?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quickActions } = use(ShortcutsContext);
  return (
    <Row wrap align="stretch">
      {quickActions.slice(0, most).map(({ label, glyph, open }, index) => {
        const ink = index === 0 ? 'onPrimary' : 'primary';
        return (
          <Card
            key={label}
            style={[styles.tile, index === 0 && styles.first]}
            onPress={() => {
              onChosen?.();
              open();
            }}
          >
            <Icon glyph={glyph} ink={ink} size={24} />
            <Typography variant="strong" ink={ink} centred>
              {t(label)}
            </Typography>
          </Card>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colours, hasLargeText }) => ({
  tile: {
    flexBasis: hasLargeText ? '100%' : '40%',
    flexGrow: 1,
    minHeight: 96,
    gap: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  first: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
