import { accounts } from './accounts.ts';
import { alerts } from './alerts.ts';
import { amendments } from './amendments.ts';
import { attendance } from './attendance.ts';
import { audit } from './audit.ts';
import { carePlans } from './care-plans.ts';
import { common } from './common.ts';
import { controlledDrugs } from './controlled-drugs.ts';
import { core } from './core.ts';
import { dailyCare } from './daily-care.ts';
import { enquiries } from './enquiries.ts';
import { files } from './files.ts';
import { handover } from './handover.ts';
import { imports } from './imports.ts';
import { incidents } from './incidents.ts';
import { inventory } from './inventory.ts';
import { leave } from './leave.ts';
import { medication } from './medication.ts';
import { messages } from './messages.ts';
import { notes } from './notes.ts';
import { payslips } from './payslips.ts';
import { printouts } from './printouts.ts';
import { requests } from './requests.ts';
import { residents } from './residents.ts';
import { roster } from './roster.ts';
import { staff } from './staff.ts';
import { sync } from './sync.ts';
import { vitals } from './vitals.ts';

export const zh = {
  accounts,
  alerts,
  amendments,
  attendance,
  audit,
  carePlans,
  common,
  controlledDrugs,
  core,
  dailyCare,
  enquiries,
  files,
  handover,
  imports,
  incidents,
  inventory,
  leave,
  medication,
  messages,
  notes,
  payslips,
  printouts,
  requests,
  residents,
  roster,
  staff,
  sync,
  vitals,
};
