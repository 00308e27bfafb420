import { addDays } from '@santun/domain/time';
import { users } from '@santun/server/accounts/accounts.tables';
import { PasswordsService } from '@santun/server/accounts/passwords.service';
import { hashPassword } from '@santun/server/accounts/secrets';
import { memberships } from '@santun/server/centres/centres.tables';
import { found } from '@santun/server/platform/database/queries';
import { Outbox } from '@santun/server/platform/outbox/outbox';
import { EnrolmentService } from '@santun/server/staff/enrolment.service';
import type { SampleHome } from './home.ts';
import { emailOf, SAMPLE_PASSWORD } from './staff.ts';

type Person = [login: string, fullName: string];

async function addFormerCarer(
  { app, scope, today }: SampleHome,
  [login, full_name]: Person,
): Promise<void> {
  const { id } = found(
    await scope.db
      .insert(users)
      .values({ full_name, email: emailOf(login) })
      .returning(),
  );
  await app
    .get(PasswordsService)
    .replace(scope, id, await hashPassword(SAMPLE_PASSWORD));
  await scope.db.insert(memberships).values({
    centre_id: scope.centreId,
    user_id: id,
    role: 'caregiver',
    joined_on: addDays(today, -900),
    active: false,
  });
}

/** To try accepting it, tap "Send again" and take the code that the mail catcher prints. */
async function inviteNurse(
  home: SampleHome,
  [login, full_name]: Person,
): Promise<void> {
  const admin = await home.as(home.first('admin'), home.at(1, '15:20'));
  await home.app
    .get(EnrolmentService)
    .add(admin, { full_name, email: emailOf(login), role: 'nurse' });
}

export async function addAccounts(home: SampleHome): Promise<void> {
  if (home.centre.state === 'KDH')
    return addFormerCarer(home, ['salmah', 'Salmah binti Daud']);
  await addFormerCarer(home, ['peter', 'Peter Chin Kok Wai']);
  if (home.app.get(Outbox).sendsMail)
    await inviteNurse(home, ['aina', 'Aina Sofea binti Zulkifli']);
}
