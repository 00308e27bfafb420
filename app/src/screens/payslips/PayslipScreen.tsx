import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayslipFileQuery } from '../../api/payslips.ts';
import { Screen } from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { DownloadButton, FileView } from '../files/FileView.tsx';
import { useMonthName } from './useMonthName.ts';

export function PayslipScreen({ route }: RouteProps<'Payslip'>): ReactElement {
  const { t } = useTranslation();
  const monthName = useMonthName();
  const { id } = route.params;
  const reading = usePayslipFileQuery(id);
  const payslip = reading.currentData;
  return (
    <Screen
      title={payslip ? monthName(payslip.month) : t('payslips.payslip')}
      subtitle={payslip?.full_name ?? undefined}
      actions={
        payslip && (
          <DownloadButton freshLink={() => reading.refetch().unwrap()} />
        )
      }
    >
      <FileView key={id} reading={reading} title={t('payslips.payslip')} />
    </Screen>
  );
}
