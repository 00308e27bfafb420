import {
  daysOfWeek,
  isOnLeave,
  leaveOn,
  shiftsOn,
  totalMinutes,
  type RosterWeek,
} from '@santun/domain/roster';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconDisc,
  ListRow,
  RowGroup,
  ScrollBody,
  Section,
  StatusPill,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useMember } from '../../redux/hooks.ts';
import { size, space, themedStyles, useTheme } from '../../theme/index.ts';
import { DayHeading } from './DayHeading.tsx';
import { DaySheet } from './DaySheet.tsx';
import { GridRow, type WeekProps } from './GridRow.tsx';
import {
  holidaysOn,
  PENDING_LEAVE_GLYPH,
  SHIFT_GLYPHS,
  useShiftWords,
} from './shiftWords.ts';
import { useDayCells } from './useDayCells.tsx';

function MyDay({
  week,
  day,
  onPress,
}: {
  week: RosterWeek;
  day: Day;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const { hasLargeText } = useTheme();
  const myDay = { user_id: useMember().user.id, day };
  const leave = leaveOn(week.leave, myDay);
  const isAway = isOnLeave(week.leave, myDay);
  const shifts = shiftsOn(week.shifts, myDay);
  const lines = shifts.map(shift =>
    [t(`roster.kinds.${shift.kind}`), words.hoursAndWard(shift)].join(
      hasLargeText ? '\n' : ' · ',
    ),
  );
  const glyph = shifts[0] ? SHIFT_GLYPHS[shifts[0].kind] : Coffee;
  const holiday = holidaysOn(week, day);
  return (
    <ListRow
      leading={<IconDisc glyph={isAway ? CalendarOff : glyph} />}
      title={format.nearDay(day)}
      detail={isAway ? undefined : lines.join('\n') || t('roster.restDay')}
      onPress={onPress}
    >
      {leave && (
        <StatusPill
          tone="warning"
          glyph={isAway ? undefined : PENDING_LEAVE_GLYPH}
          label={words.leave(leave)}
        />
      )}
      {holiday ? <StatusPill label={holiday} /> : null}
    </ListRow>
  );
}

export function MyRoster({
  week: planned,
  staff,
  age,
}: WeekProps & { age: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { user } = useMember();
  const [openDay, setOpenDay] = useState<Day>();
  // A planner is sent the drafts too, which are not yet anyone's roster.
  const week = {
    ...planned,
    shifts: planned.shifts.filter(({ published }) => published),
  };
  const isMine = ({ user_id }: { user_id: string }): boolean =>
    user_id === user.id;
  const cellsOf = useDayCells(week, false);
  const me = staff.find(isMine);
  const mine = week.shifts.filter(isMine);
  const worked = mine.filter(shift => !isOnLeave(week.leave, shift));

  return (
    <>
      <View style={styles.strip}>
        <View style={styles.grid}>
          <GridRow monday={week.monday}>
            {day => (
              <>
                <DayHeading
                  week={week}
                  day={day}
                  onPress={() => setOpenDay(day)}
                />
                {me && cellsOf(me, day, () => setOpenDay(day))}
              </>
            )}
          </GridRow>
        </View>
      </View>
      <ScrollBody>
        {age}
        {mine.length === 0 ? (
          <EmptyState
            glyph={CalendarDays}
            title={t('roster.noneMine')}
            hint={t('roster.noneMineHint')}
          />
        ) : (
          <Section
            title={dotted(
              t('roster.shifts', { count: worked.length }),
              format.duration(totalMinutes(worked)),
            )}
          >
            <RowGroup>
              {daysOfWeek(week.monday).map(day => (
                <MyDay
                  key={day}
                  week={week}
                  day={day}
                  onPress={() => setOpenDay(day)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
      {openDay ? (
        <DaySheet
          week={week}
          staff={staff}
          day={openDay}
          onClose={() => setOpenDay(undefined)}
        />
      ) : null}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: {
    alignItems: 'center',
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  grid: { width: '100%', maxWidth: size.column },
}));
