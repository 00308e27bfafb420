import type { Reading } from '../../../api/reading.ts';
import type { Care } from '../useDailyCare.ts';

export interface WardListProps {
  reading: Reading<unknown>;
  /** Everyone who is in the ward now, in walking order. */
  cared: Care[];
}
