import { array, boolean, type InferType } from 'yup';
import {
  choice,
  day,
  integer,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import { daysBetween, isDay } from '../time/index.ts';
import { WEEKDAYS, yearOf } from './calendar.ts';
import { LEAVE_TYPES } from './leave-types.ts';

const MAX_LEAVE_DAYS = 366;
const MAX_HOLIDAYS = 60;

const year = integer(1900, 2199).required();
const days = integer(0, MAX_LEAVE_DAYS).required();
const daysByService = record({
  under_2: days,
  under_5: days,
  from_5: days,
}).required();
const adjustment = integer(-MAX_LEAVE_DAYS, MAX_LEAVE_DAYS).required();

export const leaveSpanSchema = record({
  type: choice(LEAVE_TYPES).required(),
  from: day().required(),
  to: day()
    .required()
    .test('span', (to, { parent, createError }) => {
      const { from } = parent as { from?: string };
      if (!from || !isDay(from) || !isDay(to)) return true;
      if (to < from)
        return createError({ message: message('core.endsBeforeStart') });
      return (
        daysBetween(from, to) < MAX_LEAVE_DAYS ||
        createError({
          message: message('leave.tooLong', { max: MAX_LEAVE_DAYS }),
        })
      );
    }),
});

export const previewQuerySchema = leaveSpanSchema.shape({ user_id: uuid() });
export type PreviewQuery = InferType<typeof previewQuerySchema>;

export const yearQuerySchema = record({ year });
export type YearQuery = InferType<typeof yearQuerySchema>;

export const policySchema = record({
  working_week: array(integer(1, 7).required())
    .required()
    .min(1)
    .max(WEEKDAYS.length),
  entitlements: record({
    annual: daysByService,
    sick: daysByService,
    hospitalisation: days,
    maternity: days,
    paternity: days,
  })
    .default(undefined)
    .required(),
});

export const policyEditSchema = policySchema
  .partial()
  .shape({ version: version() });
export type PolicyEdit = InferType<typeof policyEditSchema>;

const holidaySchema = record({
  date: day().required(),
  name: text(100).required(),
  may_move: boolean().default(false),
});

export function holidayIn(year: number): typeof holidaySchema {
  return holidaySchema.shape({
    date: day()
      .required()
      .test(
        'year',
        message('leave.otherYear', { year }),
        date => !isDay(date) || yearOf(date) === year,
      ),
  });
}

export const holidayListSchema = record({
  year,
  version: version(),
  holidays: array(holidaySchema)
    .required()
    .max(MAX_HOLIDAYS)
    .when('year', ([listed], holidays) =>
      holidays.of(holidayIn(Number(listed))),
    ),
});
export type HolidayListEdit = InferType<typeof holidayListSchema>;

const adjustmentReason = text(200).required();

/** One person's days for a year, as an admin types them. */
export const personalEntitlementSchema = record({
  annual: days,
  sick: days,
  reason: adjustmentReason,
});
export type PersonalEntitlement = InferType<typeof personalEntitlementSchema>;

/** Stored as differences, so that the person's days still grow with their service. */
export const adjustmentSchema = record({
  year,
  version: version(),
  annual: adjustment,
  sick: adjustment,
  reason: adjustmentReason,
});
export type Adjustment = InferType<typeof adjustmentSchema>;
