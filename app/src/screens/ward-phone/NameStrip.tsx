import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Tappable, Typography } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useMember } from '../../redux/hooks.ts';
import { locked } from '../../redux/lock.ts';
import { store } from '../../redux/store.ts';
import { size, space, themedStyles } from '../../theme/index.ts';
import { useHolder, useIsShared } from './useHolders.ts';

/** Over every header, so that nobody records care under a colleague's name. */
export function NameStrip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, full_name: name } = useMember().user;
  const hasPin = useHolder(id) !== undefined;
  const isShared = useIsShared();
  const ink = hasPin ? 'primary' : 'danger';
  const strip = (
    <Row gap={6} style={[styles.strip, isShared && styles.shared]}>
      <Icon glyph={UserRound} size={14} />
      <Typography
        variant="small"
        ink="primary"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Typography>
      {isShared && (
        <>
          <Icon glyph={LockKeyhole} ink={ink} size={14} />
          <Typography variant="label" ink={ink}>
            {t(hasPin ? 'wardPhone.lock' : 'wardPhone.setPin')}
          </Typography>
        </>
      )}
    </Row>
  );
  // On a phone of one's own it is too thin to tap, and would only catch a thumb aimed at Back.
  if (!isShared) return strip;
  return (
    <Tappable
      aria-label={t(hasPin ? 'wardPhone.lockAs' : 'wardPhone.signedInAs', {
        name,
      })}
      onPress={() =>
        hasPin ? store.dispatch(locked()) : rootNavigation.navigate('WardPhone')
      }
    >
      {strip}
    </Tappable>
  );
}

/** Carries the strip across a second pane, so that both headers line up. */
export function BlankStrip(): ReactElement {
  const styles = useStyles();
  return <View style={[styles.strip, useIsShared() && styles.shared]} />;
}

const useStyles = themedStyles(({ colours }) => ({
  strip: {
    minHeight: 24,
    paddingHorizontal: space.gutter,
    backgroundColor: colours.tint,
  },
  // On a shared phone it is the lock, and is tapped all day.
  shared: { minHeight: size.touch },
  name: { flex: 1 },
}));
