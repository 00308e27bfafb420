import { daysOfWeek, type RosterWeek } from '@santun/domain/roster';
import type { StaffMember } from '@santun/domain/staff';
import type { Day } from '@santun/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TightText } from '../../components/index.ts';
import { space, useIsWide } from '../../theme/index.ts';

export interface WeekProps {
  week: RosterWeek;
  staff: StaffMember[];
}

export const CELL_RADIUS = 8;

interface Props {
  monday: Day;
  /** Beside the days on a wide screen, and above them on a phone. */
  label?: ReactNode;
  children: (day: Day) => ReactNode;
}

/** Seven equal columns, which at 360 wide are each just large enough for a thumb. */
export function GridRow({ monday, label, children }: Props): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={isWide ? styles.wideRow : styles.row}>
      {label ? (
        <View style={isWide ? styles.wideLabel : styles.label}>{label}</View>
      ) : null}
      <View style={[styles.days, isWide && styles.wideDays]}>
        <TightText>
          {daysOfWeek(monday).map(day => (
            <View key={day} style={styles.day}>
              {children(day)}
            </View>
          ))}
        </TightText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 6 },
  wideRow: {
    flexDirection: 'row',
    gap: space.gap,
    paddingHorizontal: space.gutter,
  },
  label: { paddingHorizontal: 6 },
  wideLabel: { width: '21%', maxWidth: 280, justifyContent: 'center' },
  days: { flexDirection: 'row', gap: 2 },
  wideDays: { flex: 1, gap: space.xs },
  day: { flex: 1, minWidth: 0, gap: 2 },
});
