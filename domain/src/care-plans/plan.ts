import type { Day, Instant } from '../time/index.ts';

export const GOAL_OUTCOMES = ['achieved', 'discontinued'] as const;
export type GoalOutcome = (typeof GOAL_OUTCOMES)[number];

export interface CareTask {
  id: string;
  plan_id: string;
  title: string;
  done: boolean;
  /** The write that last ticked or unticked it. */
  tick_id: string | null;
  ticked_by: string | null;
  ticked_by_name: string | null;
  ticked_at: Instant | null;
}

/** One goal of a resident's care, with the tasks that lead to it. */
export interface CarePlan {
  id: string;
  resident_id: string;
  /** Counts a nurse's edits. Ticks leave it alone. */
  version: number;
  goal: string;
  review_date: Day;
  /** Null while the goal is open. */
  outcome: GoalOutcome | null;
  closed_at: Instant | null;
  tasks: CareTask[];
}

export interface Progress {
  done: number;
  total: number;
  percent: number;
}

export function progressOf(tasks: readonly Pick<CareTask, 'done'>[]): Progress {
  const total = tasks.length;
  const done = tasks.filter(task => task.done).length;
  return { done, total, percent: total && Math.round((100 * done) / total) };
}

export function isReviewOverdue(
  { outcome, review_date }: Pick<CarePlan, 'outcome' | 'review_date'>,
  today: Day,
): boolean {
  return outcome === null && review_date < today;
}

/**
 * What a tick does to the task as it now stands. It is `redundant` when a colleague
 * has done the same, and `stale` when it would undo one that its author never saw.
 */
export function effectOfTick(
  task: Pick<CareTask, 'done' | 'tick_id'>,
  { done, previous_id }: { done: boolean; previous_id?: string | null },
): 'applies' | 'redundant' | 'stale' {
  if (task.done === done) return 'redundant';
  return task.tick_id === (previous_id ?? null) ? 'applies' : 'stale';
}
