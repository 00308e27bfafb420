import { kindOf, type AuditEntry, type AuditKind } from '@santun/domain/audit';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileOutput from 'lucide-react-native/icons/file-output';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IdCard from 'lucide-react-native/icons/id-card';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Divider,
  Fact,
  IconDisc,
  Row,
  Sheet,
  Typography,
  type Glyph,
} from '../../components/index.ts';
import { labelled } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { space } from '../../theme/index.ts';
import { useEntryWords } from './useEntryWords.ts';

const GLYPHS: Record<AuditKind, Glyph> = {
  residents: Users,
  medication: Pill,
  care: HeartPulse,
  incidents: TriangleAlert,
  transfers: FileOutput,
  staff: IdCard,
  roster: CalendarClock,
  requests: ClipboardCheck,
  stock: Package,
  centre: Building,
};

export const EntryCard = memo(function EntryCard({
  entry,
  onOpen,
}: {
  entry: AuditEntry;
  onOpen: (entry: AuditEntry) => void;
}): ReactElement {
  const format = useFormat();
  const { sentence, facts } = useEntryWords(entry);
  const summary = facts
    .filter(({ field }) => field !== 'acted_at')
    .map(({ label, before, value }) =>
      labelled(label, before ? `${before} → ${value}` : value),
    )
    .join(' · ');
  return (
    <Card onPress={() => onOpen(entry)}>
      <Row align="flex-start">
        <IconDisc glyph={GLYPHS[kindOf(entry.action)]} />
        <Column grow gap={space.xs}>
          <Typography variant="strong">{sentence}</Typography>
          {summary ? (
            <Typography variant="caption" numberOfLines={2}>
              {summary}
            </Typography>
          ) : null}
          <Typography variant="small" ink="muted">
            {format.moment(entry.at)}
          </Typography>
        </Column>
      </Row>
    </Card>
  );
});

export function EntrySheet({
  entry,
  onClose,
}: {
  entry: AuditEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { sentence, facts } = useEntryWords(entry);
  const { resident_id: id } = entry;
  return (
    <Sheet
      title={t(`audit.kinds.${kindOf(entry.action)}`)}
      subtitle={format.moment(entry.at)}
      onClose={onClose}
      footer={
        id && (
          <Button
            variant="secondary"
            label={t('audit.openResident')}
            onPress={() => {
              onClose();
              rootNavigation.navigate('Resident', { id });
            }}
          />
        )
      }
    >
      <Typography variant="button">{sentence}</Typography>
      {facts.length > 0 && <Divider />}
      {facts.map(({ field, label, before, value }) =>
        before ? (
          <Row key={field} align="flex-start">
            <Fact
              grow
              label={t('audit.before', { label })}
              value={before}
              ink="muted"
            />
            <Fact grow label={t('audit.after')} value={value} />
          </Row>
        ) : (
          <Fact key={field} label={label} value={value} />
        ),
      )}
    </Sheet>
  );
}
