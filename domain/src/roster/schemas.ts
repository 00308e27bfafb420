import type { InferType } from 'yup';
import {
  choice,
  day,
  pageQuerySchema,
  record,
  text,
  timeOfDay,
  uuid,
  version,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import { isTimeOfDay } from '../time/index.ts';
import {
  LONGEST_SHIFT_HOURS,
  SHIFT_KINDS,
  spanOf,
  totalMinutes,
  type ShiftTimes,
} from './shift.ts';

const ANY_DAY = '2000-01-01';

const isTooLong = (times: ShiftTimes): boolean =>
  isTimeOfDay(times.start_time) &&
  isTimeOfDay(times.end_time) &&
  totalMinutes([spanOf(ANY_DAY, times, 'UTC')]) > LONGEST_SHIFT_HOURS * 60;

export const shiftTimesSchema = record({
  start_time: timeOfDay().required(),
  end_time: timeOfDay()
    .required()
    .test(
      'length',
      message('roster.tooLong', { hours: LONGEST_SHIFT_HOURS }),
      (_end, { parent }) => !isTooLong(parent as ShiftTimes),
    ),
});

const placement = {
  user_id: uuid().required(),
  kind: choice(SHIFT_KINDS).required(),
  ward: text(40),
};

export const shiftSchema = shiftTimesSchema.shape(placement);

/** A time that is left out is the preset's. */
export const newShiftSchema = record({
  ...placement,
  id: uuid(),
  day: day().required(),
  start_time: timeOfDay(),
  end_time: timeOfDay(),
});
export type NewShift = InferType<typeof newShiftSchema>;

export const shiftEditSchema = record({
  version: version(),
  user_id: uuid(),
  kind: choice(SHIFT_KINDS),
  ward: placement.ward,
  start_time: timeOfDay(),
  end_time: timeOfDay(),
});
export type ShiftEdit = InferType<typeof shiftEditSchema>;

export const shiftQuerySchema = pageQuerySchema.shape({
  from: day(),
  to: day(),
});
export type ShiftQuery = InferType<typeof shiftQuerySchema>;

export const presetsSchema = record({
  morning: shiftTimesSchema,
  afternoon: shiftTimesSchema,
  night: shiftTimesSchema,
  office: shiftTimesSchema,
});
export const presetsEditSchema = presetsSchema.shape({ version: version() });

/** Any day of the week names it. */
export const weekSchema = record({ week: day().required() });
export type WeekChoice = InferType<typeof weekSchema>;
