import { range } from 'es-toolkit';
import type { InferType } from 'yup';
import { day, record } from '../core/index.ts';
import { message } from '../text/index.ts';
import { addDays, monthEnd, monthStart, type Day } from '../time/index.ts';

/** In the centre's days, both included. */
export interface Period {
  from: Day;
  to: Day;
}

export const periodQuerySchema = record({ from: day(), to: day() });
export type PeriodQuery = InferType<typeof periodQuerySchema>;

export const periodSchema = record({
  from: day().required(),
  to: day()
    .required()
    .test(
      'order',
      message('core.endsBeforeStart'),
      (to, { parent }) => !(to < (parent as Period).from),
    ),
});

export const PERIOD_PRESETS = [
  'this_month',
  'last_month',
  'six_months',
  'this_year',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function presetPeriod(preset: PeriodPreset, today: Day): Period {
  const lastMonth = monthStart(today, -1);
  return {
    this_month: { from: monthStart(today), to: today },
    last_month: { from: lastMonth, to: monthEnd(lastMonth) },
    six_months: { from: monthStart(today, -5), to: today },
    this_year: { from: `${today.slice(0, 4)}-01-01`, to: today },
  }[preset];
}

const MOST_DOSE_DAYS = 366;

/** The period's last year so far, since doses run to hundreds a day. */
export function dosePeriod({ from, to }: Period, today: Day): Period {
  const earliest = addDays(to < today ? to : today, 1 - MOST_DOSE_DAYS);
  return { from: from > earliest ? from : earliest, to };
}

const FEWEST_TREND_MONTHS = 6;
const MOST_TREND_MONTHS = 12;

/** The first days of the period's last months so far, reaching back before it if it is too short to show a trend. */
export function trendMonths({ from, to }: Period, today: Day): Day[] {
  const last = to < today ? to : today;
  return range(MOST_TREND_MONTHS)
    .map(back => monthStart(last, -back))
    .filter(
      (month, back) => back < FEWEST_TREND_MONTHS || month >= monthStart(from),
    )
    .reverse();
}
