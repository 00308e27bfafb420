import {
  obstacleTo,
  staffNamedIn,
  type Payslip,
} from '@santun/domain/payslips';
import type { StaffMember } from '@santun/domain/staff';
import { keyBy, partition, sortBy } from 'es-toolkit';

/** In the order shown: what needs attention comes first. */
const STANDINGS = [
  'unmatched',
  'ambiguous',
  'former',
  'doubled',
  'replacing',
  'ready',
  'missing',
  'published',
] as const;
export type Standing = (typeof STANDINGS)[number];

/** A file, or a person who has none. */
export interface MonthRow {
  id: string;
  standing: Standing;
  payslip?: Payslip;
  person?: StaffMember;
}

export function monthRows(
  payslips: Payslip[],
  staff: StaffMember[],
): MonthRow[] {
  const people = keyBy(staff, ({ user_id }) => user_id);
  const [drafts, published] = partition(
    payslips,
    ({ published_at }) => !published_at,
  );
  const ownersOf = (some: Payslip[]): Set<string | null> =>
    new Set(some.map(({ user_id }) => user_id));
  const [haveFile, havePublished] = [ownersOf(payslips), ownersOf(published)];

  function standingOf(payslip: Payslip): Standing {
    if (payslip.published_at) return 'published';
    const obstacle = obstacleTo(payslip, drafts);
    if (obstacle === 'unassigned') {
      const [named, another] = staffNamedIn(
        payslip.file_name,
        payslip.month,
        staff,
      );
      if (another) return 'ambiguous';
      return named && !named.active ? 'former' : 'unmatched';
    }
    return (
      obstacle ?? (havePublished.has(payslip.user_id) ? 'replacing' : 'ready')
    );
  }

  const rows: MonthRow[] = [
    ...payslips.map(payslip => ({
      id: payslip.id,
      standing: standingOf(payslip),
      payslip,
      person: people[payslip.user_id ?? ''],
    })),
    ...staff
      .filter(({ active, user_id }) => active && !haveFile.has(user_id))
      .map(person => ({
        id: person.user_id,
        standing: 'missing' as const,
        person,
      })),
  ];
  return sortBy(rows, [
    ({ standing }) => STANDINGS.indexOf(standing),
    ({ person }) => person?.full_name,
  ]);
}
