import {
  withClockings,
  type AttendanceRecord,
  type ClockDirection,
  type HistoryRecord,
  type ShownRecord,
} from '@santun/domain/attendance';
import { dayOf } from '@santun/domain/time';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { clock } from '../../api/client.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useQueuedWrites, useQueueWrite } from '../../offline/queue.ts';
import { useIsOnline, useMember, useTimezone } from '../../redux/hooks.ts';

const KIND = 'attendance.clock';

interface ClockingBody {
  direction: ClockDirection;
  offline: boolean;
  forgotten_id?: string;
}

export function useClock(): (
  direction: ClockDirection,
  forgottenId?: string,
) => Promise<void> {
  const { t } = useTranslation();
  const { user, centre } = useMember();
  const format = useFormat();
  const isOnline = useIsOnline();
  const queueWrite = useQueueWrite();
  return (direction, forgotten_id) => {
    const now = clock.now();
    return queueWrite({
      id: newId(),
      kind: KIND,
      topic: 'attendance',
      // Not the bare id, under which a delayed clock-in would hold up the person's charting.
      subject: `attendance ${user.id}`,
      summary: {
        title: t(`attendance.clock.${direction}`),
        detail: `${format.day(dayOf(now, centre.timezone))}, ${format.time(now)}`,
      },
      fixLink: 'attendance',
      url: `/attendance/clock-${direction}`,
      body: {
        direction,
        offline: !isOnline,
        forgotten_id,
      } satisfies ClockingBody,
    });
  };
}

/** A person's records, newest first, with what this phone has queued for them. */
export function useShownRecords(
  userId: string,
  records: readonly HistoryRecord[] = [],
): ShownRecord[] {
  const clockings = useQueuedWrites<ClockingBody, AttendanceRecord>(KIND)
    // One delivered after sign-out has no answer, and every list read since then holds it.
    .filter(
      ({ author, state, reply }) =>
        author.id === userId && (state === 'waiting' || reply?.clock_in),
    )
    .map(({ id, body, acted_at, reply }) => ({
      ...body,
      id,
      user_id: userId,
      at: acted_at,
      record: reply as AttendanceRecord | undefined,
    }));
  return withClockings(records, clockings, useTimezone());
}
