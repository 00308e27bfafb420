import { orderBy, pick, uniqBy } from 'es-toolkit';
import type { Amendable, RecordKind } from '../amendments/index.ts';
import type { Instant } from '../time/index.ts';
import { dayOfSitting, type Meal, type Sitting } from './meals.ts';

export const CARE_KINDS = [
  'meal',
  'drink',
  'output',
  'bowels',
  'turn',
  'bath',
  'weight',
] as const;
export type CareKind = (typeof CARE_KINDS)[number];

/** The Bristol stool scale, from hard lumps to liquid. */
export const STOOL_TYPES = [
  'type_1',
  'type_2',
  'type_3',
  'type_4',
  'type_5',
  'type_6',
  'type_7',
] as const;

export const POSITIONS = ['left', 'right', 'back', 'sitting'] as const;
export const WASHES = ['shower', 'bed_bath', 'wash'] as const;

export const CARE_DETAILS = {
  meal: ['all', 'most', 'half', 'little', 'nothing', 'fasting'],
  drink: ['water', 'hot_drink', 'milk', 'juice', 'soup', 'tube_feed'],
  output: ['urine', 'vomit', 'drain', 'wet_pad'],
  bowels: [...STOOL_TYPES, 'not_opened'],
  turn: [...POSITIONS, 'refused'],
  bath: [...WASHES, 'mouth_care', 'refused'],
  weight: [],
} as const satisfies Record<CareKind, readonly string[]>;
export type CareDetail = (typeof CARE_DETAILS)[CareKind][number];

/** A field that an entry's kind does not use is null. */
export interface CareContent {
  kind: CareKind;
  occurred_at: Instant;
  /** Of a meal, and of the drink that was served with it. */
  meal: Meal | null;
  detail: CareDetail | null;
  volume_ml: number | null;
  weight_kg: number | null;
  remark: string;
}

export interface CareEntry extends Amendable<CareContent> {
  author: string;
  author_name: string;
}

export const DAILY_CARE: RecordKind<CareContent, CareEntry> = {
  topic: 'dailyCare',
  tab: 'care',
  authorOf: entry => ({ id: entry.author, full_name: entry.author_name }),
  timeOf: entry => entry.occurred_at,
  contentOf: source =>
    pick(source, [
      'kind',
      'occurred_at',
      'meal',
      'detail',
      'volume_ml',
      'weight_kg',
      'remark',
    ]),
  corrected: (_entry, content) => content,
};

/**
 * The entries that count, in the order given. A struck one does not. Of two
 * records of one meal, or of its drink, only the later does, whichever synced first.
 */
export function countedEntries<Entry extends CareEntry>(
  entries: readonly Entry[],
  timezone: string,
): Entry[] {
  const standing = entries.filter(({ struck }) => !struck);
  const counted = new Set(
    uniqBy(
      orderBy(standing, ['acted_at', 'id'], ['desc']),
      ({ id, resident_id, kind, meal, occurred_at }) =>
        meal
          ? `${resident_id} ${dayOfSitting(meal, occurred_at, timezone)} ${meal} ${kind}`
          : id,
    ),
  );
  return standing.filter(entry => counted.has(entry));
}

/** The record that counts for a sitting's meal, or for its drink. */
export function recordOfSitting<Entry extends CareEntry>(
  counted: readonly Entry[],
  kind: 'meal' | 'drink',
  { day, meal }: Sitting,
  timezone: string,
): Entry | undefined {
  return counted.find(
    entry =>
      entry.kind === kind &&
      entry.meal === meal &&
      dayOfSitting(meal, entry.occurred_at, timezone) === day,
  );
}
