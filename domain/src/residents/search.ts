import { deburr, memoize, sortBy } from 'es-toolkit';
import { bareNumber } from './identity-number.ts';
import type { Resident } from './resident.ts';

export interface ResidentFilter {
  search?: string;
  ward?: string;
  floor?: string;
  /** A resident's status, or `away`. */
  status?: string;
}

const fold = (text: string): string =>
  bareNumber(deburr(text)).replace(/['’.]/g, '');

// Folding 1,500 names again for each key press would stall a cheap phone.
const searchTexts = new WeakMap<Resident, string>();

function searchTextOf(resident: Resident): string {
  const { name, room, ic_no } = resident;
  const text = searchTexts.get(resident) ?? fold(`${name}|${room}|${ic_no}`);
  searchTexts.set(resident, text);
  return text;
}

const hasStatus = (resident: Resident, status: string): boolean =>
  status === 'away'
    ? Boolean(resident.away_reason)
    : resident.status === status;

/** Every typed word must be some part of the name, the room or the IC. */
export function filterResidents(
  residents: readonly Resident[],
  { search = '', ward, floor, status }: ResidentFilter,
): Resident[] {
  const words = search.split(/\s+/).map(fold).filter(Boolean);
  return residents.filter(
    resident =>
      (!ward || resident.ward === ward) &&
      (!floor || resident.floor === floor) &&
      (!status || hasStatus(resident, status)) &&
      words.every(word => searchTextOf(resident).includes(word)),
  );
}

/** A sort key under which room 9 comes before room 10. */
export function naturalKey(label: string): string {
  return label.toLowerCase().replace(/\d+/g, digits => digits.padStart(8, '0'));
}

/** The wards or floors in use, in walking order. */
export function placesOf(
  residents: readonly Pick<Resident, 'ward' | 'floor'>[],
  kind: 'ward' | 'floor',
): string[] {
  const names = new Set(
    residents.map(resident => resident[kind]).filter(Boolean),
  );
  return [...names].sort((one, other) =>
    naturalKey(one) < naturalKey(other) ? -1 : 1,
  );
}

const placeKey = (name: string): string =>
  name.toLowerCase().replace(/\s/g, '');

/** Keeps "ward a" from becoming a second ward beside "Ward A". The first spelling that it meets stands. */
export function placeSpeller(
  inUse: readonly string[],
): (typed: string) => string {
  const spell = memoize((typed: string) => typed, { getCacheKey: placeKey });
  inUse.forEach(name => spell(name));
  return spell;
}

/** By ward and room, with homecare clients and then former residents last. */
export function byRoom(residents: Resident[]): Resident[] {
  const keyed = residents.map(resident => ({
    resident,
    key: naturalKey(
      [resident.status, resident.ward, resident.room, resident.name].join('\t'),
    ),
  }));
  return sortBy(keyed, ['key']).map(({ resident }) => resident);
}

/** The current residents, as a carer comes to them. */
export function inWalkingOrder(residents: Resident[]): Resident[] {
  return byRoom(residents.filter(({ status }) => status !== 'inactive'));
}
