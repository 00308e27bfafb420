import { dotted, type Words } from '../text/index.ts';
import type { Resident } from './resident.ts';

/** Where to find someone: their room, or a homecare client's address. */
export function whereabouts(
  { status, ward, room, address }: Resident,
  { say }: Words,
): string {
  if (status === 'homecare')
    return address || say('residents.statuses.homecare');
  return dotted(ward, room && say('residents.roomNamed', { room }));
}
