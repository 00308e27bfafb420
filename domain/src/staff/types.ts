import type { Role } from '../access/index.ts';
import type { Day } from '../time/index.ts';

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
}
