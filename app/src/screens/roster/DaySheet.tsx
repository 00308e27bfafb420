import {
  coverOn,
  isOnLeave,
  leaveOn,
  peopleOf,
  SHIFT_KINDS,
  shiftsOn,
} from '@santun/domain/roster';
import type { StaffMember } from '@santun/domain/staff';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconDisc,
  Row,
  Sheet,
  StatusPill,
  Typography,
  type Glyph,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import type { WeekProps } from './GridRow.tsx';
import { holidaysOn, SHIFT_GLYPHS, useShiftWords } from './shiftWords.ts';

interface GroupProps {
  glyph: Glyph;
  title: string;
  mark?: ReactNode;
  entries: { person: StaffMember; detail: string }[];
}

function Group({
  glyph,
  title,
  mark,
  entries,
}: GroupProps): ReactElement | null {
  const { t } = useTranslation();
  if (entries.length === 0 && !mark) return null;
  return (
    <Row align="flex-start">
      <IconDisc glyph={glyph} size={28} />
      <Column grow gap={space.sm}>
        <Row spread wrap>
          <Typography variant="heading" role="heading" aria-level={2}>
            {title}
          </Typography>
          {mark}
        </Row>
        {entries.map(({ person, detail }) => (
          <Column key={person.user_id + detail} gap={0}>
            <Typography variant="strong">{person.full_name}</Typography>
            <Typography variant="caption" ink="muted">
              {dotted(t(`common.roles.${person.role}`), detail)}
            </Typography>
          </Column>
        ))}
      </Column>
    </Row>
  );
}

/** Who works each of a day's shifts, and who is away. */
export function DaySheet({
  week,
  staff,
  day,
  onClose,
}: WeekProps & { day: Day; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const covers = coverOn(day, week, staff, useTimezone());
  const people = peopleOf(week, staff).filter(({ active }) => active);
  const working = people.flatMap(person =>
    shiftsOn(week.shifts, { user_id: person.user_id, day })
      .filter(shift => !isOnLeave(week.leave, shift))
      .map(shift => ({
        person,
        kind: shift.kind,
        detail: words.hoursAndWard(shift),
      })),
  );
  const away = people.flatMap(person => {
    const leave = leaveOn(week.leave, { user_id: person.user_id, day });
    return leave ? [{ person, detail: words.leave(leave) }] : [];
  });
  return (
    <Sheet
      title={format.day(day, 'longWeekdayDate')}
      subtitle={holidaysOn(week, day)}
      onClose={onClose}
    >
      {SHIFT_KINDS.map(kind => (
        <Group
          key={kind}
          glyph={SHIFT_GLYPHS[kind]}
          title={t(`roster.kinds.${kind}`)}
          mark={
            covers.some(cover => cover.kind === kind && cover.nurses === 0) && (
              <StatusPill tone="danger" label={t('roster.noNurse')} />
            )
          }
          entries={working.filter(entry => entry.kind === kind)}
        />
      ))}
      <Group glyph={CalendarOff} title={t('roster.leave')} entries={away} />
    </Sheet>
  );
}
