import type { AuditNoun } from '@santun/domain/audit';
import { sql, type SQL } from 'drizzle-orm';

/** Expressions over the `event`, and over the tables in `from`. */
interface Subject {
  resident?: string;
  person?: string;
  item?: string;
  from?: string;
}

const rowOf = (table: string): string =>
  `${table} where ${table}.id = event.subject_id`;
const said = (key: string): string => `event.detail->>'${key}'`;
const residentsRecord = (table: string): Subject => ({
  resident: 'resident_id',
  from: rowOf(table),
});

const CENTRE: Subject = {};
const RESIDENT: Subject = { resident: 'event.subject_id' };
const PERSON: Subject = { person: 'event.subject_id' };
const PRODUCT: Subject = { item: 'name', from: rowOf('products') };
const ORDER: Subject = {
  ...residentsRecord('medications'),
  // The version that stood at the time.
  item: `select drug from medication_versions
    where medication_id = event.subject_id
    order by entered_at <= event.at desc, version desc limit 1`,
};
const REQUEST: Subject = {
  person: 'requester',
  item: 'select name from products where products.id = product_id',
  from: rowOf('requests'),
};

// Looked up when the trail is read, so that a dose or a reading stores nothing more for it.
const SUBJECTS: Record<AuditNoun, Subject> = {
  resident: RESIDENT,
  careTargets: RESIDENT,
  vitals: residentsRecord('vital_readings'),
  notes: residentsRecord('notes'),
  dailyCare: residentsRecord('care_entries'),
  incidents: residentsRecord('incidents'),
  carePlan: { ...residentsRecord('care_plans'), item: 'goal' },
  careTask: {
    resident:
      'select resident_id from care_plans where care_plans.id = plan_id',
    item: 'title',
    from: rowOf('care_tasks'),
  },
  medication: ORDER,
  drugEntry: ORDER,
  dose: {
    resident:
      'select resident_id from medications where medications.id = medication_id',
    item: `select drug from medication_versions
      where (medication_id, version) = (dose_records.medication_id, order_version)`,
    from: 'dose_records where dose_id = event.subject_id',
  },
  alert: {
    resident: `substring(link from 'residents/([0-9a-f-]{36})')`,
    from: rowOf('alerts'),
  },
  printout: {
    resident: `coalesce((${said('resident_id')})::uuid, (select resident_id from ${rowOf('incidents')}))`,
    item: said('ward'),
  },
  handover: { item: said('ward') },
  heldWrite: { person: 'author', item: 'title', from: rowOf('held_writes') },
  staff: PERSON,
  leaveBalance: PERSON,
  attendance: { person: 'user_id', from: rowOf('attendance') },
  shift: {
    person: `coalesce((${said('user_id')})::uuid, (select user_id from ${rowOf('shifts')}))`,
  },
  invitation: { item: said('email') },
  payslip: {
    item: `coalesce(${said('file_name')}, (select file_name from ${rowOf('payslips')}))`,
  },
  request: REQUEST,
  absence: REQUEST,
  product: PRODUCT,
  stock: PRODUCT,
  enquiry: { item: 'contact_name', from: rowOf('enquiries') },
  channel: { item: 'name', from: rowOf('channels') },
  centre: CENTRE,
  holidays: CENTRE,
  leavePolicy: CENTRE,
  presets: CENTRE,
  products: CENTRE,
  residents: CENTRE,
  roster: CENTRE,
  timesheet: CENTRE,
};

/** At most one row of `resident_id, person_id, item`. Only the branch of the event's own noun is run. */
export const subjectOfEvent: SQL = sql.raw(
  Object.entries(SUBJECTS)
    .filter(([, subject]) => subject !== CENTRE)
    .map(
      ([noun, { resident = 'null', person = 'null', item = 'null', from }]) =>
        `select (${resident})::uuid as resident_id, (${person})::uuid as person_id, nullif((${item}), '') as item
         ${from ? `from ${from} and` : 'where'} event.noun = '${noun}'`,
    )
    .join(' union all ') + ' limit 1',
);
