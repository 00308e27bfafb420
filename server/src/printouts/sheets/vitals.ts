import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import {
  describeFinding,
  describeNews2,
  findingsOf,
  flagOf,
  isSign,
  needsNurse,
  scoreNews2,
  type Observations,
  type VitalReading,
  type VitalsContent,
} from '@santun/domain/vitals';
import type { Cell, Table } from '../pdf/document.ts';
import { withHistory } from './history.ts';
import { readHistory, type Printing } from './printing.ts';
import { cell, listTable, small, strong, unbroken } from './tables.ts';

export function describeReading(p: Printing, reading: Observations): string {
  const findings = findingsOf(reading).map(finding => {
    const value = p.tell(describeFinding(reading, finding));
    const flag = isSign(finding) && flagOf(finding, reading[finding]);
    return unbroken(
      flag ? `${value} (${p.say(`vitals.flags.${flag}`)})` : value,
    );
  });
  return dotted(...findings);
}

export function assessmentOf(p: Printing, reading: VitalReading): Cell {
  if (reading.struck) return cell();
  const { flagged, spo2_scale: scale } = reading;
  return cell(
    {
      text: p.tell(describeNews2(scoreNews2(reading))),
      bold: needsNurse(reading),
    },
    flagged && strong(p.say('vitals.flagged')),
    scale !== 1 && small(p.say('vitals.scale', { scale })),
  );
}

export async function vitalsHistory(
  p: Printing,
  { id }: Resident,
): Promise<Table[]> {
  const readings = await readHistory(p, async (scope, query) =>
    (await p.sources.readings.list(scope, id, query)).toJSON(),
  );
  return listTable({
    columns: [
      [p.say('printouts.when'), 104],
      [p.say('printouts.record'), 0],
      [p.say('printouts.assessment'), 84],
      [p.say('printouts.by'), 96],
    ],
    rows: readings.map(reading => [
      cell(p.moment(reading.taken_at)),
      cell(
        ...withHistory<VitalsContent>(p, reading, said =>
          dotted(
            said.taken_at !== reading.taken_at && p.moment(said.taken_at),
            describeReading(p, said),
          ),
        ),
      ),
      assessmentOf(p, reading),
      cell(reading.recorded_by_name),
    ]),
  });
}
