import { Injectable } from '@nestjs/common';
import {
  ENTITLED_TYPES,
  entitlementOf,
  growsWithService,
  serviceBand,
  withDaysPending,
  yearOf,
  type Adjustment,
  type Balance,
  type LeaveAccount,
  type LeavePreview,
  type LeaveSpan,
} from '@santun/domain/leave';
import { dayOf } from '@santun/domain/time';
import { and, eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { users } from '../accounts/accounts.tables.ts';
import { memberships } from '../centres/centres.tables.ts';
import { found, rowsOf } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { announce } from '../platform/live-events.ts';
import { CalendarService } from './calendar.service.ts';
import { awayBetween } from './leave-between.ts';
import { leaveAdjustments } from './leave.tables.ts';
import { beginEdit } from './settings-edit.ts';

type DaysUsed = Pick<Balance, 'type' | 'taken' | 'pending'> & {
  user_id: string;
};

@Injectable()
export class BalancesService {
  constructor(private readonly calendar: CalendarService) {}

  /** One person's account or, with no person, those of all current staff. */
  async accounts(
    scope: CentreScope,
    year: number,
    userId?: string,
  ): Promise<LeaveAccount[]> {
    const [{ entitlements }, people, used] = await Promise.all([
      this.calendar.policy(scope),
      scope.db
        .select({
          user_id: memberships.user_id,
          full_name: users.full_name,
          joined_on: memberships.joined_on,
          adjusted: leaveAdjustments,
        })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.user_id))
        .leftJoin(
          leaveAdjustments,
          and(
            eq(leaveAdjustments.user_id, memberships.user_id),
            eq(leaveAdjustments.year, year),
          ),
        )
        .where(
          userId
            ? eq(memberships.user_id, userId)
            : eq(memberships.active, true),
        )
        .orderBy(users.full_name, users.id),
      rowsOf<DaysUsed>(
        scope,
        sql`select * from leave_days_used(${year}, ${userId ?? null})`,
      ),
    ]);
    const today = dayOf(scope.now, scope.timezone);

    return people.map(({ adjusted, ...person }) => {
      const band = serviceBand(person.joined_on, year, today);
      const own = used.filter(({ user_id }) => user_id === person.user_id);
      const balances = ENTITLED_TYPES.map(type => {
        const { taken = 0, pending = 0 } =
          own.find(row => row.type === type) ?? {};
        const adjustment = growsWithService(type) ? (adjusted?.[type] ?? 0) : 0;
        const entitled = entitlementOf(entitlements, type, band) + adjustment;
        return { type, year, entitled, adjustment, taken, pending };
      });
      return {
        ...person,
        year,
        balances,
        adjustment_reason: adjusted?.reason ?? '',
        version: adjusted?.version ?? 0,
      };
    });
  }

  async account(
    scope: CentreScope,
    year: number,
    userId: string,
  ): Promise<LeaveAccount> {
    return found(await this.accounts(scope, year, userId));
  }

  /** The balance that this leave draws on, for each year that it touches. */
  async drawnOn(
    scope: CentreScope,
    userId: string,
    { type, from, to }: LeaveSpan,
  ): Promise<Balance[]> {
    const balances: Balance[] = [];
    for (const year of uniq([from, to].map(yearOf)))
      balances.push(...(await this.account(scope, year, userId)).balances);
    return balances.filter(balance => balance.type === type);
  }

  async preview(
    scope: CentreScope,
    userId: string,
    span: LeaveSpan,
  ): Promise<LeavePreview> {
    const balances = await this.drawnOn(scope, userId, span);
    const count = await this.calendar.count(scope, userId, span);
    const away = await awayBetween(scope, span.from, span.to);
    return {
      ...count,
      overlap: away.find(({ user_id }) => user_id === userId) ?? null,
      balances: balances.map(balance =>
        withDaysPending(balance, count.counted_days),
      ),
    };
  }

  async adjust(
    scope: MemberScope,
    userId: string,
    edit: Adjustment,
  ): Promise<LeaveAccount> {
    const read = (): Promise<LeaveAccount> =>
      this.account(scope, edit.year, userId);
    await beginEdit(
      scope,
      { action: 'leaveBalance.adjust', subjectId: userId, detail: edit },
      read,
    );
    const set = { ...edit, version: edit.version + 1 };
    const { centre_id, year, user_id } = leaveAdjustments;
    await scope.db
      .insert(leaveAdjustments)
      .values({ ...set, centre_id: scope.centreId, user_id: userId })
      .onConflictDoUpdate({ target: [centre_id, year, user_id], set });
    announce(scope, 'workCalendar');
    return read();
  }
}
