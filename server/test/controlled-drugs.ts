import { strikeOf } from '@santun/domain/controlled-drugs';
import { ok } from './api.ts';
import { alertsAbout } from './medication.ts';

export const MORPHINE = {
  drug: 'Morphine',
  dose: '10 mg',
  stock_unit: 'tablet',
  dose_quantity: 1,
  opening_quantity: 10,
};

/** Oldest first. */
export async function linesOf(person, { id }) {
  const { items } = await ok(person.get(`/drug-registers/${id}/entries`));
  return items.reverse();
}

/** Each line as `dose 1 = 9`, or as `(dose 1)` once it is struck through. */
export async function ledgerOf(person, order) {
  return (await linesOf(person, order)).map(line =>
    strikeOf(line)
      ? `(${line.kind} ${line.quantity})`
      : `${line.kind} ${line.quantity} = ${line.balance}`,
  );
}

export async function discrepanciesAlerted(person, { id }) {
  return (await alertsAbout(person, id)).flatMap(({ wording }) =>
    wording.facts.map(({ values }) => values),
  );
}
