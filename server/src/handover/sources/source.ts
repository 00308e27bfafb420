import type { HandoverItem } from '@santun/domain/handover';
import type { Span } from '@santun/domain/roster';
import { addHours, type Instant } from '@santun/domain/time';
import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { CentreScope } from '../../platform/database/scope.ts';

/** An older dose or daily care entry is history by the time that it arrives. */
const CARRIED_HOURS = 72;

/** Something that may belong in a handover. */
export interface Candidate {
  item: HandoverItem;
  /** When word of it, or of a change to it, reached the server. */
  heard?: Instant[];
}

/** Finds one kind of candidate for these residents. It may find more than belong to the shift. */
export type Source = (
  scope: CentreScope,
  shift: Span,
  residentIds: string[],
) => Promise<Iterable<Candidate>>;

export function within(
  { start, end }: Span,
  column: PgColumn,
): SQL | undefined {
  return and(gte(column, start), lt(column, end));
}

export function carriedFrom({ start }: Span): Instant {
  return addHours(start, -CARRIED_HOURS);
}
