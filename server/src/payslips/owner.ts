import { staffNamedIn, type Payslip } from '@santun/domain/payslips';
import { message } from '@santun/domain/text';
import { nameOf } from '../accounts/names.ts';
import { memberships } from '../centres/centres.tables.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { invalid } from '../platform/http/problem.ts';

/** Who was chosen or, failing that, the one person whom the file's name points to. */
export async function ownerOf(
  { db }: MemberScope,
  {
    user_id,
    file_name,
    month,
  }: Pick<Payslip, 'user_id' | 'file_name' | 'month'>,
): Promise<string | null> {
  // With former staff, so that a leaver's last payslip is not taken for someone else's.
  const staff = await db
    .select({
      user_id: memberships.user_id,
      staff_no: memberships.staff_no,
      active: memberships.active,
      full_name: nameOf<string>(memberships.user_id),
    })
    .from(memberships);
  const [owner, another] = user_id
    ? staff.filter(person => person.user_id === user_id)
    : staffNamedIn(file_name, month, staff);
  if (owner?.active && !another) return owner.user_id;
  if (user_id) throw invalid({ user_id: message('payslips.notStaff') });
  return null;
}
