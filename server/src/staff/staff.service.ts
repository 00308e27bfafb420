import { Injectable } from '@nestjs/common';
import type { StaffMember } from '@santun/domain/staff';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables.ts';
import { memberships } from '../centres/centres.tables.ts';
import type { CentreScope } from '../platform/database/scope.ts';

@Injectable()
export class StaffService {
  /** Everyone who works or has worked at the centre, by name. */
  list({ db }: CentreScope): Promise<StaffMember[]> {
    const { user_id, role, staff_no, joined_on, active, version } = memberships;
    return db
      .select({
        user_id,
        full_name: users.full_name,
        role,
        staff_no,
        joined_on,
        active,
        version,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, user_id))
      .orderBy(users.full_name, user_id);
  }
}
