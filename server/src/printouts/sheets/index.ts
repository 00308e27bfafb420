import type { PrintoutKind } from '@santun/domain/printouts';
import { incidentReport } from './incident-report.ts';
import { marChart } from './mar-chart.ts';
import type { Sheet } from './printing.ts';
import { register } from './register.ts';
import { rounds } from './rounds.ts';
import { transferSheet } from './transfer-sheet.ts';
import { wholeRecord } from './whole-record.ts';

export const SHEETS: Record<PrintoutKind, Sheet> = {
  incident: incidentReport,
  mar_chart: marChart,
  register,
  rounds,
  transfer_sheet: transferSheet,
  whole_record: wholeRecord,
};
