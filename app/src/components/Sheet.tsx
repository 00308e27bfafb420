import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  memo,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { Layer } from '../device/Layer';
import {
  radius,
  size,
  space,
  themedStyles,
  useIsWide,
} from '../theme/index.ts';
import { IconButton } from './IconButton.tsx';
import { Column, Row } from './Layout.tsx';
import { FullText, TightText } from './TextScale.tsx';
import { hangToastsAt } from './toastLine.ts';
import { Typography } from './Typography.tsx';
import { CoverContext, Veil } from './Veil.tsx';

/** Text inputs have to tell a sheet about the keyboard. */
export const InSheetContext = createContext(false);

// Handed past the library's components, which are costly to draw again at each key press.
const PartsContext = createContext<{ body?: ReactNode; pinned?: ReactNode }>(
  {},
);

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stops a swipe from closing it, for when `onClose` asks a question first. */
  holdsTyping?: boolean;
  /** Pinned under the content, however long that is. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. The layer gives it Back, Escape and a focus trap. */
export function Sheet({
  title,
  subtitle,
  onClose,
  holdsTyping,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const close = useLatestCallback(onClose);
  const [footerHeight, setFooterHeight] = useState<number>(
    size.control + 2 * space.gap,
  );
  // Any lower, a toast would be behind the sheet.
  useEffect(() => hangToastsAt(0), []);
  const pinned = footer ? (
    <Column
      gap={space.sm}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottom + space.gap }]}
    >
      <TightText>{footer}</TightText>
    </Column>
  ) : null;
  const body = (
    <Column
      gap={space.card}
      style={[
        styles.content,
        {
          paddingBottom: pinned
            ? footerHeight + space.xs
            : bottom + space.gutter,
        },
      ]}
    >
      <TitleRow title={title} subtitle={subtitle} onClose={close} />
      <InSheetContext value>
        <FullText>{children}</FullText>
      </InSheetContext>
    </Column>
  );
  return (
    <Layer label={use(CoverContext) ? undefined : title} onBack={onClose}>
      <Veil>
        {/* The focus starts here, where a second Enter presses nothing. */}
        <GestureHandlerRootView tabIndex={-1}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={styles.scrim}
          />
          <PartsContext value={{ body, pinned }}>
            <Panel holdsTyping={holdsTyping} onClose={close} />
          </PartsContext>
        </GestureHandlerRootView>
      </Veil>
    </Layer>
  );
}

const TitleRow = memo(function TitleRow({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TightText>
      <Row style={useStyles().titleRow}>
        <Column grow gap={0}>
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          {subtitle ? <Typography ink="muted">{subtitle}</Typography> : null}
        </Column>
        <IconButton glyph={X} label={t('common.close')} onPress={onClose} />
      </Row>
    </TightText>
  );
});

const Panel = memo(function Panel({
  holdsTyping,
  onClose,
}: Pick<SheetProps, 'holdsTyping' | 'onClose'>): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // Centred on the screen beside the rail.
  const rail = useIsWide() ? size.rail : 0;
  const spare = useWindowDimensions().width - rail - size.sheet;
  const marginRight = Math.max(0, spare / 2);
  return (
    <BottomSheet
      footerComponent={PinnedFooter}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose={!holdsTyping}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={top + space.section}
      onClose={onClose}
      handleComponent={GrabBar}
      backgroundComponent={null}
      style={[styles.sheet, { marginLeft: rail + marginRight, marginRight }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Body />
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

function Body(): ReactNode {
  return use(PartsContext).body;
}

function PinnedFooter(props: BottomSheetFooterProps): ReactElement {
  return (
    <BottomSheetFooter {...props}>{use(PartsContext).pinned}</BottomSheetFooter>
  );
}

function GrabBar(): ReactElement {
  return <View style={useStyles().grabBar} />;
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim, opacity: 0.45 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.surface,
  },
  grabBar: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colours.outline,
  },
  content: { paddingHorizontal: space.gutter },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
    backgroundColor: colours.surface,
  },
  titleRow: { marginRight: -space.gap, marginBottom: -space.xs },
}));
