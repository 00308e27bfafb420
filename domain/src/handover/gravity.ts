import { groupBy, orderBy, sum, union } from 'es-toolkit';
import { needsNurse, scoreNews2 } from '../vitals/index.ts';
import { isWorryingCare, type CareSummary } from './care-summary.ts';
import type { Handover } from './handover.ts';
import type { HandedDose, HandoverItem } from './items.ts';

/** The least gravity of each band. Within a band, more is worse. */
export const GRAVE = 100;
export const WORRYING = 10;
const NOTABLE = 1;

const HARM_POINTS = { none: 0, minor: 3, unsure: 5, serious: 20 };

const PRESENCE = {
  away: WORRYING + 5,
  back: WORRYING + 2,
  left: WORRYING,
  admitted: WORRYING,
  still_away: NOTABLE,
};

function gravityOfDose(dose: HandedDose): number {
  if (dose.concerns.length > 0) return GRAVE + 4;
  if (dose.status === 'missed') return GRAVE;
  if (dose.status === 'refused') return WORRYING + 3;
  if (dose.status === 'held') return dose.absence ? NOTABLE : WORRYING + 1;
  if (dose.status !== 'given' || !dose.as_needed) return 0;
  return dose.effect === 'did_not_help' ? WORRYING + 1 : NOTABLE + 2;
}

/** How much something should worry the next shift. Nothing at 0 needs handing over. */
export function gravityOf(item: HandoverItem): number {
  if (item.struck) return 0;
  switch (item.type) {
    case 'incident': {
      const { harm, circumstances } = item.incident;
      const headPoints = circumstances.includes('hit_head') ? 5 : 0;
      return GRAVE + 1 + HARM_POINTS[harm] + headPoints;
    }
    case 'vitals':
      return needsNurse(item.reading)
        ? GRAVE + 1 + scoreNews2(item.reading).total
        : 0;
    case 'dose':
      return gravityOfDose(item.dose);
    case 'order':
      return NOTABLE + 4;
    case 'note':
      return item.note.for_handover ? NOTABLE + 5 : 0;
    case 'care':
      return isWorryingCare(item.care) && !item.is_replaced ? WORRYING : 0;
    case 'move':
      return WORRYING;
    case 'presence':
      return PRESENCE[item.change];
  }
}

/** What a handover says of one resident or, with the id `''`, of the centre. */
export interface HandoverPart {
  id: string;
  /** In the order in which they happened. */
  items: HandoverItem[];
  care?: CareSummary;
}

/** The most worrying first: by the worst item, and then by them all. */
export function partsOf({ items, care }: Handover): HandoverPart[] {
  const itemsOf = groupBy(items, ({ resident_id }) => resident_id ?? '');
  const parts = union(Object.keys(itemsOf), Object.keys(care)).map(id => ({
    id,
    items: itemsOf[id] ?? [],
    care: care[id],
  }));
  return orderBy(
    parts,
    [
      part => Math.max(0, ...part.items.map(gravityOf)),
      part => sum(part.items.map(gravityOf)),
      part => part.items.length,
    ],
    ['desc'],
  );
}
