import type { HandoverItem } from '@santun/domain/handover';
import type { Resident, ResidentAbsence } from '@santun/domain/residents';
import type { Span } from '@santun/domain/roster';
import { dayOf, startOfDay, type Instant } from '@santun/domain/time';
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
import { auditEvents, isOfProfile } from '../../audit/audit.tables.ts';
import { isAmong } from '../../platform/database/queries.ts';
import type { CentreScope } from '../../platform/database/scope.ts';
import {
  residentAbsences as absences,
  residents,
} from '../../residents/residents.tables.ts';
import { carriedFrom, within, type Candidate, type Source } from './source.ts';

type Absence = typeof absences.$inferSelect;
type Edge = 'starts_at' | 'ends_at';

/** The edge of an absence that an audited action entered, if any. */
function edgeEntered({
  action,
  detail,
}: typeof auditEvents.$inferSelect): [ResidentAbsence['kind'], Edge] | [] {
  if (action === 'resident.away') return ['away', 'starts_at'];
  if (action === 'resident.return') return ['away', 'ends_at'];
  const { after } = detail as { after?: Partial<Resident> };
  return after?.status === 'inactive' ? ['inactive', 'starts_at'] : [];
}

/** A going or coming can be entered with an earlier time. Only the audit trail knows when that was. */
async function enteredDuring(
  { db }: CentreScope,
  shift: Span,
  oldestFirst: Absence[],
): Promise<(absence: Absence, edge: Edge) => Instant[]> {
  const events = await db
    .select()
    .from(auditEvents)
    .where(
      and(
        isOfProfile(auditEvents),
        within(shift, auditEvents.at),
        inArray(
          auditEvents.subject_id,
          oldestFirst.map(({ resident_id }) => resident_id),
        ),
      ),
    );
  const entered = events.map(event => {
    const [kind, edge] = edgeEntered(event);
    const absence = oldestFirst.findLast(
      one =>
        one.resident_id === event.subject_id &&
        one.kind === kind &&
        one.starts_at <= event.at,
    );
    return { absence, edge, at: event.at };
  });
  return (absence, edge) =>
    entered.flatMap(one =>
      one.absence === absence && one.edge === edge ? one.at : [],
    );
}

/** Whoever went, stayed away or came back. */
export const comingsAndGoings: Source = async (scope, shift, residentIds) => {
  const rows = await scope.db
    .select()
    .from(absences)
    .where(
      and(
        isAmong(absences.resident_id, residentIds),
        lt(absences.starts_at, shift.end),
        or(isNull(absences.ends_at), gte(absences.ends_at, carriedFrom(shift))),
      ),
    )
    .orderBy(absences.starts_at);
  const whenEntered = await enteredDuring(scope, shift, rows);
  return rows.flatMap((absence): Candidate[] => {
    const { id, resident_id, kind, reason, note, starts_at, ends_at } = absence;
    const heard = whenEntered(absence, 'starts_at');
    const isStillAway =
      kind === 'away' && starts_at < shift.start && heard.length === 0;
    const timed = (at: Instant): Pick<HandoverItem, 'at' | 'revision'> => ({
      at,
      revision: `${reason ?? ''}${Date.parse(at)}`,
    });
    const going: HandoverItem = {
      ...timed(starts_at),
      type: 'presence',
      id,
      resident_id,
      reason,
      note,
      by: null,
      change: isStillAway ? 'still_away' : kind === 'away' ? 'away' : 'left',
    };
    const isAwayThroughout = isStillAway && (ends_at ?? shift.end) >= shift.end;
    const went = {
      item: going,
      heard: isAwayThroughout ? [shift.start] : heard,
    };
    if (!ends_at) return [went];
    return [
      went,
      {
        item: { ...going, ...timed(ends_at), id: `${id}/end`, change: 'back' },
        heard: whenEntered(absence, 'ends_at'),
      },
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
    .leftJoin(
      auditEvents,
      and(isOfProfile(auditEvents), eq(auditEvents.subject_id, residents.id)),
    )
    .where(
      and(
        isAmong(residents.id, residentIds),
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
