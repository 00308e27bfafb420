import { compact } from 'es-toolkit';
import { message, type Message } from '../text/index.ts';
import type { CareContent } from './entry.ts';
import type { FluidTotals } from './fluids.ts';

/** An entry in a few words, less its time and remark: "Lunch", "Ate half". The first is its name. */
export function describeCare({
  kind,
  meal,
  detail,
  volume_ml,
  weight_kg,
}: Omit<CareContent, 'occurred_at' | 'remark'>): Message[] {
  return compact([
    meal
      ? message(`dailyCare.${kind === 'meal' ? 'meals' : 'drinkWith'}.${meal}`)
      : message(`dailyCare.kinds.${kind}`),
    detail && message(`dailyCare.details.${detail}`),
    volume_ml !== null && message('dailyCare.ml', { value: volume_ml }),
    weight_kg !== null && message('dailyCare.kg', { value: weight_kg }),
  ]);
}

/** Nothing, when none was recorded. "Out 0 ml" never stands alone beside a wet pad. */
export function describeFluids({
  in_ml,
  out_ml,
  unmeasured,
}: FluidTotals): Message[] {
  return compact([
    in_ml + out_ml > 0 && message('dailyCare.inAndOut', { in_ml, out_ml }),
    unmeasured > 0 && message('dailyCare.unmeasured', { times: unmeasured }),
  ]);
}
