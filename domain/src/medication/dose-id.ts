import { memoize } from 'es-toolkit';
import { v5 } from 'uuid';
import { addDays, daysBetween, isDay, type Day } from '../time/index.ts';

// A scheduled dose's id is a version 5 UUID of its order's id, whose last seven
// digits are replaced by the day and the slot. Unlike a bare hash it can be read
// back, so the server finds any dose without having stored it.

const NAMESPACE = '6f0d1c52-8b0e-4c55-9d3a-52a7e1f4b9c8';
const FIRST_DAY = '1900-01-01';
const PREFIX_LENGTH = 29;
const DAY_DIGITS = 5;
const SLOT_DIGITS = 2;

export interface DoseKey {
  prefix: string;
  day: Day;
  slot: number;
}

const hex = (value: number, digits: number): string =>
  value.toString(16).padStart(digits, '0');

const endingsOn = memoize((day: Day) =>
  memoize(
    (slot: number) =>
      hex(daysBetween(FIRST_DAY, day), DAY_DIGITS) + hex(slot, SLOT_DIGITS),
  ),
);

export function dosePrefixOf(orderId: string): string {
  return v5(orderId, NAMESPACE).slice(0, PREFIX_LENGTH);
}

export function doseId({ prefix, day, slot }: DoseKey): string {
  return prefix + endingsOn(day)(slot);
}

export function readDoseId(id: string): DoseKey | undefined {
  const day = addDays(
    FIRST_DAY,
    parseInt(id.slice(PREFIX_LENGTH, -SLOT_DIGITS), 16),
  );
  const slot = parseInt(id.slice(-SLOT_DIGITS), 16);
  return isDay(day)
    ? { prefix: id.slice(0, PREFIX_LENGTH), day, slot }
    : undefined;
}
