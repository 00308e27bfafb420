import {
  awaitsWitness,
  describeAmount,
  describeQuery,
  strikeOf,
  type DrugLine,
  type Register,
} from '@santun/domain/controlled-drugs';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { readResidentRegisters } from '../../controlled-drugs/read-registers.ts';
import type { Cell, Table } from '../pdf/document.ts';
import { signed } from './history.ts';
import type { Printing } from './printing.ts';
import { cell, listTable, oneLine, small, strong } from './tables.ts';

function rowOf(p: Printing, { unit }: Register, line: DrugLine): Cell[] {
  const struck = strikeOf(line) !== undefined;
  const amount = (count: number): string => p.tell(describeAmount(count, unit));
  const marks = line.marks.map(mark => ({
    text: dotted(
      p.say(`controlledDrugs.marks.${mark.kind}`),
      mark.kind === 'discrepancy' && p.tell(describeQuery(line, mark)),
      signed(p, mark.by_name, mark),
      mark.note,
    ),
    size: 7.5,
    bold: mark.kind !== 'witness',
  }));
  return [
    cell(p.moment(line.at)),
    cell(
      {
        text: dotted(p.say(`controlledDrugs.kinds.${line.kind}`), line.note),
        struck,
      },
      small(signed(p, line.by_name, line)),
      line.is_assumed && small(p.say('controlledDrugs.assumed')),
      ...marks,
      awaitsWitness(line) &&
        strong(p.say('controlledDrugs.awaitingWitness'), 7.5),
    ),
    cell({ text: amount(line.quantity), struck }),
    cell(strong(amount(line.balance))),
  ];
}

export async function drugRegisters(
  p: Printing,
  { id }: Resident,
): Promise<Table[]> {
  const newestFirst = await p.read(scope => readResidentRegisters(scope, id));
  return newestFirst.reverse().flatMap(register =>
    listTable({
      title: oneLine(dotted(register.drug, register.dose)),
      columns: [
        [p.say('printouts.when'), 104],
        [p.say('printouts.record'), 0],
        [p.say('controlledDrugs.quantity'), 72],
        [p.say('controlledDrugs.balance'), 76],
      ],
      rows: register.lines.map(line => rowOf(p, register, line)),
      empty: p.say('printouts.nothingRecorded'),
    }),
  );
}
