import { needsFixing, type ShownRecord } from '@santun/domain/attendance';
import { isLargeOffset } from '@santun/domain/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, StatusPill, SyncMark } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import type { Tone } from '../../theme/index.ts';

interface Props {
  record: ShownRecord;
}

const wasOffline = (record: ShownRecord): boolean =>
  record.offline || record.clock_out_offline;

/** How a record reached the server, or that it has yet to. */
export function DeliveryMarks({ record }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {wasOffline(record) && (
        <StatusPill glyph={WifiOff} label={t('attendance.offline')} />
      )}
      {record.isPending && <SyncMark write={{ state: 'waiting' }} />}
    </>
  );
}

export function RecordMarks({ record }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const { clock_out, voided, late_minutes, clock_offset_ms } = record;
  const marks: [Tone, string][] = [];
  if (needsFixing(record, useNow()))
    marks.push(['danger', t('attendance.needsFixing')]);
  else if (!clock_out) marks.push(['success', t('attendance.stillIn')]);
  if (voided) marks.push(['neutral', t('attendance.voided')]);
  if (late_minutes)
    marks.push([
      'warning',
      t('attendance.late', { time: duration(late_minutes) }),
    ]);
  if (record.offline && isLargeOffset(clock_offset_ms)) {
    const time = duration(Math.abs(clock_offset_ms) / 60_000);
    marks.push(['warning', t('attendance.clockWrong', { time })]);
  }
  if (marks.length === 0 && !wasOffline(record) && !record.isPending)
    return null;
  return (
    <Row wrap gap={6}>
      {marks.map(([tone, label]) => (
        <StatusPill key={label} tone={tone} label={label} />
      ))}
      <DeliveryMarks record={record} />
    </Row>
  );
}
