import { found, rowsOf } from '@santun/server/platform/database/queries';
import type { CentreScope } from '@santun/server/platform/database/scope';
import { sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import type { Records } from './guide.ts';

/** Picks by name and date, since the sample's ids differ from run to run. */
export async function findRecords(
  scope: CentreScope,
  email: string,
): Promise<Records> {
  const records = await rowsOf<Record<keyof Records, string | null>>(
    scope,
    sql`
      with staff as (
        select users.id, email, role from users join memberships on user_id = users.id where active
      ), me as (
        select * from staff where email = ${email}
      ), chosen as (
        select id as resident_id from residents where status = 'active' and away_reason is null
        order by id in (select resident_id from care_plans where closed_at is null) desc, ward, room
        limit 1
      )
      select
        ${scope.centreId}::text as centre,
        (select id from staff where role = 'caregiver' order by email limit 1) as colleague,
        (select resident_id from chosen) as resident,
        (select id from vital_readings natural join chosen order by struck, taken_at desc limit 1) as reading,
        (select id from notes natural join chosen order by struck, sequence desc limit 1) as note,
        (select id from care_entries natural join chosen order by struck, occurred_at desc limit 1) as "careEntry",
        (select id from care_plans natural join chosen where closed_at is null order by sequence limit 1) as goal,
        (select medications.id from medications natural join chosen
          join medication_versions on medication_id = medications.id
          where stopped_at is null order by drug limit 1) as order,
        (select register_id from drug_entries order by sequence limit 1) as register,
        (select id from incidents order by occurred_at desc limit 1) as incident,
        (select id from incident_photos order by sequence limit 1) as photo,
        (select id from enquiries where next_follow_up is not null order by contact_name limit 1) as enquiry,
        (select id from products order by name limit 1) as product,
        (select id from channels where is_general) as channel,
        (select payslips.id from payslips join me on user_id = me.id
          where published_at is not null order by month desc limit 1) as payslip,
        (select requests.id from requests join me on requester = me.id or role in ('admin', 'management')
          where file_id is not null order by kind = 'claim' desc, created_at desc limit 1) as "ownClaim",
        (select id from requests where kind = 'leave' and status = 'pending'
          order by created_at limit 1) as "leaveRequest"
    `,
  );
  return mapValues(found(records), id => id ?? '');
}
