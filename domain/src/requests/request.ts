import type { LeaveType } from '../leave/index.ts';
import type { Day } from '../time/index.ts';

export const REQUEST_KINDS = ['leave', 'claim', 'stock'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const REQUEST_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'cancelled',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const CLAIM_CATEGORIES = [
  'transport',
  'meals',
  'medical',
  'supplies',
  'training',
  'uniform',
  'other',
] as const;
export type ClaimCategory = (typeof CLAIM_CATEGORIES)[number];

export interface LeavePayload {
  type: LeaveType;
  from: Day;
  to: Day;
  /** Counted by the server when the leave is asked for, and fixed from then on. */
  days: number;
  reason: string;
  certificate_path: string | null;
}

export interface ClaimPayload {
  amount_myr: number;
  category: ClaimCategory;
  date: Day;
  note: string;
  receipt_path: string | null;
}

export interface StockPayload {
  product_id: string;
  qty: number;
  note: string;
}

export type RequestContent =
  | { kind: 'leave'; payload: LeavePayload }
  | { kind: 'claim'; payload: ClaimPayload }
  | { kind: 'stock'; payload: StockPayload };
