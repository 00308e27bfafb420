import type { HandoverItem } from '@santun/domain/handover';
import { dayOf, startOfDay } from '@santun/domain/time';
import {
  and,
  between,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  min,
  or,
} from 'drizzle-orm';
import { auditEvents } from '../../audit/audit.tables.ts';
import {
  residentAbsences as absences,
  residents,
} from '../../residents/residents.tables.ts';
import { carriedFrom, type Candidate, type Source } from './source.ts';

/** Whoever went, stayed away or came back. */
export const comingsAndGoings: Source = async ({ db }, shift, residentIds) => {
  const rows = await db
    .select()
    .from(absences)
    .where(
      and(
        inArray(absences.resident_id, residentIds),
        lt(absences.starts_at, shift.end),
        or(isNull(absences.ends_at), gte(absences.ends_at, shift.start)),
      ),
    );
  return rows.flatMap((absence): Candidate[] => {
    const { id, resident_id, kind, reason, note, starts_at, ends_at } = absence;
    const isStillAway = kind === 'away' && starts_at < shift.start;
    const going: HandoverItem = {
      type: 'presence',
      id,
      resident_id,
      reason,
      note,
      by: null,
      change: isStillAway ? 'still_away' : kind === 'away' ? 'away' : 'left',
      revision: reason ?? '',
      at: starts_at,
    };
    const coming: Candidate[] = ends_at
      ? [{ item: { ...going, id: `${id}/end`, change: 'back', at: ends_at } }]
      : [];
    const isAwayThroughout = isStillAway && (ends_at ?? shift.end) >= shift.end;
    return [
      { item: going, heard: isAwayThroughout ? [shift.start] : [] },
      ...coming,
    ];
  });
};

/** An admission has only a day, so its time is when it was entered, or else that day's start. */
export const admissions: Source = async (scope, shift, residentIds) => {
  const { db, timezone } = scope;
  const rows = await db
    .select({
      id: residents.id,
      day: residents.admitted_on,
      entered_at: min(auditEvents.at),
    })
    .from(residents)
    .leftJoin(auditEvents, eq(auditEvents.subject_id, residents.id))
    .where(
      and(
        inArray(residents.id, residentIds),
        between(
          residents.admitted_on,
          dayOf(carriedFrom(shift), timezone),
          dayOf(shift.end, timezone),
        ),
      ),
    )
    .groupBy(residents.id);
  return rows.map(({ id, day, entered_at }) => {
    const dayStart = startOfDay(day as string, timezone);
    return {
      item: {
        type: 'presence',
        id,
        resident_id: id,
        revision: 1,
        by: null,
        change: 'admitted',
        at: entered_at && entered_at > dayStart ? entered_at : dayStart,
      },
    };
  });
};
