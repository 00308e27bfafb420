import { boolean, type InferType } from 'yup';
import {
  bedsideFields,
  day,
  instant,
  pageQuerySchema,
  record,
  text,
  uuid,
  version,
  type PageQuery,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import { minutesBetween, type Instant } from '../time/index.ts';

const LONGEST_CORRECTION_HOURS = 24;

export const clockingSchema = record({
  ...bedsideFields,
  at: instant(),
  offline: boolean().nullable(),
});
export type ClockingInput = InferType<typeof clockingSchema>;

export const clockInSchema = clockingSchema.shape({
  /** The person's record at another centre, which they left without clocking out. */
  forgotten_id: uuid(),
});
export type ClockInInput = InferType<typeof clockInSchema>;

/** NaN, which fails no comparison below, until both times can be read. */
const lengthOf = (parent: unknown): number => {
  const times = parent as { clock_in: Instant; clock_out: Instant };
  return minutesBetween(times.clock_in, times.clock_out);
};

export const correctionSchema = record({
  clock_in: instant().required(),
  clock_out: instant()
    .test(
      'order',
      message('attendance.outBeforeIn'),
      (_out, { parent }) => !(lengthOf(parent) < 0),
    )
    .when('voided', ([voided], field) =>
      voided
        ? field
        : field.test(
            'length',
            message('attendance.tooLong', { hours: LONGEST_CORRECTION_HOURS }),
            (_out, { parent }) =>
              !(lengthOf(parent) > LONGEST_CORRECTION_HOURS * 60),
          ),
    ),
  voided: boolean(),
  reason: text(300).required(),
});
export type Correction = InferType<typeof correctionSchema>;

export const newAttendanceSchema = correctionSchema.shape({
  id: uuid(),
  user_id: uuid().required(),
});
export type NewAttendance = InferType<typeof newAttendanceSchema>;

export const attendanceEditSchema = correctionSchema.shape({
  version: version(),
  clock_in: instant().nonNullable(),
});
export type AttendanceEdit = Partial<Correction> & { version: number };

/** Any day of the month names it. It is the caller's present month unless given. */
export const personMonthSchema = record({ month: day(), user_id: uuid() });
export type PersonMonth = InferType<typeof personMonthSchema>;

export const historyQuerySchema = personMonthSchema.shape(
  pageQuerySchema.fields,
);
export type HistoryQuery = PersonMonth & PageQuery;
