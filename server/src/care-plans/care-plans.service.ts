import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  planAt,
  type CarePlan,
  type CarePlanEdit,
  type DatedTick,
  type NewCarePlan,
  type Tick,
  type TickQuery,
} from '@santun/domain/care-plans';
import { bedsideTimes, type Page, type PageQuery } from '@santun/domain/core';
import { message } from '@santun/domain/text';
import { and, eq, gte, inArray, isNull, ne, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import {
  afterCursor,
  found,
  takeTurn,
  toPage,
} from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { checkVersion, conflict } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { residents } from '../residents/residents.tables.ts';
import { carePlans, careTasks, careTaskTicks } from './care-plans.tables.ts';
import { setTasks, tasksOf } from './tasks.ts';
import { readTicks, storeTick } from './ticks.ts';

const PAGE_SIZE = 500;

@Injectable()
export class CarePlansService {
  constructor(private readonly residents: ResidentsService) {}

  async list(
    scope: CentreScope,
    residentId: string,
    query: PageQuery,
  ): Promise<Page<CarePlan>> {
    await this.residents.get(scope, residentId);
    return this.page(scope, eq(carePlans.resident_id, residentId), query);
  }

  /** Every current resident's open goals, which a carer's phone holds. */
  open(scope: CentreScope, query: PageQuery): Promise<Page<CarePlan>> {
    const current = scope.db
      .select({ id: residents.id })
      .from(residents)
      .where(ne(residents.status, 'inactive'));
    return this.page(
      scope,
      and(isNull(carePlans.outcome), inArray(carePlans.resident_id, current)),
      query,
    );
  }

  async create(
    scope: MemberScope,
    residentId: string,
    { id = randomUUID(), tasks = [], ...fields }: NewCarePlan,
  ): Promise<CarePlan> {
    await this.residents.get(scope, residentId);
    const plan = { ...fields, resident_id: residentId };
    const isNew = await claimWrite(scope, id, {
      action: 'carePlan.create',
      subjectId: id,
      detail: { ...plan, tasks },
    });
    if (isNew) {
      await scope.db
        .insert(carePlans)
        .values({ ...plan, id, centre_id: scope.centreId });
      await setTasks(scope, { id, tasks: [] }, tasks);
      announce(scope, 'carePlans');
    }
    return this.get(scope, id);
  }

  async edit(
    scope: MemberScope,
    id: string,
    { version, tasks, ...edit }: CarePlanEdit,
  ): Promise<CarePlan> {
    const current = await this.lock(scope, id);
    checkVersion(current, version);
    const changes: Partial<CarePlan> = changesTo(current, edit);
    if (changes.outcome !== undefined)
      changes.closed_at = changes.outcome && scope.now;

    await auditEdit(scope, 'carePlan.edit', current, {
      ...changes,
      ...(tasks && { tasks }),
    });
    await scope.db
      .update(carePlans)
      .set({ ...changes, version: version + 1 })
      .where(eq(carePlans.id, id));
    if (tasks) await setTasks(scope, current, tasks);
    announce(scope, 'carePlans');
    return this.get(scope, id);
  }

  /** Ticks or unticks a task, and returns its goal. */
  async tick(
    scope: MemberScope,
    taskId: string,
    { id = randomUUID(), ...tick }: Tick,
  ): Promise<CarePlan> {
    const plan_id = await this.planOfTask(scope, taskId);
    const current = await this.lock(scope, plan_id);
    const isNew = await claimWrite(scope, id, {
      action: 'careTask.tick',
      subjectId: taskId,
      detail: tick,
    });
    if (!isNew) return current;

    const { acted_at } = bedsideTimes(tick, scope.now);
    const task = current.tasks.find(candidate => candidate.id === taskId);
    if (!task)
      throw conflict('task_removed', message('carePlans.taskRemoved'), {
        current,
      });
    if (current.closed_at && current.closed_at <= acted_at)
      throw conflict('goal_closed', message('carePlans.closed'), { current });
    const effect = await storeTick(scope, task, { ...tick, id });
    if (effect === 'stale')
      throw conflict('stale_version', message('core.staleVersion'), {
        current,
      });
    if (effect === 'redundant') return current;

    announce(scope, 'carePlans', current.resident_id);
    return this.get(scope, plan_id);
  }

  async history(
    scope: CentreScope,
    taskId: string,
    { from }: TickQuery,
  ): Promise<Page<DatedTick>> {
    await this.planOfTask(scope, taskId);
    const days = from ? gte(careTaskTicks.due_on, from) : undefined;
    return { items: await readTicks(scope, [taskId], days), next: null };
  }

  private async planOfTask({ db }: CentreScope, id: string): Promise<string> {
    return found(await db.select().from(careTasks).where(eq(careTasks.id, id)))
      .plan_id;
  }

  private async page(
    scope: CentreScope,
    which: SQL | undefined,
    { cursor }: PageQuery,
  ): Promise<Page<CarePlan>> {
    const after = afterCursor(carePlans, carePlans.sequence, 'asc', cursor);
    return toPage(await this.select(scope, and(which, after)), PAGE_SIZE);
  }

  /** A goal's edits and ticks take turns. */
  private async lock(scope: CentreScope, id: string): Promise<CarePlan> {
    await takeTurn(scope, `care plan ${id}`);
    return this.get(scope, id);
  }

  private async get(scope: CentreScope, id: string): Promise<CarePlan> {
    return found(await this.select(scope, eq(carePlans.id, id)));
  }

  private async select(
    scope: CentreScope,
    where: SQL | undefined,
  ): Promise<CarePlan[]> {
    const plans = await scope.db
      .select()
      .from(carePlans)
      .where(where)
      .orderBy(carePlans.sequence)
      .limit(PAGE_SIZE + 1);
    const tasks = await tasksOf(
      scope,
      plans.map(({ id }) => id),
    );
    const byPlan = groupBy(tasks, ({ plan_id }) => plan_id);
    return plans.map(plan =>
      planAt({ ...plan, tasks: byPlan[plan.id] ?? [] }, scope),
    );
  }
}
