import { holidayName } from '@santun/domain/leave';
import {
  timesOf,
  type RosterLeave,
  type RosterWeek,
  type Shift,
  type ShiftKind,
  type ShiftTimes,
} from '@santun/domain/roster';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { Glyph } from '../../components/index.ts';
import { i18n } from '../../i18n/i18n.ts';
import { appLanguage } from '../../i18n/phrases.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { leaveTypeName } from '../leave/wording.ts';

export const SHIFT_GLYPHS: Record<ShiftKind, Glyph> = {
  morning: Sunrise,
  afternoon: Sun,
  night: Moon,
  office: Briefcase,
};

export const PENDING_LEAVE_GLYPH = Hourglass;

export function hoursOf({ start_time, end_time }: ShiftTimes): string {
  return `${start_time}–${end_time}`;
}

export function holidaysOn({ holidays }: RosterWeek, day: Day): string {
  return dotted(
    ...holidays.map(
      holiday =>
        holiday.day === day && holidayName(holiday.name, appLanguage()),
    ),
  );
}

interface ShiftWords {
  /** 07:00–14:00 · Ward A */
  hoursAndWard: (shift: Shift) => string;
  /** Names its type only if the server did. */
  leave: (leave: RosterLeave) => string;
}

export function useShiftWords(): ShiftWords {
  const timezone = useTimezone();
  return {
    hoursAndWard: shift =>
      dotted(hoursOf(timesOf(shift, timezone)), shift.ward),
    leave: ({ type, status }) => {
      const leave = type ? leaveTypeName(type) : i18n.t('roster.onLeave');
      return status === 'approved'
        ? leave
        : i18n.t('roster.leaveAsked', { leave });
    },
  };
}
