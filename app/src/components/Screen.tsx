import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  createContext,
  memo,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenFocus } from '../device/focus';
import { size, space, themedStyles } from '../theme/index.ts';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './Layout.tsx';
import { TightText } from './TextScale.tsx';
import { hangToastsAt } from './toastLine.ts';
import { Typography } from './Typography.tsx';

/** Keeps content to a readable column between the gutters. */
export const columnStyle = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
} satisfies ViewStyle;

interface Strips {
  above: ReactNode;
  below?: ReactNode;
  /** For a detail beside its list. */
  ofDetail?: Strips;
}

/** What the navigator shows around every header, such as who is signed in and that the phone is offline. */
export const StatusStripContext = createContext<Strips | null>(null);

export interface FrameProps {
  /** Search, filters or tabs, under the title. */
  toolbar?: ReactNode;
  /** The pinned main action. */
  footer?: ReactNode;
  /** Lets the header span a wide window, for a screen whose body does. */
  fullWidth?: boolean;
  children: ReactNode;
}

/** Toasts hang from its top, clear of the title, the tabs and any alert. */
function Body({ children }: { children: ReactNode }): ReactElement {
  const [top, setTop] = useState(0);
  useFocusEffect(useCallback(() => hangToastsAt(top), [top]));
  return (
    <View
      onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
      style={useStyles().body}
    >
      {children}
    </View>
  );
}

/** A white header, a body and a pinned footer, clear of the notch and the keyboard. */
export function ScreenFrame({
  header,
  toolbar,
  footer,
  fullWidth,
  isAboveTabs,
  children,
}: FrameProps & { header: ReactNode; isAboveTabs?: boolean }): ReactElement {
  const styles = useStyles();
  const strips = use(StatusStripContext);
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <View
        ref={useScreenFocus()}
        role={strips?.below ? 'main' : 'region'}
        style={styles.fill}
      >
        <TightText>
          <View style={[styles.header, { paddingTop: top }]}>
            {strips?.above}
            {/* It scrolls only in a window so low that the body would have no room. */}
            <ScrollView
              alwaysBounceVertical={false}
              scrollsToTop={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.bar,
                fullWidth && styles.fullWidth,
              ]}
            >
              {header}
              {toolbar}
            </ScrollView>
          </View>
          {strips?.below}
        </TightText>
        <Body>{children}</Body>
        {footer ? <Footer>{footer}</Footer> : null}
        {!isAboveTabs && <View style={[styles.homeBar, { height: bottom }]} />}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Pins an action under a screen's body, or under one of the tabs within it. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={[styles.bar, styles.footerBar]}>
        <TightText>{children}</TightText>
      </View>
    </View>
  );
}

const BackButton = memo(function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      glyph={ArrowLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
});

export interface ScreenProps extends FrameProps {
  title: string;
  subtitle?: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** For a detail shown beside its list, which has nothing to go back to. */
  isPane?: boolean;
}

/** A screen above the tabs. Its child is a `ScrollBody` or a `CardList`. */
export function Screen({
  title,
  subtitle,
  actions,
  isPane,
  ...frame
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const header = (
    <Row gap={space.xs} style={[styles.titleRow, !isPane && styles.withBack]}>
      {!isPane && <BackButton />}
      <Column grow gap={0}>
        <Typography variant="title" role="heading">
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" ink="muted">
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
  return <ScreenFrame {...frame} header={header} />;
}

export function ScrollBody({
  children,
  fullWidth,
}: Pick<FrameProps, 'children' | 'fullWidth'>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      // Lets a keyboard scroll a screen that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, fullWidth && styles.fullWidth]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.canvas },
  fill: { flex: 1 },
  header: {
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
  },
  bar: { ...columnStyle, gap: space.sm, paddingVertical: space.sm },
  fullWidth: { maxWidth: '100%' },
  titleRow: { minHeight: size.touch },
  withBack: { marginLeft: -space.gap },
  body: { flex: 1, minHeight: '30%' },
  content: {
    ...columnStyle,
    gap: space.gutter,
    paddingTop: space.card,
    paddingBottom: space.section,
  },
  footer: {
    backgroundColor: colours.surface,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  homeBar: { backgroundColor: colours.surface },
  footerBar: { paddingVertical: space.gap },
}));
