import type { Role } from '../access/index.ts';
import type { StateCode } from '../centres/index.ts';
import type { Language } from '../text/index.ts';

export interface SignIn {
  user_id: string;
  access_token: string;
  refresh_token: string;
  /** Outlives sign-out, and can only deliver writes queued before it. */
  delivery_token: string;
  /** The password was a temporary one, good only for choosing another. */
  must_change_password: boolean;
}

export interface Membership {
  centre_id: string;
  centre_name: string;
  state: StateCode;
  timezone: string;
  role: Role;
}

export interface Me {
  id: string;
  full_name: string;
  email: string;
  /** Of mail and push. */
  language: Language;
  memberships: Membership[];
}

/** What a right reset code is exchanged for. */
export interface ResetGrant {
  reset_token: string;
}
