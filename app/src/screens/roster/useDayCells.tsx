import {
  leaveOn,
  shiftsOn,
  timesOf,
  type RosterLeave,
  type RosterWeek,
  type Shift,
} from '@santun/domain/roster';
import type { StaffMember } from '@santun/domain/staff';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { useIsWide } from '../../theme/index.ts';
import { Chip, type ChipFace } from './Chip.tsx';
import { hoursOf, useShiftWords } from './shiftWords.ts';

type DrawDay = (
  person: StaffMember,
  day: Day,
  onPress: (shift?: Shift) => void,
) => ReactElement[];

/**
 * Draws a person's day: their shifts, their leave, or nothing. A row calls this
 * once, since cells that each followed the language, clock and window were slow.
 */
export function useDayCells(week: RosterWeek, isPlanning: boolean): DrawDay {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const timezone = useTimezone();
  const isWide = useIsWide();

  const nameOf = ({ kind }: Shift): string =>
    t(`roster.${isWide ? 'kinds' : 'shortKinds'}.${kind}`);

  /** A phone gives the hours only when they are not the usual ones. */
  function detailOf(shift: Shift): string | undefined {
    const times = timesOf(shift, timezone);
    const isUsual = isEqual(times, week.presets[shift.kind]);
    if (isWide) return (isUsual && shift.ward) || hoursOf(times);
    return isUsual ? undefined : `${times.start_time}\n${times.end_time}`;
  }

  function faceOf(shift?: Shift, leave?: RosterLeave): ChipFace {
    if (leave?.status === 'approved')
      return {
        look: 'leave',
        title: t('roster.leave'),
        detail: isPlanning ? shift && nameOf(shift) : undefined,
      };
    if (!shift) return { look: 'free', title: isPlanning ? '+' : '–' };
    return {
      look: shift.kind,
      title: nameOf(shift),
      detail: detailOf(shift),
      isDraft: !shift.published,
    };
  }

  return ({ user_id, full_name }, day, onPress) => {
    const shifts = shiftsOn(week.shifts, { user_id, day });
    const leave = leaveOn(week.leave, { user_id, day });
    return (shifts.length > 0 ? shifts : [undefined]).map(shift => (
      <Chip
        key={shift?.id ?? day}
        {...faceOf(shift, leave)}
        hasPendingLeave={leave?.status === 'pending'}
        aria-label={dotted(
          full_name,
          format.day(day, 'longWeekdayDate'),
          t(shift ? `roster.kinds.${shift.kind}` : 'roster.noShift'),
          shift && words.hoursAndWard(shift),
          shift?.published === false && t('roster.draft'),
          leave && words.leave(leave),
        )}
        onPress={() => onPress(shift)}
      />
    ));
  };
}
