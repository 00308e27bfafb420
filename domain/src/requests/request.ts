import type { Product } from '../inventory/index.ts';
import type { Balance, LeaveType, TimeAway } from '../leave/index.ts';
import type { Day, Instant } from '../time/index.ts';

export const REQUEST_KINDS = ['leave', 'claim', 'stock'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const REQUEST_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'cancelled',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type Verdict = Extract<RequestStatus, 'approved' | 'rejected'>;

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

interface LeavePayload {
  type: LeaveType;
  from: Day;
  to: Day;
  /** Counted by the server when the leave is asked for, and fixed from then on. */
  days: number;
  reason: string;
  /** An upload's id. */
  certificate_path?: string;
}

interface ClaimPayload {
  amount_myr: number;
  category: ClaimCategory;
  date: Day;
  note: string;
  /** An upload's id. */
  receipt_path?: string;
}

interface StockPayload {
  product_id: string;
  qty: number;
  note: string;
}

export type RequestContent =
  | { kind: 'leave'; payload: LeavePayload }
  | { kind: 'claim'; payload: ClaimPayload }
  | { kind: 'stock'; payload: StockPayload };

export type StaffRequest = RequestContent & {
  id: string;
  centre_id: string;
  status: RequestStatus;
  requester: string;
  requester_name: string;
  created_at: Instant;
  /** Leave that an admin recorded afterwards, and nobody applied for. */
  is_absence: boolean;
  /** Pending, and no member of the centre may decide it. */
  lacks_approver: boolean;
  approver: string | null;
  approver_name: string | null;
  comment: string | null;
  /** When it stopped being pending. */
  decided_at: Instant | null;
  /** Set when an admin cancelled it: approved leave, or a leaver's request. */
  withdrawn_at: Instant | null;
  withdrawn_by_name: string | null;
  withdrawal_reason: string | null;
  /** What a stock request asks for, with the quantity now in hand. */
  product: Pick<Product, 'name' | 'unit' | 'qty'> | null;
};

/** What a decision on leave needs in view. */
export interface LeaveOutlook {
  balances: Balance[];
  /** The requester's published shifts, from today on, that would need cover. */
  rostered_days: Day[];
  /** Only for those who decide requests. */
  also_away?: TimeAway[];
}

export type RequestDetail = StaffRequest & { outlook: LeaveOutlook | null };

/** The pending requests that one person may decide. */
export interface PendingApprovals {
  count: number;
  oldest: StaffRequest[];
}
