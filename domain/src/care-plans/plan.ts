import type { Moment } from '../medication/index.ts';
import { dayOf, type Day, type Instant } from '../time/index.ts';
import { dueDayOf, type Repeat } from './repeats.ts';

export const GOAL_OUTCOMES = ['achieved', 'discontinued'] as const;
type GoalOutcome = (typeof GOAL_OUTCOMES)[number];

export interface TickState {
  done: boolean;
  /** The write that last ticked or unticked it. */
  tick_id: string | null;
  ticked_by: string | null;
  ticked_by_name: string | null;
  ticked_at: Instant | null;
}

export const NOT_TICKED: TickState = {
  done: false,
  tick_id: null,
  ticked_by: null,
  ticked_by_name: null,
  ticked_at: null,
};

export interface CareTask extends TickState {
  id: string;
  plan_id: string;
  title: string;
  /** Null for a step that is done once. */
  repeat: Repeat | null;
  /** The day of a repeating task that its tick is for. */
  due_on: Day | null;
  /** It repeats, and its first day has not come. */
  is_upcoming?: boolean;
}

/** One day of a repeating task. */
export interface DatedTick extends TickState {
  task_id: string;
  due_on: Day;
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

interface Progress {
  done: number;
  total: number;
  percent: number;
}

function taskOn(task: CareTask, today: Day): CareTask {
  const due_on = task.repeat ? dueDayOf(task.repeat, today) : null;
  return {
    ...task,
    // A list that a phone stored before tasks could repeat has no `due_on`.
    ...((task.due_on ?? null) !== due_on && NOT_TICKED),
    due_on,
    is_upcoming: due_on !== null && due_on > today,
  };
}

/** A goal with each repeating task moved on to its latest day. A closed goal stays as it closed. */
export function planAt(plan: CarePlan, { now, timezone }: Moment): CarePlan {
  const today = dayOf(plan.closed_at ?? now, timezone);
  return { ...plan, tasks: plan.tasks.map(task => taskOn(task, today)) };
}

/** A repeating task counts as done while its latest day is. */
export function progressOf(
  tasks: readonly Pick<CareTask, 'done' | 'is_upcoming'>[],
): Progress {
  const total = tasks.filter(task => !task.is_upcoming).length;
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
