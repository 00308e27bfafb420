import { CONSCIOUSNESS_LEVELS } from '@santun/domain/vitals';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  numeric,
  pgEnum,
  pgTable,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { amendableColumns } from '../amendments/amendments.tables.ts';
import {
  ownedByCentre,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';
import { residents } from '../residents/residents.tables.ts';

export const consciousness = pgEnum('consciousness', CONSCIOUSNESS_LEVELS);

export const vitalReadings = pgTable(
  'vital_readings',
  {
    ...amendableColumns,
    taken_at: instant().notNull(),
    systolic: smallint(),
    diastolic: smallint(),
    spo2: smallint(),
    temp_c: numeric({ precision: 4, scale: 2, mode: 'number' }),
    pulse: smallint(),
    glucose_mmol: numeric({ precision: 4, scale: 2, mode: 'number' }),
    resp_rate: smallint(),
    on_oxygen: boolean(),
    consciousness: consciousness(),
    spo2_scale: smallint().notNull(),
    flagged: boolean().notNull(),
    news2: smallint().notNull(),
    recorded_by: uuid().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    refersToMember(table, table.recorded_by),
    index().on(
      table.centre_id,
      table.resident_id,
      table.taken_at,
      table.sequence,
    ),
    index().on(table.centre_id, table.taken_at),
    // Most residents have no glucose or breathing rate, and finding that out must not read their history.
    index('vital_readings_glucose_index')
      .on(table.centre_id, table.resident_id, table.taken_at)
      .where(sql`${table.glucose_mmol} is not null`),
    index('vital_readings_resp_rate_index')
      .on(table.centre_id, table.resident_id, table.taken_at)
      .where(sql`${table.resp_rate} is not null`),
  ],
);
