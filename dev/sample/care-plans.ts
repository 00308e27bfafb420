import { randomUUID } from 'node:crypto';
import type { CareStatus } from '@santun/domain/residents';
import { addDays } from '@santun/domain/time';
import {
  carePlans,
  careTasks,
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
    }
  }
  await home.scope.db.insert(carePlans).values(plans);
  await home.scope.db.insert(careTasks).values(tasks);
}
