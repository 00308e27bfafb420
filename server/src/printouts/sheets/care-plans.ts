import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { eq, getTableColumns } from 'drizzle-orm';
import { nameOf } from '../../accounts/names.ts';
import { carePlans, careTasks } from '../../care-plans/care-plans.tables.ts';
import type { Band, Table } from '../pdf/document.ts';
import type { Printing } from './printing.ts';
import { cell, oneLine, small, strong } from './tables.ts';

async function taskBands(p: Printing, planId: string): Promise<Band[]> {
  // Unlike the screens, this reads the tasks that were taken out as well.
  const tasks = await p.read(({ db }) =>
    db
      .select({
        ...getTableColumns(careTasks),
        name: nameOf<string | null>(careTasks.ticked_by),
      })
      .from(careTasks)
      .where(eq(careTasks.plan_id, planId))
      .orderBy(careTasks.removed, careTasks.position),
  );
  return tasks.map(({ title, removed, done, ticked_at, name }) => ({
    lead: cell(title, removed && small(p.say('printouts.plan.removed'))),
    rows: [
      [
        cell(
          ticked_at
            ? dotted(
                p.say(`printouts.plan.${done ? 'done' : 'undone'}`),
                name,
                p.moment(ticked_at),
              )
            : p.say('printouts.nothingRecorded'),
        ),
      ],
    ],
  }));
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
      widths: [0, 0],
      head: [
        [{ ...cell(strong(oneLine(goal), 10), state), span: 2, fill: 'light' }],
      ],
      bands: bands.length > 0 ? bands : [{ rows: [] }],
    });
  }
  return tables;
}
