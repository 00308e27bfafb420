import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { isLocked } from '../redux/lock.ts';
import { store } from '../redux/store.ts';
import { radius, space, themedStyles, type Tone } from '../theme/index.ts';
import { Notice } from './Notice.tsx';

const BRIEF_MS = 2500;
const LONG_MS = 7000;

export function toast(
  text: string,
  tone: Tone = 'success',
  onPress?: () => void,
): void {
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
}

function ToastNotice({
  text1,
  props,
  isVisible,
  onPress,
}: ToastConfigParams<{ tone?: Tone }>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Pressable role="status" onPress={onPress} style={styles.toast}>
      <Notice tone={props.tone} title={text1} />
    </Pressable>
  );
}

const config: ToastConfig = { notice: params => <ToastNotice {...params} /> };

export function Toasts(): ReactElement {
  return (
    <Toast
      config={config}
      type="notice"
      topOffset={useSafeAreaInsets().top + space.sm}
    />
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  // Narrow enough to leave the header's Back button free.
  toast: {
    width: '70%',
    maxWidth: 420,
    borderRadius: radius.field,
    boxShadow: shadows.raised,
  },
}));
