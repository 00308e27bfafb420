import { dailyStatus, type CareKind } from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { addHours } from '@santun/domain/time';
import { compact } from 'es-toolkit';
import { readCareCharts } from '../../daily-care/read-charts.ts';
import {
  careOf,
  readCareEntries,
  thoseCounted,
} from '../../daily-care/read-entries.ts';
import { readTargets } from '../../daily-care/targets.ts';
import { found } from '../../platform/database/queries.ts';
import type { Table } from '../pdf/document.ts';
import { describeEntry } from './daily-care.ts';
import type { Printing } from './printing.ts';
import { cell, factTable, listTable, strong } from './tables.ts';

const INTAKE_HOURS = 72;

/** What a nurse has asked for, above all a limit on fluids. */
export async function careTargetTables(
  p: Printing,
  { id }: Resident,
): Promise<Table[]> {
  const targets = (await p.read(scope => readTargets(scope, [id]))).get(id);
  if (!targets) return [];
  const fluid = (
    name: 'fluidLimit' | 'fluidTarget',
    value: number | null,
  ): string | false =>
    value !== null &&
    p.labelled(
      p.say(`dailyCare.targets.${name}`),
      p.say('dailyCare.ml', { value }),
    );
  const hours = targets.turn_every_hours;
  const text = dotted(
    fluid('fluidLimit', targets.fluid_limit_ml),
    fluid('fluidTarget', targets.fluid_target_ml),
    hours !== null && p.say('dailyCare.targets.turning', { hours }),
  );
  return text
    ? [factTable(p.say('residents.tabs.care'), 1, [cell(strong(text, 9.5))])]
    : [];
}

/** A hospital asks when they last ate and drank before it gives an anaesthetic. */
export async function lastIntake(
  p: Printing,
  resident: Resident,
): Promise<Table[]> {
  const entries = await p.read(async scope => {
    const from = addHours(p.now, -INTAKE_HOURS);
    const recent = await thoseCounted(
      scope,
      await readCareEntries(scope, careOf([resident.id], { from })),
    );
    const chart = found(await readCareCharts(scope, [resident.id]));
    const kinds: CareKind[] = ['meal', 'drink'];
    return compact([
      ...kinds.map(wanted => recent.find(({ kind }) => kind === wanted)),
      dailyStatus(resident, chart, p).last.bowels,
    ]);
  });
  return listTable({
    title: p.say('printouts.transfer.intake'),
    columns: [
      [p.say('printouts.when'), 104],
      [p.say('printouts.record'), 0],
    ],
    rows: entries.map(entry => [
      cell(p.moment(entry.occurred_at)),
      cell(describeEntry(p, entry)),
    ]),
  });
}
