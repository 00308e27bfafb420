import { staffNamedIn, type Payslip } from '@santun/domain/payslips';
import { message } from '@santun/domain/text';
import { eq } from 'drizzle-orm';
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
  const staff = await db
    .select()
    .from(memberships)
    .where(eq(memberships.active, true));
  if (user_id) {
    if (staff.some(person => person.user_id === user_id)) return user_id;
    throw invalid({ user_id: message('payslips.notStaff') });
  }
  const [named, another] = staffNamedIn(file_name, month, staff);
  return named && !another ? named.user_id : null;
}
