import {
  dueDaysUpTo,
  effectOfTick,
  NOT_TICKED,
  planAt,
  type CarePlan,
  type CareTask,
  type Repeat,
  type Tick,
} from '@santun/domain/care-plans';
import { addDays, type Day } from '@santun/domain/time';
import { orderBy, unionBy } from 'es-toolkit';
import {
  useCarePlansQuery,
  useOpenGoalsQuery,
  useTaskTicksQuery,
} from '../../api/care-plans.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import { useNow } from '../../offline/useNow.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import { useCan, useTimezone } from '../../redux/hooks.ts';
import type { Listing } from '../amendments/recordIn.ts';

const HELD_REFRESH_MS = 30 * 60_000;
const HISTORY_LENGTH = 30;

export const TICK_KIND = 'careTask.tick';

export type LocalTask = CareTask & { write?: QueuedWrite };
export type LocalPlan = Omit<CarePlan, 'tasks'> & { tasks: LocalTask[] };

export const tickUrl = ({ id }: CareTask): string => `/care-tasks/${id}/ticks`;

function ticked(task: LocalTask, write: QueuedWrite<Tick>): LocalTask {
  if (
    write.url !== tickUrl(task) ||
    (write.body.due_on ?? null) !== task.due_on
  )
    return task;
  if (write.state === 'rejected') return { ...task, write };
  if (effectOfTick(task, write.body) !== 'applies') return task;
  return {
    ...task,
    write,
    done: write.body.done,
    tick_id: write.id,
    ticked_by: write.author.id,
    ticked_by_name: write.author.full_name,
    ticked_at: write.acted_at,
  };
}

const lastTickOf = ({ tasks }: CarePlan): string =>
  tasks
    .map(({ ticked_at }) => ticked_at ?? '')
    .sort()
    .at(-1) ?? '';

/** Offline, the resident's own list may be missing, or older than the goals that the phone holds. */
function withNewer(own: CarePlan[] = [], held: CarePlan[] = []): CarePlan[] {
  return unionBy(own, held, ({ id }) => id).map(
    plan =>
      orderBy(
        [plan, ...held.filter(({ id }) => id === plan.id)],
        ['version', lastTickOf],
        ['desc'],
      )[0] ?? plan,
  );
}

/** Holds every open goal on a carer's phone, so that any task can be ticked offline. */
export function KeepOpenGoals(): null {
  useOpenGoalsQuery(undefined, {
    skip: !useCan('care.record'),
    pollingInterval: HELD_REFRESH_MS,
  });
  return null;
}

/** A resident's goals, with this phone's unsent ticks. */
export function useCarePlans(residentId: string): Listing<LocalPlan> {
  const reading = useCarePlansQuery(residentId);
  const held = useOpenGoalsQuery(undefined, {
    skip: !useCan('care.record'),
    refetchOnMountOrArgChange: false,
  }).currentData?.filter(({ resident_id }) => resident_id === residentId);
  const ticks = useQueuedWrites<Tick>(TICK_KIND).filter(
    ({ subject }) => subject === residentId,
  );
  const moment = { now: useNow(), timezone: useTimezone() };
  const records = withNewer(reading.currentData, held).map(plan => ({
    ...plan,
    tasks: planAt(plan, moment).tasks.map(task => ticks.reduce(ticked, task)),
  }));
  return { reading, records };
}

/** A repeating task as it stands on each of its latest days, newest first. */
export function useTaskHistory(
  task: CareTask,
  repeat: Repeat,
): Listing<LocalTask & { due_on: Day }> {
  const last = task.due_on ?? repeat.start;
  const reading = useTaskTicksQuery({
    id: task.id,
    from: addDays(last, -HISTORY_LENGTH * (repeat.every_days ?? 7)),
  });
  const ticks = useQueuedWrites<Tick>(TICK_KIND);
  const due = task.is_upcoming ? [] : dueDaysUpTo(repeat, last, HISTORY_LENGTH);
  // Days that were ticked under an earlier rule are listed too.
  const days = unionBy(
    reading.currentData ?? [],
    due.map(due_on => ({ ...NOT_TICKED, task_id: task.id, due_on })),
    ({ due_on }) => due_on,
  );
  const records = orderBy(days, ['due_on'], ['desc'])
    .slice(0, HISTORY_LENGTH)
    .map(day => ({
      ...ticks.reduce<LocalTask>(ticked, { ...task, ...day, write: undefined }),
      due_on: day.due_on,
    }));
  return { reading, records };
}
