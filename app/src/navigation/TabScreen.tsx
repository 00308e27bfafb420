import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  Row,
  ScreenFrame,
  Tappable,
  Typography,
  type FrameProps,
} from '../components/index.ts';
import { useMember } from '../redux/hooks.ts';
import { AlertsButton } from '../screens/alerts/AlertsButton.tsx';
import { MessagesButton } from '../screens/messages/MessagesButton.tsx';
import { size, space, useIsWide } from '../theme/index.ts';

interface HeaderProps {
  title: string;
  overline?: string;
  leading?: ReactNode;
}

const TabHeader = memo(function TabHeader({
  title,
  overline,
  leading,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centre = useMember().centre.centre_name;
  return (
    <Row gap={10} style={styles.header}>
      {leading}
      <Column grow gap={0}>
        {overline ? (
          <Typography variant="small" ink="muted">
            {overline}
          </Typography>
        ) : null}
        <Typography variant={overline ? 'heading' : 'title'} role="heading">
          {title}
        </Typography>
        <Tappable
          aria-label={t('common.switchCentre', { centre })}
          onPress={() => navigation.navigate('SwitchCentre')}
          style={styles.switcher}
        >
          <Typography variant="label" ink="primary" numberOfLines={1}>
            {centre}
          </Typography>
          <Icon glyph={ChevronDown} size={16} />
        </Tappable>
      </Column>
      <Row gap={0}>
        <MessagesButton />
        <AlertsButton />
      </Row>
    </Row>
  );
});

/** A tab's own screen. Its header holds the centre switcher, messages and alerts. */
export function TabScreen({
  title,
  overline,
  leading,
  ...frame
}: FrameProps & HeaderProps): ReactElement {
  return (
    <ScreenFrame
      {...frame}
      header={<TabHeader title={title} overline={overline} leading={leading} />}
      isAboveTabs={!useIsWide()}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch, marginRight: -space.xs },
  // Its touch target reaches up over the title.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 2,
    marginTop: -30,
    paddingTop: 30,
  },
});
