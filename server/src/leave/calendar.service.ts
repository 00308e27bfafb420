import { Injectable } from '@nestjs/common';
import {
  countLeaveDays,
  EMPLOYMENT_ACT,
  isSameHoliday,
  observeHolidays,
  publishedHolidays,
  usualWorkingWeek,
  WEEKDAYS,
  yearOf,
  type DayCount,
  type HolidayList,
  type HolidayListEdit,
  type LeavePolicy,
  type LeaveSpan,
  type PolicyEdit,
} from '@santun/domain/leave';
import type { RosterHoliday } from '@santun/domain/roster';
import type { Day } from '@santun/domain/time';
import { eq, inArray } from 'drizzle-orm';
import { compact, range, uniqWith } from 'es-toolkit';
import { centres } from '../centres/centres.tables.ts';
import { found } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { announce } from '../platform/live-events.ts';
import { holidayLists, leavePolicies } from './leave.tables.ts';
import { rosteredDaysAround } from './rostered-days.ts';
import { beginEdit } from './settings-edit.ts';

/** A centre's working week, holidays and entitlements. */
@Injectable()
export class CalendarService {
  async policy({ db }: CentreScope): Promise<LeavePolicy> {
    const { state, saved } = found(
      await db
        .select({ state: centres.state, saved: leavePolicies })
        .from(centres)
        .leftJoin(leavePolicies, eq(leavePolicies.centre_id, centres.id)),
    );
    return {
      state,
      working_week: saved?.working_week ?? usualWorkingWeek(state),
      entitlements: saved?.entitlements ?? EMPLOYMENT_ACT,
      version: saved?.version ?? 0,
    };
  }

  async editPolicy(scope: MemberScope, edit: PolicyEdit): Promise<LeavePolicy> {
    const current = await beginEdit(
      scope,
      { action: 'leavePolicy.edit', subjectId: scope.centreId, detail: edit },
      () => this.policy(scope),
    );
    const week = edit.working_week ?? current.working_week;
    const set = {
      working_week: WEEKDAYS.filter(weekday => week.includes(weekday)),
      entitlements: edit.entitlements ?? current.entitlements,
      version: current.version + 1,
    };
    await scope.db
      .insert(leavePolicies)
      .values({ ...set, centre_id: scope.centreId })
      .onConflictDoUpdate({ target: leavePolicies.centre_id, set });
    announce(scope, 'workCalendar');
    return { ...current, ...set };
  }

  async holidays(scope: CentreScope, year: number): Promise<HolidayList> {
    const policy = await this.policy(scope);
    const lists = await this.holidaysAround(scope, policy, year, year);
    return found(lists.filter(list => list.year === year));
  }

  /** The holidays on these days, replacement days included. */
  async holidaysBetween(
    scope: CentreScope,
    [from, to]: [Day, Day],
  ): Promise<RosterHoliday[]> {
    const policy = await this.policy(scope);
    const lists = await this.holidaysAround(
      scope,
      policy,
      yearOf(from),
      yearOf(to),
    );
    return lists
      .flatMap(({ holidays }) => holidays)
      .flatMap(({ date, replaced_on, name }) =>
        compact([date, replaced_on]).map(day => ({ day, name })),
      )
      .filter(({ day }) => from <= day && day <= to);
  }

  /** Replaces a year's list, which also confirms it. */
  async saveHolidays(
    scope: MemberScope,
    edit: HolidayListEdit,
  ): Promise<HolidayList> {
    const { year, holidays, version } = edit;
    await beginEdit(
      scope,
      { action: 'holidays.edit', subjectId: scope.centreId, detail: edit },
      () => this.holidays(scope, year),
    );
    const set = {
      // A holiday listed twice would earn two replacement days.
      holidays: uniqWith(holidays, isSameHoliday),
      version: version + 1,
    };
    await scope.db
      .insert(holidayLists)
      .values({ ...set, year, centre_id: scope.centreId })
      .onConflictDoUpdate({
        target: [holidayLists.centre_id, holidayLists.year],
        set,
      });
    announce(scope, 'workCalendar');
    return this.holidays(scope, year);
  }

  async count(
    scope: CentreScope,
    userId: string,
    span: LeaveSpan,
  ): Promise<DayCount> {
    const { from, to } = span;
    const [policy, rosteredDays] = await Promise.all([
      this.policy(scope),
      rosteredDaysAround(scope, userId, span),
    ]);
    const lists = await this.holidaysAround(
      scope,
      policy,
      yearOf(from),
      yearOf(to),
    );
    return countLeaveDays(span, {
      workingWeek: policy.working_week,
      holidays: lists.flatMap(({ holidays }) => holidays),
      rosteredDays,
    });
  }

  /** Includes the year on each side, because a replacement day can cross New Year. */
  private async holidaysAround(
    { db }: CentreScope,
    { state, working_week }: LeavePolicy,
    firstYear: number,
    lastYear: number,
  ): Promise<HolidayList[]> {
    const years = range(firstYear - 1, lastYear + 2);
    const rows = await db
      .select()
      .from(holidayLists)
      .where(inArray(holidayLists.year, years));
    const saved = new Map(rows.map(row => [row.year, row]));
    const observed = observeHolidays(
      years.flatMap(
        year => saved.get(year)?.holidays ?? publishedHolidays(state, year),
      ),
      state,
      working_week,
    );
    return years.map(year => ({
      year,
      holidays: observed.filter(({ date }) => yearOf(date) === year),
      confirmed: saved.has(year),
      version: saved.get(year)?.version ?? 0,
    }));
  }
}
