import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useStaffNames } from '../roster/useStaffNames.ts';
import { AddRecordFooter, CorrectionSheet } from './CorrectionSheet.tsx';
import { History, type HistoryEntry } from './History.tsx';

export function StaffAttendanceScreen({
  route,
}: RouteProps<'StaffAttendance'>): ReactElement {
  const { userId, month } = route.params;
  const { t } = useTranslation();
  const { nameOf } = useStaffNames();
  const [correcting, setCorrecting] = useState<HistoryEntry>();
  return (
    <Screen title={t('attendance.title')} subtitle={nameOf(userId)}>
      <History userId={userId} opensOn={month} onOpen={setCorrecting} />
      <AddRecordFooter userId={userId} />
      {correcting && (
        <CorrectionSheet
          {...correcting}
          userId={userId}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Screen>
  );
}
