import type { ListField } from '../imports/index.ts';
import {
  LEAVING_REASONS,
  myKadMismatches,
  readMyKad,
} from '../residents/index.ts';
import { formatDay, message } from '../text/index.ts';
import { unreadable, type CellReading } from './cells.ts';
import { wordsFor, type Setting } from './fields.ts';

export type RowReadings = Partial<Record<ListField, CellReading>>;

/** As on the form, a MyKad number fills in what is missing, and a mismatch only warns. */
function fromMyKad(
  row: RowReadings,
  { today, language }: Setting,
): RowReadings {
  const facts = readMyKad(row.ic_no?.value ?? '', today);
  if (!facts) return {};
  const { dob = { value: facts.dob }, gender = { value: facts.gender } } = row;
  const readings = { dob, gender };
  const words = {
    dob: () => formatDay(facts.dob, language),
    gender: () => wordsFor('gender', facts.gender, language),
  };
  const entered = { dob: dob.value, gender: gender.value };
  for (const fact of myKadMismatches(facts, entered))
    readings[fact] = {
      ...readings[fact],
      warning: message('imports.myKadDiffers', { value: words[fact]() }),
    };
  return readings;
}

/** Someone who has left must not come onto the rounds as active. */
function fromLeaving({
  status,
  left_reason,
  left_at,
}: RowReadings): RowReadings {
  const saysLeft = Boolean(left_reason ?? left_at);
  const isReason = LEAVING_REASONS.some(reason => reason === status?.value);
  if (status && status.value !== 'inactive' && !isReason)
    return saysLeft && !status.error
      ? { status: unreadable(message('imports.hasLeft')) }
      : {};
  if (!status && !saysLeft) return {};
  return {
    status: { value: 'inactive' },
    ...(isReason && { left_reason: left_reason ?? status }),
    left_at: left_at ?? { value: '', warning: message('imports.leftToday') },
  };
}

/** Adds what one cell of a resident's row says about another. */
export function withResidentFacts(
  row: RowReadings,
  setting: Setting,
): RowReadings {
  return { ...row, ...fromMyKad(row, setting), ...fromLeaving(row) };
}
