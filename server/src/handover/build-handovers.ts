import { rolesWith } from '@santun/domain/access';
import {
  gravityOf,
  idInMark,
  isDuring,
  summariseCare,
  wardOf,
  type CareShift,
  type CareSummary,
  type Handover,
  type HandoverItem,
  type ShiftKey,
  type Signature,
} from '@santun/domain/handover';
import { naturalKey } from '@santun/domain/residents';
import type { Instant } from '@santun/domain/time';
import { and, eq, getTableColumns, gte, inArray, ne, or } from 'drizzle-orm';
import { groupBy, mapValues, pick, sortBy, uniq } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { memberships } from '../centres/centres.tables.ts';
import {
  careOf,
  readCareEntries,
  thoseCounted,
} from '../daily-care/read-entries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residents } from '../residents/residents.tables.ts';
import { shifts } from '../roster/roster.tables.ts';
import { isToBeWorked } from '../roster/shift-queries.ts';
import { handoverSignatures as signatures } from './handover.tables.ts';
import { movesSince } from './moves.ts';
import { dosesAndOrders, stoppedOrders } from './sources/medication.ts';
import { admissions, comingsAndGoings } from './sources/presence.ts';
import {
  flaggedVitals,
  markedNotes,
  reportedIncidents,
  worryingCare,
} from './sources/records.ts';
import { carriedFrom } from './sources/source.ts';

const SOURCES = [
  admissions,
  reportedIncidents,
  flaggedVitals,
  comingsAndGoings,
  dosesAndOrders,
  stoppedOrders,
  worryingCare,
  markedNotes,
];

/** A carer on a shift. With no ward, they cover every ward. */
export interface Rostered {
  id: string;
  full_name: string;
  ward: string;
}

export function carersOn(
  { db }: CentreScope,
  { day, shift }: ShiftKey,
): Promise<Rostered[]> {
  const full_name = nameOf<string>(shifts.user_id);
  return db
    .select({ id: shifts.user_id, full_name, ward: shifts.ward })
    .from(shifts)
    .innerJoin(memberships, eq(memberships.user_id, shifts.user_id))
    .where(
      and(
        eq(shifts.day, day),
        eq(shifts.kind, shift),
        isToBeWorked(day),
        memberships.active,
        inArray(memberships.role, rolesWith('care.record')),
      ),
    )
    .orderBy(full_name);
}

export function signaturesOn(
  { db }: CentreScope,
  { day, shift }: ShiftKey,
): Promise<(Signature & { ward: string })[]> {
  return db
    .select({
      ...getTableColumns(signatures),
      author_name: nameOf<string>(signatures.author),
    })
    .from(signatures)
    .where(and(eq(signatures.day, day), eq(signatures.shift, shift)))
    .orderBy(signatures.acted_at, signatures.sequence);
}

/** What happened during a shift, and what became known only then. */
async function happenings(
  scope: CentreScope,
  shift: CareShift,
  residentIds: string[],
): Promise<HandoverItem[]> {
  const found = await Promise.all(
    SOURCES.map(source => source(scope, shift, residentIds)),
  );
  return found
    .flat()
    .filter(({ item, heard = [] }) =>
      [item.at, ...heard].some(at => isDuring(shift, at)),
    )
    .map(({ item }) => item);
}

async function careDuring(
  scope: CentreScope,
  { start, end }: CareShift,
  residentIds: string[],
): Promise<Record<string, CareSummary>> {
  const entries = await readCareEntries(
    scope,
    careOf(residentIds, { from: start, until: end }),
  );
  return mapValues(
    groupBy(await thoseCounted(scope, entries), row => row.resident_id),
    summariseCare,
  );
}

/** Who takes a shift over, and until when. */
export interface Relief {
  incoming: Rostered[];
  until: Instant;
}

/** One ward's handover or, with no ward named, that of each ward with residents. */
export async function buildHandovers(
  scope: CentreScope,
  shift: CareShift,
  { incoming, until }: Relief,
  only?: string,
): Promise<Handover[]> {
  const everyone = await scope.db
    .select(pick(getTableColumns(residents), ['id', 'status', 'ward', 'room']))
    .from(residents)
    .where(
      or(
        ne(residents.status, 'inactive'),
        gte(residents.left_at, carriedFrom(shift)),
      ),
    );
  const moves = await movesSince(scope, shift.start, everyone);
  const movesOf = groupBy(moves, ({ resident_id }) => resident_id);
  // Whoever takes a resident over during the next shift must hear of this one too.
  const placed = everyone.map(({ id, ...place }) => {
    const all = movesOf[id] ?? [];
    const moved = all.filter(({ at }) => at < until);
    const wards = [all[0]?.from ?? wardOf(place), ...moved.map(({ to }) => to)];
    return {
      id,
      moved,
      wards,
      room: naturalKey(`${place.ward || '~'} ${place.room}`),
    };
  });
  const people = sortBy(
    placed.filter(({ wards }) => only === undefined || wards.includes(only)),
    ['room'],
  );
  const ids = people.map(({ id }) => id);
  const [recorded, care, allSigned] = await Promise.all([
    happenings(scope, shift, ids),
    careDuring(scope, shift, ids),
    signaturesOn(scope, shift),
  ]);
  const arrivals = people
    .flatMap(({ moved }) => moved)
    .map((move): HandoverItem => ({ ...move, type: 'move', revision: 1 }));
  const items = sortBy([...recorded, ...arrivals], ['at']);

  const wards = only === undefined ? people.flatMap(one => one.wards) : [only];
  return uniq(wards).map(ward => {
    const here = new Set(
      people.flatMap(one => (one.wards.includes(ward) ? one.id : [])),
    );
    const signed = allSigned.filter(signature => signature.ward === ward);
    // Whoever read that a dose was missed must also read that it was given after all.
    const read = new Set(signed.flatMap(({ seen }) => seen.map(idInMark)));
    return {
      ...shift,
      ward,
      built_at: scope.now,
      items: items.filter(
        item =>
          (!item.resident_id || here.has(item.resident_id)) &&
          (gravityOf(item) > 0 || read.has(item.id)),
      ),
      care: pick(care, [...here]),
      signatures: signed,
      incoming: incoming.filter(carer => !carer.ward || carer.ward === ward),
    };
  });
}
