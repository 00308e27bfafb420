import {
  dueDayOf,
  effectOfTick,
  NOT_TICKED,
  type CareTask,
  type DatedTick,
  type Tick,
} from '@santun/domain/care-plans';
import { bedsideTimes } from '@santun/domain/core';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { invalid } from '../platform/http/problem.ts';
import { careTasks, careTaskTicks as ticks } from './care-plans.tables.ts';

/** The tick that stands for each day of these repeating tasks, newest first. */
export function readTicks(
  { db }: CentreScope,
  taskIds: string[],
  days?: SQL,
): Promise<DatedTick[]> {
  return db
    .selectDistinctOn([ticks.due_on, ticks.task_id], {
      task_id: ticks.task_id,
      due_on: ticks.due_on,
      done: ticks.done,
      tick_id: ticks.id,
      ticked_by: ticks.author,
      ticked_by_name: nameOf<string>(ticks.author),
      ticked_at: ticks.acted_at,
    })
    .from(ticks)
    .where(and(inArray(ticks.task_id, taskIds), days))
    .orderBy(desc(ticks.due_on), ticks.task_id, desc(ticks.sequence));
}

/** Stores a tick if it changes anything. The task's own row shows only its latest day. */
export async function storeTick(
  scope: MemberScope,
  task: CareTask,
  tick: Tick & { id: string },
): Promise<ReturnType<typeof effectOfTick>> {
  const { db, now, timezone, userId } = scope;
  const times = bedsideTimes(tick, now);
  const actedOn = dayOf(times.acted_at, timezone);
  // One that was queued before the task began to repeat keeps its own day.
  const dueThen =
    task.repeat &&
    (actedOn < task.repeat.start ? actedOn : dueDayOf(task.repeat, actedOn));
  const due_on = tick.due_on ?? dueThen;
  if (due_on && due_on > dayOf(now, timezone))
    throw invalid({ due_on: message('core.inFuture') });

  const [standing = NOT_TICKED] =
    due_on && due_on !== task.due_on
      ? await readTicks(scope, [task.id], eq(ticks.due_on, due_on))
      : [task];
  const effect = effectOfTick(standing, tick);
  if (effect !== 'applies') return effect;

  const { id, done } = tick;
  if (due_on)
    await db.insert(ticks).values({
      ...times,
      id,
      centre_id: scope.centreId,
      task_id: task.id,
      due_on,
      done,
      author: userId,
    });
  if (due_on === task.due_on)
    await db
      .update(careTasks)
      .set({
        due_on,
        done,
        tick_id: id,
        ticked_by: userId,
        ticked_at: times.acted_at,
      })
      .where(eq(careTasks.id, task.id));
  return effect;
}
