import type {
  AllergyOverride,
  Concern,
  DoseRecord,
  Giver,
  InjectionSite,
  Pattern,
  StockUnit,
} from '@santun/domain/medication';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bedsideColumns,
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { changedIn, instant } from '../platform/database/columns.ts';
import { residents } from '../residents/residents.tables.ts';

/** An amount of a controlled drug. */
export const STOCK = { precision: 15, scale: 3, mode: 'number' } as const;

export const medications = pgTable(
  'medications',
  {
    ...ownedColumns,
    resident_id: uuid().notNull(),
    version: integer().notNull(),
    dose_prefix: text().notNull(),
    created_at: instant().notNull(),
    /** The last transaction that wrote to the order or to one of its doses. */
    changed_in: changedIn,
    /** The last day that has or had doses, so that old orders are passed over by index. */
    last_day: date(),
    stopped_at: instant(),
    stopped_by: uuid(),
    stop_reason: text(),
    override: jsonb().$type<AllergyOverride>(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    refersToMember(table, table.stopped_by),
    unique().on(table.centre_id, table.dose_prefix),
    index().on(table.centre_id, table.resident_id, table.created_at, table.id),
    index().on(table.centre_id, table.changed_in),
    index().on(table.centre_id, table.last_day),
  ],
);

export const medicationVersions = pgTable(
  'medication_versions',
  {
    ...ownedColumns,
    medication_id: uuid().notNull(),
    version: integer().notNull(),
    drug: text().notNull(),
    dose: text().notNull(),
    route: text().notNull(),
    instructions: text().notNull(),
    ingredients: text().array().notNull(),
    is_insulin: boolean().notNull(),
    administered_by: text().$type<Giver>().notNull(),
    pattern: text().$type<Pattern>().notNull(),
    times: text().array().notNull(),
    slots: smallint().array().notNull(),
    start: date().notNull(),
    end: date(),
    weekdays: smallint().array(),
    every_days: smallint(),
    indication: text(),
    min_gap_hours: numeric({ precision: 5, scale: 2, mode: 'number' }),
    max_per_day: smallint(),
    stock_unit: text().$type<StockUnit>(),
    dose_quantity: numeric(STOCK),
    entered_at: instant().notNull(),
    entered_by: uuid().notNull(),
    replaced_at: instant(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.medication_id, medications),
    refersToMember(table, table.entered_by),
    unique().on(table.centre_id, table.medication_id, table.version),
  ],
);

export const doseRecords = pgTable(
  'dose_records',
  {
    ...ownedColumns,
    ...bedsideColumns,
    dose_id: uuid().notNull(),
    /** How many records of the dose came before this one. */
    position: integer().notNull(),
    medication_id: uuid().notNull(),
    order_version: integer().notNull(),
    day: date().notNull(),
    scheduled_at: instant().notNull(),
    status: text().$type<DoseRecord['status']>().notNull(),
    given_at: instant(),
    reason: text(),
    override_reason: text(),
    units: numeric({ precision: 4, scale: 1, mode: 'number' }),
    site: text().$type<InjectionSite>(),
    quantity: numeric(STOCK),
    by: uuid().notNull(),
    lost: boolean().notNull().default(false),
    strikes: uuid(),
    concerns: text().array().$type<Concern[]>(),
  },
  table => [
    ...ownedByCentre(table),
    foreignKey({
      name: 'dose_records_order_version_fk',
      columns: [table.centre_id, table.medication_id, table.order_version],
      foreignColumns: [
        medicationVersions.centre_id,
        medicationVersions.medication_id,
        medicationVersions.version,
      ],
    }),
    refersToMember(table, table.by),
    // Two records cannot both have been judged against the same history.
    unique().on(table.centre_id, table.dose_id, table.position),
    index().on(table.centre_id, table.medication_id, table.day),
    index().on(table.centre_id, table.day),
    // Few doses have a second record, and finding those must not read them all.
    index('dose_records_later_index')
      .on(table.centre_id, table.dose_id)
      .where(sql`${table.position} > 0`),
  ],
);

/** Doses that the clock passed, by their ids. Kept for statistics: the MAR never reads it. */
export const missedDoses = pgTable(
  'missed_doses',
  {
    ...ownedColumns,
    resident_id: uuid().notNull(),
    day: date().notNull(),
    missed_at: instant().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    index().on(table.centre_id, table.day),
  ],
);

export const missedDoseSweeps = pgTable(
  'missed_dose_sweeps',
  {
    ...ownedColumns,
    /** Every dose scheduled before this has been looked at. */
    swept_until: instant().notNull(),
  },
  table => [...ownedByCentre(table), unique().on(table.centre_id)],
);
