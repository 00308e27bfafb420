import { deburr } from 'es-toolkit';
import { bareNumber } from './identity-number.ts';
import type { Resident } from './resident.ts';

export interface ResidentFilter {
  search?: string;
  ward?: string;
  floor?: string;
  status?: string;
}

const fold = (text: string): string =>
  bareNumber(deburr(text)).replace(/['’.]/g, '');

/** Every typed word must be some part of the name, the room or the IC. */
export function filterResidents(
  residents: readonly Resident[],
  { search = '', ward, floor, status }: ResidentFilter,
): Resident[] {
  const words = search.split(/\s+/).map(fold).filter(Boolean);
  const hasWords = ({ name, room, ic_no }: Resident): boolean => {
    const searchable = fold(`${name}|${room}|${ic_no}`);
    return words.every(word => searchable.includes(word));
  };
  return residents.filter(
    resident =>
      (!ward || resident.ward === ward) &&
      (!floor || resident.floor === floor) &&
      (!status || resident.status === status) &&
      (words.length === 0 || hasWords(resident)),
  );
}

/** A sort key under which room 9 comes before room 10. */
export function naturalKey(label: string): string {
  return label.toLowerCase().replace(/\d+/g, digits => digits.padStart(8, '0'));
}

/** The wards or floors in use, in walking order. */
export function placesOf(
  residents: readonly Resident[],
  kind: 'ward' | 'floor',
): string[] {
  const names = new Set(
    residents.map(resident => resident[kind]).filter(Boolean),
  );
  return [...names].sort((one, other) =>
    naturalKey(one) < naturalKey(other) ? -1 : 1,
  );
}
