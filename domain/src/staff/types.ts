import type { Role } from '../access/index.ts';
import type { Day, Instant } from '../time/index.ts';

export interface StaffMember {
  user_id: string;
  full_name: string;
  role: Role;
  /** `''` until the office gives one. */
  staff_no: string;
  joined_on: Day;
  active: boolean;
  version: number;
  /** Only for those who manage staff. */
  email?: string;
  /** Only for those who manage staff. Null once the person has chosen a password. */
  temporary_until?: Instant | null;
}

export interface StaffAdded {
  /** Null for an invitation, which is nobody's until it is accepted. */
  user_id: string | null;
  /** How the person gets in. */
  joins_by: 'invitation' | 'temporary_password' | 'existing_password';
}

/** Someone at another centre that the caller manages. */
export interface Colleague {
  user_id: string;
  full_name: string;
  email: string;
  centre_name: string;
}

export interface Invitation {
  id: string;
  full_name: string;
  email: string;
  role: Role;
  staff_no: string;
  sent_at: Instant;
  expires_at: Instant;
}

/** What an invitation's code shows to the person who was sent it. */
export interface InvitationPreview {
  centre_name: string;
  email: string;
  role: Role;
  has_password: boolean;
}

export interface Joined {
  centre_id: string;
}
