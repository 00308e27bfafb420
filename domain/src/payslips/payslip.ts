import type { FileLink } from '../files/index.ts';
import { monthStart, type Day, type Instant } from '../time/index.ts';

export interface Payslip {
  id: string;
  version: number;
  /** Null while an unconfirmed file belongs to nobody. */
  user_id: string | null;
  /** The month's first day. */
  month: Day;
  /** The upload's id. */
  file_path: string;
  file_name: string;
  /** Until then, only those who manage payslips can see it. */
  published_at: Instant | null;
}

export interface OpenedPayslip extends FileLink {
  month: Day;
  full_name: string | null;
}

type PublishingObstacle = 'unassigned' | 'doubled';

/** What stops one of a month's unconfirmed files from being published with the others. */
export function obstacleTo(
  { id, user_id, month }: Payslip,
  batch: readonly Payslip[],
): PublishingObstacle | null {
  if (!user_id) return 'unassigned';
  return batch.some(
    other =>
      other.id !== id && other.user_id === user_id && other.month === month,
  )
    ? 'doubled'
    : null;
}

const PAYROLL_OPENS_ON = 20;

/** The month whose payslips an office is most likely working on. */
export function payrollMonth(today: Day): Day {
  return monthStart(today, Number(today.slice(8)) < PAYROLL_OPENS_ON ? -1 : 0);
}
