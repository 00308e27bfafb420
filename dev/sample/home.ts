import type { INestApplication } from '@nestjs/common';
import type { Role } from '@santun/domain/access';
import type { Centre } from '@santun/domain/centres';
import type { Resident } from '@santun/domain/residents';
import {
  addDays,
  dayOf,
  instantAt,
  type Day,
  type Instant,
  type TimeOfDay,
} from '@santun/domain/time';
import { credentials, users } from '@santun/server/accounts/accounts.tables';
import { CentresService } from '@santun/server/centres/centres.service';
import { memberships } from '@santun/server/centres/centres.tables';
import { enterAsSystem } from '@santun/server/platform/database/database';
import { found } from '@santun/server/platform/database/queries';
import type {
  CentreScope,
  MemberScope,
  Transaction,
} from '@santun/server/platform/database/scope';
import { sql } from 'drizzle-orm';
import { Chance } from './chance.ts';
import { emailOf, type HomePlan } from './staff.ts';

export const HISTORY_DAYS = 30;

export interface SamplePerson {
  id: string;
  full_name: string;
  role: Role;
  staff_no: string;
}

/** One sample centre, while each area writes its history in the one transaction. */
export class SampleHome {
  readonly chance: Chance;
  readonly today: Day;
  readonly residents: Resident[] = [];

  static async open(
    app: INestApplication,
    transaction: Transaction,
    plan: HomePlan,
    passwordHash: string,
  ): Promise<SampleHome> {
    const { db, now } = transaction;
    const people = [];
    for (const [
      index,
      [login, full_name, role, years],
    ] of plan.staff.entries()) {
      const account = { full_name, email: emailOf(login) };
      const { id } = found(
        await db
          .insert(users)
          .values(account)
          .onConflictDoUpdate({ target: users.email, set: account })
          .returning(),
      );
      await db
        .insert(credentials)
        .values({ user_id: id, password_hash: passwordHash })
        .onConflictDoNothing();
      const joined_on = addDays(now.slice(0, 10), -365 * years - 23 * index);
      people.push({
        id,
        full_name,
        role,
        joined_on,
        staff_no: `${plan.state}${String(index + 1).padStart(3, '0')}`,
      });
    }
    const centre = await app
      .get(CentresService)
      .open(
        { ...transaction, userId: found(people).id },
        { name: plan.name, state: plan.state },
      );
    for (const { id, role, joined_on, staff_no } of people) {
      await db
        .insert(memberships)
        .values({
          centre_id: centre.id,
          user_id: id,
          role,
          joined_on,
          staff_no,
        })
        .onConflictDoUpdate({
          target: [memberships.centre_id, memberships.user_id],
          set: { joined_on, staff_no },
        });
    }
    return new SampleHome(
      app,
      await enterAsSystem(transaction, centre.id),
      centre,
      people,
    );
  }

  constructor(
    readonly app: INestApplication,
    /** The system's scope, at the present moment. */
    readonly scope: CentreScope,
    readonly centre: Centre,
    readonly staff: SamplePerson[],
  ) {
    this.chance = new Chance(staff.length * 7919);
    this.today = dayOf(scope.now, scope.timezone);
  }

  everyone(role: Role): SamplePerson[] {
    return this.staff.filter(person => person.role === role);
  }

  /** The one whose login is printed. */
  first(role: Role): SamplePerson {
    return found(this.everyone(role));
  }

  at(daysAgo: number, time: TimeOfDay): Instant {
    return instantAt(addDays(this.today, -daysAgo), time, this.scope.timezone);
  }

  /** A scope for calling a service as this person, at this moment. */
  async as({ id, role }: SamplePerson, now: Instant): Promise<MemberScope> {
    await this.scope.db.execute(
      sql`select set_config('santun.user_id', ${id}, true)`,
    );
    return { ...this.scope, signals: [], userId: id, role, now };
  }
}
