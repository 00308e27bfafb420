import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../assets/mark.png';
import { Icon, Sheet, Tappable, Typography } from '../components/index.ts';
import { useMember } from '../redux/hooks.ts';
import { QuickActions } from '../screens/home/QuickActions.tsx';
import { radius, size, space, themedStyles } from '../theme/index.ts';
import { rootNavigation } from './routes.ts';
import { tabsFor, type Tab } from './tabs.ts';

const TabButton = memo(function TabButton({
  tab: { name, glyph },
  isOpen,
  isRail,
}: {
  tab: Tab;
  isOpen: boolean;
  isRail?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      role="link"
      aria-current={isOpen ? 'page' : undefined}
      accessibilityState={{ selected: isOpen }}
      onPress={() =>
        rootNavigation.navigate('Tabs', { screen: name }, { pop: true })
      }
      style={[styles.tab, !isRail && styles.share]}
    >
      <View style={[styles.disc, isOpen && styles.openDisc]}>
        <Icon glyph={glyph} ink={isOpen ? 'primary' : 'muted'} size={22} />
      </View>
      <Typography
        variant="small"
        ink={isOpen ? 'ink' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`common.tabs.${name}`)}
      </Typography>
    </Tappable>
  );
});

/** The role's tabs around a raised "+": along the bottom, or as a rail on a wide screen. */
export function TabBar({
  openTab,
  isRail,
}: {
  openTab?: string;
  isRail?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [isOffering, setIsOffering] = useState(false);
  // The rail outlives every screen, so a browser's Back would leave its sheet open.
  useEffect(
    () => rootNavigation.addListener('state', () => setIsOffering(false)),
    [],
  );
  const buttons = tabsFor(useMember().centre.role).map(tab => (
    <TabButton
      key={tab.name}
      tab={tab}
      isOpen={tab.name === openTab}
      isRail={isRail}
    />
  ));
  const plusPosition = isRail ? 0 : buttons.length / 2;
  return (
    <View
      role="navigation"
      style={
        isRail
          ? [styles.rail, { paddingTop: top + space.gap }]
          : [styles.bar, { paddingBottom: bottom + 6 }]
      }
    >
      {isRail && <Image source={mark} aria-hidden style={styles.mark} />}
      {buttons.slice(0, plusPosition)}
      <Tappable
        aria-label={t('common.quickActions')}
        onPress={() => setIsOffering(true)}
        style={[styles.plus, !isRail && styles.raised]}
      >
        <Icon glyph={Plus} ink="onPrimary" size={26} />
      </Tappable>
      {buttons.slice(plusPosition)}
      {isOffering && (
        <Sheet
          title={t('common.quickActions')}
          onClose={() => setIsOffering(false)}
        >
          <QuickActions onChosen={() => setIsOffering(false)} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  rail: {
    width: size.rail,
    alignItems: 'center',
    gap: space.card,
    borderRightWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  mark: { width: 44, height: 44, marginBottom: space.sm },
  tab: { minWidth: 64, alignItems: 'center', gap: 2 },
  share: { flex: 1 },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  openDisc: { backgroundColor: colours.tint },
  plus: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.primary,
    boxShadow: shadows.raised,
  },
  raised: { marginTop: -10, marginHorizontal: space.xs },
}));
