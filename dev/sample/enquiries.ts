import type {
  Enquiry,
  EnquiryStage,
  LostReason,
  NewEnquiry,
} from '@santun/domain/enquiries';
import type { Resident } from '@santun/domain/residents';
import { addDays, daysBetween } from '@santun/domain/time';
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
  ADMISSION,
  ['follow_up', 'visit', 'lost'],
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

/** The enquiry that brought a resident who came in the last half year. */
async function addOrigin(home: SampleHome, resident: Resident): Promise<void> {
  const [, contact_name, relationship, phone] =
    /^(.+) \((.+)\),? (.+)$/.exec(resident.emergency_contact) ?? [];
  const daysAgo =
    daysBetween(resident.admitted_on ?? home.today, home.today) +
    ADMISSION.length * STEP_DAYS;
  if (!contact_name || !phone || daysAgo > HALF_YEAR_DAYS) return;
  const lead: NewEnquiry = {
    contact_name,
    relationship,
    phone,
    source: 'referral',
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

/** Half a year of enquiries, which come more often as the home becomes known. */
export async function addEnquiries(home: SampleHome): Promise<void> {
  const { chance } = home;
  let daysAgo = 1;
  for (const [index, lead] of inventLeads(chance).entries()) {
    if (daysAgo > HALF_YEAR_DAYS) break;
    await addEnquiry(
      home,
      lead,
      daysAgo,
      COURSES[index % COURSES.length] ?? [],
    );
    // The newest caller has asked once before.
    if (index === 0) await addEnquiry(home, lead, 120, ['follow_up', 'lost']);
    daysAgo += chance.between(1, 2 + Math.floor(daysAgo / 30));
  }
  for (const resident of home.residents) await addOrigin(home, resident);
}
