import type { EnquirySource, NewEnquiry } from '@santun/domain/enquiries';
import { CARE_STATUSES, GENDERS, type Gender } from '@santun/domain/residents';
import { uniqBy, without } from 'es-toolkit';
import type { Chance } from './chance.ts';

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
      female: ['Rokiah binti *', 'Maimunah binti *', 'Esah binti *'],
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
      female: ['* Siew Eng', '* Ah Lan', '* Kim Hua'],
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
      female: ['Kamala a/p *', 'Saroja a/p *', 'Rukmani a/p *'],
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

const NEEDS = [
  'Leaving hospital next week after a hip operation. Needs help with transfers.',
  'Early dementia and has started to wander. The family works full time.',
  'Asked for the monthly fee for a twin room, and what it includes.',
  'Bedbound since a stroke, with a feeding tube.',
  'Needs a month of respite while the helper is back in Indonesia.',
];

function inventLead(chance: Chance): NewEnquiry {
  const { children, parents, families } = chance.pick(COMMUNITIES);
  const family = chance.pick(families);
  const [child, parent] = [chance.pick(GENDERS), chance.pick(GENDERS)];
  return {
    contact_name: chance.pick(children[child]).replace('*', family),
    relationship: child === 'male' ? 'Son' : 'Daughter',
    phone: `012-555 0${chance.between(100, 999)}`,
    source: chance.pick(SOURCES),
    prospect_name: chance
      .pick(parents[parent])
      .replace(
        '*',
        parent === 'male' ? family : chance.pick(without(families, family)),
      ),
    prospect_age: chance.between(68, 93),
    prospect_gender: parent,
    prospect_status: chance.happens(0.2) ? 'homecare' : 'active',
    prospect_care_status: chance.pick(CARE_STATUSES),
    notes: chance.pick(NEEDS),
  };
}

/** Callers, no two with one name. */
export function inventLeads(chance: Chance): NewEnquiry[] {
  const leads = Array.from({ length: 200 }, () => inventLead(chance));
  return uniqBy(leads, lead => lead.contact_name);
}
