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
  type Signature,
} from '@santun/domain/handover';
import { naturalKey } from '@santun/domain/residents';
import type { Instant } from '@santun/domain/time';
import { getTableColumns, gte, ne, or } from 'drizzle-orm';
import { groupBy, mapValues, pick, sortBy, uniq } from 'es-toolkit';
import {
  careOf,
  readCareEntries,
  thoseCounted,
} from '../daily-care/read-entries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residents } from '../residents/residents.tables.ts';
import { movesSince } from './moves.ts';
import { signaturesOn, type Rostered } from './people.ts';
import { dosesAndOrders, stoppedOrders } from './sources/medication.ts';
import { admissions, comingsAndGoings } from './sources/presence.ts';
import {
  flaggedVitals,
  isWrittenAbout,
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

/** Whoever read that a dose was missed must also read that it was given after all. */
function worthTelling(
  signatures: readonly Signature[],
): (item: HandoverItem) => boolean {
  const read = new Set(signatures.flatMap(({ seen }) => seen.map(idInMark)));
  return item => gravityOf(item) > 0 || read.has(item.id);
}

/** What happened during a shift, and what became known only then. */
async function happenings(
  scope: CentreScope,
  shift: CareShift,
  residentIds: string[],
  isWorthTelling: (item: HandoverItem) => boolean,
): Promise<HandoverItem[]> {
  const found = await Promise.all(
    SOURCES.map(async source => {
      const items: HandoverItem[] = [];
      for (const { item, heard = [] } of await source(
        scope,
        shift,
        residentIds,
      ))
        if (
          isWorthTelling(item) &&
          [item.at, ...heard].some(at => isDuring(shift, at))
        )
          items.push(item);
      return items;
    }),
  );
  return found.flat();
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
        isWrittenAbout(scope, shift),
      ),
    );
  const [moves, allSigned] = await Promise.all([
    movesSince(scope, shift.start, everyone),
    signaturesOn(scope, shift),
  ]);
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
  const [recorded, care] = await Promise.all([
    happenings(scope, shift, ids, worthTelling(allSigned)),
    careDuring(scope, shift, ids),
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
    const isWorthTelling = worthTelling(signed);
    return {
      ...shift,
      ward,
      built_at: scope.now,
      items: items.filter(
        item =>
          (!item.resident_id || here.has(item.resident_id)) &&
          isWorthTelling(item),
      ),
      care: pick(care, [...here]),
      signatures: signed,
      incoming: incoming.filter(carer => !carer.ward || carer.ward === ward),
    };
  });
}
