import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { isLocked } from '../redux/lock.ts';
import { store } from '../redux/store.ts';
import { radius, space, themedStyles, type Tone } from '../theme/index.ts';
import { Notice } from './Notice.tsx';
import { TightText } from './TextScale.tsx';
import { useToastLine } from './toastLine.ts';

// What a toast tells of is drawn first.
const LAG_MS = 100;
const BRIEF_MS = 2500;
const LONG_MS = 7000;
// The usual spring keeps a slow phone drawing for three times as long.
const SLIDE = { type: 'timing', duration: 180 } as const;

export function toast(
  text: string,
  tone: Tone = 'success',
  onPress?: () => void,
): void {
  setTimeout(() => {
    if (isLocked(store.getState())) return;
    AccessibilityInfo.announceForAccessibility(text);
    Toast.show({
      type: 'notice',
      text1: text,
      props: { tone },
      visibilityTime: tone === 'success' ? BRIEF_MS : LONG_MS,
      onPress: () => {
        Toast.hide();
        onPress?.();
      },
    });
  }, LAG_MS);
}

function ToastNotice({
  text1,
  props,
  onPress,
}: ToastConfigParams<{ tone?: Tone }>): ReactElement {
  const styles = useStyles();
  const marginTop = Math.max(useToastLine(), useSafeAreaInsets().top);
  return (
    <Pressable
      role="status"
      onPress={onPress}
      style={[styles.toast, { marginTop }]}
    >
      <Notice tone={props.tone} title={text1} />
    </Pressable>
  );
}

const config: ToastConfig = {
  notice: params => params.isVisible && <ToastNotice {...params} />,
};

export function Toasts(): ReactElement {
  return (
    // A browser reads out only what appears in a live region that was already there.
    <View
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={useStyles().region}
    >
      <TightText>
        <Toast
          config={config}
          type="notice"
          topOffset={space.sm}
          animationConfig={SLIDE}
        />
      </TightText>
    </View>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  region: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  toast: {
    width: '90%',
    maxWidth: 420,
    borderRadius: radius.field,
    boxShadow: shadows.raised,
  },
}));
