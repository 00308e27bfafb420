import type { Instant } from '../time/index.ts';
import {
  POSITIONS,
  STOOL_TYPES,
  WASHES,
  type CareDetail,
  type CareEntry,
} from './entry.ts';
import type { Weighing } from './weight.ts';

/** What a nurse has asked for one resident. */
export interface CareTargets {
  /** 0 until any are set. */
  version: number;
  turn_every_hours: number | null;
  /** When turning was asked for. */
  turning_since: Instant | null;
  fluid_target_ml: number | null;
  fluid_limit_ml: number | null;
}

export const NO_TARGETS: CareTargets = {
  version: 0,
  turn_every_hours: null,
  turning_since: null,
  fluid_target_ml: null,
  fluid_limit_ml: null,
};

/** The last entry with one of these details matters however old it is. */
export const LANDMARKS = {
  turn: POSITIONS,
  bowels: STOOL_TYPES,
  bath: WASHES,
} as Record<'turn' | 'bowels' | 'bath', readonly CareDetail[]>;

/** What a phone holds of one resident's daily care. */
export interface CareChart {
  resident_id: string;
  targets: CareTargets;
  /** Newest first: all since `heldSince`, and the landmarks. */
  entries: CareEntry[];
  /** Oldest first. */
  weighings: Weighing[];
}
