import {
  arrivalFor,
  workedDays,
  workedMinutes,
  type ShownRecord,
} from '@santun/domain/attendance';
import type { Shift } from '@santun/domain/roster';
import { isDay, monthStart, type Day } from '@santun/domain/time';
import { orderBy } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAttendanceHistoryQuery,
  useMissedShiftsQuery,
} from '../../api/attendance.ts';
import {
  Card,
  CardList,
  EmptyState,
  Fact,
  ListRow,
  MonthStepper,
  Row,
  StatusPill,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { useShiftWords } from '../roster/shiftWords.ts';
import { useShownRecords } from './clocking.ts';
import { RecordMarks } from './RecordMarks.tsx';

function RecordCard({
  record,
  onPress,
}: {
  record: ShownRecord;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, clock_in, clock_out, overran } = record;
  const minutes = workedMinutes([record]);
  const start = format.time(clock_in);
  const showEnd = overran ? format.moment : format.time;
  return (
    <Card onPress={onPress}>
      <ListRow
        title={format.nearDay(day)}
        detail={
          clock_out
            ? `${start}–${showEnd(clock_out)}`
            : t('attendance.since', { when: start })
        }
        trailing={
          minutes > 0 && (
            <Typography variant="strong">{format.duration(minutes)}</Typography>
          )
        }
      />
      <RecordMarks record={record} />
      {record.corrected_by_name ? (
        <Typography variant="caption" ink="muted">
          {t('attendance.correctedBy', {
            name: record.corrected_by_name,
            reason: record.correction_reason,
          })}
        </Typography>
      ) : null}
    </Card>
  );
}

function MissedCard({
  shift,
  onPress,
}: {
  shift: Shift;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  return (
    <Card onPress={onPress}>
      <ListRow
        title={format.nearDay(shift.day)}
        detail={words.hoursAndWard(shift)}
        trailing={<StatusPill tone="danger" label={t('attendance.missed')} />}
      />
    </Card>
  );
}

function Totals({ records }: { records: ShownRecord[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const late = records.filter(({ late_minutes }) => late_minutes);
  return (
    <Card>
      <Row spread wrap align="flex-start">
        <Fact
          label={t('attendance.worked')}
          value={format.duration(workedMinutes(records))}
        />
        <Fact
          label={t('attendance.days')}
          value={String(workedDays(records))}
        />
        <Fact label={t('attendance.timesLate')} value={String(late.length)} />
      </Row>
    </Card>
  );
}

export type HistoryEntry = { record: ShownRecord } | { missed: Shift };

interface Props {
  userId: string;
  /** Any day of the month to open on. It may come from an address, so it is checked. */
  opensOn?: string;
  header?: ReactNode;
  onOpen?: (entry: HistoryEntry) => void;
}

/** One person's records and hours, a month at a time. */
export function History({
  userId,
  opensOn = '',
  header,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState<Day>(
    monthStart(isDay(opensOn) ? opensOn : today),
  );
  const reading = useAttendanceHistoryQuery({ month, user_id: userId });
  const records = useShownRecords(userId, reading.currentData).filter(
    ({ day }) => monthStart(day) === month,
  );
  const missed =
    useMissedShiftsQuery({ month, user_id: userId }).currentData ?? [];
  const entries = orderBy<ShownRecord | Shift>(
    [...records, ...missed.filter(shift => !arrivalFor(shift, records))],
    ['day'],
    ['desc'],
  );
  const renderItem = useCallback(
    (entry: ShownRecord | Shift) =>
      'clock_in' in entry ? (
        <RecordCard
          record={entry}
          onPress={
            onOpen && !entry.isPending
              ? () => onOpen({ record: entry })
              : undefined
          }
        />
      ) : (
        <MissedCard
          shift={entry}
          onPress={onOpen && (() => onOpen({ missed: entry }))}
        />
      ),
    [onOpen],
  );
  return (
    <CardList
      reading={reading}
      items={entries}
      header={
        <>
          {header}
          <MonthStepper month={month} onChange={setMonth} />
          {records.length > 0 && <Totals records={records} />}
        </>
      }
      renderItem={renderItem}
      // The header takes much of the first window.
      rowHeight={header ? 180 : 110}
      empty={
        <EmptyState
          glyph={Clock}
          title={t('attendance.none')}
          hint={t('attendance.noneHint')}
        />
      }
    />
  );
}
