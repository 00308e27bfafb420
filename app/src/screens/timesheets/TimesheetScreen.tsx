import { monthStart, type Day } from '@santun/domain/time';
import {
  timesheetFileName,
  type TimesheetRow,
} from '@santun/domain/timesheets';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTimesheetQuery } from '../../api/timesheets.ts';
import {
  Button,
  CardList,
  EmptyState,
  MonthStepper,
  ReadingAge,
  Row,
  Screen,
  ScrollBody,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { useIsWide } from '../../theme/index.ts';
import { useCsvDownload } from '../imports/useCsvDownload.ts';
import { BeforePayroll } from './BeforePayroll.tsx';
import { useFigures } from './figures.ts';
import { TimesheetCard, TimesheetTable } from './TimesheetRows.tsx';

function ExportButton({ month }: { month: Day }): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy } = useCsvDownload(timesheetFileName(month), {
    url: '/timesheet/csv',
    params: { month },
  });
  return (
    <Button
      compact={useIsWide()}
      glyph={Download}
      label={t('attendance.timesheet.export')}
      busy={isBusy}
      onPress={() => run()}
    />
  );
}

export function TimesheetScreen({
  navigation,
}: RouteProps<'Timesheet'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [month, setMonth] = useState(monthStart(useToday()));
  const reading = useTimesheetQuery(month);
  const everyone = reading.currentData?.rows ?? [];
  const hasFigures = useFigures().some(({ isIn }) => everyone.some(isIn));
  const rows = hasFigures ? everyone : [];
  const open = ({ user_id }: TimesheetRow): void =>
    navigation.navigate('StaffAttendance', { userId: user_id, month });

  const stepper = <MonthStepper month={month} onChange={setMonth} />;
  const exportButton = <ExportButton month={month} />;
  const warning = <BeforePayroll rows={everyone} />;
  return (
    <Screen
      fullWidth={isWide}
      title={t('attendance.timesheet.title')}
      actions={
        isWide && (
          <Row>
            <View style={styles.stepper}>{stepper}</View>
            {exportButton}
          </Row>
        )
      }
      toolbar={!isWide && stepper}
      footer={!isWide && exportButton}
    >
      {isWide && rows.length > 0 ? (
        <ScrollBody fullWidth>
          <ReadingAge reading={reading} />
          {warning}
          <TimesheetTable rows={rows} onOpen={open} />
        </ScrollBody>
      ) : (
        <CardList
          reading={reading}
          items={rows.map(row => ({ ...row, id: row.user_id }))}
          rowHeight={150}
          header={warning}
          renderItem={row => (
            <TimesheetCard row={row} onPress={() => open(row)} />
          )}
          empty={
            <EmptyState
              glyph={FileSpreadsheet}
              title={t('attendance.timesheet.none')}
              hint={t('attendance.timesheet.noneHint')}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { minWidth: 260 },
});
