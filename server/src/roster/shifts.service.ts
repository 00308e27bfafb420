import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  shiftTimesSchema,
  spanOf,
  timesOf,
  type NewShift,
  type Shift,
  type ShiftEdit,
  type ShiftTimes,
  type Span,
} from '@santun/domain/roster';
import { message } from '@santun/domain/text';
import { addDays, typedDay, type Day } from '@santun/domain/time';
import { and, between, eq, gt, lt, ne, type SQL } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { audit, auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import { memberships } from '../centres/centres.tables.ts';
import { found, violates } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import {
  checkVersion,
  conflict,
  invalid,
  parse,
} from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { placeFitter } from '../residents/register.ts';
import { StaffService } from '../staff/staff.service.ts';
import { PresetsService } from './presets.service.ts';
import { RosterAlertsService } from './roster-alerts.service.ts';
import { shifts, vacatedShifts } from './roster.tables.ts';
import { lockRoster } from './shift-queries.ts';

type Placement = Pick<Shift, 'id' | 'user_id' | 'day' | 'start' | 'end'>;

function spanFrom(
  { timezone }: MemberScope,
  day: Day,
  given: Pick<NewShift, keyof ShiftTimes>,
  usual: ShiftTimes,
): Span {
  const times = parse(shiftTimesSchema, {
    start_time: given.start_time ?? usual.start_time,
    end_time: given.end_time ?? usual.end_time,
  });
  return spanOf(day, times, timezone);
}

async function removeWhere(
  scope: MemberScope,
  condition: SQL | undefined,
): Promise<Shift[]> {
  await lockRoster(scope);
  const removed = await scope.db.delete(shifts).where(condition).returning();
  for (const shift of removed) {
    await audit(scope, {
      action: 'shift.remove',
      subjectId: shift.id,
      detail: shift,
    });
  }
  if (removed[0]) announce(scope, 'shifts', removed[0].user_id);
  return removed;
}

@Injectable()
export class ShiftsService {
  constructor(
    private readonly presets: PresetsService,
    private readonly alerts: RosterAlertsService,
    staff: StaffService,
  ) {
    staff.onDeactivated((scope, userId) =>
      removeWhere(
        scope,
        and(eq(shifts.user_id, userId), gt(shifts.start, scope.now)),
      ),
    );
  }

  /** A new shift is a draft until its week is published. */
  async place(
    scope: MemberScope,
    { id = randomUUID(), ...detail }: NewShift,
  ): Promise<Shift> {
    await lockRoster(scope);
    const event = { action: 'shift.place', subjectId: id, detail } as const;
    if (!(await claimWrite(scope, id, event))) return this.get(scope, id);

    const { user_id, kind, day, ward } = (await placeFitter(scope))(detail);
    const presets = await this.presets.get(scope);
    const span = spanFrom(scope, day, detail, presets[kind]);
    const shift = { id, user_id, kind, day, ward, ...span };
    await this.checkStaff(scope, user_id);
    announce(scope, 'shifts', user_id);
    return this.unlessOverlapping(scope, shift, () =>
      scope.db
        .insert(shifts)
        .values({ ...shift, centre_id: scope.centreId })
        .returning(),
    );
  }

  async edit(
    scope: MemberScope,
    id: string,
    { version, ...edit }: ShiftEdit,
  ): Promise<Shift> {
    const { user_id, kind, ward, ...times } = (await placeFitter(scope))(edit);
    await lockRoster(scope);
    const current = await this.get(scope, id);
    checkVersion(current, version);
    const usual =
      kind && kind !== current.kind
        ? (await this.presets.get(scope))[kind]
        : timesOf(current, scope.timezone);
    const span = spanFrom(scope, current.day, times, usual);
    const changes = changesTo(current, { user_id, kind, ward, ...span });
    if (Object.keys(changes).length === 0) return current;
    if (changes.user_id) await this.checkStaff(scope, changes.user_id);

    const edited = await this.unlessOverlapping(
      scope,
      { ...current, ...changes },
      () =>
        scope.db
          .update(shifts)
          .set({ ...changes, version: version + 1 })
          .where(eq(shifts.id, id))
          .returning(),
    );
    await auditEdit(scope, 'shift.edit', current, changes);
    if (changes.user_id) await this.vacate(scope, current);
    await this.alerts.ofShift(
      scope,
      changes.user_id ? 'added' : 'changed',
      edited,
    );
    announce(scope, 'shifts', current.user_id);
    announce(scope, 'shifts', edited.user_id);
    return edited;
  }

  async remove(scope: MemberScope, id: string): Promise<Shift> {
    const shift = found(await removeWhere(scope, eq(shifts.id, id)));
    await this.vacate(scope, shift);
    return shift;
  }

  private async vacate(scope: MemberScope, shift: Shift): Promise<void> {
    if (!shift.published) return;
    const { centre_id, user_id, day } = shift;
    await scope.db
      .insert(vacatedShifts)
      .values({ centre_id, user_id, day, vacated_at: scope.now });
    await this.alerts.ofShift(scope, 'removed', shift);
  }

  private async get({ db }: MemberScope, id: string): Promise<Shift> {
    return found(await db.select().from(shifts).where(eq(shifts.id, id)));
  }

  private async checkStaff({ db }: MemberScope, userId: string): Promise<void> {
    const members = await db.$count(
      memberships,
      and(eq(memberships.user_id, userId), eq(memberships.active, true)),
    );
    if (members === 0) throw invalid({ user_id: message('roster.notStaff') });
  }

  /** A clash here is named. One that only the constraint can see is another centre's. */
  private async unlessOverlapping(
    { db, timezone }: MemberScope,
    { id, user_id, day, start, end }: Placement,
    write: () => Promise<Shift[]>,
  ): Promise<Shift> {
    const [clash] = await db
      .select({ name: nameOf<string>(shifts.user_id), shift: shifts })
      .from(shifts)
      .where(
        and(
          eq(shifts.user_id, user_id),
          between(shifts.day, addDays(day, -1), addDays(day, 1)),
          ne(shifts.id, id),
          lt(shifts.start, end),
          gt(shifts.end, start),
        ),
      );
    if (clash)
      throw conflict(
        'shift_overlap',
        message('roster.overlap', {
          name: clash.name,
          day: typedDay(clash.shift.day),
          ...timesOf(clash.shift, timezone),
        }),
      );
    try {
      return found(await write());
    } catch (error) {
      if (!violates(error, 'shifts_no_overlap')) throw error;
      throw conflict(
        'shift_overlap',
        message('roster.overlapElsewhere', { day: typedDay(day) }),
      );
    }
  }
}
