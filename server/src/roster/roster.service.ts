import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import type { Page } from '@santun/domain/core';
import {
  repeatWeek,
  weekAround,
  type CopyOutcome,
  type DraftsOutcome,
  type PlannedShift,
  type RosterLeave,
  type RosterWeek,
  type Shift,
  type ShiftQuery,
  type Workload,
} from '@santun/domain/roster';
import { addDays, dayOf, mondayOf, type Day } from '@santun/domain/time';
import { and, between, gte, lte, not, sql, type SQL } from 'drizzle-orm';
import { audit } from '../audit/audit.ts';
import { CalendarService } from '../leave/calendar.service.ts';
import { awayBetween, leaveBetween } from '../leave/leave-between.ts';
import { insertionOf } from '../platform/database/insert-all.ts';
import { rowsOf } from '../platform/database/queries.ts';
import { readPage } from '../platform/database/read-page.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { announce } from '../platform/live-events.ts';
import { StaffService } from '../staff/staff.service.ts';
import { PresetsService } from './presets.service.ts';
import { RosterAlertsService } from './roster-alerts.service.ts';
import { shifts } from './roster.tables.ts';
import { isPublished, lockRoster, shiftsBetween } from './shift-queries.ts';

const PAGE_SIZE = 500;

const isDraftOf = (week: Day): SQL | undefined =>
  and(between(shifts.day, ...weekAround(week)), not(isPublished));

const workloadsBetween = (
  scope: MemberScope,
  [from, to]: [Day, Day],
): Promise<Workload[]> =>
  rowsOf(scope, sql`select * from rostered_workloads(${from}, ${to})`);

/** Colleagues learn that someone is away, but not why, nor what is only asked for. */
async function leaveSeenBy(
  scope: MemberScope,
  days: [Day, Day],
): Promise<RosterLeave[]> {
  const [everywhere, here] = await Promise.all([
    awayBetween(scope, ...days),
    leaveBetween(scope, ...days),
  ]);
  return everywhere.flatMap(({ id, user_id, status, from, to }) => {
    const away: RosterLeave = { user_id, status, from, to };
    if (user_id === scope.userId || can(scope.role, 'leave.manage'))
      return [{ ...away, type: here.find(held => held.id === id)?.type }];
    return status === 'approved' ? [away] : [];
  });
}

async function placeUnlessOverlapping(
  scope: MemberScope,
  drafts: PlannedShift[],
): Promise<Pick<Shift, 'id'>[]> {
  if (drafts.length === 0) return [];
  const rows = drafts.map(draft => ({ ...draft, centre_id: scope.centreId }));
  return rowsOf(
    scope,
    sql`${insertionOf(shifts, rows)} on conflict do nothing returning id`,
  );
}

@Injectable()
export class RosterService {
  constructor(
    private readonly presets: PresetsService,
    private readonly staff: StaffService,
    private readonly calendar: CalendarService,
    private readonly alerts: RosterAlertsService,
  ) {}

  async week(scope: MemberScope, week: Day): Promise<RosterWeek> {
    const days = weekAround(week);
    const isPlanner = can(scope.role, 'roster.write');
    const [presets, placed, leave, holidays, workloads] = await Promise.all([
      this.presets.get(scope),
      shiftsBetween(scope, days, isPlanner ? undefined : isPublished),
      leaveSeenBy(scope, days),
      this.calendar.holidaysBetween(scope, days),
      isPlanner ? workloadsBetween(scope, days) : undefined,
    ]);
    return {
      monday: mondayOf(week),
      presets,
      shifts: placed,
      leave,
      holidays,
      workloads,
    };
  }

  /** In order of their start, from this week's Monday unless asked otherwise. */
  list(
    { db, role, now, timezone }: MemberScope,
    { from, to, cursor }: ShiftQuery,
  ): Promise<Page<Shift>> {
    return readPage(db.select().from(shifts), {
      where: and(
        gte(shifts.day, from ?? mondayOf(dayOf(now, timezone))),
        to ? lte(shifts.day, to) : undefined,
        can(role, 'roster.write') ? undefined : isPublished,
      ),
      by: shifts.start,
      order: 'asc',
      cursor,
      size: PAGE_SIZE,
    });
  }

  /** Fills a week with drafts of the one before. Doing it again adds nothing. */
  async copy(scope: MemberScope, week: Day): Promise<CopyOutcome> {
    await lockRoster(scope);
    const [lastWeek, placed, leave, staff] = await Promise.all([
      shiftsBetween(scope, weekAround(addDays(week, -7))),
      shiftsBetween(scope, weekAround(week)),
      awayBetween(scope, ...weekAround(week)),
      this.staff.list(scope),
    ]);
    const drafts = repeatWeek(
      lastWeek,
      { shifts: placed, leave },
      staff,
      scope.timezone,
    );
    const copies = await placeUnlessOverlapping(scope, drafts);
    await this.record(scope, 'copy', week, copies);
    return { copied: copies.length, skipped: lastWeek.length - copies.length };
  }

  async publish(scope: MemberScope, week: Day): Promise<DraftsOutcome> {
    await lockRoster(scope);
    const published = await scope.db
      .update(shifts)
      .set({ published: true, version: sql`${shifts.version} + 1` })
      .where(isDraftOf(week))
      .returning();
    await this.alerts.ofWeek(
      scope,
      mondayOf(week),
      published.map(({ user_id }) => user_id),
    );
    await this.record(scope, 'publish', week, published);
    return { shifts: published.length };
  }

  async discard(scope: MemberScope, week: Day): Promise<DraftsOutcome> {
    await lockRoster(scope);
    const drafts = await scope.db
      .delete(shifts)
      .where(isDraftOf(week))
      .returning({ id: shifts.id });
    await this.record(scope, 'discard', week, drafts);
    return { shifts: drafts.length };
  }

  private async record(
    scope: MemberScope,
    verb: 'copy' | 'publish' | 'discard',
    week: Day,
    changed: Pick<Shift, 'id'>[],
  ): Promise<void> {
    if (changed.length === 0) return;
    await audit(scope, {
      action: `roster.${verb}`,
      subjectId: scope.centreId,
      detail: { week: mondayOf(week), shift_ids: changed.map(({ id }) => id) },
    });
    announce(scope, 'shifts');
  }
}
