import { isClinical, type Alert, type AlertKind } from '@santun/domain/alerts';
import { dotted } from '@santun/domain/text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileSearch from 'lucide-react-native/icons/file-search';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  IconDisc,
  Row,
  Tappable,
  Typography,
  type Glyph,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan } from '../../redux/hooks.ts';
import { space, themedStyles, type Tone } from '../../theme/index.ts';
import { AcknowledgeButton } from './AcknowledgeButton.tsx';
import { useOpenAlert } from './useOpenAlert.ts';
import { headingOf, linesOf } from './words.ts';

const MARKS: Record<AlertKind, { glyph: Glyph; tone?: Tone }> = {
  vitals_flagged: { glyph: HeartPulse, tone: 'danger' },
  dose_missed: { glyph: ClockAlert, tone: 'danger' },
  dose_conflict: { glyph: Pill, tone: 'danger' },
  allergy_conflict: { glyph: TriangleAlert, tone: 'danger' },
  incident_reported: { glyph: Siren, tone: 'danger' },
  drug_discrepancy: { glyph: LockKeyhole, tone: 'danger' },
  medication_review: { glyph: Pill, tone: 'warning' },
  write_held: { glyph: FileSearch, tone: 'warning' },
  request_submitted: { glyph: ClipboardList },
  request_decided: { glyph: ClipboardCheck },
  low_stock: { glyph: Package, tone: 'warning' },
  roster_published: { glyph: CalendarDays },
  payslip_ready: { glyph: Wallet },
};

export function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const open = useOpenAlert();
  const canAcknowledge = useCan('alerts.acknowledge');
  const { text, facts } = linesOf(alert.wording, format);
  const isUnread = !alert.read_at;
  const isWaiting = isClinical(alert.kind) && !alert.acknowledged_at;
  const time = format.time(alert.created_at);

  return (
    <Card style={isUnread && styles.unread}>
      <Tappable onPress={() => open(alert)} style={styles.summary}>
        <IconDisc {...MARKS[alert.kind]} />
        <Column grow gap={space.xs}>
          <Row spread align="baseline" gap={space.sm}>
            <Typography variant="strong">{headingOf(alert.kind)}</Typography>
            <Typography
              variant="small"
              ink={isUnread ? 'info' : 'muted'}
              style={styles.time}
            >
              {dotted(isUnread && t('alerts.unread'), time)}
            </Typography>
          </Row>
          <Typography>{text}</Typography>
          {facts ? (
            <Typography variant="caption" ink="muted">
              {facts}
            </Typography>
          ) : null}
          {alert.acknowledged_at !== null && (
            <Typography variant="small" ink="success">
              {t('alerts.acknowledgedBy', {
                name: alert.acknowledged_by_name,
                time: format.time(alert.acknowledged_at),
              })}
            </Typography>
          )}
          {isWaiting && alert.escalated_at !== null && (
            <Typography variant="small" ink="danger">
              {t('alerts.escalated')}
            </Typography>
          )}
        </Column>
      </Tappable>
      {isWaiting && canAcknowledge && <AcknowledgeButton alertId={alert.id} />}
    </Card>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  unread: { backgroundColor: tones.info.fill },
  // Its touch target reaches the card's edges.
  summary: {
    flexDirection: 'row',
    gap: space.gap,
    margin: -space.card,
    padding: space.card,
  },
  time: { flexShrink: 0 },
}));
