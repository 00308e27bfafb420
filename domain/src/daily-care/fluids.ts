import { sumBy } from 'es-toolkit';
import type { CareTargets } from './chart.ts';
import type { CareContent, CareKind } from './entry.ts';

export interface FluidTotals {
  in_ml: number;
  out_ml: number;
  balance_ml: number;
  /** Output with no volume, such as wet pads, which the balance leaves out. */
  unmeasured: number;
}

/** Give it `countedEntries`. */
export function fluidTotals(counted: readonly CareContent[]): FluidTotals {
  const total = (kind: CareKind): number =>
    sumBy(counted, entry => (entry.kind === kind && entry.volume_ml) || 0);
  const [in_ml, out_ml] = [total('drink'), total('output')];
  return {
    in_ml,
    out_ml,
    balance_ml: in_ml - out_ml,
    unmeasured: counted.filter(
      ({ kind, volume_ml }) => kind === 'output' && volume_ml === null,
    ).length,
  };
}

export function isOverLimit(
  { in_ml }: FluidTotals,
  { fluid_limit_ml }: CareTargets,
): boolean {
  return fluid_limit_ml !== null && in_ml > fluid_limit_ml;
}
