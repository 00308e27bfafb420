import type { CareContent } from '../daily-care/index.ts';
import type { IncidentContent } from '../incidents/index.ts';
import type {
  Concern,
  Effect,
  MarEntry,
  Prescription,
} from '../medication/index.ts';
import type { NoteContent } from '../notes/index.ts';
import type { ResidentAbsence } from '../residents/index.ts';
import type { Instant } from '../time/index.ts';
import type { Scorable } from '../vitals/index.ts';

export interface HandedDose extends Pick<
  MarEntry,
  'drug' | 'dose' | 'status' | 'as_needed' | 'reason' | 'absence'
> {
  effect?: Effect;
  concerns: Concern[];
}

export type Happening =
  | { type: 'incident'; incident: IncidentContent; follow_ups: string[] }
  | { type: 'vitals'; reading: Scorable }
  | { type: 'dose'; dose: HandedDose }
  | {
      type: 'order';
      change: 'started' | 'changed' | 'stopped';
      order: Prescription;
      before?: Prescription;
      reason?: string | null;
    }
  | { type: 'note'; note: NoteContent }
  | {
      type: 'care';
      care: CareContent;
      /** A later record of the same meal counts instead. */
      is_replaced: boolean;
    }
  | { type: 'move'; from: string; to: string }
  | {
      type: 'presence';
      change: 'admitted' | 'away' | 'still_away' | 'back' | 'left';
      reason?: ResidentAbsence['reason'];
      note?: string;
    };

/** One thing that the next shift must hear of. */
export type HandoverItem = Happening & {
  id: string;
  /** Changes whenever what the item says does. */
  revision: string | number;
  resident_id: string | null;
  at: Instant;
  by: string | null;
  struck?: boolean;
};

/** Names an item as it reads now. A person's signature keeps the marks that they saw. */
export function markOf({ id, revision }: HandoverItem): string {
  return `${id} ${revision}`;
}

export function idInMark(mark: string): string {
  return mark.replace(/ .*/, '');
}
