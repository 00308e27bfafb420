import type { TimesheetRow } from '@santun/domain/timesheets';
import { sumBy } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow, RowGroup } from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';

/** What the month's figures leave out until the office settles it. */
export function BeforePayroll({
  rows,
}: {
  rows: TimesheetRow[];
}): ReactElement | null {
  const { t } = useTranslation();
  const toFix = sumBy(rows, row => row.to_fix);
  const undecided = sumBy(rows, row => row.pending_leave_days);
  if (toFix + undecided === 0) return null;
  const mark = <IconDisc glyph={TriangleAlert} tone="warning" />;
  return (
    <RowGroup>
      {toFix > 0 && (
        <ListRow
          leading={mark}
          title={t('attendance.timesheet.fix')}
          detail={t('attendance.timesheet.incomplete', { count: toFix })}
          onPress={() => rootNavigation.navigate('Attendance', { tab: 'team' })}
        />
      )}
      {undecided > 0 && (
        <ListRow
          leading={mark}
          title={t('attendance.timesheet.decide')}
          detail={t('attendance.timesheet.undecided', { count: undecided })}
          onPress={() =>
            rootNavigation.navigate(
              'Tabs',
              { screen: 'Approvals' },
              { pop: true },
            )
          }
        />
      )}
    </RowGroup>
  );
}
