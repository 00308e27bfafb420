import type {
  EnquirySource,
  EnquiryStage,
  LostReason,
  NewEnquiry,
} from '@santun/domain/enquiries';
import { CARE_STATUSES, GENDERS, type Gender } from '@santun/domain/residents';
import { addDays } from '@santun/domain/time';
import { EnquiriesService } from '@santun/server/enquiries/enquiries.service';
import type { MemberScope } from '@santun/server/platform/database/scope';
import type { Chance } from './chance.ts';
import type { SampleHome } from './home.ts';

const HALF_YEAR_DAYS = 182;

interface Community {
  children: Record<Gender, string[]>;
  parents: Record<Gender, string[]>;
  /** Each stands in for the `*` of a name. */
  families: string[];
}

const COMMUNITIES: Community[] = [
  {
    children: {
      female: ['Aida binti *', 'Suraya binti *', 'Noraini binti *'],
      male: ['Khairul bin *', 'Azman bin *', 'Rizal bin *'],
    },
    parents: {
      female: ['Rokiah binti Daud', 'Maimunah binti Ali', 'Esah binti Long'],
      male: ['* bin Taib', '* bin Mahmud', '* bin Sidek'],
    },
    families: ['Othman', 'Kassim', 'Jaafar', 'Zakaria', 'Harun', 'Baharom'],
  },
  {
    children: {
      female: ['* Li Wen', '* Pei Shan', '* Hui Min'],
      male: ['* Kok Wai', '* Chee Keong', '* Jun Hao'],
    },
    parents: {
      female: ['Yap Siew Eng', 'Koh Ah Lan', 'Loh Kim Hua'],
      male: ['* Teck Seng', '* Ah Chye', '* Boon Huat'],
    },
    families: ['Chong', 'Teoh', 'Liew', 'Foo', 'Khoo', 'Gan'],
  },
  {
    children: {
      female: ['Anitha a/p *', 'Shanti a/p *', 'Priya a/p *'],
      male: ['Vijay a/l *', 'Ganesh a/l *', 'Mohan a/l *'],
    },
    parents: {
      female: ['Kamala a/p Velu', 'Saroja a/p Muthu', 'Rukmani a/p Arasu'],
      male: ['* a/l Perumal', '* a/l Karuppiah', '* a/l Sinniah'],
    },
    families: ['Rajan', 'Selvam', 'Nadarajah', 'Balan'],
  },
];

// A value that is listed twice comes up twice as often.
const SOURCES: EnquirySource[] = [
  'whatsapp',
  'whatsapp',
  'phone',
  'referral',
  'social_media',
];
const LOSSES: LostReason[] = [
  'cost',
  'cost',
  'went_elsewhere',
  'family_care',
  'no_reply',
];
const COURSES: EnquiryStage[][] = [
  ['follow_up', 'visit', 'admitted'],
  ['follow_up', 'visit', 'admitted'],
  ['follow_up', 'visit', 'lost'],
  ['follow_up', 'follow_up', 'lost'],
  ['follow_up', 'follow_up', 'lost'],
  ['lost'],
];

const NEEDS = [
  'Leaving hospital next week after a hip operation. Needs help with transfers.',
  'Early dementia and has started to wander. The family works full time.',
  'Asked for the monthly fee for a twin room, and what it includes.',
  'Bedbound since a stroke, with a feeding tube.',
  'Needs a month of respite while the helper is back in Indonesia.',
];
const COMMENTS: Partial<Record<EnquiryStage, string[]>> = {
  follow_up: [
    'Sent the fee list and room photos.',
    'Still talking it over with the siblings.',
  ],
  visit: ['Coming to see the rooms, with two relatives.'],
  admitted: ['Deposit paid and agreement signed.'],
};

function inventLead(chance: Chance): NewEnquiry {
  const { children, parents, families } = chance.pick(COMMUNITIES);
  const family = chance.pick(families);
  const [child, parent] = [chance.pick(GENDERS), chance.pick(GENDERS)];
  return {
    contact_name: chance.pick(children[child]).replace('*', family),
    relationship: child === 'male' ? 'Son' : 'Daughter',
    phone: `012-555 0${chance.between(100, 999)}`,
    source: chance.pick(SOURCES),
    prospect_name: chance.pick(parents[parent]).replace('*', family),
    prospect_age: chance.between(68, 93),
    prospect_gender: parent,
    prospect_status: chance.happens(0.2) ? 'homecare' : 'active',
    prospect_care_status: chance.pick(CARE_STATUSES),
    notes: chance.pick(NEEDS),
  };
}

/** Takes one enquiry along its course, as far as it would have come by yesterday. */
async function addEnquiry(
  home: SampleHome,
  firstDaysAgo: number,
): Promise<void> {
  const { chance } = home;
  const service = home.app.get(EnquiriesService);
  const inOfficeHours = (daysAgo: number): Promise<MemberScope> =>
    home.as(
      home.first('admin'),
      home.at(daysAgo, `${chance.between(10, 16)}:${chance.between(10, 59)}`),
    );

  let daysAgo = firstDaysAgo;
  let enquiry = await service.create(await inOfficeHours(daysAgo), {
    ...inventLead(chance),
    next_follow_up: addDays(home.today, 2 - daysAgo),
  });
  for (const stage of chance.pick(COURSES)) {
    daysAgo -= chance.between(4, 8);
    if (daysAgo < 1) return;
    enquiry = await service.edit(await inOfficeHours(daysAgo), enquiry.id, {
      version: enquiry.version,
      stage,
      lost_reason: chance.pick(LOSSES),
      next_follow_up: addDays(home.today, 4 - daysAgo),
      comment: chance.pick(COMMENTS[stage] ?? ['']),
    });
  }
}

/** Half a year of enquiries, which come more often as the home becomes known. */
export async function addEnquiries(home: SampleHome): Promise<void> {
  let daysAgo = HALF_YEAR_DAYS;
  while (daysAgo > 0) {
    await addEnquiry(home, daysAgo);
    daysAgo -= home.chance.between(1, 2 + Math.floor(daysAgo / 30));
  }
}
