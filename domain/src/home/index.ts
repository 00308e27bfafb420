import { orderBy } from 'es-toolkit';
import type { ClockStatus } from '../attendance/index.ts';
import type { EnquiryCounts } from '../enquiries/index.ts';
import type { LowStock } from '../inventory/index.ts';
import type { PendingApprovals } from '../requests/index.ts';
import { scoreNews2, type AbnormalVitals } from '../vitals/index.ts';

/**
 * Home in one reply. An optional part is absent for a role that may not see it.
 * Residents and rounds are not here: the phone already holds them, for use offline.
 */
export interface Home {
  clock: ClockStatus;
  abnormal_vitals: AbnormalVitals[];
  unread_messages: number;
  low_stock: LowStock;
  held_writes?: number;
  open_incidents?: number;
  approvals?: PendingApprovals;
  enquiries?: EnquiryCounts;
  team?: { present: number; awaited: number; to_fix: number };
}

/** By highest NEWS2, so that a shortened list never hides the worst. Ties keep their order. */
export function sickestFirst(residents: AbnormalVitals[]): AbnormalVitals[] {
  return orderBy(
    residents,
    [
      ({ readings }) =>
        Math.max(...readings.map(reading => scoreNews2(reading).total)),
    ],
    ['desc'],
  );
}
