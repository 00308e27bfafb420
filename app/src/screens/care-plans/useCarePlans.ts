import {
  effectOfTick,
  type CarePlan,
  type CareTask,
  type Tick,
} from '@santun/domain/care-plans';
import { useCarePlansQuery } from '../../api/care-plans.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import type { Listing } from '../amendments/recordIn.ts';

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

/** A resident's goals, with this phone's unsent ticks. */
export function useCarePlans(residentId: string): Listing<LocalPlan> {
  const reading = useCarePlansQuery(residentId);
  const ticks = useQueuedWrites<Tick>(TICK_KIND).filter(
    ({ subject }) => subject === residentId,
  );
  const records = (reading.currentData ?? []).map(plan => ({
    ...plan,
    tasks: plan.tasks.map(task => ticks.reduce(ticked, task)),
  }));
  return { reading, records };
}
