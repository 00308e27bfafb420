import { describeRepeat, type TickState } from '@santun/domain/care-plans';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import { eq, getTableColumns } from 'drizzle-orm';
import { nameOf } from '../../accounts/names.ts';
import { carePlans, careTasks } from '../../care-plans/care-plans.tables.ts';
import { readTicks } from '../../care-plans/ticks.ts';
import type { Band, Cell, Table } from '../pdf/document.ts';
import type { Printing } from './printing.ts';
import { cell, oneLine, small, strong } from './tables.ts';

function tickRow(
  p: Printing,
  tick: TickState & { due_on: Day | null },
): Cell[] {
  const { due_on, done, ticked_by_name, ticked_at } = tick;
  if (!ticked_at) return [cell(), cell(p.say('printouts.nothingRecorded'))];
  const state = p.say(`printouts.plan.${done ? 'done' : 'undone'}`);
  return [
    cell(due_on && p.day(due_on)),
    cell(dotted(state, ticked_by_name, p.moment(ticked_at))),
  ];
}

async function taskBands(p: Printing, planId: string): Promise<Band[]> {
  // Unlike the screens, this reads the tasks that were taken out as well.
  const tasks = await p.read(({ db }) =>
    db
      .select({
        ...getTableColumns(careTasks),
        ticked_by_name: nameOf<string | null>(careTasks.ticked_by),
      })
      .from(careTasks)
      .where(eq(careTasks.plan_id, planId))
      .orderBy(careTasks.removed, careTasks.position),
  );
  const ticks = await p.read(scope =>
    readTicks(
      scope,
      tasks.map(({ id }) => id),
    ),
  );
  return tasks.map(task => {
    const { id, title, repeat, removed, due_on, ticked_at } = task;
    const dated = ticks.filter(({ task_id }) => task_id === id).reverse();
    const undated = dated.length === 0 || (ticked_at && !due_on) ? [task] : [];
    return {
      lead: cell(
        title,
        small(repeat && describeRepeat(repeat, p)),
        removed && small(p.say('printouts.plan.removed')),
      ),
      rows: [...dated, ...undated].map(tick => tickRow(p, tick)),
    };
  });
}

export async function carePlanHistory(
  p: Printing,
  resident: Resident,
): Promise<Table[]> {
  const plans = await p.read(({ db }) =>
    db
      .select()
      .from(carePlans)
      .where(eq(carePlans.resident_id, resident.id))
      .orderBy(carePlans.sequence),
  );
  const tables: Table[] = [];
  for (const { id, goal, review_date, outcome, closed_at } of plans) {
    const state =
      outcome && closed_at
        ? p.labelled(
            p.say(`carePlans.outcomes.${outcome}`),
            p.moment(closed_at),
          )
        : p.say('carePlans.review', { day: p.day(review_date) });
    const bands = await taskBands(p, id);
    tables.push({
      look: 'ruled',
      widths: [190, 80, 0],
      head: [
        [{ ...cell(strong(oneLine(goal), 10), state), span: 3, fill: 'light' }],
      ],
      bands: bands.length > 0 ? bands : [{ rows: [] }],
    });
  }
  return tables;
}
