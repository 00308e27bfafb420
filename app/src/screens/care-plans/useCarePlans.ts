import {
  effectOfTick,
  type CarePlan,
  type CareTask,
  type Tick,
} from '@santun/domain/care-plans';
import { unionBy } from 'es-toolkit';
import { useCarePlansQuery, useOpenGoalsQuery } from '../../api/care-plans.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import { useCan } from '../../redux/hooks.ts';
import type { Listing } from '../amendments/recordIn.ts';

const HELD_REFRESH_MS = 30 * 60_000;

export const TICK_KIND = 'careTask.tick';

export type LocalTask = CareTask & { write?: QueuedWrite };
export type LocalPlan = Omit<CarePlan, 'tasks'> & { tasks: LocalTask[] };

export const tickUrl = ({ id }: CareTask): string => `/care-tasks/${id}/ticks`;

function ticked(task: LocalTask, write: QueuedWrite<Tick>): LocalTask {
  if (write.url !== tickUrl(task)) return task;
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

/** Offline, the resident's own list may be missing, or older than the goals that the phone holds. */
function withNewer(own: CarePlan[] = [], held: CarePlan[] = []): CarePlan[] {
  return unionBy(own, held, ({ id }) => id).map(
    plan =>
      held.find(
        ({ id, version }) => id === plan.id && version > plan.version,
      ) ?? plan,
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
  const records = withNewer(reading.currentData, held).map(plan => ({
    ...plan,
    tasks: plan.tasks.map(task => ticks.reduce(ticked, task)),
  }));
  return { reading, records };
}
