import { addQuantity } from '../inventory/index.ts';
import type { StockUnit } from '../medication/index.ts';
import { message, type Message } from '../text/index.ts';
import { awaitsWitness, verdictOn } from './marks.ts';
import type { DrugLine, DrugMark } from './register.ts';

/** 2.5 mL */
export function describeAmount(count: number, unit: StockUnit): Message {
  return message(`controlledDrugs.amounts.${unit}`, { count });
}

/** Nothing, for a struck line that needs no witness. */
export function describeWitnessing(line: DrugLine): Message | undefined {
  if (awaitsWitness(line)) return message('controlledDrugs.awaitingWitness');
  const verdict = verdictOn(line);
  if (!verdict) return undefined;
  return message(
    verdict.kind === 'witness'
      ? 'controlledDrugs.witnessedBy'
      : 'controlledDrugs.disputedBy',
    { name: verdict.by_name ?? '' },
  );
}

/** A discrepancy as it was found, or who disputes the line. */
export function describeQuery(
  { kind, quantity }: DrugLine,
  { difference, by_name }: DrugMark,
): Message {
  if (difference == null)
    return message('controlledDrugs.disputedBy', { name: by_name ?? '' });
  return kind === 'count'
    ? message('controlledDrugs.miscounted', {
        counted: quantity,
        expected: addQuantity(quantity, -difference),
      })
    : message('controlledDrugs.overdrawn', { short: -difference });
}
