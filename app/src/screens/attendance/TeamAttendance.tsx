import type {
  AttendanceOverview,
  AttendanceRecord,
  Named,
} from '@santun/domain/attendance';
import { LONGEST_SHIFT_HOURS } from '@santun/domain/roster';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendanceOverviewQuery } from '../../api/attendance.ts';
import {
  Avatar,
  EmptyState,
  ListRow,
  Loaded,
  Notice,
  ReadingAge,
  RowGroup,
  ScrollBody,
  Section,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { useShiftWords } from '../roster/shiftWords.ts';
import { AddRecordFooter, CorrectionSheet } from './CorrectionSheet.tsx';

// Shifts begin and records grow old without any event to say so.
const POLLING_MS = 60_000;

interface PeopleProps<Item> {
  items: Named<Item>[];
  detailOf: (item: Item) => string;
  /** Opens the person's month unless given. */
  onOpen?: (item: Item) => void;
}

function People<Item extends { id: string; user_id: string }>({
  items,
  detailOf,
  onOpen = ({ user_id }) =>
    rootNavigation.navigate('StaffAttendance', { userId: user_id }),
}: PeopleProps<Item>): ReactElement {
  return (
    <RowGroup>
      {items.map(item => (
        <ListRow
          key={item.id}
          leading={<Avatar name={item.full_name} size={40} />}
          title={item.full_name}
          detail={detailOf(item)}
          onPress={() => onOpen(item)}
        />
      ))}
    </RowGroup>
  );
}

function Overview({
  present,
  awaited,
  to_fix,
  onFix,
}: AttendanceOverview & {
  onFix: (record: AttendanceRecord) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  return (
    <>
      {to_fix.length > 0 && (
        <Section title={t('attendance.toFix', { total: to_fix.length })}>
          <Notice
            tone="warning"
            text={t('attendance.toFixHint', { hours: LONGEST_SHIFT_HOURS })}
          />
          <People
            items={to_fix}
            detailOf={({ clock_in }) =>
              t('attendance.clockedIn', { when: format.moment(clock_in) })
            }
            onOpen={onFix}
          />
        </Section>
      )}
      {awaited.length > 0 && (
        <Section title={t('attendance.awaited', { total: awaited.length })}>
          <People
            items={awaited}
            detailOf={shift => words.hoursAndWard(shift)}
          />
        </Section>
      )}
      <Section title={t('attendance.present', { total: present.length })}>
        {present.length > 0 ? (
          <People
            items={present}
            detailOf={({ clock_in }) =>
              t('attendance.since', { when: format.time(clock_in) })
            }
          />
        ) : (
          <EmptyState
            glyph={Users}
            title={t('attendance.nobodyIn')}
            hint={t('attendance.nobodyInHint')}
          />
        )}
      </Section>
    </>
  );
}

export function TeamAttendance(): ReactElement {
  const reading = useAttendanceOverviewQuery(undefined, {
    pollingInterval: POLLING_MS,
  });
  const [fixing, setFixing] = useState<AttendanceRecord>();
  return (
    <>
      <ScrollBody>
        <ReadingAge reading={reading} />
        <Loaded reading={reading}>
          {overview => <Overview {...overview} onFix={setFixing} />}
        </Loaded>
      </ScrollBody>
      <AddRecordFooter />
      {fixing && (
        <CorrectionSheet record={fixing} onClose={() => setFixing(undefined)} />
      )}
    </>
  );
}
