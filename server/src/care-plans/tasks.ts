import {
  repeatFrom,
  type CarePlanFields,
  type CareTask,
} from '@santun/domain/care-plans';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { and, getTableColumns, inArray, not, sql } from 'drizzle-orm';
import { compact, difference, omit } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { invalid } from '../platform/http/problem.ts';
import { careTasks } from './care-plans.tables.ts';

export function tasksOf(
  { db }: CentreScope,
  planIds: string[],
): Promise<CareTask[]> {
  return db
    .select({
      ...omit(getTableColumns(careTasks), ['centre_id', 'position', 'removed']),
      ticked_by_name: nameOf<string | null>(careTasks.ticked_by),
    })
    .from(careTasks)
    .where(and(inArray(careTasks.plan_id, planIds), not(careTasks.removed)))
    .orderBy(careTasks.position);
}

/** Makes these a goal's tasks, in this order. It never touches a tick. */
export async function setTasks(
  { db, centreId, now, timezone }: CentreScope,
  plan: { id: string; tasks: CareTask[] },
  tasks: NonNullable<CarePlanFields['tasks']>,
): Promise<void> {
  const held = plan.tasks.map(({ id }) => id);
  const kept = compact(tasks.map(({ id }) => id));
  const dropped = difference(held, kept);
  if (kept.length + dropped.length !== held.length)
    throw invalid({ tasks: message('carePlans.unknownTask') });

  if (dropped.length > 0)
    await db
      .update(careTasks)
      .set({ removed: true })
      .where(inArray(careTasks.id, dropped));
  if (tasks.length > 0)
    await db
      .insert(careTasks)
      .values(
        tasks.map(({ repeat, ...task }, position) => {
          const former = plan.tasks.find(({ id }) => id === task.id)?.repeat;
          return {
            ...task,
            repeat:
              repeat === undefined
                ? former
                : repeat && repeatFrom(repeat, dayOf(now, timezone), former),
            position,
            centre_id: centreId,
            plan_id: plan.id,
          };
        }),
      )
      .onConflictDoUpdate({
        target: careTasks.id,
        set: {
          title: sql`excluded.title`,
          position: sql`excluded.position`,
          repeat: sql`excluded.repeat`,
        },
      });
}
