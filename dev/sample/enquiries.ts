import {
  ENQUIRY_SOURCES,
  type Enquiry,
  type EnquiryStage,
  type LostReason,
  type NewEnquiry,
} from '@santun/domain/enquiries';
import type { Resident } from '@santun/domain/residents';
import { addDays, daysBetween, monthStart } from '@santun/domain/time';
import { EnquiriesService } from '@santun/server/enquiries/enquiries.service';
import type { MemberScope } from '@santun/server/platform/database/scope';
import { residents } from '@santun/server/residents/residents.tables';
import { eq } from 'drizzle-orm';
import type { SampleHome } from './home.ts';
import { inventLeads } from './leads.ts';

const HALF_YEAR_DAYS = 182;
const STEP_DAYS = 6;

const ADMISSION: EnquiryStage[] = ['follow_up', 'visit', 'admitted'];
const COURSES: EnquiryStage[][] = [
  ['follow_up', 'visit', 'lost'],
  ['visit', 'lost'],
  ['follow_up', 'follow_up', 'lost'],
  ['lost'],
];
const LOSSES: LostReason[] = [
  'cost',
  'cost',
  'went_elsewhere',
  'family_care',
  'no_reply',
];
const COMMENTS: Partial<Record<EnquiryStage, string[]>> = {
  follow_up: [
    'Sent the fee list and room photos.',
    'Still talking it over with the siblings.',
  ],
  visit: ['Coming to see the rooms, with two relatives.'],
  admitted: ['Deposit paid and agreement signed.'],
};

/** Takes one enquiry along its course, as far as it would have come by yesterday. */
async function addEnquiry(
  home: SampleHome,
  lead: NewEnquiry,
  firstDaysAgo: number,
  course: EnquiryStage[],
): Promise<Enquiry> {
  const { chance } = home;
  const service = home.app.get(EnquiriesService);
  const inOfficeHours = (daysAgo: number): Promise<MemberScope> =>
    home.as(
      home.first('admin'),
      home.at(daysAgo, `${chance.between(10, 16)}:${chance.between(10, 59)}`),
    );

  let daysAgo = firstDaysAgo;
  let enquiry = await service.create(await inOfficeHours(daysAgo), {
    ...lead,
    next_follow_up: addDays(home.today, 4 - daysAgo),
  });
  for (const stage of course) {
    daysAgo -= STEP_DAYS;
    if (daysAgo < 1) break;
    enquiry = await service.edit(await inOfficeHours(daysAgo), enquiry.id, {
      version: enquiry.version,
      stage,
      lost_reason: chance.pick(LOSSES),
      next_follow_up: addDays(home.today, 5 - daysAgo),
      comment: chance.pick(COMMENTS[stage] ?? ['']),
    });
  }
  return enquiry;
}

/** The enquiry that brought a resident. */
async function addOrigin(home: SampleHome, resident: Resident): Promise<void> {
  const [, contact_name, relationship, phone] =
    /^(.+) \((.+)\),? (.+)$/.exec(resident.emergency_contact) ?? [];
  const daysAgo =
    daysBetween(resident.admitted_on ?? home.today, home.today) +
    ADMISSION.length * STEP_DAYS;
  if (!contact_name || !phone) return;
  const lead: NewEnquiry = {
    contact_name,
    relationship,
    phone,
    source: home.chance.pick(ENQUIRY_SOURCES),
    prospect_name: resident.name,
    prospect_gender: resident.gender,
    prospect_care_status: resident.care_status,
  };
  const { id } = await addEnquiry(home, lead, daysAgo, ADMISSION);
  await home.scope.db
    .update(residents)
    .set({ enquiry_id: id })
    .where(eq(residents.id, resident.id));
}

/** A family that said yes this month. Creating the resident is left for the office to do. */
async function addNewAdmission(
  home: SampleHome,
  lead: NewEnquiry,
): Promise<void> {
  const daysAgo = Math.min(3, daysBetween(monthStart(home.today), home.today));
  const when = daysAgo > 0 ? home.at(daysAgo, '11:20') : home.scope.now;
  await home.app
    .get(EnquiriesService)
    .create(await home.as(home.first('admin'), when), {
      ...lead,
      stage: 'admitted',
      comment: 'Deposit paid. Starts next week.',
    });
}

/** Half a year of enquiries, which come more often as the home becomes known. */
export async function addEnquiries(home: SampleHome): Promise<void> {
  const { chance } = home;
  const [booked, ...leads] = inventLeads(chance);
  if (booked) await addNewAdmission(home, booked);
  let daysAgo = 1;
  for (const [index, lead] of leads.entries()) {
    if (daysAgo > HALF_YEAR_DAYS) break;
    await addEnquiry(
      home,
      lead,
      daysAgo,
      COURSES[index % COURSES.length] ?? [],
    );
    // The newest caller has asked once before.
    if (index === 0) await addEnquiry(home, lead, 120, ['follow_up', 'lost']);
    daysAgo += chance.between(1, 2 + 3 * Math.floor(daysAgo / 20));
  }
  for (const resident of home.residents) await addOrigin(home, resident);
}
