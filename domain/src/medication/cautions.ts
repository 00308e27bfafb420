import {
  checkAllergies,
  ingredientsOf,
  sharedIngredients,
  type AllergyCheck,
  type DrugEntry,
} from '../drugs/index.ts';
import type { Day } from '../time/index.ts';
import {
  currentVersion,
  isActive,
  type AllergyOverride,
  type Order,
  type OrderVersion,
  type Prescription,
} from './order.ts';

interface AllergyStanding extends AllergyCheck {
  /** A nurse's override, for as long as neither the allergies nor the order has changed. */
  override?: AllergyOverride;
  /** Something matches, and no override answers it. */
  needsOverride: boolean;
}

export function allergyStanding(
  order: Order,
  allergies: string,
  version: OrderVersion = currentVersion(order),
): AllergyStanding {
  const check = checkAllergies({
    allergies,
    drug: version.drug,
    ingredients: version.ingredients,
  });
  const override =
    order.override?.allergies === allergies &&
    order.override.order_version === version.version
      ? order.override
      : undefined;
  return {
    ...check,
    override,
    needsOverride: check.outcome === 'warning' && !override,
  };
}

export interface Duplicate {
  drug: string;
  ingredients: string[];
}

/** The resident's other active orders that hold an ingredient of this drug. */
export function duplicatesOf(
  entry: DrugEntry,
  ownId: string | undefined,
  orders: readonly Order[],
  today: Day,
): Duplicate[] {
  return orders
    .filter(order => order.id !== ownId && isActive(order, today))
    .map(currentVersion)
    .map(other => ({
      drug: other.drug,
      ingredients: sharedIngredients(entry, other),
    }))
    .filter(({ ingredients }) => ingredients.length > 0);
}

type Rhythm = Pick<Prescription, 'pattern' | 'weekdays' | 'every_days'>;

function isMoreThanWeekly({ pattern, weekdays, every_days }: Rhythm): boolean {
  if (pattern === 'weekdays') return (weekdays?.length ?? 0) > 1;
  if (pattern === 'interval') return (every_days ?? 7) < 7;
  return pattern !== 'once';
}

/** Names a weekly medicine that is being ordered more often, which has killed people. */
export function weeklyDrugInDoubt(
  order: Rhythm & Pick<Prescription, 'drug' | 'dose' | 'ingredients'>,
): 'methotrexate' | 'alendronate' | undefined {
  if (!isMoreThanWeekly(order)) return undefined;
  const contents = ingredientsOf(order.drug, order.ingredients);
  const holds = (name: string): boolean =>
    ingredientsOf(name).some(ingredient => contents.includes(ingredient));
  if (holds('methotrexate')) return 'methotrexate';
  // Fosamax Plus is made in the weekly strength only.
  const isWeeklyStrength = /(^|[^\d.])70(\D|$)|\bplus\b/i.test(
    `${order.drug} ${order.dose}`,
  );
  return holds('alendronate') && isWeeklyStrength ? 'alendronate' : undefined;
}
