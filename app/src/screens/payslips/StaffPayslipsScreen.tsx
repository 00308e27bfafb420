import {
  obstacleTo,
  payrollMonth,
  type Payslip,
} from '@santun/domain/payslips';
import { isDay, monthStart, type Day } from '@santun/domain/time';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMonthPayslipsQuery,
  usePublishPayslipsMutation,
} from '../../api/payslips.ts';
import { useStaffQuery } from '../../api/staff.ts';
import {
  Button,
  CardList,
  ConfirmSheet,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Stepper,
  toast,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { space } from '../../theme/index.ts';
import { MonthRowCard } from './MonthRowCard.tsx';
import { monthRows } from './monthRows.ts';
import { PayslipSheet } from './PayslipSheet.tsx';
import { useMonthName } from './useMonthName.ts';
import { usePayslipUpload } from './usePayslipUpload.ts';

interface PublishProps {
  ready: Payslip[];
  month: Day;
  replacements: number;
}

function PublishButton({
  ready,
  month,
  replacements,
}: PublishProps): ReactElement {
  const { t } = useTranslation();
  const monthName = useMonthName();
  const [publish] = usePublishPayslipsMutation();
  // Fixed when the question is asked, so that a colleague's later change is never published unseen.
  const [checked, setChecked] = useState<Payslip[]>();
  return (
    <>
      <Button
        grow
        label={t('payslips.publishTotal', { total: ready.length })}
        onPress={() => setChecked(ready)}
      />
      {checked && (
        <ConfirmSheet
          title={t('payslips.publishQuestion', {
            count: checked.length,
            month: monthName(month),
          })}
          text={
            replacements > 0
              ? t('payslips.replaceHint', { count: replacements })
              : t('payslips.publishHint')
          }
          confirmLabel={t('payslips.publish')}
          onConfirm={async () => {
            await publish({
              payslips: checked.map(({ id, version }) => ({ id, version })),
            }).unwrap();
            toast(t('payslips.standings.published'));
          }}
          onClose={() => setChecked(undefined)}
        />
      )}
    </>
  );
}

function MonthPayslips({
  month,
  stepper,
}: {
  month: Day;
  stepper: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useMonthPayslipsQuery(month);
  const staffReading = useStaffQuery();
  const [payslips, staff] = [reading.currentData, staffReading.currentData];
  const rows = useMemo(
    () => (payslips && staff ? monthRows(payslips, staff) : []),
    [payslips, staff],
  );
  const [openId, setOpenId] = useState<string>();
  const { choose, progress, rejections } = usePayslipUpload(month, () =>
    setOpenId(undefined),
  );
  const open = rows.find(({ id }) => id === openId);
  const drafts = payslips?.filter(({ published_at }) => !published_at) ?? [];
  const ready = drafts.filter(draft => !obstacleTo(draft, drafts));
  const unclear = drafts.length - ready.length;

  const footer = progress ? (
    <>
      <ProgressBar {...progress} label={t('payslips.upload')} />
      <Button
        busy
        label={t('payslips.uploading', {
          number: progress.done + 1,
          total: progress.total,
        })}
      />
    </>
  ) : ready.length > 0 ? (
    <Row gap={space.sm}>
      <Button
        variant="secondary"
        label={t('payslips.uploadMore')}
        onPress={() => choose()}
      />
      <PublishButton
        ready={ready}
        month={month}
        replacements={
          rows.filter(({ standing }) => standing === 'replacing').length
        }
      />
    </Row>
  ) : (
    <Button label={t('payslips.upload')} onPress={() => choose()} />
  );
  const notices = (
    <>
      {rejections.length > 0 && (
        <Notice
          tone="danger"
          title={t('payslips.rejected', { count: rejections.length })}
          text={rejections.join('\n')}
        />
      )}
      {unclear > 0 && (
        <Notice
          tone="warning"
          text={t('payslips.unclear', { count: unclear })}
        />
      )}
      {unclear === 0 && ready.length > 0 && (
        <Notice text={t('payslips.checkHint')} />
      )}
      {payslips?.length === 0 && <Notice text={t('payslips.uploadHint')} />}
    </>
  );
  return (
    <Screen title={t('payslips.staffTitle')} toolbar={stepper} footer={footer}>
      <CardList
        reading={staff ? reading : staffReading}
        items={rows}
        header={notices}
        renderItem={row => (
          <MonthRowCard
            row={row}
            onOpen={() => setOpenId(row.id)}
            onUpload={choose}
          />
        )}
        // There is always a row for the person who is looking.
        empty={null}
      />
      {open?.payslip && (
        <PayslipSheet
          payslip={open.payslip}
          person={open.person}
          onReplace={choose}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}

export function StaffPayslipsScreen({
  route,
  navigation,
}: RouteProps<'StaffPayslips'>): ReactElement {
  const today = useToday();
  const monthName = useMonthName();
  const asked = route.params?.month;
  const month = asked && isDay(asked) ? monthStart(asked) : payrollMonth(today);
  const stepper = (
    <Stepper
      label={monthName(month)}
      isLast={month >= monthStart(today)}
      onStep={step => navigation.setParams({ month: monthStart(month, step) })}
    />
  );
  return <MonthPayslips month={month} stepper={stepper} />;
}
