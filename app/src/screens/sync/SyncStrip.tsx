import { useRoute } from '@react-navigation/native';
import { dotted } from '@santun/domain/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  columnStyle,
  Icon,
  Row,
  Tappable,
  Typography,
} from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import { useIsOnline, useStoreValue } from '../../redux/hooks.ts';
import { size, space, useTheme } from '../../theme/index.ts';

// A write or a connection usually takes a moment only, and a flashing strip would move the list under a thumb.
const USUAL_WAIT_MS = 5000;

function useHasLasted(isSo: boolean): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setHasLasted(isSo),
      isSo ? USUAL_WAIT_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isSo]);
  return isSo && hasLasted;
}

/** Under every header while lists may be stale, or the phone holds records that the server does not. */
export function SyncStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isOnline = useIsOnline();
  const writes = useQueuedWrites();
  const waiting = writes.filter(({ state }) => state === 'waiting').length;
  const rejected = writes.filter(({ state }) => state === 'rejected').length;
  const isSlow = useHasLasted(waiting > 0);
  const isBehind = useHasLasted(useStoreValue(({ status }) => !status.isLive));
  const isOnOwnList = useRoute().name === 'Unsent';
  const isWell = isOnline && !isSlow && !isBehind && rejected === 0;
  if (isOnOwnList || isWell) return null;

  const tone = rejected > 0 ? 'danger' : 'warning';
  const parts = [
    isOnline ? isBehind && t('sync.connecting') : t('sync.offline'),
    waiting > 0 && t('sync.waiting', { count: waiting }),
    rejected > 0 && t('sync.rejected', { count: rejected }),
  ];
  return (
    <Tappable
      aria-live="polite"
      onPress={() => rootNavigation.navigate('Unsent')}
      style={{ backgroundColor: tones[tone].fill }}
    >
      <Row gap={space.sm} style={styles.strip}>
        <Icon
          glyph={rejected > 0 ? CircleAlert : CloudOff}
          ink={tone}
          size={18}
        />
        <Typography variant="label" ink={tone} style={styles.words}>
          {dotted(...parts)}
        </Typography>
        <Icon glyph={ChevronRight} ink={tone} size={18} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { ...columnStyle, minHeight: size.touch },
  words: { flex: 1 },
});
