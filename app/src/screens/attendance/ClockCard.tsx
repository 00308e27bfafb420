import {
  hasJustClocked,
  needsFixing,
  openRecord,
  shiftToShow,
  type ClockDirection,
  type ClockStatus,
  type ShownRecord,
} from '@santun/domain/attendance';
import { startOfDay } from '@santun/domain/time';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clock } from '../../api/client.ts';
import {
  Button,
  Card,
  ConfirmSheet,
  IconDisc,
  ListRow,
  Notice,
  Row,
  StatusPill,
  useAction,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow, useToday } from '../../offline/useNow.ts';
import { useMember, useTimezone } from '../../redux/hooks.ts';
import { SHIFT_GLYPHS, useShiftWords } from '../roster/shiftWords.ts';
import { useClock, useShownRecords } from './clocking.ts';
import { DeliveryMarks } from './RecordMarks.tsx';

function TodaysShift({ shifts }: Pick<ClockStatus, 'shifts'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const today = useToday();
  const shift = shiftToShow(shifts, useNow());
  if (shift && shift.day <= today)
    return (
      <ListRow
        leading={<IconDisc glyph={SHIFT_GLYPHS[shift.kind]} />}
        title={t(`roster.shiftNames.${shift.kind}`)}
        detail={words.hoursAndWard(shift)}
      />
    );
  const hadShift = shifts.some(({ day }) => day === today);
  return (
    <ListRow
      leading={<IconDisc glyph={CalendarOff} />}
      title={t(hadShift ? 'attendance.shiftOver' : 'attendance.noShift')}
      detail={
        shift && t('attendance.nextShift', { when: format.moment(shift.start) })
      }
    />
  );
}

/** Says since when the person is in or, for the rest of that day, when they left. */
function ClockState({ record }: { record: ShownRecord }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const midnight = startOfDay(useToday(), useTimezone());
  const { clock_in, clock_out, isPending } = record;
  if (clock_out && clock_out < midnight && !isPending) return null;
  if (!clock_out && needsFixing(record, now))
    return (
      <Notice
        tone="warning"
        text={t('attendance.forgotten', { when: format.moment(clock_in) })}
      />
    );
  return (
    <Row wrap gap={6} aria-live="polite" style={styles.state}>
      <StatusPill
        tone={clock_out ? 'neutral' : 'success'}
        label={t(clock_out ? 'attendance.outAt' : 'attendance.inSince', {
          time: format.time(clock_out ?? clock_in),
        })}
      />
      <DeliveryMarks record={record} />
    </Row>
  );
}

function InElsewhere({
  record,
}: {
  record: NonNullable<ClockStatus['elsewhere']>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clockNow = useClock();
  const [isAsking, setIsAsking] = useState(false);
  const centre = record.centre_name;
  return (
    <>
      <Notice
        title={t('attendance.elsewhere', { centre })}
        text={t('attendance.elsewhereHint', {
          when: format.moment(record.clock_in),
        })}
      />
      <Button
        variant="secondary"
        label={t('attendance.forgotThere')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('attendance.clockInHere')}
          text={t('attendance.clockInHereHint', { centre })}
          confirmLabel={t('attendance.clock.in')}
          onConfirm={() => clockNow('in', record.id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

/** Today's shift and the one-tap clock button. It never waits for the network. */
export function ClockCard({ status }: { status: ClockStatus }): ReactElement {
  const { t } = useTranslation();
  const { elsewhere } = status;
  const records = useShownRecords(useMember().user.id, status.recent);
  const clockNow = useClock();
  const { run } = useAction(clockNow);
  const [doubted, setDoubted] = useState<ClockDirection>();
  const open = openRecord(records);
  const last = open ?? records.find(({ voided }) => !voided);
  const direction = open ? 'out' : 'in';
  // A clock-in here closes the record there, though the server may not have it yet.
  const isInElsewhere = elsewhere && !open && !last?.isPending;

  return (
    <Card>
      <TodaysShift shifts={status.shifts} />
      {isInElsewhere ? (
        <InElsewhere record={elsewhere} />
      ) : (
        <Button
          variant={open ? 'secondary' : 'primary'}
          glyph={open ? LogOut : LogIn}
          label={t(`attendance.clock.${direction}`)}
          onPress={() =>
            hasJustClocked(records, clock.now())
              ? setDoubted(direction)
              : run(direction)
          }
        />
      )}
      {last && <ClockState record={last} />}
      {doubted && (
        <ConfirmSheet
          title={t(`attendance.again.${doubted}`)}
          text={t(`attendance.againHint.${doubted}`)}
          confirmLabel={t(`attendance.clock.${doubted}`)}
          onConfirm={() => clockNow(doubted)}
          onClose={() => setDoubted(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { justifyContent: 'center' },
});
