import { accounts } from './accounts.ts';
import { alerts } from './alerts.ts';
import { amendments } from './amendments.ts';
import { attendance } from './attendance.ts';
import { carePlans } from './care-plans.ts';
import { core } from './core.ts';
import { enquiries } from './enquiries.ts';
import { files } from './files.ts';
import { inventory } from './inventory.ts';
import { leave } from './leave.ts';
import { medication } from './medication.ts';
import { messages } from './messages.ts';
import { payslips } from './payslips.ts';
import { requests } from './requests.ts';
import { residents } from './residents.ts';
import { roster } from './roster.ts';
import { staff } from './staff.ts';
import { sync } from './sync.ts';
import { vitals } from './vitals.ts';

export const ms = {
  accounts,
  alerts,
  amendments,
  attendance,
  carePlans,
  core,
  enquiries,
  files,
  inventory,
  leave,
  medication,
  messages,
  payslips,
  requests,
  residents,
  roster,
  staff,
  sync,
  vitals,
};
