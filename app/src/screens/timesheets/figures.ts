import { totalLeaveDays, type TimesheetRow } from '@santun/domain/timesheets';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat.ts';
import type { Ink } from '../../theme/index.ts';

interface Figure {
  label: string;
  isIn: (row: TimesheetRow) => boolean;
  of: (row: TimesheetRow) => { value: string; ink: Ink };
}

/** The timesheet's columns, for the table and for the cards. */
export function useFigures(): Figure[] {
  const { t } = useTranslation();
  const { duration, money } = useFormat();
  const figure = (
    label: string,
    amountOf: (row: TimesheetRow) => number,
    show: (amount: number, row: TimesheetRow) => string = String,
    ink: Ink = 'ink',
  ): Figure => ({
    label,
    isIn: row => amountOf(row) > 0,
    of: row =>
      amountOf(row) > 0
        ? { value: show(amountOf(row), row), ink }
        : { value: '—', ink: 'muted' },
  });
  return [
    figure(
      t('attendance.timesheet.rostered'),
      row => row.rostered_minutes,
      duration,
    ),
    figure(t('attendance.worked'), row => row.worked_minutes, duration),
    figure(
      t('attendance.timesheet.late'),
      row => row.late_minutes,
      (minutes, row) => `${duration(minutes)} (${row.late_count}×)`,
      'warning',
    ),
    figure(
      t('attendance.timesheet.missed'),
      row => row.missed_shifts,
      String,
      'danger',
    ),
    figure(t('attendance.timesheet.leave'), totalLeaveDays),
    figure(t('attendance.timesheet.claims'), row => row.claims_myr, money),
  ];
}
