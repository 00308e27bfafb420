import {
  placesOf,
  placeSpeller,
  type Resident,
} from '@santun/domain/residents';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { eq, ne } from 'drizzle-orm';
import { takeTurn } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { conflict, fieldConflict, invalid } from '../platform/http/problem.ts';
import { residents } from './residents.tables.ts';

type Place = Partial<Pick<Resident, 'ward' | 'floor'>>;
type Entry = Place & Partial<Pick<Resident, 'dob' | 'ic_no' | 'enquiry_id'>>;

async function refuseSecondAdmission(
  { db }: CentreScope,
  enquiryId: string,
): Promise<void> {
  const [admitted] = await db
    .select()
    .from(residents)
    .where(eq(residents.enquiry_id, enquiryId));
  if (admitted)
    throw conflict(
      'already_admitted',
      message('residents.alreadyAdmitted', { name: admitted.name }),
      {
        detail: { resident_id: admitted.id },
      },
    );
}

async function refuseTakenNumber(
  { db }: CentreScope,
  icNo: string,
): Promise<void> {
  const [holder] = await db
    .select()
    .from(residents)
    .where(eq(residents.ic_no, icNo));
  if (!holder) return;
  const reason = message('residents.duplicateIc', { name: holder.name });
  throw fieldConflict('duplicate_ic', 'ic_no', reason, {
    resident_id: holder.id,
  });
}

/** Whoever gives out a number or names a ward holds this. */
export const lockRegister = (scope: CentreScope): Promise<void> =>
  takeTurn(scope, `register ${scope.centreId}`);

/** Spells wards and floors as the centre's other residents have them. */
export async function placeFitter(
  { db }: CentreScope,
  ownId?: string,
): Promise<<Fields extends Place>(fields: Fields) => Fields> {
  const others = await db
    .selectDistinct({ ward: residents.ward, floor: residents.floor })
    .from(residents)
    .where(ownId ? ne(residents.id, ownId) : undefined);
  const spellWard = placeSpeller(placesOf(others, 'ward'));
  const spellFloor = placeSpeller(placesOf(others, 'floor'));
  return fields => ({
    ...fields,
    ...(fields.ward && { ward: spellWard(fields.ward) }),
    ...(fields.floor && { floor: spellFloor(fields.floor) }),
  });
}

export function checkBorn(
  { now, timezone }: CentreScope,
  { dob }: Entry,
): void {
  if (dob && dob > dayOf(now, timezone))
    throw invalid({ dob: message('core.inFuture') });
}

/** Checks new or changed fields against the centre's other residents, and returns them as they are to be stored. */
export async function fitToRegister<Fields extends Entry>(
  scope: CentreScope,
  id: string,
  fields: Fields,
): Promise<Fields> {
  const { ic_no, enquiry_id, ward, floor } = fields;
  checkBorn(scope, fields);
  if (!ic_no && !ward && !floor) return fields;
  await lockRegister(scope);
  if (enquiry_id) await refuseSecondAdmission(scope, enquiry_id);
  if (ic_no) await refuseTakenNumber(scope, ic_no);
  return (await placeFitter(scope, id))(fields);
}
