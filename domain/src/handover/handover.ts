import type { BedsideTimes } from '../core/index.ts';
import type { Resident } from '../residents/index.ts';
import type { ShiftPresets } from '../roster/index.ts';
import type { Instant } from '../time/index.ts';
import type { CareSummary } from './care-summary.ts';
import type { HandoverItem } from './items.ts';
import { isSameShift, type CareShift, type ShiftKey } from './shifts.ts';

export interface HandoverKey extends ShiftKey {
  /** `''` for homecare clients and anyone else in no ward. */
  ward: string;
}

/** A nurse's giving of a handover, or someone's reading of it. It is never changed. */
export interface Signature extends BedsideTimes {
  id: string;
  kind: 'remarks' | 'acknowledgement';
  body: string;
  /** The marks of the items, and the ids of the remarks, that were on its author's screen. */
  seen: string[];
  author: string;
  author_name: string;
}

/** Built afresh from the records each time that it is read. */
export interface Handover extends HandoverKey, CareShift {
  built_at: Instant;
  /** Oldest first, as are the signatures. */
  items: HandoverItem[];
  /** By resident. */
  care: Record<string, CareSummary>;
  signatures: Signature[];
  /** The carers who are rostered here for the next shift. */
  incoming: { id: string; full_name: string }[];
}

/** What a phone holds, to be read offline. */
export interface LatestHandovers {
  presets: ShiftPresets;
  handovers: Handover[];
  /** Those who are on shift now without being rostered for it. */
  stand_ins: string[];
}

export function isSameHandover(one: HandoverKey, other: HandoverKey): boolean {
  return one.ward === other.ward && isSameShift(one, other);
}

export function wardOf({
  status,
  ward,
}: Pick<Resident, 'status' | 'ward'>): string {
  return status === 'homecare' ? '' : ward;
}
