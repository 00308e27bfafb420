import { randomUUID } from 'node:crypto';
import { dueDaysUpTo, repeatFrom } from '@santun/domain/care-plans';
import type { CareStatus } from '@santun/domain/residents';
import { addDays, daysBetween } from '@santun/domain/time';
import {
  carePlans,
  careTasks,
  careTaskTicks,
} from '@santun/server/care-plans/care-plans.tables';
import type { SampleHome } from './home.ts';

type Goal = [goal: string, ...tasks: string[]];

const WALKING: Goal = [
  'Walk to the dining room with a frame, without a fall',
  'Fit non-slip shoes',
  'Set the frame to wrist height',
  'Walk to the bedroom door with one helper',
  'Walk the whole corridor, supervised',
];
const EATING: Goal = [
  'Keep weight steady and drink 1.5 litres a day',
  'Ask the family about favourite dishes',
  'Check that the dentures fit',
  'Keep a food and drink chart for three days',
];
const SKIN: Goal = [
  'Keep skin free of pressure sores',
  'Fit an air mattress',
  'Put a two-hourly turning chart by the bed',
  'Fit heel protectors',
  'Show the family how to reposition',
];
const COMPANY: Goal = [
  'Take part in two group activities a week',
  'Find out past work and hobbies',
  'Introduce to the morning exercise group',
  'Arrange a weekly video call with the family',
];
const COMFORT: Goal = [
  'Stay comfortable, with family close by',
  'Record religious and spiritual wishes',
  'Put a mouth care kit by the bed',
  'Agree a pain plan with the doctor',
];
const SETTLING: Goal = [
  'Feel settled and know the daily routine',
  'Show how to use the call bell',
  'Put up photographs from home',
];

/** One repeating task for each of these goals. */
const ROUTINES = new Map<
  Goal,
  [title: string, Parameters<typeof repeatFrom>[0]]
>([
  [WALKING, ['Ten minutes of leg exercises', { pattern: 'daily' }]],
  [SKIN, ['Check heels, hips and back', { pattern: 'daily' }]],
  [
    COMPANY,
    ['Join the singing group', { pattern: 'weekdays', weekdays: [2, 5] }],
  ],
  [COMFORT, ['Telephone the family', { pattern: 'interval', every_days: 3 }]],
]);
const ROUTINE_DAYS = 10;

const GOALS: Record<CareStatus, Goal[]> = {
  independent: [COMPANY],
  assisted: [WALKING, EATING],
  high_dependency: [SKIN, EATING],
  palliative: [COMFORT, SKIN],
};

export async function addCarePlans(home: SampleHome): Promise<void> {
  const { chance, today } = home;
  const centre_id = home.centre.id;
  const plans: (typeof carePlans.$inferInsert)[] = [];
  const tasks: (typeof careTasks.$inferInsert)[] = [];
  const ticks: (typeof careTaskTicks.$inferInsert)[] = [];
  const current = home.residents.filter(({ status }) => status !== 'inactive');

  for (const resident of current) {
    for (const entry of [SETTLING, ...GOALS[resident.care_status]]) {
      const [goal, ...titles] = entry;
      const id = randomUUID();
      const isAchieved = entry === SETTLING;
      const isOverdue = plans.length % 7 === 2;
      const doneCount = isAchieved
        ? titles.length
        : chance.between(1, titles.length - 1);
      plans.push({
        id,
        centre_id,
        resident_id: resident.id,
        goal,
        review_date: addDays(today, isOverdue ? -3 : chance.between(5, 60)),
        ...(isAchieved && {
          outcome: 'achieved',
          closed_at: home.at(14, '10:30'),
        }),
      });
      for (const [position, title] of titles.entries())
        tasks.push({
          centre_id,
          plan_id: id,
          position,
          title,
          ...(position < doneCount && {
            done: true,
            tick_id: randomUUID(),
            ticked_by: chance.pick(home.everyone('caregiver')).id,
            ticked_at: home.at(
              22 - 7 * position,
              `10:${chance.between(10, 59)}`,
            ),
          }),
        });

      const routine = ROUTINES.get(entry);
      if (!routine) continue;
      const task_id = randomUUID();
      const repeat = repeatFrom(routine[1], addDays(today, -ROUTINE_DAYS));
      const done = dueDaysUpTo(repeat, addDays(today, -1), ROUTINE_DAYS)
        .filter(() => chance.happens(0.85))
        .map(due_on => {
          const at = home.at(daysBetween(due_on, today), '10:40');
          const author = chance.pick(home.everyone('caregiver')).id;
          return {
            id: randomUUID(),
            centre_id,
            task_id,
            due_on,
            done: true,
            author,
            acted_at: at,
            synced_at: at,
          };
        });
      const [last] = done;
      ticks.push(...done);
      tasks.push({
        id: task_id,
        centre_id,
        plan_id: id,
        position: titles.length,
        title: routine[0],
        repeat,
        ...(last && {
          due_on: last.due_on,
          done: true,
          tick_id: last.id,
          ticked_by: last.author,
          ticked_at: last.acted_at,
        }),
      });
    }
  }
  await home.scope.db.insert(carePlans).values(plans);
  await home.scope.db.insert(careTasks).values(tasks);
  await home.scope.db.insert(careTaskTicks).values(ticks);
}
