import {
  describeAmount,
  type DrugEntry,
  type Register,
} from '@santun/domain/controlled-drugs';
import { dotted } from '@santun/domain/text';
import { i18n, say } from '../../i18n/i18n.ts';

export function amountIn({ unit }: Register, quantity: number): string {
  return say(describeAmount(quantity, unit));
}

/** Whose stock it is, and the dose, which tells two orders of one drug apart. */
export function orderOf({ resident_name, dose }: Register): string {
  return dotted(resident_name, i18n.t('controlledDrugs.doseOf', { dose }));
}

/** Received · 28 tablets */
export function entryTitle(
  register: Register,
  { kind, quantity }: Pick<DrugEntry, 'kind' | 'quantity'>,
): string {
  return dotted(
    i18n.t(`controlledDrugs.kinds.${kind}`),
    amountIn(register, quantity),
  );
}
